export const IMPORT_MEGABYTES = 10;
export const IMPORT_UNPACKED_MEGABYTES = 40;
export const IMPORT_ROWS = 25_000;

/** `headers` are a column's common names, the surest first. */
const field = (type, headers, more) => ({ type, headers: headers.split(/\s*,\s*/), ...more });

const ITEM_NAMING = {
  name: field(
    'text',
    `item name, product name, drug name, medicine name, medication name, name, generic name, item, product,
    drug, medicine, medication, article, item description, product description, description`,
    { max: 300 },
  ),
  strength: field('text', 'strength, concentration, dosage', { max: 80 }),
  form: field('text', 'form, dosage form, dose form, formulation, presentation', { max: 80 }),
  barcode: field('barcode', 'barcode, item barcode, gtin, ean, ean13, upc', { max: 200 }),
  code: field('code', 'item code, product code, drug code, code, sku, item number, item no, article number', {
    max: 60,
  }),
};

const WARD = field('text', 'ward, ward name', { max: 80 });

/** The columns that each kind of file can have. */
export const IMPORT_FIELDS = {
  items: {
    ...ITEM_NAMING,
    kind: field('kind', 'kind, item kind, item type, type, product type, category'),
    restricted: field(
      'control',
      `restricted, is restricted, controlled, controlled substance, controlled drug, narcotic, cd,
      cd schedule, dea schedule`,
    ),
    unit: field('text', 'unit, stock unit, unit of measure, uom, unit of issue, issue unit', { max: 40 }),
    dose_per_unit: field('number', 'dose per unit, content per unit, content'),
    dose_unit: field('text', 'dose unit, content unit', { max: 20 }),
    pack_size: field('whole', 'pack size, units per pack, pack quantity'),
    unit_cost: field('number', 'unit cost, cost per unit, cost, unit price, price'),
    has_lots: field('flag', 'has lots, lot and expiry control, lot control, lot tracked, batch tracked'),
    active: field('flag', 'active, in use'),
  },
  stock: {
    ...ITEM_NAMING,
    unit: field('place', 'storage unit, unit name, cabinet, cupboard, storage, store, unit', { max: 80 }),
    compartment: field(
      'text',
      'compartment, compartment label, bin, bin location, drawer, shelf, label, location',
      { max: 55 },
    ),
    lot: field('code', 'lot, lot number, lot no, batch, batch number, batch no, lot batch', { max: 60 }),
    expiry: field(
      'expiry',
      'expiry, expiry date, expiration date, expiration, expires, exp date, exp, use by',
    ),
    quantity: field(
      'number',
      `physical qoh, counted, physical count, quantity, qty, count, quantity on hand, qty on hand, on hand,
      qoh, in stock, opening stock, stock, balance, ob qoh`,
    ),
    measure: field('text', 'unit of measure, uom, stock unit, unit', { max: 40 }),
    par_level: field('whole', 'par level, par, min level, minimum, min, reorder level'),
    max_level: field('whole', 'max level, maximum, max'),
    ward: WARD,
  },
  patients: {
    mrn: field(
      'code',
      'mrn, medical record number, hospital number, hospital no, patient number, patient no, patient id',
      { max: 60 },
    ),
    name: field('text', 'patient name, full name, name, patient', { max: 200 }),
    first_name: field('text', 'first name, given name, given names, forename', { max: 99 }),
    last_name: field('text', 'last name, family name, surname', { max: 99 }),
    birth_date: field('past', 'birth date, date of birth, dob, born, birthday'),
    wristband_code: field('code', 'wristband code, wristband, wristband barcode, barcode', { max: 200 }),
    allergies: field('text', 'allergies, allergy, allergy note, known allergies', { max: 1000 }),
    ward: WARD,
  },
};

export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS);

/** What every row must say, each with the fields that can say it. */
export const IMPORT_NEEDS = {
  items: { name: ['name'] },
  stock: { item: ['name', 'barcode', 'code'], quantity: ['quantity'] },
  patients: { MRN: ['mrn'], name: ['name', 'last_name'], 'birth date': ['birth_date'] },
};

export const DATE_ORDERS = ['day_first', 'month_first'];
export const DECIMAL_MARKS = ['point', 'comma'];
