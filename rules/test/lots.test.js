import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { attempt, isLow, lotState, pickLots, shiftDay, totalQuantity } from '../src/index.js';

const today = '2027-01-07';
const lot = (number, days, quantity, more) => ({
  id: number,
  lot: number,
  expiry: days === null ? null : shiftDay(today, days),
  quantity,
  ...more,
});
const shelf = (...lots) => ({ label: 'A1', par_level: 5, item: { unit: 'tablet' }, lots });
const picked = (compartment, quantity, scanned) => {
  const { draws, passedOver } = pickLots(compartment, quantity, { today, scanned });
  return [draws.map((draw) => `${draw.lot}×${draw.quantity}`).join(' '), ...passedOver.map(({ id }) => id)];
};

test('a lot is flagged for its last 30 days, and usable through the last of them', () => {
  assert.deepEqual(
    [-1, 0, 30, 31, null].map((days) => lotState(lot('A', days, 1), today)),
    ['expired', 'expiring', 'expiring', 'ok', 'ok'],
  );
  assert.equal(lotState(lot('A', -1, 1, { held: true }), today), 'held');
});

test('only usable stock counts towards par', () => {
  assert.equal(isLow(shelf(lot('A', 0, 5)), today), false);
  const unusable = [lot('B', -1, 10), lot('C', 99, 10, { held: true }), lot('D', 99, 10, { missing: true })];
  assert.equal(isLow(shelf(lot('A', 0, 4), ...unusable), today), true);
});

test('the earliest expiry goes first, and goods with none go last', () => {
  assert.deepEqual(picked(shelf(lot('C', null, 9), lot('B', 50, 2), lot('A', 10, 1), lot('X', -1, 9)), 4), [
    'A×1 B×2 C×1',
  ]);
});

test('a scanned lot is drawn first, and only one that expires sooner is passed over', () => {
  const stock = shelf(lot('A', 10, 1), lot('B', 50, 2), lot('C', 50, 2));
  assert.deepEqual(picked(stock, 3, ' c '), ['C×2 B×1', 'A']);
  assert.deepEqual(picked(shelf(lot('B', 50, 2), lot('C', 50, 2)), 1, 'C'), ['C×1']);
});

test('a scanned lot that cannot be used is refused with the reason', () => {
  const stock = shelf(lot('007', 10, 1), lot('OLD', -1, 1), lot('HELD', 10, 1, { held: true }));
  const codes = ['7', 'old', 'held'].map((scanned) => attempt(() => picked(stock, 1, scanned)).refusal.code);
  assert.deepEqual(codes, ['lot_not_stocked', 'lot_expired', 'lot_held']);
});

test('a pick takes exactly what was asked from usable lots, leaving none that expires sooner, or is refused', () => {
  const rare = fc.nat(5).map((roll) => roll === 5);
  const lots = fc
    .array(fc.tuple(fc.integer({ min: -3, max: 9 }), fc.nat(6), fc.record({ held: rare, missing: rare })), {
      maxLength: 6,
    })
    .map((rows) => rows.map((row, index) => lot(`L${index}`, ...row)));
  fc.assert(
    fc.property(lots, fc.integer({ min: 1, max: 12 }), (stock, quantity) => {
      const usable = stock.filter(({ expiry, held, missing }) => expiry >= today && !held && !missing);
      const { value, refusal } = attempt(() => pickLots(shelf(...stock), quantity, { today }));
      assert.equal(Boolean(refusal), totalQuantity(usable) < quantity);
      if (refusal) return;
      const drawn = (source) => value.draws.find(({ id }) => id === source.id)?.quantity ?? 0;
      assert.equal(
        usable.reduce((sum, source) => sum + drawn(source), 0),
        quantity,
      );
      assert.equal(totalQuantity(value.draws), quantity);
      for (const source of usable)
        assert.ok(
          source.expiry < value.draws.at(-1).expiry
            ? drawn(source) === source.quantity
            : drawn(source) <= source.quantity,
        );
      assert.deepEqual(pickLots(shelf(...[...stock].reverse()), quantity, { today }), value);
    }),
    { seed: 6, numRuns: 500 },
  );
});
