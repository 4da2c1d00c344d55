import { conflict, notFound } from '@twinlatch/rules';
import { readPage } from '../lib/paging.js';
import { recordEvent } from '../models/audit.js';
import { endHold, findHold, findHolds, findLot, findWardsWithLot, insertHold } from '../models/holds.js';
import { lockItems } from '../models/items.js';
import { inTransaction } from './inTransaction.js';
import { runOperation } from './operations.js';

async function tellWards(tx, action, lot, reason) {
  const details = { item_id: lot.item_id, lot: lot.lot, reason };
  await recordEvent(tx, action, {
    subjectId: lot.id,
    details,
    wardIds: await findWardsWithLot(tx.db, lot.id),
  });
}

/** Every movement of the lot is then wholly before the change or wholly after it. */
async function lockLotEverywhere(db, lotId) {
  const lot = await findLot(db, lotId);
  if (!lot) throw notFound('lot');
  await lockItems(db, [lot.item_id]);
  return findLot(db, lotId);
}

async function hold(op, lotId, reason) {
  const lot = await lockLotEverywhere(op.db, lotId);
  if (lot.held) throw conflict('already_held', 'That lot is already on hold.');
  await insertHold(op.db, { id: op.id, lotId, reason, userId: op.actor.id }, op.now);
  await tellWards(op, 'lot.held', lot, reason);
}

export const placeHold = (ctx, request) =>
  runOperation(ctx, request, {
    work: (op) => hold(op, request.lot_id, request.reason.trim()),
    answer: ({ db }, id) => findHold(db, id),
  });

/** Lifting a hold twice changes nothing, and never lifts a later hold on the same lot. */
export const liftHold = (ctx, id, request) =>
  inTransaction(ctx, async (tx) => {
    const placed = await findHold(tx.db, id);
    if (!placed) throw notFound('hold');
    const lot = await lockLotEverywhere(tx.db, placed.lot_id);
    const reason = request.reason.trim();
    if (await endHold(tx.db, { id, reason, userId: tx.actor.id }, tx.now))
      await tellWards(tx, 'lot.released', lot, reason);
    return findHold(tx.db, id);
  });

export const listHolds = ({ db }, query) =>
  readPage(query, (page) => findHolds(db, { lifted: query.status === 'lifted' }, page));
