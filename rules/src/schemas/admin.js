import { DATE_ORDERS, DECIMAL_MARKS, IMPORT_FIELDS, IMPORT_ROWS } from '../importing/fields.js';
import { AUDIT_TOPICS, USER_STATUSES } from '../people.js';
import * as f from './fields.js';

export const userQuerySchema = f.paged({
  q: f.text(),
  status: f.oneOf([...USER_STATUSES, 'deletion_requested']),
  ward_id: f.id(),
});

export const auditQuerySchema = f.paged({ topic: f.oneOf(AUDIT_TOPICS), user_id: f.id() });

/** A form's fields are all text, so `columns` and `unrestricted_rows` arrive as JSON and are checked once read. */
export const importFormSchema = f.shape({
  client_id: f.id(),
  ward_id: f.id(),
  columns: f.prose(20_000),
  date_order: f.oneOf(DATE_ORDERS),
  decimal_mark: f.oneOf(DECIMAL_MARKS),
  unrestricted_rows: f.prose(200_000),
  commit: f.oneOf(['true', 'false', '1', '0']),
});

export const importChoicesSchema = (kind) =>
  f.shape({
    columns: f.shape(
      Object.fromEntries(Object.keys(IMPORT_FIELDS[kind]).map((name) => [name, f.text().nullable()])),
    ),
    unrestricted_rows: f.list(f.required(f.whole(1, Infinity)), IMPORT_ROWS),
  });
