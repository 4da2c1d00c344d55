import { LRUCache } from 'lru-cache';
import { raw, sql } from './sql.js';

/** The kinds of record by which a route can name its ward. Only patients move between wards. */
export const WARD_RECORDS = {
  ward: { table: 'wards', ward: 'id' },
  unit: { table: 'units' },
  compartment: { table: 'compartments' },
  lot: { table: 'stock_lots' },
  patient: { table: 'patients', moves: true },
  entry: { table: 'transactions', key: 'client_id' },
  dispense: { table: 'transactions', key: 'dispense_id' },
  signature: { table: 'signatures' },
  discrepancy: { table: 'discrepancies' },
  count: { table: 'counts' },
  photo: { table: 'photos' },
  bag: { table: 'iv_preparations' },
  // Where a bag's patient is, or was when it was stopped.
  bedside: {
    table: 'iv_preparations b',
    ward: 'case when ended_at is null then (select ward_id from patients where id = b.patient_id) else stopped_ward_id end',
    moves: true,
  },
  order: { table: 'orders' },
};

const known = new LRUCache({ max: 50_000 });

export async function wardOfRecord(db, record, id) {
  const { table, key = 'id', ward = 'ward_id', moves } = WARD_RECORDS[record];
  const remembered = known.get(record + id);
  if (remembered) return remembered;
  const row = await db.row(
    sql`select ${raw(ward)} as ward_id from ${raw(table)} where ${raw(key)} = ${id} limit 1`,
  );
  if (row?.ward_id && !moves) known.set(record + id, row.ward_id);
  return row?.ward_id;
}
