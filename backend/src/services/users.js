import { badField, conflict, isAdmin, notFound } from '@twinlatch/rules';
import { readPage } from '../lib/paging.js';
import { changedFields, distinct, trimmed } from '../lib/tidy.js';
import { recordEvent } from '../models/audit.js';
import { savePinHash } from '../models/pins.js';
import { endSessionsOf } from '../models/sessions.js';
import { deleteMailedCodesFor } from '../models/signInCodes.js';
import { findUser, findUsers, insertUser, lockAdmins, lockUser, updateUser } from '../models/users.js';
import { findWards } from '../models/wards.js';
import { invitationMail } from '../views/invitationMail.js';
import { inTransaction } from './inTransaction.js';

async function asStored(db, request) {
  const user = trimmed(request);
  if (user.email) user.email = user.email.toLowerCase();
  if (user.ward_ids) {
    user.ward_ids = distinct(user.ward_ids);
    if ((await findWards(db, user.ward_ids)).length < user.ward_ids.length) throw notFound('ward');
  }
  return user;
}

/** The account works whether or not the mail arrives, so a failure is reported and undoes nothing. */
async function withInvitation({ mailer, settings, log }, user) {
  try {
    await mailer.send(invitationMail(user, settings.publicUrl));
    return { ...user, invitation_sent: true };
  } catch (error) {
    log.warn(`An invitation could not be mailed (${error.code ?? error.name}).`);
    return { ...user, invitation_sent: false };
  }
}

export async function inviteUser(ctx, request) {
  const user = await inTransaction(ctx, async (tx) => {
    const invited = await insertUser(tx.db, await asStored(tx.db, request), tx.now);
    await recordEvent(tx, 'user.invited', {
      subjectId: invited.id,
      details: { role: invited.role },
      wardIds: invited.ward_ids,
    });
    return invited;
  });
  return withInvitation(ctx, user);
}

/** Locks a user for a change. Gives them with `checkAdminRemains(after)`, which guards the last admin. */
export async function lockUserForChange(db, id) {
  const admins = await lockAdmins(db);
  const user = await lockUser(db, id);
  if (!user || user.erased_at) throw notFound('user');
  function checkAdminRemains(after) {
    if (admins.length === 1 && admins[0].id === id && !(after.active && isAdmin(after))) {
      throw conflict('last_admin', 'This is the last active admin. Make someone else an admin first.');
    }
  }
  return { user, checkAdminRemains };
}

const applyChange = (ctx, id, request) =>
  inTransaction(ctx, async (tx) => {
    const { user, checkAdminRemains } = await lockUserForChange(tx.db, id);
    const changes = await asStored(tx.db, request);
    const fields = changedFields(user, changes);
    if (!fields.length) return { user, fields };
    if (fields.includes('email') && user.last_signed_in_at) {
      throw badField('email', 'email_fixed', 'An email address cannot change once its owner has signed in.', {
        status: 409,
      });
    }
    checkAdminRemains({ ...user, ...changes });

    const changed = await updateUser(tx.db, { ...user, ...changes });
    if (!changed.active) await endSessionsOf(tx.db, id, tx.now);
    if (fields.includes('email')) await deleteMailedCodesFor(tx.db, tx.tokens.digest(user.email));
    const details = { fields, role: changed.role, active: changed.active };
    await recordEvent(tx, 'user.changed', {
      subjectId: id,
      details,
      wardIds: [...user.ward_ids, ...changed.ward_ids],
    });
    return { user: changed, fields };
  });

/** A mended address gets the invitation, and any code that went to the wrong one stops working. */
export async function changeUser(ctx, id, request) {
  const { user, fields } = await applyChange(ctx, id, request);
  return fields.includes('email') && user.active ? withInvitation(ctx, user) : user;
}

/** Runs `act(tx, user)` on a locked user, logs it as `action`, and gives the user as they are afterwards. */
const actOnUser = (ctx, id, action, act) =>
  inTransaction(ctx, async (tx) => {
    const { user } = await lockUserForChange(tx.db, id);
    await act(tx, user);
    await recordEvent(tx, action, { subjectId: id, wardIds: user.ward_ids });
    return findUser(tx.db, id);
  });

export async function resendInvitation(ctx, id) {
  const user = await actOnUser(ctx, id, 'user.invited_again', (_tx, { active }) => {
    if (!active) throw conflict('user_inactive', 'This account is deactivated. Reactivate it first.');
  });
  return withInvitation(ctx, user);
}

export const endSessions = (ctx, id) =>
  actOnUser(ctx, id, 'user.sessions_ended', ({ db, now }) => endSessionsOf(db, id, now));

/** The sessions end too: otherwise whoever holds the owner's phone could choose the next PIN. */
export const clearPin = (ctx, id) =>
  actOnUser(ctx, id, 'user.pin_cleared', ({ db, now }) =>
    Promise.all([savePinHash(db, id, null), endSessionsOf(db, id, now)]),
  );

export const listUsers = ({ db }, query) => readPage(query, (page) => findUsers(db, query, page));

export async function getUser({ db }, id) {
  const user = await findUser(db, id);
  if (!user) throw notFound('user');
  return user;
}
