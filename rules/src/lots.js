// A lot here is a compartment's share of one: `{ id, lot, expiry, quantity, held, missing }`.
import { formatQuantity } from './amounts.js';
import { daysBetween, formatDay } from './calendar.js';
import { needsLot } from './items.js';
import { badField, conflict } from './refusal.js';

const EXPIRING_DAYS = 30;

export const lotKey = (lot) => lot.trim().toUpperCase();

/** Goods with no lot number are told apart by expiry. The leading space keeps those keys from any lot's. */
export const storedLotKey = ({ lot, expiry }) => (lot ? lotKey(lot) : ` ${expiry ?? ''}`);

export const isSameLot = (a, b) => storedLotKey(a) === storedLotKey(b);

export const isLot = (candidate, number) =>
  Boolean(candidate.lot) && lotKey(candidate.lot) === lotKey(number);

/** A lot can be used through its expiry day. `today` is the ward's day. */
export const isExpired = (lot, today) => Boolean(lot.expiry) && lot.expiry < today;

export const isUsable = (lot, today) => !isExpired(lot, today) && !lot.held && !lot.missing;

/** Expired, or soon to be. */
export const isDue = (lot, today) => Boolean(lot.expiry) && daysBetween(today, lot.expiry) <= EXPIRING_DAYS;

/** The most pressing thing about a lot: held, expired, missing, expiring or ok. */
export function lotState(lot, today) {
  if (lot.held) return 'held';
  if (isExpired(lot, today)) return 'expired';
  if (lot.missing) return 'missing';
  return isDue(lot, today) ? 'expiring' : 'ok';
}

export const totalQuantity = (lots) => lots.reduce((sum, lot) => sum + lot.quantity, 0);

// The lot number breaks ties, so that phone and server always name the same pack.
const shelfOrder = (lot) => `${lot.expiry ?? '9999-99-99'} ${lot.lot ? `0${lotKey(lot.lot)}` : '1'}`;

/** Earliest expiry first; lots with none go last. */
export const sortLots = (lots) =>
  [...lots].sort((a, b) => (shelfOrder(a) > shelfOrder(b)) - (shelfOrder(a) < shelfOrder(b)));

export const usableLots = (lots, today) =>
  sortLots(lots.filter((lot) => lot.quantity > 0 && isUsable(lot, today)));

export const usableQuantity = (lots, today) => totalQuantity(lots.filter((lot) => isUsable(lot, today)));

export const isLow = (compartment, today) => usableQuantity(compartment.lots, today) < compartment.par_level;

const lotName = (lot) => (lot.lot ? `Lot ${lot.lot}` : 'This stock');

export function checkUsable(lot, today) {
  const details = { lot: lot.lot, expiry: lot.expiry };
  if (lot.held) throw conflict('lot_held', `${lotName(lot)} is on hold and cannot be used.`, details);
  if (isExpired(lot, today)) {
    throw conflict(
      'lot_expired',
      `${lotName(lot)} expired on ${formatDay(lot.expiry)} and cannot be used.`,
      details,
    );
  }
  if (lot.missing) {
    const message = `${lotName(lot)} was reported missing or damaged. It can be used once that is resolved.`;
    throw conflict('lot_missing', message, details);
  }
}

export function tooLittle(available, item, place) {
  const message = available
    ? `Not enough stock: ${place} has only ${formatQuantity(available, item)} to take.`
    : `Not enough stock: ${place} has none to take.`;
  return badField('quantity', 'insufficient_stock', message, { status: 409, details: { available } });
}

/** Shares a quantity out over `sources` in order, each giving at most its own `quantity`. */
export function drawFrom(sources, quantity) {
  const draws = [];
  let left = quantity;
  for (const source of sources) {
    const taken = Math.min(left, source.quantity);
    if (taken > 0) draws.push({ ...source, quantity: taken });
    left -= taken;
  }
  return draws;
}

function startAtScanned(compartment, usable, { scanned, today }) {
  const own = usable.filter((lot) => isLot(lot, scanned));
  if (!own.length) {
    const known = compartment.lots.find((lot) => lot.quantity > 0 && isLot(lot, scanned));
    if (known) checkUsable(known, today);
    const message = `The record shows no lot ${scanned.trim()} in ${compartment.label}. If the pack was there, restock it as found.`;
    throw conflict('lot_not_stocked', message, { lot: scanned });
  }
  const expiresSooner = (lot) => Boolean(lot.expiry) && (!own[0].expiry || lot.expiry < own[0].expiry);
  return {
    sources: [...own, ...usable.filter((lot) => !own.includes(lot) && !expiresSooner(lot))],
    passedOver: usable.filter(expiresSooner),
  };
}

/**
 * The lots to take a quantity from, earliest expiry first, as `draws`. With a `scanned` lot the draw
 * starts there, and `passedOver` lists usable lots that expire sooner.
 */
export function pickLots(compartment, quantity, { today, scanned }) {
  const usable = usableLots(compartment.lots, today);
  const { sources, passedOver } = scanned
    ? startAtScanned(compartment, usable, { scanned, today })
    : { sources: usable, passedOver: [] };

  if (!usable.length) {
    const blocked = sortLots(compartment.lots.filter((lot) => lot.quantity > 0)).pop();
    if (blocked) checkUsable(blocked, today);
  }
  const available = totalQuantity(usable);
  if (available < quantity) throw tooLittle(available, compartment.item, compartment.label);
  return { draws: drawFrom([...sources, ...passedOver], quantity), passedOver };
}

/** Checks stock that is coming in. `known` is the item's lot of that number, if one is on record. */
export function checkIncomingLot(item, { lot, expiry }, known) {
  if (needsLot(item) && !lot?.trim())
    throw badField('lot', 'lot_required', 'Enter the lot number from the pack.');
  if (needsLot(item) && !expiry)
    throw badField('expiry', 'expiry_required', 'Enter the expiry date from the pack.');
  if (!known || (known.expiry ?? null) === (expiry ?? null)) return;

  const said = (day) => (day ? `expiry ${formatDay(day)}` : 'no expiry');
  const message = `Lot ${known.lot} is on record with ${said(known.expiry)}, but you entered ${said(expiry)}. Check the pack.`;
  const details = { recorded: known.expiry ?? null, entered: expiry ?? null };
  throw badField('expiry', 'lot_expiry_conflict', message, { status: 409, details });
}
