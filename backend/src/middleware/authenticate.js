import { Refusal } from '@twinlatch/rules';
import { findActor } from '../models/sessions.js';

/** Reads the user on every request, so a change of role, wards or `active` holds from the next one. */
export async function authenticate(req, _res, next) {
  const { db, tokens, now } = req.ctx;
  const token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  const sessionId = token && tokens.sessionIdOf(token, now);
  req.ctx.actor = sessionId && (await findActor(db, sessionId));
  if (!req.ctx.actor)
    throw new Refusal('token_refused', 'Your session has ended. Sign in again.', { status: 401 });
  next();
}
