import { makeDay } from '../calendar.js';
import { SEPARATOR, splitBracketed, splitDigitalLink, splitElementString } from './elements.js';
import { expandUpcE, hasCheckDigit, identifierAt } from './identifiers.js';

export const MAX_SCAN_LENGTH = 1000;

const GS1_SYMBOLOGIES = [']C1', ']d2', ']e0', ']Q3', ']J1'];
const EAN_8 = ']E4';
const EAN_WITH_ADD_ON = ']E3';
const FIELDS = new Map([
  ['01', 'gtin'],
  ['10', 'lot'],
  ['17', 'expiry'],
  ['21', 'serial'],
  ['8018', 'gsrn'],
]);
const KEYS = ['00', '01', '02', '8017', '8018'];
const GS1_CHARACTERS = /^[!"%-?A-Z_a-z]+$/;

// GS1 puts a two-digit year from 49 years back to 50 ahead. With no date to go by, this year gives
// a window (1978 to 2077) that holds every pack in use.
const DEFAULT_YEAR = 2027;

function expiryDay(value, today) {
  const [year, month, day] = value.match(/\d\d/g).map(Number);
  const latest = (today ? Number(today.slice(0, 4)) : DEFAULT_YEAR) + 50;
  return makeDay(latest - ((latest - year) % 100), month, day || undefined);
}

function problemWith(ai, value) {
  const identifier = identifierAt(ai);
  if (identifier?.ai !== ai) return 'unknown field';
  if (!value || (identifier.fixed && value.length < identifier.length)) {
    return `truncated ${{ '01': 'GTIN', 17: 'date' }[ai] ?? 'field'}`;
  }
  if (value.length > identifier.length) return 'field too long';
  if (!(identifier.numeric ? /^\d+$/ : GS1_CHARACTERS).test(value)) return 'bad character';
  return KEYS.includes(ai) && !hasCheckDigit(value) ? 'bad check digit' : null;
}

function readElements(pairs, today) {
  const result = {};
  const seen = new Map();
  for (const [ai, value] of pairs) {
    const error = problemWith(ai, value);
    if (error) return { error };
    if (seen.has(ai) && seen.get(ai) !== value) return { error: 'repeated AI with two values' };
    seen.set(ai, value);
    if (FIELDS.has(ai)) result[FIELDS.get(ai)] = ai === '17' ? expiryDay(value, today) : value;
    if (result.expiry === null) return { error: 'impossible date' };
  }
  if (result.gsrn && !result.gtin) return { gsrn: result.gsrn };
  delete result.gsrn;
  return Object.keys(result).length ? result : null;
}

const isGtinShaped = (data) => /^(\d{8}|\d{12,14})$/.test(data);

/** GS1 gives out no EAN-8 that starts with 0, so eight such digits are a UPC-E whenever they check as one. */
function fullGtin(data, symbology) {
  const isUpcE = symbology !== EAN_8 && /^0\d{7}$/.test(data) && hasCheckDigit(expandUpcE(data));
  return (isUpcE ? expandUpcE(data) : data).padStart(14, '0');
}

function readRetail(data, symbology, today) {
  const code = symbology === EAN_WITH_ADD_ON ? data.slice(0, 13) : data;
  return readElements([['01', isGtinShaped(code) ? fullGtin(code, symbology) : code]], today);
}

/** Data with no symbology prefix is taken as GS1 only when its shape leaves no doubt. */
function readUnmarked(data, today) {
  if (isGtinShaped(data)) return hasCheckDigit(fullGtin(data)) ? { gtin: fullGtin(data) } : null;
  if (/^\(\d{2,4}\)/.test(data)) return readElements(splitBracketed(data), today);

  const read = readElements(splitElementString(data), today);
  const separated = data.startsWith(SEPARATOR) || (/^\d\d/.test(data) && data.includes(SEPARATOR));
  if (separated || /^(01\d{14}|8018\d{18})/.test(data)) return read;
  // The second code of a two-code pack has no key, but a number cannot pass for a date and a lot by chance.
  return read?.expiry && read.lot ? read : null;
}

/**
 * Reads what a camera or a keyboard scanner gives. The result is one of: `{ gtin, lot, expiry, serial }`
 * (those present), `{ gsrn }` for a GS1 wristband, `{ text }` for any other code, or `{ error }`.
 */
export function readScan(scanned, { today } = {}) {
  if (typeof scanned !== 'string' || scanned.length > MAX_SCAN_LENGTH) return { error: 'not a barcode' };
  const line = scanned.replace(/^[\r\n]+|[\t\r\n]+$/g, '');
  const symbology = /^\][A-Za-z][\dA-Za-z]/.exec(line)?.[0] ?? '';
  const data = line.slice(symbology.length);
  if (!data.trim()) return { error: 'not a barcode' };

  const link = splitDigitalLink(data);
  if (link) return readElements(link, today);
  if (GS1_SYMBOLOGIES.includes(symbology))
    return readElements(splitElementString(data), today) ?? { text: data };
  if (symbology[1] === 'E' || (symbology[1] === 'I' && data.length === 14))
    return readRetail(data, symbology, today);
  return (symbology ? null : readUnmarked(data, today)) ?? { text: data };
}

/** The form in which an item's barcodes are compared: a GTIN at 14 digits, or else the text itself. */
export function barcodeKey(barcode) {
  const read = readScan(barcode.trim());
  return read.gtin ?? (read.text ?? barcode).trim().toUpperCase();
}

// Some typing scanners leave out GS1's separator, so that a lot runs on into the serial or expiry after it.
// The result can be a valid code with a longer lot, so the code alone cannot settle it: the pack or the stock must.
const LONGEST_PACK_CODE = 90;
const SHORTEST_LOT = 3;
const SHORTEST_SERIAL = 6;

function* withSeparators(text, most, from = 0) {
  for (let at = from; most > 0 && at < text.length; at += 1) {
    if (!/^(10|17|21)/.test(text.slice(at))) continue;
    const split = text.slice(0, at) + SEPARATOR + text.slice(at);
    yield split;
    yield* withSeparators(split, most - 1, at + 2);
  }
}

const isLikely = ({ gtin, lot, serial }) =>
  gtin && lot?.length >= SHORTEST_LOT && (!serial || serial.length >= SHORTEST_SERIAL);

/** What else a pack's code would say if it has lost its separators, as `readScan` gives it. Nearly always empty. */
export function otherReadings(scanned, options) {
  if (scanned.length > LONGEST_PACK_CODE || scanned.includes(SEPARATOR)) return [];
  if (!/^(\][A-Za-z]\d)?01\d{14}/.test(scanned)) return [];
  const identity = ({ lot, expiry }) => `${lot} ${expiry}`;
  const readings = new Map();
  for (const split of withSeparators(scanned, 2)) {
    const read = readScan(split, options);
    if (isLikely(read)) readings.set(identity(read), read);
  }
  readings.delete(identity(readScan(scanned, options)));
  return [...readings.values()];
}
