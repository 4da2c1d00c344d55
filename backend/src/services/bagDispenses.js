import { checkBagsCovered, DAY, freeForBags, isIngredient, planBagReversal } from '@twinlatch/rules';
import { distinct, groupBy } from '../lib/tidy.js';
import { findBagUses } from '../models/bags.js';
import { findDispenseRows, findRecentDispenseIds } from '../models/dispenses.js';
import { findStockLots } from '../models/lots.js';
import { moveBag } from './bags.js';

const RECENT_DISPENSES = 50;

/** These dispenses by id, each with its ledger `rows`, its `lots` and the `uses` that bags made of it. */
export async function readDispenses(db, ids) {
  if (!ids.length) return new Map();
  const [allRows, uses] = await Promise.all([findDispenseRows(db, ids), findBagUses(db, ids)]);
  const lots = await findStockLots(db, distinct(allRows.map((row) => row.stock_lot_id)));
  const withUses = ([id, rows]) => [
    id,
    {
      rows,
      lots: lots.filter((lot) => rows.some((row) => row.stock_lot_id === lot.id)),
      uses: uses.filter((use) => use.dispense_id === id),
    },
  ];
  return new Map([...groupBy(allRows, (row) => row.dispense_id)].map(withUses));
}

/** What was dispensed for a patient in the last day and can still go in a bag, a row for each lot. */
export async function listLinkable({ db, wardId, now }, patientId) {
  const recent = await findRecentDispenseIds(db, { wardId, patientId }, { limit: RECENT_DISPENSES });
  const dispenses = await readDispenses(
    db,
    recent.map((row) => row.dispense_id),
  );
  return recent.flatMap(({ dispense_id: id }) => {
    const dispense = dispenses.get(id);
    const [{ item, occurred_at, user_name }] = dispense.rows;
    if (now - occurred_at > DAY || !isIngredient(item)) return [];
    return freeForBags(dispense, item).map((free) => {
      const { lot, expiry, held } = dispense.lots.find((candidate) => candidate.id === free.stock_lot_id);
      return { ...free, dispense_id: id, item, lot, expiry, held, occurred_at, user_name };
    });
  });
}

/** Call after posting a return, waste or reversal (`type`) against a dispense, while its shelf is locked. */
export async function checkBagsKept({ db }, dispenseId, type) {
  const uses = await findBagUses(db, [dispenseId]);
  if (!uses.length) return;
  const rows = await findDispenseRows(db, [dispenseId]);
  checkBagsCovered({ rows, uses }, rows[0].item, type);
}

/** Keeps a locked bag in step with the reversal of one of its own operations. */
export const followReversal = (op, bag, operationId, reason) =>
  moveBag(op, bag.id, { ...planBagReversal(bag, operationId, op.now), details: { reason } });
