// Each test has a second server that reaches the database through its own proxy, with the production timeouts.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { createApp } from '../../backend/src/createApp.js';
import { openDatabase } from '../../backend/src/lib/database.js';
import { DATABASE_TIMEOUTS } from '../../backend/src/lib/databaseAvailability.js';
import { withLongIdleTimeout } from '../../backend/src/models/imports.js';
import { sql } from '../../backend/src/models/sql.js';
import { actAs } from '../../dev/lib/actAs.js';
import { openHospital, PARACETAMOL } from '../support/hospital.js';
import { waitUntil } from '../support/waitUntil.js';
import { startDatabaseProxy } from './cluster/databaseProxy.js';

const UNAVAILABLE = { status: 503, code: 'unavailable' };
const DIVISION_BY_ZERO = '22012';
const SILENT_LOG = { error() {}, warn() {}, info() {} };

const hospital = await openHospital();
const ward = await hospital.openWard();

async function createScenario(t) {
  const proxy = await startDatabaseProxy(hospital.database.url);
  const db = openDatabase({ connectionString: proxy.url }, SILENT_LOG);
  const listener = createApp({ ...hospital, db, log: SILENT_LOG }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => {
    listener.close();
    proxy.stop();
    return db.close();
  });

  const nurse = await actAs({ ...hospital, url: `http://127.0.0.1:${listener.address().port}` }, ward.nurse);
  const compartment = await ward.stock(PARACETAMOL, 10);
  const dose = {
    client_id: randomUUID(),
    compartment_id: compartment.id,
    patient_id: ward.patient.id,
    quantity: 1,
  };
  const isHealthy = async () => (await nurse.send('GET', '/health')).status === 200;
  await waitUntil(isHealthy);
  return { proxy, nurse, dose, isHealthy, getBalance: () => ward.balance(compartment) };
}

/** Locks a compartment's row until `release` is called. */
async function lockCompartment(id) {
  const client = new pg.Client(hospital.database.url);
  await client.connect();
  await client.query('begin');
  await client.query('select from compartments where id = $1 for update', [id]);
  const findWaiter = () =>
    hospital.db.row(
      sql`select pid from pg_locks where not granted and ${client.processID} = any(pg_blocking_pids(pid))`,
    );
  return { waitForWaiter: () => waitUntil(findWaiter), release: () => client.end() };
}

// Concurrent, because most of these tests only wait for a timeout.
describe('database outages', { concurrency: true }, () => {
  test('a refusing database gives 503, and the same request succeeds once it is back', async (t) => {
    const { proxy, nurse, dose, getBalance } = await createScenario(t);
    proxy.refuseConnections();
    await assert.rejects(nurse.dispense(dose), UNAVAILABLE);
    await proxy.restoreTraffic();
    await nurse.dispense(dose);
    assert.equal(await getBalance(), 9);
  });

  test('a silent database gives 503, and the same request succeeds once it is back', async (t) => {
    const { proxy, nurse, dose, isHealthy, getBalance } = await createScenario(t);
    proxy.discardTraffic();
    await assert.rejects(nurse.dispense(dose), UNAVAILABLE);
    await proxy.restoreTraffic();
    await waitUntil(isHealthy);
    await nurse.dispense(dose);
    assert.equal(await getBalance(), 9);
  });

  test('a connection cut in mid-transaction saves nothing', async (t) => {
    const { proxy, nurse, dose, getBalance } = await createScenario(t);
    proxy.cutNextTransaction();
    await assert.rejects(nurse.dispense(dose), UNAVAILABLE);
    assert.deepEqual(await nurse.post(`/operations/${dose.client_id}/settle`), { saved: false });
    assert.equal(await getBalance(), 10);
  });

  test('a queued entry whose connection is cut does not become a discrepancy', async (t) => {
    const { proxy, nurse, dose, getBalance } = await createScenario(t);
    proxy.cutNextTransaction();
    await assert.rejects(nurse.dispense({ ...dose, queued: true }), UNAVAILABLE);
    await nurse.dispense({ ...dose, queued: true });
    assert.equal(await getBalance(), 9);
  });

  test('a commit whose response is lost is saved once, also after a retry', async (t) => {
    const { proxy, nurse, dose, getBalance } = await createScenario(t);
    proxy.dropNextCommitResponse();
    await assert.rejects(nurse.dispense(dose), UNAVAILABLE);
    assert.deepEqual(await nurse.post(`/operations/${dose.client_id}/settle`), { saved: true });
    await nurse.dispense(dose);
    assert.equal(await getBalance(), 9);
  });

  test('a server that falls silent while it holds a row lock does not block the other server', async (t) => {
    const { proxy, nurse, dose, getBalance } = await createScenario(t);
    const lock = await lockCompartment(dose.compartment_id);
    const stalledRequest = assert.rejects(nurse.dispense(dose), UNAVAILABLE);
    await lock.waitForWaiter();
    proxy.discardTraffic();
    await lock.release();

    await ward.colleague.dispense({ ...dose, client_id: randomUUID(), quantity: 3 });
    await stalledRequest;
    assert.equal(await getBalance(), 7);
  });

  test('a request that cannot get its row lock gives 503 and saves nothing', async (t) => {
    const { nurse, dose, getBalance } = await createScenario(t);
    const lock = await lockCompartment(dose.compartment_id);
    await assert.rejects(nurse.dispense(dose), UNAVAILABLE);
    await lock.release();
    assert.equal(await getBalance(), 10);
  });

  test('a transaction fails with the error that aborted it, not that of a later statement', async () => {
    async function runPipelined(db) {
      const statements = [sql`select 1 / 0`, sql`select 1`];
      const [, later] = await Promise.allSettled(statements.map((statement) => db.rows(statement)));
      throw later.reason;
    }
    await assert.rejects(hospital.db.transaction(runPipelined), { code: DIVISION_BY_ZERO });
  });

  test('the transaction of an import outlasts the idle timeout while its file is planned', async () => {
    const planningMs = DATABASE_TIMEOUTS.idle_in_transaction_session_timeout + 500;
    const plan = await hospital.db.transaction((db) =>
      withLongIdleTimeout(db, () => sleep(planningMs, 'plan')),
    );
    assert.equal(plan, 'plan');
  });
});
