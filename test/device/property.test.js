import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { HOUR } from '@twinlatch/rules';
import fc from 'fast-check';
import { sql } from '../../backend/src/models/sql.js';
import { LINES } from '../support/phone.js';
import { openScene } from './scene.js';

const { hospital, ward, phoneOf, tablets, dose } = await openScene();
const people = [ward.nurse, ward.colleague];
const RUNS = Number(process.env.PROPERTY_RUNS ?? 12);
const SEED = Number(process.env.PROPERTY_SEED ?? 5);

const lines = fc.array(
  fc.constantFrom('up', 'up', 'up', 'losesRequest', 'losesAnswer', 'portal', 'serverFault'),
  { maxLength: 8 },
);
const kinds =
  'dispense dispense dispense restock return disconnect reconnect restart switch signOut elsewhere later';
const step = fc.record({
  kind: fc.constantFrom(...kinds.split(' ')),
  quantity: fc.integer({ min: 1, max: 4 }),
  lines,
});

/** Plays a shift, and gives every entry that the app said was saved, with its author. */
async function play(phone, shelf, steps) {
  const promised = [];
  const holder = () => people.find(({ id }) => id === phone.roster().activeId);

  async function pickUp(person) {
    await phone.device.actions.lock();
    if (phone.roster().people[person.id]?.leaving === false)
      return phone.device.actions.unlock(person.id, person.pin);
    phone.line = LINES.up;
    return phone.signIn(person);
  }

  async function record(body, more) {
    if (phone.status() !== 'signedIn') await pickUp(holder() ?? people[0]);
    const author = holder().id;
    try {
      const { id, data } = await phone.record(body, more);
      promised.push(`${id ?? data.id} by ${author}`);
    } catch (error) {
      if (!['Refusal', 'Unreachable'].includes(error.name)) throw error;
    }
  }

  const actions = {
    dispense: (quantity) => record(dose(shelf, quantity)),
    restock: (quantity) =>
      record({
        type: 'restock',
        compartment_id: shelf.id,
        quantity,
        lot: 'N1',
        expiry: shelf.lots[0].expiry,
      }),
    return() {
      const dispense = holder() && phone.kept('dispenses') && phone.dispenses()[0];
      if (dispense?.compartment_id !== shelf.id) return null;
      return record({ type: 'return', dispense_id: dispense.dispense_id, quantity: 1 }, { dispense });
    },
    disconnect: phone.disconnect,
    // Not waited for, so that the next step falls in the middle of the replay.
    reconnect: (quantity) => phone.device.connection.check().then(() => wait(quantity * 3)),
    restart: phone.restart,
    switch: () => pickUp(people.find((person) => person !== holder())),
    signOut: () => phone.device.actions.signOut(),
    elsewhere: (quantity) =>
      ward.pharmacist
        .dispense(dose(shelf, quantity))
        .catch(({ code }) => assert.equal(code, 'insufficient_stock')),
    later: () => hospital.clock.advance(HOUR / 3),
  };

  let connected = true;
  for (const { kind, quantity, lines: faults } of steps) {
    if (kind.endsWith('connect')) connected = kind === 'reconnect';
    const coming = [...faults];
    phone.line = (deliver) => LINES[connected ? (coming.shift() ?? 'up') : 'down'](deliver);
    await actions[kind](quantity);
  }

  // A spoilt request may still be on its way, so the first round can be cut short.
  for (let round = 0; round < 3; round += 1) await phone.reconnect();
  await pickUp(people[0]);
  await phone.settle();
  await phone.device.doubts.settleAll(phone.api());
  const savedUnanswered = phone.device.doubts.all().filter((doubt) => doubt.saved);
  return [...promised, ...savedUnanswered.map(({ id, userId }) => `${id} by ${userId}`)];
}

test('through lost requests, lost answers, restarts and user switches, each entry is recorded once or raised', async () => {
  const seen = { recorded: 0, raised: 0 };
  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
    const shelf = await tablets(8);
    const phone = await phoneOf(...people);
    const promised = await play(phone, shelf, steps).finally(phone.switchOff);

    const outcomes = await hospital.db.rows(sql`
      select distinct client_id as id, user_id, 'recorded' as outcome from transactions
      where compartment_id = ${shelf.id} and user_id <> ${ward.pharmacist.id}
      union all
      select o.id, o.user_id, 'raised' from discrepancies d join operations o on o.id = d.operation_id
      where d.compartment_id = ${shelf.id}`);
    const doubled = await hospital.db.rows(sql`
      select client_id from transactions where compartment_id = ${shelf.id}
      group by client_id, stock_lot_id having count(*) > 1`);
    assert.deepEqual([phone.waiting(), doubled], [[], []]);
    assert.deepEqual(outcomes.map((row) => `${row.id} by ${row.user_id}`).sort(), promised.sort());
    for (const { outcome } of outcomes) seen[outcome] += 1;
  });
  await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
  assert.ok(seen.recorded > RUNS && seen.raised > 0, JSON.stringify(seen));
});
