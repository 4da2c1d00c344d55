import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@twinlatch/rules';
import { MORPHINE, openHospital, ORAL_MORPHINE, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague, pharmacist } = ward;
const { witness } = colleague;

const give = (shelf, more) =>
  nurse.dispense({ compartment_id: shelf.id, patient_id: ward.patient.id, quantity: 1, witness, ...more });
const waste = ({ id }, more) => nurse.waste({ dispense_id: id, witness, ...more });
const giveBack = ({ id }, quantity, more) => nurse.giveBack({ dispense_id: id, quantity, ...more });
const openDose = async ({ id }) =>
  (await nurse.get(`/wards/${ward.id}/open-doses`)).find((open) => open.dispense_id === id)?.open_dose;
const discrepanciesOf = async (shelf) =>
  (await nurse.get(`/discrepancies?ward_id=${ward.id}&status=open`)).filter(
    (open) => open.compartment_id === shelf.id,
  );
const isAwaiting = async ({ id }) =>
  (await nurse.get(`/wards/${ward.id}/countersignatures`)).some((signature) => signature.id === id);
const twoLots = (item) =>
  ward.stock(item, [
    { lot: 'A', expiry: ward.day(50), quantity: 1 },
    { lot: 'B', expiry: ward.day(90), quantity: 5 },
  ]);

async function accountOf({ id }) {
  const { given, wasted, returned, open } = (await nurse.get(`/dispenses/${id}`)).account;
  return { given, wasted, returned, open };
}

test('by default the whole content is given, and more than that is refused', async () => {
  const shelf = await ward.stock(MORPHINE);
  const dispense = await give(shelf, { quantity: 2, waste_rest: true });
  assert.deepEqual(await accountOf(dispense), { given: '20', wasted: '0', returned: '0', open: '0' });
  await assert.rejects(give(shelf, { dose: '10.5' }), { code: 'dose_too_large' });
  for (const dose of [4, '0', '.5', '1e1', '-1'])
    await assert.rejects(give(shelf, { dose }), { status: 400 });
});

test('the other 6 mg is wasted under the same signature only when asked, and is otherwise open', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  const wasted = await give(shelf, { dose: '4', waste_rest: true });
  assert.deepEqual(
    wasted.entries.map((entry) => [entry.type, entry.dose, entry.delta, entry.witness_id]),
    [
      ['dispense', '4', -1, colleague.id],
      ['waste', '6', 0, colleague.id],
    ],
  );
  assert.deepEqual(
    [await openDose(wasted), await openDose(await give(shelf, { dose: '4.0' }))],
    [undefined, '6'],
  );
});

test('of 7.5 mg open, wasting 5 leaves 2.5, a second 5 is refused, and stock fell by 1 only', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  const dispense = await give(shelf, { dose: '2.5' });
  const sent = await Promise.allSettled([1, 2].map(() => waste(dispense, { dose: '5' })));
  assert.deepEqual(sent.map(({ reason }) => reason?.code).sort(), ['more_than_open', undefined]);
  assert.deepEqual([await openDose(dispense), await ward.balance(shelf)], ['2.5', 9]);
  for (const dose of ['0.1', '0.2', '2.2']) await waste(dispense, { dose });
  assert.equal(await openDose(dispense), undefined);
});

test('a dose that was not given can be wasted, up to what is out', async () => {
  const dispense = await give(await ward.stock(MORPHINE), { dose: '4', waste_rest: true });
  await assert.rejects(waste(dispense, { dose: '4' }), { code: 'more_than_open' });
  await assert.rejects(waste(dispense, { dose: '5', not_given: true }), { code: 'more_than_out' });
  await assert.rejects(giveBack(dispense, 1), { code: 'more_than_out' });
  assert.equal((await waste(dispense, { dose: '4', not_given: true })).entries[0].not_given, true);
  assert.deepEqual(await accountOf(dispense), { given: '0', wasted: '10', returned: '0', open: '0' });
});

