import { lazy, mixed, string } from 'yup';
import { MAX_SCAN_LENGTH } from '../scan/readScan.js';
import * as f from './fields.js';

export const MAX_ADDITIVES = 10;

const lot = () => f.filled(f.text(60));
const reason = () => f.filled(f.text(300));

// A GS1 wristband can hold the group separator, which no other text may.
const scanned = () =>
  f.satisfying(
    f.filled(string().typeError('This must be text.').nonNullable(f.REQUIRED)),
    'This is not a code that can be read.',
    (code) => f.text(MAX_SCAN_LENGTH).isValidSync(code.split('\u001d').join('').trim()),
  );

const additiveSchema = f.shape({
  item_id: f.required(f.id()),
  lot: f.required(lot()),
  dose: f.required(f.dose()),
  unit: f.required(f.filled(f.text(40))),
  stock_lot_id: f.id(),
  quantity: f.quantity(),
  dispense_id: f.id(),
  waste_rest: f.flag(),
  counted: f.whole(),
});

export const bagSchema = f.operation({
  patient_id: f.required(f.id()),
  base_lot_id: f.required(f.id()),
  base_dispense_id: f.id(),
  base_counted: f.whole(),
  additives: f.list(f.required(additiveSchema), MAX_ADDITIVES),
  prepared_by: f.id(),
  prepared_at: f.required(f.moment()),
  expires_at: f.required(f.moment()),
});

const codes = {
  label_code: f.required(scanned()),
  wristband_code: scanned(),
  typed: f.list(f.required(f.oneOf(['label', 'wristband'])), 2),
};

export const bagCheckSchema = f.shape({ client_id: f.id(), ...codes });

const administration = { action: f.required(f.oneOf(['start', 'stop'])), occurred_at: f.moment() };
const startSchema = f.operation({ ...administration, ...codes, wristband_code: f.required(scanned()) });
const stopSchema = f.operation({
  ...administration,
  emptied: f.flag(),
  label_code: mixed().nullable(),
  wristband_code: mixed().nullable(),
});

export const administerSchema = lazy((body) => (body?.action === 'start' ? startSchema : stopSchema));

export const discardSchema = f.operation({ reason: reason(), left_ml: f.amount(), volume_ml: f.dose() });

export const bagQuerySchema = f.satisfying(
  f.paged({ ward_id: f.id(), lot: lot(), status: f.oneOf(['open', 'done']) }),
  'Give a ward_id or a lot.',
  (query) => Boolean(query.ward_id || query.lot),
);

export const traceQuerySchema = f.shape({ lot: f.required(lot()) });

export const holdSchema = f.shape({
  client_id: f.id(),
  lot_id: f.required(f.id()),
  reason: f.required(reason()),
});

export const holdLiftSchema = f.shape({ reason: f.required(reason()) });

export const holdQuerySchema = f.paged({ status: f.oneOf(['active', 'lifted']) });
