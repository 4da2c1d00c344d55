import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { DAY } from '@twinlatch/rules';
import { MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';
import { lengthen } from '../../test/support/ledgers.js';
import { writeRegister } from '../../test/support/registerStory.js';
import { RECENT_ROWS } from '../src/services/verification.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, colleague, pharmacist } = ward;
const { shelf, path, days, other } = await writeRegister(hospital, ward);
afterEach(() => hospital.clock.reset());

const linesOf = (query = '') => nurse.get(`${path}/lines?${query}`);
const numbersOf = async (query) => (await linesOf(query)).map((line) => line.seq ?? line.type).reverse();

test('the register runs in the order written, with doses, balances and counts', async () => {
  const lines = (await linesOf()).reverse();
  assert.deepEqual(
    lines.map((line) => [line.type, line.delta, line.given, line.wasted, line.balance]),
    [
      ['restock', 10, undefined, undefined, 10],
      ['dispense', -1, '4', '0', 9],
      ['waste', 0, '0', '6', 9],
      ['count', 0, undefined, undefined, 9],
      ['dispense', -1, '2.5', '0', 8],
      ['dispense', -2, '20', '0', 6],
      ['return', 1, '-10', '0', 7],
    ],
  );
  assert.deepEqual(lines[4].account, { given: '2.5', wasted: '0', returned: '0', open: '7.5' });
  assert.deepEqual([lines[1].user_name, lines[1].witness_name], ['Amara Okafor', 'Jonas Berg']);
  assert.deepEqual([lines[3].handover, lines[3].signature.witness_name], [true, 'Amara Okafor']);
  assert.equal(lines[6].signature.witness_name, 'Rania Haddad');
});

test('its head gives the balance, the last count and how much was checked', async () => {
  const { balance, open_doses: openDoses, last_counted_at: counted, integrity } = await nurse.get(path);
  const [last, , , count] = await linesOf();
  assert.deepEqual([balance, openDoses, counted], [7, 1, count.occurred_at]);
  assert.deepEqual([integrity.state, integrity.checked_from, integrity.last_hash], ['intact', 1, last.hash]);
});

test('pages of any size give the same lines', async () => {
  const all = (await linesOf()).map((line) => line.id);
  for (const limit of [1, 2, 3]) {
    const ids = [];
    for (let cursor = ''; cursor !== undefined;) {
      const { body } = await nurse.send('GET', `${path}/lines?limit=${limit}&cursor=${cursor}`);
      ids.push(...body.data.map((line) => line.id));
      cursor = body.next;
    }
    assert.deepEqual(ids, all);
  }
});

test("it filters by the ward's days, by patient and by either signer", async () => {
  assert.deepEqual(await numbersOf(`to=${days[0]}`), [1, 2, 3]);
  assert.deepEqual(await numbersOf(`from=${days[1]}&to=${days[1]}`), ['count', 4]);
  assert.deepEqual(await numbersOf(`from=${days[2]}`), [5, 6]);
  assert.deepEqual(await numbersOf(`from=${ward.day(1)}`), []);
  assert.deepEqual(await numbersOf(`patient_id=${other.id}`), [4]);
  assert.deepEqual(await numbersOf(`user_id=${pharmacist.id}`), [1, 6]);
  assert.deepEqual(await numbersOf(`user_id=${nurse.id}&from=${days[1]}`), ['count', 4, 5, 6]);
  await assert.rejects(linesOf(`from=${days[1]}&to=${days[0]}`), { code: 'invalid_input' });
});

test('it lists the patients and people who appear in it, discharged ones too', async () => {
  await nurse.patch(`/patients/${other.id}`, { discharged: true });
  await ward.admit({ name: 'Never Dosed' });
  const names = async (list) => (await nurse.get(`${path}/${list}`)).map(({ name }) => name);
  assert.deepEqual((await names('patients')).sort(), ['Elena Horvat', other.name]);
  assert.deepEqual(await names('patients?q=0048213'), [other.name]);
  assert.deepEqual(await names('people'), ['Amara Okafor', 'Jonas Berg', 'Rania Haddad']);
  assert.deepEqual(await names(`people?from=${days[1]}&to=${days[1]}`), ['Amara Okafor', 'Jonas Berg']);
});

test('a patient from before the most recent entries is listed only by a search', async () => {
  const compartment = await ward.stock(MORPHINE);
  await nurse.dispense({
    compartment_id: compartment.id,
    patient_id: ward.patient.id,
    quantity: 1,
    witness: colleague.witness,
  });
  await lengthen(hospital, ward, compartment, RECENT_ROWS);

  const patientsPath = `/compartments/${compartment.id}/register/patients`;
  assert.deepEqual(await nurse.get(patientsPath), []);
  assert.deepEqual(
    (await nurse.get(`${patientsPath}?q=horvat`)).map(({ id }) => id),
    [ward.patient.id],
  );
});

test('a late entry is on the page of the day when it was written', async () => {
  const own = await ward.stock(MORPHINE);
  const late = {
    late: true,
    occurred_at: new Date(Date.now() - 3 * DAY).toISOString(),
    witness: colleague.witness,
  };
  await nurse.dispense({ compartment_id: own.id, patient_id: ward.patient.id, quantity: 1, ...late });
  const [line] = await nurse.get(`/compartments/${own.id}/register/lines?from=${ward.day(-1)}`);
  assert.deepEqual([line.late, line.occurred_at], [true, late.occurred_at]);
});

test('a register outlives its compartment being given another item, and its item being unrestricted', async () => {
  const own = await hospital.openWard();
  const { witness } = own.colleague;
  const [reassigned, freed, plain] = [
    await own.stock(MORPHINE, 2),
    await own.stock(MORPHINE),
    await own.stock(PARACETAMOL),
  ];
  await own.stock(MORPHINE, 0);
  await own.nurse.waste({ stock_lot_id: reassigned.lots[0].id, quantity: 2, witness });
  await own.pharmacist.patch(`/compartments/${reassigned.id}`, { item_id: plain.item_id });
  await own.nurse.restock({ compartment_id: reassigned.id, quantity: 50, lot: 'P', expiry: own.day(90) });
  await own.pharmacist.patch(`/items/${freed.item_id}`, { restricted: false, witness });

  const registers = await own.nurse.get(`/wards/${own.id}/registers`);
  assert.deepEqual(
    registers.map(({ label, item, balance, closed }) => [label, item.name, balance, closed]),
    [
      ['A4', 'Morphine', 0, false],
      ['A1', 'Morphine', 0, true],
      ['A2', 'Morphine', 10, true],
    ],
  );
  const former = await own.nurse.get(
    `/compartments/${reassigned.id}/register/lines?item_id=${reassigned.item_id}`,
  );
  assert.deepEqual(
    former.map((line) => line.type),
    ['waste', 'restock'],
  );
  await assert.rejects(own.nurse.get(`/compartments/${plain.id}/register`), { status: 404 });
  await assert.rejects(own.nurse.get(`/compartments/${shelf.id}/register`), { code: 'not_ward_member' });
});
