import { ITEM_KINDS } from '../items.js';
import * as f from './fields.js';

export const UNIT_TYPES = ['drug_cabinet', 'electronic_cabinet', 'med_cart', 'consumables'];

const barcode = () => f.text(200);

export const barcodeSchema = f.shape({ barcode: f.required(f.filled(barcode())), pack_size: f.quantity() });

export const itemSchema = f.shape({
  name: f.required(f.filled(f.text(300))),
  form: f.text(80),
  strength: f.text(80),
  kind: f.required(f.oneOf(ITEM_KINDS)),
  restricted: f.required(f.flag()),
  unit: f.required(f.filled(f.text(40))),
  barcode: barcode().nullable(),
  barcodes: f.list(f.required(barcodeSchema), 100),
  code: f.text(60).nullable(),
  dose_per_unit: f.dose().nullable(),
  dose_unit: f.filled(f.text(20)).nullable(),
  unit_cost: f.amount().nullable(),
});

export const itemChangeSchema = itemSchema
  .partial()
  .shape({ active: f.flag(), client_id: f.id(), witness: f.witness() });

export const unitSchema = f.shape({
  name: f.required(f.filled(f.text(80))),
  type: f.required(f.oneOf(UNIT_TYPES)),
});
export const unitChangeSchema = unitSchema.partial().shape({ archived: f.flag() });
export const unitQuerySchema = f.shape({ archived: f.oneOf(['true', 'false']) });
export const labelQuerySchema = f.shape({ compartment_id: f.id() });

export const compartmentSchema = f
  .shape({
    label: f.required(f.filled(f.text(60))),
    item_id: f.required(f.id()),
    par_level: f.required(f.whole()),
    max_level: f.required(f.whole()),
  })
  .test('levels', (value, { createError }) =>
    Number.isInteger(value?.max_level) &&
    Number.isInteger(value.par_level) &&
    value.max_level < value.par_level
      ? createError({ path: 'max_level', message: 'Max cannot be below par.' })
      : true,
  );
export const compartmentChangeSchema = compartmentSchema.partial().shape({ archived: f.flag() });
