import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { formatDay, HOUR, SECOND } from '@twinlatch/rules';
import { GLOVES, openHospital, PARACETAMOL } from '../../test/support/hospital.js';
import { sql } from '../src/models/sql.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, patient } = ward;
afterEach(() => hospital.clock.reset());

const dose = (shelf, quantity, more) => ({
  compartment_id: shelf.id,
  patient_id: patient.id,
  quantity,
  ...more,
});
const lotsOf = async (shelf) =>
  Object.fromEntries((await ward.look(shelf)).lots.map((lot) => [lot.lot, lot.quantity]));
const twoLots = () =>
  ward.stock(PARACETAMOL, [
    { lot: 'B', expiry: ward.day(200), quantity: 5 },
    { lot: 'A', expiry: ward.day(100), quantity: 2 },
  ]);
const discrepanciesOf = (shelf) =>
  hospital.db.rows(
    sql`select kind, difference from discrepancies where compartment_id = ${shelf.id} order by n`,
  );

test('dispensing 2 of 10 leaves 8, and the entry names the patient and the nurse', async () => {
  const shelf = await ward.stock(PARACETAMOL, 10);
  await nurse.dispense(dose(shelf, 2));
  const [entry] = await nurse.get(`/transactions?compartment_id=${shelf.id}`);
  assert.deepEqual([entry.type, entry.quantity, entry.balance], ['dispense', 2, 8]);
  assert.deepEqual([entry.patient_name, entry.user_name], ['Elena Horvat', 'Amara Okafor']);
  assert.equal(await ward.balance(shelf), 8);
});

test('dispensing 3 of 1 is refused, changes nothing and does not use up the id', async () => {
  const shelf = await ward.stock(PARACETAMOL, 1);
  const id = { client_id: randomUUID() };
  await assert.rejects(nurse.dispense(dose(shelf, 3, id)), {
    code: 'insufficient_stock',
    message: /only 1 tablet/,
  });
  assert.equal(await ward.balance(shelf), 1);
  await nurse.dispense(dose(shelf, 1, id));
  assert.equal(await ward.balance(shelf), 0);
});

test('of 50 dispenses sent at once against 10 in stock, exactly 10 are saved', async () => {
  const shelf = await ward.stock(PARACETAMOL, 10);
  const results = await Promise.allSettled(Array.from({ length: 50 }, () => nurse.dispense(dose(shelf, 1))));
  assert.equal(results.filter((result) => result.value).length, 10);
  assert.equal(results.filter((result) => result.reason?.code === 'insufficient_stock').length, 40);
  assert.equal(await ward.balance(shelf), 0);
});

test('a dispense across two lots is one operation with two rows, and a replay returns the same', async () => {
  const shelf = await twoLots();
  const request = dose(shelf, 3, { client_id: randomUUID() });
  const [first, ...replays] = await Promise.all([1, 2, 3].map(() => nurse.dispense(request)));
  assert.deepEqual(
    first.entries.map((entry) => [entry.lot, entry.quantity]),
    [
      ['A', 2],
      ['B', 1],
    ],
  );
  assert.deepEqual(replays, [first, first]);
  assert.deepEqual(await lotsOf(shelf), { B: 4 });
  await assert.rejects(nurse.dispense({ ...request, quantity: 1 }), {
    status: 409,
    code: 'client_id_reused',
  });
  await assert.rejects(ward.colleague.dispense(request), { status: 409, code: 'client_id_reused' });
});

test('a lot that expired yesterday is refused with its date, and can be wasted', async () => {
  const shelf = await ward.stock(PARACETAMOL, [{ expiry: ward.day(-1), quantity: 4 }]);
  await assert.rejects(nurse.dispense(dose(shelf, 1)), {
    code: 'lot_expired',
    message: new RegExp(formatDay(ward.day(-1))),
  });
  await nurse.waste({ stock_lot_id: shelf.lots[0].id, quantity: 4 });
  assert.equal(await ward.balance(shelf), 0);
});

test("a lot is usable until midnight on its expiry day, by the ward's clock", async () => {
  const auckland = await hospital.openWard({ timeZone: 'Pacific/Auckland' });
  const shelf = await auckland.stock(PARACETAMOL, [{ expiry: '2031-03-31', quantity: 5 }]);
  const request = { compartment_id: shelf.id, patient_id: auckland.patient.id, quantity: 1 };
  assert.equal(shelf.lots[0].expiry, '2031-03-31');
  hospital.clock.set('2031-03-31T23:59:00+13:00');
  assert.equal((await auckland.nurse.dispense(request)).entries[0].expiry, '2031-03-31');
  hospital.clock.set('2031-04-01T00:00:00+13:00');
  await assert.rejects(auckland.nurse.dispense(request), { code: 'lot_expired', message: /31 Mar 2031/ });
  await assert.rejects(auckland.nurse.dispense({ ...request, occurred_at: '2031-03-30T00:00:00Z' }), {
    code: 'lot_expired',
  });
});

