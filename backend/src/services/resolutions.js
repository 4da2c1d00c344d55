import {
  checkResolvable,
  conflict,
  drawFrom,
  isAdjustable,
  needsPatient,
  planAdjustment,
  planPastDispense,
  refusedDispense,
  totalQuantity,
} from '@twinlatch/rules';
import { allowForPastMovement, attest, lockShelf, post, refreshOpenDoses } from '../ledger/index.js';
import { distinct } from '../lib/tidy.js';
import { changeOutstanding, findOpenSince, lockDiscrepancy, markResolved } from '../models/discrepancies.js';
import { findDiscrepancy } from '../models/inquiries.js';
import { findOperationEntries } from '../models/transactions.js';
import { getDiscrepancy } from './discrepancies.js';
import { runOperation } from './operations.js';
import { checkPhoto } from './photos.js';
import { lotsDispensed, lotsToAdjust } from './resolutionLots.js';

const REASON_LENGTH = 300;

/** A ledger row's reason is one short line. The whole note stays on the discrepancy. */
const asReason = (note) => [...note.trim().replace(/\s+/g, ' ')].slice(0, REASON_LENGTH).join('');

/** The dispense goes on record as its nurse made it: under their name, at its own time. */
async function dispenseLines(op, shelf, discrepancy, request) {
  const dispense = refusedDispense(discrepancy);
  const lines = planPastDispense(await lotsDispensed(op, shelf, dispense, request), dispense, shelf.item);
  const asMade = {
    dispense_id: op.id,
    patient_id: discrepancy.patient?.id ?? null,
    queued_by: discrepancy.raised_by,
    reason: dispense.reason,
    // An archived compartment is empty and stays so, but the patient still had the dose.
    ...(shelf.archived && { delta: 0 }),
  };
  return lines
    .filter((line) => line.type === 'dispense' || !shelf.archived)
    .map((line) => ({ ...line, occurred_at: dispense.occurred_at, ...(line.type === 'dispense' && asMade) }));
}

async function linesFor(op, shelf, discrepancy, request) {
  if (shelf.item_id !== discrepancy.item_id) {
    const message = `${shelf.label} now holds another item. Close this without changing the books.`;
    throw conflict('compartment_reassigned', message);
  }
  if (refusedDispense(discrepancy) && (discrepancy.patient || !needsPatient(shelf.item)))
    return dispenseLines(op, shelf, discrepancy, request);
  return planAdjustment(
    shelf.lots,
    discrepancy.outstanding,
    await lotsToAdjust(op, shelf, discrepancy, request),
  );
}

/**
 * More was gone than the books held, so the shelf must have held more than they knew. Any open surplus was
 * that same stock, and shrinks by it. That is why the order of resolving does not matter. Gives what is left.
 */
async function offsetSurpluses(op, shelf, unbooked) {
  const surpluses = (await findOpenSince(op.db, [shelf.id], null)).filter((open) => open.outstanding > 0);
  const offsets = drawFrom(
    surpluses.map(({ id, outstanding }) => ({ id, quantity: outstanding })),
    unbooked,
  );
  await Promise.all(offsets.map(({ id, quantity }) => changeOutstanding(op.db, id, -quantity)));
  return unbooked - totalQuantity(offsets);
}

/** A later count was corrected for all of a refused entry, so it gets back the part that the books never took. */
function withdrawFromRefusedEntry(op, { kind, compartment_id, observed_at: movedAt }, delta) {
  return (
    kind === 'refused_entry' && allowForPastMovement(op, { compartment_id, delta, occurred_at: movedAt })
  );
}

async function adjustBooks(op, shelf, discrepancy, request) {
  const lines = await linesFor(op, shelf, discrepancy, request);
  const shared = { discrepancy_id: discrepancy.id, reason: asReason(request.note) };
  if (lines.length)
    await post(
      op,
      lines.map((line) => ({ ...shared, ...line })),
    );

  const applied = lines.reduce((sum, line) => sum + line.delta, 0);
  const unbooked = applied - discrepancy.outstanding;
  if (unbooked) await withdrawFromRefusedEntry(op, discrepancy, await offsetSurpluses(op, shelf, unbooked));
  return { adjusted: lines.length > 0, outstanding: applied };
}

async function leaveBooks(op, discrepancy) {
  await withdrawFromRefusedEntry(op, discrepancy, -discrepancy.outstanding);
  return { adjusted: false, outstanding: discrepancy.outstanding };
}

/** A disputed return kept its dose open. Once the dispute is settled, either way, the dose is accounted for. */
async function closeDisputedDoses({ db }, operationId) {
  const returns = (await findOperationEntries(db, operationId)).filter((entry) => entry.type === 'return');
  await refreshOpenDoses(db, distinct(returns.map((entry) => entry.dispense_id)));
}

async function resolve(op, id, request) {
  await checkPhoto(op, request.photo_path);
  const { compartment_id, item_id, patient, restricted } = await findDiscrepancy(op.db, id);
  const shelf = compartment_id && (await lockShelf(op, compartment_id));
  const discrepancy = { ...(await lockDiscrepancy(op.db, id)), patient };
  checkResolvable(discrepancy, request);

  const outcome =
    request.adjust !== false && isAdjustable(discrepancy)
      ? await adjustBooks(op, shelf, discrepancy, request)
      : await leaveBooks(op, discrepancy);
  if (!outcome.adjusted) {
    const line = {
      type: 'found',
      item_id,
      compartment_id,
      delta: outcome.outstanding,
      reason: asReason(request.note),
    };
    attest(op, line, restricted ? 'first' : undefined);
  }

  await markResolved(op.db, id, {
    ...outcome,
    note: request.note.trim(),
    photo_path: request.photo_path,
    resolution_id: op.id,
    resolved_by: op.actor.id,
    witness_id: op.witnessId,
    resolved_at: op.now,
  });
  if (discrepancy.kind === 'disputed') await closeDisputedDoses(op, discrepancy.operation_id);
}

export const resolveDiscrepancy = (ctx, id, request) =>
  runOperation(ctx, request, {
    work: (op) => resolve(op, id, request),
    answer: () => getDiscrepancy(ctx, id),
  });
