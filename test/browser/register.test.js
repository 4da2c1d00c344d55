import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY } from '@twinlatch/rules';
import { sql } from '../../backend/src/models/sql.js';
import { behindTheServer } from '../support/ledgers.js';
import { writeRegister } from '../support/registerStory.js';
import { openBrowser } from '../support/browser.js';
import { MORPHINE, openHospital, ORAL_MORPHINE, PARACETAMOL } from '../support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague } = ward;
const book = await writeRegister(hospital, ward);
const oxycodone = await ward.stock({ ...MORPHINE, name: 'oxyCODONE' }, 20);
const bottle = await ward.stock({ ...ORAL_MORPHINE, name: 'Methadone' }, 1000);
const tablets = await ward.stock(PARACETAMOL, [
  { quantity: 30 },
  { lot: 'OLD', expiry: ward.day(-9), quantity: 4 },
]);

const browser = await openBrowser(hospital);
const phone = await browser.phone(nurse, { camera: false });

const createDispense = (shelf, fields) =>
  nurse.dispense({
    compartment_id: shelf.id,
    patient_id: ward.patient.id,
    quantity: 1,
    witness: shelf.item.restricted ? colleague.witness : null,
    ...fields,
  });

async function getLatestEntryFields(shelf, ...fields) {
  const [entry] = await nurse.get(`/transactions?compartment_id=${shelf.id}&limit=1`);
  return fields.map((field) => entry[field]);
}

async function signAsWitness({ destroyed } = {}) {
  await phone.tap('Continue to witness');
  await phone.choose('Jonas Berg');
  if (destroyed) await phone.tap('Yes, I saw it');
  await phone.pin(colleague.pin);
}

test("a discharged patient's open dose is wasted from Home with nothing typed", async () => {
  const patient = await ward.admit({ name: 'Samuel Osei' });
  await createDispense(oxycodone, { patient_id: patient.id, dose: '4' });
  await nurse.patch(`/patients/${patient.id}`, { discharged: true });

  await phone.tap(/\d open dose/);
  await phone.tap(/Samuel Osei.*6 mg open/);
  await signAsWitness({ destroyed: true });
  await phone.see('6 mg of oxyCODONE 10 mg/mL wasted');
  await phone.seeNo('6 mg open');
  assert.deepEqual(await getLatestEntryFields(oxycodone, 'type', 'dose', 'reason', 'witness_id'), [
    'waste',
    '6',
    'Rest of a part dose',
    colleague.id,
  ]);
});

test('a poured dose is wasted in mL, only once it is confirmed as not given, and can be entered late', async () => {
  const { id } = await createDispense(bottle, {
    quantity: 25,
    late: true,
    occurred_at: new Date(Date.now() - 3 * DAY).toISOString(),
  });
  await phone.open(`unused?dispenseId=${id}`);
  assert.equal(await phone.valueOf('Amount to waste'), '2.5');
  await phone.fill('Amount to waste', '3');
  await phone.see('more than the 5 mg still out');
  await phone.fill('Amount to waste', '0,5');
  await phone.choose('Dropped or spilt');
  await phone.tap('Continue to witness');
  await phone.see('Confirm this to go on');

  await phone.tick(/Only 4.mg was given/);
  await phone.tap('Entering this late');
  await phone.choose('Yesterday');
  await phone.fill('Time', '12:30');
  await signAsWitness({ destroyed: true });
  await phone.see('0.5 mL of Methadone');
  assert.deepEqual(await getLatestEntryFields(bottle, 'dose', 'not_given', 'late'), ['1', true, true]);
});

test('a sealed ampoule that is returned alone keeps its dose open until it is countersigned', async () => {
  await createDispense(oxycodone, { quantity: 2, dose: '10' });
  await phone.open('return-waste');
  await phone.choose('By patient');
  await phone.tap('Elena Horvat');
  await phone.tap('10 mg open');
  await phone.tap('Save alone');
  await phone.see('Return not countersigned');
  assert.deepEqual(await getLatestEntryFields(oxycodone, 'type', 'quantity', 'witness_id'), [
    'return',
    1,
    null,
  ]);
});

