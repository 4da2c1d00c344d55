import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { barcodeKey, compartmentCode, compartmentIdIn, otherReadings, readScan } from '../src/index.js';

const RUNS = { seed: 4, numRuns: 1000 };
const GS = '\u001d';
const GTIN = '09521234500018';
const PACK = { gtin: GTIN, lot: 'AB1234', expiry: '2028-06-30' };
const SERIAL_PACK = { ...PACK, serial: '7K9P2X4M6Q' };

const CASES = [
  ...JSON.parse(readFileSync(new URL('fixtures/barcodes.json', import.meta.url))),
  ['EAN-8', '95212340', { gtin: '00000095212340' }],
  ['EAN-13 with a price add-on', ']E3952123450001812345', { gtin: GTIN }],
  ['EAN-13 with a wrong digit is not a product', '9521234500019', { text: '9521234500019' }],
  ['UPC-E ending in 0, 1 or 2', '04252614', { gtin: '00042100005264' }],
  ['UPC-E ending in 3', '01234531', { gtin: '00012300000451' }],
  ['UPC-E ending in 4', '01234543', { gtin: '00012340000053' }],
  ['UPC-E ending in 5 to 9, with ]E0', ']E001234565', { gtin: '00012345000065' }],
  ['the same digits as an in-house EAN-8', ']E401234565', { gtin: '00000001234565' }],
  ['a scanner that ends with Tab', `01${GTIN}1728063010AB1234\t`, PACK],
  ["the last scan's LF arrives first", `\n01${GTIN}1728063010AB1234\r`, PACK],
  ...['<GS>', '{GS}', '[GS]', '^]', '␝'].map((spelling) => [
    `a separator typed as ${spelling}`,
    `01${GTIN}1728063010AB1234${spelling}217K9P2X4M6Q`,
    SERIAL_PACK,
  ]),
  ['a separator typed as some other sign', `01${GTIN}10AB1234~17280630`, { error: 'bad character' }],
  [
    'a dropped separator makes a field too long',
    `01${GTIN}217K9P2X4M6Q1728063010AB1234`,
    { error: 'field too long' },
  ],
  ['an identifier of unknown length', `]d201${GTIN}559910AB1234`, { error: 'unknown field' }],
  ['a best-before date is not an expiry', `]d201${GTIN}15280630`, { gtin: GTIN }],
  ['29 February in an ordinary year', `]d201${GTIN}17270229`, { error: 'impossible date' }],
  ['a shipping label is not a pack', ']C100095212340000000013', { text: '00095212340000000013' }],
  ["a nurse's badge is not a wristband", ']d28017952123450000047116', { text: '8017952123450000047116' }],
  [
    'a wristband with a birth date',
    `]d28018952123450000047116${GS}725019580314`,
    { gsrn: '952123450000047116' },
  ],
  ['Digital Link with 13 digits and a final slash', 'https://x.test/01/9521234500018/', { gtin: GTIN }],
  ['Digital Link in capitals', `HTTPS://X.TEST/01/${GTIN}/10/AB1234?17=280630#TOP`, PACK],
  [
    'Digital Link with a variant',
    `https://x.test/01/${GTIN}/22/2A/10/AB1234/21/7K9P2X4M6Q?17=280630`,
    SERIAL_PACK,
  ],
  ['Digital Link with named fields', `https://x.test/gtin/${GTIN}/lot/AB1234?exp=280630`, PACK],
  [
    'Digital Link whose lot is a field name',
    `https://x.test/01/${GTIN}/10/lot/21/7`,
    { gtin: GTIN, lot: 'lot', serial: '7' },
  ],
  [
    'Digital Link with two lots',
    `https://x.test/01/${GTIN}/10/A1?10=B2`,
    { error: 'repeated AI with two values' },
  ],
  ['Digital Link with a broken escape', `https://x.test/01/${GTIN}/10/A%2`, { error: 'truncated field' }],
  ['nothing', ' \r\n', { error: 'not a barcode' }],
  ['a page of text', 'x'.repeat(1001), { error: 'not a barcode' }],
];

test('reads each kind of code', () => {
  for (const [name, scan, expected] of CASES) assert.deepEqual(readScan(scan), expected, name);
});

test('a two-digit year lies from 49 years back to 50 ahead of the day of the scan', () => {
  const yearOf = (digits, today) => readScan(`01${GTIN}17${digits}0101`, { today }).expiry.slice(0, 4);
  assert.deepEqual(
    [yearOf('77', '2027-01-07'), yearOf('78', '2027-01-07'), yearOf('02', '2099-06-01')],
    ['2077', '1978', '2102'],
  );
});

