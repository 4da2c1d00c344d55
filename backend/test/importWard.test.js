import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { waitUntil } from '../../test/support/waitUntil.js';
import { GLOVES, MORPHINE, openHospital, ORAL_MORPHINE, PARACETAMOL } from '../../test/support/hospital.js';
import { importer } from '../../test/support/spreadsheets.js';
import { sql } from '../src/models/sql.js';
import { verifyLedger } from '../src/services/verification.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { admin, nurse, pharmacist } = ward;
const { preview, commit } = importer(pharmacist, ward.id);

const LATER = ward.day(500);
const stockFile = (...rows) =>
  ['Item,Storage unit,Compartment,Lot,Expiry,Quantity,Par,Max', ...rows].join('\n');
const addItem = (name, like = PARACETAMOL) => pharmacist.post('/items', { ...like, name });
const codes = (remarks) => remarks.map(({ row, code }) => [row, code]);
const unitNamed = async (name) =>
  (await nurse.get(`/wards/${ward.id}/stock`)).find((unit) => unit.name === name);
const shelvesOf = async (name) =>
  (await unitNamed(name)).compartments.map((shelf) => [shelf.label, shelf.item.name, shelf.quantity]);
const stockOf = async (item) =>
  (
    await hospital.db.row(
      sql`select coalesce(sum(balance), 0) as sum from compartments where item_id = ${item.id}`,
    )
  ).sum;

test('opening stock makes its units and compartments, and can be dispensed at once', async () => {
  await Promise.all([addItem('Aspirin'), addItem('Gloves', GLOVES), addItem('Swabs', GLOVES)]);
  const { summary } = await commit(
    'stock',
    stockFile(
      `Aspirin 500mg,Med cart,A1,00417,${LATER},30,10,60`,
      `ASPIRIN,med cart,a1,OLD,${ward.day(-1)},5,,`,
      'Gloves,Store,S1,,,12,,',
      'Swabs,Store,S1,,,0,,',
    ),
  );
  assert.deepEqual([summary.units, summary.compartments, summary.quantity, summary.expired], [2, 3, 47, 1]);
  assert.deepEqual(await shelvesOf('Store'), [
    ['S1', 'Gloves', 12],
    ['S1-2', 'Swabs', 0],
  ]);

  const {
    type,
    compartments: [shelf],
  } = await unitNamed('Med cart');
  assert.deepEqual([type, shelf.par_level, shelf.max_level], ['med_cart', 10, 60]);
  const { entries } = await nurse.dispense({
    compartment_id: shelf.id,
    patient_id: ward.patient.id,
    quantity: 2,
  });
  assert.deepEqual([entries[0].lot, entries[0].balance], ['00417', 33]);
});

test('restricted opening stock awaits a countersignature, and a liquid is given in mL', async () => {
  await Promise.all([addItem('Pethidine', MORPHINE), addItem('Oramorph', ORAL_MORPHINE)]);
  const { id } = await commit(
    'stock',
    stockFile(`Pethidine,Safe,1,P1,${LATER},20,,`, `Oramorph,Safe,2,O1,${LATER},92.5,,`),
  );
  const signature = (await nurse.get(`/wards/${ward.id}/countersignatures`)).find((one) => one.id === id);
  assert.deepEqual(
    signature.statement.map((line) => [line.item.name, line.quantity]),
    [
      ['Pethidine', 20],
      ['Oramorph', 925],
    ],
  );
});

test('the same stock comes in once: sent twice at once, saved another way, or after renaming and use', async () => {
  const item = await addItem('Bisoprolol');
  const file = stockFile(`Bisoprolol,Cupboard,B1,k12,${LATER},40,,`);
  const answers = await Promise.all([commit('stock', file), importer(admin, ward.id).commit('stock', file)]);
  assert.deepEqual(answers.map(({ summary }) => summary.added).sort(), [0, 1]);

  const unit = await unitNamed('Cupboard');
  const [shelf] = unit.compartments;
  await pharmacist.patch(`/units/${unit.id}`, { name: 'Night cupboard' });
  await pharmacist.patch(`/compartments/${shelf.id}`, { label: 'C7' });
  await pharmacist.patch(`/lots/${shelf.lots[0].id}`, { lot: 'K21', reason: 'Mistyped' });
  await nurse.dispense({ compartment_id: shelf.id, patient_id: ward.patient.id, quantity: 40 });

  const again = await commit('stock', `Stock list\r\n\r\n${file.toUpperCase().replaceAll(',', '\t')}`);
  assert.deepEqual(codes(again.notes), [[4, 'already_stocked']]);
  assert.deepEqual([await stockOf(item), await unitNamed('CUPBOARD')], [0, undefined]);
});

