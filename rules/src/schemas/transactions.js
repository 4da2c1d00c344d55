import { lazy } from 'yup';
import * as f from './fields.js';

const reason = () => f.text(300);
const lot = () => f.text(60);

const transaction = (fields) =>
  f
    .operation({
      type: f.text(),
      reason: reason().nullable(),
      occurred_at: f.moment(),
      queued: f.flag(),
      late: f.flag(),
      ...fields,
    })
    .test('late', 'A late entry needs its occurred_at.', (body) => !body.late || Boolean(body.occurred_at));

const restockSchema = transaction({
  compartment_id: f.required(f.id()),
  quantity: f.required(f.quantity()),
  lot: lot().nullable(),
  expiry: f.day().nullable(),
});

const dispenseSchema = transaction({
  compartment_id: f.required(f.id()),
  quantity: f.required(f.quantity()),
  patient_id: f.id().nullable(),
  dose: f.dose(),
  waste_rest: f.flag(),
  counted: f.whole(),
  lot: f.filled(lot()),
  skip_reason: f.filled(reason()),
});

const returnSchema = transaction({
  dispense_id: f.required(f.id()),
  quantity: f.required(f.quantity()),
  // Where a queued return's discrepancy belongs, should its dispense have been refused too.
  compartment_id: f.id(),
});

const stockWasteSchema = transaction({
  stock_lot_id: f.required(f.id()),
  quantity: f.required(f.quantity()),
});

const doseWasteSchema = f.satisfying(
  transaction({
    dispense_id: f.required(f.id()),
    dose: f.dose(),
    quantity: f.quantity(),
    not_given: f.flag(),
  }),
  'Give either the dose or the quantity that was wasted.',
  (body) => (body.dose === undefined) !== (body.quantity === undefined),
);

const BY_TYPE = new Map([
  ['restock', () => restockSchema],
  ['dispense', () => dispenseSchema],
  ['return', () => returnSchema],
  ['waste', (body) => (body.dispense_id === undefined ? stockWasteSchema : doseWasteSchema)],
]);

const unknownTypeSchema = f.shape({ type: f.required(f.oneOf([...BY_TYPE.keys()])) }).noUnknown(false);

export const transactionSchema = lazy((body) => BY_TYPE.get(body?.type)?.(body) ?? unknownTypeSchema);

export const reversalSchema = f.operation({ reason: f.required(f.filled(reason())) });

export const entryQuerySchema = f.paged({
  ward_id: f.id(),
  compartment_id: f.id(),
  patient_id: f.id(),
});

export const dispenseQuerySchema = f.paged({ ward_id: f.required(f.id()), patient_id: f.id() });

export const lotMendSchema = f.shape({
  lot: f.filled(lot()),
  expiry: f.day(),
  reason: f.required(f.filled(reason())),
});
