import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_USERS } from '../../dev/demo/index.js';
import { apiClient } from '../../dev/lib/apiClient.js';
import { administer } from '../../dev/lib/postgres.js';
import { waitUntil } from '../support/waitUntil.js';
import { openHospital } from '../support/hospital.js';
import { freePort, runProgram } from '../support/programs.js';
import { emptyDatabase } from '../support/server.js';
import { beginSignIn } from '../support/signIn.js';

const real = await openHospital();

async function runDevApi(t, databaseUrl, ...flags) {
  const port = await freePort();
  const program = runProgram(t, ['dev/api.js', ...flags], { env: { PORT: port, DATABASE_URL: databaseUrl } });
  return { ...program, url: `http://127.0.0.1:${port}` };
}

test('it makes its database, starts a broken-off load again, and loads the demo only once', async (t) => {
  const database = await emptyDatabase();
  await database.drop();
  t.after(database.drop);
  const interrupted = await runDevApi(t, database.url);
  await interrupted.printed(/Loading the demo/);
  await waitUntil(async () => (await administer('select from items', database.name)).rowCount);
  await interrupted.stop('SIGINT');

  async function start() {
    const server = await runDevApi(t, database.url);
    await server.printed(/The API is at/);
    const session = await apiClient(server.url).post('/dev/session', { email: 'admin@twinlatch.test' });
    return { ...server, admin: apiClient(server.url, session.access_token) };
  }
  const first = await start();
  assert.equal((await first.admin.get('/wards')).length, 2);
  await first.admin.post('/wards', { name: 'Ward 9', time_zone: 'UTC' });
  await first.stop();

  const { admin, url } = await start();
  assert.equal((await admin.get('/wards')).length, 3);
  await assert.rejects(admin.post('/dev/session', { email: 'stranger@twinlatch.test' }), { status: 404 });

  const [{ email, pin }] = DEMO_USERS;
  const signIn = beginSignIn(url);
  await signIn.askForCode(email);
  const page = String(await admin.get('/dev'));
  assert.ok(page.includes(pin));
  assert.equal((await signIn.enterCode(email, /data-copy="(\d{8})"/.exec(page)[1])).status, 303);
  assert.match(String(await admin.get('/dev/scan')), /<svg/);
});

test("it leaves a real hospital's database and another program's alone, even when told to reset", async (t) => {
  const foreign = await emptyDatabase();
  t.after(foreign.drop);
  await administer('create table invoices ()', foreign.name);
  for (const { url } of [real.database, foreign]) {
    const { code, output } = await (await runDevApi(t, url, '--reset')).ended;
    assert.match(output, /holds data that is not the demo's/);
    assert.equal(code, 1);
  }
  assert.equal((await real.admin.get('/users')).length, 1);
  await administer('select from invoices', foreign.name);
});

test('without PostgreSQL it says in one line what to set', async (t) => {
  const server = await runDevApi(t, `postgres://127.0.0.1:${await freePort()}/twinlatch_dev`);
  const { code, output } = await server.ended;
  assert.match(output, /^PostgreSQL could not be used .* set DATABASE_URL .*\n$/);
  assert.equal(code, 1);
});
