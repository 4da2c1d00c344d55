import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatChange,
  formatDose,
  formatQuantity,
  MAX_QUANTITY,
  quantityParts,
  readDecimal,
  readQuantity,
} from '../src/index.js';

const RUNS = { seed: 3, numRuns: 500 };
const LIQUID = { unit: '0.1 mL' };

test('a dose has a leading zero, no trailing one, and no unit that can be misread', () => {
  const cases = [
    ['.5', 'mg', '0.5 mg'],
    ['5.0', 'MG', '5 mg'],
    ['0.000001', 'g', '0.000001 g'],
    ['50', 'mcg', '50 micrograms'],
    ['1', 'µg', '1 microgram'],
    ['10', 'IU', '10 units'],
    ['4', 'u', '4 units'],
    ['20', 'mmol', '20 mmol'],
    ['25', 'mcg/h', '25 micrograms/h'],
    ['2', 'mg/mL', '2 mg/mL'],
  ];
  for (const [dose, unit, expected] of cases) assert.equal(formatDose(dose, unit), expected);
});

test('a stock unit takes its plural', () => {
  const units = ['ampoule', 'patch', 'suppository', 'spray', 'box of 10', 'tablets', 'each', 'ml'];
  assert.deepEqual(
    units.map((unit) => quantityParts(2, { unit }).unit),
    ['ampoules', 'patches', 'suppositories', 'sprays', 'boxes of 10', 'tablets', 'each', 'mL'],
  );
  assert.equal(formatQuantity(1, { unit: 'ampoule' }), '1 ampoule');
});

test('a decimal comma is understood, and what may be a thousand gets a question', () => {
  for (const typed of ['0,5', '.5', ' 0.50 ', '0,500'])
    assert.deepEqual(readDecimal(typed), { value: '0.5' });
  assert.deepEqual(readDecimal('1,000'), { problem: 'ambiguous', readings: ['1', '1000'] });
  assert.deepEqual(readDecimal('2.500'), { problem: 'ambiguous', readings: ['2.5', '2500'] });
  for (const typed of ['-1', '1e3', '1.2.3', '5 mg', '.', '1 0'])
    assert.equal(readDecimal(typed).problem, 'unreadable');
  assert.equal(readDecimal('0.0000001').problem, 'too_precise');
});

test('a liquid is typed and shown in mL, and kept in whole measures', () => {
  assert.deepEqual(readQuantity('2,5', LIQUID), { value: 25 });
  assert.deepEqual(readQuantity('2.55', LIQUID), { problem: 'not_whole', step: '0.1 mL' });
  assert.equal(formatQuantity(3, LIQUID), '0.3 mL');
  assert.deepEqual(
    [-25, 0, 1000].map((delta) => formatChange(delta, LIQUID)),
    ['−2.5', '0', '+100'],
  );
});

test('half a tablet, or a barcode scanned into the field, is no quantity', () => {
  assert.equal(readQuantity('1.5', { unit: 'tablet' }).problem, 'not_whole');
  for (const typed of ['95212340', '9521234500018', '1000000'])
    assert.equal(readQuantity(typed, { unit: 'tablet' }).problem, 'too_large');
});

test('any quantity is read back as it is shown', () => {
  const units = fc.constantFrom('tablet', 'mL', '0.1 mL', '0,25 ml', '0.05 mL', '5 mL');
  fc.assert(
    fc.property(fc.nat(MAX_QUANTITY), units, (quantity, unit) => {
      assert.deepEqual(readQuantity(quantityParts(quantity, { unit }).amount, { unit }), { value: quantity });
    }),
    RUNS,
  );
});
