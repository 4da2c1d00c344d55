import { MAX_QUANTITY } from '../amounts.js';
import { foldText } from '../text.js';
import { refuseRow } from './planning.js';

const UNNAMED_UNIT = 'Ward stock';

/** Where a file puts an item. It is kept with the stock, so that a later renaming cannot let the row in twice. */
export const placeKey = ({ unit, compartment }) =>
  [unit, compartment].filter(Boolean).map(foldText).join('\n');

function likelyType({ name, compartments }) {
  if (/\b(cart|trolley)\b/i.test(name)) return 'med_cart';
  if (/\b(electronic|automated|adc)\b/i.test(name)) return 'electronic_cabinet';
  const supplies = [...compartments.values()].every(
    ({ item }) => item.kind === 'consumable' && !item.restricted,
  );
  return supplies ? 'consumables' : 'drug_cabinet';
}

/**
 * A compartment holds one item, so a second item in bin A1 gets A1-2. With no bin, labels are A1, A2 and so on:
 * a bare number beside a dose could be read as its quantity.
 */
function findFreeLabel(unit, requestedLabel = '') {
  for (let number = unit.tried.get(requestedLabel) ?? 1; ; number += 1) {
    const label = requestedLabel
      ? [requestedLabel, number].slice(0, number > 1 ? 2 : 1).join('-')
      : `A${number}`;
    unit.tried.set(requestedLabel, number);
    if (!unit.compartments.has(foldText(label))) return label;
  }
}

/** Finds each row's compartment among the ward's, and makes those that are missing. */
export function wardPlacement(known, newId) {
  const withRoom = (unit) => ({ ...unit, compartments: new Map(), tried: new Map() });
  const unitsById = new Map(known.units.map((unit) => [unit.id, withRoom(unit)]));
  const units = new Map([...unitsById.values()].map((unit) => [foldText(unit.name), unit]));
  const byId = new Map(known.compartments.map((compartment) => [compartment.id, compartment]));
  const byPlace = new Map(
    known.imported
      .filter((entry) => byId.get(entry.compartment_id)?.item_id === entry.item_id)
      .map((entry) => [entry.item_id + entry.place, byId.get(entry.compartment_id)]),
  );
  const byItem = new Map();
  const made = [];
  for (const compartment of known.compartments) {
    unitsById.get(compartment.unit_id).compartments.set(foldText(compartment.label), compartment);
    byItem.set(compartment.item_id, [...(byItem.get(compartment.item_id) ?? []), compartment]);
  }

  function findExisting(item, record) {
    const is = (text, wanted) => !wanted || foldText(text) === foldText(wanted);
    const unitName = (compartment) => unitsById.get(compartment.unit_id).name;
    const held = byItem.get(item.id) ?? [];
    const [found, other] = held.filter(
      (one) => is(unitName(one), record.unit) && is(one.label, record.compartment),
    );
    if (other)
      throw refuseRow(
        'place_ambiguous',
        'The ward keeps this item in several places. Name its storage unit and compartment.',
      );
    return found;
  }

  function make(item, record, note) {
    const name = record.unit ?? UNNAMED_UNIT;
    const unit = units.get(foldText(name)) ?? withRoom({ id: newId(), name, isNew: true });
    units.set(foldText(name), unit);
    unitsById.set(unit.id, unit);
    const label = findFreeLabel(unit, record.compartment);
    if (record.compartment && label !== record.compartment)
      note('label_shared', `${record.compartment} holds another item, so this one goes in ${label}.`);
    const compartment = { id: newId(), unit_id: unit.id, label, item, total: 0, isNew: true };
    unit.compartments.set(foldText(label), compartment);
    made.push(compartment);
    return compartment;
  }

  return {
    compartmentFor(item, record, note) {
      const place = item.id + placeKey(record);
      const compartment = byPlace.get(place) ?? findExisting(item, record) ?? make(item, record, note);
      byPlace.set(place, compartment);
      return { compartment, unit: unitsById.get(compartment.unit_id) };
    },

    newUnits: () =>
      [...units.values()]
        .filter((unit) => unit.isNew)
        .map((unit) => ({ id: unit.id, name: unit.name, type: likelyType(unit) })),

    /** With no levels in the file, nothing counts as low, and max is what is there. */
    newCompartments: () =>
      made.map(({ id, unit_id, label, item, total, par_level: par = 0, max_level: max }) => ({
        id,
        unit_id,
        label,
        item_id: item.id,
        par_level: par,
        max_level: Math.max(par, max ?? Math.min(total, MAX_QUANTITY)),
      })),
  };
}
