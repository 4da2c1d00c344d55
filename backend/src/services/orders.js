import { checkOrderable, planOrderEdit, planOrderStep, suggestOrder, wardDay } from '@twinlatch/rules';
import { csvChunks } from '../lib/csv.js';
import { Download } from '../lib/download.js';
import { offThread } from '../lib/offThread.js';
import { readPage } from '../lib/paging.js';
import { findWardCompartments } from '../models/compartments.js';
import {
  findOpenOrderLines,
  findOrder,
  findOrderedItems,
  findOrders,
  insertOrder,
  insertOrderEvent,
  lockOrder,
  replaceOrderLines,
  updateOrder,
} from '../models/orders.js';
import { findWard } from '../models/wards.js';
import { ORDER_COLUMNS, orderRows } from '../views/orderTable.js';
import { inTransaction } from './inTransaction.js';
import { runOperation } from './operations.js';

const ORDER_PDF = new URL('../views/orderPdf.js', import.meta.url);

/** Read at one instant, or a delivery that is being saved would count both as stock and as due. */
export async function getSuggestedOrder({ db, wardId, now }) {
  const [ward, compartments, openLines] = await db.snapshot((view) =>
    Promise.all([
      findWard(view, wardId),
      findWardCompartments(view, wardId),
      findOpenOrderLines(view, wardId),
    ]),
  );
  return suggestOrder(compartments, openLines, wardDay(now, ward.time_zone));
}

export const getOrder = ({ db }, id) => findOrder(db, id);

export const listOrders = ({ db, wardId }, query) =>
  readPage(query, (page) => findOrders(db, { wardId, status: query.status }, page));

async function saveLines(db, id, lines) {
  const items = await findOrderedItems(db, lines);
  checkOrderable(lines, new Map(items.map((item) => [item.id, item])));
  await replaceOrderLines(db, id, lines);
}

async function startDraft(op, { lines, note = '' }) {
  await insertOrder(op, note.trim());
  await saveLines(op.db, op.id, lines);
  await insertOrderEvent(op, op.id, { kind: 'created' });
}

export const createOrder = (ctx, request) =>
  runOperation(ctx, request, { work: (op) => startDraft(op, request), answer: getOrder });

export const editOrder = (ctx, id, request) =>
  inTransaction(ctx, async (tx) => {
    const order = await lockOrder(tx.db, id);
    const changes = planOrderEdit(order, request, tx.actor);
    if (!changes) return order;
    await saveLines(tx.db, id, changes.lines);
    await updateOrder(tx, { ...order, ...changes });
    await insertOrderEvent(tx, id, { kind: 'edited' });
    return findOrder(tx.db, id);
  });

export const stepOrder = (ctx, id, step, { reason, revision }) =>
  inTransaction(ctx, async (tx) => {
    const order = await lockOrder(tx.db, id);
    const next = planOrderStep(order, step, { user: tx.actor, revision });
    if (!next) return order;
    await updateOrder(tx, { ...order, ...next });
    await insertOrderEvent(tx, id, { kind: next.kind, reason });
    return findOrder(tx.db, id);
  });

export async function exportOrder({ db, wardId, now }, id, format) {
  const [order, ward] = await Promise.all([findOrder(db, id), findWard(db, wardId)]);
  const content =
    format === 'pdf'
      ? await offThread(ORDER_PDF, 'renderOrder', order, ward, now)
      : csvChunks(ORDER_COLUMNS, [orderRows(order, ward)]);
  return new Download(`Order ${order.number}.${format}`, content);
}
