// npm run test:faults -- [--seed TEXT] [--operations COUNT] [--kills COUNT]
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runSimulation } from './simulation/runSimulation.js';

const CONCURRENT_WARD_COUNT = 4;
const OPERATIONS_PER_FAULT = {
  kill: 2000,
  cutTransaction: 200,
  dropCommitResponse: 200,
  refuseConnections: 10_000,
  partitionNetwork: 30_000,
  freezeServer: 30_000,
};

function parseCount(name, text) {
  if (!/^\d+$/.test(text)) throw new Error(`--${name} must be a non-negative integer, not "${text}".`);
  return Number(text);
}

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(1_000_000)) },
    operations: { type: 'string', default: '100000' },
    kills: { type: 'string' },
  },
});
const operationCount = parseCount('operations', values.operations);
const faultCounts = Object.fromEntries(
  Object.entries(OPERATIONS_PER_FAULT).map(([name, interval]) => [
    name,
    Math.ceil(operationCount / interval),
  ]),
);
if (values.kills) faultCounts.kill = parseCount('kills', values.kills);

console.log(`Seed ${values.seed}: ${operationCount} operations, ${faultCounts.kill} kills`);
const report = await runSimulation({
  seed: values.seed,
  operationCount,
  faultCounts,
  concurrentWardCount: CONCURRENT_WARD_COUNT,
  onProgress: (progress) => console.log(`A ward passed. ${progress.operationCount} operations so far.`),
});
console.log(report);
console.log(`Every invariant held. ${Math.round(process.uptime())} s`);
