import { changeOutstanding, findFirstCountedAfter, openDiscrepancies } from '../models/discrepancies.js';

/**
 * For stock that moved at `occurred_at` but is only now on record. A count made in between has already seen
 * it as a difference, which must not reach the books as well. If that difference is still open, it shrinks.
 * If it has been applied, the books now hold the movement twice, and a discrepancy opens to put that right.
 * The caller holds the compartment's lock.
 */
export async function allowForPastMovement(
  op,
  { compartment_id: compartmentId, delta, occurred_at: occurredAt },
) {
  if (!delta || new Date(occurredAt) >= op.now) return;
  const counted = await findFirstCountedAfter(op.db, compartmentId, occurredAt);
  if (counted?.status === 'open') await changeOutstanding(op.db, counted.id, -delta);
  else if (counted) {
    const { compartment_id, item_id, count_id, observed_at } = counted;
    await openDiscrepancies(op, [
      {
        kind: 'late_entry',
        compartment_id,
        item_id,
        count_id,
        observed_at,
        operation_id: op.id,
        difference: -delta,
        details: { follows: counted.id },
      },
    ]);
  }
}
