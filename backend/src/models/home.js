import { urgentBags } from './bags.js';
import { isAdmin } from '@twinlatch/rules';
import { lastHandovers } from './counts.js';
import { unseenNotices } from './notices.js';
import { ordersToApprove } from './orders.js';
import { itemOf, sql } from './sql.js';
import { DELETION_REQUESTS } from './users.js';
import { waitsFor } from './witnessRequests.js';

/** Every phone on Home asks for this every few seconds, so it is one statement of index look-ups. */
export const findHomeSummary = (db, { wardId, actor, now }) =>
  db.row(sql`
    select
      (select count(*) from witness_requests r where ${waitsFor(actor, now)}) as witness_requests,
      (select count(*) from signatures where ward_id = ${wardId} and status = 'awaiting') as countersignatures,
      (select count(*) from discrepancies where ward_id = ${wardId} and status = 'open') as discrepancies,
      (select count(*) from open_doses where ward_id = ${wardId}) as open_doses,
      (select json_build_object('open_dose', o.open_dose::text, 'occurred_at', o.occurred_at, 'item', ${itemOf('o.item_id')})
        from open_doses o where o.ward_id = ${wardId} order by o.occurred_at limit 1) as oldest_open_dose,
      (select coalesce(max(n), 0) from transactions where ward_id = ${wardId}) as stock_revision,
      ${lastHandovers(wardId)} as handovers,
      ${ordersToApprove(wardId, actor)} as orders_to_approve,
      ${isAdmin(actor) ? DELETION_REQUESTS : sql`0`} as deletion_requests,
      ${urgentBags(wardId, now)} as bags,
      ${unseenNotices(actor.id)} as notices`);
