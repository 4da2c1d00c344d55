// A dispense here is `{ rows, uses }`: its ledger rows, and the `{ stock_lot_id, amount }` that each bag
// took of it. An amount is a dose, or stock units for an item with no stated content.
import Big from 'big.js';
import { accountFor, amountOf, hasDose, isBagWaste, lesser, standingRows, sum } from '../doses.js';
import { conflict } from '../refusal.js';
import { doseWasteLine } from '../unused.js';

function inBags({ rows, uses }, item, counts = () => true) {
  const pouredAway = standingRows(rows).filter(isBagWaste).filter(counts);
  return sum(uses.filter(counts).map((use) => use.amount)).minus(
    sum(pouredAway.map((row) => amountOf(row, item))),
  );
}

/** What is to be given from a dispense and is in no bag. Below zero, bags claim more than it holds. */
const outsideBags = (dispense, item) =>
  new Big(accountFor(dispense.rows, item).given).minus(inBags(dispense, item));

/** What a bag may still take of each of a dispense's lots, as `{ stock_lot_id, amount }`. */
export function freeForBags(dispense, item) {
  const free = outsideBags(dispense, item);
  return accountFor(dispense.rows, item).lots.flatMap(({ id, given }) => {
    const ofLot = new Big(given).minus(inBags(dispense, item, (entry) => entry.stock_lot_id === id));
    const amount = lesser(free, ofLot);
    return amount.gt(0) ? { stock_lot_id: id, amount: amount.toFixed() } : [];
  });
}

/**
 * Checks a dispense after a return, waste or reversal (`type`) that was not made through a bag.
 * What went into a bag cannot go back on the shelf, and a bag that can still be hung must hold what it says.
 */
export function checkBagsCovered(dispense, item, type) {
  const use = dispense.uses.find(({ status }) => type !== 'waste' || status === 'prepared');
  if (!use || outsideBags(dispense, item).gte(0)) return;
  const advice = use.status === 'prepared' ? ' Discard the bag instead.' : '';
  throw conflict('in_a_bag', `That went into bag ${use.label_code}.${advice}`, { iv_id: use.iv_id });
}

/** The part of an amount that is left in a bag, to the six decimals that a dose can have. */
export const shareLeft = (amount, { left_ml: left, volume_ml: volume }) =>
  new Big(amount).times(left).div(volume).round(6).toFixed();

/** Lines that waste `wanted` of an ingredient, less whatever was already wasted against its dispense. */
export function planIngredientWaste(dispense, { stock_lot_id: lotId, item }, wanted) {
  const missing = lesser(outsideBags(dispense, item), new Big(0));
  const exact = missing.plus(wanted);
  // With no stated content the ledger can hold only whole units. The bag's record keeps the millilitres.
  let left = hasDose(item) ? exact : exact.round(0, Big.roundDown);

  const ownLotFirst = accountFor(dispense.rows, item).lots.sort(
    (a, b) => (b.id === lotId) - (a.id === lotId),
  );
  return ownLotFirst.flatMap((lot) => {
    const share = lesser(left, new Big(lot.given));
    left = left.minus(share);
    return share.gt(0) ? doseWasteLine(lot.id, share, item, true) : [];
  });
}
