import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@twinlatch/rules';
import { apiClient } from '../../dev/lib/apiClient.js';
import { LINES, spoiling } from '../support/phone.js';
import { openScene } from './scene.js';

const { hospital, ward, phoneOf, tablets, dose, dispensed, movePhoneClock } = await openScene();
const { nurse, colleague } = ward;
const neighbour = (await hospital.openWard({ name: 'Ward 7' })).nurse;
const WRONG_PIN = '090807';

const unlock = (phone, person, pin = person.pin) => phone.device.actions.unlock(person.id, pin);
const recordsOf = async (phone, part) =>
  (await phone.storage.getAllKeys()).filter((name) => name.includes(part));
/** What the server says to the token that the phone last used. */
const lastTokenOf = (phone) => {
  const { token } = phone.sent.findLast((request) => request.token);
  return async () => (await apiClient(hospital.url, token).send('GET', '/me')).status;
};

test('A queues an entry and leaves; B takes the phone; it is recorded as A’s, and B has nothing of A’s ward', async () => {
  const shelf = await tablets();
  const phone = await phoneOf(neighbour, nurse);
  const statusOfA = lastTokenOf(phone);
  const screensOfA = phone.api();
  assert.equal((await recordsOf(phone, ward.id)).length, 3);
  phone.disconnect();
  await phone.record(dose(shelf));
  await phone.device.actions.signOut();
  await unlock(phone, neighbour);
  await phone.settle();
  assert.deepEqual(
    [phone.device.reads.kept('patients', ward.id), await recordsOf(phone, ward.id)],
    [undefined, []],
  );

  await phone.reconnect();
  assert.deepEqual(
    (await dispensed(shelf)).map((row) => row.user_id),
    [nurse.id],
  );
  assert.deepEqual([Object.keys(phone.roster().people), await statusOfA()], [[neighbour.id], 401]);
  await assert.rejects(screensOfA.get('/me'), { code: 'session_locked' });
});

test('a locked session uploads its queue and can do nothing else', async () => {
  const shelf = await tablets();
  const phone = await phoneOf(nurse);
  const status = lastTokenOf(phone);
  phone.disconnect();
  await phone.record(dose(shelf));
  await phone.device.actions.lock();
  await phone.restart();
  await phone.reconnect();
  assert.deepEqual([phone.status(), await ward.balance(shelf), await status()], ['locked', 9, 423]);

  phone.disconnect();
  await unlock(phone, nurse);
  assert.equal(phone.shows(shelf), 9);
  await phone.reconnect();
  assert.deepEqual([phone.status(), await status()], ['signedIn', 200]);
});

test('an entry outlives its author’s session, holds nobody up, and goes when they sign in again', async () => {
  const shelf = await tablets();
  const phone = await phoneOf(nurse);
  phone.disconnect();
  const { id } = await phone.record(dose(shelf, 2));
  hospital.clock.advance(15 * DAY);
  await phone.reconnect();
  assert.deepEqual([phone.status(), phone.roster().notice], ['signedOut', 'ended']);

  await phone.signIn(colleague);
  await phone.record({ type: 'return', dispense_id: id, quantity: 1 }, { dispense: phone.dispenses()[0] });
  assert.ok((await phone.record(dose(shelf))).data);
  await phone.device.actions.lock();
  await phone.signIn(nurse);
  assert.deepEqual(
    (await dispensed(shelf)).map((row) => row.user_id),
    [colleague.id, nurse.id],
  );
  assert.equal(await ward.balance(shelf), 8);
});

test('a pharmacist can report the entries of someone who will never sign in again, unless they were saved', async () => {
  const shelf = await tablets();
  const mei = await ward.hire('Mei Tanaka', 'nurse');
  const phone = await phoneOf(mei);
  phone.line = LINES.losesAnswer;
  const entries = [await phone.record(dose(shelf, 1)), await phone.record(dose(shelf, 2))];
  await ward.admin.patch(`/users/${mei.id}`, { active: false });
  await phone.reconnect();
  await phone.signIn(ward.pharmacist);

  const report = ({ id }) => phone.device.queue.report(id, phone.api(), `Unsent ${id}`);
  await report(entries[0]);
  phone.line = spoiling('/discrepancies', LINES.losesAnswer);
  await assert.rejects(report(entries[1]), { reason: 'timeout' });
  await phone.reconnect();
  await report(entries[1]);
  const raised = await nurse.get(`/discrepancies?ward_id=${ward.id}`);
  assert.deepEqual([raised.map((one) => one.report), phone.waiting()], [[`Unsent ${entries[1].id}`], []]);
});

