import {
  arrivingFor,
  checkDelivery,
  checkOrderable,
  deliverySchema,
  MANAGERS,
  ORDER_STEPS,
  orderSchema,
  orderStepSchema,
  planOrderStep,
  statusAfterReceipts,
  stillDue,
  suggestOrder,
} from '@twinlatch/rules';
import { arrival, itemOf, post, shelfOf, shelvesOf } from './books.js';

const standing = ({ status }) => (['received', 'cancelled'].includes(status) ? 'closed' : 'open');

function orderOf(books, id) {
  const order = books.find('order', id);
  const lines = order.lines.map((line) => ({
    ...line,
    item: itemOf(books, line.item_id),
    barcodes: books.find('item', line.item_id).barcodes,
  }));
  const entries = books.where('entry', { order_id: id });
  return { ...order, lines, entries, has_receipts: entries.length > 0 };
}

function record(books, id, kind, changes) {
  const { timeline } = Object.assign(books.find('order', id), changes, { updated_at: books.at });
  const { actor, at, operationId } = books;
  timeline.push({
    id: timeline.length,
    kind,
    user_id: actor.id,
    user_name: actor.name,
    operation_id: operationId,
    created_at: at,
  });
}

const stepCall = (step) => ({
  roles: MANAGERS,
  schema: orderStepSchema,
  run(books, { id, body }) {
    const { kind, ...changes } =
      planOrderStep(orderOf(books, id), step, { user: books.actor, revision: body.revision }) ?? {};
    if (kind) record(books, id, kind, { ...changes, approved_by_name: books.nameOf(changes.approved_by) });
    return orderOf(books, id);
  },
});

export const orderCalls = {
  ...Object.fromEntries(ORDER_STEPS.map((step) => [`post /orders/:id/${step}`, stepCall(step)])),
  'get /orders/:id': (books, { id }) => orderOf(books, id),
  'get /orders': (books, { query }) =>
    books
      .where('order', { ward_id: query.ward_id })
      .filter((order) => [undefined, order.status, standing(order)].includes(query.status))
      .reverse()
      .map(({ id }) => orderOf(books, id))
      .map(({ lines, ...order }) => ({
        ...order,
        line_count: lines.length,
        filled_count: lines.filter((line) => !stillDue(line)).length,
        first_items: lines.slice(0, 3).map(({ item }) => item),
      })),
  'get /wards/:id/suggested-order'(books, { id }) {
    const open = books.where('order', { ward_id: id }).filter((order) => standing(order) === 'open');
    const lines = open.flatMap((order) => order.lines.map((line) => ({ ...line, status: order.status })));
    return suggestOrder(shelvesOf(books, { ward_id: id }), lines, books.today(id));
  },
  'post /orders': {
    roles: MANAGERS,
    schema: orderSchema,
    once(books, { body }) {
      checkOrderable(body.lines, new Map(books.where('item').map((item) => [item.id, item])));
      const { id } = books.add('order', {
        id: body.client_id,
        ward_id: books.find('ward', body.ward_id).id,
        number: books.where('order').length + 1,
        lines: body.lines.map((line) => ({ ...line, received_qty: 0 })),
        note: body.note ?? '',
        author_ids: [books.actor.id],
        created_by: books.actor.id,
        created_by_name: books.actor.name,
        created_at: books.at,
        timeline: [],
      });
      record(books, id, 'created', { status: 'draft', revision: 1, approved_by: null });
    },
    run: (books, { body }) => orderOf(books, body.client_id),
  },
  'post /orders/:id/receive': {
    roles: MANAGERS,
    schema: deliverySchema,
    once(books, { id, body }) {
      const order = orderOf(books, id);
      const shelves = body.lines.map((line) => shelfOf(books, line.compartment_id));
      checkDelivery(order, body, shelves, books.today(order.ward_id));
      const arrivals = body.lines.map((line) => arrival(books, 'receive', { ...line, quantity: line.qty }));
      post(books, arrivals, { order_id: id });
      const lines = order.lines.map((line) => ({
        ...line,
        received_qty: line.received_qty + arrivingFor(line, body.lines),
      }));
      record(books, id, 'received', { lines, status: statusAfterReceipts(order.status, lines) });
    },
    run: (books, { id }) => orderOf(books, id),
  },
};
