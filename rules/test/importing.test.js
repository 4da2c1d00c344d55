import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { planImport, readRecords, shiftDay } from '../src/index.js';

const TODAY = '2027-01-07';
const check = (...property) => fc.assert(fc.property(...property), { seed: 9, numRuns: 150 });
const read = (kind, rows, options) =>
  readRecords({ rows, headerIndex: 0 }, kind, { today: TODAY, ...options });
const stockRows = (cells) => [['Item', 'Expiry', 'Quantity'], ...cells.map((row) => ['Senna', ...row])];

test('a date column is read rightly or asked about, and never guessed', () => {
  const days = fc.array(
    fc.nat(2000).map((ahead) => shiftDay(TODAY, ahead)),
    { minLength: 1, maxLength: 3 },
  );
  check(
    days,
    fc.constantFrom('day_first', 'month_first'),
    fc.constantFrom('/', '.', '-'),
    (expected, order, mark) => {
      const parts = expected.map((day) => day.split('-'));
      const rows = stockRows(
        parts.map(([y, m, d]) => [(order === 'day_first' ? [d, m, y] : [m, d, y]).join(mark), '1']),
      );
      const expiries = (options) => read('stock', rows, options).records.map((record) => record.expiry);
      assert.deepEqual(expiries({ date_order: order }), expected);
      if (parts.some(([, , d]) => d > 12) || parts.every(([, m, d]) => m === d))
        assert.deepEqual(expiries(), expected);
      else
        assert.deepEqual(
          read('stock', rows).problems.map(({ code }) => code),
          ['date_order'],
        );
    },
  );
});

test('numbers in any country’s spelling are read rightly or asked about', () => {
  const amounts = fc.array(
    fc.tuple(fc.nat(999_999), fc.constantFrom(1, 10, 1000)).map(([n, parts]) => n / parts),
    { minLength: 1, maxLength: 3 },
  );
  check(
    amounts,
    fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'nb-NO'),
    (expected, locale) => {
      const { records, problems } = read(
        'stock',
        stockRows(expected.map((amount) => ['', amount.toLocaleString(locale)])),
      );
      for (const { row, quantity } of records) assert.equal(quantity, String(expected[row - 2]));
      assert.deepEqual(
        problems.map(({ code }) => code),
        records.length < expected.length ? ['decimal_mark'] : [],
      );
    },
  );
});

test('a column that mixes both date orders settles nothing', () => {
  const rows = stockRows(['31/01/2028', '01/31/2028', '01/02/2028'].map((day) => [day, '1']));
  assert.deepEqual(
    read('stock', rows).problems.map(({ row, code }) => [row, code]),
    [[4, 'date_order']],
  );
  assert.match(
    read('stock', rows, { date_order: 'day_first' }).problems[0].message,
    /“01\/31\/2028” is written another way/,
  );
});

test('a workbook’s number in a lot column is flagged, and refused once it has lost digits', () => {
  const { records, problems, notes } = read('stock', [
    ['Item', 'Lot', 'Quantity'],
    ['Senna', 417, 1.125],
    ['Senna', 1e16, 1],
  ]);
  assert.deepEqual([records[0].lot, records[0].quantity], ['417', '1.125']);
  assert.deepEqual([notes[0].code, problems[0].code], ['stored_as_numbers', 'rounded']);
});

test('whatever two files of items say, nothing restricted is freed and a repeat changes nothing', () => {
  const names = ['Morphine', 'Senna', 'Pregabalin', 'Diazepam'];
  const file = fc.uniqueArray(fc.tuple(fc.constantFrom(...names), fc.constantFrom('yes', 'no', '')), {
    minLength: 1,
    selector: ([name]) => name,
  });
  check(file, file, fc.subarray([2, 3, 4, 5]), (first, second, declined) => {
    const catalog = new Map();
    function apply(rows) {
      const known = { items: structuredClone([...catalog.values()]), barcodes: [] };
      const options = { newId: randomUUID, unrestricted_rows: declined };
      const { writes } = planImport(
        'items',
        read('items', [['Name', 'Restricted'], ...rows]),
        known,
        options,
      );
      for (const item of writes.items) catalog.set(item.id, item);
      for (const { before, changed } of writes.changes) Object.assign(catalog.get(before.id), changed);
      return writes;
    }
    apply(first);
    const restricted = [...catalog.values()].filter((item) => item.restricted);
    apply(second);
    assert.ok(restricted.every((item) => item.restricted));
    assert.deepEqual(apply(second), { items: [], changes: [], barcodes: [] });
  });
});

test('a quantity in scientific notation is read when the mantissa holds every digit', () => {
  const rows = stockRows(['2.0E+01', '1,200e+03', '5E-01'].map((quantity) => ['', quantity]));
  assert.deepEqual(
    read('stock', rows).records.map((record) => record.quantity),
    ['20', '1200', '0.5'],
  );
});

test('a quantity in scientific notation is refused when digits may have been rounded away', () => {
  assert.deepEqual(
    read('stock', stockRows([['', '1.2E+03']])).problems.map((problem) => problem.code),
    ['rounded'],
  );
});

/** Plans `rows` of opening stock for an empty ward, with `item` as the whole catalog. */
function planOpeningStock(item, rows) {
  const items = [{ id: 'item', active: true, barcodes: [], ...item }];
  const known = { items, units: [], compartments: [], lots: [], imported: [] };
  return planImport('stock', read('stock', rows), known, { newId: randomUUID, today: TODAY });
}

test('par and max of a liquid are read in mL, like its quantity', () => {
  const { writes } = planOpeningStock({ name: 'Oramorph', kind: 'medicine', unit: '0.1 mL' }, [
    ['Item', 'Lot', 'Expiry', 'Quantity', 'Par', 'Max'],
    ['Oramorph', 'O1', '2028-03-31', '92.5', '50', '200'],
  ]);
  const [compartment] = writes.compartments;
  assert.deepEqual([compartment.par_level, compartment.max_level], [500, 2000]);
});

test('opening stock warns of new compartments that have no par level', () => {
  const { report } = planOpeningStock({ name: 'Gloves', kind: 'consumable', unit: 'box' }, [
    ['Item', 'Compartment', 'Quantity', 'Par'],
    ['Gloves', 'S1', '12', '6'],
    ['Gloves', 'S2', '12', ''],
  ]);
  assert.equal(report.notes.length, 1);
  assert.match(report.notes[0].message, /^1 of the new compartments has no par level/);
});

test('a compartment that the file does not name gets a label that starts with a letter', () => {
  const { writes } = planOpeningStock({ name: 'Gloves', kind: 'consumable', unit: 'box' }, [
    ['Item', 'Quantity'],
    ['Gloves', '12'],
  ]);
  assert.equal(writes.compartments[0].label, 'A1');
});
