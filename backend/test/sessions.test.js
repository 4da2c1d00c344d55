import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { AUTHORIZATION_LIFE_MS, DAY, HOUR, MINUTE, REFRESH_LIFE_MS, SERVER_IDLE_MS } from '@twinlatch/rules';
import jwt from 'jsonwebtoken';
import { apiClient } from '../../dev/lib/apiClient.js';
import { openHospital, PARACETAMOL } from '../../test/support/hospital.js';
import { beginSignIn, codeIn, passHostedPage, signInByMail } from '../../test/support/signIn.js';
import { raw, sql } from '../src/models/sql.js';
import { forgetExpiredSignIns } from '../src/services/sessions.js';

const hospital = await openHospital();
const { admin, clock, db, url } = hospital;
const ward = await hospital.openWard();
const { nurse } = ward;
const anyone = apiClient(url);
afterEach(() => clock.reset());

const REFUSED = { status: 401, code: 'token_refused' };
const LOCKED = { status: 423, code: 'session_locked' };
const FAILED = { status: 400, code: 'sign_in_failed' };
const SIGN_IN_TABLES = ['mailed_codes', 'authorization_codes', 'refresh_tokens'];

const signIn = (user = nurse) => signInByMail(hospital, user.email);
const refresh = (tokens) => anyone.post('/auth/refresh', { refresh_token: tokens.refresh_token });
const using = (tokens) => apiClient(url, tokens.access_token);
const whoIs = async (tokens) => (await using(tokens).get('/me')).id;
const rowsOf = (table) => db.rows(sql`select * from ${raw(table)}`);

function refreshAfter(wait, tokens) {
  clock.advance(wait);
  return refresh(tokens);
}

test('a sign-in gives the profile and a 15-minute token whose subject is the user', async () => {
  const session = await signIn();
  assert.deepEqual(session.user, await using(session).get('/me'));
  assert.deepEqual([jwt.decode(session.access_token).sub, session.expires_in], [nurse.id, 900]);
  const [event] = await admin.get('/audit-events');
  assert.deepEqual([event.action, event.actor_id], ['session.started', nurse.id]);
  clock.advance(10 * MINUTE);
  assert.equal(await whoIs(session), nurse.id);
  clock.advance(5 * MINUTE);
  await assert.rejects(whoIs(session), REFUSED);
});

test('a token that this server did not sign is refused', async () => {
  const session = await signIn();
  const claims = jwt.decode(session.access_token);
  for (const token of [
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, { algorithm: 'none' }),
    session.refresh_token,
  ])
    await assert.rejects(whoIs({ access_token: token }), REFUSED);
  await assert.rejects(refresh({ refresh_token: 'made up é' }), REFUSED);
});

test('an authorization code needs its verifier and redirect, and a wrong try spends it', async () => {
  for (const change of [{ code_verifier: 'a'.repeat(43) }, { redirect_uri: `${url}/app/signed-in` }]) {
    const grant = await passHostedPage(hospital, nurse.email);
    await assert.rejects(anyone.post('/auth/session', { ...grant, ...change }), FAILED);
    await assert.rejects(anyone.post('/auth/session', grant), FAILED);
  }
});

test('an authorization code works once, for two minutes', async () => {
  const [grant, late] = [
    await passHostedPage(hospital, nurse.email),
    await passHostedPage(hospital, nurse.email),
  ];
  const answers = await Promise.all([1, 2, 3].map(() => anyone.send('POST', '/auth/session', grant)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400, 400]);
  clock.advance(AUTHORIZATION_LIFE_MS);
  await assert.rejects(anyone.post('/auth/session', late), FAILED);
});

test('a refresh whose answer was lost can be repeated, even hours later', async () => {
  const session = await signIn();
  await refresh(session);
  const second = await refreshAfter(6 * HOUR, session);
  assert.notEqual(second.refresh_token, session.refresh_token);
  assert.ok((await refreshAfter(HOUR, second)).access_token);
});

test('parallel refreshes all succeed, and the app may keep any one answer', async () => {
  let held = await signIn();
  for (const kept of [0, 5, 2]) {
    clock.advance(10 * MINUTE);
    const answers = await Promise.all(Array(6).fill(held).map(refresh));
    for (const answer of answers) assert.equal(await whoIs(answer), nurse.id);
    held = answers[kept];
  }
});

test('an old refresh token that turns up again ends its session, and no other', async () => {
  const [first, elsewhere] = [await signIn(), await signIn()];
  const third = await refreshAfter(2 * MINUTE, await refresh(first));
  await assert.rejects(refresh(first), REFUSED);
  await assert.rejects(whoIs(third), REFUSED);
  await assert.rejects(refresh(third), REFUSED);
  assert.equal(await whoIs(elsewhere), nurse.id);
  const [event] = await admin.get('/audit-events');
  assert.deepEqual([event.action, event.subject_id], ['user.token_reused', nurse.id]);
});

