import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';
import { beginSignIn, codeIn, signInByMail } from '../../test/support/signIn.js';
import { sql } from '../src/models/sql.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { admin } = hospital;

const invite = (name, more) =>
  admin.post('/users', {
    name,
    email: `${randomUUID()}@twinlatch.test`,
    role: 'nurse',
    ward_ids: [ward.id],
    ...more,
  });
const mailTo = (email) => hospital.mail.filter((message) => message.to === email);
const lastWardEvent = async () => (await ward.nurse.get(`/wards/${ward.id}/events?limit=1`))[0];
const audit = (query) => admin.get(`/audit-events?${query}`);

test('an invitation is mailed, can be sent again, and shows on the ward with who sent it', async () => {
  const user = await invite(' Mei Tanaka ', { email: 'Mei.Tanaka@Twinlatch.test' });
  assert.deepEqual(
    [user.name, user.email, user.invitation_sent],
    ['Mei Tanaka', 'mei.tanaka@twinlatch.test', true],
  );
  const event = await lastWardEvent();
  assert.deepEqual(
    [event.action, event.actor_name, event.subject_name],
    ['user.invited', admin.name, 'Mei Tanaka'],
  );

  await admin.post(`/users/${user.id}/resend-invitation`);
  assert.equal(mailTo(user.email).length, 2);
  await assert.rejects(invite('Another Mei', { email: 'MEI.TANAKA@twinlatch.test' }), {
    code: 'email_taken',
  });
});

test('when the mail server is down the account is still made, and the answer says so', async (t) => {
  t.mock.method(hospital.mailer, 'send', () => Promise.reject(new Error('refused')));
  const user = await invite('Tariq Aziz');
  assert.equal(user.invitation_sent, false);
  assert.equal((await admin.get(`/users/${user.id}`)).name, 'Tariq Aziz');
});

test('an email address can be mended until its owner has signed in', async () => {
  const user = await invite('Ida Moen');
  const stranger = beginSignIn(hospital.url);
  await stranger.askForCode(user.email);
  const code = codeIn(mailTo(user.email).at(-1));
  assert.equal(
    (await admin.patch(`/users/${user.id}`, { email: 'ida@twinlatch.test' })).email,
    'ida@twinlatch.test',
  );
  assert.equal(mailTo('ida@twinlatch.test').length, 1);
  assert.equal((await stranger.enterCode(user.email, code)).location, null);

  await signInByMail(hospital, 'ida@twinlatch.test');
  await assert.rejects(admin.patch(`/users/${user.id}`, { email: 'other@twinlatch.test' }), {
    code: 'email_fixed',
  });
});

test('a change of role, wards or active holds from the next request', async () => {
  const user = await ward.hire('Sofia Marin', 'nurse');
  await assert.rejects(user.post('/items', PARACETAMOL), { code: 'role_not_allowed' });
  await admin.patch(`/users/${user.id}`, { role: 'pharmacist', ward_ids: [] });
  assert.equal((await user.post('/items', PARACETAMOL)).name, 'Paracetamol');
  await assert.rejects(user.get(`/wards/${ward.id}/units`), { code: 'not_ward_member' });

  await admin.patch(`/users/${user.id}`, { active: false });
  await assert.rejects(user.get('/me'), { status: 401 });
  await assert.rejects(admin.post(`/users/${user.id}/resend-invitation`), { code: 'user_inactive' });

  await admin.patch(`/users/${user.id}`, { active: true });
  await assert.rejects(user.get('/me'), { status: 401 }, 'the old session stays ended');
  assert.equal((await (await hospital.signIn(user)).get('/me')).active, true);
});

test('clearing a PIN stops it, ends its owner’s sessions and shows on the ward', async () => {
  const [user, shelf] = await Promise.all([ward.hire('Liam Walsh', 'nurse'), ward.stock(MORPHINE)]);
  assert.equal((await admin.post(`/users/${user.id}/clear-pin`)).has_pin, false);
  await assert.rejects(user.get('/me'), { status: 401 });
  const dose = { compartment_id: shelf.id, patient_id: ward.patient.id, quantity: 1, witness: user.witness };
  await assert.rejects(ward.nurse.dispense(dose), { code: 'witness_has_no_pin' });
  const event = await lastWardEvent();
  assert.deepEqual([event.action, event.actor_name], ['user.pin_cleared', admin.name]);
  await assert.rejects(admin.patch(`/users/${user.id}`, { pin: '482915' }), { code: 'invalid_input' });
});

