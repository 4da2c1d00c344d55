import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MORPHINE, openHospital } from '../../test/support/hospital.js';
import { codeIn, signInByMail } from '../../test/support/signIn.js';
import { raw, sql } from '../src/models/sql.js';
import { verifyLedger } from '../src/services/verification.js';

const logged = [];
const keep = (...line) => logged.push(JSON.stringify(line));
const hospital = await openHospital({ log: { error: keep, warn: keep, info: keep, debug: keep } });
const ward = await hospital.openWard();
const { admin, nurse, patient } = ward;

const requestsOnHome = async (user) => (await user.get(`/wards/${ward.id}/home`)).deletion_requests;

/** The tables in which any column of any row holds this text. */
async function tablesHolding(text) {
  const found = [];
  for (const { name } of await hospital.db.rows(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  )) {
    if (await hospital.db.row(sql`select 1 from ${raw(name)} t where t::text ilike ${`%${text}%`}`))
      found.push(name);
  }
  return found;
}

test('a deletion request reaches the admin’s Home and list, and can be withdrawn', async () => {
  const { deletion_requested_at: at } = await nurse.post('/me/deletion-request');
  assert.ok(at);
  assert.equal((await nurse.post('/me/deletion-request')).deletion_requested_at, at);
  assert.deepEqual([await requestsOnHome(admin), await requestsOnHome(ward.pharmacist)], [1, 0]);
  assert.deepEqual(
    (await admin.get('/users?status=deletion_requested')).map(({ id }) => id),
    [nurse.id],
  );

  assert.equal((await nurse.delete('/me/deletion-request')).deletion_requested_at, null);
  assert.equal(await requestsOnHome(admin), 0);
  const events = await admin.get(`/audit-events?user_id=${nurse.id}&limit=3`);
  assert.deepEqual(
    events.map(({ action }) => action),
    ['user.deletion_withdrawn', 'user.deletion_requested', 'user.pin_set'],
  );
});

test('after erasure no table holds the name or email, the ledger verifies, and it shows a removed user', async () => {
  const [leaver, shelf] = await Promise.all([
    ward.hire('Zephyrine Quillfeather', 'pharmacist'),
    ward.stock(MORPHINE),
  ]);
  const dose = { compartment_id: shelf.id, patient_id: patient.id, quantity: 1 };
  await leaver.dispense({ ...dose, witness: nurse.witness });
  await nurse.dispense({ ...dose, witness: leaver.witness });
  await leaver.post('/witness-requests', {
    witness_id: nurse.id,
    path: '/transactions',
    body: { type: 'dispense', ...dose },
  });
  await admin.patch(`/users/${leaver.id}`, { name: 'Zephyrine Quillfeather-Ash' });
  await leaver.post('/me/deletion-request');
  await signInByMail(hospital, leaver.email);
  assert.deepEqual(await tablesHolding('quillfeather'), ['users']);

  await assert.rejects(ward.pharmacist.post(`/users/${leaver.id}/erase`), { code: 'role_not_allowed' });
  const erased = await admin.post(`/users/${leaver.id}/erase`);
  assert.deepEqual(
    [erased.name, erased.email, erased.has_pin, erased.active],
    ['removed user', null, false, false],
  );
  for (const text of ['zephyrine', 'quillfeather', leaver.email])
    assert.deepEqual(await tablesHolding(text), []);
  await assert.rejects(leaver.get('/me'), { status: 401 });
  assert.deepEqual(await hospital.db.rows(sql`select from sessions where user_id = ${leaver.id}`), []);
  await verifyLedger(hospital.newContext(), { onProblem: (problem) => assert.fail(JSON.stringify(problem)) });

  const [witnessed, made] = await nurse.get(`/transactions?compartment_id=${shelf.id}`);
  assert.deepEqual([made.user_id, made.user_name], [leaver.id, 'removed user']);
  assert.deepEqual([witnessed.witness_id, witnessed.witness_name], [leaver.id, 'removed user']);
  const [event] = await nurse.get(`/wards/${ward.id}/events`);
  assert.deepEqual(
    [event.action, event.actor_name, event.subject_name],
    ['user.erased', admin.name, 'removed user'],
  );
  assert.equal(await requestsOnHome(admin), 0);
});

test('erasure is final and can be repeated, and frees the address for a new account', async () => {
  const user = await ward.hire('Ingrid Dahl', 'nurse');
  const erased = await admin.post(`/users/${user.id}/erase`);
  assert.deepEqual(await admin.post(`/users/${user.id}/erase`), erased);
  await assert.rejects(admin.patch(`/users/${user.id}`, { active: true }), { code: 'not_found' });
  const again = await admin.post('/users', {
    name: user.name,
    email: user.email,
    role: 'nurse',
    ward_ids: [],
  });
  assert.notEqual(again.id, user.id);
});

test('the log holds no PIN, code, token, name, email or search text', async () => {
  const shelf = await ward.stock(MORPHINE);
  const dose = { compartment_id: shelf.id, patient_id: patient.id, quantity: 1 };
  await nurse.dispense({ ...dose, witness: ward.colleague.witness });
  await assert.rejects(nurse.dispense({ ...dose, witness: { ...ward.colleague.witness, pin: '271828' } }));
  await nurse.get(`/patients?ward_id=${ward.id}&q=Horvat`);
  await nurse.send('GET', '/patients/Horvat');
  await nurse.send('GET', '/Horvat');
  await assert.rejects(ward.admit({ mrn: patient.mrn }));
  const session = await signInByMail(hospital, nurse.email);
  const keys = [codeIn(hospital.mail.at(-1)), session.access_token, session.refresh_token];

  const log = logged.join('\n');
  assert.match(log, /GET \/patients 200/);
  for (const secret of [
    ward.colleague.pin,
    '271828',
    'Horvat',
    patient.mrn,
    'Okafor',
    '@twinlatch.test',
    ...keys,
  ])
    assert.ok(!log.includes(secret), `the log holds ${secret}`);
});
