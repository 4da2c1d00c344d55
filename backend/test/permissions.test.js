// Walks every declared route, on the demo hospital's records. A new route is covered as soon as it is declared.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { ADMINS, MANAGERS, ROLES } from '@twinlatch/rules';
import { loadDemo } from '../../dev/demo/index.js';
import { actAs } from '../../dev/lib/actAs.js';
import { apiClient } from '../../dev/lib/apiClient.js';
import { startServer } from '../../test/support/server.js';
import { WARD_RECORDS } from '../src/models/recordWards.js';
import { raw, sql } from '../src/models/sql.js';
import { routes } from '../src/routes/index.js';
import { inviteUser } from '../src/services/users.js';

const PIN = '371946';
const logged = [];
const keep = (...entry) => logged.push(JSON.stringify(entry));
const server = await startServer({ log: { error: keep, warn: keep, info: keep, debug: keep } });
after(() => server.stop());
await loadDemo({ ...server, excludedStories: ['rounds.js'] });

async function newUser(role, wardIds = []) {
  const user = { name: 'Olga Outsider', email: `${randomUUID()}@twinlatch.test`, role, ward_ids: wardIds };
  return actAs(server, await inviteUser(server.newContext(), user), PIN);
}
const admin = await newUser('admin');
const ownWard = await admin.post('/wards', { name: 'Ward 9', time_zone: 'UTC' });
const patients = await server.db.rows(
  sql`select name, mrn, ward_id from patients where birth_date is not null`,
);
const demoWardIds = [...new Set(patients.map((patient) => patient.ward_id))];

const nameOf = (route) => `${route.method.toUpperCase()} ${route.path}`;
const guarded = routes.filter((route) => route.roles);
const namings = guarded.flatMap((route) => route.ward.map((source) => ({ route, source })));
const patientIn = (text) =>
  patients.find(({ name, mrn }) => text.includes(name) || text.includes(`"${mrn}"`));

async function demoRecord(record) {
  const { table, key = 'id', ward = 'ward_id' } = WARD_RECORDS[record];
  const row = await server.db.row(sql`
    select ${raw(key)} as id from ${raw(table)} where ${raw(key)} is not null and ${raw(ward)} <> ${ownWard.id} limit 1`);
  assert.ok(row, `The demo hospital needs a ${record}, so that its routes can be walked.`);
  return row.id;
}

/** Calls a route with each of `values`, as `{ part, field, value }`, in its place. */
async function call(client, route, values = []) {
  const request = { params: {}, query: {}, body: {} };
  for (const { part, field, value } of values) request[part][field] = value;
  const path = route.path.replace(/:(\w+)/g, (_, field) => request.params[field] ?? randomUUID());
  const send = (body) =>
    client.send(route.method.toUpperCase(), `${path}?${new URLSearchParams(request.query)}`, body);
  let answer = await send(route.method === 'get' ? undefined : request.body);
  if (answer.body.fields?.file) {
    const upload = new FormData();
    for (const entry of Object.entries({ ...request.body, file: new Blob(['name']) }))
      upload.append(...entry);
    answer = await send(upload);
  }
  const text = Buffer.isBuffer(answer.body) ? answer.body.toString() : JSON.stringify(answer.body);
  return { verdict: `${answer.status} ${answer.body.code}`, text, asked: { path, body: request.body } };
}

const inDemo = async (source) => ({ ...source, value: await demoRecord(source.record) });

test('only sign-in and health answer without a token', async () => {
  assert.deepEqual(
    routes
      .filter((route) => !route.roles)
      .map(nameOf)
      .sort(),
    ['GET /health', 'GET /health/live', 'POST /auth/refresh', 'POST /auth/session'],
  );
  const gone = await newUser('admin');
  await gone.post('/auth/sign-out');
  for (const client of [apiClient(server.url), apiClient(server.url, 'not.a.token'), gone])
    for (const route of guarded)
      assert.equal((await call(client, route)).verdict, '401 token_refused', nameOf(route));
});

