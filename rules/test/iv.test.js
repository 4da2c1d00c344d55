import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import {
  accountFor,
  attempt,
  bagAlert,
  convertDose,
  drawFrom,
  freeForBags,
  HOUR,
  isAdditive,
  LABEL_CODE_BYTES,
  makeLabelCode,
  measureIngredient,
  planBag,
  planIngredientWaste,
  readLabelCode,
  recipeOf,
  shareLeft,
  sortBags,
  splitAdditive,
  startBlocks,
} from '../src/index.js';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 6, numRuns: 200 });
const now = new Date('2030-06-01T12:00:00Z');
const inHours = (hours) => new Date(now.getTime() + hours * HOUR).toISOString();
const tenths = (max) => fc.integer({ min: 1, max }).map((count) => String(count / 10));

const saline = { id: 'saline', name: 'Sodium chloride', kind: 'iv_base', unit: 'bag', active: true };
const morphine = {
  ...saline,
  id: 'morphine',
  kind: 'medicine',
  restricted: true,
  dose_per_unit: '10',
  dose_unit: 'mg',
};
const shelfOf = (item) => ({
  label: 'A1',
  item,
  lots: [{ id: item.id, lot: 'L', expiry: '2031-01-31', quantity: 5 }],
});

const plan = (doses, more) =>
  planBag(
    {
      base_lot_id: 'saline',
      additives: doses.map((dose) => ({ item_id: 'morphine', lot: 'l', dose, unit: 'mg', ...more })),
      prepared_at: inHours(0),
      expires_at: inHours(24),
    },
    {
      id: 'w',
      patient: { ward_id: 'w' },
      shelves: [saline, morphine].map(shelfOf),
      now,
      today: '2030-06-01',
      timeZone: 'UTC',
    },
  );

const bagWith = (more) => ({
  status: 'prepared',
  label_code: 'IV-7K3M-9QXD',
  expires_at: inHours(5),
  time_zone: 'UTC',
  patient: { wristband_code: '0048213' },
  base: { expiry: '2031-01-31' },
  additives: [],
  ...more,
});

test('a label code reads back however it is typed', () => {
  const bytes = fc.uint8Array({ minLength: LABEL_CODE_BYTES, maxLength: LABEL_CODE_BYTES });
  const slips = [
    (code) => code.slice(3),
    (code) => code.toLowerCase(),
    (code) => code.replaceAll('-', ' '),
    (code) => code.replaceAll('0', 'O').replaceAll('1', 'l'),
    (code) => ` ${code}\r\n`,
  ];
  holds(bytes, fc.subarray(slips), (random, made) => {
    const code = makeLabelCode(random);
    assert.equal(readLabelCode(made.reduce((typed, slip) => slip(typed), code)), code);
  });
  assert.equal(readLabelCode('1V3M9QXD'), 'IV-1V3M-9QXD');
  assert.deepEqual(['', 'IV-7K3M', 'IV-7K3M-9QXDD'].map(readLabelCode), [null, null, null]);
});

test("no wristband but the patient's own passes", () => {
  const blocks = (band) => startBlocks(bagWith(), { label_code: '7k3m9qxd', wristband_code: band }, now);
  assert.deepEqual(blocks(' 0048213\n'), []);
  holds(fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('', '48213', '00482130')), (band) =>
    assert.deepEqual(blocks(band), ['wrong_patient']),
  );
});

test('doses convert exactly between units of one kind, and never across kinds', () => {
  const unit = fc.constantFrom('g', 'MG', 'mcg', 'micrograms', 'ng');
  holds(tenths(99999), unit, unit, (dose, from, to) =>
    assert.equal(convertDose(convertDose(dose, from, to), to, from), dose),
  );
  assert.deepEqual([convertDose('1.5', 'g', 'mg'), convertDose('5', 'IU', 'units')], ['1500', '5']);
  assert.deepEqual([convertDose('1', 'mL', 'mg'), convertDose('1', 'mmol', 'mg')], [null, null]);
  assert.equal(measureIngredient({ dose: '2.5', unit: 'mL' }, { unit: '0.1 mL' }).quantity, 25);
});

