import { Refusal } from '@twinlatch/rules';
import { ignore, shared } from '../services/pacing';

const nameOf = (userId) => `twinlatch.tokens.${userId}`;
const sessionEnded = () =>
  new Refusal('token_refused', 'Your session has ended. Sign in again.', { status: 401 });

/** Each person's tokens, and requests under their name. `onEnded(userId)` hears of a session that is over. */
export function createCredentials({ secrets, exchange, onEnded }) {
  const held = new Map();

  async function keep(userId, { access_token: access, refresh_token: refresh }) {
    held.set(userId, { access, refresh });
    await secrets.setItem(nameOf(userId), JSON.stringify({ access, refresh }));
  }

  async function end(userId, tokens) {
    // The person may have signed in afresh while the old tokens were being refused.
    if (held.get(userId) === tokens) await onEnded(userId);
  }

  const renew = shared(async (userId) => {
    const tokens = held.get(userId);
    try {
      const { data } = await exchange({
        method: 'post',
        path: '/auth/refresh',
        body: { refresh_token: tokens.refresh },
      });
      if (held.get(userId) === tokens) await keep(userId, data);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await end(userId, tokens);
    }
  });

  /** A refused token gets one refresh. */
  async function sendAs(userId, request, renewed = false) {
    const tokens = held.get(userId);
    if (!tokens) throw sessionEnded();
    try {
      return await exchange({ ...request, token: tokens.access });
    } catch (error) {
      if (error.status !== 401) throw error;
      if (renewed) {
        await end(userId, tokens);
        throw error;
      }
      if (held.get(userId) === tokens) await renew(userId);
      return sendAs(userId, request, true);
    }
  }

  return {
    sendAs,
    has: (userId) => held.has(userId),
    async load(userId) {
      const stored = await secrets.getItem(nameOf(userId));
      if (stored) held.set(userId, JSON.parse(stored));
    },
    /** Takes the tokens of a new sign-in, and closes the session that they replace. */
    replace(userId, tokens) {
      const token = held.get(userId)?.access;
      if (token) exchange({ method: 'post', path: '/auth/sign-out', body: {}, token }).catch(ignore);
      return keep(userId, tokens);
    },
    forget(userId) {
      held.delete(userId);
      return secrets.removeItem(nameOf(userId));
    },
  };
}
