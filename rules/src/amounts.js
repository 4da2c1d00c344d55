import Big from 'big.js';

/** Below the smallest barcode (eight digits), so a code scanned into a quantity field is refused. */
export const MAX_QUANTITY = 999_999;

export const DECIMAL = /^\d{1,7}(\.\d{1,6})?$/;

/** An exact decimal in its safe spelling: a leading zero, and no trailing ones. */
export const decimal = (value) => new Big(value).toFixed();

/**
 * Reads a typed decimal. `0,5` is 0.5, but `1,000` could be one or a thousand, so it is not guessed.
 * Gives `{ value }`, or `{ problem }`: empty, unreadable, too_large, too_precise, or ambiguous with `readings`.
 */
export function readDecimal(text) {
  const typed = text.trim();
  if (!typed) return { problem: 'empty' };
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(typed);
  if (!match || !/\d/.test(typed)) return { problem: 'unreadable' };
  const [, whole, fraction = ''] = match;
  if (whole.length > 7) return { problem: 'too_large' };

  const value = decimal(`0${whole}.${fraction}0`);
  if (/^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/.test(typed))
    return { problem: 'ambiguous', readings: [value, whole + fraction] };
  return DECIMAL.test(value) ? { value } : { problem: 'too_precise' };
}

// "mcg", "µg", "U" and "IU" are misread as mg, 0 and IV, so they are always written out.
const SPELLED_OUT = [
  [/^(mcg|[µμu]g|micrograms?)$/i, 'microgram'],
  [/^(ng|nanograms?)$/i, 'nanogram'],
  [/^(i\.?u\.?|u|units?)$/i, 'unit'],
  [/^ml$/i, 'mL'],
  [/^mg$/i, 'mg'],
];
const NO_PLURAL = /^(m?[lg]|kg|mmol|meq|[cm]?m|each|ea)$|[^a-z]$|[^s]s$/i;

function unitWord(unit, amount) {
  // In "box of 10" and "mcg/h", it is the first word that is spelled out and takes the plural.
  const [, first, tail] = /^(.+?)((?: of .*| per .*| \(.*|\/.*)?)$/.exec(unit) ?? ['', unit, ''];
  const head = SPELLED_OUT.find(([pattern]) => pattern.test(first))?.[1] ?? first;
  if (amount === '1' || !head || NO_PLURAL.test(head)) return head + tail;
  if (/(ch|sh|x|ss)$/i.test(head)) return `${head}es${tail}`;
  return /[^aeiou]y$/i.test(head) ? `${head.slice(0, -1)}ies${tail}` : `${head}s${tail}`;
}

/** "0.5 mg", "50 micrograms" */
export function formatDose(dose, unit) {
  const amount = decimal(dose);
  return `${amount} ${unitWord(unit, amount)}`;
}

/**
 * A multi-dose liquid is stocked by its smallest measure, written as its unit ("0.1 mL").
 * Gives the size of one stock unit, and the name in which amounts are shown and typed.
 */
export function measureOf(item) {
  const match = /^(\d*[.,]?\d+)\s*(ml|l|mg|g)$/i.exec(item.unit);
  const size = match && decimal(`0${match[1].replace(',', '.')}`);
  if (match && size !== '0') return { size, name: match[2], poured: true };
  return { size: '1', name: item.unit, poured: /^ml$/i.test(item.unit) };
}

/** A content or cost of one stock unit, for one of the unit that it is shown in: 0.2 mg in 0.1 mL is 2 mg a mL. */
export const perShownUnit = (amount, item) => new Big(amount).div(measureOf(item).size).round(6).toFixed();

export const perStockUnit = (amount, item) => new Big(amount).times(measureOf(item).size).round(6).toFixed();

/** A stock quantity as `{ amount: '2.5', unit: 'mL' }`, for layouts that set the two apart. */
export function quantityParts(quantity, item) {
  const { size, name } = measureOf(item);
  const amount = new Big(quantity).times(size);
  return { amount: amount.toFixed(), unit: unitWord(name, amount.abs().toFixed()) };
}

/** "2 ampoules", "2.5 mL" */
export function formatQuantity(quantity, item) {
  const { amount, unit } = quantityParts(quantity, item);
  return `${amount} ${unit}`;
}

/** A change or difference with its sign and no unit: "+10", "−2.5", "0". */
export function formatChange(delta, item) {
  const { amount } = quantityParts(Math.abs(delta), item);
  return delta === 0 ? amount : `${delta > 0 ? '+' : '−'}${amount}`;
}

/**
 * Reads an amount typed as `formatQuantity` shows it, and gives whole stock units as `{ value }`.
 * Problems are those of `readDecimal`, and not_whole with the `step` that amounts move in.
 */
export function readQuantity(text, item) {
  const read = readDecimal(text);
  if (read.problem) return read;
  const { size } = measureOf(item);
  const amount = new Big(read.value);
  if (!amount.mod(size).eq(0)) return { problem: 'not_whole', step: formatQuantity(1, item) };
  const value = amount.div(size).toNumber();
  return value > MAX_QUANTITY ? { problem: 'too_large' } : { value };
}
