import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague, pharmacist } = ward;

const addUnit = (name) => pharmacist.post(`/wards/${ward.id}/units`, { name, type: 'med_cart' });
const unitNames = async (query = '') =>
  (await nurse.get(`/wards/${ward.id}/units${query}`)).map((unit) => unit.name);
const change = (shelf, fields) => pharmacist.patch(`/compartments/${shelf.id}`, fields);
const restock = (shelf) =>
  nurse.restock({ compartment_id: shelf.id, quantity: 1, lot: 'N', expiry: ward.day(90) });

test('a new unit is listed as locked, with its compartments in shelf order', async () => {
  const unit = await addUnit(' Night cart ');
  for (const label of ['A10', 'B1', 'A2']) await ward.stock(PARACETAMOL, 0, { unitId: unit.id, label });
  assert.ok((await unitNames()).includes('Night cart'));
  const { lock_state: lock, compartments } = await nurse.get(`/units/${unit.id}`);
  assert.deepEqual([lock, ...compartments.map(({ label }) => label)], ['locked', 'A2', 'A10', 'B1']);
});

test('a label is used once in a unit, until its compartment is archived', async () => {
  const first = await ward.stock(PARACETAMOL, 0, { label: 'Fridge' });
  await assert.rejects(ward.stock(PARACETAMOL, 0, { label: ' fridge' }), { code: 'label_taken' });
  await change(first, { archived: true });
  await ward.stock(PARACETAMOL, 0, { label: 'Fridge' });
  await assert.rejects(restock(first), { code: 'compartment_archived' });
});

test('max cannot be below par, whichever of them changes', async () => {
  const refused = { status: 400, fields: { max_level: 'Max cannot be below par.' } };
  await assert.rejects(ward.stock(PARACETAMOL, 0, { par_level: 9, max_level: 8 }), refused);
  const shelf = await ward.stock(PARACETAMOL, 0);
  await assert.rejects(change(shelf, { par_level: 21 }), refused);
  await assert.rejects(change(shelf, { max_level: 4 }), refused);
});

test('what holds stock, even expired stock, cannot be archived or given another item', async () => {
  const unit = await addUnit('Old cart');
  const shelf = await ward.stock(PARACETAMOL, [{ expiry: ward.day(-1), quantity: 2 }], { unitId: unit.id });
  const other = await pharmacist.post('/items', MORPHINE);
  await assert.rejects(pharmacist.patch(`/units/${unit.id}`, { archived: true }), { code: 'holds_stock' });
  await assert.rejects(change(shelf, { archived: true }), { code: 'holds_stock' });
  await assert.rejects(change(shelf, { item_id: other.id }), { code: 'holds_stock' });

  await nurse.waste({ stock_lot_id: shelf.lots[0].id, quantity: 2 });
  assert.equal((await change(shelf, { item_id: other.id })).item.name, 'Morphine');
});

test('an emptied compartment with an open dose cannot be archived', async () => {
  const shelf = await ward.stock(MORPHINE, 1);
  await nurse.dispense({
    compartment_id: shelf.id,
    patient_id: ward.patient.id,
    quantity: 1,
    dose: '4',
    witness: colleague.witness,
  });
  await assert.rejects(change(shelf, { archived: true }), { code: 'has_open_matters' });
});

test('an archived unit takes no stock, and comes back with its compartments', async () => {
  const unit = await addUnit('Spare cart');
  const shelf = await ward.stock(PARACETAMOL, 0, { unitId: unit.id });
  await pharmacist.patch(`/units/${unit.id}`, { archived: true });
  assert.deepEqual(await unitNames('?archived=true'), ['Spare cart']);
  assert.ok(!(await nurse.get(`/wards/${ward.id}/stock`)).some(({ id }) => id === unit.id));
  await assert.rejects(restock(shelf), { code: 'compartment_archived' });
  await assert.rejects(ward.stock(PARACETAMOL, 0, { unitId: unit.id }), { code: 'unit_archived' });

  await pharmacist.patch(`/units/${unit.id}`, { archived: false });
  await restock(shelf);
  assert.equal(await ward.balance(shelf), 1);
});

test('of an archiving and a restock sent at once, only one goes through', async () => {
  for (let round = 0; round < 8; round += 1) {
    const unit = await addUnit(`Cart ${round}`);
    const shelf = await ward.stock(PARACETAMOL, 0, { unitId: unit.id });
    const path = round % 2 ? `/units/${unit.id}` : `/compartments/${shelf.id}`;
    await Promise.allSettled([restock(shelf), pharmacist.patch(path, { archived: true })]);
    const { archived, quantity } = await ward.look(shelf);
    assert.equal(quantity, archived ? 0 : 1);
  }
});

test("a unit's labels come 21 to a page, or one alone, and never for another unit's compartment", async () => {
  const unit = await addUnit('Long cart');
  const { id: itemId } = await pharmacist.post('/items', {
    ...PARACETAMOL,
    name: 'Παρακεταμόλη '.repeat(20),
  });
  const add = (_, index) =>
    pharmacist.post(`/units/${unit.id}/compartments`, {
      label: `D${index}`,
      item_id: itemId,
      par_level: 0,
      max_level: 0,
    });
  const [first] = await Promise.all(Array.from({ length: 22 }, add));
  const pages = async (query) =>
    (await nurse.get(`/units/${unit.id}/labels${query}`)).toString('latin1').match(/\/Type \/Page\b/g).length;
  assert.deepEqual([await pages(''), await pages(`?compartment_id=${first.id}`)], [2, 1]);
  await assert.rejects(nurse.get(`/units/${ward.unit.id}/labels?compartment_id=${first.id}`), {
    status: 404,
  });
});

test('a lot can be read by its id', async () => {
  const compartment = await ward.stock(PARACETAMOL, 7);
  const lot = await ward.nurse.get(`/lots/${compartment.lots[0].id}`);
  assert.deepEqual(
    [lot.compartment_id, lot.lot, lot.expiry, lot.quantity],
    [compartment.id, 'LOT1', ward.day(400), 7],
  );
});
