import { barcodeKey, itemSearchText } from '@twinlatch/rules';
import { assignments, holdsWords, insertAll, raw, sql, when } from './sql.js';

const COLUMNS =
  'name form strength kind restricted unit dose_per_unit dose_unit code unit_cost active search_text'.split(
    ' ',
  );

/** The barcodes of the item in an id column. */
export const barcodesOf = (column) =>
  raw(`(
    select coalesce(json_agg(json_build_object('id', id, 'barcode', barcode, 'key', key, 'pack_size', pack_size) order by n), '[]')
    from barcodes where item_id = ${column})`);

const ITEM = sql`
  i.id, i.name, i.form, i.strength, i.kind, i.restricted, i.unit, i.dose_per_unit, i.dose_unit, i.code, i.unit_cost, i.active,
  (select barcode from barcodes where item_id = i.id order by n limit 1) as barcode, ${barcodesOf('i.id')} as barcodes`;

const stored = (item) => ({
  form: '',
  strength: '',
  active: true,
  ...item,
  search_text: itemSearchText(item),
});

/** Each item brings its own `id`. */
export const insertItems = (db, items) => db.rows(insertAll('items', ['id', ...COLUMNS], items.map(stored)));

export const updateItem = (db, item) =>
  db.rows(sql`update items set ${assignments(stored(item), COLUMNS)} where id = ${item.id}`);

export const findItem = (db, id) =>
  db.row(
    sql`select ${ITEM}, exists (select from lots where item_id = i.id) as has_moved from items i where i.id = ${id}`,
  );

export const findItems = (db, { q }, { after, limit }) =>
  db.rows(sql`
    select ${ITEM}, json_build_array(i.search_text, i.id) as page_key from items i
    where ${holdsWords('i.search_text', q)} ${when(after, sql`and (i.search_text, i.id) > (${after?.[0]}, ${after?.[1]})`)}
    order by i.search_text, i.id limit ${limit}`);

/**
 * Locks items and then every compartment that holds them. A movement locks only its compartment and
 * reads the item afterwards, so this is what keeps it from passing a change of flag, content or hold.
 */
export const lockItems = (db, ids) =>
  Promise.all([
    db.rows(sql`select from items where id = any(${ids}) order by id for no key update`),
    db.rows(sql`select from compartments where item_id = any(${ids}) order by id for no key update`),
  ]);

/** Keeps an item as it is while a compartment is given to it. */
export const holdItemStill = (db, id) => db.row(sql`select id, active from items where id = ${id} for share`);

export const insertBarcodes = (db, barcodes) =>
  db.rows(
    insertAll(
      'barcodes',
      ['item_id', 'barcode', 'key', 'pack_size'],
      barcodes.map((entry) => ({ pack_size: 1, ...entry, key: barcodeKey(entry.barcode) })),
    ),
  );

export const updateBarcode = (db, { id, barcode, pack_size: packSize }) =>
  db.rows(
    sql`update barcodes set barcode = ${barcode}, key = ${barcodeKey(barcode)}, pack_size = ${packSize} where id = ${id}`,
  );

export const deleteBarcode = (db, itemId, id) =>
  db.row(sql`delete from barcodes where id = ${id} and item_id = ${itemId} returning barcode`);

export const findBarcodeOwner = (db, barcode) =>
  db.row(
    sql`select id, name, strength from items where id = (select item_id from barcodes where key = ${barcodeKey(barcode)})`,
  );
