import { checkMember, notFound, wardDay } from '@twinlatch/rules';
import { distinct } from '../lib/tidy.js';
import { lockAndReadCompartments } from '../models/compartments.js';

/**
 * Locks compartments of the operation's ward and gives them as shelves, in the order asked: each with
 * its `item`, `lots`, `quantity` and the ward's `today`. The ledger keeps a shelf current as it posts.
 * Ask for all of an operation's compartments at once, so that their locks are taken in one order.
 */
export async function lockShelves(op, ids) {
  checkMember(op.actor, op.wardId);
  const wanted = distinct(ids).filter((id) => !op.shelves.has(id));
  let today;
  for (const shelf of wanted.length ? await lockAndReadCompartments(op.db, wanted) : []) {
    if (shelf.ward_id !== op.wardId) continue;
    // Only a witnessed late entry is judged by its own day. A device's clock never revives an expired lot.
    today ??= wardDay(op.late ? op.occurredAt : op.now, shelf.time_zone);
    op.shelves.set(shelf.id, Object.assign(shelf, { today, unlocked_until: null }));
  }
  return ids.map((id) => {
    if (!op.shelves.has(id)) throw notFound('compartment');
    return op.shelves.get(id);
  });
}

export const lockShelf = async (op, id) => (await lockShelves(op, [id]))[0];