test('someone with no PIN does not strand their entries by locking', async () => {
  const shelf = await tablets();
  const phone = await phoneOf(await ward.hire('Mei Tanaka', 'nurse', { pin: null }));
  phone.disconnect();
  for (const quantity of [1, 2, 3]) await phone.record(dose(shelf, quantity));
  await phone.device.actions.lock();
  await phone.reconnect();
  assert.equal(await ward.balance(shelf), 4);
});

test('parallel calls with an expired token share one refresh', async () => {
  const phone = await phoneOf(nurse);
  for (const minutes of [8, 8]) {
    hospital.clock.advance(minutes * MINUTE);
    await Promise.all([1, 2, 3].map(() => phone.api().get('/me')));
  }
  assert.equal(phone.sent.filter(({ path }) => path === '/auth/refresh').length, 1);
});

for (const [minutes, status] of [
  [4, 'signedIn'],
  [5, 'locked'],
]) {
  for (const how of ['wake', 'restart']) {
    test(`after ${minutes} idle minutes and a ${how} the app is ${status}`, async (t) => {
      const phone = await phoneOf(nurse);
      movePhoneClock(t, minutes * MINUTE, { passes: true });
      await phone[how]();
      assert.equal(phone.status(), status);
    });
  }
}

test('offline a PIN has five tries, which a restart does not give back', async () => {
  const phone = await phoneOf(nurse);
  phone.disconnect();
  await phone.device.actions.lock();
  for (const left of [4, 3, 2, 1, 0]) {
    await assert.rejects(unlock(phone, nurse, WRONG_PIN), { details: { tries_left: left } });
    await phone.restart();
  }
  await assert.rejects(unlock(phone, nurse), { code: 'pin_needs_connection' });
  await phone.reconnect();
  await unlock(phone, nurse);
  assert.equal(phone.status(), 'signedIn');
});

test('the offline check lasts 12 hours from the server’s last word, and is then erased', async (t) => {
  const phone = await phoneOf(nurse);
  phone.disconnect();
  await phone.device.actions.lock();
  movePhoneClock(t, 12 * HOUR + MINUTE, { passes: true });
  await phone.settle();
  assert.ok(!(await phone.secrets.getAllKeys()).some((name) => name.includes('.pin.')));
  await assert.rejects(unlock(phone, nurse), { code: 'pin_needs_connection' });
});

test('a takeover falls back to the offline PIN check when requests hang', async () => {
  const phone = await phoneOf(colleague, nurse);
  phone.line = LINES.hangs;
  await phone.device.actions.lock();
  await unlock(phone, colleague);
  assert.deepEqual([phone.status(), phone.roster().activeId], ['signedIn', colleague.id]);
});

test('a PIN that was changed elsewhere stops working here as soon as the server can be asked', async () => {
  const mei = await ward.hire('Mei Tanaka', 'nurse');
  const phone = await phoneOf(mei);
  phone.disconnect();
  await phone.device.actions.lock();
  await mei.post('/me/pin', { pin: '360914', current_pin: mei.pin });
  await unlock(phone, mei);
  await phone.reconnect();
  assert.deepEqual([phone.status(), phone.roster().notice], ['locked', 'pinAgain']);
  phone.disconnect();
  await assert.rejects(unlock(phone, mei), { code: 'pin_needs_connection' });
});

test('someone taken off a ward loses its kept patients, and someone deactivated is signed out', async () => {
  const mei = await ward.hire('Mei Tanaka', 'nurse');
  const phone = await phoneOf(mei);
  await ward.admin.patch(`/users/${mei.id}`, { ward_ids: [] });
  await phone.settle();
  assert.deepEqual(await recordsOf(phone, ward.id), []);
  await ward.admin.patch(`/users/${mei.id}`, { active: false });
  await phone.settle();
  assert.deepEqual(
    [phone.status(), await phone.secrets.getAllKeys()],
    ['signedOut', ['twinlatch.storage-key']],
  );
});
