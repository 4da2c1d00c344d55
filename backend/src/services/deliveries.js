import { checkDelivery, statusAfterReceipts } from '@twinlatch/rules';
import { lockShelves, post, shelveLots } from '../ledger/index.js';
import { insertOrderEvent, lockOrder, tallyReceipts, updateOrder } from '../models/orders.js';
import { runOperation } from './operations.js';
import { getOrder } from './orders.js';

/** Brings a locked order into line with the ledger, once `op` has posted a delivery or reversed one. */
export async function settleReceipts(op, order, event) {
  const lines = await tallyReceipts(op.db, order.id);
  await updateOrder(op, { ...order, status: statusAfterReceipts(order.status, lines) });
  await insertOrderEvent(op, order.id, { ...event, operationId: op.id });
}

async function receive(op, id, request) {
  const { lines: arrivals } = request;
  const order = await lockOrder(op.db, id);
  const shelves = await lockShelves(
    op,
    arrivals.map((arrival) => arrival.compartment_id),
  );
  checkDelivery(order, request, shelves, shelves[0].today);

  const stockLotIds = await shelveLots(
    op,
    arrivals.map((arrival, index) => ({ ...arrival, shelf: shelves[index] })),
  );
  await post(
    op,
    arrivals.map(({ qty }, index) => ({
      type: 'receive',
      stock_lot_id: stockLotIds[index],
      quantity: qty,
      delta: qty,
      order_id: id,
    })),
  );
  await settleReceipts(op, order, { kind: 'received' });
}

export const receiveDelivery = (ctx, id, request) =>
  runOperation(ctx, request, { work: (op) => receive(op, id, request), answer: () => getOrder(ctx, id) });
