import { CODE_WINDOW_MS, REFRESH_LIFE_MS, refreshTokenUse } from '@twinlatch/rules';
import { ACCESS_TOKEN_SECONDS, randomToken, tokenRefused } from '../lib/tokens.js';
import { recordEvent } from '../models/audit.js';
import * as sessions from '../models/sessions.js';
import { deleteCodes } from '../models/signInCodes.js';
import { inTransaction } from './inTransaction.js';
import { checkOwnPin } from './pins.js';
import { getProfile } from './profile.js';

export async function issueTokens({ db, tokens, now }, session) {
  const refreshToken = randomToken();
  await sessions.insertRefreshToken(db, session.id, tokens.digest(refreshToken), now);
  return {
    access_token: tokens.sign(session, now),
    refresh_token: refreshToken,
    expires_in: ACCESS_TOKEN_SECONDS,
  };
}

/** Signs in a user who has proved who they are, and gives their tokens and profile. */
export const openSession = (ctx, userId, { locksWhenIdle = true } = {}) =>
  inTransaction({ ...ctx, actor: { id: userId } }, async (tx) => {
    if (!(await sessions.markSignedIn(tx.db, userId, tx.now))) throw tokenRefused();
    const session = await sessions.insertSession(tx.db, userId, tx.now, { locksWhenIdle });
    await recordEvent(tx, 'session.started', { subjectId: session.id });
    return { ...(await issueTokens(tx, session)), user: await getProfile(tx, userId) };
  });

/** The session that a refresh token may renew, or null. A replayed token ends its session. */
export const redeemRefreshToken = (ctx, refreshToken) =>
  inTransaction(ctx, async (tx) => {
    const { db, tokens, now } = tx;
    const token = await sessions.lockRefreshToken(db, tokens.digest(refreshToken), now);
    const use = token && refreshTokenUse(token, token.spent_hash, now);
    if (use === 'next') await sessions.spendRefreshToken(db, token, now);
    if (use === 'replay') {
      await sessions.endSession(db, token.session_id, now);
      await recordEvent(tx, 'user.token_reused', { subjectId: token.user_id });
    }
    return ['next', 'retry'].includes(use) ? { id: token.session_id, user_id: token.user_id } : null;
  });

export async function lockSession({ db, actor, now }) {
  await sessions.markLocked(db, actor.session_id, now);
}

export async function unlockSession(ctx, pin) {
  await checkOwnPin(ctx, pin);
  await sessions.markUnlocked(ctx.db, ctx.actor.session_id, ctx.now);
  return getProfile(ctx, ctx.actor.id);
}

export const signOut = (ctx) =>
  inTransaction(ctx, async (tx) => {
    await sessions.endSession(tx.db, tx.actor.session_id, tx.now);
    await recordEvent(tx, 'session.ended', { subjectId: tx.actor.session_id });
  });

/** Deletes the codes and tokens that can no longer be used, or count towards a limit. */
export async function forgetExpiredSignIns({ db, now }) {
  await deleteCodes(db, new Date(now - CODE_WINDOW_MS));
  await sessions.deleteRefreshTokens(db, new Date(now - REFRESH_LIFE_MS));
}
