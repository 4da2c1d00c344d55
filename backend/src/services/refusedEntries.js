import { Refusal } from '@twinlatch/rules';
import { allowForPastMovement } from '../ledger/index.js';
import { findCompartment, lockAndReadCompartments } from '../models/compartments.js';
import { findRaisedBy, openDiscrepancies } from '../models/discrepancies.js';
import { findDispenseRows } from '../models/dispenses.js';
import { insertNotice } from '../models/notices.js';

const DIRECTIONS = { dispense: -1, return: 1, restock: 1 };

export const wasQueued = (request) =>
  request.queued === true && Object.keys(DIRECTIONS).includes(request.type);

async function placeOf(db, request) {
  if (!request.compartment_id) return (await findDispenseRows(db, [request.dispense_id]))[0];
  return {
    compartment_id: request.compartment_id,
    item_id: (await findCompartment(db, request.compartment_id)).item_id,
  };
}

/**
 * The medicine of a refused queued entry has moved all the same, so the entry becomes a discrepancy.
 * That takes the entry's id: sent again later, it cannot also be saved.
 */
export async function raiseRefusedEntry(op, { witness: _witness, ...request }, refusal) {
  const { compartment_id, item_id } = await placeOf(op.db, request);
  const difference = DIRECTIONS[request.type] * request.quantity;
  await lockAndReadCompartments(op.db, [compartment_id]);
  await allowForPastMovement(op, { compartment_id, delta: difference, occurred_at: op.occurredAt });
  const [{ id }] = await openDiscrepancies(op, [
    {
      kind: 'refused_entry',
      compartment_id,
      item_id,
      operation_id: op.id,
      difference,
      observed_at: op.occurredAt,
      report: refusal.message,
      details: {
        request: { ...request, occurred_at: op.occurredAt },
        code: refusal.code,
        status: refusal.status,
      },
    },
  ]);
  await insertNotice(op.db, { userId: op.actor.id, kind: 'entry_refused', subjectId: id }, op.now);
}

export async function storedRefusal(db, operationId) {
  const { id, report, details } = await findRaisedBy(db, operationId, 'refused_entry');
  return new Refusal(details.code, report, { status: details.status, details: { discrepancy_id: id } });
}
