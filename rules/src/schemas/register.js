import * as f from './fields.js';

const REGISTER_FORMATS = ['pdf', 'csv'];

const book = { item_id: f.id() };
const period = { ...book, from: f.day(), to: f.day() };
const selection = { ...period, patient_id: f.id(), user_id: f.id() };

const inOrder = (schema) =>
  schema.test('period', (value, { createError }) =>
    value?.to < value?.from
      ? createError({ path: 'to', message: 'This cannot be before the first day.' })
      : true,
  );

export const registerQuerySchema = f.shape(book);

export const registerLinesQuerySchema = inOrder(f.paged(selection));

export const registerNamesQuerySchema = inOrder(f.paged({ ...period, q: f.text() }));

export const registerExportQuerySchema = inOrder(
  f.shape({ ...selection, format: f.required(f.oneOf(REGISTER_FORMATS)) }),
);