test('2.5 mL of oral morphine is 5 mg, and a spilt 0.5 mL is wasted by volume', async () => {
  const shelf = await ward.stock(ORAL_MORPHINE, 1000);
  const dispense = await give(shelf, { quantity: 25 });
  await waste(dispense, { quantity: 5, not_given: true });
  assert.deepEqual(await accountOf(dispense), { given: '4', wasted: '1', returned: '0', open: '0' });
  await assert.rejects(give(shelf, { quantity: 976 }), { message: /only 97\.5 mL/ });
});

test('a restricted item with no stated content is accounted for in its own units', async () => {
  const shelf = await ward.stock({ ...PARACETAMOL, name: 'Co-codamol', restricted: true });
  await assert.rejects(give(shelf, { dose: '1' }), { code: 'no_dose_content' });
  const dispense = await give(shelf, { quantity: 3 });
  await assert.rejects(waste(dispense, { dose: '1' }), { code: 'no_dose_content' });
  await assert.rejects(waste(dispense, { quantity: 1, witness: null }), { code: 'witness_required' });
  await waste(dispense, { quantity: 1 });
  await giveBack(dispense, 1, { witness });
  await assert.rejects(waste(dispense, { quantity: 2 }), { message: /the 1 tablet still out/ });
  assert.deepEqual(await accountOf(dispense), { given: '1', wasted: '1', returned: '1', open: '0' });
});

test('a return cannot exceed what is out, and goes back to the lots that it came from', async () => {
  const shelf = await twoLots(PARACETAMOL);
  const dispense = await give(shelf, { quantity: 2, witness: null });
  await assert.rejects(giveBack(dispense, 3), { code: 'more_than_out', message: /2 tablets are still out/ });
  await assert.rejects(giveBack(dispense, 0.5), { status: 400 });
  const sent = await Promise.allSettled([1, 2, 3, 4].map(() => giveBack(dispense, 1)));
  assert.equal(sent.filter(({ value }) => value).length, 2);
  assert.deepEqual((await ward.look(shelf)).lots, shelf.lots);
});

test('of two ampoules from two lots, the opened one is wasted and the sealed one goes back', async () => {
  const dispense = await give(await twoLots(MORPHINE), { quantity: 2, dose: '4' });
  assert.equal((await waste(dispense, { dose: '6' })).entries[0].lot, 'A');
  assert.equal((await giveBack(dispense, 1, { witness })).entries[0].lot, 'B');
  assert.deepEqual(await accountOf(dispense), { given: '4', wasted: '6', returned: '10', open: '0' });
});

test('a return made alone is saved at once, and closes the open dose only when countersigned', async () => {
  const shelf = await ward.stock(MORPHINE, 2);
  const dispense = await give(shelf, { quantity: 2, dose: '10' });
  const returned = await giveBack(dispense, 1);
  assert.deepEqual([await openDose(dispense), await isAwaiting(returned)], ['10', true]);
  await assert.rejects(waste(dispense, { dose: '10' }), { code: 'more_than_open' });
  await give(shelf);

  const sign = (person, pin = person.pin) => person.post(`/countersignatures/${returned.id}/sign`, { pin });
  await assert.rejects(sign(nurse), { code: 'own_witness' });
  await assert.rejects(sign(colleague, '000731'), { code: 'wrong_pin' });
  await sign(colleague);
  await assert.rejects(sign(pharmacist), { code: 'already_answered' });
  assert.deepEqual([await openDose(dispense), await isAwaiting(returned)], [undefined, false]);
});

