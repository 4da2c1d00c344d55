import assert from 'node:assert/strict';
import { generateAction } from './actions/index.js';
import { linearizeResults } from './linearize.js';
import { appendEvent } from './model.js';
import { readLedgerRows, readOpenDiscrepancies, readSkippedLots } from './records.js';
import { sendAction } from './sendAction.js';

const MAX_CONCURRENT_ACTIONS = 6;

/** Most actions of a round use one item, so that they compete for its stock and its locks. */
function generateRound(context) {
  const { random, ward } = context;
  const { item } = random.pick(ward.compartments);
  const contended = ward.compartments.filter((compartment) => compartment.item === item);
  return Array.from({ length: random.between(1, MAX_CONCURRENT_ACTIONS) }, () =>
    generateAction({
      ...context,
      compartment: random.pick(random.chance(0.8) ? contended : ward.compartments),
    }),
  );
}

function checkAcknowledgement(result) {
  const { id, kind, body, hasClientId, data, refusalCode, becameDiscrepancy, settlement, rows } = result;
  if (refusalCode) assert.equal(rows.length, 0, `A ${kind} was refused with ${refusalCode} but wrote rows.`);
  if (settlement)
    assert.equal(
      settlement.saved,
      !refusalCode || becameDiscrepancy,
      `A ${kind} contradicts its settlement.`,
    );
  if (refusalCode && hasClientId && body.queued && settlement?.saved !== false)
    assert.ok(
      becameDiscrepancy,
      `A queued ${kind} was refused with ${refusalCode} and opened no discrepancy.`,
    );
  if (hasClientId && data?.entries) {
    const answeredIds = data.entries.filter((entry) => entry.client_id === id).map((entry) => entry.id);
    const storedIds = rows.map((row) => row.id);
    assert.deepEqual(
      answeredIds,
      storedIds,
      `The entries in the response to a ${kind} differ from the ledger.`,
    );
  }
}

/** Sends random concurrent actions to one ward and checks them. Returns the `results` and the new `history`. */
export async function runRound(cluster, { random, ward, history }) {
  const { db } = cluster.control;
  const openDiscrepancies = await readOpenDiscrepancies(db, ward);
  const actions = generateRound({ random, ward, history, openDiscrepancies });
  const answered = await Promise.all(actions.map((action) => sendAction(cluster, action)));

  const newRows = await readLedgerRows(db, ward, Math.max(...history.rows.map((row) => row.n)));
  const skippedLots = await readSkippedLots(
    db,
    actions.map(({ id }) => id),
  );
  const results = answered.map((result) => ({
    ...result,
    skippedLotIds: skippedLots.filter((lot) => lot.operation_id === result.id).map((lot) => lot.stock_lot_id),
    rows: newRows.filter((row) => row.client_id === result.id),
  }));
  const attributedRows = results.flatMap((result) => result.rows);
  assert.equal(
    newRows.length,
    attributedRows.length,
    'The ledger has rows that no new operation accounts for.',
  );
  results.forEach(checkAcknowledgement);

  const refusedEntries = results
    .filter((result) => result.becameDiscrepancy)
    .map((result) => ({ ...result, kind: 'refusedEntry', signing: null }));
  return { results, history: refusedEntries.reduce(appendEvent, linearizeResults(history, results)) };
}
