// Entries made offline reach the server after the fact: refused, or after a count has seen what they did.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countingOn } from '../../test/support/counting.js';
import { MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, pharmacist } = ward;
const { count, dose, lotsOf, moment, openOn, outstandingOn, refused, resolve } = countingOn(hospital, ward);

const historyOf = async (shelf) =>
  (await nurse.get(`/transactions?patient_id=${ward.patient.id}`)).filter(
    (entry) => entry.compartment_id === shelf.id,
  );
const ORDERS = [(open) => open, (open) => open.reverse()];

async function resolveAll(shelf, inOrder) {
  for (const open of inOrder(await openOn(shelf))) await resolve(open);
  assert.deepEqual(await openOn(shelf), []);
  return ward.balance(shelf);
}

test('a dispense that arrives after the count that missed it explains the difference', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  const takenAt = moment();
  await count(shelf, 5);
  await nurse.dispense(dose(shelf, 2, { queued: true, occurred_at: takenAt }));
  const [open] = await openOn(shelf);
  assert.deepEqual([open.difference, open.outstanding], [-3, -1]);
  assert.equal((await count(shelf, 5)).lines[0].difference, 0);
  await resolve(open);
  assert.equal(await ward.balance(shelf), 5);
});

test('a queued dispense made after the count explains nothing', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  await count(shelf, 7);
  await nurse.dispense(dose(shelf, 1, { queued: true, occurred_at: moment() }));
  assert.deepEqual(await outstandingOn(shelf), [-1]);
});

test('if the books were adjusted before it arrived, a discrepancy opens to give the stock back', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  const takenAt = moment();
  await count(shelf, 6);
  await resolve((await openOn(shelf))[0]);
  await nurse.dispense(dose(shelf, 2, { queued: true, occurred_at: takenAt }));
  const [open] = await openOn(shelf);
  assert.deepEqual([open.kind, open.difference, await ward.balance(shelf)], ['late_entry', 2, 4]);
  await resolve(open);
  assert.equal(await ward.balance(shelf), 6);
});

test('an entry dated before a count that agreed without it opens a discrepancy', async () => {
  const shelf = await ward.stock(MORPHINE, 8);
  const claimedAt = moment();
  await count(shelf, 8);
  await nurse.dispense(dose(shelf, 1, { late: true, occurred_at: claimedAt, witness: pharmacist.witness }));
  assert.deepEqual(
    (await openOn(shelf)).map((open) => [open.kind, open.difference]),
    [['late_entry', 1]],
  );
});

test('an entry dated before a dismissed miscount is checked against the recount', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  const claimedAt = moment();
  await count(shelf, 5);
  await resolve((await openOn(shelf))[0], { adjust: false });
  await count(shelf, 8);
  await nurse.dispense(dose(shelf, 1, { queued: true, occurred_at: claimedAt }));
  assert.deepEqual(await outstandingOn(shelf), [1]);
});

test('an entry that explains a dismissed shortage, counted twice, opens no discrepancy', async () => {
  const shelf = await ward.stock(PARACETAMOL, 8);
  const takenAt = moment();
  await count(shelf, 6);
  await count(shelf, 6);
  await resolve((await openOn(shelf))[0], { adjust: false });
  await nurse.dispense(dose(shelf, 2, { queued: true, occurred_at: takenAt }));
  assert.deepEqual(await openOn(shelf), []);
});

/** Counts 6 of 8, explains the shortage with a queued dispense of 2, and closes the discrepancy. */
async function createExplainedCount() {
  const shelf = await ward.stock(PARACETAMOL, 8);
  const beforeCount = { queued: true, occurred_at: moment() };
  await count(shelf, 6);
  const explanation = await nurse.dispense(dose(shelf, 2, beforeCount));
  await resolve((await openOn(shelf))[0]);
  return { shelf, beforeCount, explanation };
}

test('a further entry dated before a count that is already explained opens a discrepancy', async () => {
  const { shelf, beforeCount } = await createExplainedCount();
  await nurse.dispense(dose(shelf, 1, beforeCount));
  assert.deepEqual(await outstandingOn(shelf), [1]);
});

test('reversing the entry that explained a closed shortage brings the shortage back', async () => {
  const { shelf, explanation } = await createExplainedCount();
  await nurse.operate(`/transactions/${explanation.id}/reverse`, { reason: 'Never taken' });
  assert.deepEqual(await outstandingOn(shelf), [-2]);
});

test('reversing the entry behind a difference explains it, and reversing a late arrival brings it back', async () => {
  const reverse = ({ id }) => nurse.operate(`/transactions/${id}/reverse`, { reason: 'Entered by mistake' });
  const shelf = await ward.stock(PARACETAMOL, 8);
  const [wrongPatient, neverTaken] = [
    await nurse.dispense(dose(shelf, 1)),
    await nurse.dispense(dose(shelf, 2)),
  ];
  await count(shelf, 7);
  await reverse(neverTaken);
  await reverse(wrongPatient);
  assert.deepEqual(await outstandingOn(shelf), [0]);

  const short = await ward.stock(PARACETAMOL, 8);
  const takenAt = moment();
  await count(short, 6);
  await reverse(await nurse.dispense(dose(short, 2, { queued: true, occurred_at: takenAt })));
  assert.deepEqual(await outstandingOn(short), [-2]);
});

