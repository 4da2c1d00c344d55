import { itemOf, nameOf, sql, when } from './sql.js';

export const HOLD = sql`
  h.id, h.lot_id, h.reason, h.placed_by, ${nameOf('h.placed_by')} as placed_by_name, h.placed_at,
  h.lift_reason, h.lifted_by, ${nameOf('h.lifted_by')} as lifted_by_name, h.lifted_at`;

const HOLD_WITH_LOT = sql`${HOLD}, l.lot, l.expiry, l.item_id, ${itemOf('l.item_id')} as item`;

export const findLot = (db, id) => db.row(sql`select id, item_id, lot, held from lots where id = ${id}`);

export const findHold = (db, id) =>
  db.row(sql`select ${HOLD_WITH_LOT} from lot_holds h join lots l on l.id = h.lot_id where h.id = ${id}`);

export const findHolds = (db, { lifted }, { after, limit }) =>
  db.rows(sql`
    select ${HOLD_WITH_LOT}, json_build_array(h.n) as page_key from lot_holds h join lots l on l.id = h.lot_id
    where h.lifted_at is ${when(lifted, sql`not`)} null ${when(after, sql`and h.n < ${after?.[0]}`)}
    order by h.n desc limit ${limit}`);

export const insertHold = (db, { id, lotId, reason, userId }, now) =>
  db.rows(sql`
    with held as (update lots set held = true where id = ${lotId})
    insert into lot_holds (id, lot_id, reason, placed_by, placed_at) values (${id}, ${lotId}, ${reason}, ${userId}, ${now})`);

/** Gives nothing if the hold had already been lifted. */
export const endHold = (db, { id, reason, userId }, now) =>
  db.row(sql`
    with lifted as (
      update lot_holds set lift_reason = ${reason}, lifted_by = ${userId}, lifted_at = ${now}
      where id = ${id} and lifted_at is null returning lot_id)
    update lots set held = false where id = (select lot_id from lifted) returning id`);

/** Every ward that has ever stocked a lot. */
export const findWardsWithLot = async (db, lotId) =>
  (await db.rows(sql`select distinct ward_id from stock_lots where lot_id = ${lotId}`)).map(
    (row) => row.ward_id,
  );
