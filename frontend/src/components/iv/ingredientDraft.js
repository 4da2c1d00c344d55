// An entry is what the nurse chose and typed for one ingredient. Anything left undefined follows the default.
import {
  attempt,
  contentOf,
  hasDose,
  isLot,
  isUsable,
  measureIngredient,
  pickLots,
  quantityParts,
  readDecimal,
  readQuantity,
  sortLots,
  splitAdditive,
  usableLots,
} from '@twinlatch/rules';

const BLANK = { quantity: '1', count: '', wasteRest: false };

export const chosenEntry = ({ compartment, lot }) => ({
  ...BLANK,
  item: compartment.item,
  placeId: compartment.id,
  scannedLot: lot,
});

/** The same item and dose, from whichever lot is first in line today. */
export const copiedEntry = ({ item, dose, unit, quantity }) => ({
  ...BLANK,
  item,
  ...(dose && { dose, unit, quantity: quantityParts(quantity, item).amount }),
});

/** Where an entry can come from: what was dispensed for the patient, then the ward's usable lots. */
function sourcesOf({ item, scannedLot }, { compartments, linkable, today }) {
  const fits = (lot) => !scannedLot || isLot(lot, scannedLot);
  const shelves = compartments.filter((shelf) => shelf.item.id === item.id);
  const stocked = sortLots(
    shelves.flatMap((shelf) =>
      usableLots(shelf.lots, today).map((lot) => ({ ...lot, shelf, key: lot.id, stock_lot_id: lot.id })),
    ),
  );
  const dispensed = linkable
    .filter((row) => row.item.id === item.id && isUsable(row, today) && fits(row))
    .map((row) => ({ ...row, key: row.dispense_id + row.stock_lot_id }));
  return { shelves, dispensed, stocked: stocked.filter(fits) };
}

function chooseSource(entry, ward) {
  const { shelves, dispensed, stocked } = sourcesOf(entry, ward);
  const sources = [...dispensed, ...stocked];
  const nearest = stocked.find(({ shelf }) => shelf.id === entry.placeId) ?? stocked[0];
  // Only the nurse knows whether the pack in their hand is the one already dispensed, so then nothing is assumed.
  const source = entry.source || dispensed.length ? sources.find(({ key }) => key === entry.source) : nearest;
  // With nothing to choose from, the shelf is still asked, since its refusal says why.
  const shelf = sources.length
    ? source?.shelf
    : (shelves.find(({ id }) => id === entry.placeId) ?? shelves[0]);
  return { sources, source, shelf };
}

function readAmounts(entry, source) {
  const { item } = entry;
  const doseText = entry.dose ?? (hasDose(item) ? (source?.amount ?? item.dose_per_unit) : '');
  const unit = entry.unit ?? item.dose_unit;
  const dose = readDecimal(doseText).value;
  const quantity = hasDose(item) ? undefined : readQuantity(entry.quantity, item).value;
  const sound = Number(dose) > 0 && Boolean(unit) && (hasDose(item) || quantity > 0);
  return { doseText, unit, amounts: sound ? { dose, unit, quantity } : null };
}

function requestParts({ entry, item, isBase, source, draws, rest }, amounts, counted) {
  const wanted = {
    ...amounts,
    item_id: item.id,
    lot: source.lot,
    stock_lot_id: source.stock_lot_id,
    dispense_id: source.dispense_id,
    waste_rest: rest && entry.wasteRest ? true : undefined,
    counted,
  };
  return isBase || !source.shelf ? [wanted] : splitAdditive(wanted, draws, item);
}

/** What an entry amounts to on the `ward` as it is now. Once it is complete it has `parts` for the request, one a lot. */
export function resolveEntry(entry, ward, { isBase }) {
  const { item } = entry;
  const { sources, source, shelf } = chooseSource(entry, ward);
  const { amounts, ...typed } = isBase ? { amounts: { quantity: 1 } } : readAmounts(entry, source);
  const { quantity = 1, amount } = amounts ? measureIngredient(amounts, item) : {};
  const scanned = source?.lot ?? entry.scannedLot;
  const { value: picked, refusal } = shelf
    ? attempt(() => pickLots(shelf, quantity, { today: ward.today, scanned }))
    : {};

  const witnessed = item.restricted && !source?.dispense_id;
  const spare = witnessed && picked && amount && contentOf(quantity, item).minus(amount);
  const takesCount = witnessed && Boolean(source) && !ward.past;
  const counted = takesCount ? readQuantity(entry.count, item).value : undefined;
  const ingredient = {
    ...typed,
    entry,
    item,
    isBase,
    sources,
    source,
    witnessed,
    takesCount,
    draws: picked?.draws ?? [],
    earlierLot: picked?.passedOver[0],
    rest: spare && spare.gt(0) ? spare.toFixed() : null,
    problem: refusal?.message,
  };
  const complete = source && amounts && !refusal && (!takesCount || counted !== undefined);
  return { ...ingredient, parts: complete ? requestParts(ingredient, amounts, counted) : null };
}
