import { conflict, knownAt, planCount, unexplainedDifference } from '@twinlatch/rules';
import { attest, lockShelves } from '../ledger/index.js';
import { readPage } from '../lib/paging.js';
import { findUnitCompartments } from '../models/compartments.js';
import { findCount, findCounts, findMovedSince, insertCount } from '../models/counts.js';
import { findOpenSince, openDiscrepancies } from '../models/discrepancies.js';
import { runOperation } from './operations.js';

/**
 * Locks the compartments of `{ compartment_id, counted, counted_at }` lines, and gives each line what the
 * books `expected` at its moment, and the `difference` that it adds to the record.
 */
export async function compareWithBooks(op, lines) {
  const ids = lines.map((line) => line.compartment_id);
  const shelves = await lockShelves(op, ids);
  const archived = shelves.find((shelf) => shelf.archived);
  if (archived) throw conflict('compartment_archived', `${archived.label} has been archived.`);

  const earliest = new Date(Math.min(...lines.map((line) => line.counted_at)));
  const [since, discrepancies] = await Promise.all([
    findMovedSince(op.db, lines),
    findOpenSince(op.db, ids, earliest),
  ]);
  return lines.map((line, index) => {
    const shelf = shelves[index];
    const { moved, first_seq: firstSeq } = since[index];
    const expected = shelf.quantity - moved;
    const own = discrepancies.filter((discrepancy) => discrepancy.compartment_id === shelf.id);
    return {
      ...line,
      item_id: shelf.item_id,
      after_seq: firstSeq ? firstSeq - 1 : shelf.seq,
      expected,
      difference: unexplainedDifference({
        counted: line.counted,
        expected,
        ...knownAt(own, line.counted_at),
      }),
    };
  });
}

/** The witness reads what was counted and never what was expected, so the count stays blind for both. */
function attestLines(op, lines, handover) {
  const restricted = lines.filter((line) => op.shelves.get(line.compartment_id).item.restricted);
  const signed = handover ? 'first' : 'later';
  for (const { item_id, compartment_id, counted } of restricted.length ? restricted : lines) {
    const line = { type: handover ? 'handover' : 'count', item_id, compartment_id, counted };
    attest(op, line, restricted.length ? signed : undefined);
  }
}

async function saveCount(op, request) {
  const { unit_id: unitId, handover = false } = request;
  const planned = planCount(await findUnitCompartments(op.db, unitId), request, op.now);
  const lines = await compareWithBooks(op, planned);
  attestLines(op, lines, handover);

  const count = {
    id: op.id,
    ward_id: op.wardId,
    unit_id: unitId,
    user_id: op.actor.id,
    handover,
    created_at: op.now,
  };
  const raised = { kind: 'count', count_id: op.id, operation_id: op.id };
  await insertCount(op.db, count, lines);
  // Lists show the newest first, so opening these backwards lists them in the order counted.
  await openDiscrepancies(
    op,
    lines
      .filter((line) => line.difference)
      .reverse()
      .map((line) => ({ ...line, ...raised, observed_at: line.counted_at })),
  );
}

export const getCount = ({ db }, id) => findCount(db, id);

export const recordCount = (ctx, request) =>
  runOperation(ctx, request, { work: (op) => saveCount(op, request), answer: getCount });

export const listCounts = ({ db, wardId }, query) =>
  readPage(query, (page) => findCounts(db, { wardId, unitId: query.unit_id }, page));
