// The reference model. It shares no code with the rules workspace.
//
// Its state is a `history`: the accepted actions in order, each with the ledger `rows` that it was predicted
// and found to write. Everything else is derived from that list.
import { sumBy } from './amounts.js';

export const appendEvent = ({ events, rows }, event) => ({
  events: [...events, event],
  rows: [...rows, ...event.rows],
});

export const findEvents = (history, kind) => history.events.filter((event) => event.kind === kind);

/** Returns the events of the given `kinds` that act on the record `targetId`. */
export const findEventsOn = (history, targetId, ...kinds) =>
  history.events.filter((event) => event.targetId === targetId && kinds.includes(event.kind));

export const hasEvent = (history, targetId, kind) => findEventsOn(history, targetId, kind).length > 0;

export const isReversed = (history, operationId) => hasEvent(history, operationId, 'reverse');

/** Returns the rows that match `predicate`, except reversals and reversed rows. */
export const findEffectiveRows = (history, predicate) =>
  history.rows.filter(
    (row) => predicate(row) && row.type !== 'reversal' && !isReversed(history, row.client_id),
  );

export const getLotQuantity = (history, stockLotId) =>
  sumBy(history.rows, (row) => (row.stock_lot_id === stockLotId ? row.delta : 0));

export const getBalance = (history, compartment) =>
  sumBy(history.rows, (row) => (row.compartment === compartment ? row.delta : 0));

export const findActiveHolds = (history) =>
  findEvents(history, 'hold').filter((hold) => !hasEvent(history, hold.id, 'liftHold'));

export const isHeld = (history, lot) => findActiveHolds(history).some((hold) => hold.targetId === lot.lotId);

/** A lot that a dispense skipped stays blocked until the discrepancy of each such dispense is resolved. */
export function isReportedMissing(history, lot) {
  const reports = history.events.filter((event) => event.skippedLotIds.includes(lot.id));
  const resolutions = history.events.filter((event) => event.unblockedLotId === lot.id);
  return reports.length > resolutions.length;
}

/** Returns the keys of `conditions` whose value is truthy. */
export const selectCodes = (conditions) => Object.keys(conditions).filter((code) => conditions[code]);

/** Returns the refusal codes that forbid any use of `lot`. */
export const getLotBlocks = (history, lot) =>
  selectCodes({
    lot_expired: lot.isExpired,
    lot_held: isHeld(history, lot),
    lot_missing: isReportedMissing(history, lot),
  });

/** Returns the refusal codes for taking `quantity` from `lot` for a bag or a transfer. */
export const getWithdrawalRefusals = (history, lot, quantity) => [
  ...getLotBlocks(history, lot),
  ...selectCodes({ insufficient_stock: getLotQuantity(history, lot.id) < quantity }),
];
