import {
  filterByWards,
  insertAll,
  itemOf,
  nameOf,
  raw,
  selectPatientRecordIds,
  sql,
  toRowSource,
  when,
} from './sql.js';

/** A ledger row's fields, in the order in which they are hashed. The order is part of the stored format. */
export const ROW_FIELDS = `
  id client_id ward_id compartment_id seq type item_id stock_lot_id quantity delta balance dose counted patient_id
  user_id witness_id dispense_id reverses_id iv_id order_id discrepancy_id reason restricted not_given late queued
  occurred_at created_at`
  .trim()
  .split(/\s+/);

/** The stored columns of the ledger row `t`. */
export const ROW = raw(
  `${ROW_FIELDS.map((field) => `t.${field}`).join(', ')}, encode(t.hash, 'hex') as hash`,
);

/** The second person's part in the operation whose id is in a column. */
export const signatureOf = (column) => sql`(
  select json_build_object('status', s.status, 'method', s.method, 'witness_id', s.witness_id,
    'witness_name', ${nameOf('s.witness_id')}, 'answered_at', s.answered_at, 'disowned', s.disowned_at is not null)
  from signatures s where s.id = ${raw(column)})`;

/** The ledger row `t` as the API shows it. Subqueries, unlike joins, run only for the rows of a page. */
export const ENTRY = sql`
  ${ROW}, ${itemOf('t.item_id')} as item, ${nameOf('t.user_id')} as user_name, ${nameOf('t.witness_id')} as witness_name,
  l.lot, l.expiry, c.compartment_label, c.unit_id, c.unit_name, p.patient_name, p.patient_mrn,
  (select client_id from transactions where reverses_id = t.id) as reversed_by,
  case when t.order_id is not null then (select number from orders where id = t.order_id) end as order_number,
  case when t.reverses_id is not null then (
    select json_build_object('client_id', client_id, 'type', type, 'seq', seq) from transactions where id = t.reverses_id) end as reverses,
  case when t.restricted or t.witness_id is not null then ${signatureOf('t.client_id')} end as signature`;

/** Goes with ENTRY, straight after the `t` in a FROM clause. */
export const ENTRY_JOINS = sql`
  left join lateral (select lot, expiry from lots where id = (select lot_id from stock_lots where id = t.stock_lot_id) limit 1) l on true
  left join lateral (
    select label as compartment_label, unit_id, (select name from units where id = unit_id) as unit_name
    from compartments where id = t.compartment_id limit 1) c on true
  left join lateral (select name as patient_name, mrn as patient_mrn from patients where id = t.patient_id limit 1) p on true`;

const LOT_DELTA_COLUMNS = { id: 'uuid', delta: 'int' };
const CHAIN_HEAD_COLUMNS = {
  id: 'uuid',
  seq: 'int',
  quantity: 'int',
  head: 'text',
  unlocked_until: 'timestamptz',
};

/** Writes ledger rows with the lots and compartments that they change, in one statement. For the ledger only. */
export function appendRows(db, { rows, lotChanges, ends }) {
  const stored = rows.map((row) => ({ ...row, hash: `\\x${row.hash}` }));
  const lotDeltas = [...lotChanges].map(([id, delta]) => ({ id, delta }));
  db.send(sql`
    with updated_lots as (
      update stock_lots s set quantity = s.quantity + d.delta
      from ${toRowSource('d', LOT_DELTA_COLUMNS, lotDeltas)} where s.id = d.id),
    updated_compartments as (
      update compartments c set seq = h.seq, balance = h.quantity, head = decode(h.head, 'hex'),
        unlocked_until = coalesce(h.unlocked_until, c.unlocked_until)
      from ${toRowSource('h', CHAIN_HEAD_COLUMNS, ends)} where c.id = h.id)
    ${insertAll('transactions', [...ROW_FIELDS, 'hash'], stored)}`);
}

export const findOperationEntries = (db, id) =>
  db.rows(sql`select ${ENTRY} from transactions t ${ENTRY_JOINS} where t.client_id = ${id} order by t.n`);

/** Newest first, within the wards that the reader may see. */
export function findEntries(db, { wardIds, compartmentId, patientId }, { after, limit }) {
  const position = raw(compartmentId ? 'seq' : 'n');
  const inWards = compartmentId || patientId ? filterByWards(wardIds) : sql`ward_id = ${wardIds[0]}`;
  return db.rows(sql`
    select ${ENTRY}, json_build_array(t.${position}) as page_key
    from (
      select * from transactions where ${inWards}
        ${when(compartmentId, sql`and compartment_id = ${compartmentId}`)}
        ${when(patientId, sql`and patient_id = any(${selectPatientRecordIds(patientId)})`)}
        ${when(after, sql`and ${position} < ${after?.[0]}`)}
      order by ${position} desc limit ${limit}) t ${ENTRY_JOINS}
    order by t.${position} desc`);
}

export const findReversalsOf = (db, rowIds) =>
  db.rows(sql`select ${ROW} from transactions t where t.reverses_id = any(${rowIds})`);
