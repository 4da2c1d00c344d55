import { tokenRefused } from '../lib/tokens.js';
import { findActor } from '../models/sessions.js';

/** Reads the user on every request, so a change of role, wards or `active` holds from the next one. */
export async function authenticate(req, _res, next) {
  const { db, tokens, now } = req.ctx;
  const token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  const sessionId = token && tokens.sessionIdOf(token, now);
  req.ctx.actor = sessionId && (await findActor(db, sessionId, now));
  if (!req.ctx.actor) throw tokenRefused();
  next();
}
