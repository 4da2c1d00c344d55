// Plans for bringing the books into line with a discrepancy. `lots` are the compartment's, with their stock.
import { planDose } from './dispensing.js';
import { drawFrom, isExpired, sortLots, totalQuantity } from './lots.js';
import { attempt, badField, conflict } from './refusal.js';

/** A request may say what its sender saw as `outstanding`, so that nobody applies a figure that they never read. */
export function checkResolvable(discrepancy, { outstanding = discrepancy.outstanding }) {
  if (discrepancy.status !== 'open')
    throw conflict('already_resolved', 'This discrepancy has already been resolved.');
  if (outstanding !== discrepancy.outstanding)
    throw conflict('discrepancy_changed', 'An entry has just changed this difference. Check it again.');
}

/** The queued dispense that a discrepancy stands for, if it stands for one. */
export const refusedDispense = ({ details }) =>
  details.request?.type === 'dispense' ? details.request : null;

/** Whether there is anything for the books to take in. If not, a discrepancy is only closed with its note. */
export const isAdjustable = (discrepancy) =>
  discrepancy.outstanding !== 0 || Boolean(refusedDispense(discrepancy));

/** The books after a difference is applied. They stop at zero. */
export const balanceAfter = (balance, difference) => Math.max(0, balance + difference);

/** Whether someone must say which lot a shortage comes off. */
export const shortageNeedsLot = (lots, difference) =>
  lots.filter((lot) => lot.quantity > 0).length > 1 && -difference < totalQuantity(lots);

const lotRequired = () =>
  badField('stock_lot_id', 'lot_required', 'Choose the lot that the difference belongs to.');

const adjustment = (id, delta) => ({
  type: 'count_adjust',
  stock_lot_id: id,
  quantity: Math.abs(delta),
  delta,
});

const preferring = (lots, isPreferred) => [
  ...lots.filter(isPreferred),
  ...lots.filter((lot) => !isPreferred(lot)),
];

/**
 * Lines that apply a difference. A surplus goes to the first of `lotIds`. A shortage comes off those lots,
 * then off the others, earliest expiry first, as far as the books reach.
 */
export function planAdjustment(lots, difference, lotIds) {
  if (!lotIds.length && (difference > 0 || shortageNeedsLot(lots, difference))) throw lotRequired();
  if (difference > 0) return [adjustment(lotIds[0], difference)];
  const sources = preferring(sortLots(lots), (lot) => lotIds.includes(lot.id));
  return drawFrom(sources, -difference).map((lot) => adjustment(lot.id, -lot.quantity));
}

/**
 * Stocked lots, by how likely a dispense on `day` is to have come out of them: those that the nurse would have
 * been sent to, then the expired, and last those that came onto the books only afterwards.
 */
export function likelySources(lots, day, laterLotIds) {
  const stocked = sortLots(lots.filter((lot) => lot.quantity > 0));
  const inDateFirst = preferring(stocked, (lot) => !isExpired(lot, day));
  return preferring(inDateFirst, (lot) => !laterLotIds.includes(lot.id));
}

/**
 * Lines that record a dispense which has already happened, out of `sources` (at least one lot). The shelf
 * must have held whatever the books lack, so that much is first adjusted in.
 */
export function planPastDispense(sources, { quantity, dose }, item) {
  const lacking = Math.max(0, quantity - totalQuantity(sources));
  const [first, ...rest] = sources;
  const draws = drawFrom([{ ...first, quantity: first.quantity + lacking }, ...rest], quantity);
  // An impossible dose may be the very reason that the entry was refused.
  const lines = attempt(() => planDose(draws, { dose }, item)).value ?? planDose(draws, {}, item);
  return lacking ? [adjustment(first.id, lacking), ...lines] : lines;
}
