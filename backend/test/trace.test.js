import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { openHospital } from '../../test/support/hospital.js';
import { additive, CEFUROXIME, openIvWard, SALINE } from '../../test/support/iv.js';

const hospital = await openHospital();
const [ward, icu] = await Promise.all([openIvWard(hospital), openIvWard(hospital, { name: 'ICU' })]);
const { nurse, pharmacist, patient, prepare } = ward;

const give = (on, shelf, more) =>
  on.nurse.dispense({ compartment_id: shelf.id, patient_id: on.patient.id, quantity: 1, ...more });
const withVial = (shelf, more) => ({ additives: [additive(shelf, '750', more)] });

async function onBothWards(lot) {
  const here = await ward.stock(CEFUROXIME, [{ lot, quantity: 10 }]);
  return [here, await icu.stock(here.item, [{ lot, expiry: here.lots[0].expiry, quantity: 10 }])];
}

test('after two bags use lot L, searching L lists both patients, discharged or not', async () => {
  const vials = await ward.stock(CEFUROXIME, [{ lot: 'L', quantity: 5 }]);
  const gone = await ward.admit({ name: 'Tomas Lind' });
  await prepare(withVial(vials));
  await prepare({ ...withVial(vials), patient_id: gone.id });
  await prepare();
  await nurse.patch(`/patients/${gone.id}`, { discharged: true });

  assert.deepEqual(
    (await nurse.get('/iv?lot=%20l')).map((bag) => [bag.patient_id, bag.patient_name]),
    [
      [gone.id, 'Tomas Lind'],
      [patient.id, 'Elena Horvat'],
    ],
  );
  assert.deepEqual(await icu.nurse.get('/iv?lot=L'), []);
  assert.deepEqual(await nurse.get('/iv?lot=%25'), []);
});

test('one lot number on two products is two groups, found as a base and as an additive', async () => {
  const vials = await ward.stock(CEFUROXIME, [{ lot: '00417', quantity: 5 }]);
  const bags = await ward.stock(SALINE, [{ lot: '00417', quantity: 5 }]);
  await prepare({ ...withVial(vials), base_lot_id: bags.lots[0].id });
  await prepare({ base_lot_id: bags.lots[0].id });
  assert.deepEqual(
    (await nurse.get('/trace?lot=00417')).map((lot) => [lot.item.name, lot.bags, lot.stock[0].quantity]),
    [
      ['Cefuroxime', 1, 4],
      ['Sodium chloride', 2, 3],
    ],
  );
  assert.equal((await nurse.get('/iv?lot=00417')).length, 2);
  assert.deepEqual(await nurse.get('/trace?lot=417'), []);
});

test('a trace lists plain dispenses once, leaves out reversed ones, and only counts other wards', async () => {
  const [here, there] = await onBothWards('T1');
  const plain = await give(ward, here, { quantity: 2 });
  await nurse.giveBack({ dispense_id: plain.id, quantity: 1 });
  await nurse.operate(`/transactions/${(await give(ward, here)).id}/reverse`, { reason: 'Wrong patient' });
  const bag = await prepare(withVial(here, { dispense_id: (await give(ward, here)).id }));
  await Promise.all([give(icu, there), give(icu, there), icu.prepare(withVial(there))]);

  const [lot] = await nurse.get('/trace?lot=t1');
  assert.deepEqual([lot.bags, lot.dispenses, lot.patients], [1, 1, 1]);
  assert.deepEqual(lot.hidden, { bags: 1, dispenses: 2, stock: 7 });
  assert.deepEqual(
    lot.stock.map((share) => [share.ward_name, share.quantity]),
    [['Ward 4', 8]],
  );

  const { body } = await nurse.send('GET', `/trace/${lot.id}/uses?limit=1`);
  const uses = [...body.data, ...(await nurse.get(`/trace/${lot.id}/uses?cursor=${body.next}`))];
  assert.deepEqual(
    uses.map((use) => [use.kind, use.id, use.quantity, use.returned]),
    [
      ['bag', bag.id, 1, 0],
      ['dispense', plain.id, 2, 1],
    ],
  );
});

test('the CSV holds uses, stock and what was not shown, and keeps a name from being a formula', async () => {
  const [here, there] = await onBothWards('CSV/1');
  const bag = await prepare({ ...withVial(here), patient_id: (await ward.admit({ name: '=1+1' })).id });
  await give(icu, there);
  const sheet = await nurse.get('/trace.csv?lot=CSV%2F1');
  const { data } = Papa.parse(sheet.toString(), { header: true, skipEmptyLines: true });
  assert.deepEqual(
    data.map((row) => [row.Record, row.Patient, row.Quantity, row.Bag]),
    [
      ['IV bag', "'=1+1", '1 vial', bag.label_code],
      ['In stock', '', '9 vials', ''],
      ['Dispenses not shown', '', '1', ''],
      ['Stock not shown', '', '9 vials', ''],
    ],
  );
});

test('a hold stops a lot on every ward, flags its running bags, and can be lifted', async () => {
  const [, there] = await onBothWards('R1');
  const [running, waiting] = await Promise.all([1, 2].map(() => icu.prepare(withVial(there))));
  await icu.start(running);
  const recalled = async () => (await icu.nurse.get(`/wards/${icu.id}/home`)).bags.recalled;
  const [{ id }] = await pharmacist.get('/trace?lot=R1');
  const request = { lot_id: id, reason: 'Glass particles' };
  await assert.rejects(nurse.operate('/holds', request), { status: 403 });
  await assert.rejects(pharmacist.operate('/holds', { ...request, reason: ' ' }), { status: 400 });
  const hold = await pharmacist.operate('/holds', request);
  await assert.rejects(pharmacist.operate('/holds', request), { code: 'already_held' });

  const held = { code: 'lot_held' };
  await assert.rejects(give(icu, there), held);
  await assert.rejects(icu.prepare(withVial(there)), held);
  await assert.rejects(icu.start(waiting), held);
  const restocked = await icu.stock(there.item, [{ lot: 'r1', expiry: hold.expiry, quantity: 1 }]);
  await assert.rejects(give(icu, restocked), held);
  assert.equal(await recalled(), 1);
  await icu.stop(running);
  assert.equal(await recalled(), 0);
  const [listed] = await icu.nurse.get('/holds');
  assert.deepEqual(
    [listed.lot, listed.reason, listed.placed_by_name],
    ['R1', 'Glass particles', 'Rania Haddad'],
  );
  assert.ok((await icu.nurse.get(`/wards/${icu.id}/events`)).some(({ action }) => action === 'lot.held'));

  const lift = (by) => by.post(`/holds/${hold.id}/lift`, { reason: 'Cleared by the maker' });
  await assert.rejects(lift(nurse), { status: 403 });
  await lift(pharmacist);
  assert.equal((await icu.start(waiting)).status, 'running');
  assert.deepEqual(await nurse.get('/holds'), []);
  assert.equal((await nurse.get('/holds?status=lifted'))[0].lift_reason, 'Cleared by the maker');

  await pharmacist.operate('/holds', request);
  await lift(pharmacist);
  await assert.rejects(give(icu, there), held);
});
