import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../../../dev/demo/random.js';
import { FAULTS, scheduleFaults } from '../cluster/faults.js';
import { startCluster } from '../cluster/startCluster.js';
import { checkCountConvergence } from './countConvergence.js';
import { createWard } from './createWard.js';
import { checkInvariants } from './invariants.js';
import { readLedgerRows } from './records.js';
import { createReport, recordFault, recordResult } from './report.js';
import { runRound } from './runRound.js';

// The model's queries scan its history, so a long run moves on to new wards.
const MAX_OPERATIONS_PER_WARD = 1000;
const REPORTED_LOG_LINE_COUNT = 3;
const PROGRESS_POLL_INTERVAL_MS = 10;

async function simulateWard(run) {
  const { cluster, report } = run;
  report.wardCount += 1;
  const random = seededRandom(`${run.seed} ward ${report.wardCount}`);
  const { db } = cluster.control;
  const ward = await createWard(cluster.control);
  let history = { events: [], rows: await readLedgerRows(db, ward) };
  let operationCount = 0;
  while (operationCount < MAX_OPERATIONS_PER_WARD && needsLoad(run)) {
    const round = await runRound(cluster, { random, ward, history });
    history = round.history;
    operationCount += round.results.length;
    for (const result of round.results) recordResult(report, result);
  }
  if (run.error) return;
  await checkInvariants(db, ward, history);
  await checkCountConvergence(db, { random, ward, history });
  run.onProgress?.(report);
}

/** The load lasts until the last fault has ended, even if that exceeds `operationCount`. */
const needsLoad = (run) =>
  !run.error && (run.isInjectingFaults || run.report.operationCount < run.operationCount);

async function generateLoad(run) {
  while (needsLoad(run)) await simulateWard(run);
}

async function injectFaults(run) {
  for (const { name, operationIndex } of scheduleFaults(run.faultCounts, run.operationCount)) {
    while (!run.error && run.report.operationCount < operationIndex) await sleep(PROGRESS_POLL_INTERVAL_MS);
    if (run.error) return;
    await FAULTS[name](run.cluster);
    recordFault(run.report, name);
  }
  run.isInjectingFaults = false;
}

/**
 * Runs at least `operationCount` operations on `concurrentWardCount` wards at a time, and injects `faultCounts`
 * (by key of FAULTS). Throws at the first violation, and otherwise returns the report.
 */
export async function runSimulation({ concurrentWardCount, ...options }) {
  const cluster = await startCluster();
  const run = { ...options, cluster, report: createReport(), isInjectingFaults: true, error: null };
  const recordError = (error) => (run.error ??= error);
  const faultInjection = injectFaults(run).catch(recordError);
  await Promise.all(Array.from({ length: concurrentWardCount }, () => generateLoad(run).catch(recordError)));
  // After an error, a fault can be waiting for traffic that no longer comes.
  cluster.proxy.cancelWait();
  await faultInjection;
  await cluster.stop();

  if (run.error) {
    const context = `seed ${run.seed}, after ${run.report.operationCount} operations`;
    const recentLog = cluster.logLines.slice(-REPORTED_LOG_LINE_COUNT).join('\n');
    throw new Error(`The simulation failed (${context}). The servers last logged:\n${recentLog}`, {
      cause: run.error,
    });
  }
  return {
    ...run.report,
    deadlockCount: cluster.logLines.filter((line) => line.includes('deadlock')).length,
  };
}
