import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { GLOVES, MORPHINE, openHospital, PARACETAMOL } from '../../test/support/hospital.js';
import { approvedOrder, arrival, draftOrder } from '../../test/support/orders.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, pharmacist, admin } = ward;

const receive = (order, lines, more) => pharmacist.operate(`/orders/${order.id}/receive`, { lines, ...more });
const progressOf = (order) => [order.status, ...order.lines.map((line) => line.received_qty)];
const reverseLast = (order) =>
  pharmacist.operate(`/transactions/${order.entries.at(-1).client_id}/reverse`, { reason: 'Wrong ward' });

async function ordered(qty, item = PARACETAMOL) {
  const shelf = await ward.stock(item, 0);
  return [shelf, await approvedOrder(ward, [shelf, qty])];
}

test('Receive tapped five times raises the stock once', async () => {
  const [shelf, order] = await ordered(17);
  const id = { client_id: randomUUID() };
  const answers = await Promise.all(
    [1, 2, 3, 4, 5].map(() => receive(order, [arrival(ward, shelf, 17)], id)),
  );
  assert.deepEqual(answers.map(progressOf), Array(5).fill(['received', 17]));
  assert.equal(await ward.balance(shelf), 17);
});

test('two people who book the same delivery at once raise the stock once', async () => {
  const [shelf, order] = await ordered(17);
  const results = await Promise.allSettled(
    [pharmacist, admin].map((one) =>
      one.operate(`/orders/${order.id}/receive`, { lines: [arrival(ward, shelf, 10)] }),
    ),
  );
  assert.deepEqual(results.map((result) => result.reason?.code).sort(), ['more_than_ordered', undefined]);
  assert.equal(await ward.balance(shelf), 10);
});

test('170 typed for 17 ordered saves nothing until it is confirmed', async () => {
  const [shelf, order] = await ordered(17);
  const id = { client_id: randomUUID() };
  const lines = [arrival(ward, shelf, 170)];
  await assert.rejects(receive(order, lines, id), {
    status: 409,
    code: 'more_than_ordered',
    message: /170 tablets.*17 tablets/,
  });
  await assert.rejects(receive(order, [arrival(ward, shelf, 9), arrival(ward, shelf, 9)]), {
    code: 'more_than_ordered',
  });
  assert.equal(await ward.balance(shelf), 0);
  assert.deepEqual(progressOf(await receive(order, lines, { ...id, accept_excess: true })), [
    'received',
    170,
  ]);
});

test('a line arrives in several lots, compartments and deliveries, and the last one fills the order', async () => {
  const shelf = await ward.stock(PARACETAMOL, 0);
  const other = await ward.stock(shelf.item, 0);
  const gloves = await ward.stock(GLOVES, 0);
  const order = await approvedOrder(ward, [shelf, 17], [gloves, 4]);

  const first = await receive(order, [arrival(ward, shelf, 6), arrival(ward, other, 4, { lot: 'NEW2' })]);
  assert.deepEqual(progressOf(first), ['approved', 10, 0]);
  assert.deepEqual(progressOf(await receive(order, [arrival(ward, shelf, 7)])), ['approved', 17, 0]);
  const last = await receive(order, [{ item_id: gloves.item_id, compartment_id: gloves.id, qty: 4 }]);
  assert.deepEqual(progressOf(last), ['received', 17, 4]);
  assert.deepEqual(await Promise.all([shelf, other, gloves].map(ward.balance)), [13, 4, 4]);

  const [entry] = await nurse.get(`/transactions?compartment_id=${other.id}`);
  assert.deepEqual([entry.type, entry.lot, entry.order_number], ['receive', 'NEW2', order.number]);
});

test('one bad line refuses the whole delivery', async () => {
  const [shelf, order] = await ordered(17);
  const stranger = await ward.stock(PARACETAMOL, 0);
  const elsewhere = await (await hospital.openWard()).stock(shelf.item, 0);
  const bad = {
    not_on_order: arrival(ward, stranger, 1),
    wrong_compartment: arrival(ward, shelf, 1, { compartment_id: stranger.id }),
    not_found: arrival(ward, elsewhere, 1),
    lot_required: arrival(ward, shelf, 1, { lot: ' ' }),
    expiry_required: arrival(ward, shelf, 1, { lot: 'X', expiry: undefined }),
    lot_expired: arrival(ward, shelf, 1, { lot: 'OLD', expiry: ward.day(-1) }),
    lot_expiry_conflict: arrival(ward, shelf, 1, { expiry: ward.day(900) }),
  };
  for (const [code, line] of Object.entries(bad)) {
    await assert.rejects(receive(order, [arrival(ward, shelf, 5), line]), { code });
  }
  await assert.rejects(receive(await draftOrder(ward, [shelf, 5]), [arrival(ward, shelf, 5)]), {
    code: 'wrong_order_status',
  });
  assert.equal(await ward.balance(shelf), 0);
});

test('restricted lines wait for a countersignature, unless a witness was there', async () => {
  const [shelf, order] = await ordered(10, MORPHINE);
  const signatures = async () =>
    (await nurse.get(`/orders/${order.id}`)).entries.map(({ signature }) => [
      signature.status,
      signature.witness_name,
    ]);
  const { entries } = await receive(order, [arrival(ward, shelf, 6)]);
  await receive(order, [arrival(ward, shelf, 4)], { witness: ward.colleague.witness });
  assert.equal(await ward.balance(shelf), 10);
  assert.deepEqual(await signatures(), [
    ['awaiting', null],
    ['signed', 'Jonas Berg'],
  ]);

  await nurse.post(`/countersignatures/${entries[0].client_id}/sign`, { pin: nurse.pin });
  assert.deepEqual((await signatures())[0], ['signed', 'Amara Okafor']);
});

test('reversing a delivery lowers what was received and reopens the order', async () => {
  const [shelf, order] = await ordered(17);
  await receive(order, [arrival(ward, shelf, 10)]);
  await reverseLast(await receive(order, [arrival(ward, shelf, 7)]));

  const reopened = await nurse.get(`/orders/${order.id}`);
  assert.deepEqual(progressOf(reopened), ['approved', 10]);
  assert.deepEqual(
    [reopened.timeline.at(-1).kind, reopened.timeline.at(-1).reason],
    ['corrected', 'Wrong ward'],
  );
  assert.deepEqual(progressOf(await receive(order, [arrival(ward, shelf, 7)])), ['received', 17]);
});

test('an order that will never be filled is closed with what came, and stays closed', async () => {
  const [shelf, order] = await ordered(17);
  await receive(order, [arrival(ward, shelf, 10)]);
  const closed = await pharmacist.post(`/orders/${order.id}/cancel`, { reason: 'Discontinued' });
  assert.deepEqual([...progressOf(closed), closed.timeline.at(-1).kind], ['cancelled', 10, 'closed']);
  await assert.rejects(receive(order, [arrival(ward, shelf, 7)], { accept_excess: true }), {
    message: /has been closed/,
  });
  await reverseLast(closed);
  assert.deepEqual(progressOf(await nurse.get(`/orders/${order.id}`)), ['cancelled', 0]);
});
