import { recordEvent } from '../models/audit.js';
import { savePinHash } from '../models/pins.js';
import { deleteMailedCodesFor } from '../models/signInCodes.js';
import { blankUser, findUser, setDeletionRequest } from '../models/users.js';
import { inTransaction } from './inTransaction.js';
import { getProfile } from './profile.js';
import { lockUserForChange } from './users.js';

const noteWish = (ctx, action, requestedAt) =>
  inTransaction(ctx, async (tx) => {
    const { id } = tx.actor;
    if (await setDeletionRequest(tx.db, id, requestedAt)) await recordEvent(tx, action, { subjectId: id });
    return getProfile(tx, id);
  });

export const requestDeletion = (ctx) => noteWish(ctx, 'user.deletion_requested', ctx.now);

export const withdrawDeletion = (ctx) => noteWish(ctx, 'user.deletion_withdrawn', null);

/** Needs no request in the app: someone who has left the hospital can no longer sign in to make one. */
export const eraseUser = (ctx, id) =>
  inTransaction(ctx, async (tx) => {
    const earlier = await findUser(tx.db, id);
    if (earlier?.erased_at) return earlier;
    const { user, checkAdminRemains } = await lockUserForChange(tx.db, id);
    checkAdminRemains({ ...user, active: false });

    await savePinHash(tx.db, id, null);
    await deleteMailedCodesFor(tx.db, tx.tokens.digest(user.email));
    await recordEvent(tx, 'user.erased', {
      subjectId: id,
      details: { requested: Boolean(user.deletion_requested_at) },
      wardIds: user.ward_ids,
    });
    return blankUser(tx.db, id, tx.now);
  });
