// Plans for medicine that did not reach a patient. `rows` are all the ledger rows of one dispense.
import Big from 'big.js';
import { formatDose, formatQuantity } from './amounts.js';
import { accountFor, contentOf, hasDose, lesser, unitsForDose } from './doses.js';
import { drawFrom, tooLittle } from './lots.js';
import { badField, conflict } from './refusal.js';

/** An amount from a dispense's account: a dose, or stock units for an item with no stated content. */
export const formatAccounted = (amount, item) =>
  hasDose(item) ? formatDose(amount, item.dose_unit) : formatQuantity(amount, item);

function standingAccount(rows, item) {
  const account = accountFor(rows, item);
  if (!account.lots.length)
    throw conflict('dispense_reversed', 'That dispense was reversed, so nothing is out.');
  return account;
}

export function planReturn(rows, { quantity }, item) {
  const { lots, returnable } = standingAccount(rows, item);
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

/** Waste after a dispense. The stock has already left, so these lines lower nothing. */
export function planDoseWaste(rows, request, item) {
  const account = standingAccount(rows, item);
  let left = amountToWaste(account, request, item);
  const notGiven = left.gt(account.spare);
  return account.lots.flatMap((lot) => {
    const share = lesser(left, new Big(lot.out));
    left = left.minus(share);
    if (share.eq(0)) return [];
    return {
      type: 'waste',
      stock_lot_id: lot.id,
      quantity: unitsForDose(share, item),
      delta: 0,
      dose: hasDose(item) ? share.toFixed() : null,
      not_given: notGiven,
    };
  });
}

/** Waste from the shelf. Expired, held and damaged lots can always be wasted. */
export function planStockWaste(compartment, { stock_lot_id: id, quantity }) {
  const lot = compartment.lots.find((candidate) => candidate.id === id);
  const available = lot?.quantity ?? 0;
  if (quantity > available)
    throw tooLittle(available, compartment.item, lot?.lot ? `lot ${lot.lot}` : 'that lot');
  return [{ type: 'waste', stock_lot_id: id, quantity, delta: -quantity }];
}