test('a lot that is on the books is neither raised nor lowered, and a new one joins it', async () => {
  const shelf = await ward.stock({ ...PARACETAMOL, name: 'Digoxin' }, [
    { lot: 'A', expiry: LATER, quantity: 10 },
    { lot: 'B', expiry: LATER, quantity: 10 },
  ]);
  await commit(
    'stock',
    `Drug,Batch,Exp,Qty\nDigoxin,A,${LATER},3\nDigoxin,B,${LATER},30\nDigoxin,C,${LATER},5`,
  );
  assert.deepEqual(
    (await ward.look(shelf)).lots.map((lot) => lot.quantity),
    [10, 10, 5],
  );
});

test('an import that was reversed can be sent again, corrected', async () => {
  const item = await addItem('Enalapril');
  const { id } = await commit('stock', stockFile(`Enalapril,Shelf,E1,E,${LATER},500,,`));
  await pharmacist.operate(`/transactions/${id}/reverse`, { reason: 'Wrong file' });
  await commit('stock', stockFile(`Enalapril,Shelf,E1,E,${ward.day(600)},50,,`));
  assert.deepEqual([await stockOf(item), await shelvesOf('Shelf')], [50, [['E1', 'Enalapril', 50]]]);
});

test('bins that each hold several items become storage units, and items are found by their codes', async () => {
  await commit('items', 'ProductCode,Name,LotAndExpiryControl\nG1,Gauze,\nG2,Tape,\nG3,Gliclazide 80mg,TRUE');
  const file =
    'Product code,Lot number,Expiration date,Bin location,OB QOH,Physical QOH\nG1,,,RACK1,,30\ng2,,,RACK1,,4\nG3,0898,12/31/2025,RACK1,,9800';
  const { columns, rows } = await commit('stock', file);
  assert.deepEqual([columns.quantity, rows[2].lot, rows[2].expiry], ['Physical QOH', '0898', '2025-12-31']);
  assert.deepEqual(await shelvesOf('RACK1'), [
    ['A1', 'Gauze', 30],
    ['A2', 'Tape', 4],
    ['A3', 'Gliclazide 80mg', 9800],
  ]);
});

test('each fault in a stock file is named, and none of the file is written', async () => {
  const [item] = await Promise.all([
    addItem('Heparin'),
    addItem('Insulin'),
    addItem('Insulin', { ...PARACETAMOL, strength: '100 units/mL' }),
    ward.stock({ ...PARACETAMOL, name: 'Labetalol' }, [{ lot: 'L', expiry: LATER, quantity: 1 }]),
  ]);
  const faults = {
    [`Heparin,Fridge,F1,H,${LATER},2,,`]: 'repeated',
    [`Heparin,Fridge,F2,H,${ward.day(9)},2,,`]: 'lot_expiry_conflict',
    [`Labetalol,Fridge,F3,L,${ward.day(9)},2,,`]: 'lot_expiry_conflict',
    [`Heparin,Fridge,F1,,${LATER},2,,`]: 'value_missing',
    [`Heparin,Fridge,F1,H2,${LATER},,,`]: 'value_missing',
    [`Heparin,Fridge,F1,H3,${LATER},-2,,`]: 'bad_value',
    [`Heparin,Fridge,F1,H4,${LATER},2.5,,`]: 'bad_value',
    [`Heparin,Fridge,F4,H5,${LATER},2,9,3`]: 'bad_value',
    [`Heparin, sodium,Fridge,F1,H6,${LATER},2,1,3`]: 'too_many_cells',
    [`Insulin,Fridge,F5,I,${LATER},2,,`]: 'item_ambiguous',
    [`Unobtainium,Fridge,F6,U,${LATER},2,,`]: 'item_unknown',
  };
  const file = stockFile(`Heparin,Fridge,F1,H,${LATER},8,,`, ...Object.keys(faults));
  assert.deepEqual(
    codes((await preview('stock', file)).problems),
    Object.values(faults).map((code, index) => [index + 3, code]),
  );
  await assert.rejects(commit('stock', file), { code: 'import_has_problems' });
  assert.deepEqual([await stockOf(item), await unitNamed('Fridge')], [0, undefined]);

  const inBoxes = await preview('stock', `Item,Lot,Expiry,Quantity,Unit\nHeparin,H,${LATER},2,box`);
  assert.match(inBoxes.problems[0].message, /counts in “box”, but Heparin 500 mg is counted in “tablet”/);
});

