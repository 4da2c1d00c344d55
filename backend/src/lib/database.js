import { setImmediate, setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { createCircuitBreaker } from './circuitBreaker.js';
import { DATABASE_TIMEOUTS, isDatabaseTimeout } from './databaseAvailability.js';
import { GatheringSocket } from './gatheringSocket.js';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;
const MAX_PREPARED = 1000;
const GIVE_WAY_MS = 20;

// With PostgreSQL's defaults, a large ledger makes the planner JIT-compile queries that read one page of
// rows, and prefer a scan with a sort to the index that already has the order.
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

const types = new pg.TypeOverrides();
// A date stays text: as a Date it would shift with the server's time zone.
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

// A named statement is parsed once for each connection.
const statementNames = new Map();

function prepared({ text, values }) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return { name: statementNames.get(text), text, values };
}

function queriesOn(client) {
  const rows = async (statement) => (await client.query(prepared(statement))).rows;
  return { rows, row: async (statement) => (await rows(statement))[0] };
}

async function inTransaction(pool, begin, work) {
  const client = await pool.connect();
  let firstFailure;
  let broken;
  // Of several statements that are awaited together, one that only followed the failure can reject first.
  function runQuery(statement) {
    const response = client.query(statement);
    response.catch((error) => (firstFailure ??= error));
    return response;
  }
  // A statement that fails aborts all behind it, COMMIT included, so nobody has to wait to hear that it worked.
  const send = (statement) => void runQuery(prepared(statement));
  try {
    send({ text: begin });
    const result = await work({ ...queriesOn({ query: runQuery }), send });
    const { command } = await client.query('commit');
    if (firstFailure || command !== 'COMMIT') throw new Error('The database rolled the transaction back.');
    return result;
  } catch (error) {
    await client.query('rollback').catch((failure) => (broken = failure));
    throw firstFailure ?? error;
  } finally {
    client.release(broken);
  }
}

/**
 * A pool of connections with `rows`, `row` and `transaction`. `options` are pg's. Inside a transaction,
 * statements run in the order that they were called, even when they are awaited together, and `send` runs one
 * without waiting for it.
 */
export function openDatabase(options, log) {
  const pool = new pg.Pool({
    max: 16,
    ...DATABASE_TIMEOUTS,
    ...options,
    options: [PLANNER_OPTIONS, options.options].join(' '),
    types,
    pipeline: true,
    stream: () => new GatheringSocket(),
  });
  pool.on('error', (error) => log.warn(`An idle database connection was lost: ${error.message}`));
  // A connection lost while in use fails its query. With no listener it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  const runGuarded = createCircuitBreaker({
    isTimeout: isDatabaseTimeout,
    probe: () => pool.query('select'),
  });

  async function transaction(work) {
    for (let tries = 1; ; tries += 1) {
      try {
        return await runGuarded(() => inTransaction(pool, 'begin', work));
      } catch (error) {
        if (error.code !== DEADLOCK || tries === DEADLOCK_TRIES) throw error;
        log.warn('A transaction met a deadlock and is run again.');
      }
    }
  }

  return {
    ...queriesOn({ query: (statement) => runGuarded(() => pool.query(statement)) }),
    transaction,
    /** Several reads that see the database at one instant, and block no writer. */
    snapshot: (work) =>
      runGuarded(() => inTransaction(pool, 'begin isolation level repeatable read read only', work)),
    /** For a long read, between its batches: pauses for a moment if any other request is at work. */
    async giveWay() {
      await setImmediate();
      if (pool.totalCount > pool.idleCount) await setTimeout(GIVE_WAY_MS);
    },
    close: () => pool.end(),
  };
}
