import { lotKey } from '@twinlatch/rules';
import { HOLD } from './holds.js';
import { filterByWards, itemOf, nameOf, sql, when } from './sql.js';

const MOST_PRODUCTS = 200;

/**
 * Each bag that contains a lot, and each plain dispense of it. What was reversed never happened, and a
 * dispense that went wholly into bags is those bags.
 */
const usesOf = (lotId) => sql`
  select 'bag' as kind, b.id, b.ward_id, b.patient_id, b.prepared_by as user_id, b.prepared_at as occurred_at,
    sum(g.quantity) as quantity, case when count(distinct g.unit) = 1 then sum(g.dose) end as dose, min(g.unit) as unit
  from stock_lots s join iv_ingredients g on g.stock_lot_id = s.id,
    lateral (select * from iv_preparations where id = g.iv_id and not cancelled limit 1) b
  where s.lot_id = ${lotId} group by b.id, b.ward_id, b.patient_id, b.prepared_by, b.prepared_at
  union all
  select 'dispense', t.dispense_id, t.ward_id, t.patient_id, t.user_id, t.occurred_at, sum(t.quantity), sum(t.dose), null
  from transactions t
  where t.stock_lot_id = any(array(select id from stock_lots where lot_id = ${lotId}))
    and t.type = 'dispense' and t.iv_id is null and (select id from transactions where reverses_id = t.id) is null
    and t.quantity > (
      select coalesce(sum(g.quantity), 0) from iv_ingredients g
      where g.dispense_id = t.dispense_id and g.stock_lot_id = t.stock_lot_id
        and not (select cancelled from iv_preparations where id = g.iv_id))
  group by t.dispense_id, t.ward_id, t.patient_id, t.user_id, t.occurred_at`;

/** One row for each product with this lot number. What lies outside `wardIds` is only counted, as `hidden`. */
export const findTracedLots = (db, lot, wardIds) =>
  db.rows(sql`
    select l.id, l.lot, l.expiry, l.held, l.item_id, ${itemOf('l.item_id')} as item,
      (select row_to_json(h) from (select ${HOLD} from lot_holds h where h.lot_id = l.id and h.lifted_at is null) h) as hold,
      u.bags, u.dispenses, u.patients, s.stock,
      json_build_object('bags', u.hidden_bags, 'dispenses', u.hidden_dispenses, 'stock', s.hidden) as hidden
    from (
      select *, (select search_text from items where id = item_id) from lots where key = ${lotKey(lot)}
      order by search_text, id limit ${MOST_PRODUCTS}) l,
      lateral (
        select count(*) filter (where seen and kind = 'bag') as bags,
          count(*) filter (where seen and kind = 'dispense') as dispenses,
          count(distinct patient_id) filter (where seen) as patients,
          count(*) filter (where not seen and kind = 'bag') as hidden_bags,
          count(*) filter (where not seen and kind = 'dispense') as hidden_dispenses
        from (select *, ward_id = any(${wardIds}) as seen from (${usesOf(sql`l.id`)}) u) u) u,
      lateral (
        select coalesce(sum(s.quantity) filter (where s.ward_id <> all(${wardIds})), 0) as hidden,
          coalesce(json_agg(json_build_object(
            'stock_lot_id', s.id, 'quantity', s.quantity, 'compartment_id', c.id, 'compartment_label', c.label,
            'unit_id', n.id, 'unit_name', n.name, 'ward_id', w.id, 'ward_name', w.name) order by w.name, n.name, c.label)
            filter (where s.ward_id = any(${wardIds})), '[]') as stock
        from stock_lots s join compartments c on c.id = s.compartment_id join units n on n.id = c.unit_id
          join wards w on w.id = s.ward_id
        where s.lot_id = l.id and s.stocked) s
    order by l.search_text, l.id`);

/** Where a lot went within `wardIds`, newest first. */
export const findLotUses = (db, { lotId, wardIds }, { after, limit }) =>
  db.rows(sql`
    select u.*, ${nameOf('u.user_id')} as user_name, w.name as ward_name, w.time_zone,
      b.label_code, b.status, b.started_at, b.stopped_at,
      (select json_build_object('id', id, 'name', name, 'mrn', mrn, 'birth_date', birth_date, 'discharged_at', discharged_at)
        from patients where id = u.patient_id) as patient,
      (select coalesce(sum(t.quantity), 0) from transactions t
        where t.dispense_id = u.id and t.type = 'return' and (select id from transactions where reverses_id = t.id) is null
          and (select lot_id from stock_lots where id = t.stock_lot_id) = ${lotId}) as returned,
      json_build_array(u.occurred_at, u.id) as page_key
    from (
      select * from (${usesOf(lotId)}) u where ${filterByWards(wardIds)}
        ${when(after, sql`and (occurred_at, id) < (${after?.[0]}, ${after?.[1]})`)}
      order by occurred_at desc, id desc limit ${limit}) u
    join wards w on w.id = u.ward_id
    left join lateral (select * from iv_preparations where id = u.id and u.kind = 'bag' limit 1) b on true
    order by u.occurred_at desc, u.id desc`);
