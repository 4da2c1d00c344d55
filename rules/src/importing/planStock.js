import { formatQuantity, measureOf, readQuantity } from '../amounts.js';
import { formatDay } from '../calendar.js';
import { itemTitle, needsLot } from '../items.js';
import { isExpired, storedLotKey } from '../lots.js';
import { itemFinder } from './itemFinder.js';
import { placeKey, wardPlacement } from './placement.js';
import { countsLike, planRows, refuseRow } from './planning.js';

const rowKey = (row) => `${row.item_id}${row.place}\t${row.lot_key}`;

/** Converts an `amount` as the file has it to stock units: 92.5 mL is 925 units of 0.1 mL. */
function toStockUnits(amount, { measure }, item) {
  if (measure && !countsLike(measure, item)) {
    const message = `The row counts in “${measure}”, but ${itemTitle(item)} is counted in “${measureOf(item).name}”.`;
    throw refuseRow('unit_differs', message);
  }
  const { value, problem, step } = readQuantity(amount, item);
  if (!problem) return value;
  const fault = step ? `is counted in steps of ${step}` : 'cannot be stocked in so large a quantity';
  throw refuseRow('bad_value', `The quantity is ${amount}, but ${itemTitle(item)} ${fault}.`);
}

/** `earlier` is the same lot as the books or a row above have it. */
function checkLot(item, { lot, expiry }, earlier) {
  if (needsLot(item) && !(lot && expiry))
    throw refuseRow('value_missing', `${itemTitle(item)} needs its ${lot ? 'expiry date' : 'lot number'}.`);
  if (!earlier || (earlier.expiry ?? null) === (expiry ?? null)) return;
  const said = (day) => (day ? `expiry ${formatDay(day)}` : 'no expiry');
  const where = earlier.row ? `in row ${earlier.row}` : 'on record';
  throw refuseRow(
    'lot_expiry_conflict',
    `Lot ${lot} has ${said(expiry)} here, but ${said(earlier.expiry)} ${where}.`,
  );
}

function takeLevels(compartment, record, item, note) {
  const levels = ['par_level', 'max_level']
    .filter((field) => field in record)
    .map((field) => [field, toStockUnits(String(record[field]), record, item)]);
  for (const [field, level] of levels) compartment[field] ??= level;
  if (levels.some(([field, level]) => compartment[field] !== level))
    note('levels_kept', `${compartment.label} keeps the par and max levels that it already has.`);
}

function getMissingParNotes(newCompartments) {
  const count = newCompartments.filter((compartment) => !compartment.par_level).length;
  if (!count) return [];
  const message = `${count} of the new compartments ${count > 1 ? 'have' : 'has'} no par level, so will never show as low or be suggested for an order. Add par and max to the file, or set them later under Storage.`;
  return [{ row: null, code: 'no_par_level', message }];
}

/**
 * What a file of opening stock would bring onto a ward. A lot that its compartment has had before is left
 * as the books have it, so no file can add the same stock twice, or take any away.
 */
export function planStock({ records }, known, { newId, today }) {
  const findItem = itemFinder(known.items, records);
  const placement = wardPlacement(known, newId);
  const lots = new Map(known.lots.map((lot) => [lot.item_id + lot.key, lot]));
  const imported = new Map(known.imported.map((entry) => [rowKey(entry), entry]));
  const firstRows = new Map();
  const [toNew, toKnown] = [[], []];

  const plan = planRows(records, (record, note) => {
    const { row, lot, expiry } = record;
    const item = findItem(record, note);
    const quantity = toStockUnits(record.quantity, record, item);
    const key = storedLotKey(record);
    const identity = { item_id: item.id, place: placeKey(record), lot_key: key };
    const { name, strength, unit, code, restricted } = item;
    const line = { name, strength, unit, code, restricted, lot, expiry, quantity };

    function unchanged(held, where) {
      if (held !== quantity) {
        const message = `${itemTitle(item)} stays at ${formatQuantity(held, item)}, as the books have it. A count corrects that.`;
        note('already_stocked', message);
      }
      return { action: 'same', ...line, ...where };
    }

    const before = imported.get(rowKey(identity));
    if (before && (before.held !== null || !quantity))
      return unchanged(before.held ?? 0, { storage_unit: record.unit, compartment: record.compartment });
    if (!item.active) throw refuseRow('item_inactive', `${itemTitle(item)} has been taken out of use.`);
    if (record.max_level < record.par_level) throw refuseRow('bad_value', 'Max cannot be below par.');
    if (quantity) checkLot(item, record, lots.get(item.id + key));

    const { compartment, unit: storage } = placement.compartmentFor(item, record, note);
    const where = { storage_unit: storage.name, compartment: compartment.label };
    const share = compartment.id + key;
    if (firstRows.has(share))
      throw refuseRow(
        'repeated',
        `Row ${firstRows.get(share)} has the same item, lot and place. Put their sum in one row.`,
      );
    firstRows.set(share, row);
    takeLevels(compartment, record, item, note);
    const held = lots.get(item.id + key)?.shares?.[compartment.id];
    if (held !== undefined || !(quantity || compartment.isNew)) return unchanged(held ?? 0, where);

    if (quantity && !lots.has(item.id + key)) lots.set(item.id + key, { row, expiry });
    if (compartment.isNew) compartment.total += quantity;
    (compartment.isNew ? toNew : toKnown).push({
      compartment_id: compartment.id,
      lot,
      expiry,
      quantity,
      ...identity,
    });
    return { action: 'add', ...line, ...where, ...(isExpired(record, today) && { expired: true }) };
  });

  // In the order in which compartments are locked.
  toKnown.sort((a, b) => (a.compartment_id > b.compartment_id) - (a.compartment_id < b.compartment_id));
  const writes = { units: placement.newUnits(), compartments: placement.newCompartments(), toNew, toKnown };
  plan.notes.push(...getMissingParNotes(writes.compartments));
  const added = plan.rows.filter((row) => row.action === 'add');
  const summary = {
    units: writes.units.length,
    compartments: writes.compartments.length,
    quantity: added.reduce((sum, row) => sum + row.quantity, 0),
    expired: added.filter((row) => row.expired).length,
    restricted: added.filter((row) => row.restricted && row.quantity).length,
  };
  return { ...plan, summary, writes };
}
