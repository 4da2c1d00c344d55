import { MAX_ORDER_LINES, MAX_ORDER_NOTE, ORDER_STATUSES } from '../orders.js';
import * as f from './fields.js';

const linesOf = (fields) =>
  f.list(f.required(f.shape(fields)), MAX_ORDER_LINES).min(1, 'Add at least one line.');

const orderLines = () =>
  f.satisfying(
    linesOf({ item_id: f.required(f.id()), qty: f.required(f.quantity()) }),
    'Each item can be on an order only once.',
    (lines) => new Set(lines.map((line) => line?.item_id)).size === lines.length,
  );

const note = () => f.prose(MAX_ORDER_NOTE);
const reason = () => f.text(300).nullable();

export const orderSchema = f.shape({
  client_id: f.required(f.id()),
  ward_id: f.required(f.id()),
  lines: f.required(orderLines()),
  note: note(),
});

export const orderChangeSchema = f.shape({ lines: orderLines(), note: note(), revision: f.whole() });

export const orderStepSchema = f.shape({ reason: note().nullable(), revision: f.whole() });

export const orderQuerySchema = f.paged({
  ward_id: f.required(f.id()),
  status: f.oneOf(['open', 'closed', ...ORDER_STATUSES]),
});

export const orderFileQuerySchema = f.shape({ format: f.required(f.oneOf(['pdf', 'csv'])) });

export const deliverySchema = f.operation({
  lines: f.required(
    linesOf({
      item_id: f.required(f.id()),
      compartment_id: f.required(f.id()),
      qty: f.required(f.quantity()),
      lot: f.text(60).nullable(),
      expiry: f.day().nullable(),
    }),
  ),
  accept_excess: f.flag(),
});

export const transferSchema = f.operation({
  ward_id: f.required(f.id()),
  lines: f.required(
    linesOf({
      stock_lot_id: f.required(f.id()),
      to_compartment_id: f.required(f.id()),
      quantity: f.required(f.quantity()),
    }),
  ),
  reason: reason(),
});
