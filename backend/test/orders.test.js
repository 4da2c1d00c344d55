import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Papa from 'papaparse';
import { openHospital, ORAL_MORPHINE, PARACETAMOL } from '../../test/support/hospital.js';
import { approvedOrder, arrival, draftOrder } from '../../test/support/orders.js';
import { sql } from '../src/models/sql.js';
import { orderDocument } from '../src/views/orderPdf.js';

const hospital = await openHospital();
const ward = await hospital.openWard();
const { nurse, pharmacist, admin } = ward;
const second = await ward.hire('Ingrid Solberg', 'pharmacist');

const suggestionFor = async (shelf) =>
  (await nurse.get(`/wards/${ward.id}/suggested-order`)).find((line) => line.item_id === shelf.item_id);
const step = (person, order, name, body) => person.post(`/orders/${order.id}/${name}`, body);
const newDraft = async () => draftOrder(ward, [await ward.stock(PARACETAMOL, 3), 17]);

test('with par 5, max 20 and 3 in stock the suggested line is 17, and at par there is none', async () => {
  const line = await suggestionFor(await ward.stock(PARACETAMOL, 3));
  assert.deepEqual([line.qty, line.on_order, line.remainder], [17, 0, 17]);
  assert.equal(await suggestionFor(await ward.stock(PARACETAMOL, 5)), undefined);
});

test('10 in stock that have all expired suggest 20, and the line says why', async () => {
  const line = await suggestionFor(await ward.stock(PARACETAMOL, [{ expiry: ward.day(-1), quantity: 10 }]));
  assert.deepEqual([line.qty, line.usable, line.expired], [20, 0, 10]);
});

test("an item's low compartments make one line, and an item out of use makes none", async () => {
  const shelf = await ward.stock(PARACETAMOL, 3);
  await ward.stock(shelf.item, 1, { par_level: 2, max_level: 4 });
  await ward.stock(shelf.item, 6);
  const { qty, elsewhere } = await suggestionFor(shelf);
  assert.deepEqual([qty, elsewhere], [17 + 3, 6]);

  await pharmacist.patch(`/items/${shelf.item_id}`, { active: false });
  assert.equal(await suggestionFor(shelf), undefined);
  await assert.rejects(draftOrder(ward, [shelf, 1]), { code: 'item_inactive' });
});

test('the suggestion shows what is drafted or on order, until it arrives or the order is closed', async () => {
  const shelf = await ward.stock(PARACETAMOL, 0);
  const figures = async () => {
    const line = await suggestionFor(shelf);
    return [line.qty, line.in_draft, line.on_order, line.remainder];
  };
  const order = await draftOrder(ward, [shelf, 12]);
  assert.deepEqual(await figures(), [20, 12, 0, 8]);
  await step(pharmacist, order, 'submit');
  assert.deepEqual(await figures(), [20, 0, 12, 8]);
  await step(second, order, 'approve');
  await second.operate(`/orders/${order.id}/receive`, { lines: [arrival(ward, shelf, 2)] });
  assert.deepEqual(await figures(), [18, 0, 10, 8]);
  await step(second, order, 'cancel');
  assert.deepEqual(await figures(), [18, 0, 0, 18]);
});

test('the creator cannot approve; another pharmacist can, and receiving 17 adds 17', async () => {
  const shelf = await ward.stock(PARACETAMOL, 3);
  const order = await draftOrder(ward, [shelf, 17]);
  assert.deepEqual(
    [order.status, order.created_by, order.lines[0].received_qty],
    ['draft', pharmacist.id, 0],
  );
  await assert.rejects(step(second, order, 'approve'), { status: 409, message: /still a draft/ });
  assert.equal((await step(pharmacist, order, 'submit')).status, 'submitted');
  await assert.rejects(step(pharmacist, order, 'approve'), { status: 403, code: 'own_order' });
  assert.equal((await step(second, order, 'approve')).approved_by, second.id);

  const received = await second.operate(`/orders/${order.id}/receive`, { lines: [arrival(ward, shelf, 17)] });
  assert.deepEqual([received.status, received.lines[0].received_qty], ['received', 17]);
  assert.equal(await ward.balance(shelf), 20);
});

test('lines freeze on submit, and whoever changes them after a send-back cannot approve', async () => {
  const order = await newDraft();
  const edit = { lines: [{ item_id: order.lines[0].item_id, qty: 10 }] };
  await step(pharmacist, order, 'submit');
  await assert.rejects(second.patch(`/orders/${order.id}`, edit), { code: 'wrong_order_status' });
  await step(second, order, 'send-back', { reason: 'Ten will do' });
  await second.patch(`/orders/${order.id}`, edit);
  await admin.patch(`/orders/${order.id}`, { note: 'Before Friday' });
  await step(pharmacist, order, 'submit');
  await assert.rejects(step(second, order, 'approve'), { code: 'own_order' });

  const { lines, timeline } = await step(admin, order, 'approve');
  assert.equal(lines[0].qty, 10);
  assert.deepEqual(
    timeline.map((event) => event.kind),
    ['created', 'submitted', 'sent_back', 'edited', 'edited', 'submitted', 'approved'],
  );
  assert.deepEqual([timeline[2].user_name, timeline[2].reason], ['Ingrid Solberg', 'Ten will do']);
});