test('a scanned later lot is kept only by reporting the earlier one, which is then skipped', async () => {
  const shelf = await twoLots();
  await assert.rejects(nurse.dispense(dose(shelf, 1, { lot: 'b' })), {
    code: 'earlier_lot_first',
    message: /lot A/,
  });
  await assert.rejects(nurse.dispense(dose(shelf, 1, { lot: 'Z9' })), { code: 'lot_not_stocked' });
  await nurse.dispense(dose(shelf, 1, { lot: ' b ', skip_reason: 'missing', counted: 5 }));
  await nurse.dispense(dose(shelf, 1));
  assert.deepEqual(await lotsOf(shelf), { A: 2, B: 3 });
  assert.deepEqual(await discrepanciesOf(shelf), [{ kind: 'skipped_lot', difference: -2 }]);
});

test('a unit is unlocked for 60 s after a dispense, and not by a replay or a queued entry', async () => {
  const own = await hospital.openWard();
  const shelf = await own.stock(PARACETAMOL);
  const lockState = async () => (await own.nurse.get(`/wards/${own.id}/units`))[0].lock_state;
  const request = { compartment_id: shelf.id, patient_id: own.patient.id, quantity: 1 };
  await own.nurse.dispense({ ...request, queued: true });
  await own.nurse.dispense({ ...request, occurred_at: new Date(Date.now() - HOUR).toISOString() });
  assert.equal(await lockState(), 'locked');

  const { id } = await own.nurse.dispense(request);
  assert.equal(await lockState(), 'unlocked');
  hospital.clock.advance(61 * SECOND);
  await own.nurse.dispense({ ...request, client_id: id });
  assert.equal(await lockState(), 'locked');
});

test('medicine needs a patient who is on the ward; a consumable needs none', async () => {
  const shelf = await ward.stock(PARACETAMOL);
  const gone = await ward.admit();
  await nurse.patch(`/patients/${gone.id}`, { discharged: true });
  const elsewhere = (await hospital.openWard()).patient;
  await assert.rejects(nurse.dispense(dose(shelf, 1, { patient_id: undefined })), {
    code: 'patient_required',
  });
  await assert.rejects(nurse.dispense(dose(shelf, 1, { patient_id: gone.id })), {
    code: 'patient_discharged',
  });
  await assert.rejects(nurse.dispense(dose(shelf, 1, { patient_id: elsewhere.id })), {
    code: 'patient_on_other_ward',
  });

  const gloves = await ward.stock(GLOVES, [{ lot: null, expiry: null, quantity: 3 }]);
  await nurse.dispense({ compartment_id: gloves.id, quantity: 1 });
  assert.equal(await ward.balance(gloves), 2);
});

test('a queued entry keeps its scanned lot and its time, and replays one that was first sent online', async () => {
  const shelf = await twoLots();
  const queued = { queued: true, occurred_at: new Date(Date.now() - HOUR).toISOString() };
  const { entries } = await nurse.dispense(dose(shelf, 1, { lot: 'B', ...queued }));
  assert.deepEqual(
    [entries[0].lot, entries[0].occurred_at, entries[0].late],
    ['B', queued.occurred_at, false],
  );

  const { id } = await nurse.dispense(dose(shelf, 1));
  await nurse.dispense(dose(shelf, 1, { client_id: id, ...queued }));
  assert.deepEqual(await lotsOf(shelf), { A: 1, B: 4 });
});

test('a refused queued entry becomes one discrepancy, and is not saved as well when stock returns', async () => {
  const shelf = await ward.stock(PARACETAMOL, 1);
  const request = dose(shelf, 2, { client_id: randomUUID(), queued: true });
  await assert.rejects(nurse.dispense(request), { code: 'insufficient_stock' });
  await nurse.restock({ compartment_id: shelf.id, quantity: 5, lot: 'N', expiry: ward.day(500) });
  const again = await nurse.dispense(request).catch((refusal) => refusal);

  assert.equal(await ward.balance(shelf), 6);
  assert.deepEqual(await discrepanciesOf(shelf), [{ kind: 'refused_entry', difference: -2 }]);
  const { notices } = await nurse.get(`/wards/${ward.id}/home`);
  assert.deepEqual(
    notices.map((notice) => [notice.kind, notice.subject_id]),
    [['entry_refused', again.details.discrepancy_id]],
  );
});

test('settling an unanswered request says whether it was saved, and stops it arriving late', async () => {
  const shelf = await ward.stock(PARACETAMOL);
  const { id } = await nurse.dispense(dose(shelf, 1));
  assert.deepEqual(await nurse.post(`/operations/${id}/settle`), { saved: true });

  const lost = randomUUID();
  assert.deepEqual(await nurse.post(`/operations/${lost}/settle`), { saved: false });
  await assert.rejects(nurse.dispense(dose(shelf, 1, { client_id: lost })), { code: 'client_id_closed' });
  assert.equal(await ward.balance(shelf), 9);
});
