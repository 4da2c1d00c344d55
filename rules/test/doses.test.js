import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import {
  accountFor,
  attempt,
  contentOf,
  doseEffect,
  foldEntries,
  hasDose,
  planDose,
  planDoseWaste,
  planReturn,
  planReversal,
  suggestUnused,
  totalQuantity,
} from '../src/index.js';

const MANAGER = { user: { role: 'pharmacist' }, now: new Date(0) };
const AMPOULE = { unit: 'ampoule', dose_per_unit: '10', dose_unit: 'mg', restricted: true };
const LIQUID = { ...AMPOULE, unit: '0.1 mL', dose_per_unit: '0.2' };
const TABLET = { unit: 'tablet', dose_per_unit: null, restricted: true };

const upTo = (max) => fc.integer({ min: 1, max });
const stories = fc.record({
  item: fc.constantFrom(AMPOULE, { ...AMPOULE, dose_per_unit: '0.3' }, LIQUID, TABLET),
  lots: fc.array(upTo(3), { minLength: 1, maxLength: 3 }),
  percent: upTo(100),
  wasteRest: fc.boolean(),
  steps: fc.array(
    fc.record({
      type: fc.constantFrom('return', 'waste', 'reversal'),
      size: upTo(40),
      notGiven: fc.boolean(),
    }),
  ),
});

const sum = (amounts) => amounts.reduce((total, amount) => total.plus(amount), new Big(0)).toFixed();
const asOperation = (lines, id) =>
  lines.map((line, index) => ({ ...line, id: `${id}/${index}`, client_id: id, dispense_id: 'd' }));

function dispensed({ item, lots, percent = 100, wasteRest }) {
  const draws = lots.map((quantity, index) => ({ id: `lot${index}`, quantity }));
  const dose = hasDose(item)
    ? contentOf(totalQuantity(draws), item).times(percent).div(100).toFixed()
    : undefined;
  return asOperation(planDose(draws, { dose, waste_rest: wasteRest }, item), 'd');
}

function planStep(rows, { type, size, notGiven }, item) {
  const quantity = 1 + (size % 3);
  if (type === 'return') return planReturn(rows, { quantity }, item);
  const amount = hasDose(item) ? { dose: contentOf(size, item).div(20).toFixed() } : { quantity };
  if (type === 'waste') return planDoseWaste(rows, { ...amount, not_given: notGiven }, item);
  const operation = rows.filter((row) => row.client_id === rows[size % rows.length].client_id);
  return planReversal(operation, rows, MANAGER);
}

/** Checks `holds` after every step of many dispenses, each followed by random returns, wastes and corrections. */
function always(holds) {
  function play(story) {
    const { item } = story;
    let rows = dispensed(story);
    for (const [index, step] of story.steps.entries()) {
      const before = accountFor(rows, item);
      const added = asOperation(attempt(() => planStep(rows, step, item)).value ?? [], `step${index}`);
      rows = [...rows, ...added];
      holds({ rows, item, step, added, before, account: accountFor(rows, item) });
    }
  }
  fc.assert(fc.property(stories, play), { seed: 20270107, numRuns: 150 });
}

test('taken out = given + wasted + returned + open, and no part is negative', () =>
  always(({ account: { removed, given, wasted, returned, open } }) => {
    assert.equal(sum([given, wasted, returned, open]), removed);
    for (const part of [given, wasted, returned, open]) assert.ok(new Big(part).gte(0));
  }));

test('stock falls by what was taken and not returned, and no lot gives or gets more than it had out', () =>
  always(({ rows, item, account }) => {
    assert.equal(sum([...rows.map((row) => contentOf(-row.delta, item)), account.returned]), account.removed);
    assert.equal(sum(account.lots.map((lot) => lot.out)), account.out);
    for (const lot of account.lots) assert.ok(new Big(lot.out).gte(0));
  }));

test('a restricted dose that is on record as given is wasted only by saying that it was not given', () =>
  always(({ item, step, added, before, account }) => {
    if (step.type !== 'waste') return;
    if (hasDose(item) && !step.notGiven) assert.equal(account.given, before.given);
    for (const row of added) assert.equal(row.not_given, account.given !== before.given);
  }));

test('correcting a return or a waste restores the account exactly', () =>
  always(({ rows, item, step, added, before }) => {
    if (!added.length || step.type === 'reversal') return;
    assert.deepEqual(accountFor([...rows, ...planReversal(added, rows, MANAGER)], item), before);
  }));

test('a return that nobody has countersigned closes nothing', () =>
  always(({ rows, item, step, added, before }) => {
    if (step.type !== 'return') return;
    const unsigned = rows.map((row) => ({ ...row, unsigned: added.includes(row) }));
    assert.equal(accountFor(unsigned, item).open, before.open);
  }));

test("a register's given and wasted columns add up to the account", () =>
  always(({ rows, item, account }) => {
    const effects = rows.map((row) => doseEffect(row, rows, item));
    for (const column of ['given', 'wasted'])
      assert.equal(sum(effects.map((effect) => effect[column])), account[column]);
  }));

test('the waste that the app offers is allowed, and closes what is open without touching what was given', () =>
  always(({ rows, item, account }) => {
    if (account.spare === '0') return;
    const after = accountFor(
      [...rows, ...planDoseWaste(rows, suggestUnused(account, item).waste, item)],
      item,
    );
    assert.deepEqual([after.open, after.given], ['0', account.given]);
  }));

test('what is sealed is offered for return, and what is opened or poured for waste', () => {
  function offered(story) {
    const suggested = suggestUnused(accountFor(dispensed(story), story.item), story.item);
    return [suggested.type, suggested[suggested.type]];
  }
  assert.deepEqual(offered({ item: AMPOULE, lots: [1], percent: 40 }), ['waste', { dose: '6' }]);
  assert.deepEqual(offered({ item: AMPOULE, lots: [2], percent: 50 }), ['return', { quantity: 1 }]);
  assert.deepEqual(offered({ item: TABLET, lots: [1, 1] }), ['return', { quantity: 2 }]);
  assert.deepEqual(offered({ item: LIQUID, lots: [25] }), ['waste', { quantity: 25 }]);
});

test('a dose from two lots with its waste folds into one line', () => {
  const rows = dispensed({ item: AMPOULE, lots: [1, 1], percent: 62.5, wasteRest: true }).map((row, seq) => ({
    ...row,
    seq,
    lot: row.stock_lot_id,
    balance: [4, 3, 3][seq],
  }));
  assert.deepEqual(
    foldEntries(rows.reverse()).map((line) => [
      line.type,
      line.quantity,
      line.delta,
      line.balance,
      line.dose,
      line.rest_wasted,
      line.lots,
    ]),
    [['dispense', 2, -2, 3, '12.5', '7.5', ['lot0', 'lot1']]],
  );
});
