import { remainderOf } from '@twinlatch/rules';
import { groupBy } from '../lib/tidy.js';
import { findQuietCountAfter } from '../models/counts.js';
import { changeOutstanding, findFirstCountedAfter, openDiscrepancies } from '../models/discrepancies.js';

/**
 * For stock that moved at `occurred_at` but is only now on record. A count made in between has already seen
 * it as a difference, which must not reach the books as well. If that difference is still open, it shrinks.
 * If it has been applied, or the count found none, the books now part from that count, and a discrepancy opens.
 * The caller holds the compartment's lock.
 */
export async function allowForPastMovement(
  op,
  { compartment_id: compartmentId, delta, occurred_at: occurredAt },
) {
  if (!delta || new Date(occurredAt) >= op.now) return;
  const counted = await findFirstCountedAfter(op.db, compartmentId, occurredAt);
  if (counted?.status === 'open') {
    await changeOutstanding(op.db, counted.id, -delta);
    return;
  }
  const contradicted = counted ?? (await findQuietCountAfter(op.db, compartmentId, occurredAt));
  if (!contradicted) return;
  const { compartment_id, item_id, count_id, observed_at } = contradicted;
  const about = { compartment_id, item_id, count_id, observed_at, operation_id: op.id };
  await openDiscrepancies(op, [
    { ...about, kind: 'late_entry', difference: -delta, details: { follows: counted?.id } },
  ]);
}

/** One movement for each compartment. What resolves a discrepancy was on record already, as that discrepancy. */
function netMovements(rows) {
  const news = groupBy(
    rows.filter((row) => !row.discrepancy_id),
    (row) => row.compartment_id,
  );
  return [...news.values()].map((moved) => ({
    ...moved[0],
    delta: moved.reduce((sum, row) => sum + row.delta, 0),
  }));
}

export async function allowForPostedRows(op, rows) {
  for (const moved of netMovements(rows)) await allowForPastMovement(op, moved);
}

/**
 * Reversing a mistaken entry may be the very answer to a later count's open difference, which then shrinks.
 * It never grows, since the entry is often made again at once, unless it was this entry that had shrunk it.
 */
export async function allowForReversalOf(op, rows) {
  for (const moved of netMovements(rows)) {
    const counted = await findFirstCountedAfter(op.db, moved.compartment_id, moved.occurred_at);
    if (counted?.created_at <= moved.created_at)
      await allowForPastMovement(op, { ...moved, delta: -moved.delta });
    else if (counted?.status === 'open') {
      const { id, outstanding } = counted;
      await changeOutstanding(op.db, id, remainderOf(outstanding, [-moved.delta]) - outstanding);
    }
  }
}
