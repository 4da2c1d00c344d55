// Acceptance checks 1 to 6, as one story that starts with an empty database and uses only the app.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/src/models/sql.js';
import { inviteUser } from '../../backend/src/services/users.js';
import { openBrowser } from '../support/browser.js';
import { startServer } from '../support/server.js';

const NORA = { name: 'Nora Lindqvist', email: 'nora@twinlatch.test', pin: '846027' };
const JONAS = { name: 'Jonas Berg', email: 'jonas@twinlatch.test', pin: '730264' };
const NEXT_YEAR = new Date().getFullYear() + 1;

const server = await startServer();
const browser = await openBrowser(server);
after(() => server.stop());
await inviteUser(server.newContext(), { ...NORA, role: 'admin', ward_ids: [] });
const phone = await browser.phone(NORA, { timezoneId: 'America/Los_Angeles' });

const balanceOf = async (label) =>
  (await server.db.row(sql`select balance from compartments where label = ${label}`)).balance;

async function setPin(onPhone, pin) {
  await onPhone.see('Choose 6 digits');
  await onPhone.pin(pin);
  await onPhone.see('Enter them once more');
  await onPhone.pin(pin);
  await onPhone.see('Your PIN is set');
}

async function fillIn(fields) {
  for (const [label, value] of Object.entries(fields)) await phone.fill(label, value);
}

async function addCompartment(item, label) {
  await phone.tap(item);
  await fillIn({ Label: label, 'Par level': '5', 'Max level': '20' });
  await phone.tap('Save');
}

async function enterLot(lot) {
  await fillIn({ 'Lot number': lot, 'Expiry date': `03/${NEXT_YEAR}`, Quantity: '10' });
  await phone.see(`31 March ${NEXT_YEAR}`);
}

async function beginDispense(item, quantity) {
  await phone.tap('Dispense');
  await phone.tap('Elena Horvat');
  await phone.tap(item);
  await phone.fill('Quantity', quantity);
}

test('acceptance check 1: a new admin creates a ward, a unit and a compartment', async () => {
  await setPin(phone, NORA.pin);
  await phone.tap('Create a ward');
  await phone.fill('Ward name', 'Ward 4');
  await phone.tap('Create ward');
  await phone.tap('Add a storage unit');
  await phone.fill('Name', 'Main cabinet');
  await phone.tap('Save');
  await phone.tap('Add an item');
  await fillIn({ Name: 'Paracetamol', Strength: '500 mg', 'Stock unit': 'tablet' });
  await phone.tap('Save');
  await phone.tap('Give it a compartment');
  await addCompartment('Paracetamol', 'A1');
  await phone.see('4 of 5 done');
  await phone.tab('Storage');
  await phone.see('Main cabinet');
  await phone.see('1 compartment');
});

test('acceptance check 2: restocking 10 of lot A shows 10', async () => {
  await phone.tab('Home');
  await phone.tap('Put stock in');
  await enterLot('A');
  await phone.tap('Add 10 tablets');
  await phone.tap('Done');
  await phone.tab('Storage');
  await phone.tap('Main cabinet');
  await phone.see('Lot A · 10');
  await phone.see(`31 Mar ${NEXT_YEAR}`);
  assert.equal(await balanceOf('A1'), 10);
});

test('acceptance check 3: dispensing 2 shows 8, and the entry names patient and user', async () => {
  await phone.tap('Dispense');
  await phone.tap('Admit a patient');
  await fillIn({ 'Full name': 'Elena Horvat', 'Birth date': '14/3/58', MRN: '0048213' });
  await phone.tap('Admit');
  await phone.tap('Paracetamol');
  await phone.tap('More: Quantity');
  await phone.tap('Dispense');
  await phone.tap('Done');
  await phone.see('Lot A · 8');
  await phone.see(/Unlocked \d:\d\d/);

  await phone.tap('Back');
  await phone.tab('Home');
  await phone.tap('Paracetamol');
  await phone.see('MRN 0048213');
  await phone.see('Nora Lindqvist');
  assert.equal(await balanceOf('A1'), 8);
});

test('acceptance check 4: dispensing 3 of 1 is refused with a message', async () => {
  await phone.open('home');
  await beginDispense('Paracetamol', '7');
  await phone.tap('Dispense');
  await phone.tap('Done');
  await beginDispense('Paracetamol', '3');
  const [answer] = await Promise.all([phone.page.waitForResponse(/\/transactions$/), phone.tap('Dispense')]);
  assert.equal(answer.status(), 409);
  await phone.see('A1 has only 1 tablet to take');
  assert.equal(await balanceOf('A1'), 1);
});

test('acceptance checks 5 and 6: morphine is not saved alone or with her own PIN, only with a colleague’s', async () => {
  await phone.open('more');
  await phone.tap('People');
  await phone.tap('Invite');
  await fillIn({ 'Full name': JONAS.name, 'Work email': JONAS.email });
  await phone.tap('Send invitation');
  await phone.seeNo('Send invitation');
  await phone.see(JONAS.name);
  await setPin(await browser.phone(JONAS), JONAS.pin);

  await phone.open('edit-item');
  await fillIn({ Name: 'Morphine', Strength: '10 mg/mL', 'Stock unit': 'ampoule' });
  await phone.see('it starts as restricted');
  await phone.tap('Save');
  await phone.tab('Storage');
  await phone.tap('Main cabinet');
  await phone.tap('Add a compartment');
  await addCompartment('Morphine', 'A2');
  await phone.see('2 compartments');
  await phone.tap('Restock');
  await phone.tap('Morphine');
  await enterLot('MS2291');
  await phone.tap('Save alone');
  await phone.see('countersignature');

  await phone.open('home');
  await beginDispense('Morphine', '1');
  await phone.fill('Count A2', '10');
  assert.equal(await phone.page.getByRole('button', { name: 'Dispense', exact: true }).count(), 0);
  await phone.tap('Continue to witness');
  await phone.see(JONAS.name);
  assert.equal(await phone.page.getByRole('radio', { name: NORA.name }).count(), 0);
  await phone.choose(JONAS.name);
  await phone.pin(NORA.pin);
  await phone.see('That PIN is not right');
  assert.equal(await balanceOf('A2'), 10);

  await phone.pin(JONAS.pin);
  await phone.see('9 ampoules');
  const witness = await server.db.row(
    sql`select u.name from transactions t join users u on u.id = t.witness_id`,
  );
  assert.equal(witness.name, JONAS.name);
});
