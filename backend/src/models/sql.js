// Fragments that several models share. Every value in an `sql` template is sent as a parameter.
import { REMOVED_USER, searchWords } from '@twinlatch/rules';
import sql, { empty, join, raw } from 'sql-template-tag';

export { raw, sql };

/** A fragment that is left out unless `condition` holds. */
export const when = (condition, fragment) => (condition ? fragment : empty);

/** The name of the user in an id column. Names are never copied, so that erasure reaches them all. */
export const nameOf = (column) =>
  raw(`(select coalesce(name, '${REMOVED_USER}') from users where id = ${column})`);

/** The item in an id column, with what is needed to name it and show its amounts. */
export const itemOf = (column) =>
  raw(`(
    select json_build_object(
      'id', id, 'name', name, 'form', form, 'strength', strength, 'kind', kind, 'restricted', restricted,
      'unit', unit, 'dose_per_unit', dose_per_unit::text, 'dose_unit', dose_unit, 'code', code, 'active', active)
    from items where id = ${column})`);

/** The patient in an id column, with what is shown wherever one is confirmed. */
export const patientOf = (column) =>
  raw(`(
    select json_build_object('id', id, 'name', name, 'mrn', mrn, 'birth_date', birth_date, 'allergies', allergies)
    from patients where id = ${column})`);

/** An array of `patientId` and the ids of the records merged with it, which share its MRN. */
export const selectPatientRecordIds = (patientId) =>
  sql`array(select id from patients where upper(mrn) = (select upper(mrn) from patients where id = ${patientId}))`;

/** `ward_id in wardIds`, in a form that no index serves, for a query whose other conditions are more selective. */
export const filterByWards = (wardIds) => sql`array[ward_id] <@ ${wardIds}`;

/** A condition that a folded text column holds every word of `query`. */
export function holdsWords(column, query = '') {
  const patterns = searchWords(query).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return patterns.length ? sql`${raw(column)} like all (${patterns})` : sql`true`;
}

/** `column = value` for each of `columns`. The names come from the model, never from a request. */
export const assignments = (record, columns) =>
  join(columns.map((column) => sql`${raw(column)} = ${record[column] ?? null}`));

/** Inserts any number of records in one statement with one parameter. */
export const insertAll = (table, columns, records) => {
  const names = raw(columns.join(', '));
  return sql`
    insert into ${raw(table)} (${names})
    select ${names} from json_populate_recordset(null::${raw(table)}, ${JSON.stringify(records)})`;
};

/**
 * `records` as a table for a FROM clause, with the columns of `typeByColumn`. A single record is sent as
 * scalars: with arrays, PostgreSQL would plan the statement again on every execution.
 */
export function toRowSource(alias, typeByColumn, records) {
  const columns = Object.entries(typeByColumn);
  const heading = raw(`${alias} (${Object.keys(typeByColumn).join(', ')})`);
  if (records.length === 1) {
    const scalars = columns.map(([name, type]) => sql`${records[0][name]}::${raw(type)}`);
    return sql`(values (${join(scalars)})) ${heading}`;
  }
  const arrays = columns.map(([name, type]) => sql`${records.map((record) => record[name])}::${raw(type)}[]`);
  return sql`unnest(${join(arrays)}) ${heading}`;
}
