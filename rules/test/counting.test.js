import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  balanceAfter,
  HOUR,
  isHandoverOverdue,
  planAdjustment,
  planPastDispense,
  shiftDay,
  stockInsights,
  totalQuantity,
  unexplainedDifference,
} from '../src/index.js';

const TODAY = '2030-01-15';
const ITEM = { id: 'item', name: 'Paracetamol', unit: 'tablet', kind: 'medicine' };
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 200 });
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

const someLots = fc
  .array(fc.record({ quantity: fc.integer({ min: 1, max: 40 }), days: fc.integer({ min: -5, max: 60 }) }), {
    minLength: 1,
    maxLength: 4,
  })
  .map((lots) =>
    lots.map(({ quantity, days }, n) => ({
      id: `${n}`,
      lot: `L${n}`,
      quantity,
      expiry: shiftDay(TODAY, days),
    })),
  );

/** Plays lines against lots, checking that none goes below zero on the way, and gives what is left. */
function play(lots, lines) {
  const left = new Map(lots.map((lot) => [lot.id, lot.quantity]));
  for (const { stock_lot_id: id, delta, quantity } of lines) {
    left.set(id, left.get(id) + delta);
    assert.ok(quantity > 0 && left.get(id) >= 0);
  }
  return sum([...left.values()]);
}

test('however many counts are made, what they raise adds up to the last one’s difference', () => {
  holds(fc.nat(50), fc.array(fc.nat(50), { minLength: 1 }), (expected, figures) => {
    const raised = [];
    for (const counted of figures)
      raised.push(unexplainedDifference({ counted, expected, explained: sum(raised) }));
    assert.equal(expected + sum(raised), figures.at(-1));
  });
});

test('what was learned since can shrink a count’s difference, but never grow it or turn it round', () => {
  holds(
    fc.nat(30),
    fc.nat(30),
    fc.array(fc.integer({ min: -9, max: 9 })),
    (counted, expected, learnedSince) => {
      const raised = unexplainedDifference({ counted, expected, explained: 0, learnedSince });
      assert.ok(raised >= Math.min(0, counted - expected) && raised <= Math.max(0, counted - expected));
    },
  );
});

test('an adjustment moves the books by the difference, stops at zero and starts with the chosen lot', () => {
  holds(someLots, fc.integer({ min: -200, max: 20 }).filter(Boolean), (lots, difference) => {
    const chosen = lots.at(-1).id;
    const lines = planAdjustment(lots, difference, [chosen]);
    assert.equal(play(lots, lines), balanceAfter(totalQuantity(lots), difference));
    assert.equal(lines[0].stock_lot_id, chosen);
  });
});

test('a past dispense is recorded in full, whatever the books hold', () => {
  holds(someLots, fc.integer({ min: 1, max: 200 }), (lots, quantity) => {
    const lines = planPastDispense(lots, { quantity, dose: '5' }, ITEM);
    assert.equal(totalQuantity(lines.filter((line) => line.type === 'dispense')), quantity);
    assert.equal(play(lots, lines), balanceAfter(totalQuantity(lots), -quantity));
  });
});

test('the expiry forecast agrees with using the shelf up a day at a time', () => {
  holds(someLots, fc.nat(5), (lots, perDay) => {
    const left = lots.filter((lot) => lot.expiry >= TODAY).map((lot) => ({ ...lot }));
    left.sort((a, b) => a.expiry.localeCompare(b.expiry));
    for (let days = 0; days <= 60; days += 1) {
      const day = shiftDay(TODAY, days);
      for (let taken = 0; taken < perDay; taken += 1) {
        const next = left.find((lot) => lot.quantity > 0 && lot.expiry >= day);
        if (next) next.quantity -= 1;
      }
    }
    const use = { drawn: 28 * perDay, days_used: 28, busiest: perDay, first: '2029-01-01', last: TODAY };
    const compartments = [
      { item: ITEM, lots, quantity: totalQuantity(lots), par_level: 1, max_level: 2, use },
    ];
    assert.deepEqual(
      stockInsights({ compartments, flows: [] }, TODAY).expiring.map((lot) => [lot.lot, lot.unused]),
      left.filter((lot) => lot.quantity).map((lot) => [lot.lot, lot.quantity]),
    );
  });
});

test('a handover is overdue after 24 hours, or if there has been none', () => {
  const now = new Date('2030-01-15T07:00:00Z');
  const overdueAfter = (age) => isHandoverOverdue(new Date(now - age), now);
  assert.deepEqual(
    [overdueAfter(24 * HOUR), overdueAfter(24 * HOUR + 1), isHandoverOverdue(null, now)],
    [false, true, true],
  );
});
