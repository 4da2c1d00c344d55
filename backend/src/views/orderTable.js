// An order in the words and figures that the pharmacy or supplier gets.
import { orderStage, quantityParts, stillDue } from '@twinlatch/rules';
import { codeCell } from '../lib/csv.js';

const STAGES = {
  draft: 'Draft: not approved, do not supply',
  submitted: 'Waiting for approval: do not supply yet',
  approved: 'Approved',
  partial: 'Approved, partly received',
  received: 'Received in full',
  cancelled: 'Cancelled: do not supply',
  closed: 'Closed: do not supply the rest',
};

export const supplyStatus = (order) => STAGES[orderStage(order)];

export const dueOn = (order, line) => (order.status === 'cancelled' ? 0 : stillDue(line));

export const ORDER_COLUMNS = [
  'Order',
  'Ward',
  'Status',
  'Item code',
  'Barcode',
  'Item',
  'Strength',
  'Form',
  'Restricted',
  'Unit',
  'Ordered',
  'Received',
  'Still due',
];

export const orderRows = (order, ward) =>
  order.lines.map((line) => {
    const { item } = line;
    return [
      order.number,
      ward.name,
      supplyStatus(order),
      codeCell(item.code),
      codeCell(line.barcodes[0]?.barcode),
      item.name,
      item.strength,
      item.form,
      item.restricted ? 'yes' : 'no',
      quantityParts(line.qty, item).unit,
      ...[line.qty, line.received_qty, dueOn(order, line)].map(
        (quantity) => quantityParts(quantity, item).amount,
      ),
    ];
  });
