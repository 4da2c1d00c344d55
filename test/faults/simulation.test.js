import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSimulation } from './simulation/runSimulation.js';

const FAULT_COUNTS = { kill: 1, cutTransaction: 12, dropCommitResponse: 12, refuseConnections: 1 };

test('two servers agree with the model through kills, cut connections and lost commit responses', async () => {
  const report = await runSimulation({
    seed: 'short',
    operationCount: 400,
    concurrentWardCount: 1,
    faultCounts: FAULT_COUNTS,
  });

  assert.deepEqual(report.faultsByName, FAULT_COUNTS);
  // Races decide which of the rarer kinds are accepted, so only the frequent ones are required.
  for (const kind of ['dispense', 'restock', 'return', 'wasteDose', 'reverse', 'count', 'resolve', 'replay'])
    assert.ok(report.acceptedByKind[kind], `No ${kind} was accepted.`);
  for (const code of ['insufficient_stock', 'witness_required'])
    assert.ok(report.refusedByCode[code], `Nothing was refused with ${code}.`);
});
