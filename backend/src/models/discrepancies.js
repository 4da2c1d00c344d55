import { COUNTED_KINDS } from '@twinlatch/rules';
import { assignments, insertAll, sql } from './sql.js';

const COLUMNS = `
  ward_id compartment_id item_id kind difference outstanding expected counted count_id operation_id stock_lot_id report
  details raised_by observed_at created_at`
  .trim()
  .split(/\s+/);

const RESOLUTION =
  'outstanding note photo_path adjusted resolution_id resolved_by witness_id resolved_at'.split(' ');

/** Opens discrepancies on `ctx.wardId`, as raised by `ctx.actor` at `ctx.now`. Gives their ids. */
export function openDiscrepancies({ db, actor, wardId, now }, discrepancies) {
  const raised = { ward_id: wardId, raised_by: actor.id, observed_at: now, created_at: now, details: {} };
  const records = discrepancies.map((discrepancy) => ({
    ...raised,
    outstanding: discrepancy.difference,
    ...discrepancy,
  }));
  return db.rows(sql`${insertAll('discrepancies', COLUMNS, records)} returning id`);
}

/** How far a compartment's open discrepancies say that its shelf is from its books. */
export async function explainedDifference(db, compartmentId) {
  const { sum } = await db.row(sql`
    select coalesce(sum(outstanding), 0) as sum from discrepancies where compartment_id = ${compartmentId} and status = 'open'`);
  return sum;
}

export const findRaisedBy = (db, operationId, kind) =>
  db.row(
    sql`select id, report, details from discrepancies where operation_id = ${operationId} and kind = ${kind}`,
  );

/** The discrepancies of these compartments that are open, or were resolved after `since`. Oldest first. */
export const findOpenSince = (db, compartmentIds, since) =>
  db.rows(sql`
    select * from discrepancies where compartment_id = any(${compartmentIds}) and status = 'open'
    union all
    select * from discrepancies where compartment_id = any(${compartmentIds}) and status = 'resolved' and resolved_at > ${since}
    order by n`);

/**
 * The discrepancy of the first count after `moment` that found a difference and was not dismissed:
 * it is open, was applied, or was closed because other entries had reduced `outstanding` to 0.
 */
export const findFirstCountedAfter = (db, compartmentId, moment) =>
  db.row(sql`
    select * from discrepancies
    where compartment_id = ${compartmentId} and observed_at > ${moment} and kind = any(${COUNTED_KINDS})
      and difference <> 0 and (status = 'open' or adjusted or outstanding = 0)
    order by observed_at, n desc limit 1`);

/** One with a compartment is changed only under that compartment's lock, so take that first. */
export const lockDiscrepancy = (db, id) =>
  db.row(sql`select * from discrepancies where id = ${id} for no key update`);

export const changeOutstanding = (db, id, change) =>
  db.rows(sql`update discrepancies set outstanding = outstanding + ${change} where id = ${id}`);

export const markResolved = (db, id, resolution) =>
  db.rows(
    sql`update discrepancies set status = 'resolved', ${assignments(resolution, RESOLUTION)} where id = ${id}`,
  );

export const insertNote = (db, note) =>
  db.rows(
    insertAll(
      'discrepancy_notes',
      ['id', 'discrepancy_id', 'user_id', 'note', 'photo_path', 'created_at'],
      [note],
    ),
  );
