import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { compartmentCode } from '@twinlatch/rules';
import { openBrowser } from '../support/browser.js';
import { MORPHINE, openHospital, ORAL_MORPHINE, PARACETAMOL } from '../support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague } = ward;
const GTINS = { tablets: '09521234500018', morphine: '09528765401234', unknown: '00614141007349' };

// This MRN is also a valid EAN-8.
const patient = await ward.admit({ name: 'Zoë Müller', mrn: '40048215', allergies: 'penicillin (rash)' });
const tablets = await ward.stock({ ...PARACETAMOL, barcode: GTINS.tablets }, [
  { lot: 'EARLY', expiry: ward.day(100), quantity: 10 },
  { lot: 'TWIN', expiry: ward.day(100), quantity: 10 },
  { lot: 'LATE', expiry: ward.day(300), quantity: 10 },
]);
const morphine = await ward.stock({ ...MORPHINE, barcode: GTINS.morphine }, 12);
await ward.stock(ORAL_MORPHINE, 1000);

const browser = await openBrowser(hospital);
const phone = await browser.phone(nurse);
beforeEach(() => browser.showCamera());

const gs1Day = (days) => ward.day(days).slice(2).replace(/-/g, '');
const typedPack = (gtin, lot, days) => `01${gtin}10${lot}\u001d17${gs1Day(days)}`;
const printedPack = (gtin, lot, days) => ({
  bcid: 'gs1datamatrix',
  text: `(01)${gtin}(10)${lot}(17)${gs1Day(days)}`,
});

async function latest(shelf) {
  const [entry] = await nurse.get(`/transactions?compartment_id=${shelf.id}`);
  return entry;
}

async function scanWristbandFromHome() {
  await phone.open('home');
  phone.taps = 0;
  await phone.tap('Dispense');
  await browser.showCamera({ bcid: 'code128', text: patient.mrn });
  await phone.see('What do you need?');
}

test('an ordinary dispense is 2 scans and 2 taps, and a further item 1 scan and 2 taps', async () => {
  await scanWristbandFromHome();
  await browser.showCamera(printedPack(GTINS.tablets, 'TWIN', 100));
  await phone.see('Take lot TWIN');
  await phone.see('penicillin (rash)');
  await browser.showCamera();
  await phone.tap('Dispense');
  await phone.see('Drug cabinet unlocked');
  assert.equal(phone.taps, 2);
  const { lot, patient_id: patientId, balance } = await latest(tablets);
  assert.deepEqual([lot, patientId, balance], ['TWIN', patient.id, 29]);

  await phone.tap('Add an item');
  await browser.showCamera({ bcid: 'qrcode', text: compartmentCode(tablets) });
  await phone.see('(1 tablet) by Amara Okafor');
  await phone.tap('Dispense');
  await phone.see('28 tablets');
  assert.equal(phone.taps, 4);
});

test('a restricted dispense is 2 scans, 3 taps, the count and the PIN', async () => {
  await scanWristbandFromHome();
  await browser.showCamera(printedPack(GTINS.morphine, 'LOT1', 400));
  await phone.see('Do not confuse with Morphine 10 mg/5 mL');
  await phone.fill('Count A2', '12');
  await phone.tap('Continue to witness');
  await phone.choose('Jonas Berg');
  await phone.pin(colleague.pin);
  await phone.see('11 ampoules');
  assert.equal(phone.taps, 3);
  const { witness_id: witnessId, counted, dose } = await latest(morphine);
  assert.deepEqual([witnessId, counted, dose], [colleague.id, 12, '10']);
});

test('with a scanner that types, each wrong code gets its own message and an expired pack is stopped', async () => {
  const stranger = (await hospital.openWard()).patient;
  await phone.open('dispense');
  await phone.see('Zoë Müller');
  const says = async (code, message) => {
    await phone.scan(code);
    await phone.see(message);
  };
  await says(
    typedPack(GTINS.tablets, 'EARLY', 100),
    "That is a pack's barcode. Scan the patient's wristband.",
  );
  await says('MRN9999999', 'No patient here has that wristband');
  await says(stranger.mrn, 'a patient on another ward');
  await says(patient.mrn, 'What do you need?');
  await says(patient.mrn, 'That is a wristband. Scan the pack.');
  await says(GTINS.unknown, 'not in the catalog');
  await says(`01${GTINS.tablets}17281301`, 'damaged or was misread');
  await says(typedPack(GTINS.tablets, 'OLD', -1), 'This pack expired on');
  await says(typedPack(GTINS.tablets, 'NOWHERE', 100), 'The record shows no lot NOWHERE in A1');
});

test('a later lot is kept only by reporting every earlier one, and the record names the lot that was given', async () => {
  await phone.open(`dispense?patientId=${patient.id}`);
  await phone.see('Paracetamol');
  await phone.scan(typedPack(GTINS.tablets, 'LATE', 300));
  await phone.see('Use lot EARLY first');
  await phone.choose('They are all damaged');
  await phone.see('A discrepancy opens for each of lots EARLY, TWIN');
  await phone.tap('Dispense');
  await phone.see('Dispensed by');
  assert.equal((await latest(tablets)).lot, 'LATE');
  const open = await nurse.get(`/discrepancies?ward_id=${ward.id}&status=open`);
  assert.deepEqual(
    open.map(({ kind }) => kind),
    ['skipped_lot', 'skipped_lot'],
  );
});

test('with the camera denied the app says how to allow it, and search does the job without picking', async () => {
  const denied = await browser.phone(colleague, { camera: false });
  await denied.tap('Dispense');
  await denied.see('The camera is not allowed');
  await denied.fill('Name or MRN', 'MULLER zoe');
  await denied.seeNo('Elena Horvat');
  await denied.page.keyboard.press('Enter');
  await denied.tap('Zoë Müller');
  await denied.fill('Item or compartment', '500mg para');
  await denied.seeNo('Morphine');
  await denied.tap('Paracetamol');
  await denied.tap('Dispense');
  await denied.see('Dispensed by');
  const { user_id: userId, patient_id: patientId } = await latest(tablets);
  assert.deepEqual([userId, patientId], [colleague.id, patient.id]);
});

test('a pack that two units hold is taken from the unit that the nurse used last', async () => {
  const cart = await ward.pharmacist.post(`/wards/${ward.id}/units`, {
    name: 'Night cart',
    type: 'med_cart',
  });
  const drawer = await ward.stock(tablets.item, 10, { unitId: cart.id, label: 'D1' });

  await phone.open(`dispense?patientId=${patient.id}&compartmentId=${drawer.id}`);
  await phone.tap('Dispense');
  await phone.tap('Add an item');
  await phone.see('Night cart');
  await phone.scan(GTINS.tablets);
  await phone.tap('Dispense');
  await phone.see('Add an item');
  assert.equal(await ward.balance(drawer), 8);
});

test('an emergency admission goes straight on to choosing the item for that patient', async () => {
  await phone.open('dispense');
  await phone.tap('Admit a patient');
  await phone.tap('Emergency admission');
  await phone.see('What do you need?');
  await phone.see('Dispense · Unknown patient EMG-');
});
