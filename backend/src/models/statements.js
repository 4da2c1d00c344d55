import { itemOf, patientOf, raw, sql } from './sql.js';

/** A stored statement with the item, patient and compartment of each line filled in, ready to be read. */
const readable = (statement) => sql`(
  select coalesce(jsonb_agg(line || jsonb_build_object(
    'item', ${itemOf(`(line->>'item_id')::uuid`)},
    'patient', ${patientOf(`(line->>'patient_id')::uuid`)},
    'compartment', (
      select jsonb_build_object('label', c.label, 'unit_name', (select name from units where id = c.unit_id))
      from compartments c where c.id = (line->>'compartment_id')::uuid)) order by position), '[]')
  from jsonb_array_elements(${statement}) with ordinality as lines (line, position))`;

export const readableColumn = (column) => readable(raw(column));

export const makeReadable = async (db, statement) =>
  (await db.row(sql`select ${readable(sql`${JSON.stringify(statement)}::jsonb`)} as statement`)).statement;
