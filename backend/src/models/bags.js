import { lotKey } from '@twinlatch/rules';
import { assignments, insertAll, itemOf, nameOf, sql, when } from './sql.js';

const INGREDIENT = sql`json_build_object(
  'item_id', g.item_id, 'item', ${itemOf('g.item_id')}, 'lot', l.lot, 'expiry', l.expiry, 'held', l.held,
  'stock_lot_id', g.stock_lot_id, 'compartment_id', s.compartment_id,
  'compartment_label', (select label from compartments where id = s.compartment_id),
  'dose', g.dose::text, 'unit', g.unit, 'quantity', g.quantity, 'amount', g.amount::text,
  'open_dose', (select open_dose::text from open_doses where dispense_id = g.dispense_id),
  'dispense_id', g.dispense_id, 'linked', g.linked, 'restricted', g.restricted or i.restricted)`;

/** The bags that `chosen` selects, as the API shows them. Its `page_key` and `place` give their order. */
const shown = (db, chosen) =>
  db.rows(sql`
    select b.id, b.ward_id, b.patient_id, b.base_lot_id, b.label_code, b.status, b.prepared_by, b.prepared_at,
      b.expires_at, b.started_at, b.stopped_at, b.ended_at, b.rest, b.cancelled, b.page_key,
      ${nameOf('b.prepared_by')} as prepared_by_name, w.*, p.*, g.*
    from (${chosen}) b,
      lateral (select name as ward_name, time_zone from wards where id = b.ward_id limit 1) w,
      lateral (
        select name as patient_name, json_build_object(
          'id', id, 'name', name, 'mrn', mrn, 'birth_date', birth_date, 'allergies', allergies, 'ward_id', ward_id,
          'wristband_code', wristband_code, 'discharged_at', discharged_at) as patient
        from patients where id = b.patient_id limit 1) p,
      lateral (
        select json_agg(${INGREDIENT}) filter (where g.position = 0) -> 0 as base,
          coalesce(json_agg(${INGREDIENT} order by g.position) filter (where g.position > 0), '[]') as additives,
          bool_or(g.restricted or i.restricted) as restricted
        from iv_ingredients g join stock_lots s on s.id = g.stock_lot_id join lots l on l.id = s.lot_id
          join items i on i.id = g.item_id
        where g.iv_id = b.id) g
    order by b.place`);

async function findOne(db, condition) {
  const [found] = await shown(
    db,
    sql`select *, null as page_key, n as place from iv_preparations where ${condition}`,
  );
  return found && { ...found, page_key: undefined };
}

export const findBag = (db, id) => findOne(db, sql`id = ${id}`);

export const findBagByLabel = (db, code) => findOne(db, sql`label_code = ${code}`);

/** The read is a statement of its own, so that it sees what the lock's last holder wrote. */
export async function lockBag(db, id) {
  const [, bag] = await Promise.all([
    db.rows(sql`select from iv_preparations where id = ${id} for no key update`),
    findBag(db, id),
  ]);
  return bag;
}

/** Makes a recall of any of the bag's lots come wholly before this transaction or wholly after it. */
export const holdLotsStill = (db, bagId) =>
  db.rows(sql`
    select from lots where id = any(array(
      select (select lot_id from stock_lots where id = stock_lot_id) from iv_ingredients where iv_id = ${bagId}))
    order by id for share`);

/** The ids of the bags that a ward still has to act on: its own, and those that came with its patients. */
const openBagIds = (wardId) => sql`array(
  select id from iv_preparations where ward_id = ${wardId} and (ended_at is null or rest = 'due')
  union
  select id from iv_preparations where ended_at is null
    and patient_id = any(array(select id from patients where ward_id = ${wardId} and discharged_at is null)))`;

/** For Home: running bags of a recalled lot, and restricted bags that were stopped part-way or expired unused. */
export const urgentBags = (wardId, now) => sql`(
  select json_build_object(
    'recalled', count(*) filter (where b.status = 'running' and exists (
      select from iv_ingredients g join stock_lots s on s.id = g.stock_lot_id join lots l on l.id = s.lot_id
      where g.iv_id = b.id and l.held)),
    'waste_due', count(*) filter (where b.ward_id = ${wardId} and (b.rest = 'due' or b.status = 'prepared'
      and b.expires_at <= ${now} and exists (select from iv_ingredients where iv_id = b.id and restricted))))
  from iv_preparations b where b.id = any(${openBagIds(wardId)}))`;

