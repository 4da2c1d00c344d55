import {
  checkPatientOnWard,
  notFound,
  planDispense,
  skippedLotDifference,
  unexplainedDifference,
} from '@twinlatch/rules';
import { lockShelf, post } from '../ledger/index.js';
import { explainedDifference, openDiscrepancies } from '../models/discrepancies.js';
import { findPatient } from '../models/patients.js';
import { openShortages } from './shortages.js';

const about = (op, shelf) => ({ compartment_id: shelf.id, item_id: shelf.item_id, operation_id: op.id });

const reportSkipped = (op, shelf, lots, reason) =>
  openShortages(
    op,
    lots.map((lot) => ({
      ...about(op, shelf),
      kind: 'skipped_lot',
      stock_lot_id: lot.id,
      difference: skippedLotDifference(lot, reason),
      details: { skip_reason: reason },
    })),
  );

/** A patient never waits for bookkeeping: a count that differs opens a discrepancy and refuses nothing. */
export async function reconcileCount(op, shelf, counted) {
  const expected = shelf.quantity;
  const difference = unexplainedDifference({
    counted,
    expected,
    explained: await explainedDifference(op.db, shelf.id),
  });
  op.hints.count_differs ||= difference !== 0;
  if (difference)
    await openDiscrepancies(op, [
      { ...about(op, shelf), kind: 'access_count', difference, expected, counted },
    ]);
}

export async function dispense(op, request) {
  const { patient_id: patientId = null, reason } = request;
  const [shelf, patient] = await Promise.all([
    lockShelf(op, request.compartment_id),
    patientId && findPatient(op.db, patientId),
  ]);
  if (patientId && !patient) throw notFound('patient');
  if (patient) checkPatientOnWard(patient, shelf.ward_id, { past: op.queued || op.late });

  const { lines, skipped } = planDispense(shelf, request, shelf.today);
  if (skipped.length) await reportSkipped(op, shelf, skipped, request.skip_reason);
  // A count made hours ago says nothing about the shelf as it is now.
  if (request.counted !== undefined && op.fresh) await reconcileCount(op, shelf, request.counted);

  lines[0].counted = request.counted ?? null;
  await post(
    op,
    lines.map((line) => ({
      ...line,
      dispense_id: op.id,
      patient_id: patientId,
      reason: line.type === 'dispense' ? reason : null,
    })),
  );
}
