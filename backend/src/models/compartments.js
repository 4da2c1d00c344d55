import { barcodesOf } from './items.js';
import { assignments, insertAll, itemOf, sql } from './sql.js';

const COMPARTMENT = sql`
  c.id, c.unit_id, c.ward_id, c.label, c.item_id, c.par_level, c.max_level, c.balance as quantity,
  c.archived or (select archived from units where id = c.unit_id) as archived,
  ${itemOf('c.item_id')} as item,
  (select coalesce(json_agg((
      select json_build_object(
        'id', s.id, 'lot', l.lot, 'expiry', l.expiry, 'quantity', s.quantity, 'held', l.held,
        'missing', (select count(*) > 0 from discrepancies where stock_lot_id = s.id and status = 'open' and kind = 'skipped_lot'))
      from lots l where l.id = s.lot_id)), '[]')
    from stock_lots s where s.compartment_id = c.id and s.stocked) as lots`;

const shown = (db, condition) =>
  db.rows(sql`
    select ${COMPARTMENT}, ${barcodesOf('c.item_id')} as barcodes, (select name from units where id = c.unit_id) as unit_name
    from compartments c where ${condition}`);

export const findCompartment = async (db, id) => (await shown(db, sql`c.id = ${id}`))[0];

export const findUnitCompartments = (db, unitId) => shown(db, sql`c.unit_id = ${unitId} and not c.archived`);

export const findWardCompartments = async (db, wardId) =>
  (await shown(db, sql`c.ward_id = ${wardId} and not c.archived`)).filter(
    (compartment) => !compartment.archived,
  );

/**
 * Locks compartments in id order, and reads them with the end of their ledger. The read is a statement
 * of its own: one that also took the lock would see the lots as they were before it waited.
 */
export async function lockAndReadCompartments(db, ids) {
  const chosen = ids.length === 1 ? sql`c.id = ${ids[0]}` : sql`c.id = any(${ids})`;
  const [, rows] = await Promise.all([
    db.rows(sql`select from compartments c where ${chosen} order by c.id for no key update`),
    db.rows(sql`
      select ${COMPARTMENT}, c.seq, encode(c.head, 'hex') as head, (select time_zone from wards where id = c.ward_id)
      from compartments c where ${chosen}`),
  ]);
  return rows;
}

/** Each compartment brings its own `id`, `unit_id` and `ward_id`. */
export const insertCompartments = (db, compartments) =>
  db.rows(
    insertAll(
      'compartments',
      ['id', 'unit_id', 'ward_id', 'label', 'item_id', 'par_level', 'max_level'],
      compartments,
    ),
  );

export const updateCompartment = (db, compartment) =>
  db.rows(sql`
    update compartments set ${assignments(compartment, ['label', 'item_id', 'par_level', 'max_level', 'archived'])}
    where id = ${compartment.id}`);

/** Whether any of these compartments has an open dose or an open discrepancy. */
export async function haveOpenMatters(db, ids) {
  const { open } = await db.row(sql`
    select exists (select from open_doses where compartment_id = any(${ids}))
      or exists (select from discrepancies where compartment_id = any(${ids}) and status = 'open') as open`);
  return open;
}
