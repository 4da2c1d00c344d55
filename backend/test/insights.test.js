// One small history, with every figure worked out on paper beside its assertion.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay, wardInstant } from '@twinlatch/rules';
import { GLOVES, MORPHINE, openHospital, ORAL_MORPHINE, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const TIME_ZONE = 'Pacific/Auckland';
const TODAY = '2031-06-30';
const day = (offset) => shiftDay(TODAY, offset);
const on = (offset, time = '12:00') => hospital.clock.set(wardInstant(day(offset), time, TIME_ZONE));

on(0);
const ward = await hospital.openWard({ timeZone: TIME_ZONE });
const { nurse, pharmacist, colleague, patient } = ward;
const give = (shelf, quantity, more) =>
  nurse.dispense({
    compartment_id: shelf.id,
    patient_id: patient.id,
    quantity,
    witness: shelf.item.restricted ? colleague.witness : undefined,
    ...more,
  });

on(-100);
const tablets = await ward.stock(
  { ...PARACETAMOL, unit_cost: '0.10' },
  [
    { lot: 'SOON', expiry: day(9), quantity: 150 },
    { lot: 'LATER', expiry: day(49), quantity: 100 },
  ],
  { label: 'tablets', par_level: 100, max_level: 300 },
);
const ampoules = await ward.stock({ ...MORPHINE, unit_cost: '2.50' }, [{ quantity: 10, expiry: day(900) }], {
  label: 'ampoules',
});
const syrup = await ward.stock(ORAL_MORPHINE, [{ quantity: 100, expiry: day(900) }], { label: 'syrup' });
const gloves = await ward.stock({ ...GLOVES, unit_cost: '4' }, [{ quantity: 6, lot: null, expiry: null }], {
  label: 'gloves',
});

on(-56, '23:59');
await give(tablets, 30); // a minute too old for the eight weeks
on(-28, '23:59');
await give(tablets, 10); // in week 3, and a minute too old for the rate
on(-27, '00:00');
await give(tablets, 20); // week 4
on(-10);
await nurse.giveBack({ dispense_id: (await give(tablets, 26)).id, quantity: 2 }); // week 6
await nurse.waste({ stock_lot_id: tablets.lots[0].id, quantity: 4 });
for (const offset of [-5, -4, -3]) {
  on(offset);
  await give(tablets, 4); // week 7, like all that follows
}
await nurse.operate(`/transactions/${(await give(tablets, 9)).id}/reverse`, { reason: 'Wrong patient' });
await give(ampoules, 1, { dose: '4', waste_rest: true });
await give(syrup, 25);
await give(await ward.stock(PARACETAMOL, 50, { label: 'new' }), 5);
const { lines } = await nurse.operate('/counts', {
  unit_id: ward.unit.id,
  lines: [{ compartment_id: gloves.id, counted: 5 }],
});
await pharmacist.operate(`/discrepancies/${lines[0].discrepancy_id}/resolve`, { note: 'One box is gone.' });
on(0);
const insights = await pharmacist.get(`/wards/${ward.id}/insights`);

test('use and waste are summed by the ward’s weeks, without returns or reversed entries', () => {
  // Week 7: 12 + 5 tablets, 0.4 of an ampoule and 2.5 mL are 19.9 used, costing 1.20 + 1.00. 0.6 × 2.50 is wasted.
  assert.deepEqual(
    insights.weeks.map((week) => week.used),
    [0, 0, 0, 10, 20, 0, 24, 19.9],
  );
  assert.deepEqual(insights.weeks.slice(6), [
    { from: day(-13), used: 24, wasted: 4, used_cost: '2.40', wasted_cost: '0.40' },
    { from: day(-6), used: 19.9, wasted: 0.6, used_cost: '2.20', wasted_cost: '1.50' },
  ]);
});

test('days of cover are usable stock over the daily use of the last 28 days', () => {
  // Tablets: 150 at 56 / 28 a day. Syrup: 75 at 25 / 28. Ampoules: 9 at 1 / 28.
  assert.deepEqual(
    insights.cover.map((place) => [place.label, place.cover_days]),
    [
      ['tablets', 75],
      ['syrup', 84],
      ['ampoules', 252],
    ],
  );
});

test('a lot expires unused by what today’s rate leaves of it, after the lots before it', () => {
  // At 2 a day, SOON's 10 days use 20 of its 50. LATER's 50 days use 100, of which 80 are its own.
  assert.deepEqual(
    insights.expiring.map((lot) => [lot.lot, lot.quantity, lot.unused, lot.cost]),
    [
      ['SOON', 50, 30, '3.00'],
      ['LATER', 100, 20, '2.00'],
    ],
  );
});

test('stock is untouched after 90 days, though a count has adjusted it', () => {
  assert.deepEqual(
    insights.idle.map((place) => [place.label, place.quantity, place.idle_days, place.cost]),
    [['gloves', 5, 100, '20.00']],
  );
});

test('par is a week’s use plus the busiest day, max is a week more, and applying it ends the proposal', async () => {
  // A week is 14 tablets and the busiest day 24, so par 38 and max 52. That frees 248 × 0.10.
  const [{ compartment_id: id, proposed, cost }, ...others] = insights.proposals;
  assert.deepEqual([proposed, cost, others], [{ par_level: 38, max_level: 52 }, '24.80', []]);
  await pharmacist.patch(`/compartments/${id}`, proposed);
  assert.deepEqual((await pharmacist.get(`/wards/${ward.id}/insights`)).proposals, []);
});

test('money covers the items that have a cost, and says how many have none', () => {
  // Held: 150 × 0.10 + 9 × 2.50 + 5 × 4.
  const money = { held: '57.50', wasted: '1.90', expiring: '5.00', idle: '20.00' };
  assert.deepEqual(insights.money, { ...money, items: 5, items_without_cost: 2 });
  assert.deepEqual(insights.history, { rated: 4, too_new: 1 });
});

test('with under 14 days of history nothing is forecast or proposed', async () => {
  const young = await hospital.openWard({ timeZone: TIME_ZONE });
  on(-12);
  const shelf = await young.stock(PARACETAMOL, [{ quantity: 500, expiry: day(5) }]);
  for (const offset of [-11, -9, -6, -3, 0]) {
    on(offset);
    await young.nurse.dispense({ compartment_id: shelf.id, patient_id: young.patient.id, quantity: 20 });
  }
  const read = () => young.pharmacist.get(`/wards/${young.id}/insights`);
  const { history, cover, expiring, proposals } = await read();
  assert.deepEqual([history, cover, expiring, proposals], [{ rated: 0, too_new: 1 }, [], [], []]);

  // On the 14th day, 100 in 14 days is 50 a week, and the busiest day took 20.
  on(1);
  assert.deepEqual((await read()).proposals[0].proposed, { par_level: 70, max_level: 120 });
  await assert.rejects(young.nurse.get(`/wards/${young.id}/insights`), { code: 'role_not_allowed' });
});
