import { conflict, planReversal } from '@twinlatch/rules';
import { allowForReversalOf, lockShelves, post } from '../ledger/index.js';
import { distinct } from '../lib/tidy.js';
import { lockBag } from '../models/bags.js';
import { openDiscrepancies } from '../models/discrepancies.js';
import { findDispenseRows } from '../models/dispenses.js';
import { lockOrder } from '../models/orders.js';
import { answerSignature, lockSignature } from '../models/signatures.js';
import { findOperationEntries, findReversalsOf } from '../models/transactions.js';
import { checkBagsKept, followReversal } from './bagDispenses.js';
import { settleReceipts } from './deliveries.js';
import { runOperation } from './operations.js';
import { getOperation } from './transactions.js';

/** With its adjustment undone, a difference is unaccounted for again. */
function reopenDifference(op, adjustments, reason) {
  const [{ compartment_id, item_id, discrepancy_id: follows }] = adjustments;
  const difference = adjustments.reduce((sum, row) => sum + row.delta, 0);
  const about = { compartment_id, item_id, operation_id: op.id };
  return openDiscrepancies(op, [
    { ...about, kind: 'reopened', difference, report: reason, details: { follows } },
  ]);
}

async function reverse(op, id, reason) {
  const rows = await findOperationEntries(op.db, id);
  const signature = await lockSignature(op.db, id);
  // Its discrepancy already stands for the same stock, and would take it off the books a second time.
  if (signature?.status === 'disputed') {
    throw conflict(
      'entry_disputed',
      'This entry was disputed. It is corrected by resolving its discrepancy.',
    );
  }
  const order = rows[0].order_id && (await lockOrder(op.db, rows[0].order_id));
  const bag = rows[0].iv_id && (await lockBag(op.db, rows[0].iv_id));
  await lockShelves(
    op,
    rows.map((row) => row.compartment_id),
  );

  const related = await Promise.all([
    findReversalsOf(
      op.db,
      rows.map((row) => row.id),
    ),
    findDispenseRows(op.db, distinct(rows.map((row) => row.dispense_id).filter(Boolean))),
  ]);
  const lines = planReversal(rows, related.flat(), { user: op.actor, now: op.now });
  await post(
    op,
    lines.map((line) => ({ ...line, reason })),
  );
  // In a resolution, an adjustment can precede the dispense.
  const dispenseRow = rows.find((row) => row.type === 'dispense');
  if (bag) await followReversal(op, bag, id, reason);
  else if (dispenseRow) await checkBagsKept(op, dispenseRow.dispense_id, 'reversal');
  if (order) await settleReceipts(op, order, { kind: 'corrected', reason });
  await answerSignature(op.db, id, { status: 'void' }, op.now);
  await allowForReversalOf(op, rows);
  if (rows.every((row) => row.type === 'count_adjust')) await reopenDifference(op, rows, reason);
}

export const reverseOperation = (ctx, id, request) =>
  runOperation(ctx, request, { work: (op) => reverse(op, id, request.reason), answer: getOperation });
