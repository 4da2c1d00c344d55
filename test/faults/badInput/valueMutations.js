// Replacements for one value of a valid request, chosen by what that value looks like.
// An `invalid` value must be refused. A `boundary` value is well formed, so it may be accepted.
import { randomUUID } from 'node:crypto';

const EAN_8 = '96385074';
const EAN_13 = '5012345678900';
const OVERSIZED_LIST_LENGTH = 1001;
const OVERSIZED_TEXT = 'x'.repeat(5000);

// Throws a TypeError wherever it is converted to a string or a number.
const UNCONVERTIBLE_OBJECT = { toString: 0, valueOf: 0 };

const STRING_FORMATS = [
  {
    pattern: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    invalid: ["1' or '1'='1", `${randomUUID()}\0`],
    // A new one each time, since an accepted client_id cannot be used again.
    get boundary() {
      return [randomUUID()];
    },
  },
  {
    pattern: /^\d{4}-\d\d-\d\d$/,
    invalid: ['2027-02-30', '0000-01-01', '99999-01-01', '2027-01-01\0'],
    boundary: ['1000-01-01', '9999-12-31'],
  },
  {
    pattern: /^\d{4}-\d\d-\d\dT/,
    invalid: ['2027-02-30T10:00:00Z', '2027-01-01T10:00:00', '+275760-09-13T00:00:00Z'],
    boundary: ['1000-01-01T00:00+1400', '9999-12-31T23:59:59.999999999-14:00'],
  },
  {
    pattern: /^\d+\.\d+$/,
    invalid: ['-1', 'NaN', '1e999', '0.0000001', EAN_8, '1\0'],
    boundary: ['0', '0.000001', '9999999.999999'],
  },
];

function getStringMutations(value) {
  const format = STRING_FORMATS.find(({ pattern }) => pattern.test(value));
  const invalid = format?.invalid ?? [`${value}\0`, `${value}\ud800`, OVERSIZED_TEXT];
  return { invalid, boundary: [...(format?.boundary ?? [' ', 'constructor']), ''] };
}

export function getJsonMutations(value) {
  if (Array.isArray(value)) {
    const oversized = new Array(OVERSIZED_LIST_LENGTH).fill(value[0]);
    return {
      invalid: ['text', { length: 1 }, [null], oversized],
      boundary: [null, [], [value[0], value[0]]],
    };
  }
  if (typeof value === 'object') {
    const withExtraFields = ['extra', '__proto__'].map((name) => ({ ...value, [name]: {} }));
    return { invalid: ['text', [value], ...withExtraFields], boundary: [null] };
  }
  if (typeof value === 'number') {
    const outOfRange = [-(2 ** 53), 1e308, 1.5, Number(EAN_8), Number(EAN_13)];
    return { invalid: [String(value), UNCONVERTIBLE_OBJECT, ...outOfRange], boundary: [null, 0, 999_999] };
  }
  if (typeof value === 'boolean')
    return { invalid: [String(value), 1, UNCONVERTIBLE_OBJECT], boundary: [null] };
  const { invalid, boundary } = getStringMutations(value);
  return { invalid: [7, [value], UNCONVERTIBLE_OBJECT, ...invalid], boundary: [null, ...boundary] };
}

/** For a query or form field. A list repeats the field. Neither encoding can carry a lone surrogate. */
export function getTextFieldMutations(value) {
  const { invalid, boundary } = getStringMutations(value);
  return { invalid: [[value, value], ...invalid.filter((text) => text.isWellFormed())], boundary };
}