test('signing out, deactivation and two unused weeks each end a session', async () => {
  const leaver = await hospital.hire('Mei Tanaka');
  const [out, deactivated, unused] = [await signIn(), await signIn(leaver), await signIn()];
  await using(out).post('/auth/sign-out');
  await admin.patch(`/users/${leaver.id}`, { active: false });
  await admin.patch(`/users/${leaver.id}`, { active: true });
  for (const ended of [out, deactivated]) {
    await assert.rejects(whoIs(ended), REFUSED);
    await assert.rejects(refresh(ended), REFUSED);
  }
  await assert.rejects(refreshAfter(REFRESH_LIFE_MS, unused), REFUSED);
});

test('a database that is away signs nobody out', async (t) => {
  const session = await signIn();
  t.mock.method(hospital.log, 'error', () => {});
  const away = Object.assign(new Error('connect'), { code: 'ECONNREFUSED' });
  t.mock.method(db, 'transaction', () => Promise.reject(away), { times: 1 });
  await assert.rejects(refresh(session), { status: 503 });
  assert.equal(await whoIs(await refresh(session)), nurse.id);
});

test('a locked session can refresh and upload its queue, and needs its PIN for anything else', async () => {
  const shelf = await ward.stock(PARACETAMOL);
  const dose = { type: 'dispense', compartment_id: shelf.id, patient_id: ward.patient.id, quantity: 1 };
  const session = await signIn();
  await using(session).post('/auth/lock');
  const phone = using(await refresh(session));
  await assert.rejects(phone.operate('/transactions', dose), LOCKED);
  const saved = await phone.operate('/transactions', {
    ...dose,
    queued: true,
    occurred_at: clock().toISOString(),
  });
  assert.equal(await ward.balance(shelf), 9);
  assert.ok(!JSON.stringify(saved).includes(ward.patient.name));

  await assert.rejects(phone.post('/auth/unlock', { pin: ward.colleague.pin }), {
    status: 422,
    code: 'wrong_pin',
  });
  await assert.rejects(phone.get('/me'), LOCKED);
  assert.deepEqual(await phone.post('/auth/unlock', { pin: nurse.pin }), await phone.get('/me'));
});

test('five wrong PINs stop unlocking on that phone only', async () => {
  const [found, own] = [using(await signIn()), using(await signIn())];
  await Promise.all([found, own].map((phone) => phone.post('/auth/lock')));
  await Promise.all([1, 2, 3, 4, 5].map(() => found.send('POST', '/auth/unlock', { pin: '000001' })));
  await assert.rejects(found.post('/auth/unlock', { pin: nurse.pin }), { code: 'pin_blocked' });
  assert.equal((await own.post('/auth/unlock', { pin: nurse.pin })).id, nurse.id);
});

test('a session in use stays open, and a silent one locks by itself', async () => {
  let session = await signIn();
  for (let round = 0; round < 4; round += 1) {
    session = await refreshAfter(10 * MINUTE, session);
    assert.equal(await whoIs(session), nurse.id);
  }
  session = await refreshAfter(10 * MINUTE, await refreshAfter(10 * MINUTE, session));
  await assert.rejects(whoIs(session), LOCKED);
  await assert.rejects(whoIs(session), LOCKED);
  await using(session).post('/auth/unlock', { pin: nurse.pin });
  assert.equal(await whoIs(session), nurse.id);
  await assert.rejects(whoIs(await refreshAfter(SERVER_IDLE_MS + MINUTE, session)), LOCKED);
});

test('with no PIN to unlock it, a locked or silent session leads to a new sign-in', async () => {
  const newcomer = await hospital.hire('Leo Fontaine', { pin: null });
  const [locked, silent] = [await signIn(newcomer), await signIn(newcomer)];
  await using(locked).post('/auth/lock');
  await assert.rejects(using(locked).post('/me/pin', { pin: '482915' }), REFUSED);
  await assert.rejects(refreshAfter(SERVER_IDLE_MS + MINUTE, silent), REFUSED);
  assert.equal(await whoIs(await signIn(newcomer)), newcomer.id);
});

test('codes, tokens and typed addresses are stored only as hashes, and swept once they have expired', async () => {
  const [session, grant] = [await signIn(), await passHostedPage(hospital, nurse.email)];
  await beginSignIn(url).askForCode(nurse.email);
  const stored = JSON.stringify(await Promise.all([...SIGN_IN_TABLES, 'sessions'].map(rowsOf)));
  for (const secret of [
    session.refresh_token,
    grant.code,
    codeIn(hospital.mail.at(-1)),
    nurse.email,
    '127.0.0.1',
  ])
    assert.ok(!stored.includes(secret), secret);

  const renewed = await refreshAfter(10 * DAY, session);
  clock.advance(10 * DAY);
  await forgetExpiredSignIns(hospital.newContext());
  assert.deepEqual(
    (await Promise.all(SIGN_IN_TABLES.map(rowsOf))).map((rows) => rows.length),
    [0, 0, 1],
  );
  assert.ok((await refresh(renewed)).access_token);
});
