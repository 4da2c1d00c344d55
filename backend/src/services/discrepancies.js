import { conflict, occurrence } from '@twinlatch/rules';
import { lockShelf } from '../ledger/index.js';
import { readPage } from '../lib/paging.js';
import { findRaisedBy, insertNote, openDiscrepancies } from '../models/discrepancies.js';
import {
  findDiscrepancies,
  findDiscrepancy,
  findLastAgreement,
  findMovementsAfter,
  findOthersOpen,
  findPeopleAfter,
} from '../models/inquiries.js';
import { compareWithBooks } from './counts.js';
import { runOperation } from './operations.js';
import { checkPhoto } from './photos.js';
import { getCompartment } from './stock.js';

const MAX_NOTES = 200;

export const listDiscrepancies = ({ db, wardId }, query) =>
  readPage(query, (page) => findDiscrepancies(db, { wardId, status: query.status }, page));

/** A questioned signature can be days old, and its inquiry starts before it, not before the question. */
const lastAgreementBefore = (db, { compartment_id: compartmentId, signature, observed_at: observedAt }) =>
  findLastAgreement(db, compartmentId, signature?.created_at ?? observedAt);

/** A discrepancy with its compartment as it is now, when that last agreed, and who has been at it since. */
export async function getDiscrepancy(ctx, id) {
  const { db } = ctx;
  const discrepancy = await findDiscrepancy(db, id);
  const { compartment_id: compartmentId, observed_at: observedAt } = discrepancy;
  const [agreed = null, compartment, others] = await Promise.all([
    lastAgreementBefore(db, discrepancy),
    compartmentId && getCompartment(ctx, compartmentId),
    findOthersOpen(db, discrepancy),
  ]);
  const people = await findPeopleAfter(db, compartmentId, agreed?.seq ?? 0, observedAt);
  return { ...discrepancy, compartment, others_open: others, last_agreed: agreed, people };
}

export async function listMovements({ db }, id, query) {
  const discrepancy = await findDiscrepancy(db, id);
  const agreed = await lastAgreementBefore(db, discrepancy);
  const span = { afterSeq: agreed?.seq ?? 0, until: discrepancy.resolved_at };
  return readPage(query, (page) => findMovementsAfter(db, discrepancy.compartment_id, span, page));
}

async function raiseReport(op, request) {
  const { compartment_id, counted, note, photo_path: photoPath } = request;
  await checkPhoto(op, photoPath);
  const { item_id } = await lockShelf(op, compartment_id);
  const { at } = occurrence({ occurred_at: request.counted_at }, op.now);
  const [figures] =
    counted === undefined
      ? [{ difference: 0 }]
      : await compareWithBooks(op, [{ compartment_id, counted, counted_at: at }]);
  await openDiscrepancies(op, [
    {
      ...figures,
      kind: 'report',
      compartment_id,
      item_id,
      operation_id: op.id,
      observed_at: at,
      report: note.trim(),
      details: { photo_path: photoPath },
    },
  ]);
}

export const reportDiscrepancy = (ctx, request) =>
  runOperation(ctx, request, {
    work: (op) => raiseReport(op, request),
    answer: async (_, operationId) =>
      getDiscrepancy(ctx, (await findRaisedBy(ctx.db, operationId, 'report')).id),
  });

async function saveNote(op, id, { note, photo_path }) {
  await checkPhoto(op, photo_path);
  if ((await findDiscrepancy(op.db, id)).notes.length >= MAX_NOTES)
    throw conflict('too_many_notes', `A discrepancy holds at most ${MAX_NOTES} notes.`);
  const written = { id: op.id, discrepancy_id: id, user_id: op.actor.id, created_at: op.now };
  await insertNote(op.db, { ...written, note: note.trim(), photo_path });
}

export const addNote = (ctx, id, request) =>
  runOperation(ctx, request, {
    work: (op) => saveNote(op, id, request),
    answer: () => getDiscrepancy(ctx, id),
  });