const ORDERS = {
  open: {
    key: sql`expires_at, n`,
    by: sql`expires_at, n`,
    after: (at) => sql`(expires_at, n) > (${at[0]}, ${at[1]})`,
  },
  done: {
    key: sql`ended_at, n`,
    by: sql`ended_at desc, n desc`,
    after: (at) => sql`(ended_at, n) < (${at[0]}, ${at[1]})`,
  },
  all: { key: sql`n`, by: sql`n desc`, after: (at) => sql`n < ${at[0]}` },
};

const STATUSES = {
  open: sql`(ended_at is null or rest = 'due')`,
  done: sql`ended_at is not null and rest is distinct from 'due'`,
  all: sql`true`,
};

function scopeOf({ wardIds, lot, status }) {
  if (!lot)
    return status === 'open' ? sql`id = any(${openBagIds(wardIds[0])})` : sql`ward_id = ${wardIds[0]}`;
  return sql`not cancelled and id = any(array(
    select g.iv_id from lots l join stock_lots s on s.lot_id = l.id join iv_ingredients g on g.stock_lot_id = s.id
    where l.key = ${lotKey(lot)} and s.ward_id = any(${wardIds})))`;
}

/** The bags of one ward, or with a `lot` those of any of `wardIds` that contain it. */
export function findBags(db, { wardIds, lot, status = 'all' }, { after, limit }) {
  const order = ORDERS[status];
  return shown(
    db,
    sql`
      select *, json_build_array(${order.key}) as page_key, row_number() over (order by ${order.by}) as place
      from iv_preparations
      where ${scopeOf({ wardIds, lot, status })} and ${STATUSES[status]} ${when(after, after && sql`and ${order.after(after)}`)}
      order by ${order.by} limit ${limit}`,
  );
}

const BAG_COLUMNS = 'id ward_id patient_id base_lot_id label_code prepared_by prepared_at expires_at'.split(
  ' ',
);
const INGREDIENT_COLUMNS =
  'iv_id position item_id stock_lot_id dispense_id linked restricted quantity amount dose unit'.split(' ');

export const insertBag = (db, bag, ingredients) =>
  Promise.all([
    db.rows(insertAll('iv_preparations', BAG_COLUMNS, [bag])),
    db.rows(insertAll('iv_ingredients', INGREDIENT_COLUMNS, ingredients)),
  ]);

const CHANGING = 'status started_at stopped_at stopped_ward_id ended_at rest cancelled'.split(' ');

export function updateBag(db, id, changes) {
  const columns = CHANGING.filter((column) => column in changes);
  return db.rows(sql`update iv_preparations set ${assignments(changes, columns)} where id = ${id}`);
}

/** What bags took of these dispenses. */
export const findBagUses = (db, dispenseIds) =>
  db.rows(sql`
    select g.dispense_id, g.stock_lot_id, g.amount, g.iv_id, b.status, b.label_code
    from iv_ingredients g, lateral (select status, label_code, cancelled from iv_preparations where id = g.iv_id limit 1) b
    where g.dispense_id = any(${dispenseIds}) and not b.cancelled
    order by b.status = 'discarded'`);

/** The ward's compartments that a bag's wanted ingredients may come from, in the order that they are tried. */
export async function findIngredientShelves(db, wardId, wanted) {
  const ids = (field) => wanted.map((one) => one[field]).filter(Boolean);
  const byNumber = wanted.filter((one) => !one.stock_lot_id && !one.dispense_id);
  const rows = await db.rows(sql`
    select id from compartments where ward_id = ${wardId} and id = any(array(
      select compartment_id from stock_lots where id = any(${ids('stock_lot_id')})
      union select compartment_id from transactions where dispense_id = any(${ids('dispense_id')})
      union select id from compartments where item_id = any(${byNumber.map((one) => one.item_id)})))
    order by label, id`);
  return rows.map((row) => row.id);
}
