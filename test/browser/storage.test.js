import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compartmentCode, formatDay } from '@twinlatch/rules';
import { openBrowser } from '../support/browser.js';
import { MORPHINE, openHospital, PARACETAMOL } from '../support/hospital.js';

const hospital = await openHospital();
const browser = await openBrowser(hospital);
const [ward, nextDoor] = [await hospital.openWard(), await hospital.openWard({ name: 'Ward 7' })];
const { pharmacist, colleague } = ward;

const [BOX, AMPOULE, STRANGER] = ['09521234500018', '09528765401234', '19521234500015'];
const tablets = await ward.stock({ ...PARACETAMOL, barcodes: [{ barcode: BOX, pack_size: 28 }] }, 0, {
  max_level: 200,
});
const morphine = await ward.stock({ ...MORPHINE, barcode: AMPOULE });
const phone = await browser.phone(pharmacist);

const expiry = ward.day(500);
const lotCode = (lot) => `17${expiry.slice(2).replaceAll('-', '')}10${lot}`;
const lotOn = async (shelf, number) => (await ward.look(shelf)).lots.find(({ lot }) => lot === number);

async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) await phone.fill(label, text);
}

async function tap(...names) {
  for (const name of names) await phone.tap(name);
}

test('two scanned boxes of 28 are 56 tablets, and their lot with another expiry is refused with both dates', async () => {
  await browser.showCamera({
    bcid: 'gs1datamatrix',
    text: `(01)${BOX}(17)${lotCode('').slice(2, 8)}(10)K12`,
  });
  await phone.tab('Storage');
  await tap('Restock', 'More: Boxes');
  await phone.see('2 × 28 = 56 tablets');
  await browser.showCamera();
  await tap('Add 56 tablets', 'Restock more');
  const { quantity, expiry: recorded } = await lotOn(tablets, 'K12');
  assert.deepEqual([quantity, recorded], [56, expiry]);

  await phone.scan(compartmentCode(tablets));
  await fill({ 'Lot number': 'k12', 'Expiry date': ward.day(600), Quantity: '1000' });
  await tap('Add 1000 tablets', 'Yes, save it');
  await phone.see(`${formatDay(expiry)}, but you entered expiry ${formatDay(ward.day(600))}`);
  await tap('Back', 'Leave');
  assert.equal(await ward.balance(tablets), 56);
});

test('offline, a two-code pack is restocked as found and shown as waiting, and restricted stock waits for a line', async () => {
  await phone.setOffline(true);
  await tap('Restock', /^A2.*Morphine/);
  await phone.see('This needs a connection');
  await tap('Back');
  await phone.scan(`01${BOX}`);
  await phone.see("Scan the pack's lot code");
  await phone.scan(`01${AMPOULE}`);
  await phone.see('That pack is Morphine 10 mg/mL');
  await phone.scan(lotCode('T2'));
  await phone.tick('Found on the shelf');
  await tap('Add 28 tablets', 'Done', /^Drug cabinet/);
  await phone.see('Waiting to be sent');

  await phone.setOffline(false);
  await phone.seeNo('Waiting to be sent');
  const [entry] = await pharmacist.get(`/transactions?compartment_id=${tablets.id}`);
  assert.deepEqual([entry.lot, entry.balance, entry.reason], ['T2', 84, 'Found on the shelf']);
});

test('an unknown barcode is linked on the spot, and restricted stock comes in with a witness or awaits one', async () => {
  await tap('Restock');
  await phone.see('What is going in?');
  await phone.scan(`01${STRANGER}${lotCode('M7')}`);
  await tap(/^A2.*Morphine/, 'Link it');
  await phone.fill('Pack size', '5');
  await tap('Link');
  await phone.see('1 × 5 = 5 ampoules');
  await tap('With a witness');
  await phone.choose('Jonas Berg');
  await phone.pin(colleague.pin);
  await tap('Restock more');

  await phone.scan(`01${STRANGER}${lotCode('M700')}21SERIAL99`);
  await phone.choose(/^M700 ·/);
  await tap('Save alone');
  await phone.see("waits for a colleague's countersignature");
  const entries = await pharmacist.get(`/transactions?compartment_id=${morphine.id}&limit=2`);
  assert.deepEqual(
    entries.map(({ lot, quantity, signature }) => `${lot} ${quantity} ${signature.status}`),
    ['M700 5 awaiting', 'M7 5 signed'],
  );
  await tap('Done');
});

