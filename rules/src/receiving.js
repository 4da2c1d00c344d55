// An arrival is one lot of a delivery: `{ item_id, compartment_id, qty, lot, expiry }`.
import { formatQuantity } from './amounts.js';
import { daysBetween, formatDay } from './calendar.js';
import { itemTitle } from './items.js';
import { isExpired } from './lots.js';
import { checkOrderStatus } from './orders.js';
import { badField, conflict } from './refusal.js';

const SHORT_DATED_DAYS = 90;

/** Worth a second look before it is accepted, since it may expire before the ward has used it. */
export const isShortDated = ({ expiry }, today) =>
  Boolean(expiry) && daysBetween(today, expiry) <= SHORT_DATED_DAYS;

/** Where a delivered item most likely goes: its compartment with the most room, and a cart's only if it has no other. */
export function likeliestPlace(units, itemId) {
  const placesIn = (some) =>
    some.flatMap((unit) => unit.compartments).filter((place) => place.item_id === itemId);
  const fixed = placesIn(units.filter((unit) => unit.type !== 'med_cart'));
  const room = (place) => place.max_level - place.quantity;
  return (fixed.length ? fixed : placesIn(units)).sort((a, b) => room(b) - room(a))[0];
}

export const arrivingFor = (line, arrivals) =>
  arrivals.reduce((sum, arrival) => sum + (arrival.item_id === line.item_id ? arrival.qty : 0), 0);

/** The order's lines that these arrivals take past what was ordered, each with its `arriving` and `excess`. */
const excessLines = (order, arrivals) =>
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
