import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GLOVES, MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const [ward, nextDoor] = [await hospital.openWard(), await hospital.openWard({ name: 'Ward 7' })];
const { nurse, pharmacist } = ward;

const K12 = { lot: 'K12', expiry: '2028-03-31', quantity: 10 };
const restock = (shelf, fields) => nurse.restock({ compartment_id: shelf.id, ...K12, ...fields });
const lotsOf = async (shelf) =>
  (await ward.look(shelf)).lots.map(({ lot, expiry, quantity }) => [lot, expiry, quantity]);
const mend = (lot, fields) => pharmacist.patch(`/lots/${lot.id}`, { reason: 'Mistyped', ...fields });

test('a lot matches in any case and spacing, and keeps its leading zeros', async () => {
  const shelf = await ward.stock(PARACETAMOL, 0);
  for (const lot of ['K12', ' k12 ', '00417', '417']) await restock(shelf, { lot });
  assert.deepEqual(
    (await lotsOf(shelf)).map(([lot, , quantity]) => `${lot}: ${quantity}`),
    ['00417: 10', '417: 10', 'K12: 20'],
  );
});

test('the same lot with another expiry is refused with both dates, on any ward', async () => {
  const shelf = await ward.stock(PARACETAMOL, [K12]);
  const refused = { code: 'lot_expiry_conflict', message: /31 Mar 2028.*31 Mar 2029/ };
  await assert.rejects(restock(shelf, { expiry: '2029-03-31' }), refused);
  await assert.rejects(nextDoor.stock(shelf.item, [{ ...K12, expiry: '2029-03-31' }]), refused);
  assert.equal(await ward.balance(shelf), 10);
  await ward.stock(PARACETAMOL, [{ ...K12, expiry: '2029-03-31' }]);
});

test('of two expiries sent at once for a new lot, one is saved', async () => {
  const first = await ward.stock(PARACETAMOL, 0);
  const second = await ward.stock(first.item, 0);
  const results = await Promise.allSettled([restock(first), restock(second, { expiry: '2029-03-31' })]);
  assert.deepEqual(results.map((result) => result.reason?.code ?? 'saved').sort(), [
    'lot_expiry_conflict',
    'saved',
  ]);
});

test('once the first entry is reversed, the lot takes its right expiry', async () => {
  const shelf = await ward.stock(PARACETAMOL, 0);
  const mistake = await restock(shelf);
  await nurse.operate(`/transactions/${mistake.id}/reverse`, { reason: 'Wrong year' });
  await restock(shelf, { expiry: '2029-03-31' });
  assert.deepEqual(await lotsOf(shelf), [['K12', '2029-03-31', 10]]);
});

test('medicine needs a lot, a real expiry and a whole quantity; a consumable needs only the quantity', async () => {
  const shelf = await ward.stock(PARACETAMOL, 0);
  const mistakes = [
    { lot: ' ' },
    { expiry: null },
    { expiry: '2028-02-30' },
    ...[0, -1, 1.5, '2', 95212340].map((quantity) => ({ quantity })),
  ];
  for (const mistake of mistakes) {
    const { fields } = await restock(shelf, mistake).catch((refusal) => refusal);
    assert.deepEqual(Object.keys(fields), Object.keys(mistake));
  }
  const gloves = await ward.stock(GLOVES, 0);
  for (const expiry of [null, '2028-03-31', null]) await restock(gloves, { lot: null, expiry });
  assert.deepEqual(await lotsOf(gloves), [
    [null, '2028-03-31', 10],
    [null, null, 20],
  ]);
});

test('restricted stock comes in at once, and awaits a countersignature only if nobody witnessed it', async () => {
  const shelf = await ward.stock(MORPHINE, 0);
  await restock(shelf, { witness: ward.colleague.witness });
  const alone = await restock(shelf, { reason: 'found' });
  assert.equal(await ward.balance(shelf), 20);
  assert.deepEqual(
    (await nurse.get(`/wards/${ward.id}/countersignatures`)).map(({ id }) => id),
    [alone.id],
  );
});

test("a mended expiry holds on every ward, and shows in each one's activity", async () => {
  const shelf = await ward.stock(PARACETAMOL, [K12]);
  const theirs = await nextDoor.stock(shelf.item, [K12]);
  await mend(shelf.lots[0], { expiry: '2029-03-31' });
  assert.deepEqual(await lotsOf(theirs), [['K12', '2029-03-31', 10]]);
  for (const { id } of [ward, nextDoor]) {
    const [{ action, details }] = await hospital.admin.get(`/wards/${id}/events`);
    assert.deepEqual(
      [action, details.from.expiry, details.to.expiry],
      ['lot.mended', '2028-03-31', '2029-03-31'],
    );
  }
});

test('a mended number changes this ward and its past entries, and no other ward', async () => {
  const shelf = await ward.stock(PARACETAMOL, [K12]);
  const theirs = await nextDoor.stock(shelf.item, [K12]);
  await mend(shelf.lots[0], { lot: 'K21' });
  assert.equal((await nurse.get(`/transactions?compartment_id=${shelf.id}`))[0].lot, 'K21');
  assert.deepEqual([(await lotsOf(shelf))[0][0], (await lotsOf(theirs))[0][0]], ['K21', 'K12']);
});

test('a lot is not mended into one that is on record with another expiry, nor into itself', async () => {
  const shelf = await ward.stock(PARACETAMOL, [K12, { ...K12, lot: 'K21', expiry: '2029-03-31' }]);
  await assert.rejects(mend(shelf.lots[0], { lot: 'k21' }), { code: 'lot_expiry_conflict' });
  await assert.rejects(mend(shelf.lots[0], { lot: 'K12' }), { code: 'nothing_to_mend' });
  await mend(shelf.lots[0], { lot: 'K21', expiry: '2029-03-31' });
  assert.deepEqual(
    [...new Set((await lotsOf(shelf)).map(([lot]) => lot)), await ward.balance(shelf)],
    ['K21', 20],
  );
});
