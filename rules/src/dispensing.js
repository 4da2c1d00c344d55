// A plan turns a request into ledger lines: `{ type, stock_lot_id, quantity, delta, … }`.
import Big from 'big.js';
import { formatDose, formatQuantity } from './amounts.js';
import { formatDay } from './calendar.js';
import { contentOf, hasDose, lesser } from './doses.js';
import { needsPatient } from './items.js';
import { pickLots, tooLittle, totalQuantity } from './lots.js';
import { badField, conflict } from './refusal.js';
import { planDoseWaste } from './unused.js';

function doseToGive({ quantity, dose }, item) {
  if (!hasDose(item)) {
    if (dose)
      throw badField('dose', 'no_dose_content', 'This item has no stated content, so it takes no dose.');
    return null;
  }
  const content = contentOf(quantity, item);
  if (dose && content.lt(dose)) {
    const message = `${formatDose(dose, item.dose_unit)} is more than the ${formatDose(content, item.dose_unit)} in ${formatQuantity(quantity, item)}.`;
    throw badField('dose', 'dose_too_large', message);
  }
  return dose ? new Big(dose) : content;
}

/**
 * Lines for taking `draws` (lots, each with the quantity to take) for one dose: a row a lot, and
 * with `waste_rest` the waste of what will not be given.
 */
export function planDose(draws, request, item) {
  const dose = doseToGive({ ...request, quantity: totalQuantity(draws) }, item);
  let left = dose;
  const lines = draws.map(({ id, quantity }) => {
    const share = left && lesser(left, contentOf(quantity, item));
    left = left && left.minus(share);
    return { type: 'dispense', stock_lot_id: id, quantity, delta: -quantity, dose: share && share.toFixed() };
  });

  const rest = dose && contentOf(totalQuantity(draws), item).minus(dose);
  if (!request.waste_rest || !rest?.gt(0)) return lines;
  return [...lines, ...planDoseWaste(lines, { dose: rest.toFixed() }, item)];
}

/**
 * Plans a dispense from a compartment (`{ label, item, lots }`). Gives its `lines`, the `draws` to
 * pick up, and the earlier lots that the nurse `skipped` by reporting them missing or damaged.
 */
export function planDispense(compartment, request, today) {
  const { item } = compartment;
  if (needsPatient(item) && !request.patient_id) {
    throw badField('patient_id', 'patient_required', 'Choose the patient that this is for.');
  }
  const { draws, passedOver } = pickLots(compartment, request.quantity, { today, scanned: request.lot });

  // A pack named in an entry about the past has already reached the patient.
  const past = request.queued || request.late;
  if (passedOver.length && !request.skip_reason && !past) {
    const [{ lot, expiry }] = passedOver;
    const message = `Use ${lot ? `lot ${lot}` : 'the older stock'} first: it expires on ${formatDay(expiry)}.`;
    throw conflict('earlier_lot_first', message, { lot, expiry });
  }
  const skipped = request.skip_reason ? passedOver : [];
  const reachable = totalQuantity(draws.filter((draw) => !skipped.some((lot) => lot.id === draw.id)));
  if (reachable < request.quantity) throw tooLittle(reachable, item, compartment.label);
  if (!item.active && !past) throw conflict('item_inactive', `${item.name} has been taken out of use.`);

  return { lines: planDose(draws, request, item), draws, skipped };
}
