import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { DAY, MINUTE } from '@twinlatch/rules';
import { MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague, pharmacist } = ward;
const { witness } = colleague;
afterEach(() => hospital.clock.reset());

const give = (shelf, more) =>
  nurse.dispense({ compartment_id: shelf.id, patient_id: ward.patient.id, quantity: 1, ...more });
const reverse = ({ id }, more, by = nurse) =>
  by.operate(`/transactions/${id}/reverse`, { reason: 'Wrong patient', ...more });
const openDoses = async () => (await nurse.get(`/wards/${ward.id}/open-doses`)).map((open) => open.open_dose);

test('a correction puts back every lot, gives its reason, and leaves both entries linked', async () => {
  const shelf = await ward.stock(PARACETAMOL, [
    { lot: 'A', expiry: ward.day(50), quantity: 2 },
    { lot: 'B', expiry: ward.day(90), quantity: 5 },
  ]);
  const mistake = await give(shelf, { quantity: 3 });
  await assert.rejects(reverse(mistake, { reason: ' ' }), { status: 400 });
  const correction = await reverse(mistake);

  assert.deepEqual((await ward.look(shelf)).lots, shelf.lots);
  assert.deepEqual(
    correction.entries.map((entry) => [entry.delta, entry.reason, entry.reverses.client_id]),
    [2, 1].map((delta) => [delta, 'Wrong patient', mistake.id]),
  );
  const { entries } = await nurse.get(`/transactions/${mistake.id}`);
  assert.deepEqual(
    entries,
    mistake.entries.map((entry) => ({ ...entry, reversed_by: correction.id })),
  );
});

test('an entry is corrected once, and neither its correction nor its stock can be used again', async () => {
  const shelf = await ward.stock(PARACETAMOL, 10);
  const mistake = await give(shelf);
  const sent = await Promise.allSettled([nurse, pharmacist, nurse].map((by) => reverse(mistake, {}, by)));
  assert.deepEqual(sent.map(({ reason }) => reason?.code).sort(), [
    'already_reversed',
    'already_reversed',
    undefined,
  ]);
  await assert.rejects(reverse(sent.find(({ value }) => value).value, {}, pharmacist), {
    code: 'reversal_is_final',
  });
  await assert.rejects(nurse.giveBack({ dispense_id: mistake.id, quantity: 1 }), {
    code: 'dispense_reversed',
  });
  assert.equal(await ward.balance(shelf), 10);
});

test("anyone corrects their own entry for 24 hours, and a pharmacist anyone's at any time", async () => {
  const shelf = await ward.stock(PARACETAMOL, 10);
  const [first, second] = [await give(shelf), await give(shelf)];
  await assert.rejects(reverse(first, {}, colleague), { code: 'not_yours_to_reverse' });
  hospital.clock.advance(DAY - MINUTE);
  await reverse(first);
  hospital.clock.advance(2 * MINUTE);
  await assert.rejects(reverse(second), { code: 'not_yours_to_reverse' });
  await reverse(second, {}, pharmacist);
  assert.equal(await ward.balance(shelf), 10);
});

test('a restock that has been drawn on cannot be corrected below zero', async () => {
  const shelf = await ward.stock(PARACETAMOL, 10);
  const restock = await nurse.restock({
    compartment_id: shelf.id,
    quantity: 3,
    lot: 'K',
    expiry: ward.day(9),
  });
  await give(shelf);
  await assert.rejects(reverse(restock), { code: 'insufficient_stock' });
  assert.equal(await ward.balance(shelf), 12);
});

test('correcting a waste opens its dose again, and only then can the dispense be corrected', async () => {
  const shelf = await ward.stock(MORPHINE, 10);
  const dispense = await give(shelf, { dose: '4', witness });
  const waste = await nurse.waste({ dispense_id: dispense.id, dose: '6', witness });
  await assert.rejects(reverse(dispense, { witness }), { code: 'has_later_entries' });
  await assert.rejects(reverse(waste), { code: 'witness_required' });
  await reverse(waste, { witness });
  assert.deepEqual([await openDoses(), await ward.balance(shelf)], [['6'], 9]);
  await reverse(dispense, { witness });
  assert.deepEqual([await openDoses(), await ward.balance(shelf)], [[], 10]);
});

test('a corrected restock no longer awaits its countersignature', async () => {
  const shelf = await ward.stock(MORPHINE, 0);
  const restock = await nurse.restock({
    compartment_id: shelf.id,
    quantity: 5,
    lot: 'K',
    expiry: ward.day(99),
  });
  await reverse(restock, { witness });
  assert.deepEqual(await nurse.get(`/wards/${ward.id}/countersignatures`), []);
  await assert.rejects(colleague.post(`/countersignatures/${restock.id}/dispute`, { note: 'x' }), {
    code: 'already_answered',
  });
});

test('nothing goes back into a compartment that now holds another item, but it can still be wasted', async () => {
  const shelf = await ward.stock(PARACETAMOL, 1);
  const dispense = await give(shelf);
  await pharmacist.patch(`/compartments/${shelf.id}`, {
    item_id: (await pharmacist.post('/items', MORPHINE)).id,
  });
  await assert.rejects(reverse(dispense), { code: 'compartment_reassigned' });
  await assert.rejects(nurse.giveBack({ dispense_id: dispense.id, quantity: 1 }), {
    code: 'compartment_reassigned',
  });
  const [entry] = (await nurse.waste({ dispense_id: dispense.id, quantity: 1 })).entries;
  assert.deepEqual([entry.item.name, entry.restricted], ['Paracetamol', false]);
});
