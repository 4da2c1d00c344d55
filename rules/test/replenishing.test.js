import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  isShortDated,
  likeliestPlace,
  lotsToSpare,
  planTopUp,
  planTransfer,
  shiftDay,
  suggestOrder,
  totalQuantity,
  usableQuantity,
} from '../src/index.js';

const TODAY = '2027-01-07';
const RUNS = { seed: 8, numRuns: 300 };
const item = { id: 'item', name: 'Paracetamol', unit: 'tablet', active: true };

/** `lots` are `[days to expiry, quantity]`. */
const compartment = (id, par, max, lots = []) => ({
  id,
  label: id,
  item,
  item_id: item.id,
  par_level: par,
  max_level: max,
  quantity: lots.reduce((sum, [, quantity]) => sum + quantity, 0),
  lots: lots.map(([days, quantity], index) => ({
    id: `${id}.${index}`,
    lot: `L${days}`,
    expiry: shiftDay(TODAY, days),
    quantity,
  })),
});

function topUp(drawers, shelves, options) {
  const cart = { id: 'cart', type: 'med_cart', compartments: drawers };
  const otherCart = { id: 'other', type: 'med_cart', compartments: [compartment('X', 0, 99, [[1, 99]])] };
  return planTopUp(
    cart,
    [cart, otherCart, { id: 'cabinet', type: 'drug_cabinet', compartments: shelves }],
    TODAY,
    options,
  );
}
const picksOf = ([need]) =>
  need.picks.map((pick) => `${pick.quantity} of ${pick.lot.lot} from ${pick.from.id}`);

test('a cart is filled to its max with the earliest usable lots, never from another cart', () => {
  const shelves = [
    compartment('A', 0, 50, [
      [-1, 9],
      [300, 40],
    ]),
    compartment('B', 0, 50, [[20, 3]]),
  ];
  assert.deepEqual(picksOf(topUp([compartment('C', 5, 10, [[90, 2]])], shelves)), [
    '3 of L20 from B',
    '5 of L300 from A',
  ]);
});

test('a cabinet goes below its own par only to bring the cart to par', () => {
  const fromCabinetOf = (quantity) =>
    topUp([compartment('C', 4, 10)], [compartment('A', 10, 50, [[99, quantity]])]);
  assert.deepEqual(
    [16, 11, 3, 0].map((quantity) => fromCabinetOf(quantity)[0].short),
    [4, 6, 7, 10],
  );
});

test('a drawer at par is left alone, unless everything is to be filled', () => {
  const ward = [[compartment('C', 5, 10, [[90, 5]])], [compartment('A', 0, 50, [[90, 40]])]];
  assert.deepEqual(topUp(...ward), []);
  assert.deepEqual(picksOf(topUp(...ward, { toMax: true })), ['5 of L90 from A']);
});

test('a transfer to a low compartment starts with what it needs, earliest expiry first', () => {
  const from = compartment('A', 5, 50, [
    [300, 40],
    [20, 3],
  ]);
  const lots = lotsToSpare(from, compartment('C', 5, 10, [[90, 2]]), TODAY);
  assert.deepEqual(
    lots.map((lot) => `${lot.quantity} of ${lot.lot}`),
    ['3 of L20', '5 of L300'],
  );
});

test('a delivery goes to the fixed compartment with most room, and to a cart only if there is none', () => {
  const cart = { type: 'med_cart', compartments: [compartment('C', 0, 99)] };
  const cabinet = {
    type: 'drug_cabinet',
    compartments: [compartment('A', 0, 30, [[9, 25]]), compartment('B', 0, 10)],
  };
  assert.equal(likeliestPlace([cart, cabinet], item.id).id, 'B');
  assert.equal(likeliestPlace([cart], item.id).id, 'C');
});

test('a lot is short-dated up to 90 days before its expiry', () => {
  const expiries = [shiftDay(TODAY, 90), shiftDay(TODAY, 91), null];
  assert.deepEqual(
    expiries.map((expiry) => isShortDated({ expiry }, TODAY)),
    [true, false, false],
  );
});

const anyCompartments = (prefix) =>
  fc
    .array(
      fc.tuple(
        fc.nat(15),
        fc.nat(20),
        fc.array(fc.tuple(fc.integer({ min: -2, max: 5 }), fc.nat(15)), { maxLength: 3 }),
      ),
      { maxLength: 4 },
    )
    .map((all) => all.map(([par, room, lots], index) => compartment(prefix + index, par, par + room, lots)));

test('every top-up is a transfer that the rules accept, and overfills nothing', () => {
  fc.assert(
    fc.property(anyCompartments('C'), anyCompartments('A'), fc.boolean(), (drawers, shelves, toMax) => {
      const needs = topUp(drawers, shelves, { toMax });
      const moves = needs.flatMap((need) =>
        need.picks.map((pick) => ({ ...pick, to: need.compartment, stock_lot_id: pick.lot.id })),
      );
      assert.equal(planTransfer(moves, TODAY).length, moves.length);
      for (const need of needs) {
        assert.ok(need.short >= 0);
        assert.equal(need.usable + totalQuantity(need.picks) + need.short, need.compartment.max_level);
      }
    }),
    RUNS,
  );
});

test('a suggestion is max less usable stock where that is below par, and is never ordered twice', () => {
  fc.assert(
    fc.property(anyCompartments('A'), fc.nat(40), (shelves, due) => {
      const wanted = shelves
        .map((shelf) => [shelf, usableQuantity(shelf.lots, TODAY)])
        .reduce((sum, [shelf, usable]) => sum + (usable < shelf.par_level ? shelf.max_level - usable : 0), 0);
      const open = [{ item_id: item.id, status: 'approved', qty: due + 2, received_qty: 2 }];
      const [line] = suggestOrder(shelves, open, TODAY);
      assert.equal(line?.qty ?? 0, wanted);
      if (!line) return;
      assert.equal(line.remainder + due, Math.max(wanted, due));
      open.push({ item_id: item.id, status: 'draft', qty: line.remainder, received_qty: 0 });
      assert.equal(suggestOrder(shelves, open, TODAY)[0].remainder, 0);
    }),
    RUNS,
  );
});
