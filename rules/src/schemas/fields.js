// The building blocks of every request schema. Each message reads well beside its field.
import * as yup from 'yup';
import { DECIMAL, MAX_QUANTITY } from '../amounts.js';
import { isDay } from '../calendar.js';
import { Refusal } from '../refusal.js';

export const MAX_PAGE_SIZE = 1000;

export const REQUIRED = 'This is required.';
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const MOMENT =
  /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):?[0-5]\d)$/;
// Includes U+202E, the right-to-left override, which would display a dose after it with its digits reversed.
const CONTROL = /[^\u0020-\u007e\u00a0-\u2027\u202a-\u202d\u202f-\uffff]/;
const WHOLE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

export const isId = (value) => typeof value === 'string' && UUID.test(value);

/** Adds a check that only runs on a value that is there. */
export const satisfying = (schema, message, check) =>
  schema.test({ name: message, message, skipAbsent: true, test: (value) => check(value) });

const string = () => yup.string().typeError('This must be text.').nonNullable(REQUIRED);

const isPrintable = (value) =>
  !CONTROL.test(value) && !/[\ud800-\udfff]/.test(value.replace(WHOLE_PAIRS, ''));

const limited = (max, prepare) =>
  satisfying(
    string().max(max, `Use at most ${max} characters.`),
    'This holds a character that cannot be stored.',
    (value) => isPrintable(prepare(value)),
  );

/** One line of text, which may be empty. */
export const text = (max = 200) => limited(max, (value) => value);

/** Text that may run over several lines. */
export const prose = (max = 2000) => limited(max, (value) => value.replace(/[\t\r\n]/g, ''));

export const filled = (schema) => satisfying(schema, REQUIRED, (value) => value.trim() !== '');

export const required = (schema) => schema.required(REQUIRED);

export const id = () => string().matches(UUID, 'This must be an id (a UUID in lower case).');

export const flag = () => yup.boolean().typeError('This must be true or false.').nonNullable(REQUIRED);

export const oneOf = (values) => string().oneOf(values, `This must be one of: ${values.join(', ')}.`);

export const whole = (min = 0, max = MAX_QUANTITY) =>
  yup
    .number()
    .typeError('This must be a number.')
    .nonNullable(REQUIRED)
    .integer('This must be a whole number.')
    .min(min, `This must be at least ${min}.`)
    .max(max, `This must be at most ${max}.`);

export const quantity = () => whole(1);

export const amount = () =>
  string().matches(DECIMAL, 'This must be a decimal number written as text, such as "2.5".');

export const dose = () => satisfying(amount(), 'This must be more than 0.', (value) => /[1-9]/.test(value));

export const day = () => satisfying(string(), 'This must be a real date, written YYYY-MM-DD.', isDay);

export const moment = () =>
  satisfying(string(), 'This must be an ISO 8601 time with its zone.', (value) =>
    isDay(MOMENT.exec(value)?.[1] ?? ''),
  );

export const pin = () => string().matches(/^\d{6}$/, 'A PIN is 6 digits.');

export function list(of, max) {
  const bounded = yup
    .array()
    .typeError('This must be a list.')
    .nonNullable(REQUIRED)
    .max(max, `Send at most ${max} of these.`);
  // An over-long list is refused without looking at its members.
  return bounded.when('.', ([value], schema) => (value?.length > max ? schema : schema.of(of)));
}

export const shape = (fields) =>
  yup
    .object(fields)
    .typeError('This must be an object.')
    .nonNullable(REQUIRED)
    .noUnknown(({ unknown }) => `These fields are not known: ${unknown.slice(0, 200)}.`)
    .default(undefined);

export const witness = () =>
  satisfying(
    shape({ user_id: id(), pin: pin(), request_id: id() }),
    'A witness is a user_id with a pin, or a request_id.',
    (value) => ['pin,user_id', 'request_id'].includes(Object.keys(value).sort().join()),
  ).nullable();

/** The fields of every call that moves stock or makes a clinical record. */
export const operation = (fields) => shape({ client_id: required(id()), witness: witness(), ...fields });

/** The query of a paged list. */
export const paged = (fields) =>
  shape({
    cursor: text(2000),
    limit: satisfying(
      string(),
      `This must be a number from 1 to ${MAX_PAGE_SIZE}.`,
      (value) => /^[1-9]\d*$/.test(value) && Number(value) <= MAX_PAGE_SIZE,
    ),
    ...fields,
  });

/** Checks input against a schema without changing it, and refuses with every field's problem. */
export function checkInput(schema, input) {
  try {
    return schema.validateSync(input, { strict: true, abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const problems = error.inner.length ? error.inner : [error];
    const fields = {};
    for (const { path, message } of problems.slice(0, 50)) if (path) fields[path] ??= message;
    const [{ path, message }] = problems;
    throw new Refusal('invalid_input', path ? `${path}: ${message}` : message, { status: 400, fields });
  }
}
