// An order is `{ number, status, revision, author_ids, lines: [{ item_id, item, qty, received_qty }] }`.
// Its authors are its creator and everyone who has changed its lines.
import { itemTitle } from './items.js';
import { badField, conflict, forbidden, notFound } from './refusal.js';
import { isManager } from './roles.js';

export const ORDER_STATUSES = ['draft', 'submitted', 'approved', 'received', 'cancelled'];
export const MAX_ORDER_LINES = 500;
export const MAX_ORDER_NOTE = 1000;

const STEPS = {
  submit: { from: ['draft'], status: 'submitted', kind: 'submitted' },
  'send-back': { from: ['submitted'], status: 'draft', kind: 'sent_back' },
  approve: { from: ['submitted'], status: 'approved', kind: 'approved' },
  cancel: { from: ['draft', 'submitted', 'approved'], status: 'cancelled', kind: 'cancelled' },
};
export const ORDER_STEPS = Object.keys(STEPS);

const STANDINGS = {
  draft: 'is still a draft',
  submitted: 'is waiting for approval',
  approved: 'has already been approved',
  partial: 'has been partly received',
  received: 'has been received in full',
  cancelled: 'has been cancelled',
  closed: 'has been closed',
};

export const stillDue = (line) => Math.max(line.qty - line.received_qty, 0);

/** The status as people speak of it: once part has come, approved is `partial` and cancelled is `closed`. */
export function orderStage({ status, has_receipts: hasReceipts }) {
  return (hasReceipts && { approved: 'partial', cancelled: 'closed' }[status]) || status;
}

export function checkOrderStatus(order, allowed) {
  if (allowed.includes(order.status)) return;
  const message = `Order ${order.number} ${STANDINGS[orderStage(order)]}.`;
  throw conflict('wrong_order_status', message, { status: order.status });
}

/** A caller who says which revision they read never acts on lines that they have not seen. */
function checkRevision(order, revision) {
  if (revision === undefined || revision === order.revision) return;
  throw conflict('order_changed', `Order ${order.number} was changed while you had it open. Read it again.`);
}

export const mayApprove = (user, order) =>
  order.status === 'submitted' && isManager(user) && !order.author_ids.includes(user.id);

/** `items` maps ids to catalog items. */
export function checkOrderable(lines, items) {
  lines.forEach(({ item_id: itemId }, index) => {
    const item = items.get(itemId);
    if (!item) throw notFound('item');
    if (item.active) return;
    const message = `${itemTitle(item)} has been taken out of use. Remove it from the order.`;
    throw badField(`lines[${index}].item_id`, 'item_inactive', message, { status: 409 });
  });
}

const contentsOf = (lines) =>
  lines
    .map((line) => `${line.item_id} ${line.qty}`)
    .sort()
    .join();

/** What an edit changes of a draft, or null if nothing, as when it is sent a second time. */
export function planOrderEdit(order, { lines = order.lines, note = order.note, revision }, user) {
  checkOrderStatus(order, ['draft']);
  const linesChanged = contentsOf(lines) !== contentsOf(order.lines);
  if (!linesChanged && note.trim() === order.note) return null;
  checkRevision(order, revision);
  return {
    lines,
    note: note.trim(),
    revision: order.revision + 1,
    author_ids: [...new Set(linesChanged ? [...order.author_ids, user.id] : order.author_ids)],
  };
}

/**
 * Where one of ORDER_STEPS leads: the order's `status` and `approved_by`, and the `kind` of event for
 * its timeline. Null if the user has just taken that step, so that a repeated request does no harm.
 */
export function planOrderStep(order, step, { user, revision }) {
  const { from, status } = STEPS[step];
  const kind = step === 'cancel' && order.has_receipts ? 'closed' : STEPS[step].kind;
  const last = order.timeline[order.timeline.length - 1];
  if (last.kind === kind && last.user_id === user.id) return null;

  checkOrderStatus(order, from);
  checkRevision(order, revision);
  if (step === 'approve' && !mayApprove(user, order)) {
    throw forbidden('own_order', 'You wrote or changed this order, so someone else must approve it.');
  }
  if (step === 'submit' || step === 'approve') {
    checkOrderable(order.lines, new Map(order.lines.map((line) => [line.item_id, line.item])));
  }
  return { status, kind, approved_by: step === 'approve' ? user.id : order.approved_by };
}

/** The status once `lines` show what has now come. A correction reopens a received order, but not a closed one. */
export function statusAfterReceipts(status, lines) {
  if (status === 'cancelled') return status;
  return lines.some(stillDue) ? 'approved' : 'received';
}
