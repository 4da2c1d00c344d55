import { insertAll, sql } from './sql.js';

const column = (rows, name) => rows.map((row) => row[name]);

/** Finds or makes each `{ item_id, key, lot, expiry }`, and keeps it as it is until the transaction ends. */
export async function ensureLots(db, lots) {
  const [, found] = await Promise.all([
    db.rows(
      sql`${insertAll('lots', ['item_id', 'key', 'lot', 'expiry'], lots)} order by item_id, key on conflict do nothing`,
    ),
    db.rows(sql`
      select l.* from unnest(${column(lots, 'item_id')}::uuid[], ${column(lots, 'key')}::text[]) w (item_id, key),
        lateral (
          select id, item_id, key, lot, expiry, held from lots where key = w.key and item_id = w.item_id for key share) l`),
  ]);
  return found;
}

/** Finds or makes each `{ compartment_id, ward_id, lot_id }`. The caller holds the compartments' locks. */
export const ensureStockLots = (db, shares) =>
  db.rows(sql`
    with wanted as (
      select w.*, (select id from stock_lots where lot_id = w.lot_id and compartment_id = w.compartment_id
        order by quantity desc limit 1) as id
      from (select distinct * from json_to_recordset(${JSON.stringify(shares)}) as (compartment_id uuid, ward_id uuid, lot_id uuid)) w),
    added as (
      insert into stock_lots (compartment_id, ward_id, lot_id)
      select compartment_id, ward_id, lot_id from wanted where id is null returning id, compartment_id, lot_id)
    select id, compartment_id, lot_id from wanted where id is not null union all select * from added`);

export const lockLot = (db, id) =>
  db.row(sql`select id, item_id, key, lot, expiry, held from lots where id = ${id} for update`);

/** Whether any entry that has not been reversed names this lot. */
export async function isLotInUse(db, id) {
  const { used } = await db.row(sql`
    select exists (
      select from stock_lots s join transactions t on t.stock_lot_id = s.id
      where s.lot_id = ${id} and t.type <> 'reversal' and not exists (select from transactions where reverses_id = t.id)) as used`);
  return used;
}

export const updateLot = (db, { id, lot, expiry }) =>
  db.rows(sql`update lots set lot = ${lot}, expiry = ${expiry} where id = ${id}`);

export const findStockLots = (db, ids) =>
  db.rows(sql`
    select s.id, s.compartment_id, s.ward_id, s.lot_id, s.quantity, l.item_id, l.lot, l.key, l.expiry, l.held
    from stock_lots s join lots l on l.id = s.lot_id where s.id = any(${ids})`);

export const findStockLot = async (db, id) => (await findStockLots(db, [id]))[0];

/** Lots with an open missing or damaged report and no stock left. A compartment's `lots` omits them. */
export const findEmptyReportedLots = (db, compartmentIds) =>
  db.rows(sql`
    select s.id, s.compartment_id, s.quantity, l.lot, l.expiry, true as missing
    from discrepancies d join stock_lots s on s.id = d.stock_lot_id join lots l on l.id = s.lot_id
    where d.compartment_id = any(${compartmentIds}) and d.status = 'open' and d.kind = 'skipped_lot' and not s.stocked`);

/** The last two lots, by expiry, that a compartment has held of its item: enough to tell one from several. */
export const findFormerStockLots = (db, compartment) =>
  db.rows(sql`
    select s.id from lots l join stock_lots s on s.lot_id = l.id and s.compartment_id = ${compartment.id}
    where l.item_id = ${compartment.item_id} order by l.expiry desc nulls last limit 2`);

/** The ids of a compartment's stocked lots that had not yet come in at `moment`. */
export async function findLotsStockedAfter(db, compartmentId, moment) {
  const lots = await db.rows(sql`
    select id from stock_lots s where compartment_id = ${compartmentId} and stocked
      and (select min(occurred_at) from transactions where stock_lot_id = s.id) > ${moment}`);
  return column(lots, 'id');
}

export const repointWardStock = (db, wardId, fromLotId, toLotId) =>
  db.rows(sql`update stock_lots set lot_id = ${toLotId} where lot_id = ${fromLotId} and ward_id = ${wardId}`);
