// The model's view of IV bags, and of how much of a dispense they hold.
import { sumBy } from './amounts.js';
import { getDoseAccount } from './doseModel.js';
import { findEvents, findEventsOn, hasEvent, isReversed } from './model.js';

export const hasEffectiveDiscard = (history, bag) =>
  findEventsOn(history, bag.id, 'discardBag').some((discard) => !isReversed(history, discard.id));

export function getBagStatus(history, bag) {
  if (hasEvent(history, bag.id, 'stopBag')) return 'completed';
  if (hasEvent(history, bag.id, 'startBag')) return 'running';
  return isReversed(history, bag.id) || hasEffectiveDiscard(history, bag) ? 'discarded' : 'prepared';
}

/** Returns the id of the dispense behind an ingredient: an earlier one, or the one that the bag wrote. */
export const getIngredientDispenseId = (bag, { linkedDispenseId, lot }) =>
  linkedDispenseId ?? bag.rows.find((row) => row.stock_lot_id === lot.id).dispense_id;

/** Returns `{ bag, amount }` for each bag that was made from a dispense. */
export const findBagUses = (history, dispenseId) =>
  findEvents(history, 'registerBag').flatMap((bag) => {
    const ingredient = bag.ingredients.find((other) => getIngredientDispenseId(bag, other) === dispenseId);
    return ingredient && !isReversed(history, bag.id) ? { bag, amount: ingredient.amount } : [];
  });

/**
 * Returns the part of a dose that is in no bag, once `removedAmount` has been returned or wasted.
 * A negative result means that the bags claim more than is left.
 */
export function getAmountOutsideBags(history, dispenseId, removedAmount = 0) {
  const { given, out, discarded } = getDoseAccount(history, dispenseId);
  const inBags = sumBy(findBagUses(history, dispenseId), (use) => use.amount) - discarded;
  return Math.min(given, out - removedAmount) - inBags;
}
