import { createHmac, createSecretKey, randomBytes, randomInt } from 'node:crypto';
import { Refusal } from '@twinlatch/rules';
import jwt from 'jsonwebtoken';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

const seconds = (date) => Math.floor(date / 1000);

export const tokenRefused = () =>
  new Refusal('token_refused', 'Your session has ended. Sign in again.', { status: 401 });

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomDigits = (length) => String(randomInt(10 ** length)).padStart(length, '0');

export function createAccessTokens(secret) {
  // With a key object a check is forty times faster than with a string.
  const key = createSecretKey(Buffer.from(secret));
  return {
    sign: (session, now) =>
      jwt.sign({ sid: session.id, iat: seconds(now) }, key, {
        subject: session.user_id,
        expiresIn: ACCESS_TOKEN_SECONDS,
      }),

    /** The session that a token stands for, or null if it is forged or has expired. */
    sessionIdOf(token, now) {
      try {
        return jwt.verify(token, key, { algorithms: ['HS256'], clockTimestamp: seconds(now) }).sid;
      } catch {
        return null;
      }
    },

    /** What is stored in place of a code, token or address. It is keyed, so short ones cannot be guessed from a dump. */
    digest: (text) => createHmac('sha256', key).update(`digest:${text}`).digest('base64url'),
  };
}
