import { sumBy } from '../amounts.js';
import { findEffectiveRows, findEvents, findEventsOn, hasEvent, selectCodes } from '../model.js';
import { getIncomingSigning, pickLikelyManager, pickRecent } from './choices.js';

const STEPS = {
  submitOrder: { step: 'submit', timelineKinds: ['submitted'], fromStatuses: ['draft'] },
  approveOrder: { step: 'approve', timelineKinds: ['approved'], fromStatuses: ['submitted'] },
  cancelOrder: {
    step: 'cancel',
    timelineKinds: ['cancelled', 'closed'],
    fromStatuses: ['draft', 'submitted', 'approved'],
  },
};

export function getReceivedQuantity(history, order, itemId) {
  const isReceipt = (row) => row.order_id === order.id && row.compartment.item.id === itemId;
  return sumBy(findEffectiveRows(history, isReceipt), (row) => row.delta);
}

export function getOrderStatus(history, order) {
  if (hasEvent(history, order.id, 'cancelOrder')) return 'cancelled';
  if (!hasEvent(history, order.id, 'submitOrder')) return 'draft';
  if (!hasEvent(history, order.id, 'approveOrder')) return 'submitted';
  const isFilled = (line) => getReceivedQuantity(history, order, line.item_id) >= line.qty;
  return order.body.lines.every(isFilled) ? 'received' : 'approved';
}

/** Picks an order, usually one whose status is in `preferredStatuses`. */
function pickOrder({ random, history }, preferredStatuses) {
  const orders = findEvents(history, 'createOrder');
  const preferred = orders.filter((order) => preferredStatuses.includes(getOrderStatus(history, order)));
  return pickRecent(random, random.chance(0.85) ? preferred : orders);
}

export function generateOrder({ random, ward, compartment }) {
  const items = new Set([compartment.item, random.pick(ward.compartments).item]);
  return {
    path: '/orders',
    body: {
      ward_id: ward.id,
      lines: [...items].map(({ id }) => ({ item_id: id, qty: random.between(2, 8) })),
    },
    isForManagers: true,
    predict: () => ({ refusals: [] }),
  };
}

export function generateOrderStep(context, kind) {
  const { step, timelineKinds, fromStatuses } = STEPS[kind];
  const order = pickOrder(context, fromStatuses);
  if (!order) return null;
  const actor = pickLikelyManager(context);
  return {
    actor,
    path: `/orders/${order.id}/${step}`,
    body: {},
    targetId: order.id,
    isForManagers: true,
    hasClientId: false,
    // A step has no client_id, so its retry is refused if a colleague's step came in between.
    async wasApplied() {
      const { timeline } = await context.ward.admin.get(`/orders/${order.id}`);
      return timeline.some((event) => timelineKinds.includes(event.kind) && event.user_id === actor.id);
    },
    predict(history) {
      const isRepeat = findEventsOn(history, order.id, kind).some((event) => event.actor === actor);
      if (isRepeat) return { refusals: [], toleratedRefusals: ['wrong_order_status'] };
      return {
        refusals: selectCodes({
          wrong_order_status: !fromStatuses.includes(getOrderStatus(history, order)),
          own_order: step === 'approve' && actor === order.actor,
        }),
      };
    },
  };
}

export function generateDelivery(context) {
  const { random, ward } = context;
  const order = pickOrder(context, ['approved']);
  if (!order) return null;
  const arrivals = order.body.lines.map((line) => {
    const compartment = random.pick(ward.compartments.filter(({ item }) => item.id === line.item_id));
    const lots = compartment.lots.filter((lot) => !lot.isExpired || random.chance(0.1));
    return { line, compartment, lot: random.pick(lots), quantity: random.between(1, 5) };
  });
  const acceptsExcess = random.chance(0.5);
  const isExcess = (history, { line, quantity }) =>
    getReceivedQuantity(history, order, line.item_id) + quantity > line.qty;
  return {
    path: `/orders/${order.id}/receive`,
    body: {
      accept_excess: acceptsExcess,
      lines: arrivals.map(({ line, compartment, lot, quantity }) => ({
        item_id: line.item_id,
        compartment_id: compartment.id,
        qty: quantity,
        lot: lot.lot,
        expiry: lot.expiry,
      })),
    },
    isForManagers: true,
    signing: getIncomingSigning(...arrivals.map(({ compartment }) => compartment.item)),
    predict: (history) => ({
      refusals: selectCodes({
        wrong_order_status: getOrderStatus(history, order) !== 'approved',
        lot_expired: arrivals.some(({ lot }) => lot.isExpired),
        more_than_ordered: !acceptsExcess && arrivals.some((arrival) => isExcess(history, arrival)),
      }),
      lines: arrivals.map(({ lot, quantity }) => ({
        where: { type: 'receive', stock_lot_id: lot.id },
        delta: quantity,
      })),
      rowFields: { order_id: order.id },
    }),
  };
}
