import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { IMPORT_KINDS, IMPORT_MEGABYTES, IMPORT_ROWS, IMPORT_UNPACKED_MEGABYTES } from '@twinlatch/rules';
import { MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';
import { importer, workbookOf } from '../../test/support/spreadsheets.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { admin, pharmacist } = ward;
const { preview, commit } = importer(pharmacist, ward.id);

const MEGABYTE = 1024 * 1024;
const catalog = (q) => pharmacist.get(`/items?q=${q}`);
const codes = (remarks) => remarks.map(({ row, code }) => [row, code]);

test('a preview writes nothing, a commit writes all, and the same file again adds nothing', async () => {
  const file = `Name,Strength,Form,Unit,Kind,Barcode,Pack size,Unit cost
    Amoxicillin,500 mg,Capsule,capsule,medicine,09506000134352,21,0.12
    Amoxicillin,500 mg,Capsule,capsule,medicine,036000291452,100,0.12
    Amoxicillin,250 mg,Capsule,capsule,,,,`;
  const seen = await preview('items', file);
  assert.deepEqual([seen.committed, seen.problems, seen.summary.added], [false, [], 2]);
  assert.deepEqual(await catalog('amoxicillin'), []);

  assert.deepEqual((await commit('items', file)).rows, seen.rows);
  const [, strong] = await catalog('amoxicillin');
  assert.deepEqual([strong.strength, strong.kind, strong.unit_cost], ['500 mg', 'medicine', '0.12']);
  assert.deepEqual(
    strong.barcodes.map((link) => link.pack_size),
    [21, 100],
  );

  const { summary } = await commit('items', file.toUpperCase().replaceAll(',', ';').replaceAll('.', ','));
  assert.deepEqual([summary.added, summary.changed, summary.unchanged], [0, 0, 3]);
  assert.equal((await admin.get('/audit-events?topic=imports')).length, 1);
});

test('one bad row stops the whole file, and each problem has its row and cause', async () => {
  const file = '\ufeffNAME,Barcode,Restricted\nCefalexin,,\nCefazolin,9.52123E+12,\n\nCefuroxime,,maybe';
  const { problems } = await preview('items', file);
  assert.deepEqual(codes(problems), [
    [3, 'rounded'],
    [5, 'bad_value'],
  ]);
  assert.match(problems[0].message, /Barcode “9.52123E\+12” has lost digits to the spreadsheet’s rounding/);
  await assert.rejects(commit('items', file), {
    status: 422,
    code: 'import_has_problems',
    details: { problems },
  });
  assert.deepEqual(await catalog('cefalexin'), []);
});

test('an item matches on its barcode, a blank changes nothing, and the change is logged', async () => {
  const item = await pharmacist.post('/items', {
    ...PARACETAMOL,
    name: 'Ibuprofn',
    barcode: '5012345678900',
    unit_cost: '0.5',
  });
  const { rows } = await commit('items', 'GTIN,Product name,Price\n05012345678900,Ibuprofen,');
  assert.deepEqual(rows[0].changes, { name: { from: 'Ibuprofn', to: 'Ibuprofen' } });
  const { has_moved: _moved, ...before } = item;
  assert.deepEqual(await catalog('ibuprofen'), [{ ...before, name: 'Ibuprofen' }]);
  const [event] = await admin.get('/audit-events?topic=items');
  assert.deepEqual([event.subject_id, event.details.previous_name], [item.id, 'Ibuprofn']);
});

test('an item whose stock has moved keeps its strength, and cannot become another drug', async () => {
  await ward.stock({ ...PARACETAMOL, name: 'Warfarin', strength: '5 mg', barcode: 'WAR-5' });
  const { problems } = await preview(
    'items',
    'Name,Strength,Barcode\nWarfarin,1 mg,WAR-5\nFolic acid,5 mg,WAR-5',
  );
  assert.deepEqual(codes(problems), [
    [2, 'item_fixed'],
    [3, 'barcode_taken'],
  ]);
});

test('a full name in one cell is the item that the catalog has, and “Each” leaves its unit alone', async () => {
  await ward.stock({ ...PARACETAMOL, name: 'Metoprolol' });
  const { rows } = await preview('items', 'Name,UoM\nMetoprolol 500mg tablet,Each');
  assert.deepEqual([rows[0].action, rows[0].name, rows[0].unit], ['same', 'Metoprolol', 'tablet']);
});

test('an import turns restricted on and never off', async () => {
  await Promise.all(
    [MORPHINE, { ...PARACETAMOL, name: 'Pregabalin' }].map((item) => pharmacist.post('/items', item)),
  );
  const file =
    'Name,Strength,Form,Controlled\nMorphine,10mg/ml,1 mL ampoule,no\nPregabalin,500 mg,Tablet,Schedule 3';
  assert.deepEqual(codes((await commit('items', file, { unrestricted_rows: [2, 3] })).notes), [
    [2, 'stays_restricted'],
  ]);
  for (const name of ['morphine', 'pregabalin'])
    assert.deepEqual(
      (await catalog(name)).map((item) => item.restricted),
      [true],
    );
});

test('controlled drugs that the file does not flag start as restricted, unless the pharmacist says no', async () => {
  const file =
    'Name,Restricted\nZ Methadone,\nZ Fentanyl,FALSE\nZ Codeine linctus,\nZ Oxycodone,yes\nZ Aspirin,';
  const { summary } = await commit('items', file, { unrestricted_rows: [4] });
  assert.deepEqual([summary.restricted, summary.proposed], [1, 3]);
  const restricted = (await catalog('z')).filter((item) => item.restricted).map((item) => item.name);
  assert.deepEqual(restricted, ['Z Fentanyl', 'Z Methadone', 'Z Oxycodone']);
  assert.equal((await commit('items', file)).summary.unchanged, 5);
});

test('columns that are not known by their headers can be chosen', async () => {
  const file = 'Varenavn;Styrke;Cost\nFurosemid;40 mg;n.a.';
  const first = await preview('items', file);
  assert.deepEqual(codes(first.problems), [[null, 'column_missing']]);
  assert.deepEqual(first.headers[0], { name: 'Varenavn', example: 'Furosemid' });

  const { rows } = await preview('items', file, {
    columns: { name: 'Varenavn', strength: 'styrke', unit_cost: null },
  });
  assert.deepEqual([rows[0].name, rows[0].strength], ['Furosemid', '40 mg']);
  for (const columns of [{ name: 'Navn' }, { colour: 'Styrke' }, [], '{'])
    await assert.rejects(preview('items', file, { columns }), { status: 400, code: 'invalid_input' });
});

test('a replay says what the first request did, and its id takes no other file', async () => {
  const id = { client_id: randomUUID() };
  const first = await commit('items', 'Name\nLactulose', id);
  assert.deepEqual((await commit('items', 'Name\nLactulose', id)).summary, first.summary);
  await assert.rejects(commit('items', 'Name\nSenna', id), { code: 'client_id_reused' });
});

test('every column of each template is recognised', async () => {
  for (const kind of IMPORT_KINDS) {
    const { headers, columns, problems } = await preview(
      kind,
      await pharmacist.get(`/imports/${kind}/template`),
    );
    assert.deepEqual(Object.values(columns).sort(), headers.map(({ name }) => name).sort());
    assert.deepEqual(codes(problems), [[null, 'no_rows']]);
  }
});

test('a file that is too large, packed or unpacked, is refused with the limit', async () => {
  const bomb = Buffer.from(workbookOf({ Items: [['Name'], [randomBytes(64_000).toString('hex')]] }));
  // An archive's directory states each entry's unpacked size, 24 bytes into that entry.
  bomb.writeUInt32LE(IMPORT_UNPACKED_MEGABYTES * MEGABYTE, bomb.lastIndexOf('PK\x01\x02') + 24);
  const files = [
    [new Uint8Array(IMPORT_MEGABYTES * MEGABYTE + 1), /larger than 10 MB/],
    [bomb, /unpacks to more than 40 MB/],
    [`Name\n${'x\n'.repeat(IMPORT_ROWS + 1)}`, /more than 25000 rows/],
  ];
  for (const [file, message] of files)
    await assert.rejects(preview('items', file), { status: 413, code: 'file_too_large', message });
});

test('only a pharmacist or admin imports, and only into their own ward', async () => {
  const file = 'MRN,Name,DOB\n1,Ann Lee,1980-01-20';
  await assert.rejects(importer(ward.nurse, ward.id).preview('patients', file), { code: 'role_not_allowed' });
  const other = await admin.post('/wards', { name: 'Ward 7', time_zone: 'UTC' });
  await assert.rejects(importer(pharmacist, other.id).preview('patients', file), { code: 'not_ward_member' });
  await assert.rejects(importer(pharmacist).preview('stock', file), {
    code: 'invalid_input',
    message: /ward_id/,
  });
});
