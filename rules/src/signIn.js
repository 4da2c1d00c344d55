import { DAY, MINUTE } from './calendar.js';

export const CLIENT_ID = 'twinlatch-app';

/** Longer than a PIN: anyone on the network may guess at it, and the two cannot be mixed up. */
export const CODE_LENGTH = 8;
export const CODE_LIFE_MS = 10 * MINUTE;
export const CODE_TRIES = 5;
export const CODE_WINDOW_MS = 15 * MINUTE;

export const AUTHORIZATION_LIFE_MS = 2 * MINUTE;
export const REFRESH_LIFE_MS = 14 * DAY;
const STRAGGLER_MS = MINUTE;

/** The app locks sooner. This covers a phone that was closed or out of reach before it could say so. */
export const SERVER_IDLE_MS = 15 * MINUTE;

/**
 * Whether one more code may be mailed, given how many went unused in the last CODE_WINDOW_MS. Used codes
 * do not count, so a whole shift can sign in from one address, and no one caller can use up a nurse's share.
 */
export const mayMailCode = ({ forEmail, byCaller, forEmailByCaller }) =>
  forEmailByCaller < 5 && forEmail < 20 && byCaller < 500;

/**
 * What a refresh token means when it is shown, where `spentHash` is the one its session last traded in.
 *
 * - `next`: it came from that trade, and is now traded in itself.
 * - `retry`: the answer was lost, or calls ran in parallel. It earns another successor.
 * - `replay`: the session has moved on without it, so two parties hold its tokens.
 */
export function refreshTokenUse(token, spentHash, now) {
  if (now - token.created_at > REFRESH_LIFE_MS) return 'expired';
  if (token.parent_hash === spentHash) return 'next';
  const straggles = now - (token.spent_at ?? token.created_at) <= STRAGGLER_MS;
  return token.hash === spentHash || straggles ? 'retry' : 'replay';
}
