// Which lots a resolution writes to. A chosen lot wins, then what the discrepancy itself points to.
import { badField, likelySources, wardDay, storedLotKey } from '@twinlatch/rules';
import { shelveLots } from '../ledger/index.js';
import { distinct } from '../lib/tidy.js';
import { findDispenseRows } from '../models/dispenses.js';
import {
  ensureLots,
  ensureStockLots,
  findFormerStockLots,
  findLotsStockedAfter,
  findStockLot,
} from '../models/lots.js';
import { findOperationEntries } from '../models/transactions.js';

async function chosenLotId(op, shelf, { stock_lot_id: id, lot, expiry }) {
  if (!id) return lot || expiry ? (await shelveLots(op, [{ shelf, lot, expiry }]))[0] : null;
  const chosen = await findStockLot(op.db, id);
  if (chosen?.compartment_id !== shelf.id || chosen.item_id !== shelf.item_id)
    throw badField('stock_lot_id', 'lot_not_stocked', `That lot is not one of ${shelf.label}.`);
  return id;
}

/** The lot that a queued entry named, with the expiry that is on record for it. It is never refused. */
async function queuedLotId({ db }, shelf, { lot, expiry }) {
  const label = { lot: lot?.trim() || null, expiry: expiry ?? null };
  const [known] = await ensureLots(db, [{ ...label, key: storedLotKey(label), item_id: shelf.item_id }]);
  const [share] = await ensureStockLots(db, [
    { compartment_id: shelf.id, ward_id: shelf.ward_id, lot_id: known.id },
  ]);
  return share.id;
}

async function impliedLotIds(
  op,
  shelf,
  { kind, stock_lot_id: ownLotId, operation_id: operationId, details },
) {
  const { request } = details;
  if (ownLotId) return [ownLotId];
  if (request?.lot?.trim() && request.expiry) return [await queuedLotId(op, shelf, request)];
  let rows = [];
  if (request?.dispense_id) rows = await findDispenseRows(op.db, [request.dispense_id]);
  if (['disputed', 'late_entry'].includes(kind)) rows = await findOperationEntries(op.db, operationId);
  return distinct(rows.filter((row) => row.compartment_id === shelf.id).map((row) => row.stock_lot_id));
}

/** The lots that a difference belongs to, or none if someone has to choose. */
export async function lotsToAdjust(op, shelf, discrepancy, request) {
  const chosen = await chosenLotId(op, shelf, request);
  if (chosen) return [chosen];
  const implied = await impliedLotIds(op, shelf, discrepancy);
  if (implied.length || discrepancy.outstanding < 0) return implied;

  const candidates = shelf.lots.length ? shelf.lots : await findFormerStockLots(op.db, shelf);
  if (candidates.length === 1) return [candidates[0].id];
  // With nothing stocked, goods that need no lot go in without one, and anything else is asked for its lot.
  return shelf.lots.length ? [] : shelveLots(op, [{ shelf }]);
}

/** The lots, with their stock, that a refused dispense came out of. There is always at least one. */
export async function lotsDispensed(op, shelf, dispense, request) {
  const named =
    (await chosenLotId(op, shelf, request)) ?? (dispense.lot && (await queuedLotId(op, shelf, dispense)));
  const day = wardDay(dispense.occurred_at, shelf.time_zone);
  const stocked = likelySources(
    shelf.lots,
    day,
    await findLotsStockedAfter(op.db, shelf.id, dispense.occurred_at),
  );
  if (named) {
    const own = stocked.find((lot) => lot.id === named);
    // The record must name the lot that reached the patient, even one that the books hold none of.
    return own ? [own, ...stocked.filter((lot) => lot !== own)] : [{ id: named, quantity: 0 }];
  }
  if (stocked.length) return stocked;
  const [last] = await findFormerStockLots(op.db, shelf);
  return [{ id: last?.id ?? (await queuedLotId(op, shelf, {})), quantity: 0 }];
}
