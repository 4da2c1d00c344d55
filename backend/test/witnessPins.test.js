import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { verify } from '@node-rs/argon2';
import { MINUTE } from '@twinlatch/rules';
import { MORPHINE, openHospital } from '../../test/support/hospital.js';
import { sql } from '../src/models/sql.js';
import { checkWitnessPin } from '../src/services/pins.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, pharmacist } = ward;
const shelf = await ward.stock(MORPHINE, 100);
afterEach(() => hospital.clock.reset());

const dose = (witness, more) => ({
  compartment_id: shelf.id,
  patient_id: ward.patient.id,
  quantity: 1,
  witness,
  ...more,
});
const guessAt = (person) => ({ user_id: person.id, pin: '000731' });
const newColleague = (options) => ward.hire('Mei Tanaka', 'nurse', options);

test("a witness can be borrowed from next door, and the ward's own people are listed first", async () => {
  const borrowed = await hospital.hire('Aaron Abel');
  const beginner = await newColleague({ pin: null });
  const listed = await nurse.get(`/witnesses?ward_id=${ward.id}`);
  assert.deepEqual([listed.at(-1).id, listed.at(-1).on_ward], [borrowed.id, false]);
  assert.equal(listed.find(({ id }) => id === beginner.id).has_pin, false);
  assert.ok(!listed.some(({ id }) => id === nurse.id));

  assert.equal((await nurse.dispense(dose(borrowed.witness))).entries[0].witness_id, borrowed.id);
  await assert.rejects(nurse.dispense(dose(guessAt(beginner))), { code: 'witness_has_no_pin' });
  await assert.rejects(nurse.dispense(dose(guessAt({ id: randomUUID() }))), { code: 'witness_inactive' });
});

test('two people may have one PIN, and only the named one signs', async () => {
  const twin = await newColleague({ pin: nurse.pin });
  assert.equal((await nurse.dispense(dose(twin.witness))).entries[0].witness_id, twin.id);
});

test('five wrong PINs stop that requester, and nobody else, for 15 minutes; the colleague is told', async () => {
  const mei = await newColleague();
  for (const left of [4, 3, 2, 1, 0])
    await assert.rejects(nurse.dispense(dose(guessAt(mei))), { status: 422, details: { tries_left: left } });
  await assert.rejects(nurse.dispense(dose(mei.witness)), { code: 'pin_blocked' });
  await assert.rejects((await hospital.signIn(nurse)).dispense(dose(mei.witness)), { code: 'pin_blocked' });
  await pharmacist.dispense(dose(mei.witness));
  await nurse.dispense(dose(pharmacist.witness));

  const { notices } = await mei.get(`/wards/${ward.id}/home`);
  assert.deepEqual(
    notices.map((notice) => [notice.kind, notice.by_user_name]),
    [['pin_blocked', 'Amara Okafor']],
  );
  hospital.clock.advance(14 * MINUTE);
  await assert.rejects(nurse.dispense(dose(mei.witness)), { code: 'pin_blocked', message: /1 min/ });
  hospital.clock.advance(MINUTE);
  await nurse.dispense(dose(mei.witness));
});

test('of 30 wrong PINs sent at once, 5 are checked', async () => {
  const mei = await newColleague();
  const sent = await Promise.allSettled(Array.from({ length: 30 }, () => nurse.dispense(dose(guessAt(mei)))));
  const answered = (code) => sent.filter(({ reason }) => reason.code === code).length;
  assert.deepEqual([answered('wrong_pin'), answered('pin_blocked')], [5, 25]);
});

test('a stopped PIN is not even hashed', async ({ mock }) => {
  const mei = await newColleague();
  const ctx = hospital.newContext({ actor: nurse });
  const matches = mock.method(ctx.pinHasher, 'matches');
  await Promise.allSettled(Array.from({ length: 30 }, () => checkWitnessPin(ctx, guessAt(mei))));
  assert.equal(matches.mock.callCount(), 5);
});

