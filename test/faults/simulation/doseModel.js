// The model's account of a dispense: removed = given + wasted + returned + spare.
import { sumBy } from './amounts.js';
import { findEffectiveRows, findEvents, hasEvent } from './model.js';

const getFullContent = (row) => row.quantity * row.compartment.item.content;
const getAmount = (row) => row.amount;
const filterByType = (rows, type) => rows.filter((row) => row.type === type);

const getAmountOut = (rows) =>
  sumBy(rows, (row) => (row.type === 'dispense' ? getFullContent(row) : -row.amount));

const isReturnConfirmed = (history, row) =>
  row.witness_id !== null ||
  hasEvent(history, row.client_id, 'countersign') ||
  history.events.some((event) => event.settledDisputeId === row.client_id);

export const listDispenseIds = (history) => [
  ...new Set(filterByType(history.rows, 'dispense').map((row) => row.dispense_id)),
];

export function getDoseAccount(history, dispenseId) {
  const rows = findEffectiveRows(history, (row) => row.dispense_id === dispenseId);
  const dispensed = filterByType(rows, 'dispense');
  const returns = filterByType(rows, 'return');
  const discardIds = findEvents(history, 'discardBag').map((event) => event.id);
  const discarded = sumBy(rows, (row) => (discardIds.includes(row.client_id) ? row.amount : 0));
  const unconfirmed = returns.filter((row) => !isReturnConfirmed(history, row));

  const intended = sumBy(dispensed, getAmount) - discarded;
  const out = getAmountOut(rows);
  const given = Math.min(intended, out);
  return {
    isReversed: dispensed.length === 0,
    removed: sumBy(dispensed, getFullContent),
    wasted: sumBy(filterByType(rows, 'waste'), getAmount),
    returned: sumBy(returns, getAmount),
    discarded,
    out,
    given,
    spare: out - given,
    open: Math.max(0, out + sumBy(unconfirmed, getAmount) - intended),
    outByLot: dispensed.map(({ stock_lot_id: id }) =>
      getAmountOut(rows.filter((row) => row.stock_lot_id === id)),
    ),
  };
}
