// Plays random shifts against a shelf whose true content is known, and checks where the books end up.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countingOn } from '../../test/support/counting.js';
import { openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { count, dose, moment, openOn, resolve } = countingOn(hospital, ward);

const step = fc.record({
  action: fc.constantFrom('lose', 'gain', 'takeOffline', 'restockOffline', 'count', 'arrive', 'resolve'),
  quantity: fc.integer({ min: 1, max: 3 }),
  pick: fc.nat(9),
});

async function playShift(opening, steps) {
  const shelf = await ward.stock(PARACETAMOL, opening);
  const [{ lot, expiry }] = shelf.lots;
  const unsent = [];
  let there = opening;

  function move(delta, entry) {
    if (there + delta < 0) return;
    there += delta;
    if (entry) unsent.push({ ...entry, queued: true, occurred_at: moment() });
  }
  const actions = {
    lose: ({ quantity }) => move(-quantity),
    gain: ({ quantity }) => move(quantity),
    takeOffline: ({ quantity }) => move(-quantity, { type: 'dispense', ...dose(shelf, quantity) }),
    restockOffline: ({ quantity }) =>
      move(quantity, { type: 'restock', compartment_id: shelf.id, lot, expiry, quantity }),
    count: () => count(shelf, there),
    async arrive({ pick }) {
      const [entry] = unsent.splice(pick % unsent.length, 1);
      if (entry)
        await ward.nurse
          .operate('/transactions', entry)
          .catch(({ details }) => assert.ok(details.discrepancy_id));
    },
    async resolve({ pick }) {
      const open = await openOn(shelf);
      return open.length && resolve(open[pick % open.length]);
    },
  };

  for (const { action, ...details } of [...steps, { action: 'count' }]) {
    moment();
    await actions[action](details);
  }
  for (let pick = opening; (await actions.resolve({ pick })) || unsent.length; pick += 1)
    await actions.arrive({ pick });
  assert.equal(await ward.balance(shelf), there);
}

test('the books end at the last count, in whatever order entries arrive and discrepancies are resolved', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 6 }),
      fc.array(step, { minLength: 6, maxLength: 12 }),
      playShift,
    ),
    {
      seed: 11,
      numRuns: 15,
    },
  ));
