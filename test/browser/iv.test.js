import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { HOUR } from '@twinlatch/rules';
import { openBrowser } from '../support/browser.js';
import { MORPHINE, openHospital } from '../support/hospital.js';
import { additive, CEFUROXIME, openIvWard } from '../support/iv.js';

const hospital = await openHospital();
const ward = await openIvWard(hospital);
const { nurse, colleague, patient: elena } = ward;
const tomas = await ward.admit({ name: 'Tomas Lind', mrn: '0051177', birth_date: '1971-09-02' });
const vials = await ward.stock(CEFUROXIME, [{ lot: 'CX51', quantity: 20 }]);
await ward.stock(MORPHINE, [
  { lot: 'OLD', expiry: ward.day(90), quantity: 1 },
  { lot: 'NEW', quantity: 9 },
]);

const lapsed = {
  prepared_at: ward.inHours(-72),
  expires_at: ward.inHours(-1),
  patient_id: (await ward.admit({ name: 'Priya Nair' })).id,
};
hospital.clock.advance(-71 * HOUR);
const [waiting, running] = [await ward.prepare(lapsed), await ward.start(await ward.prepare(lapsed))];
hospital.clock.reset();

const browser = await openBrowser(hospital);
const phone = await browser.phone(ward.pharmacist);

const latestBag = async () => (await nurse.get(`/iv?ward_id=${ward.id}`))[0];
const buttons = () => phone.page.getByRole('button').filter({ visible: true });

async function download(button) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return readFile(await file.path(), 'utf8');
}

async function beginBag(patient, drug, dose) {
  await phone.tab('IV');
  await phone.tap('New bag');
  await phone.tap(patient.name);
  await phone.tap('Sodium chloride');
  await phone.tap('Add an additive');
  await phone.tap(drug);
  await phone.fill('Dose in the bag', dose);
  await phone.choose('12 h');
}

async function witnessWaste() {
  await phone.tap('Continue to witness');
  await phone.choose(colleague.name);
  await phone.tap('Yes, I saw it');
  await phone.pin(colleague.pin);
}

test("check 9: a new bag's label scans back, and another patient's wristband is a stop with no way past", async () => {
  await beginBag(elena, 'Cefuroxime', '1500');
  await phone.see('Take 2 vials of lot CX51');
  await phone.tap('Register the bag');
  const label = await phone.page.getByRole('img', { name: 'QR code' }).screenshot();
  assert.match(await download('Share as PDF'), /^%PDF/);
  await phone.tap('Done');
  const bag = await latestBag();

  await browser.showCamera(label);
  await phone.tap('Start a bag');
  await phone.see('Bag for Elena Horvat');
  await browser.showCamera({ bcid: 'code128', text: tomas.wristband_code });
  await phone.see('It was made for another patient.');
  await phone.see('Tomas Lind');
  assert.equal(await buttons().count(), 2);
  assert.equal((await ward.read(bag)).status, 'prepared');

  await browser.showCamera(label);
  await phone.tap('Scan again');
  await phone.fill('Wristband code', elena.wristband_code);
  await browser.showCamera();
  await phone.tap('Check this code');
  await phone.see('Label and wristband match');
  await phone.tap('Start the bag');
  await phone.tap(/Elena Horvat.*Running for/);
  await phone.see('Near miss');
  await phone.see('Label scanned, wristband typed');
});

test('check 10: after two bags use a lot, its trace lists both patients', async () => {
  await phone.tap('Make another');
  await phone.tap('Change the patient');
  await phone.tap('Tomas Lind');
  await phone.tap('Register the bag');
  await phone.see('Bag registered');
  assert.equal(await ward.balance(vials), 16);

  await phone.open('trace');
  await phone.fill('Lot number', 'cx51');
  for (const words of ['2 patients', 'Elena Horvat', 'Tomas Lind', '16 vials']) await phone.see(words);
  assert.match(await download('Export as CSV'), /Tomas Lind.*Elena Horvat/s);
});

test('a recall flags the running bag on Home and stops the waiting one, until it is lifted', async () => {
  await phone.tap('Recall this lot');
  await phone.choose('Recalled by the maker');
  await phone.tap('Put on hold');
  await phone.see('Lift the hold');
  await phone.open('');
  await phone.see('A recalled lot is running');
  await phone.tap('Start IV');
  await phone.fill('Label code', (await latestBag()).label_code.toLowerCase());
  await phone.tap('Check this code');
  await phone.see('It contains a lot that has been recalled.');

  await phone.open('trace');
  await phone.tap('Lot CX51');
  await phone.tap('Lift the hold');
  await phone.choose('Cleared for use');
  await phone.tap('Lift it');
  await phone.see('Recall this lot');
});

test('a morphine bag from two lots is counted and witnessed, and what is left at its stop is witnessed waste', async () => {
  await phone.open('');
  await beginBag(tomas, 'Morphine', '16');
  await phone.tick('The other 4 mg');
  await phone.fill('Count', '10');
  await witnessWaste();
  await phone.see('Bag registered');
  await phone.see('Morphine 16 mg');
  const bag = await ward.start(await latestBag());

  await phone.open(`bag?id=${bag.id}`);
  await phone.tap('Stop this bag');
  await phone.choose('Some is left');
  await phone.tap('Record the stop');
  await phone.fill('Left in the bag', '25');
  await phone.see('To be wasted: Morphine 4 mg');
  await witnessWaste();
  await phone.see('25 mL of 100 mL was left');
  const dispenses = await Promise.all(
    bag.additives.map((part) => nurse.get(`/dispenses/${part.dispense_id}`)),
  );
  assert.deepEqual(
    dispenses.map(({ account }) => `${account.given} + ${account.wasted}`),
    ['7.5 + 2.5', '4.5 + 5.5'],
  );
});

test('a vial already dispensed is asked about and not taken twice, and a lost line loses nothing', async () => {
  await nurse.dispense({ compartment_id: vials.id, patient_id: elena.id, quantity: 1 });
  await phone.open('');
  await beginBag(elena, 'Cefuroxime', '500');
  await phone.tap('Register the bag');
  await phone.see('Choose where it comes from.');
  await phone.choose('Dispensed');

  await phone.setOffline(true);
  await phone.see('Registering a bag needs a connection');
  await phone.setOffline(false);
  await phone.tap('Register the bag');
  await phone.see('Bag registered');
  const [{ dose, linked }] = (await latestBag()).additives;
  assert.deepEqual([dose, linked, await ward.balance(vials)], ['500', true, 15]);
});

test('a bag that a colleague starts after the match is stopped at the last tap', async () => {
  const bag = await ward.prepare({ additives: [additive(vials, '750')] });
  await phone.open('start-bag');
  await phone.see('Scan the bag');
  await phone.scan(bag.label_code);
  await phone.scan(elena.wristband_code);
  await phone.see('Label and wristband match');
  await ward.start(bag);
  await phone.tap('Start the bag');
  await phone.see('It has already been hung.');
});

test('an expired bag can only be discarded, and one that expired while running is stopped at its real time', async () => {
  await phone.open(`bag?id=${waiting.id}`);
  await phone.see('This bag has expired');
  await phone.seeNo('Scan to start');
  await phone.tap('Discard');
  await phone.choose('Expired');
  await phone.tap('Discard the bag');
  await phone.see('Bag discarded');

  await phone.open(`bag?id=${running.id}`);
  await phone.tap('Stop this bag');
  await phone.choose('Earlier');
  await phone.choose('Yesterday');
  await phone.fill('Time', '12:30');
  await phone.tap('Record the stop');
  await phone.see('Yesterday, 12:30');
});
