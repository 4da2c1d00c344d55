// An arrival is one lot of a delivery: `{ item_id, compartment_id, qty, lot, expiry }`.
import { formatQuantity } from './amounts.js';
import { daysBetween, formatDay } from './calendar.js';
import { itemTitle } from './items.js';
import { isExpired } from './lots.js';
import { checkOrderStatus } from './orders.js';
import { badField, conflict } from './refusal.js';

export const SHORT_DATED_DAYS = 90;

/** Worth a second look before it is accepted, since it may expire before the ward has used it. */
export const isShortDated = ({ expiry }, today) =>
  Boolean(expiry) && daysBetween(today, expiry) <= SHORT_DATED_DAYS;

export const arrivingFor = (line, arrivals) =>
  arrivals.reduce((sum, arrival) => sum + (arrival.item_id === line.item_id ? arrival.qty : 0), 0);

/** The order's lines that these arrivals take past what was ordered, each with its `arriving` and `excess`. */
export const excessLines = (order, arrivals) =>
  order.lines
    .map((line) => ({ ...line, arriving: arrivingFor(line, arrivals) }))
    .map((line) => ({ ...line, excess: line.received_qty + line.arriving - line.qty }))
    .filter((line) => line.arriving > 0 && line.excess > 0);

export function checkNotExpired(arrival, today) {
  if (!isExpired(arrival, today)) return;
  const what = arrival.lot ? `Lot ${arrival.lot.trim()}` : 'This stock';
  const message = `${what} expired on ${formatDay(arrival.expiry)}. Check the date, or send it back.`;
  throw badField('expiry', 'lot_expired', message, { status: 409 });
}

function checkArrival(order, arrival, compartment, today) {
  const line = order.lines.find((candidate) => candidate.item_id === arrival.item_id);
  if (!line) throw conflict('not_on_order', `That item is not on order ${order.number}.`);
  if (compartment.item_id !== arrival.item_id) {
    throw conflict('wrong_compartment', `${compartment.label} does not hold ${itemTitle(line.item)}.`);
  }
  checkNotExpired(arrival, today);
}

/** Checks a delivery against its order. `compartments` are those that its lines name, in the same order. */
export function checkDelivery(order, { lines: arrivals, accept_excess: accepted }, compartments, today) {
  checkOrderStatus(order, ['approved']);
  arrivals.forEach((arrival, index) => checkArrival(order, arrival, compartments[index], today));

  const over = accepted ? [] : excessLines(order, arrivals);
  if (!over.length) return;
  const [{ item, qty, excess }] = over;
  const message = `${itemTitle(item)}: that makes ${formatQuantity(qty + excess, item)}, and the order is for ${formatQuantity(qty, item)}. Confirm that more arrived.`;
  throw conflict('more_than_ordered', message, {
    lines: over.map((line) => ({ item_id: line.item_id, excess: line.excess })),
  });
}