test('a bag opens the fewest ampoules that hold each dose, and never more than the lot has', () => {
  holds(fc.array(tenths(300), { maxLength: 4 }), (doses) => {
    const needed = doses.map((dose) => Math.ceil(dose / 10));
    const { value, refusal } = attempt(() => plan(doses));
    if (needed.reduce((total, count) => total + count, 0) > 5)
      assert.equal(refusal.code, 'insufficient_stock');
    else
      assert.deepEqual(
        value.map(({ lines }) => -lines[0].delta),
        [1, ...needed],
      );
  });
});

test('a dose split over lots fits each of them, and is said once and whole', () => {
  holds(tenths(900), fc.integer({ min: 1, max: 4 }), fc.boolean(), (dose, first, stated) => {
    const item = { ...morphine, name: 'Morphine', dose_per_unit: stated ? '10' : null };
    const draws = drawFrom(
      [first, 2, 9].map((quantity) => ({ quantity })),
      Math.ceil(dose / 10),
    );
    const parts = splitAdditive({ item, dose, unit: 'mg' }, draws, item);
    assert.ok(parts.every((part) => part.dose > 0 && part.dose <= part.quantity * 10));
    const { additives } = recipeOf({ base: { item: saline }, additives: parts });
    assert.deepEqual(
      additives.map(({ title }) => title),
      [`Morphine ${dose} mg`],
    );
  });
});

test('a medicine for the mouth is not offered as an additive', () => {
  const offered = (form) => isAdditive({ kind: 'medicine', form, unit: 'each' });
  assert.deepEqual(['1 mL ampoule', '', 'Oral solution', 'Film-coated tablets'].map(offered), [
    true,
    true,
    false,
    false,
  ]);
});

test('waste out of a bag comes off what was given, and never closes the open rest of its ampoule', () => {
  holds(tenths(500), fc.integer({ min: 0, max: 120 }), fc.boolean(), (dose, left, wasteRest) => {
    const [, ingredient] = plan([dose], { waste_rest: wasteRest });
    const dispense = { rows: ingredient.lines, uses: [ingredient] };
    const share = shareLeft(dose, { left_ml: left, volume_ml: 120 });
    const waste = planIngredientWaste(dispense, ingredient, share).map((line) => ({ ...line, iv_id: 'bag' }));
    const rows = [...dispense.rows, ...waste];

    const { given, open } = accountFor(rows, morphine);
    assert.equal(given, new Big(dose).minus(share).toFixed());
    assert.equal(open, accountFor(dispense.rows, morphine).open);
    assert.deepEqual(freeForBags({ ...dispense, rows }, morphine), []);
  });
});

test('bags sort by what cannot wait', () => {
  const bags = [
    bagWith({ status: 'running', base: { held: true } }),
    bagWith({ additives: [{ held: true }] }),
    bagWith({ base: { expiry: '2030-05-31' } }),
    bagWith({ status: 'completed', rest: 'due' }),
    bagWith({ expires_at: inHours(0.5) }),
    bagWith({ expires_at: inHours(2) }),
    bagWith(),
  ];
  assert.deepEqual(
    bags.map((bag) => bagAlert(bag, now)),
    ['held', 'held', 'expired', 'waste_due', 'expiring', null, null],
  );
  holds(fc.shuffledSubarray(bags, { minLength: bags.length }), (mixed) =>
    assert.deepEqual(sortBags(mixed, now), bags),
  );
});

test('a base is named with its volume once, and a concentration is not taken for one', () => {
  const title = (strength, form) =>
    recipeOf(bagWith({ base: { item: { name: 'Glucose', strength, form } } })).base.title;
  assert.deepEqual(
    [title('5%', '0.5 L bag'), title('5% 500 mL', 'Bag'), title('50 mg/5 mL', 'Bag')],
    ['Glucose 5%, 500 mL', 'Glucose 5% 500 mL', 'Glucose 50 mg/5 mL'],
  );
});
