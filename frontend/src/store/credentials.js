import { MINUTE, Refusal } from '@twinlatch/rules';
import { currentTime } from '../services/clock';
import { ignore, shared } from '../services/pacing';

const nameOf = (userId) => `twinlatch.tokens.${userId}`;
const sessionEnded = () =>
  new Refusal('token_refused', 'Your session has ended. Sign in again.', { status: 401 });

/** Each person's tokens, and requests under their name. `onEnded(userId)` hears of a session that is over. */
export function createCredentials({ secrets, exchange, onEnded }) {
  /** One `{ userId, access, refresh }` for each sign-in. What was begun under one never touches the next. */
  const held = new Map();
  const isCurrent = (pass) => Boolean(pass) && held.get(pass.userId) === pass;

  async function keep(pass, { access_token: access, refresh_token: refresh }) {
    Object.assign(pass, { access, refresh, issuedAt: currentTime() });
    await secrets.setItem(nameOf(pass.userId), JSON.stringify({ access, refresh }));
  }

  const renew = shared(async (pass) => {
    try {
      const { data } = await exchange({
        method: 'post',
        path: '/auth/refresh',
        body: { refresh_token: pass.refresh },
      });
      if (isCurrent(pass)) await keep(pass, data);
    } catch (error) {
      if (error.status !== 401) throw error;
      if (isCurrent(pass)) await onEnded(pass.userId);
    }
  });

  /** A refused token gets one refresh. */
  async function send(pass, request, isRetry) {
    if (!isCurrent(pass)) throw sessionEnded();
    const { access: token, issuedAt } = pass;
    try {
      return await exchange({ ...request, token });
    } catch (error) {
      if (error.status !== 401 || !isCurrent(pass)) throw error;
      // If the phone slept in between, the new token has merely expired too.
      if (isRetry && currentTime() - issuedAt < MINUTE) await onEnded(pass.userId);
      else if (pass.access === token) await renew(pass);
      return send(pass, request, true);
    }
  }

  return {
    sendAs: (userId, request) => send(held.get(userId), request),
    has: (userId) => held.has(userId),
    async load(userId) {
      const stored = await secrets.getItem(nameOf(userId));
      if (stored) held.set(userId, { userId, ...JSON.parse(stored) });
    },
    /** Takes the tokens of a new sign-in, and closes the session that they replace. */
    replace(userId, tokens) {
      const token = held.get(userId)?.access;
      if (token) exchange({ method: 'post', path: '/auth/sign-out', body: {}, token }).catch(ignore);
      held.set(userId, { userId });
      return keep(held.get(userId), tokens);
    },
    forget(userId) {
      held.delete(userId);
      return secrets.removeItem(nameOf(userId));
    },
  };
}
