// removed = given + wasted + returned + open, worked out from a dispense's ledger rows alone.
import Big from 'big.js';

export const hasDose = (item) => Boolean(item.dose_per_unit);

/** What whole stock units hold. An item with no stated content is accounted for in its own units. */
export const contentOf = (quantity, item) => new Big(item.dose_per_unit ?? 1).times(quantity);

/** The fewest stock units that hold a dose. */
export const unitsForDose = (dose, item) =>
  new Big(dose).div(contentOf(1, item)).round(0, Big.roundUp).toNumber();

/** Rows that still count: neither reversed nor a reversal. */
export function standingRows(rows) {
  const reversed = new Set(rows.map((row) => row.reverses_id));
  return rows.filter((row) => row.type !== 'reversal' && !(row.id && reversed.has(row.id)));
}

export const sum = (amounts) => amounts.reduce((total, amount) => total.plus(amount), new Big(0));
export const lesser = (a, b) => (a.lt(b) ? a : b);
const orZero = (amount) => (amount.lt(0) ? new Big(0) : amount);

/** What a row is about: its dose, or else the whole content of its units. */
export const amountOf = (row, item) => (row.dose ? new Big(row.dose) : contentOf(row.quantity, item));

/** Waste out of an IV bag. It comes off the dose that was to be given, and leaves the spare part open. */
export const isBagWaste = (row) => row.type === 'waste' && Boolean(row.iv_id) && row.not_given;

function tally(rows, item) {
  const ofType = (type) => rows.filter((row) => row.type === type);
  const whole = (row) => contentOf(row.quantity, item);
  const stated = (row) => amountOf(row, item);
  const removed = sum(ofType('dispense').map(whole));
  const wasted = sum(ofType('waste').map(stated));
  const returned = sum(ofType('return').map(whole));
  const unsigned = sum(
    ofType('return')
      .filter((row) => row.unsigned)
      .map(whole),
  );
  const intended = sum(ofType('dispense').map(stated)).minus(sum(rows.filter(isBagWaste).map(stated)));
  const out = removed.minus(wasted).minus(returned);
  return { removed, wasted, returned, unsigned, intended, out, given: lesser(intended, out) };
}

/**
 * The account of one dispense, in decimal strings. `out` is what was neither wasted nor returned,
 * `spare` the part of it that was not to be given, and `open` what Home still shows: a return closes
 * an open dose only once a second person has signed it, which its row says with `unsigned`.
 * `lots` gives what is out of each lot, the last drawn first, with `quantity` in whole units.
 */
export function accountFor(rows, item) {
  const standing = standingRows(rows);
  const { removed, wasted, returned, unsigned, intended, out, given } = tally(standing, item);
  const drawn = standing.filter((row) => row.type === 'dispense').map((row) => row.stock_lot_id);
  const lots = [...new Set(drawn)].reverse().map((id) => {
    const ofLot = standing.filter((row) => row.stock_lot_id === id);
    const lot = tally(ofLot, item);
    return {
      id,
      out: lot.out.toFixed(),
      given: lot.given.toFixed(),
      quantity: lot.out.div(contentOf(1, item)).round(0, Big.roundDown).toNumber(),
    };
  });
  return {
    removed: removed.toFixed(),
    given: given.toFixed(),
    wasted: wasted.toFixed(),
    returned: returned.toFixed(),
    out: out.toFixed(),
    spare: out.minus(given).toFixed(),
    open: orZero(out.plus(unsigned).minus(intended)).toFixed(),
    returnable: lots.reduce((total, lot) => total + lot.quantity, 0),
    lots,
  };
}

/**
 * What one of a dispense's rows added to its `given` and `wasted`, so that a register's columns add up
 * and no later entry changes an earlier line. A dose that was then not given takes away from `given`.
 */
export function doseEffect(row, rows, item) {
  const position = rows.findIndex((other) => other.id === row.id);
  const [before, after] = [position, position + 1].map((end) =>
    tally(standingRows(rows.slice(0, end)), item),
  );
  return {
    given: after.given.minus(before.given).toFixed(),
    wasted: after.wasted.minus(before.wasted).toFixed(),
  };
}

/** The total of the doses that these rows state. */
export const sumOfDoses = (rows) => sum(rows.map((row) => row.dose ?? 0)).toFixed();
