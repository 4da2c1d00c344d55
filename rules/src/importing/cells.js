// A cell is text, or a number where a workbook stored one. A reader gives `{ value }` or `{ fault }`,
// or `{ readings }` where the value depends on the file's date order or decimal mark.
import { decimal, DECIMAL, MAX_QUANTITY } from '../amounts.js';
import { attempt } from '../refusal.js';
import { productCode } from '../scan/productCode.js';
import { foldText } from '../text.js';
import { readDay } from '../typedDates.js';

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const SPACING = /(?:\s|[^\u0020-\u007e\u00a0-\uffff])+/g;
const PLACEHOLDER = /^(n\/a|null|[-–—_=`]+)$/i;
const SPREADSHEET_ERROR = /^#(n\/a|ref!|value!|name\?|div\/0!|num!|#+)$/i;
const ROUNDED = /^\d([.,]\d+)?e\+\d+$/i;
const TIME_OF_DAY = /[ T]\d\d?:\d\d(:[\d.]+)?( ?[ap]m|Z)?$/i;

export const cleanCell = (cell) =>
  typeof cell === 'number' ? cell : cell.replace(INVISIBLE, '').replace(SPACING, ' ').trim().normalize();

export const isBlank = (cell) => cell === undefined || cell === '' || PLACEHOLDER.test(cell);

/** The form in which headers and listed words are compared: "Lot no." is "lot_no". */
export const wordKey = (cell) => foldText(String(cell)).replace(/[\s!-/:-@[-`{-~]/g, '');

const words = (list) => new Set(list.split(' '));
const YES = words('yes y true t 1 x ✓ ✔ ja oui si sim wahr vrai sann verdadero');
const NO = words('no n false f 0 none nei nej nein non nao falsch faux usann falso');
const SCHEDULED = /^(restricted|controlled|narcotic|cd|s8|(c|cd|sch|schedule)?(i{1,3}|iv|v|[1-5]))$/;
const KINDS = {
  medicine: /^(medicine|medication|drug|med)s?$/,
  consumable: /^(consumables?|supply|supplies|disposables?|devices?)$/,
  iv_base: /^iv(base|fluid)s?$/,
  iv_additive: /^(iv)?additives?$/,
};

const LOST_DIGITS = {
  code: 'rounded',
  fault: 'has lost digits to the spreadsheet’s rounding. Format the column as text and type it again.',
};

function text(cell, { max }) {
  const value = String(cell);
  return value.length > max ? { fault: `is longer than ${max} characters.` } : { value };
}

function code(cell, field) {
  if (ROUNDED.test(cell) || (typeof cell === 'number' && cell >= 1e15)) return LOST_DIGITS;
  // The two ways in which people keep a spreadsheet from dropping leading zeros.
  return text(String(cell).replace(/^="(.+)"$|^'(\d+)$/, '$1$2'), field);
}

function barcode(cell, field) {
  const read = code(cell, field);
  if (read.fault) return read;
  const { value } = attempt(() => productCode(read.value));
  return value ? { value } : { fault: 'is not a product’s barcode.' };
}

function flag(cell) {
  const word = wordKey(cell);
  return YES.has(word) || NO.has(word) ? { value: YES.has(word) } : { fault: 'is neither yes nor no.' };
}

function kind(cell) {
  const word = wordKey(cell);
  const value = Object.keys(KINDS).find((name) => KINDS[name].test(word));
  return value ? { value } : { fault: 'is not one of medicine, consumable, IV base and IV additive.' };
}

const WITH_POINT = /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/;
const CURRENCY = /^(?:[$€£¥₹]|kr\.?) ?| ?(?:[$€£¥₹]|kr)$/gi;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e([+-]\d\d?)$/i;

function validateNumber(value, whole) {
  if (Number(value) > MAX_QUANTITY) return { fault: `is more than ${MAX_QUANTITY}.` };
  if (whole) return value.includes('.') ? { fault: 'is not a whole number.' } : { value: Number(value) };
  return DECIMAL.test(value) ? { value } : { fault: 'has more than six decimals.' };
}

/** The mantissa must hold every integer digit: 1.200E+03 is 1200, but 1.2E+03 may be 1234 rounded. */
function parseScientific(written, whole) {
  const [, integer, fraction = '', exponent] = SCIENTIFIC.exec(written);
  if (fraction.length < Number(exponent)) return LOST_DIGITS;
  return validateNumber(decimal(`${integer}.${fraction}0e${exponent}`), whole);
}

function numberBy(pattern, written, whole) {
  if (/^[-−(][\d.,]/.test(written)) return { fault: 'is below zero.' };
  if (SCIENTIFIC.test(written)) return parseScientific(written, whole);
  const match = written && written.length < 40 && pattern.exec(written);
  if (!match) return { fault: 'is not a number.', ruledOut: true };
  return validateNumber(decimal(`0${match[1].replace(/\D/g, '')}.${match[2] ?? 0}`), whole);
}

const number = (whole) => (cell) => {
  const written = String(cell).replace(CURRENCY, '');
  const point = numberBy(WITH_POINT, written, whole);
  if (typeof cell === 'number') return point;
  return { convention: 'decimal_mark', readings: { point, comma: numberBy(WITH_COMMA, written, whole) } };
};

const DAY_FAULTS = {
  unreadable: 'is not a date. Write it like 2028-03-31.',
  needs_day: 'needs a day as well as a month.',
  impossible: 'is not a date in the calendar.',
  future: 'is in the future.',
  too_far: 'is too far from today. Check the year.',
};

function day(cell, { type, today }) {
  if (/^\d{5}$/.test(cell)) return { fault: 'is a spreadsheet’s day number. Format the column as dates.' };
  const written = String(cell).replace(TIME_OF_DAY, '');
  const [dayFirst, monthFirst] = [false, true].map((order) => {
    const { value, problem } = readDay(written, { today, kind: type, monthFirst: order });
    return value
      ? { value }
      : { fault: DAY_FAULTS[problem] ?? DAY_FAULTS.unreadable, ruledOut: problem === 'impossible' };
  });
  return { convention: 'date_order', readings: { day_first: dayFirst, month_first: monthFirst } };
}

const READERS = {
  text,
  code,
  barcode,
  flag,
  kind,
  place: text,
  control: (cell) => (SCHEDULED.test(wordKey(cell)) ? { value: true } : flag(cell)),
  number: number(false),
  whole: number(true),
  expiry: day,
  past: day,
};

/** Reads a cell that is not blank. `field` is one of IMPORT_FIELDS, with `today` for a date. */
export const readCell = (cell, field) =>
  SPREADSHEET_ERROR.test(cell) ? { fault: 'is an error from a formula.' } : READERS[field.type](cell, field);
