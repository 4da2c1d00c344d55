import { setTimeout as sleep } from 'node:timers/promises';
import { DATABASE_TIMEOUTS } from '../../../backend/src/lib/databaseAvailability.js';

const MARGIN_MS = 1000;
const REFUSAL_MS = 500;

/** Waits until a transaction is open, and returns the server with the most requests in flight. */
async function waitForBusyInstance({ proxy, instances }) {
  await proxy.waitForTransaction();
  return instances.toSorted((a, b) => b.activeRequestCount - a.activeRequestCount)[0];
}

/** Each function injects one fault into a cluster under load, and resolves when the fault has ended. */
export const FAULTS = {
  kill: async (cluster) => cluster.killAndRestart(await waitForBusyInstance(cluster)),

  cutTransaction: ({ proxy }) => proxy.cutNextTransaction(),

  dropCommitResponse: ({ proxy }) => proxy.dropNextCommitResponse(),

  async refuseConnections({ proxy }) {
    proxy.refuseConnections();
    await sleep(REFUSAL_MS);
    await proxy.restoreTraffic();
  },

  async partitionNetwork({ proxy }) {
    proxy.discardTraffic();
    await sleep(DATABASE_TIMEOUTS.query_timeout + MARGIN_MS);
    await proxy.restoreTraffic();
  },

  async freezeServer(cluster) {
    const instance = await waitForBusyInstance(cluster);
    instance.sendSignal('SIGSTOP');
    await sleep(DATABASE_TIMEOUTS.idle_in_transaction_session_timeout + MARGIN_MS);
    instance.sendSignal('SIGCONT');
  },
};

/** Spreads each kind in `faultCounts` evenly over a run. Returns `{ name, operationIndex }` in order. */
export const scheduleFaults = (faultCounts, operationCount) =>
  Object.entries(faultCounts)
    .flatMap(([name, count]) =>
      Array.from({ length: count }, (_, index) => ({
        name,
        operationIndex: (operationCount * (index + 1)) / (count + 1),
      })),
    )
    .sort((a, b) => a.operationIndex - b.operationIndex);
