import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRecords, Refusal } from '@twinlatch/rules';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { workbookOf } from '../../test/support/spreadsheets.js';
import { readSpreadsheet } from '../src/lib/spreadsheet.js';

const HEADER = ['Item name', 'Lot', 'Expiry', 'Quantity'];
const ROWS = [
  ['Paracétamol, comprimé pelliculé', '00417', '2028-03-31', '1500'],
  ['Morphine "forte", solution buvable, flacon', '7E12', '2028-06-01', '92.5'],
];
const EXPECTED = ROWS.map(([name, lot, expiry, quantity]) => ({ name, lot, expiry, quantity }));

const csv = (rows, options) => Papa.unparse(rows, { newline: '\n', ...options });
const withColumn = (index, values) => [HEADER, ...ROWS.map((row, n) => row.with(index, values[n]))];
const CLEAN = csv([HEADER, ...ROWS]);
const EUROPEAN = csv(withColumn(3, ['1.500', '92,5']), { delimiter: ';' });

async function read(file) {
  const { records, problems } = readRecords(await readSpreadsheet(Buffer.from(file), 'stock'), 'stock', {
    today: '2027-01-07',
  });
  return { problems, records: records.map(({ row: _row, ...record }) => record) };
}

const SAVED = {
  'as a clean file': CLEAN,
  'with semicolons and decimal commas': EUROPEAN,
  'with a title above that': `Stock\nWard 4, surgical, January 2027\n;;;\n${EUROPEAN}`,
  'with Excel’s sep line': `sep=;\r\n${EUROPEAN}`,
  'with tabs, in UTF-16': iconv.encode(csv([HEADER, ...ROWS], { delimiter: '\t' }), 'utf16le', {
    addBOM: true,
  }),
  'with a byte-order mark and every cell quoted': `\ufeff${csv([HEADER, ...ROWS], { quotes: true })}`,
  'in Windows-1252': iconv.encode(CLEAN, 'win1252'),
  'with an old Mac’s line ends': CLEAN.replaceAll('\n', '\r'),
  'with other headers, in another order': csv(
    [['PRODUCT_NAME', 'Batch no.', ' exp date (y-m-d) ', 'QTY'], ...ROWS].map((row) => row.toReversed()),
  ),
  'with empty rows and columns': csv(
    [[], HEADER, [], ROWS[0], ['', ''], ROWS[1], []].map((row) => ['', ...row, '']),
  ),
  'with its header again, a total and a remark': csv([
    HEADER,
    ROWS[0],
    HEADER,
    ROWS[1],
    ['Total', '', '', '1592.5'],
    [],
    ['Printed on Monday'],
  ]),
  'with day-first dates': csv(withColumn(2, ['31.03.28', '01.06.28'])),
  'with month-first dates and times': csv(withColumn(2, ['3/31/2028 12:00 AM', '6/1/2028 0:00'])),
  'with months in words': csv(withColumn(2, ['Mar-28', '1 June 2028'])),
  'with thousands set apart': csv(withColumn(3, ['1\u00a0500', '92.50'])),
  'with lots guarded against Excel': csv(withColumn(1, ["'00417", '="7E12"'])),
  'as the second sheet of a workbook': workbookOf({
    Notes: [['Counted by hand', 'in January', 'by two', 'of us', 'together']],
    Stock: [
      ['Ward 4'],
      [],
      HEADER,
      ...ROWS.map(([name, lot, expiry, quantity]) => [name, lot, new Date(expiry), Number(quantity)]),
    ],
  }),
};

for (const [way, file] of Object.entries(SAVED)) {
  test(`a table reads the same when it is saved ${way}`, async () => {
    assert.deepEqual(await read(file), { problems: [], records: EXPECTED });
  });
}

test('a workbook with data on several sheets says which of them are not read', async () => {
  const workbook = workbookOf({ Cabinet: [HEADER, ROWS[0]], Cart: [HEADER, ROWS[1]], Sheet3: [] });
  const table = await readSpreadsheet(Buffer.from(workbook), 'stock');
  assert.deepEqual(
    readRecords(table, 'stock', { today: '2027-01-07' }).notes.map((note) => note.message),
    ['Only the sheet “Cabinet” is read. To import “Cart”, save it as a file of its own.'],
  );
});

test('what is not a table is refused with its cause', async () => {
  const files = [
    ['', /no table/],
    [`${CLEAN}\n"Aspirin,A,2028-01-31,1\nSenna,B,2028-01-31,1`, /Row 4 has a quotation mark/],
    ['<html><table></table></html>', /not a CSV or XLSX/],
    [Buffer.from('d0cf11e0a1b11ae100000000000000000000', 'hex'), /not a CSV or XLSX/],
    [workbookOf({ Stock: [HEADER] }).subarray(0, 200), /not a CSV or XLSX/],
  ];
  for (const [file, message] of files) await assert.rejects(read(file), { code: 'file_unreadable', message });
});

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 8 });
  const survives = fc.asyncProperty(
    fc.constantFrom(...Object.values(SAVED)),
    damage,
    async (file, changes) => {
      const bytes = Buffer.from(file);
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      await read(bytes).catch((error) => assert.ok(error instanceof Refusal, error));
    },
  );
  await fc.assert(survives, { seed: 9, numRuns: 300 });
});
