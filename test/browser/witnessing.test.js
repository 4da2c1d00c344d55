import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REQUEST_LIFE_MS } from '@twinlatch/rules';
import { openBrowser } from '../support/browser.js';
import { MORPHINE, openHospital, ORAL_MORPHINE } from '../support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague, patient } = ward;
await ward.hire('Mei Tanaka', 'nurse', { pin: null });
const borrowed = await hospital.hire('Kwame Mensah');
const morphine = await ward.stock(MORPHINE, 12);
const bottle = await ward.stock(ORAL_MORPHINE, 1000);

const browser = await openBrowser(hospital);
const [amara, jonas] = await Promise.all(
  [nurse, colleague].map((person) => browser.phone(person, { camera: false })),
);

const entriesOf = (shelf) => nurse.get(`/transactions?compartment_id=${shelf.id}`);
const begin = (shelf) => amara.open(`dispense?patientId=${patient.id}&compartmentId=${shelf.id}`);

async function reachWitnessStep({ wasteRest } = {}) {
  await begin(morphine);
  await amara.fill('Dose to give', '4');
  if (wasteRest) await amara.tick('The other 6 mg is wasted');
  await amara.fill('Count A1', String(await ward.balance(morphine)));
  await amara.tap('Continue to witness');
}

async function sendToJonas() {
  await amara.tap("Send to Jonas's phone");
  await amara.see('Waiting for Jonas');
}

test("a request reaches the colleague's Home, and their approval saves the dose and its waste", async () => {
  await reachWitnessStep({ wasteRest: true });
  await amara.choose('Jonas Berg');
  await sendToJonas();
  await jonas.tap('Amara Okafor asks you to witness');
  await jonas.see('Did you see 6 mg of Morphine destroyed?');
  await jonas.tap('Yes, I saw it');
  await jonas.pin(colleague.pin);
  await amara.see('11 ampoules');
  await jonas.see('Approved and saved');
  await jonas.tap('Done');

  const rows = (await entriesOf(morphine))
    .slice(0, 2)
    .map((entry) => [entry.type, entry.dose, entry.witness_id]);
  assert.deepEqual(rows, [
    ['waste', '6', colleague.id],
    ['dispense', '4', colleague.id],
  ]);
});

test('after a decline and a lapse nothing is saved, what was typed is kept, and the PIN still works', async () => {
  const before = await ward.balance(morphine);
  await reachWitnessStep();
  await amara.choose('Jonas Berg');
  await sendToJonas();
  await jonas.tap('Amara Okafor asks you to witness');
  await jonas.tap('Decline');
  await amara.see('Jonas declined');
  await amara.tap('Back');
  assert.equal(await amara.valueOf('Dose to give'), '4');

  await amara.tap('Continue to witness');
  await amara.choose('Jonas Berg');
  await sendToJonas();
  hospital.clock.advance(REQUEST_LIFE_MS);
  await amara.see('The request lapsed');
  assert.equal(await ward.balance(morphine), before);

  await amara.tap('Use a PIN here instead');
  await amara.pin(colleague.pin);
  await amara.tap('Done');
  await amara.see('Morphine 6 mg to account for');
});

test('2.5 mL of a liquid, with one recount and a witness borrowed from another ward', async () => {
  await begin(bottle);
  await amara.fill('Quantity', '2,5');
  await amara.see('2.5 mL = 5 mg');
  await amara.fill('Count A2', '98');
  await amara.tap('Continue to witness');
  await amara.see('Count once more');
  await amara.seeNo('100 mL');
  await amara.fill('Count A2', '99');
  await amara.tap('Continue to witness');
  await amara.choose('Others');
  await amara.see('No PIN yet');
  await amara.tap('Kwame Mensah');
  await amara.pin(borrowed.pin);
  await amara.see('so a discrepancy is open');

  const [entry] = await entriesOf(bottle);
  assert.deepEqual(
    [entry.quantity, entry.dose, entry.balance, entry.witness_id],
    [25, '5', 975, borrowed.id],
  );
  const [discrepancy] = await nurse.get(`/discrepancies?ward_id=${ward.id}&status=open`);
  assert.equal(discrepancy.difference, -10);
});

test('a dose done on paper is entered with its real time, witnessed and marked late', async () => {
  await begin(morphine);
  await amara.tap('Entering this late');
  await amara.choose('Yesterday');
  await amara.fill('Time', '2310');
  await amara.tap('Continue to witness');
  await amara.choose('Jonas Berg');
  await amara.pin(colleague.pin);
  await amara.see(/Late entry · .*23:10/);
  await amara.seeNo('unlocked');
  assert.equal((await entriesOf(morphine))[0].late, true);
});

test('a dose done on paper can be entered after its patient is discharged', async () => {
  const { id: dischargedId } = await ward.admit({ name: 'Chidi Eze' });
  await nurse.patch(`/patients/${dischargedId}`, { discharged: true });
  await amara.open(`patient?id=${dischargedId}`);
  await amara.tap('Dose from paper');
  await amara.tap('1 mL ampoule');
  await amara.choose('Yesterday');
  await amara.fill('Time', '12:00');
  await amara.tap('Continue to witness');
  await amara.choose('Jonas Berg');
  await amara.pin(colleague.pin);
  await amara.see('Add an item');
  const [entry] = await entriesOf(morphine);
  assert.deepEqual([entry.patient_id, entry.late], [dischargedId, true]);
});

test('going back from a typed dose asks first, and can keep it', async () => {
  await begin(morphine);
  await amara.fill('Dose to give', '4');
  await amara.tap('Back');
  await amara.tap('Keep editing');
  assert.equal(await amara.valueOf('Dose to give'), '4');
});

for (const buttonName of [/^Check$/, /^Continue to witness$/]) {
  test(`a form whose response was lost ends at its receipt after ${buttonName}`, async () => {
    const initialBalance = await ward.balance(morphine);
    await reachWitnessStep();
    await amara.choose('Jonas Berg');
    await amara.page.route('**/transactions', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await amara.pin(colleague.pin);
    await amara.see('The server did not answer');
    await amara.tap('Back');

    await amara.tap(buttonName);
    await amara.see('Add an item');
    assert.equal(await ward.balance(morphine), initialBalance - 1);
  });
}

test('stock that came in alone is countersigned from Home, and a signature can be disowned', async () => {
  await nurse.restock({ compartment_id: morphine.id, quantity: 5, lot: 'NEW7', expiry: ward.day(600) });
  await jonas.open('home');
  await jonas.tap('1 awaiting countersignature');
  await jonas.tap('5 ampoules');
  await jonas.pin(colleague.pin);
  await jonas.see('Nothing to witness');

  await jonas.open('my-signatures');
  await jonas.tap('5 ampoules');
  await jonas.tap('Not me');
  await jonas.tap('It was not me');
  await jonas.see('Sign in by email to choose a new one');
  assert.equal((await colleague.get('/me')).has_pin, false);
  assert.equal((await entriesOf(morphine))[0].signature.disowned, true);
});
