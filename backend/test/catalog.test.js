import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, pharmacist } = ward;

const add = (fields) => pharmacist.post('/items', { ...PARACETAMOL, ...fields });
const change = (item, fields) => pharmacist.patch(`/items/${item.id}`, fields);
const link = (item, barcode, packSize) =>
  pharmacist.post(`/items/${item.id}/barcodes`, { barcode, pack_size: packSize });
const codesOf = (item) => item.barcodes.map((code) => [code.key, code.pack_size]);

test('an item keeps its capitals, loses stray spaces, and has exact decimals', async () => {
  const item = await add({
    name: ' HYDROmorphone ',
    dose_per_unit: '02.50',
    dose_unit: 'mg',
    unit_cost: '0.10',
  });
  assert.deepEqual(
    [item.name, item.dose_per_unit, item.unit_cost, item.active],
    ['HYDROmorphone', '2.5', '0.1', true],
  );
});

test('each wrong field of an item is named', async () => {
  const { fields } = await add({ name: ' ', kind: 'potion', unit_cost: 3 }).catch((refusal) => refusal);
  assert.deepEqual(Object.keys(fields).sort(), ['kind', 'name', 'unit_cost']);
  await assert.rejects(add({ dose_per_unit: '5' }), {
    status: 400,
    message: /both the content and its unit/,
  });
});

test('search takes words in any order, treats % as a character, and pages without gaps', async () => {
  for (const strength of ['5%', '50 mg', '500 mg']) await add({ name: 'Lidocaïne', strength });
  const found = async (q) =>
    (await nurse.get(`/items?${new URLSearchParams({ q })}`)).map((item) => item.strength);
  assert.deepEqual(await found('500MG lidocaine'), ['500 mg']);
  assert.deepEqual(await found('lido 5%'), ['5%']);

  const { body: first } = await nurse.send('GET', '/items?q=lido&limit=2');
  const { body: rest } = await nurse.send('GET', `/items?q=lido&limit=2&cursor=${first.next}`);
  assert.deepEqual([...first.data, ...rest.data].map((item) => item.strength).sort(), [
    '5%',
    '50 mg',
    '500 mg',
  ]);
  assert.equal(rest.next, undefined);
});

test('once stock has moved, what its entries mean cannot change, but the name and cost can', async () => {
  const item = await change(await add(), { strength: '1 g' });
  await ward.stock(item);
  for (const fields of [
    { strength: '500 mg' },
    { form: 'Syrup' },
    { unit: 'box' },
    { dose_per_unit: '1', dose_unit: 'g' },
  ])
    await assert.rejects(change(item, fields), { code: 'item_fixed' });
  const renamed = await change(item, { name: 'Acetaminophen', unit_cost: '0.03', strength: '1 g' });
  assert.deepEqual([renamed.name, renamed.unit_cost, renamed.has_moved], ['Acetaminophen', '0.03', true]);
});

test('restricting takes one person, and lifting it takes two', async () => {
  const item = await change(await add({ ...MORPHINE, restricted: false }), { restricted: true });
  await assert.rejects(change(item, { restricted: false, name: 'Water' }), { code: 'witness_required' });
  await assert.rejects(change(item, { restricted: false, witness: pharmacist.witness }), {
    code: 'own_witness',
  });
  assert.equal((await nurse.get(`/items/${item.id}`)).name, 'Morphine');
  assert.equal((await change(item, { restricted: false, witness: nurse.witness })).restricted, false);
});

test('a deactivated item is not dispensed or given a compartment, and can still be wasted', async () => {
  const shelf = await ward.stock(PARACETAMOL, 4);
  await change(shelf.item, { active: false });
  await assert.rejects(
    nurse.dispense({ compartment_id: shelf.id, patient_id: ward.patient.id, quantity: 1 }),
    { code: 'item_inactive' },
  );
  await assert.rejects(ward.stock(shelf.item), { code: 'item_inactive' });
  await nurse.waste({ stock_lot_id: shelf.lots[0].id, quantity: 4 });
  assert.equal(await ward.balance(shelf), 0);
});

test("an item has several barcodes with pack sizes, and of a pack's code only the product is kept", async () => {
  const item = await add({ barcode: '9521234500018' });
  await link(item, '(01)19521234500015(17)280630(10)AB1234', 20);
  await link(item, '19521234500015', 28);
  const linked = await link(item, '19521234500015');
  assert.deepEqual(codesOf(linked), [
    ['09521234500018', 1],
    ['19521234500015', 28],
  ]);

  const replaced = await change(item, {
    barcodes: [{ barcode: '19521234500015' }, { barcode: 'ward-17', pack_size: 5 }],
  });
  assert.deepEqual(codesOf(replaced), [
    ['19521234500015', 28],
    ['WARD-17', 5],
  ]);
  assert.equal(replaced.barcode, '19521234500015');
});

test('a barcode belongs to one item in every spelling, and the refusal names that item', async () => {
  await add({ name: 'Senna', barcode: '042100005264' });
  const taken = { code: 'barcode_taken', message: /Senna 500 mg/ };
  await assert.rejects(add({ name: 'Bisacodyl', barcode: '04252614' }), taken);
  await assert.rejects(add({ name: 'Bisacodyl', barcodes: [{ barcode: '04252614' }] }), taken);
  assert.deepEqual(await nurse.get('/items?q=bisacodyl'), []);

  const other = await add();
  await assert.rejects(link(other, '010004210000526410A1'), taken);
  await assert.rejects(change(other, { barcode: '0042100005264' }), taken);
});

test('a damaged code, a lot code, a wristband or a shelf label cannot be linked', async () => {
  const item = await add();
  for (const code of ['(01)09521234500019', '1728063010AB1234', '8018952123450000047116', `TLC-${item.id}`])
    await assert.rejects(link(item, code), { code: 'bad_barcode' });
});
