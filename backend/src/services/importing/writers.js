// Each writer gives an import's steps: a list of slices, and the function that writes the rows of one.
import { conflict, FIXED_ITEM_FIELDS } from '@twinlatch/rules';
import { lockShelves, post, shelveLots } from '../../ledger/index.js';
import { recordEvents } from '../../models/audit.js';
import {
  changeItems,
  changePatients,
  haveItemsMoved,
  holdPlaces,
  rememberStock,
} from '../../models/imports.js';
import { insertBarcodes, insertItems, lockItems } from '../../models/items.js';
import { insertCompartments } from '../../models/compartments.js';
import { insertPatients } from '../../models/patients.js';
import { insertUnit } from '../../models/units.js';

const overtaken = () =>
  conflict(
    'import_overtaken',
    'A colleague changed something in this file while it was imported. Nothing was saved. Try again.',
  );

const changeEvent = ({ before, changed }, more) => ({
  subject_id: before.id,
  details: { fields: Object.keys(changed), imported: true, ...more },
});

function items(op, writes) {
  async function change(changes) {
    const idsOf = (some) => some.map(({ before }) => before.id);
    await lockItems(op.db, idsOf(changes));
    const reshaped = changes.filter(({ changed }) => FIXED_ITEM_FIELDS.some((field) => field in changed));
    if (await haveItemsMoved(op.db, idsOf(reshaped))) throw overtaken();
    await changeItems(op.db, changes);
    const events = changes.map((one) =>
      changeEvent(one, one.changed.name && { previous_name: one.before.name }),
    );
    await recordEvents(op, 'item.changed', events);
  }
  // Changes come last, since their locks hold up dispenses of those items until the commit.
  return [
    [writes.items, (slice) => insertItems(op.db, slice)],
    [writes.barcodes, (slice) => insertBarcodes(op.db, slice)],
    [writes.changes, change],
  ];
}

function stock(op, { units, compartments, toNew, toKnown }) {
  const unitIds = new Map();
  const addUnits = (slice) =>
    Promise.all(
      slice.map(async (unit) => unitIds.set(unit.id, (await insertUnit(op.db, op.wardId, unit)).id)),
    );

  async function addCompartments(slice) {
    const placed = slice.map((one) => ({
      ward_id: op.wardId,
      ...one,
      unit_id: unitIds.get(one.unit_id) ?? one.unit_id,
    }));
    if (!(await holdPlaces(op.db, placed))) throw overtaken();
    await insertCompartments(op.db, placed);
  }

  async function bringIn(slice) {
    const stocked = slice.filter((arrival) => arrival.quantity);
    const shelves = await lockShelves(
      op,
      stocked.map((arrival) => arrival.compartment_id),
    );
    if (stocked.some((arrival, index) => shelves[index].item_id !== arrival.item_id)) throw overtaken();
    const stockLotIds = await shelveLots(
      op,
      stocked.map((arrival, index) => ({ shelf: shelves[index], ...arrival })),
    );
    const rows = await post(
      op,
      stocked.map(({ quantity }, index) => ({
        type: 'restock',
        stock_lot_id: stockLotIds[index],
        quantity,
        delta: quantity,
        reason: 'Opening stock',
      })),
    );
    const entries = new Map(stocked.map((arrival, index) => [arrival, rows[index].id]));
    await rememberStock(
      op.db,
      slice.map((arrival) => ({ ward_id: op.wardId, transaction_id: entries.get(arrival), ...arrival })),
    );
    // The locks stay. Without this, each slice would walk the lots of every shelf before it.
    op.shelves.clear();
  }

  // Compartments in use come last, so that their locks are held briefly.
  return [
    [units, addUnits],
    [compartments, addCompartments],
    [toNew, bringIn],
    [toKnown, bringIn],
  ];
}

function patients(op, writes) {
  const admit = (slice) =>
    insertPatients(
      op.db,
      slice.map((patient) => ({ ...patient, ward_id: op.wardId, admitted_at: op.now })),
    );
  async function change(changes) {
    if ((await changePatients(op.db, op.wardId, changes)).length < changes.length) throw overtaken();
    await recordEvents(
      op,
      'patient.changed',
      changes.map((one) => changeEvent(one)),
    );
  }
  return [
    [writes.patients, admit],
    [writes.changes, change],
  ];
}

export const WRITERS = { items, stock, patients };
