import { accountFor, doseEffect, notFound, shiftDay, wardInstant } from '@twinlatch/rules';
import { CHAIN_START, rowProblem } from '../ledger/index.js';
import { readPage } from '../lib/paging.js';
import { distinct, groupBy } from '../lib/tidy.js';
import {
  findDoseRows,
  findRegister,
  findRegisterCounts,
  findRegisterEntries,
  findRegisterPatients,
  findRegisterPeople,
  findSeqBefore,
  findWardRegisters,
} from '../models/registers.js';
import { checkRecent, RECENT_ROWS, verifyCompartment } from './verification.js';

/**
 * A register, and the part of it that a query selects. Days are those on which entries were written,
 * as in a paper book, so that a period is one unbroken run with a balance brought forward.
 */
export async function openRegister(db, compartmentId, query) {
  const register = await findRegister(db, compartmentId, query.item_id);
  if (!register) throw notFound('register');
  const startOf = (day) => wardInstant(day, '00:00', register.time_zone);
  const since = query.from && startOf(query.from);
  const until = query.to && startOf(shiftDay(query.to, 1));
  const selection = {
    compartmentId,
    itemId: register.item_id,
    since,
    until,
    afterSeq: since ? await findSeqBefore(db, register, since) : 0,
    upToSeq: until ? await findSeqBefore(db, register, until) : register.seq,
    patientId: query.patient_id,
    userId: query.user_id,
  };
  return { register, selection };
}

function presentEntry({ previous, open_dose: open, ...entry }, doses) {
  const line = { ...entry, problem: rowProblem(previous ?? CHAIN_START, entry) };
  const rows = doses.get(entry.dispense_id);
  if (!rows) return line;
  const { given, wasted, returned } = accountFor(rows, entry.item);
  const account = entry.type === 'dispense' ? { given, wasted, returned, open: open ?? '0' } : undefined;
  return { ...line, ...doseEffect(entry, rows, entry.item), account };
}

const byPlace = ({ page_key: a }, { page_key: b }) => a[0] - b[0] || a[1] - b[1];

/** Entries and counts in the book's order. Each entry is checked against its hash and the one before. */
export async function readLines(db, selection, page) {
  const found = await Promise.all([
    findRegisterEntries(db, selection, page),
    selection.patientId ? [] : findRegisterCounts(db, selection, page),
  ]);
  const ordered = found.flat().sort(byPlace);
  const lines = (page.oldestFirst ? ordered : ordered.reverse()).slice(0, page.limit);
  const doseRows = await findDoseRows(db, distinct(lines.map((line) => line.dispense_id).filter(Boolean)));
  const doses = groupBy(doseRows, (row) => row.dispense_id);
  return lines.map((line) => (line.type === 'count' ? line : presentEntry(line, doses)));
}

export const listRegisters = ({ db, wardId }) => findWardRegisters(db, wardId);

export async function getRegister({ db }, compartmentId, query) {
  const { register } = await openRegister(db, compartmentId, query);
  return { ...register, integrity: await checkRecent(db, compartmentId) };
}

export async function verifyRegister(ctx, compartmentId) {
  await verifyCompartment(ctx, compartmentId);
  return checkRecent(ctx.db, compartmentId);
}

export async function listRegisterLines({ db }, compartmentId, query) {
  const { selection } = await openRegister(db, compartmentId, query);
  return readPage(query, (page) => readLines(db, selection, page));
}

/** Without `query.q`, reads only the selection's last RECENT_ROWS entries, so that the cost does not grow with it. */
async function listRegisterNames(db, compartmentId, query, findNames) {
  const { selection } = await openRegister(db, compartmentId, query);
  const afterSeq = query.q
    ? selection.afterSeq
    : Math.max(selection.afterSeq, selection.upToSeq - RECENT_ROWS);
  return readPage(query, (page) => findNames(db, { ...selection, afterSeq }, { ...page, q: query.q }));
}

export const listRegisterPatients = ({ db }, compartmentId, query) =>
  listRegisterNames(db, compartmentId, query, findRegisterPatients);

export const listRegisterPeople = ({ db }, compartmentId, query) =>
  listRegisterNames(db, compartmentId, query, findRegisterPeople);
