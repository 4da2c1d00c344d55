import { isManager } from '@twinlatch/rules';
import { barcodesOf } from './items.js';
import { assignments, insertAll, itemOf, nameOf, sql, when } from './sql.js';
import { ENTRY, ENTRY_JOINS } from './transactions.js';

const ORDER = sql`
  o.id, o.number, o.ward_id, o.status, o.revision, o.note, o.author_ids, o.created_at, o.updated_at,
  o.created_by, ${nameOf('o.created_by')} as created_by_name, o.approved_by, ${nameOf('o.approved_by')} as approved_by_name,
  (select bool_or(received_qty > 0) from order_lines where order_id = o.id) as has_receipts`;

/** An order with its lines, its timeline, and as `entries` the ledger rows of its deliveries. */
export const findOrder = (db, id) =>
  db.row(sql`
    select ${ORDER},
      (select json_agg(line) from (
        select l.item_id, l.qty, l.received_qty, ${itemOf('l.item_id')} as item, ${barcodesOf('l.item_id')} as barcodes
        from order_lines l where l.order_id = o.id order by l.position) line) as lines,
      (select json_agg(event) from (
        select e.n as id, e.kind, e.user_id, ${nameOf('e.user_id')} as user_name, e.reason, e.operation_id, e.created_at
        from order_events e where e.order_id = o.id order by e.n) event) as timeline,
      (select coalesce(json_agg(entry), '[]') from (
        select ${ENTRY} from transactions t ${ENTRY_JOINS} where t.order_id = o.id order by t.n) entry) as entries
    from orders o where o.id = ${id}`);

/** The read is a statement of its own: one that also took the lock would see the lines as they were before it waited. */
export async function lockOrder(db, id) {
  const [, order] = await Promise.all([
    db.rows(sql`select from orders where id = ${id} for no key update`),
    findOrder(db, id),
  ]);
  return order;
}

const hasStatus = (status) =>
  ['open', 'closed'].includes(status) ? sql`o.open = ${status === 'open'}` : sql`o.status = ${status}`;

/** Newest first, each with its first few items in place of its lines. */
export const findOrders = (db, { wardId, status }, { after, limit }) =>
  db.rows(sql`
    select ${ORDER}, json_build_array(o.number) as page_key,
      (select count(*) from order_lines where order_id = o.id) as line_count,
      (select count(*) from order_lines where order_id = o.id and received_qty >= qty) as filled_count,
      (select json_agg(item) from (
        select ${itemOf('l.item_id')} as item from order_lines l where l.order_id = o.id order by l.position limit 3) few) as first_items
    from orders o
    where o.ward_id = ${wardId} ${when(status, sql`and ${hasStatus(status)}`)} ${when(after, sql`and o.number < ${after?.[0]}`)}
    order by o.number desc limit ${limit}`);

export const findOpenOrderLines = (db, wardId) =>
  db.rows(sql`
    select o.status, l.item_id, l.qty, l.received_qty
    from orders o join order_lines l on l.order_id = o.id where o.ward_id = ${wardId} and o.open`);

/** How many of the ward's orders this user could approve now. */
export const ordersToApprove = (wardId, user) => sql`(
  select count(*) from orders
  where ${isManager(user)} and ward_id = ${wardId} and status = 'submitted' and ${user.id} <> all (author_ids))`;

export const findOrderedItems = (db, lines) =>
  db.rows(
    sql`select id, name, strength, active from items where id = any(${lines.map((line) => line.item_id)})`,
  );

export const insertOrder = ({ db, id, wardId, actor, now }, note) =>
  db.rows(sql`
    insert into orders (id, ward_id, note, created_by, author_ids, created_at, updated_at)
    values (${id}, ${wardId}, ${note}, ${actor.id}, ${[actor.id]}, ${now}, ${now})`);

export const updateOrder = ({ db, now }, order) =>
  db.rows(sql`
    update orders set ${assignments(order, ['status', 'revision', 'note', 'author_ids', 'approved_by'])}, updated_at = ${now}
    where id = ${order.id}`);

export function replaceOrderLines(db, orderId, lines) {
  const rows = lines.map(({ item_id, qty }, position) => ({ order_id: orderId, item_id, qty, position }));
  return Promise.all([
    db.rows(sql`delete from order_lines where order_id = ${orderId}`),
    db.rows(insertAll('order_lines', ['order_id', 'item_id', 'qty', 'position'], rows)),
  ]);
}

/** Sets what each line has received from the ledger, and gives the lines. */
export const tallyReceipts = (db, orderId) =>
  db.rows(sql`
    update order_lines l set received_qty = (
      select coalesce(sum(delta), 0) from transactions where order_id = l.order_id and item_id = l.item_id)
    where l.order_id = ${orderId} returning qty, received_qty`);

export const insertOrderEvent = ({ db, actor, now }, orderId, { kind, reason, operationId }) =>
  db.rows(sql`
    insert into order_events (order_id, kind, user_id, reason, operation_id, created_at)
    values (${orderId}, ${kind}, ${actor.id}, ${reason?.trim() || null}, ${operationId}, ${now})`);
