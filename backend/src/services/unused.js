import { notFound, planDoseWaste, planReturn, planStockWaste } from '@twinlatch/rules';
import { lockShelf, post } from '../ledger/index.js';
import { findDispenseRows } from '../models/dispenses.js';
import { findStockLot } from '../models/lots.js';
import { checkBagsKept } from './bagDispenses.js';

/** Posts the lines that `plan` gives against a dispense, read again once its compartment is locked. */
async function postAgainstDispense(op, request, plan) {
  const [first] = await findDispenseRows(op.db, [request.dispense_id]);
  if (!first) throw notFound('dispense');
  await lockShelf(op, first.compartment_id);
  const rows = await findDispenseRows(op.db, [request.dispense_id]);

  // What left the shelf as restricted is accounted for as restricted, whatever the catalog says now.
  const item = { ...rows[0].item, restricted: first.restricted || rows[0].item.restricted };
  const { dispense_id, patient_id } = first;
  const links = { dispense_id, patient_id, restricted: item.restricted, reason: request.reason };
  await post(
    op,
    plan(rows, request, item).map((line) => ({ ...line, ...links })),
  );
  await checkBagsKept(op, dispense_id, request.type);
}

export const returnToStock = (op, request) => postAgainstDispense(op, request, planReturn);

export async function waste(op, request) {
  if (request.dispense_id) return postAgainstDispense(op, request, planDoseWaste);
  const lot = await findStockLot(op.db, request.stock_lot_id);
  const shelf = await lockShelf(op, lot.compartment_id);
  return post(
    op,
    planStockWaste(shelf, request).map((line) => ({ ...line, reason: request.reason })),
  );
}