test('a wrong PIN does not use up the id, and a saved dose replays whatever became of its witness', async () => {
  const mei = await newColleague();
  const id = { client_id: randomUUID() };
  await assert.rejects(nurse.dispense(dose(guessAt(mei), { ...id, queued: true })), { code: 'wrong_pin' });
  const saved = await nurse.dispense(dose(mei.witness, id));
  await ward.admin.patch(`/users/${mei.id}`, { active: false });
  assert.deepEqual(await nurse.dispense(dose(mei.witness, id)), saved);
});

test('a PIN is 6 digits, no run or repeat, and its stored hash is no use without the pepper', async () => {
  const mei = await newColleague({ pin: null });
  for (const pin of ['12345', '1234567', 'abcdef', '123456', '654321', '111111', '121212', '123123'])
    await assert.rejects(mei.post('/me/pin', { pin }), { code: 'invalid_input' });
  await mei.post('/me/pin', { pin: '480913' });
  const { pin_hash: stored } = await hospital.db.row(sql`select pin_hash from users where id = ${mei.id}`);
  assert.match(stored, /^\$argon2id\$/);
  assert.equal(await verify(stored, '480913'), false);
});

test('changing a PIN takes the current one or a fresh sign-in', async () => {
  const mei = await newColleague();
  await assert.rejects(mei.post('/me/pin', { pin: '480913' }), { code: 'current_pin_required' });
  await assert.rejects(mei.post('/me/pin', { pin: '480913', current_pin: '000731' }), { code: 'wrong_pin' });
  await mei.post('/me/pin', { pin: '480913', current_pin: mei.pin });
  await assert.rejects(nurse.dispense(dose(mei.witness)), { code: 'wrong_pin' });

  const stale = await hospital.signIn(mei);
  hospital.clock.advance(6 * MINUTE);
  await assert.rejects(stale.post('/me/pin', { pin: '570284' }), { code: 'current_pin_required' });
  await (await hospital.signIn(mei)).post('/me/pin', { pin: '570284' });
  await nurse.dispense(dose({ user_id: mei.id, pin: '570284' }));
});

test('"Not me" opens one discrepancy, marks the entry and stops the PIN', async () => {
  const borrowed = await hospital.hire('Sofia Rossi');
  const { id } = await nurse.dispense(dose(borrowed.witness, { dose: '4' }));
  const [{ statement, requester_name: requester }] = await borrowed.get('/me/signatures');
  assert.deepEqual(
    [requester, statement[0].patient.name, statement[0].item.name, statement[0].lot, statement[0].dose],
    ['Amara Okafor', 'Elena Horvat', 'Morphine', 'LOT1', '4'],
  );

  await assert.rejects(nurse.post(`/me/signatures/${id}/disown`, {}), { status: 404 });
  await Promise.all(
    [1, 2].map(() => borrowed.post(`/me/signatures/${id}/disown`, { note: 'I was at home' })),
  );
  const open = await nurse.get(`/discrepancies?ward_id=${ward.id}&status=open`);
  assert.deepEqual(
    open.map(({ kind, difference }) => [kind, difference]),
    [['disowned', 0]],
  );
  assert.equal((await nurse.get(`/transactions/${id}`)).entries[0].signature.disowned, true);
  await assert.rejects(nurse.dispense(dose(borrowed.witness)), { code: 'witness_has_no_pin' });
});

test('after "Not me" only a new sign-in can set the next PIN', async () => {
  const mei = await newColleague();
  const { id } = await nurse.dispense(dose(mei.witness));
  await mei.post(`/me/signatures/${id}/disown`, {});

  await assert.rejects(mei.post('/me/pin', { pin: '570284' }), { code: 'sign_in_required' });
  const newSession = await hospital.signIn(mei);
  assert.equal((await newSession.post('/me/pin', { pin: '570284' })).has_pin, true);
});

test('disowning the lifting of a restriction puts it back', async () => {
  const mei = await newColleague();
  const item = await pharmacist.post('/items', MORPHINE);
  await pharmacist.patch(`/items/${item.id}`, { restricted: false, witness: mei.witness });
  const [signature] = await mei.get('/me/signatures');
  await mei.post(`/me/signatures/${signature.id}/disown`, {});
  assert.equal((await pharmacist.get(`/items/${item.id}`)).restricted, true);
});