test('a refused dispense is resolved onto the patient’s history, under its nurse and its time', async () => {
  const shelf = await ward.stock(PARACETAMOL, 1);
  const takenAt = moment();
  const open = await refused('dispense', dose(shelf, 3, { occurred_at: takenAt, reason: 'Headache' }));
  assert.deepEqual([open.patient.name, await historyOf(shelf)], ['Elena Horvat', []]);

  const { resolution_id: entryId } = await resolve(open);
  const [{ type, quantity, user_name: by, occurred_at: at, reason, queued }] = await historyOf(shelf);
  assert.deepEqual(
    [type, quantity, by, at, reason, queued],
    ['dispense', 3, 'Amara Okafor', takenAt, 'Headache', true],
  );
  const entries = await nurse.get(`/transactions?compartment_id=${shelf.id}`);
  assert.deepEqual(
    entries.map((entry) => [entry.type, entry.balance]),
    [
      ['dispense', 0],
      ['count_adjust', 3],
      ['restock', 1],
    ],
  );
  assert.equal((await nurse.get(`/units/${ward.unit.id}`)).lock_state, 'locked');

  await pharmacist.operate(`/transactions/${entryId}/reverse`, { reason: 'Wrong patient' });
  assert.equal(await ward.balance(shelf), 1);
});

test('a refused dispense of an expired lot names that lot, though a fresh one has come in since', async () => {
  const shelf = await ward.stock(PARACETAMOL, [{ lot: 'OLD', expiry: ward.day(-2), quantity: 5 }]);
  const open = await refused('dispense', dose(shelf, 2, { occurred_at: moment() }));
  await nurse.restock({ compartment_id: shelf.id, lot: 'NEW', expiry: ward.day(300), quantity: 10 });
  await resolve(open);
  assert.deepEqual([(await historyOf(shelf))[0].lot, await lotsOf(shelf)], ['OLD', { OLD: 3, NEW: 10 }]);
});

test('a refused dispense of a lot that the books never held names it, and it can be stocked later', async () => {
  const shelf = await ward.stock(PARACETAMOL, 5);
  await resolve(await refused('dispense', dose(shelf, 1, { lot: 'STRAY' })));
  assert.equal((await historyOf(shelf))[0].lot, 'STRAY');
  await nurse.restock({ compartment_id: shelf.id, lot: 'STRAY', expiry: ward.day(300), quantity: 2 });
  assert.deepEqual(await lotsOf(shelf), { LOT1: 5, STRAY: 2 });
  assert.equal((await historyOf(shelf))[0].expiry, ward.day(300));
});

test('a dispense from a compartment that was archived meanwhile still reaches the patient’s history', async () => {
  const shelf = await ward.stock(PARACETAMOL, 0);
  await pharmacist.patch(`/compartments/${shelf.id}`, { archived: true });
  await resolve(await refused('dispense', dose(shelf, 2)));
  assert.deepEqual([(await historyOf(shelf))[0].quantity, await ward.balance(shelf)], [2, 0]);
});

test('a restricted dispense that was queued needs a witness to be resolved, who may be its nurse', async () => {
  const shelf = await ward.stock(MORPHINE, 5);
  const open = await refused('dispense', dose(shelf, 1, { dose: '4', waste_rest: true }));
  await assert.rejects(resolve(open), { code: 'witness_required' });
  await resolve(open, { witness: nurse.witness });
  assert.deepEqual(
    (await historyOf(shelf)).map((entry) => [entry.dose, entry.user_name, entry.witness_name]),
    [['4', 'Amara Okafor', 'Rania Haddad']],
  );
  const [openDose] = await nurse.get(`/wards/${ward.id}/open-doses`);
  assert.equal(openDose.open_dose, '6');
});

test('a refused dispense and the count that missed it take the stock once, in either order', async () => {
  for (const inOrder of ORDERS) {
    const shelf = await ward.stock(PARACETAMOL, [{ expiry: ward.day(-2), quantity: 8 }]);
    const takenAt = moment();
    await count(shelf, 6);
    await refused('dispense', dose(shelf, 2, { occurred_at: takenAt }));
    assert.equal(await resolveAll(shelf, inOrder), 6);
  }
});

test('a refused dispense that never happened gives the count its difference back', async () => {
  const shelf = await ward.stock(PARACETAMOL, [{ expiry: ward.day(-2), quantity: 8 }]);
  const takenAt = moment();
  await count(shelf, 6);
  await resolve(await refused('dispense', dose(shelf, 2, { occurred_at: takenAt })), { adjust: false });
  assert.deepEqual([await outstandingOn(shelf), await historyOf(shelf)], [[-2], []]);
});

test('3 taken of 1 on the books, then a count of none, ends at none in either order', async () => {
  for (const inOrder of ORDERS) {
    const shelf = await ward.stock(PARACETAMOL, 1);
    await refused('dispense', dose(shelf, 3, { occurred_at: moment() }));
    await count(shelf, 0);
    assert.equal(await resolveAll(shelf, inOrder), 0);
  }
});

test('a refused restock of 10 and the dispense of 3 refused behind it leave 8, in either order', async () => {
  for (const inOrder of ORDERS) {
    const shelf = await ward.stock(PARACETAMOL, 1);
    const mistyped = { compartment_id: shelf.id, lot: 'LOT1', expiry: ward.day(40), quantity: 10 };
    await refused('restock', { ...mistyped, occurred_at: moment() });
    await refused('dispense', dose(shelf, 3, { occurred_at: moment() }));
    assert.equal(await resolveAll(shelf, inOrder), 8);
    assert.equal((await ward.look(shelf)).lots[0].expiry, shelf.lots[0].expiry);
  }
});

test('a refused return goes back to the lot that it came from', async () => {
  const shelf = await ward.stock(PARACETAMOL, [
    { lot: 'A', expiry: ward.day(50), quantity: 2 },
    { quantity: 5 },
  ]);
  const { id } = await nurse.dispense(dose(shelf, 2));
  await resolve(await refused('return', { dispense_id: id, quantity: 3 }));
  assert.deepEqual(await lotsOf(shelf), { A: 3, LOT1: 5 });
});
