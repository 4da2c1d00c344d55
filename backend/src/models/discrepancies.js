import { insertAll, sql } from './sql.js';

const COLUMNS = `
  ward_id compartment_id item_id kind difference outstanding expected counted count_id operation_id stock_lot_id report
  details raised_by observed_at created_at`
  .trim()
  .split(/\s+/);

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

export const findRefusedEntry = (db, operationId) =>
  db.row(
    sql`select id, report, details from discrepancies where operation_id = ${operationId} and kind = 'refused_entry'`,
  );
