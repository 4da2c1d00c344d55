import { badField, checkWitness, MINUTE, PIN_BLOCK_MS, PIN_TRIES, Refusal } from '@twinlatch/rules';
import { recordEvent } from '../models/audit.js';
import { insertNotice } from '../models/notices.js';
import { findPinOwner, forgetMisses, lockPinTries, saveMisses, savePinHash } from '../models/pins.js';
import { findUser } from '../models/users.js';

const FRESH_SIGN_IN_MS = 5 * MINUTE;

function blocked(until, now) {
  const minutes = Math.ceil((until - now) / MINUTE);
  const message = `Too many wrong PINs. This PIN can be tried again in ${minutes} min.`;
  return new Refusal('pin_blocked', message, { status: 403, details: { blocked_until: until } });
}

async function countMiss({ db, actor, now }, owner, askerId) {
  const misses = (owner.blocked_until ? 0 : owner.misses) + 1;
  const left = PIN_TRIES - misses;
  const blockedUntil = left > 0 ? null : new Date(now.getTime() + PIN_BLOCK_MS);
  await saveMisses(db, { ownerId: owner.id, askerId, misses, blockedUntil });
  if (blockedUntil) {
    await insertNotice(
      db,
      { userId: owner.id, kind: 'pin_blocked', byUserId: askerId === actor.id ? actor.id : null },
      now,
    );
    await recordEvent({ db, actor, now }, 'user.pin_blocked', { subjectId: owner.id });
  }
  const next =
    left > 0
      ? `${left} ${left === 1 ? 'try' : 'tries'} left.`
      : `It is now stopped for ${PIN_BLOCK_MS / MINUTE} min.`;
  return new Refusal('wrong_pin', `That PIN is not right. ${next}`, { details: { tries_left: left } });
}

/**
 * One try at a PIN, in a transaction of its own so that a miss counts although the operation is refused.
 * Never call it inside another transaction: waiting for a second connection can exhaust the pool.
 */
async function tryPin(ctx, { ownerId, askerId, pin, checkOwner }) {
  const refusal = await ctx.db.transaction(async (db) => {
    const [, owner] = await Promise.all([
      lockPinTries(db, ownerId, askerId),
      findPinOwner(db, ownerId, askerId),
    ]);
    checkOwner(owner);
    if (owner.blocked_until > ctx.now) return blocked(owner.blocked_until, ctx.now);
    if (!(await ctx.pinHasher.matches(owner.pin_hash, pin))) return countMiss({ ...ctx, db }, owner, askerId);
    if (owner.misses) await forgetMisses(db, ownerId, askerId);
    return null;
  });
  if (refusal) throw refusal;
}

/** Misses count against the requester, so nobody can lock a colleague out for the whole ward. */
export const checkWitnessPin = (ctx, { user_id: ownerId, pin }) =>
  tryPin(ctx, { ownerId, askerId: ctx.actor.id, pin, checkOwner: (owner) => checkWitness(ctx.actor, owner) });

/** Misses count against this session, so guessing on one phone does not stop the PIN on another. */
export const checkOwnPin = (ctx, pin) =>
  tryPin(ctx, {
    ownerId: ctx.actor.id,
    askerId: ctx.actor.session_id,
    pin,
    checkOwner(owner) {
      if (!owner.has_pin) throw new Refusal('no_pin', 'Set a PIN in your profile first.');
    },
  });

/** Throws unless the actor's session may set the PIN of `user` without presenting the current one. */
function checkSessionMaySetPin({ actor, now }, user) {
  if (!user.pin_set_at) return;
  const isSessionNewer = actor.signed_in_at > user.pin_set_at;
  // Disowning a signature needs no PIN, so it must not let the holder of an unlocked session choose the next one.
  if (!user.has_pin && !isSessionNewer) {
    const message = 'Your PIN was stopped. Sign out, then sign in by email to choose a new one.';
    throw new Refusal('sign_in_required', message, { status: 403 });
  }
  const isSessionFresh = isSessionNewer && now - actor.signed_in_at <= FRESH_SIGN_IN_MS;
  if (user.has_pin && !isSessionFresh) {
    const message = 'Enter your current PIN, or sign in again to set a new one.';
    throw badField('current_pin', 'current_pin_required', message);
  }
}

export async function setOwnPin(ctx, { pin, current_pin: currentPin }) {
  const { actor, now } = ctx;
  const user = await findUser(ctx.db, actor.id);
  if (user.has_pin && currentPin) await checkOwnPin(ctx, currentPin);
  else checkSessionMaySetPin(ctx, user);
  const pinHash = await ctx.pinHasher.hash(pin);
  return ctx.db.transaction(async (db) => {
    await savePinHash(db, actor.id, pinHash, now);
    await recordEvent({ ...ctx, db }, 'user.pin_set', { subjectId: actor.id });
    return findUser(db, actor.id);
  });
}
