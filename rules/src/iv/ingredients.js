import Big from 'big.js';
import { DECIMAL, formatDose, measureOf } from '../amounts.js';
import { planDose } from '../dispensing.js';
import { contentOf, hasDose, unitsForDose } from '../doses.js';
import { itemTitle } from '../items.js';
import { checkUsable, isLot, tooLittle, totalQuantity } from '../lots.js';
import { conflict, notFound, Refusal } from '../refusal.js';
import { formatAccounted } from '../unused.js';
import { freeForBags } from './contents.js';

const SCALES = [
  new Map([
    ['g', '1000'],
    ['mg', '1'],
    ['microgram', '0.001'],
    ['nanogram', '0.000001'],
  ]),
  new Map([
    ['l', '1000'],
    ['ml', '1'],
  ]),
];

const unitKey = (unit) => formatDose(1, unit.trim()).slice(2).toLowerCase();

/** A dose in another unit, or null where the two do not measure the same thing. */
export function convertDose(dose, from, to) {
  const [source, target] = [from, to].map(unitKey);
  if (source === target) return new Big(dose).toFixed();
  const scale = SCALES.find((sizes) => sizes.has(source) && sizes.has(target));
  return scale ? new Big(dose).times(scale.get(source)).div(scale.get(target)).toFixed() : null;
}

export const isIngredient = (item) => item.kind !== 'consumable';

const NEVER_INFUSED =
  /\b(oral|tablet|capsule|caplet|lozenge|sachet|syrup|elixir|suppositor|enema|patch|cream|ointment|inhal|nebul|spray|drops)/i;

/** What the app offers as an additive. A medicine is left out if its form says that it is given another way. */
export const isAdditive = ({ kind, form, unit }) =>
  kind === 'iv_additive' || (kind === 'medicine' && !NEVER_INFUSED.test(`${form} ${unit}`));

function unitsPoured({ dose, unit }, item) {
  const { size, name, poured } = measureOf(item);
  const volume = poured && dose && convertDose(dose, unit, name);
  return volume ? new Big(volume).div(size).round(0, Big.roundUp).toNumber() : 1;
}

/**
 * An ingredient as the ledger counts it: the `quantity` of stock units to open, by default the fewest
 * that hold the dose, and the `dose` in the item's own unit where its content allows one.
 */
export function measureIngredient(wanted, item) {
  const stated = Boolean(wanted.dose) && hasDose(item);
  const converted = stated && convertDose(wanted.dose, wanted.unit, item.dose_unit);
  const dose = converted && DECIMAL.test(converted) ? converted : undefined;
  if (stated && !dose && item.restricted) {
    throw new Refusal('dose_unit_mismatch', `Give the dose of ${item.name} in ${item.dose_unit}.`);
  }
  const quantity = wanted.quantity ?? (dose ? unitsForDose(dose, item) : unitsPoured(wanted, item));
  return { dose, quantity, amount: dose ?? contentOf(quantity, item).toFixed() };
}

/**
 * An additive names one lot, so a dose that needs several `draws` becomes one additive for each. Every unit
 * but the last is used whole. With no stated content, the dose is shared out by quantity.
 */
export function splitAdditive(wanted, draws, item) {
  const content = hasDose(item) && convertDose(item.dose_per_unit, item.dose_unit, wanted.unit);
  const each = content ? new Big(content) : new Big(wanted.dose).div(totalQuantity(draws));
  let left = new Big(wanted.dose);
  return draws.map(({ id, lot, quantity }, index) => {
    const dose = index === draws.length - 1 ? left : each.times(quantity).round(6);
    left = left.minus(dose);
    const counted = index ? undefined : wanted.counted;
    return { ...wanted, stock_lot_id: id, lot, quantity, dose: dose.toFixed(), counted };
  });
}

function checkItem(wanted, item) {
  if (wanted.item_id && wanted.item_id !== item.id)
    throw conflict('wrong_item', `That is ${itemTitle(item)}, not the item that was named.`);
  if (!isIngredient(item))
    throw new Refusal('not_an_ingredient', `${item.name} is a consumable and cannot go in a bag.`);
}

const isWanted = (wanted, lot) =>
  (!wanted.stock_lot_id || lot.id === wanted.stock_lot_id) && (!wanted.lot || isLot(lot, wanted.lot));

/** Plans taking an ingredient from the ward's shelves, after the `earlier` ones of the same bag. */
export function takeFromShelf(wanted, { shelves, today }, earlier) {
  const taken = (lot) =>
    earlier.reduce(
      (n, other) => n + (!other.linked && other.stock_lot_id === lot.id ? other.quantity : 0),
      0,
    );
  const places = shelves
    .filter((shelf) => !shelf.archived && (wanted.stock_lot_id || shelf.item.id === wanted.item_id))
    .flatMap((shelf) => shelf.lots.map((lot) => ({ shelf, lot, left: lot.quantity - taken(lot) })))
    .filter(({ lot }) => isWanted(wanted, lot));
  if (!places.length) {
    const what = wanted.lot ? `lot ${wanted.lot.trim()} of that item` : 'that lot';
    throw conflict('insufficient_stock', `Not enough stock: this ward has none of ${what}.`);
  }

  const { item } = places[0].shelf;
  checkItem(wanted, item);
  const { dose, quantity, amount } = measureIngredient(wanted, item);
  const { shelf, lot, left } =
    places.find((place) => place.left >= quantity && !place.lot.missing) ?? places[0];
  checkUsable(lot, today);
  if (left < quantity) throw tooLittle(left, item, `lot ${lot.lot} in ${shelf.label}`);
  if (!item.active) throw conflict('item_inactive', `${item.name} has been taken out of use.`);

  const lines = planDose([{ id: lot.id, quantity }], { dose, waste_rest: wanted.waste_rest }, item);
  const { restricted } = item;
  return { linked: false, item, restricted, shelf, lot, stock_lot_id: lot.id, quantity, amount, lines };
}

/** Plans using what was already dispensed for the patient. Nothing leaves the shelf, so it has no lines. */
export function linkToDispense(wanted, { dispenses, patient, today }, earlier) {
  const dispense = dispenses.get(wanted.dispense_id);
  const first = dispense?.rows[0];
  if (first?.ward_id !== patient.ward_id) throw notFound('dispense');
  if (first.patient_id !== patient.id)
    throw conflict('dispensed_for_another', 'That was dispensed for another patient.');
  const item = { ...first.item, restricted: first.restricted || first.item.restricted };
  checkItem(wanted, item);
  const lot = dispense.lots.find((candidate) => isWanted(wanted, candidate));
  if (!lot) throw conflict('lot_not_dispensed', 'That dispense was not taken from that lot.');
  checkUsable(lot, today);

  const { quantity, amount } = measureIngredient(wanted, item);
  const uses = [...dispense.uses, ...earlier.filter((other) => other.dispense_id === wanted.dispense_id)];
  const free = freeForBags({ ...dispense, uses }, item).find((share) => share.stock_lot_id === lot.id);
  if (new Big(amount).gt(free?.amount ?? 0)) {
    const message = free
      ? `Only ${formatAccounted(free.amount, item)} of that dispense can go in this bag.`
      : 'Nothing of that dispense is left to go in a bag.';
    throw conflict('more_than_dispensed', message, { most: free?.amount ?? '0' });
  }
  const { restricted } = item;
  return { linked: true, item, restricted, lot, stock_lot_id: lot.id, quantity, amount, lines: [] };
}
