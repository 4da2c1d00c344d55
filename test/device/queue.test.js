import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@twinlatch/rules';
import { MORPHINE } from '../support/hospital.js';
import { LINES, spoiling } from '../support/phone.js';
import { openScene } from './scene.js';

const { hospital, ward, phoneOf, tablets, dose, dispensed, movePhoneClock } = await openScene();
const { nurse, colleague } = ward;

async function offlineWith(lots) {
  const shelf = await tablets(lots);
  const phone = await phoneOf(nurse);
  phone.disconnect();
  return { shelf, phone };
}

test('a dispense made offline survives a restart, shows in stock, and is recorded once', async () => {
  const { shelf, phone } = await offlineWith(10);
  const { queued, id } = await phone.record(dose(shelf, 2));
  await phone.restart();
  assert.deepEqual([queued, phone.status(), phone.shows(shelf)], [true, 'signedIn', 8]);

  await phone.reconnect();
  const rows = await dispensed(shelf);
  assert.deepEqual(
    rows.map((row) => [row.client_id, row.queued, row.balance]),
    [[id, true, 8]],
  );
  assert.deepEqual([phone.waiting().length, phone.shows(shelf)], [0, 8]);
  assert.equal((await nurse.get(`/units/${ward.unit.id}`)).lock_state, 'locked');
});

test('of three entries the server refuses the second: it is a discrepancy, and its author is told', async () => {
  const { shelf, phone } = await offlineWith(10);
  for (const quantity of [1, 6, 2]) await phone.record(dose(shelf, quantity));
  await colleague.dispense(dose(shelf, 5));
  await phone.reconnect();

  assert.deepEqual(
    (await dispensed(shelf)).map((row) => row.quantity),
    [5, 1, 2],
  );
  const home = await nurse.get(`/wards/${ward.id}/home`);
  assert.deepEqual([home.discrepancies, home.notices.map((notice) => notice.kind)], [1, ['entry_refused']]);
  assert.equal(phone.waiting().length, 0);
});

test('when the answer is lost, the retry makes one record and stock is never counted down twice', async () => {
  const shelf = await tablets(10);
  const phone = await phoneOf(nurse);
  const seen = new Set();
  phone.line = LINES.losesAnswer;
  assert.equal((await phone.record(dose(shelf, 2))).queued, true);
  await phone.reconnect((deliver) => deliver().finally(() => seen.add(phone.shows(shelf))));
  assert.equal((await dispensed(shelf)).length, 1);
  assert.deepEqual([...seen], [8]);
});

test('an entry whose app is killed while it waits for the answer is recorded once', async () => {
  for (const reaches of [true, false]) {
    const shelf = await tablets();
    const phone = await phoneOf(nurse);
    await new Promise((sent) => {
      phone.line = spoiling('/transactions', async (deliver) =>
        LINES.hangs(sent(reaches && (await deliver()))),
      );
      phone.record(dose(shelf));
    });
    phone.line = LINES.up;
    await phone.restart();
    await phone.settle();
    assert.equal((await dispensed(shelf)).length, 1);
  }
});

test('a portal, a proxy, a 5xx or a 429 is neither a success nor a refusal, and signs nobody out', async () => {
  const { shelf, phone } = await offlineWith(10);
  await phone.record(dose(shelf));
  const faults = [
    'portal',
    'portalAsksForLogin',
    'proxyRefuses',
    'serverFault',
    'databaseAway',
    'rateLimited',
  ];
  for (const path of ['/transactions', '/auth/refresh']) {
    for (const fault of faults) {
      await phone.reconnect(spoiling(path, LINES[fault]));
      const [entry] = phone.waiting();
      assert.deepEqual([entry.tried, entry.refusal, phone.status()], [true, undefined, 'signedIn'], fault);
    }
    phone.disconnect();
    hospital.clock.advance(HOUR);
  }
  await phone.reconnect();
  assert.equal((await dispensed(shelf)).length, 1);
});

test('the queue tries again by itself', async () => {
  const shelf = await tablets();
  const phone = await phoneOf(nurse);
  phone.line = LINES.portal;
  await phone.record(dose(shelf));
  phone.line = LINES.up;
  await new Promise((empty) => phone.device.queue.store.subscribe(({ list }) => list.length || empty()));
  assert.equal(await ward.balance(shelf), 9);
});

test('an entry that the server keeps failing on holds up only its own compartment', async () => {
  const other = await tablets();
  const { shelf, phone } = await offlineWith(10);
  const { id } = await phone.record(dose(shelf));
  for (const from of [shelf, other]) await phone.record(dose(from));
  await phone.reconnect((deliver, { body }) => (body?.client_id === id ? LINES.serverFault() : deliver()));
  for (let tries = 0; tries < 5; tries += 1) await phone.device.queue.drain();
  assert.deepEqual(
    [await ward.balance(shelf), await ward.balance(other), phone.waiting().length],
    [10, 9, 2],
  );
});

test('an entry is checked against kept stock less what is queued, also from two forms at once', async () => {
  const { shelf, phone } = await offlineWith(3);
  const [first, second] = await Promise.allSettled([
    phone.record(dose(shelf, 2)),
    phone.record(dose(shelf, 2)),
  ]);
  assert.equal(first.value.queued, true);
  assert.match(second.reason.message, /only 1 tablet/);
  assert.equal(phone.waiting().length, 1);
});