test("a unit counts down after a colleague's dispense, shares its labels, and lets a lot be mended", async () => {
  await colleague.dispense({ compartment_id: tablets.id, patient_id: ward.patient.id, quantity: 1 });
  await tap('QR labels');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), tap('Share PDF')]);
  assert.equal(download.suggestedFilename(), 'Drug cabinet labels.pdf');
  await tap('Back');
  await phone.see(/Unlocked 0:\d\d/);

  await phone.choose('Restricted');
  await phone.seeNo('Paracetamol');
  await tap(/^A2.*Morphine/, /^Lot M700/, 'Mend the number or expiry');
  await phone.fill('Lot number', 'M070');
  await phone.choose('Mistyped');
  await tap('Save');
  await phone.see('Lot mended');
  assert.equal((await lotOn(morphine, 'M070')).quantity, 5);
  await tap('Back', 'Back');
});

test('a new unit gets a compartment for a new liquid, which starts as restricted, and is archived and restored', async () => {
  await tap('Add a unit', 'Save');
  await phone.see('This is required.');
  await phone.fill('Name', 'Fridge');
  await tap('Save', /^Fridge/, 'Add a compartment', 'Add an item');
  await fill({ Strength: '1 mg/mL', Name: 'Methadone' });
  await phone.see('starts as restricted');
  await phone.choose('Multi-dose liquid');
  await phone.fill('One mL holds', '1');
  await tap('Add a barcode');
  await phone.scan('95212340');
  await phone.fill('Pack size', '100');
  await tap('Done', 'Save', /^Methadone/);
  await fill({ 'Par level': '50', 'Max level': '20,5' });
  await tap('Save');
  await phone.see('Max cannot be below par.');
  await phone.fill('Max level', '200');
  await tap('Save');
  await phone.see('par 50, max 200');

  const [item] = await pharmacist.get('/items?q=methadone');
  assert.deepEqual(
    [item.restricted, item.unit, item.dose_per_unit, item.barcodes[0].pack_size],
    [true, '0.1 mL', '0.1', 1000],
  );
  await tap('Edit unit', 'Archive this unit', 'Archive', 'Restore Fridge');
  await phone.see('Fridge is back in use');
});

test('lifting a restriction takes a witness, and an item can be deactivated', async () => {
  await phone.tab('More');
  await tap(/catalog/i, /^Methadone/);
  await phone.tick('Restricted');
  await tap('Continue to witness');
  await phone.choose('Jonas Berg');
  await phone.pin(colleague.pin);
  await tap(/^Methadone/, 'Deactivate this item', 'Deactivate');
  await phone.choose('Deactivated');
  await phone.see(/^Methadone 1.mg\/mL$/);
  const [item] = await pharmacist.get('/items?q=methadone');
  assert.deepEqual([item.restricted, item.active], [false, false]);
  await tap('Back');
});

test('an emergency patient is admitted in one tap, completed, discharged, admitted again and moved', async () => {
  await tap(
    /^Patients/,
    'Admit a patient',
    'Emergency admission',
    /Unknown patient/,
    /^Complete the details/,
  );
  await fill({ 'Full name': 'Elena Horvat', 'Birth date': '2/9/71', MRN: '0051177', Allergies: 'latex' });
  await phone.see('2 September 1971');
  await tap('Save');
  await phone.see('Another patient here has this name');
  await phone.see('EMG-00001');

  await tap('Discharge');
  await phone.see('Discharge Elena Horvat?');
  await tap('Discharge');
  await phone.choose('Discharged');
  await tap(/0051177/, 'Admit again', 'Move');
  await phone.choose('Ward 7');
  await tap('Move');
  await phone.see('moved to Ward 7');
  const [moved] = await nextDoor.nurse.get(`/patients?ward_id=${nextDoor.id}&q=0051177`);
  assert.deepEqual(
    [moved.birth_date, moved.allergies, moved.wristband_code],
    ['1971-09-02', 'latex', 'EMG-00001'],
  );
});

test("Home's tiles list what is low and what has expired, and lead to the remedy", async () => {
  await ward.stock({ ...PARACETAMOL, name: 'Ondansetron' }, [
    { lot: 'OLD', expiry: ward.day(-1), quantity: 10 },
  ]);
  await phone.open('home');
  await tap('Expiring soon: 1', 'Waste Ondansetron');
  await phone.page.waitForURL(/stockLotId=/);
  await tap('Back', 'Back', /^Low stock/);
  await phone.see('10 tablets cannot be used');
  await tap('Order what is low');
  await phone.see('Create order');
});