test('every route refuses the roles that it does not name', async () => {
  for (const role of ROLES) {
    const member = await newUser(role, demoWardIds);
    for (const route of guarded.filter(({ roles }) => !roles.includes(role)))
      assert.equal((await call(member, route)).verdict, '403 role_not_allowed', `${role}: ${nameOf(route)}`);
  }
});

test('what belongs to admins and pharmacists is declared so', () => {
  for (const [pattern, roles] of [
    [/^\w+ \/(users|audit-events)/, ADMINS],
    [/^(POST|PATCH) \/wards(\/:id)?$/, ADMINS],
    [/^(POST|PATCH|DELETE) \/(items|units|compartments|lots|imports|orders|holds)(?!.*\/verify$)/, MANAGERS],
    [/^POST .*\/(units|resolve)$|\/insights/, MANAGERS],
  ]) {
    const matching = guarded.filter((route) => pattern.test(nameOf(route)));
    assert.ok(matching.length, String(pattern));
    for (const route of matching) assert.deepEqual(route.roles, roles, nameOf(route));
  }
});

test("every way of naming a ward refuses another ward's admin, also as a call to be witnessed", async () => {
  for (const { route, source } of namings) {
    const { verdict, asked } = await call(admin, route, [await inDemo(source)]);
    assert.equal(verdict, '403 not_ward_member', `${nameOf(route)} by ${source.field}`);
    if (route.witnessed)
      await assert.rejects(
        admin.post('/witness-requests/preview', asked),
        { code: 'not_ward_member' },
        nameOf(route),
      );
  }
});

test("no read shows another ward's patients, even when it names one's own ward first", async () => {
  const { lot } = await server.db.row(sql`
    select l.lot from transactions t join stock_lots s on s.id = t.stock_lot_id join lots l on l.id = s.lot_id
    where t.patient_id is not null and l.lot is not null limit 1`);
  const foreign = { lot, q: patients[0].mrn };
  for (const record of Object.keys(WARD_RECORDS)) foreign[`${record}_id`] = await demoRecord(record);

  async function readsWithPatients(client) {
    const showing = [];
    for (const route of guarded.filter(({ method }) => method === 'get')) {
      const own = route.ward
        .filter(({ record }) => record === 'ward')
        .map((source) => ({ ...source, value: ownWard.id }));
      const filters = Object.keys(route.query?.fields ?? {})
        .filter((field) => foreign[field])
        .map((field) => ({ part: 'query', field, value: foreign[field] }));
      for (const values of [own, ...filters.flatMap((filter) => [[filter], [filter, ...own]])])
        if (patientIn((await call(client, route, values)).text))
          showing.push(`${nameOf(route)} ${values[0]?.field}`);
    }
    return showing;
  }
  assert.deepEqual(await readsWithPatients(admin), []);
  assert.ok(
    (await readsWithPatients(await newUser('admin', demoWardIds))).includes('GET /transactions ward_id'),
  );
});

test('a locked session can call nothing but its own lock, unlock and sign-out', async () => {
  const locked = await newUser('admin');
  await locked.post('/auth/lock');
  const queued = { part: 'body', field: 'queued', value: true };
  for (const route of guarded.filter(({ path }) => !/^\/auth\/(lock|unlock|sign-out)$/.test(path))) {
    const claims = nameOf(route) === 'POST /transactions' ? [] : [queued];
    assert.equal((await call(locked, route, claims)).verdict, '423 session_locked', nameOf(route));
  }
});

test('the log has a line for each request, and nothing that the request held', async () => {
  const [{ name, ward_id: wardId }] = patients;
  const member = await newUser('admin', [wardId]);
  const walked = routes.filter(({ path }) => !/^\/auth\/(lock|sign-out)$/.test(path));
  const held = [
    { part: 'query', field: 'q', value: name },
    { part: 'body', field: 'pin', value: PIN },
  ];
  logged.length = 0;
  for (const route of walked)
    await call(member, route, [...held, ...(await Promise.all(route.ward.map(inDemo)))]);
  await member.send('GET', `/patients/${name}`);
  await member.send('GET', `/app/${name}`);
  assert.ok(logged.length > walked.length);
  for (const secret of [...name.split(' '), PIN, 'eyJ', wardId])
    assert.ok(!logged.join().includes(secret), secret);
});
