// The stand-in's records, as plain data. A request works on a copy, which is kept only if it succeeds.
import {
  checkIncomingLot,
  checkMember,
  isSameLot,
  needsWitnessFirst,
  notFound,
  sortLots,
  totalQuantity,
  UNLOCK_MS,
  wardDay,
  witnessRequired,
} from '@twinlatch/rules';

const TABLES =
  'user session ward item unit compartment lot patient entry operation bag order count discrepancy notice';

export const emptyBooks = () => Object.fromEntries(TABLES.split(' ').map((table) => [table, {}]));

export function openBooks(state, { newId, now }) {
  const books = {
    now,
    newId,
    at: now.toISOString(),
    /** What a witness of this request would sign. */
    statement: [],
    peek: (table, id) => state[table][id],
    nameOf: (userId) => state.user[userId]?.name ?? null,
    today: (wardId) => wardDay(now, state.ward[wardId].time_zone),

    /** A record, for a member of its ward. */
    find(table, id) {
      const record = state[table][id];
      if (!record) throw notFound(table);
      if (table === 'ward' || record.ward_id) checkMember(books.actor, record.ward_id ?? id);
      return record;
    },

    where(table, wanted = {}) {
      if (wanted.ward_id) books.find('ward', wanted.ward_id);
      const given = Object.entries(wanted).filter(([, value]) => value !== undefined);
      return Object.values(state[table]).filter((record) =>
        given.every(([field, value]) => record[field] === value),
      );
    },

    add: (table, { id = newId(), ...fields }) => (state[table][id] = { id, ...fields }),
  };
  return books;
}

export function itemOf(books, id) {
  const { barcode: _first, barcodes: _all, ...item } = books.find('item', id);
  return item;
}

export function shelfOf(books, id) {
  const compartment = books.find('compartment', id);
  const stocked = books.where('lot', { compartment_id: id }).filter((lot) => lot.quantity > 0);
  return {
    ...compartment,
    item: itemOf(books, compartment.item_id),
    barcodes: books.find('item', compartment.item_id).barcodes,
    unit_name: books.find('unit', compartment.unit_id).name,
    quantity: totalQuantity(stocked),
    lots: sortLots(stocked).map(({ compartment_id: _in, item_id: _of, ...lot }) => lot),
  };
}

export const shelvesOf = (books, place) =>
  books.where('compartment', place).map(({ id }) => shelfOf(books, id));

/** The ledger line for stock that comes into a compartment. */
export function arrival(books, type, { compartment_id, quantity, lot, expiry = null }) {
  const { item } = shelfOf(books, compartment_id);
  const label = { lot: lot?.trim() || null, expiry };
  const known = books.where('lot', { item_id: item.id }).filter((other) => isSameLot(other, label));
  checkIncomingLot(item, label, known[0]);
  const { id } =
    known.find((other) => other.compartment_id === compartment_id) ??
    books.add('lot', {
      ...label,
      compartment_id,
      item_id: item.id,
      quantity: 0,
      held: false,
      missing: false,
    });
  return { type, stock_lot_id: id, quantity, delta: quantity };
}

export function attest(books, shelf, line) {
  const { item, label, unit_name } = shelf;
  if (needsWitnessFirst({ ...line, restricted: item.restricted })) books.signed = 'first';
  else if (item.restricted) books.signed ??= 'later';
  if (books.signed === 'first' && !books.witnessId && !books.rehearsal) throw witnessRequired();
  const patient = books.peek('patient', line.patient_id) ?? null;
  books.statement.push({ ...line, item, patient, compartment: { label, unit_name } });
}

export function post(books, lines, shared) {
  for (const line of lines.map((own) => ({ ...own, ...shared }))) {
    const lot = books.find('lot', line.stock_lot_id);
    lot.quantity += line.delta;
    const shelf = shelfOf(books, lot.compartment_id);
    const placed = {
      ...line,
      item_id: shelf.item_id,
      compartment_id: shelf.id,
      lot: lot.lot,
      expiry: lot.expiry,
    };
    attest(books, shelf, placed);
    books.add('entry', {
      ...placed,
      client_id: books.operationId,
      ward_id: shelf.ward_id,
      unit_id: shelf.unit_id,
      unit_name: shelf.unit_name,
      compartment_label: shelf.label,
      item: shelf.item,
      restricted: shelf.item.restricted,
      balance: shelf.quantity,
      patient_name: books.peek('patient', line.patient_id)?.name ?? null,
      user_id: books.actor.id,
      user_name: books.actor.name,
      witness_id: books.witnessId,
      witness_name: books.nameOf(books.witnessId),
      queued: books.queued,
      occurred_at: books.occurredAt,
      created_at: books.at,
    });
    if (line.type === 'dispense' && !books.queued) {
      books.find('unit', shelf.unit_id).unlocked_until = new Date(books.now.getTime() + UNLOCK_MS);
    }
  }
}

export const raise = (books, { id: compartmentId, ward_id, item_id }, fields) =>
  books.add('discrepancy', {
    ward_id,
    item_id,
    compartment_id: compartmentId,
    status: 'open',
    outstanding: fields.difference,
    details: {},
    raised_by: books.actor.id,
    raised_by_name: books.actor.name,
    observed_at: books.at,
    created_at: books.at,
    ...fields,
  });
