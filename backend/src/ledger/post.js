import { randomUUID } from 'node:crypto';
import { conflict, decimal, needsWitnessFirst, tooLittle, UNLOCK_MS } from '@twinlatch/rules';
import { distinct } from '../lib/tidy.js';
import { findStockLots } from '../models/lots.js';
import { appendRows, ROW_FIELDS } from '../models/transactions.js';
import { hashRow } from './hashChain.js';
import { refreshOpenDoses } from './openDoses.js';
import { allowForPostedRows } from './pastMovements.js';
import { attest } from './witnessGuard.js';

// With every field in place, a row is ten times cheaper to build: V8 is slow to add one after a spread.
const BLANK_ROW = Object.fromEntries([...ROW_FIELDS, 'hash'].map((field) => [field, null]));

/** Where each line's lot lies. A shelf lists only lots with stock, so new and emptied ones are added here. */
async function locateLots(op, lines) {
  const places = new Map();
  for (const shelf of op.shelves.values()) for (const lot of shelf.lots) places.set(lot.id, { shelf, lot });
  const absent = distinct(lines.map((line) => line.stock_lot_id)).filter((id) => !places.has(id));
  for (const lot of absent.length ? await findStockLots(op.db, absent) : []) {
    const shelf = op.shelves.get(lot.compartment_id);
    if (!shelf) throw new Error('A line names a lot whose compartment is not locked.');
    if (lot.item_id === shelf.item_id) shelf.lots.push(lot);
    places.set(lot.id, { shelf, lot });
  }
  return places;
}

function checkRoom(shelf, lot, line) {
  if (line.delta === 0) return;
  if (shelf.archived) throw conflict('compartment_archived', `${shelf.label} has been archived.`);
  if ((lot.item_id ?? shelf.item_id) !== shelf.item_id) {
    throw conflict('compartment_reassigned', `${shelf.label} now holds another item.`);
  }
  if (lot.quantity + line.delta < 0)
    throw tooLittle(lot.quantity, shelf.item, lot.lot ? `lot ${lot.lot}` : shelf.label);
}

function signingOf(op, row) {
  if (op.late || needsWitnessFirst(row)) return 'first';
  return row.restricted ? 'later' : undefined;
}

/** An entry that is recorded for whoever queued it stays theirs, so they cannot be its witness as well. */
function signersOf(op, { queued_by: authorId }) {
  if (!authorId) return { user_id: op.actor.id, witness_id: op.witnessId, queued: op.queued };
  return {
    user_id: authorId,
    witness_id: op.witnessId === authorId ? op.actor.id : op.witnessId,
    queued: true,
  };
}

function nextRow(op, { shelf, lot }, line) {
  checkRoom(shelf, lot, line);
  const itemId = lot.item_id ?? shelf.item_id;
  const restricted = Boolean(line.restricted) || (itemId === shelf.item_id && shelf.item.restricted);
  const row = {
    ...BLANK_ROW,
    ...line,
    id: randomUUID(),
    client_id: op.id,
    ward_id: shelf.ward_id,
    compartment_id: shelf.id,
    item_id: itemId,
    seq: shelf.seq + 1,
    balance: shelf.quantity + line.delta,
    ...signersOf(op, line),
    // The hash must cover the dose as the database will spell it.
    dose: line.dose ? decimal(line.dose) : null,
    reason: line.reason?.trim() || null,
    restricted,
    not_given: Boolean(line.not_given),
    late: op.late || (!op.fresh && (restricted || !op.queued)),
    occurred_at: line.occurred_at ? new Date(line.occurred_at) : op.occurredAt,
    created_at: op.now,
  };
  row.hash = hashRow(shelf.head, row);

  const { type, item_id, compartment_id, patient_id, quantity, delta, dose, counted, reason, not_given } =
    row;
  const shown = {
    type,
    item_id,
    compartment_id,
    patient_id,
    quantity,
    delta,
    dose,
    counted,
    reason,
    not_given,
  };
  attest(op, { lot: lot.lot, expiry: lot.expiry, reverses: line.reverses, ...shown }, signingOf(op, row));

  lot.quantity += line.delta;
  Object.assign(shelf, { seq: row.seq, quantity: row.balance, head: row.hash });
  if (type === 'dispense' && op.fresh && !op.queued && !op.late && !line.occurred_at) {
    shelf.unlocked_until = new Date(op.now.getTime() + UNLOCK_MS);
  }
  return row;
}

/**
 * The only way that stock moves. Appends a row for each line, in the operation's transaction, and gives
 * the rows. A line is `{ type, stock_lot_id, quantity, delta }` with any of a row's optional fields,
 * and its lot lies on a shelf that the operation has locked.
 */
export async function post(op, lines) {
  const places = await locateLots(op, lines);
  const rows = lines.map((line) => nextRow(op, places.get(line.stock_lot_id), line));

  const lotChanges = new Map();
  for (const { stock_lot_id: id, delta } of rows)
    if (delta) lotChanges.set(id, (lotChanges.get(id) ?? 0) + delta);
  const ends = distinct(rows.map((row) => op.shelves.get(row.compartment_id)));
  const dosed = rows.filter((row) => row.restricted && row.dispense_id);
  appendRows(op.db, { rows, lotChanges, ends });
  await refreshOpenDoses(op.db, distinct(dosed.map((row) => row.dispense_id)));
  await allowForPostedRows(op, rows);
  return rows;
}