test('offline, waste says at once that it needs a connection, and a return is queued and sent once', async () => {
  await createDispense(tablets, { quantity: 2 });
  await phone.open('return-waste');
  await phone.fill('Patient or medicine', 'para horvat');
  await phone.tap('Paracetamol');
  await phone.setOffline(true);
  await phone.choose('Waste');
  await phone.see('Waste needs a connection');

  await phone.choose('Return');
  await phone.fill('Amount to return', '3');
  await phone.see('Only 2 tablets are still out');
  await phone.fill('Amount to return', '1');
  await phone.choose('Patient refused');
  await phone.tap('Return to stock');
  await phone.see(/^Waiting to be sent$/);
  assert.equal(await ward.balance(tablets), 32);

  await phone.setOffline(false);
  await phone.seeNo(/^Waiting to be sent$/);
  assert.deepEqual(await getLatestEntryFields(tablets, 'type', 'queued', 'balance'), ['return', true, 33]);
});

test('waste from the shelf offers the expired lot, whole, with its reason', async () => {
  await phone.open('return-waste');
  await phone.choose('From the shelf');
  await phone.tap('Paracetamol');
  await phone.tap('Record the waste');
  await phone.see('4 tablets of Paracetamol 500 mg wasted');
  assert.deepEqual(await getLatestEntryFields(tablets, 'lot', 'delta', 'reason'), ['OLD', -4, 'Expired']);
});

test("a nurse corrects their own restricted entry with a witness, and not a colleague's", async () => {
  const before = await ward.balance(oxycodone);
  await colleague.restock({ compartment_id: tablets.id, quantity: 5, lot: 'N', expiry: ward.day(99) });
  await createDispense(oxycodone);
  await phone.open('activity');
  await phone.tap(/Paracetamol.*Restocked/);
  await phone.see('ask a pharmacist');
  await phone.seeNo('Correct this entry');
  await phone.tap('Back');

  await phone.tap('oxyCODONE');
  await phone.tap('Correct this entry');
  await phone.choose('Wrong patient');
  await signAsWitness();
  await phone.tap('This entry was corrected');
  await phone.see('This undoes an earlier entry');
  assert.deepEqual(await getLatestEntryFields(oxycodone, 'type', 'reason', 'balance'), [
    'reversal',
    'Wrong patient',
    before,
  ]);
});

test('a dose corrected for its patient is entered again with its amount, and without a count', async () => {
  const rightPatient = await ward.admit({ name: 'Priya Nair' });
  const { id } = await createDispense(oxycodone, { quantity: 2, dose: '15' });
  await nurse.operate(`/transactions/${id}/reverse`, { reason: 'Wrong patient', witness: colleague.witness });

  await phone.open(`entry?id=${id}`);
  await phone.tap('Enter it again');
  await phone.tap('Priya Nair');
  await signAsWitness();
  await phone.see('Add an item');
  assert.deepEqual(await getLatestEntryFields(oxycodone, 'patient_id', 'quantity', 'dose', 'counted'), [
    rightPatient.id,
    2,
    '15',
    null,
  ]);
});

test('the register shows doses, counts and signers, exports what is filtered, and reports a changed row', async () => {
  await phone.open('registers');
  await phone.tap('Morphine');
  for (const words of [
    'Record intact',
    '4 mg given, 6 mg wasted',
    '7.5 mg open',
    'Handover count',
    'A. Okafor, witness J. Berg',
  ])
    await phone.see(words);

  await phone.tick('Patient');
  await phone.tap(/Ελένη.*MRN/);
  await phone.seeNo('Elena Horvat');
  await phone.tap('Export the register');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('CSV')]);
  const csv = await readFile(await download.path(), 'utf8');
  assert.deepEqual([csv.includes(book.other.name), csv.includes('Horvat')], [true, false]);

  await phone.tick('Dates');
  await phone.choose('Today');
  await phone.tap('Show all entries');
  await phone.see('Elena Horvat');

  await behindTheServer(
    hospital.db,
    sql`update transactions set dose = 10 where compartment_id = ${book.shelf.id} and seq = 4`,
  );
  await phone.page.reload();
  await phone.see('Entry 4 has been changed');
  await phone.see('Does not match the record');
  await phone.seeNo('Record intact');
});
