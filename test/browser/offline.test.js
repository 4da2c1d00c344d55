import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@twinlatch/rules';
import { openBrowser } from '../support/browser.js';
import { phoneOn } from '../support/hands.js';
import { MORPHINE, openHospital, PARACETAMOL } from '../support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague, patient } = ward;
const nextDoor = await hospital.admin.post('/wards', { name: 'Ward 7', time_zone: 'Europe/Oslo' });
const neighbour = await hospital.hire('Kwame Mensah', { wardIds: [nextDoor.id] });
const tablets = await ward.stock(PARACETAMOL, 10);
const morphine = await ward.stock(MORPHINE, 12);

const browser = await openBrowser(hospital);
const phone = await browser.phone(neighbour, { camera: false, serviceWorkers: 'allow' });
const { page } = phone;

async function enterPinOnce({ pin }) {
  await phone.tap('Enter it');
  await phone.pin(pin);
  await phone.seeNo('Enter your PIN once');
}

await enterPinOnce(neighbour);
await phone.tap('Lock');
await phone.signIn(nurse);
await enterPinOnce(nurse);

const dispensesFrom = async (shelf) =>
  (await nurse.get(`/transactions?compartment_id=${shelf.id}`)).filter(({ type }) => type === 'dispense');
const stored = () => page.evaluate(() => JSON.stringify(localStorage));

async function fillInTablets(quantity) {
  await phone.tap('Dispense');
  await phone.tap(patient.name);
  await phone.tap('Paracetamol');
  await phone.fill('Quantity', quantity);
}

test('after five idle minutes the app locks, and her PIN brings the nurse back to her form, offline too', async () => {
  await fillInTablets('3');
  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 5 * MINUTE);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await phone.see('Amara, enter your PIN');
  await phone.seeNo(patient.name);
  await phone.pin('090807');
  await phone.see('4 tries left');
  await phone.pin(nurse.pin);
  assert.equal(await phone.valueOf('Quantity'), '3');
  await phone.tap('Dispense');
  await phone.tap('Done');
});

test('a colleague takes over offline and sees nothing of her ward, and the entry stays hers', async () => {
  await phone.tap('Lock');
  await phone.choose(neighbour.name);
  await phone.pin(neighbour.pin);
  await phone.see('Ward 7');
  await phone.tap('1 entry waiting');
  await phone.see('1 entry, which goes under their name');
  assert.doesNotMatch(await page.content(), /Horvat|Paracetamol|Ward 4/);

  await phone.setOffline(false);
  await phone.see('Everything has been sent');
  const [{ quantity, user_id: authorId }] = await dispensesFrom(tablets);
  assert.deepEqual([quantity, authorId], [3, nurse.id]);
  await phone.open('profile');
  await phone.tap('Sign out');
  await phone.tap(nurse.name);
  await phone.pin(nurse.pin);
  await phone.see('Ward 4');
  assert.ok(!(await stored()).includes(nextDoor.id));
});

test('check 12: a dispense made in airplane mode, between two restarts, is recorded once on reconnect', async () => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await phone.setOffline(true);
  await page.reload();
  await fillInTablets('2');
  await phone.tap('Dispense');
  await phone.see('5 tablets');
  await phone.tap('Done');

  await page.reload();
  await phone.tap('Offline · 1 entry waiting');
  await phone.see(patient.name);
  assert.doesNotMatch(await stored(), /Horvat|Paracetamol/);
  assert.equal(await ward.balance(tablets), 7);

  await phone.setOffline(false);
  await phone.see('Everything has been sent');
  await phone.open('');
  await phone.see('Paracetamol');
  const rows = (await dispensesFrom(tablets)).map((row) => [row.quantity, row.balance, row.user_id]);
  assert.deepEqual(rows, [
    [2, 5, nurse.id],
    [3, 7, nurse.id],
  ]);
});

test('when the answer to a restricted dispense is lost, the app finds out that it was saved and says so', async () => {
  await phone.open(`dispense?patientId=${patient.id}&compartmentId=${morphine.id}`);
  await phone.fill('Count A2', '12');
  await phone.tap('Continue to witness');
  await phone.choose(colleague.name);
  await page.route('**/transactions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.pin(colleague.pin);
  await phone.see('Try again');

  await phone.open('');
  await phone.see('That was saved');
  await phone.tap('Got it');
  await phone.seeNo('That was saved');
  assert.equal(await ward.balance(morphine), 11);
});

test('a second tab waits its turn, and can take the app over', async () => {
  const second = phoneOn(await page.context().newPage(), hospital);
  await second.open('');
  await second.tap('Use it here');
  await second.see('Ward 4');
  await phone.see('Open in another tab');
});
