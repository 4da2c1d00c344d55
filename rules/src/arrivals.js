// Stock that is coming in, as it is typed: `{ lot, expiry, packSize, boxes, loose }`, all text but the pack size.
import { MAX_QUANTITY, readQuantity } from './amounts.js';
import { formatDay } from './calendar.js';
import { needsLot } from './items.js';
import { matchPack } from './scan/matching.js';
import { otherReadings, readScan } from './scan/readScan.js';
import { readDay } from './typedDates.js';

const MAX_LOT_LENGTH = 60;
export const BOX = { unit: 'box' };

/** What a form starts with, from whatever a scan gave. A scanned box counts as one box. */
export const typedArrival = ({ lot, expiry, packSize } = {}) => ({
  lot: lot ?? '',
  expiry: expiry ? formatDay(expiry) : '',
  packSize: packSize ?? 1,
  boxes: packSize > 1 ? '1' : '',
  loose: '',
});

/** A scanner that types puts its code in whichever field has the cursor. */
export const isWholePackCode = (text) => text.trim().length >= 13 && Boolean(readScan(text.trim()).gtin);

function lotProblem(lot, item) {
  if (!lot) return needsLot(item) ? 'empty' : undefined;
  const [added = ''] = /01\d{14}|\d{13}$/.exec(lot) ?? [];
  if (isWholePackCode(lot) || isWholePackCode(added)) return 'barcode';
  return lot.length > MAX_LOT_LENGTH ? 'too_long' : undefined;
}

function readTotal({ packSize, ...typed }, item) {
  const read = (text, unit) => (text.trim() ? readQuantity(text, unit) : { value: 0 });
  const [boxes, loose] = [read(packSize > 1 ? typed.boxes : '', BOX), read(typed.loose, item)];
  if (boxes.problem || loose.problem) return { problem: 'unreadable' };
  const quantity = boxes.value * packSize + loose.value;
  if (!quantity || quantity > MAX_QUANTITY) return { problem: quantity ? 'too_large' : 'empty' };
  return { quantity, boxes: boxes.value, loose: loose.value };
}

/** Gives the `total` so far, each field's `problems`, and once there are none, `value`: `{ quantity, lot, expiry }`. */
export function readArrival(typed, item, today) {
  const lot = typed.lot.trim();
  const expiry = needsLot(item) || typed.expiry.trim() ? readDay(typed.expiry, { today }) : { value: null };
  const total = readTotal(typed, item);
  const problems = { lot: lotProblem(lot, item), expiry: expiry.problem, quantity: total.problem };
  const sound = !Object.values(problems).some(Boolean);
  return {
    total,
    problems,
    value: sound ? { quantity: total.quantity, lot: lot || null, expiry: expiry.value } : undefined,
  };
}

/** As `matchPack`. Where fields may have run together, the lot is left out and `readings` holds each that it could be. */
export function matchArrivingPack(scanned, things, options) {
  const literal = matchPack(scanned, things, options);
  const others = otherReadings(scanned, options);
  if (!others.length) return literal;
  const readings = [literal, ...others].filter(({ lot }) => lot).map(({ lot, expiry }) => ({ lot, expiry }));
  return { ...matchPack(others[0].gtin, things), readings };
}

/** What is typed, with what a further scan adds. A scan never undoes a quantity. */
export function withScan(typed, scan) {
  const scanned = typedArrival(scan);
  const resized = scan.packSize && scan.packSize !== typed.packSize && !typed.boxes && !typed.loose;
  return {
    ...(resized ? scanned : typed),
    lot: scanned.lot || typed.lot,
    expiry: scanned.expiry || typed.expiry,
  };
}
