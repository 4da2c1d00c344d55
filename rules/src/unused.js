// Plans for medicine that did not reach a patient. `rows` are all the ledger rows of one dispense.
import Big from 'big.js';
import { formatDose, formatQuantity, measureOf } from './amounts.js';
import { MINUTE } from './calendar.js';
import { accountFor, contentOf, hasDose, lesser, unitsForDose } from './doses.js';
import { drawFrom, tooLittle } from './lots.js';
import { badField, conflict } from './refusal.js';

/** An amount from a dispense's account: a dose, or stock units for an item with no stated content. */
export const formatAccounted = (amount, item) =>
  hasDose(item) ? formatDose(amount, item.dose_unit) : formatQuantity(amount, item);

function standingAccount(rows, { late, occurred_at: occurredAt }, item) {
  const account = accountFor(rows, item);
  if (!account.lots.length)
    throw conflict('dispense_reversed', 'That dispense was reversed, so nothing is out.');
  // A late entry's time is typed to the minute, and a dispense's is not.
  if (late && new Date(rows[0].occurred_at) - new Date(occurredAt) >= MINUTE)
    throw badField('occurred_at', 'time_before_dispense', 'That time is before the dispense itself.');
  return account;
}

export function planReturn(rows, request, item) {
  const { quantity } = request;
  const { lots, returnable } = standingAccount(rows, request, item);
  if (quantity > returnable) {
    const message = returnable
      ? `Only ${formatQuantity(returnable, item)} ${returnable === 1 ? 'is' : 'are'} still out from that dispense.`
      : 'Nothing whole is still out from that dispense.';
    throw badField('quantity', 'more_than_out', message, { status: 409, details: { out: returnable } });
  }
  return drawFrom(lots, quantity).map((lot) => ({
    type: 'return',
    stock_lot_id: lot.id,
    quantity: lot.quantity,
    delta: lot.quantity,
  }));
}

function amountToWaste(account, { dose, quantity, not_given: notGiven }, item) {
  if (dose && !hasDose(item)) {
    throw badField('dose', 'no_dose_content', 'This item has no stated content. Enter a quantity instead.');
  }
  const amount = dose ? new Big(dose) : contentOf(quantity, item);
  // Only a restricted dose is on record as given, so only that needs "not given" to be taken back.
  const onlySpare = item.restricted && hasDose(item) && !notGiven;
  const most = onlySpare ? account.spare : account.out;
  if (amount.lte(most)) return amount;

  const message = onlySpare
    ? `Only ${formatAccounted(most, item)} is open. To waste more, record that the dose was not given.`
    : `That is more than the ${formatAccounted(most, item)} still out from this dispense.`;
  const code = onlySpare ? 'more_than_open' : 'more_than_out';
  throw badField(dose ? 'dose' : 'quantity', code, message, { status: 409, details: { most } });
}

/**
 * What is out, in the order in which it is wasted: what was spare before what was to be given, and of each
 * the rest of an opened unit before a sealed one. A unit that is returned later then goes to its own lot.
 */
function portionsOf(lots, item) {
  const openedFirst = (amountOf) => {
    const opened = (lot) => amountOf(lot).mod(contentOf(1, item));
    const sealed = (lot) => amountOf(lot).minus(opened(lot));
    return [opened, sealed].flatMap((part) => lots.map((lot) => ({ id: lot.id, amount: part(lot) })));
  };
  return [(lot) => new Big(lot.out).minus(lot.given), (lot) => new Big(lot.given)].flatMap(openedFirst);
}

export const doseWasteLine = (stockLotId, amount, item, notGiven) => ({
  type: 'waste',
  stock_lot_id: stockLotId,
  quantity: unitsForDose(amount, item),
  delta: 0,
  dose: hasDose(item) ? amount.toFixed() : null,
  not_given: notGiven,
});

/** Waste after a dispense. The stock has already left, so these lines lower nothing. */
export function planDoseWaste(rows, request, item) {
  const account = standingAccount(rows, request, item);
  let left = amountToWaste(account, request, item);
  const notGiven = left.gt(account.spare);
  const shares = new Map();
  for (const { id, amount } of portionsOf(account.lots, item)) {
    const share = lesser(left, amount);
    left = left.minus(share);
    if (share.gt(0)) shares.set(id, share.plus(shares.get(id) ?? 0));
  }
  return [...shares].map(([id, share]) => doseWasteLine(id, share, item, notGiven));
}

/** Waste from the shelf. Expired, held and damaged lots can always be wasted. */
export function planStockWaste(compartment, { stock_lot_id: id, quantity }) {
  const lot = compartment.lots.find((candidate) => candidate.id === id);
  const available = lot?.quantity ?? 0;
  if (quantity > available)
    throw tooLittle(available, compartment.item, lot?.lot ? `lot ${lot.lot}` : 'that lot');
  return [{ type: 'waste', stock_lot_id: id, quantity, delta: -quantity }];
}

/**
 * What most likely happens to the rest of a dispense: its `type`, and the amount to offer for a `return`
 * and for a `waste`. That is what is spare, or else all that is out. What is opened or poured is wasted.
 */
export function suggestUnused({ spare, out, returnable }, item) {
  const unit = contentOf(1, item);
  const { poured } = measureOf(item);
  const amount = new Big(spare === '0' ? out : spare);
  const opened = amount.mod(unit);
  const sealed = amount.minus(opened).div(unit).toNumber();
  const byDose = opened.gt(0) || (hasDose(item) && item.restricted && !poured);
  return {
    type: returnable && opened.eq(0) && !poured ? 'return' : 'waste',
    return: { quantity: Math.min(sealed, returnable) || 1 },
    waste: byDose ? { dose: amount.toFixed() } : { quantity: sealed },
  };
}
