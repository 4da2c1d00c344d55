import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchArrivingPack, readArrival, typedArrival, withScan } from '../src/index.js';

const TABLETS = { kind: 'medicine', unit: 'tablet' };
const scanned = typedArrival({ lot: 'K12', expiry: '2028-03-31', packSize: 28 });
const read = (changes, item = TABLETS) => readArrival({ ...scanned, ...changes }, item, '2027-01-07');

test('boxes and loose units add up in the unit of the item', () => {
  assert.deepEqual(read({ boxes: '2' }).value, { quantity: 56, lot: 'K12', expiry: '2028-03-31' });
  assert.equal(read({ boxes: '2', loose: '3' }).value.quantity, 59);
  assert.equal(read({ packSize: 1, boxes: '2', loose: '3' }).value.quantity, 3);
  assert.equal(read({ packSize: 1000, loose: '2,5' }, { ...TABLETS, unit: '0.1 mL' }).value.quantity, 1025);
});

test('one wrong field is named, and leaves nothing to save', () => {
  const cases = [
    [{ lot: ' ' }, 'lot', 'empty'],
    [{ lot: '01095212345000181728063010AB1234' }, 'lot', 'barcode'],
    [{ lot: 'K129521234500018' }, 'lot', 'barcode'],
    [{ expiry: '31/4/28' }, 'expiry', 'impossible'],
    [{ boxes: '0' }, 'quantity', 'empty'],
    [{ loose: 'x' }, 'quantity', 'unreadable'],
    [{ boxes: '999999' }, 'quantity', 'too_large'],
  ];
  for (const [changes, field, problem] of cases) {
    const { value, problems } = read(changes);
    assert.deepEqual([value, problems[field]], [undefined, problem]);
  }
});

test('a consumable needs no lot or expiry, but a date that was typed must be one', () => {
  const gloves = { kind: 'consumable', unit: 'pair' };
  assert.deepEqual(read({ lot: '', expiry: '' }, gloves).value, { quantity: 28, lot: null, expiry: null });
  assert.equal(read({ expiry: 'soon' }, gloves).value, undefined);
});

test("a pack's second code adds its lot, and a further scan never undoes a quantity", () => {
  const first = { ...typedArrival({ packSize: 28 }), boxes: '3' };
  const both = withScan(first, { lot: 'K12', expiry: '2028-03-31' });
  assert.deepEqual(both, { ...scanned, boxes: '3' });
  assert.deepEqual(withScan(both, { packSize: 1 }), both);
});

test('a code that may have lost its separators finds its product, and leaves the lot to be chosen', () => {
  const things = [{ barcodes: [{ key: '09521234500018', pack_size: 28 }] }];
  const pack = matchArrivingPack('01095212345000181728063010AB1234217K9P2X4M6Q', things);
  assert.deepEqual([pack.matches, pack.packSize, pack.lot], [things, 28, undefined]);
  assert.deepEqual(
    pack.readings.map(({ lot }) => lot),
    ['AB1234217K9P2X4M6Q', 'AB1234'],
  );
});