test('a long import shows its progress, shows no stock before it ends, and leaves none if it is overtaken', async () => {
  const [item, last] = await Promise.all([
    addItem('Metformin'),
    ward.stock({ ...PARACETAMOL, name: 'Naproxen' }, 0),
  ]);
  const lots = Array.from({ length: 1000 }, (_, n) => `Metformin,Bulk,M1,M${n},${LATER},1,,`);
  const id = randomUUID();
  let refused;
  await hospital.db.transaction(async (db) => {
    await db.rows(sql`update compartments set archived = true where id = ${last.id}`);
    const file = stockFile(...lots, `Naproxen,,,N,${LATER},1,,`);
    refused = assert.rejects(commit('stock', file, { client_id: id }), { code: 'compartment_archived' });
    const { done, total } = await waitUntil(() => pharmacist.get(`/imports/${id}/progress`));
    assert.ok(done > 0 && done < total);
    assert.deepEqual([await admin.get(`/imports/${id}/progress`), await stockOf(item)], [null, 0]);
  });
  await refused;
  assert.deepEqual([await stockOf(item), await unitNamed('Bulk')], [0, undefined]);
});

test('the ledger verifies after every import above', async () => {
  const problems = [];
  await verifyLedger(hospital.newContext(), { onProblem: (problem) => problems.push(problem) });
  assert.deepEqual(problems, []);
});

const patientsNamed = (q) => nurse.get(`/patients?ward_id=${ward.id}&q=${q}`);

test('dates that could be day-first or month-first are asked about, once', async () => {
  const file = 'MRN;Surname;First name;DOB\n0051;Lind;Tomas;02/09/1971\n0052;Lind;Åsa;09/01/1946';
  const { problems } = await preview('patients', file);
  assert.deepEqual(codes(problems), [[2, 'date_order']]);
  assert.match(problems[0].message, /2 September 1971 or 9 February 1971/);
  await assert.rejects(commit('patients', file), { code: 'import_has_problems' });

  await commit('patients', file, { date_order: 'day_first' });
  const [{ name, mrn, wristband_code: band, birth_date: born }] = await patientsNamed('tomas');
  assert.deepEqual([name, mrn, band, born], ['Tomas Lind', '0051', '0051', '1971-09-02']);
  assert.equal((await commit('patients', file, { date_order: 'day_first' })).summary.unchanged, 2);
});

test('a patient list fills an empty allergy note, never replaces one, and readmits nobody', async () => {
  await Promise.all([
    ward.admit({ mrn: 'A1', name: 'Quinn A' }),
    ward.admit({ mrn: 'A2', name: 'Quinn B', allergies: 'penicillin' }),
  ]);
  await nurse.patch(`/patients/${(await ward.admit({ mrn: 'A3', name: 'Quinn C' })).id}`, {
    discharged: true,
  });
  const rows = ['a1,Quinn A,latex', 'A2,Quinn B,none', 'A3,Quinn C,'].map((row) => `${row},1958-03-14`);
  const { notes } = await commit('patients', ['MRN,Name,Allergies,Born', ...rows].join('\n'));
  assert.deepEqual(codes(notes), [
    [3, 'allergies_kept'],
    [4, 'discharged'],
  ]);
  assert.deepEqual(
    (await patientsNamed('quinn')).map((patient) => patient.allergies),
    ['latex', 'penicillin'],
  );
});

test('a patient list cannot take over another person’s MRN or wristband, or bring in other wards', async () => {
  const other = await admin.post('/wards', { name: 'Ward 7', time_zone: 'UTC' });
  await Promise.all([
    ward.admit({ mrn: 'B1', wristband_code: 'BAND' }),
    ward.admit({ mrn: 'B2', ward_id: other.id, name: 'Hidden Name' }),
  ]);
  const report = await preview(
    'patients',
    'MRN,Name,DOB,Wristband\nB1,X,1990-01-20,\nB2,X,1958-03-14,\nB3,X,1990-01-20,band\nB4,X,1990-01-20,\nb4,Y,1990-01-20,',
  );
  assert.deepEqual(codes(report.problems), [
    [2, 'mrn_taken'],
    [3, 'mrn_taken'],
    [4, 'wristband_taken'],
    [6, 'repeated'],
  ]);
  assert.doesNotMatch(JSON.stringify(report), /Hidden Name/);
  const mixed = await preview('patients', 'MRN,Name,DOB,Ward\nC1,X,1990-01-20,4\nC2,Y,1990-01-20,7');
  assert.deepEqual(codes(mixed.problems), [[null, 'several_wards']]);
});
