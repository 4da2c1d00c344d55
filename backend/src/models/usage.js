// Sums of recent ledger rows. Each reads a compartment's rows by time, so older years are never touched.
import { itemOf, sql } from './sql.js';

const standsSince = (since) => sql`
  t.compartment_id = c.id and t.occurred_at >= ${since} and (select id from transactions where reverses_id = t.id) is null`;

const dayOf = (moment, timeZone) => sql`(${moment} at time zone ${timeZone})::date`;

/** What each item's dispenses, returns and waste came to in each week from the day `start`, which begins at `since`. */
export const findWeeklyFlows = (db, { wardId, timeZone, start, since }) =>
  db.rows(sql`
    select f.*, ${itemOf('f.item_id')} as item, (select unit_cost::text from items where id = f.item_id) from (
      select t.item_id, (${dayOf(sql`t.occurred_at`, timeZone)} - ${start}::date) / 7 as week,
        coalesce(sum(t.quantity) filter (where t.type = 'dispense'), 0)
          - coalesce(sum(t.quantity) filter (where t.type = 'return'), 0) as taken,
        coalesce(-sum(t.delta) filter (where t.type = 'waste'), 0) as binned,
        coalesce(sum(t.dose) filter (where t.type = 'waste' and t.delta = 0), 0) as spare_dose,
        coalesce(sum(t.quantity) filter (where t.type = 'waste' and t.delta = 0 and t.dose is null), 0) as spare_units
      from compartments c, lateral (
        select t.item_id, t.occurred_at, t.type, t.quantity, t.delta, t.dose from transactions t
        where t.type in ('dispense', 'return', 'waste') and ${standsSince(since)} offset 0) t
      where c.ward_id = ${wardId} group by 1, 2) f`);

/**
 * What was drawn from each compartment since a moment: dispensed or sent on to another unit, less what came
 * back. A count adjustment is no sign that anyone uses the stock, so it does not count as a last movement.
 */
export function findCompartmentUse(db, { wardId, timeZone, since }) {
  const movement = (order) =>
    dayOf(
      sql`(
        select occurred_at from transactions where compartment_id = c.id and item_id = c.item_id and type <> 'count_adjust'
        order by occurred_at ${order} limit 1)`,
      timeZone,
    );
  return db.rows(sql`
    select c.id, (select unit_cost::text from items where id = c.item_id), u.*,
      ${movement(sql`asc`)} as first, ${movement(sql`desc`)} as last
    from compartments c, lateral (
      select greatest(sum(drawn), 0)::bigint as drawn, count(*) filter (where drawn > 0) as days_used, greatest(max(drawn), 0) as busiest
      from (
        select -sum(t.delta) as drawn from transactions t
        where t.item_id = c.item_id and (t.type in ('dispense', 'return') or (t.type = 'transfer' and t.delta < 0))
          and ${standsSince(since)}
        group by ${dayOf(sql`t.occurred_at`, timeZone)}) days) u
    where c.ward_id = ${wardId} and not c.archived`);
}
