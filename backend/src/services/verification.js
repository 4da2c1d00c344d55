import { CHAIN_START, endProblem, rowProblem } from '../ledger/index.js';
import {
  findChainRows,
  findCompartmentsAfter,
  findLedgerEnd,
  saveVerification,
} from '../models/verifications.js';

const BATCH = 200;
export const RECENT_ROWS = 250;
// Rows start at 1, but one that was slipped in need not.
const BEFORE_ANY_ROW = -(2 ** 31);

async function* rowsOf(db, compartmentId, upTo) {
  for (let after = BEFORE_ANY_ROW; after < upTo;) {
    const rows = await findChainRows(db, compartmentId, { after, upTo, limit: BATCH });
    yield* rows;
    await db.giveWay();
    after = rows.at(-1)?.seq ?? upTo;
  }
}

function lotsProblem(sums, end) {
  const held = new Map(end.lots.map((lot) => [lot.id, lot.quantity]));
  const differs = [...sums.keys(), ...held.keys()].some((id) => (sums.get(id) ?? 0) !== (held.get(id) ?? 0));
  return differs ? { kind: 'stock', seq: end.seq } : null;
}

async function firstProblem(db, compartmentId, end, onRow) {
  const sums = new Map();
  let previous = CHAIN_START;
  for await (const row of rowsOf(db, compartmentId, end.last_seq)) {
    const problem = rowProblem(previous, row);
    if (problem) return problem;
    // A chain that was hashed afresh is sound in itself, but no longer passes where it did last time.
    if (row.seq === end.verified_seq && row.hash !== end.verified_head)
      return { kind: 'rewritten', seq: row.seq, id: row.id };
    sums.set(row.stock_lot_id, (sums.get(row.stock_lot_id) ?? 0) + row.delta);
    onRow?.(row);
    previous = row;
  }
  if (previous.seq < end.verified_seq) return { kind: 'missing', seq: previous.seq + 1 };
  return endProblem(previous, end) ?? lotsProblem(sums, end);
}

/** Recomputes a compartment's every hash and balance, keeps the outcome, and gives the first problem or null. */
export async function verifyCompartment({ db, now }, compartmentId, onRow) {
  const end = await findLedgerEnd(db, compartmentId);
  const problem = await firstProblem(db, compartmentId, end, onRow);
  const sound = problem ? { seq: end.verified_seq ?? 0, head: end.verified_head ?? '' } : end;
  await saveVerification(db, compartmentId, { ...sound, problem }, now);
  return problem;
}

/**
 * Verifies the whole hospital, a batch of rows at a time, and calls `onProblem(compartment, problem)`.
 * `filed` holds hashes from earlier exports; those that no sound chain contains come back as `unmatched`.
 */
export async function verifyLedger(ctx, { filed = [], onProblem }) {
  const totals = { compartments: 0, entries: 0, damaged: 0 };
  const unmatched = new Set(filed);
  const onRow = (row) => {
    totals.entries += 1;
    unmatched.delete(row.hash);
  };
  let batch = [];
  do {
    batch = await findCompartmentsAfter(ctx.db, batch.at(-1)?.id, BATCH);
    for (const compartment of batch) {
      const problem = await verifyCompartment(ctx, compartment.id, onRow);
      totals.compartments += 1;
      if (!problem) continue;
      totals.damaged += 1;
      onProblem(compartment, problem);
    }
  } while (batch.length === BATCH);
  return { ...totals, unmatched: [...unmatched] };
}

/**
 * What can truly be said of a compartment's ledger at once. Its latest rows are checked now, from
 * `checked_from`. Older ones count as checked only as far as the last whole check reached.
 */
export async function checkRecent(db, compartmentId) {
  const end = await findLedgerEnd(db, compartmentId);
  const anchor = Math.max(0, end.last_seq - RECENT_ROWS);
  const rows = await findChainRows(db, compartmentId, {
    after: anchor - 1,
    upTo: end.last_seq,
    limit: RECENT_ROWS + 1,
  });
  const chain = anchor ? rows : [CHAIN_START, ...rows];

  const gap = chain[0].seq === anchor ? null : { kind: 'missing', seq: anchor };
  const broken = chain
    .slice(1)
    .map((row, index) => rowProblem(chain[index], row))
    .find(Boolean);
  const problem = end.verified_problem ?? gap ?? broken ?? endProblem(chain.at(-1), end);
  const covered = anchor <= (end.verified_seq ?? 0);
  return {
    state: (problem && 'damaged') || (covered ? 'intact' : 'partly_checked'),
    problem,
    entries: end.last_seq,
    checked_from: anchor + 1,
    verified_at: end.verified_at,
    last_hash: end.head,
  };
}