test('a disputed return opens a discrepancy, and its dose stays open until that is resolved', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  const dispense = await give(shelf, { quantity: 2, dose: '10' });
  const { id } = await giveBack(dispense, 1);
  await colleague.post(`/countersignatures/${id}/dispute`, { note: 'It is not on the shelf' });
  const [discrepancy] = await discrepanciesOf(shelf);
  assert.deepEqual(
    [discrepancy.kind, discrepancy.difference, await openDose(dispense)],
    ['disputed', -1, '10'],
  );
  await assert.rejects(nurse.operate(`/transactions/${id}/reverse`, { reason: 'x', witness }), {
    code: 'entry_disputed',
  });

  await pharmacist.operate(`/discrepancies/${discrepancy.id}/resolve`, { note: 'Reported', witness });
  assert.deepEqual([await openDose(dispense), await ward.balance(shelf)], [undefined, 8]);
});

test('a restock awaits a countersignature only if it is restricted and was made alone', async () => {
  const [restricted, ordinary] = [await ward.stock(MORPHINE, 0), await ward.stock(PARACETAMOL, 0)];
  const restock = async (shelf, signer) =>
    isAwaiting(
      await nurse.restock({
        compartment_id: shelf.id,
        quantity: 5,
        lot: 'R',
        expiry: ward.day(99),
        witness: signer,
      }),
    );
  assert.deepEqual(
    [await restock(restricted), await restock(restricted, witness), await restock(ordinary)],
    [true, false, false],
  );
});

test('an open dose can be closed after its patient is discharged or moved', async () => {
  const shelf = await ward.stock(MORPHINE);
  for (const change of [{ discharged: true }, { ward_id: (await hospital.openWard()).id }]) {
    const patient = await ward.admit();
    const dispense = await give(shelf, { patient_id: patient.id, quantity: 2, dose: '4' });
    await nurse.patch(`/patients/${patient.id}`, change);
    assert.equal(await openDose(dispense), '16');
    await giveBack(dispense, 1, { witness });
    await waste(dispense, { dose: '6' });
    assert.equal(await openDose(dispense), undefined);
  }
});

test('a count that differs refuses nothing, and opens one discrepancy however often it is repeated', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  for (const counted of [10, undefined, 7, 6]) await give(shelf, { counted });
  assert.deepEqual(
    (await discrepanciesOf(shelf)).map(({ kind, difference }) => [kind, difference]),
    [['access_count', -1]],
  );
  assert.equal(await ward.balance(shelf), 6);
});

test("a patient's last dispense of an item says when, how much and by whom, and skips a corrected one", async () => {
  const shelf = await twoLots(MORPHINE);
  const last = () => nurse.get(`/patients/${ward.patient.id}/last-dispense?item_id=${shelf.item_id}`);
  assert.equal(await last(), null);
  const [{ occurred_at }] = (await give(shelf, { quantity: 2, dose: '12.5' })).entries;
  await nurse.operate(`/transactions/${(await give(shelf)).id}/reverse`, {
    reason: 'Entered twice',
    witness,
  });
  assert.deepEqual(await last(), { occurred_at, user_name: 'Amara Okafor', quantity: 2, dose: '12.5' });
});

test('a late entry is witnessed whatever its item, keeps both times and is judged by its own day', async () => {
  const shelf = await ward.stock(PARACETAMOL, [{ expiry: ward.day(-1), quantity: 5 }]);
  const late = (hours) => ({ late: true, occurred_at: new Date(Date.now() - hours * HOUR).toISOString() });
  const onPaper = late(50);
  await assert.rejects(give(shelf, { ...onPaper, witness: null }), { code: 'witness_required' });
  await assert.rejects(give(shelf, late(-1)), { code: 'time_in_future' });
  await assert.rejects(give(shelf, { late: true }), { status: 400 });

  const dispense = await give(shelf, onPaper);
  const [entry] = dispense.entries;
  assert.deepEqual([entry.late, entry.occurred_at], [true, onPaper.occurred_at]);
  assert.ok(Date.now() - new Date(entry.created_at) < HOUR);
  await assert.rejects(giveBack(dispense, 1, { ...late(51), witness }), { code: 'time_before_dispense' });
  assert.equal((await waste(dispense, { ...late(49), quantity: 1 })).entries[0].late, true);
});