test('ending someone’s sessions reaches every device and keeps their PIN', async () => {
  const phone = await ward.hire('Chen Wei', 'nurse');
  const desk = await hospital.signIn(phone);
  assert.equal((await admin.post(`/users/${phone.id}/end-sessions`)).has_pin, true);
  for (const device of [phone, desk]) await assert.rejects(device.get('/me'), { status: 401 });
});

test('people are found by name, email, status and ward, page by page', async () => {
  const annex = await admin.post('/wards', { name: 'Annex', time_zone: 'UTC' });
  const [ase, bo, cy] = await Promise.all(
    ['Åse Ødegård', 'Bo Lund', 'Cy Park'].map((name) => invite(name, { ward_ids: [annex.id] })),
  );
  await signInByMail(hospital, ase.email);
  await admin.patch(`/users/${cy.id}`, { active: false });
  const ids = async (query) => (await admin.get(`/users?ward_id=${annex.id}&${query}`)).map(({ id }) => id);

  assert.deepEqual(await ids('q=odegard'), [ase.id]);
  assert.deepEqual(await ids(`q=${bo.email}`), [bo.id]);
  assert.deepEqual(await ids('status=active'), [ase.id]);
  assert.deepEqual(await ids('status=invited'), [bo.id, admin.id]);
  assert.deepEqual(await ids('status=inactive'), [cy.id]);
  const { next } = (await admin.send('GET', `/users?ward_id=${annex.id}&limit=2`)).body;
  assert.deepEqual(await ids(`cursor=${next}`), [cy.id, admin.id]);
});

test('a ward is renamed and moved to another time zone, and only real changes are logged', async () => {
  const { id } = await admin.post('/wards', { name: 'Ward 9', time_zone: 'UTC' });
  await admin.patch(`/wards/${id}`, { name: 'Ward 9', time_zone: 'UTC' });
  await admin.patch(`/wards/${id}`, { name: 'Stroke unit', time_zone: 'UTC' });
  await assert.rejects(admin.patch(`/wards/${id}`, { time_zone: 'Oslo' }), { code: 'invalid_input' });
  assert.deepEqual(
    (await audit('topic=wards&limit=2')).map((event) => [
      event.action,
      event.ward_name,
      event.details.fields,
    ]),
    [
      ['ward.changed', 'Stroke unit', ['name']],
      ['ward.created', 'Stroke unit', undefined],
    ],
  );
});

test('the audit log gives one person’s story: what they did and what was done to them', async () => {
  const user = await ward.hire('Omar Said', 'pharmacist');
  await user.post('/items', PARACETAMOL);
  await admin.post(`/users/${user.id}/end-sessions`);
  const first = await admin.send('GET', `/audit-events?user_id=${user.id}&limit=3`);
  const events = [...first.body.data, ...(await audit(`user_id=${user.id}&cursor=${first.body.next}`))];
  assert.deepEqual(
    events.map((event) => event.action),
    ['user.sessions_ended', 'item.created', 'user.pin_set', 'user.invited'],
  );
  assert.equal(events[1].item.name, 'Paracetamol');
  await assert.rejects(ward.pharmacist.get('/audit-events'), { code: 'role_not_allowed' });
});

test('the audit log names a patient only to an admin of that patient’s ward', async () => {
  const other = await admin.post('/wards', { name: 'Ward 7', time_zone: 'UTC' });
  await ward.admit({ ward_id: other.id, name: 'Priya Nair' });
  assert.equal((await audit('topic=patients'))[0].patient_name, 'Priya Nair');
  await admin.patch(`/users/${admin.id}`, { ward_ids: [ward.id] });
  assert.equal((await audit('topic=patients'))[0].patient_name, null);
});

test('the database refuses to change or remove the audit log', async () => {
  const attempts = [
    sql`update audit_events set action = 'x'`,
    sql`delete from audit_events`,
    sql`truncate audit_events cascade`,
  ];
  for (const attempt of attempts) await assert.rejects(hospital.db.rows(attempt), /append-only/);
});

test('the last active admin cannot be demoted, deactivated or erased, even by two at once', async () => {
  for (const change of [{ role: 'nurse' }, { active: false }])
    await assert.rejects(admin.patch(`/users/${admin.id}`, change), { code: 'last_admin' });
  await assert.rejects(admin.post(`/users/${admin.id}/erase`), { code: 'last_admin' });

  const second = await ward.hire('Petra Novak', 'admin');
  await Promise.allSettled([
    admin.post(`/users/${second.id}/erase`),
    second.patch(`/users/${admin.id}`, { role: 'nurse' }),
  ]);
  assert.equal((await hospital.db.rows(sql`select from users where role = 'admin' and active`)).length, 1);
});
