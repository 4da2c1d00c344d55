import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  codeKind,
  compartmentCode,
  matchPack,
  matchStockedPack,
  matchWristband,
  notesAnAllergy,
} from '../src/index.js';

const GTIN = '09521234500018';
const shelf = { barcodes: [{ key: GTIN, pack_size: 28 }], lots: [{ lot: 'AB1234' }] };

test('a wristband is matched on its raw text, without its prefix, or by the number in a GS1 band', () => {
  const patients = ['40048215', 'mrn-77', '952123450000047116'].map((code) => ({ wristband_code: code }));
  assert.equal(matchWristband('40048215\r\n', patients), patients[0]);
  assert.equal(matchWristband(']C0MRN-77', patients), patients[1]);
  assert.equal(matchWristband(']d28018952123450000047116\u001d80192', patients), patients[2]);
  assert.equal(matchWristband('040048215', patients), undefined);
});

test('each kind of code is told from the others', () => {
  const compartment = compartmentCode({ id: '3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f' });
  const codes = [
    compartment,
    'IV-7K9P-2X4M',
    '8018952123450000047116',
    GTIN,
    `01${GTIN}17281301`,
    'MRN0048213',
  ];
  assert.deepEqual(codes.map(codeKind), [
    'compartment',
    'iv_label',
    'wristband',
    'pack',
    'unreadable',
    'other',
  ]);
});

test('a pack gives its pack size, and the half of a two-code pack that names no product is marked', () => {
  assert.equal(matchPack('9521234500018', [shelf]).packSize, 28);
  const { matches, secondCode, lot } = matchPack('1728063010AB1234', [shelf]);
  assert.deepEqual([matches, secondCode, lot], [[], true, 'AB1234']);
});

test('a code that lost its separator is read as the lot that is stocked, and no other lot is guessed', () => {
  const read = (code) => matchStockedPack(`01${GTIN}${code}`, [shelf], '2027-01-07');
  assert.equal(read('1728063010AB1234217K9P2X4M6Q').lot, 'AB1234');
  assert.equal(read('10AB123417280630').expiry, '2028-06-30');
  assert.equal(read('1728063010AB12345').lot, 'AB12345');
});

test('only a note that plainly says none is shown quietly', () => {
  const notes = ['', 'None known', ' NKDA ', 'None known, but latex rash', 'penicillin'];
  assert.deepEqual(
    notes.map((allergies) => notesAnAllergy({ allergies })),
    [false, false, false, true, true],
  );
});