test('a lot that may have run on into the next field is offered both ways', () => {
  assert.deepEqual(otherReadings(`01${GTIN}1728063010AB1234217K9P2X4M6Q`), [SERIAL_PACK]);
  assert.deepEqual(otherReadings(`]d201${GTIN}10AB123417280630`), [PACK]);
  assert.ok(
    otherReadings(`01${GTIN}217K9P2X4M6Q1728063010AB1234`).some(
      ({ lot, expiry }) => lot === PACK.lot && expiry === PACK.expiry,
    ),
  );
  for (const plain of [
    `01${GTIN}1728063010K21X904`,
    `01${GTIN}10AB123421ABCDEF${GS}17280630`,
    '10AB123417280630',
  ])
    assert.deepEqual(otherReadings(plain), [], plain);
});

test("every spelling of a product's code has one key", () => {
  const spellings = ['042100005264', ' 0042100005264 ', '04252614', '(01)00042100005264(10)A1'];
  assert.deepEqual([...new Set(spellings.map(barcodeKey))], ['00042100005264']);
  assert.equal(barcodeKey(' ward-17 '), 'WARD-17');
});

test("a compartment's code is read back, also from a scanner with Caps Lock on", () => {
  fc.assert(
    fc.property(fc.uuid(), (id) => {
      const { text } = readScan(compartmentCode({ id }));
      assert.deepEqual([text, text.toLowerCase(), id, text.slice(0, -1)].map(compartmentIdIn), [
        id,
        id,
        null,
        null,
      ]);
    }),
    RUNS,
  );
});

const withCheckDigit = (digits) =>
  digits.join('') +
  ((1000 - digits.reduce((sum, digit, index) => sum + digit * (index % 2 ? 1 : 3), 0)) % 10);
const gtins = fc.array(fc.nat(9), { minLength: 13, maxLength: 13 }).map(withCheckDigit);
const values = fc.stringMatching(/^[!"%-?A-Z_a-z]{1,20}$/);
const days = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2070-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const AIS = { gtin: '01', lot: '10', serial: '21', expiry: '17' };

/** A pack, and its fields with the product's first and the rest in any order. */
const packs = fc
  .tuple(
    fc.record({ gtin: gtins, lot: values, expiry: days, serial: values }),
    fc.shuffledSubarray(['lot', 'expiry', 'serial']),
  )
  .map(([all, names]) => {
    const entries = ['gtin', ...names].map((name) => [name, all[name]]);
    const fields = entries.map(([name, value]) => [
      AIS[name],
      name === 'expiry' ? value.slice(2).replaceAll('-', '') : value,
    ]);
    return { pack: Object.fromEntries(entries), fields };
  });

const elementString = (fields) =>
  fields
    .map(
      ([ai, value], index) => ai + value + (['10', '21'].includes(ai) && index < fields.length - 1 ? GS : ''),
    )
    .join('');

function digitalLink(fields) {
  const { '01': gtin, 10: lot, 21: serial, 17: expiry } = Object.fromEntries(fields);
  const part = (lead, value) => (value ? lead + encodeURIComponent(value) : '');
  return `https://id.example.test/01/${gtin}${part('/10/', lot)}${part('/21/', serial)}${part('?17=', expiry)}`;
}

test('reads back whatever is validly encoded', () => {
  const prefixes = fc.constantFrom('', GS, ']d2', ']C1', ']Q3', ']e0');
  fc.assert(
    fc.property(packs, prefixes, fc.constantFrom('', '\r', '\r\n'), ({ pack, fields }, prefix, enter) => {
      assert.deepEqual(readScan(prefix + elementString(fields) + enter), pack);
      assert.deepEqual(readScan(digitalLink(fields) + enter), pack);
      // In print, a lot such as A(21)B cannot be told from two fields.
      if (fields.some(([, value]) => /\(\d+\)/.test(value))) return;
      assert.deepEqual(readScan(fields.map(([ai, value]) => `(${ai})${value}`).join('')), pack);
    }),
    RUNS,
  );
});

test('one wrong digit never gives another product', () => {
  fc.assert(
    fc.property(gtins, fc.nat(13), fc.integer({ min: 1, max: 9 }), (gtin, at, by) => {
      const wrong = gtin.slice(0, at) + ((Number(gtin[at]) + by) % 10) + gtin.slice(at + 1);
      for (const scan of [wrong, `01${wrong}10A1`, `(01)${wrong}`, `https://x.test/01/${wrong}`])
        assert.equal(readScan(scan).gtin, undefined);
    }),
    RUNS,
  );
});

test('never throws, and always gives exactly one kind of answer', () => {
  const pieces = fc.constantFrom(
    GS,
    ']d2',
    ']E0',
    ']I1',
    '01',
    '10',
    '17',
    '21',
    '8018',
    '(',
    ')',
    GTIN,
    '280630',
    'https://x.test/01/',
    '/',
    '?',
    '%',
  );
  const jumbles = fc
    .array(fc.oneof(pieces, fc.string({ unit: 'binary', maxLength: 4 })))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.oneof(jumbles, jumbles, fc.anything()), (scan) => {
      const keys = Object.keys(readScan(scan)).sort().join(' ');
      assert.match(`${keys} `, /^(error |text |gsrn |(?=\w)(expiry )?(gtin )?(lot )?(serial )?)$/);
    }),
    { ...RUNS, numRuns: 5000 },
  );
});