test('a lot can be restocked, dispensed and returned, all offline', async () => {
  const { shelf, phone } = await offlineWith(0);
  const pack = { type: 'restock', compartment_id: shelf.id, quantity: 5, lot: 'k12', expiry: ward.day(90) };
  await phone.record(pack);
  await assert.rejects(phone.record({ ...pack, lot: 'K12 ', expiry: ward.day(91) }), {
    code: 'lot_expiry_conflict',
  });
  const { id } = await phone.record(dose(shelf, 3));

  const [dispense] = phone.dispenses();
  const giveBack = (quantity) => phone.record({ type: 'return', dispense_id: id, quantity }, { dispense });
  await giveBack(2);
  await assert.rejects(giveBack(2), { code: 'more_than_out' });
  assert.deepEqual([phone.shows(shelf), phone.dispenses()[0].account.returnable], [4, 1]);

  await phone.reconnect();
  assert.deepEqual([await ward.balance(shelf), phone.dispenses()[0].account.returnable], [4, 1]);
});

test('restricted work and waste are never queued', async () => {
  const morphine = await ward.stock(MORPHINE);
  const { shelf, phone } = await offlineWith(10);
  const refused = { code: 'needs_connection' };
  await assert.rejects(phone.record(dose(morphine)), refused);
  await assert.rejects(phone.record({ ...dose(shelf), witness: colleague.witness }), refused);
  await assert.rejects(phone.record({ type: 'waste', stock_lot_id: shelf.lots[0].id, quantity: 1 }), refused);
  assert.equal(phone.waiting().length, 0);
});

test('a full disk gives up the kept reads before an entry, and never says saved falsely', async (t) => {
  const { shelf, phone } = await offlineWith(10);
  const full = () => Promise.reject(new Error('database or disk is full'));
  const write = t.mock.method(phone.storage, 'setItem', full);
  await assert.rejects(phone.record(dose(shelf)), { code: 'device_storage_failed' });
  assert.equal(phone.waiting().length, 0);

  write.mock.restore();
  t.mock.method(phone.storage, 'setItem', full, { times: 1 });
  await phone.record(dose(shelf));
  await phone.restart();
  assert.equal(phone.waiting().length, 1);
});

test('a refusal that raised no discrepancy stays on the phone, and the entries behind it go on', async () => {
  const { shelf, phone } = await offlineWith(10);
  const { id } = await phone.record(dose(shelf, 1));
  await phone.record(dose(shelf, 2));
  await phone.reconnect((deliver, request) => {
    if (request.body?.client_id === id) request.body.compartment_id = randomUUID();
    return deliver();
  });
  phone.line = LINES.up;
  await phone.restart();
  assert.deepEqual(
    phone.waiting().map((entry) => [entry.id, entry.refusal.code]),
    [[id, 'not_found']],
  );
  assert.equal(await ward.balance(shelf), 8);

  await phone.device.queue.retry(id);
  assert.equal(await ward.balance(shelf), 7);
});

test('only its author can take an entry back, and only if it has never been sent', async () => {
  const { shelf, phone } = await offlineWith(10);
  const [first, second] = [await phone.record(dose(shelf)), await phone.record(dose(shelf))];
  await phone.reconnect(spoiling('/transactions', LINES.losesAnswer));
  const { withdraw } = phone.device.queue;
  assert.equal(await withdraw(first.id, nurse.id), false);
  assert.equal(await withdraw(second.id, colleague.id), false);
  assert.equal(await withdraw(second.id, nurse.id), true);
  await phone.reconnect();
  assert.equal(await ward.balance(shelf), 9);
});

test('a double tap is one operation, unless each tap is meant to count', async () => {
  const shelf = await tablets(10);
  const form = (await phoneOf(nurse)).openForm();
  const tapThrice = (more) =>
    Promise.all(
      [1, 2, 3].map(() => form.send({ path: '/transactions', body: dose(shelf), queueable: true, ...more })),
    );
  await tapThrice();
  assert.equal(await ward.balance(shelf), 9);
  await tapThrice({ repeatable: true });
  assert.equal(await ward.balance(shelf), 6);
});

test('a clock that is set back does not revive an expired lot, even across a restart', async (t) => {
  const shelf = await tablets([{ quantity: 5, expiry: ward.day(-1) }]);
  const phone = await phoneOf(nurse);
  phone.disconnect();
  movePhoneClock(t, -30 * DAY);
  await assert.rejects(phone.record(dose(shelf)), { code: 'lot_expired' });
  await phone.restart();
  await phone.device.actions.unlock(nurse.id, nurse.pin);
  await assert.rejects(phone.record(dose(shelf)), { code: 'lot_expired' });
});

for (const years of [-3, 3]) {
  test(`a phone whose clock is ${years} years out records its entry at the true time`, async (t) => {
    movePhoneClock(t, years * 365 * DAY);
    const { shelf, phone } = await offlineWith(10);
    const doneAt = hospital.clock();
    await phone.record(dose(shelf));
    hospital.clock.advance(10 * MINUTE);
    await phone.reconnect();
    const [row] = await dispensed(shelf);
    assert.ok(Math.abs(new Date(row.occurred_at) - doneAt) < MINUTE, row.occurred_at);
  });
}