test('nobody approves or overwrites a revision that they have not read', async () => {
  const order = await newDraft();
  const { revision } = order;
  const edit = (qty) => ({ revision, lines: [{ item_id: order.lines[0].item_id, qty }] });
  const edited = await pharmacist.patch(`/orders/${order.id}`, edit(170));
  assert.deepEqual(await pharmacist.patch(`/orders/${order.id}`, edit(170)), edited);
  await assert.rejects(admin.patch(`/orders/${order.id}`, edit(5)), { code: 'order_changed' });
  await step(pharmacist, order, 'submit');
  await assert.rejects(step(second, order, 'approve', { revision }), { code: 'order_changed' });
});

test('creating or submitting several times at once makes one order and one event', async () => {
  const shelf = await ward.stock(PARACETAMOL, 3);
  const body = { client_id: randomUUID(), ward_id: ward.id, lines: [{ item_id: shelf.item_id, qty: 17 }] };
  const [order, ...replays] = await Promise.all([1, 2, 3].map(() => pharmacist.post('/orders', body)));
  assert.deepEqual(replays, [order, order]);
  for (const { timeline } of await Promise.all([1, 2, 3].map(() => step(pharmacist, order, 'submit')))) {
    assert.equal(timeline.length, 2);
  }
});

test('of an approval and a send-back at once, one is refused', async () => {
  const order = await step(pharmacist, await newDraft(), 'submit');
  const results = await Promise.allSettled([step(second, order, 'approve'), step(admin, order, 'send-back')]);
  assert.deepEqual(results.map((result) => result.reason?.code).sort(), ['wrong_order_status', undefined]);
});

test('the database itself refuses an author as approver, and a rewritten timeline', async () => {
  const { id } = await newDraft();
  await assert.rejects(hospital.db.rows(sql`update orders set approved_by = created_by where id = ${id}`), {
    constraint: 'approver_is_no_author',
  });
  await assert.rejects(hospital.db.rows(sql`delete from order_events`), /append-only/);
});

test('Home counts a waiting order only for those who may approve it, and lists are paged', async () => {
  const own = await hospital.openWard();
  const shelf = await own.stock(PARACETAMOL);
  const waiting = await step(own.pharmacist, await draftOrder(own, [shelf, 1]), 'submit');
  const cancelled = await step(own.pharmacist, await draftOrder(own, [shelf, 2]), 'cancel');
  const approved = await approvedOrder(own, [shelf, 3]);
  const homes = await Promise.all(
    [own.nurse, own.pharmacist, admin].map((one) => one.get(`/wards/${own.id}/home`)),
  );
  assert.deepEqual(
    homes.map((home) => home.orders_to_approve),
    [0, 0, 1],
  );

  const list = async (query) => (await own.nurse.send('GET', `/orders?ward_id=${own.id}&${query}`)).body;
  const numbers = ({ data }) => data.map((order) => order.number);
  const first = await list('status=open&limit=1');
  assert.deepEqual(numbers(first), [approved.number]);
  assert.deepEqual(numbers(await list(`status=open&cursor=${first.next}`)), [waiting.number]);
  assert.deepEqual(numbers(await list('status=closed')), [cancelled.number]);
  assert.deepEqual(numbers(await list('status=submitted')), [waiting.number]);

  await assert.rejects(step(own.nurse, waiting, 'approve'), { code: 'role_not_allowed' });
  await assert.rejects(step(second, waiting, 'approve'), { code: 'not_ward_member' });
});

test('an order with no lines, a repeated item, an odd quantity or an unknown item is refused', async () => {
  const { item_id } = await ward.stock(PARACETAMOL);
  const create = (lines) => pharmacist.operate('/orders', { ward_id: ward.id, lines });
  const odd = [0, -1, 1.5, '3', 9506000134352].map((qty) => [{ item_id, qty }]);
  for (const lines of [
    [],
    [null],
    'all',
    [
      { item_id, qty: 1 },
      { item_id, qty: 2 },
    ],
    ...odd,
  ]) {
    await assert.rejects(create(lines), { status: 400, code: 'invalid_input' });
  }
  await assert.rejects(create([{ item_id: randomUUID(), qty: 1 }]), { status: 404 });
});

test('the CSV keeps names as text and gives a liquid in mL; the PDF of a draft says not to supply it', async () => {
  const formula = await ward.stock({ ...PARACETAMOL, name: '=HYPERLINK("x"), Ødegård' }, 0);
  const order = await draftOrder(ward, [formula, 17], [await ward.stock(ORAL_MORPHINE, 0), 1005]);
  const file = (format) => nurse.get(`/orders/${order.id}/export?format=${format}`);

  const { data } = Papa.parse(String(await file('csv')), { header: true, skipEmptyLines: true });
  assert.deepEqual(
    data.map((row) => [row.Item, row.Ordered, row.Unit, row.Restricted]),
    [
      [`'=HYPERLINK("x"), Ødegård`, '17', 'tablets', 'no'],
      ['Morphine', '100.5', 'mL', 'yes'],
    ],
  );
  assert.match(String(await file('pdf')), /^%PDF-/);
  assert.match(
    JSON.stringify(orderDocument(order, ward, new Date()).content),
    /do not supply.*Rania Haddad.*100\.5 mL/,
  );
});
