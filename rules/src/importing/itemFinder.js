import { itemTitle } from '../items.js';
import { codeKey } from '../patients.js';
import { barcodeKey } from '../scan/readScan.js';
import { nameKey, refuseRow } from './planning.js';

const fullKey = (item) => nameKey(item.name, item.strength, item.form);

// The ways in which a file may name an item.
const NAMINGS = [
  fullKey,
  ({ name, strength, form }) => nameKey(name, form, strength),
  ({ name, strength }) => nameKey(name, strength),
  ({ name, form }) => nameKey(name, form),
  ({ name }) => nameKey(name),
];

/** The items under each of the `wanted` keys. A large catalog has far more keys than a file asks for. */
function indexBy(items, wanted, keysOf) {
  const index = new Map(wanted.filter(Boolean).map((key) => [key, undefined]));
  for (const item of index.size ? items : []) {
    for (const key of new Set(keysOf(item))) {
      if (index.get(key)) index.get(key).push(item);
      else if (index.has(key)) index.set(key, [item]);
    }
  }
  return index;
}

/** Narrows a list, unless that would leave nothing. */
const preferring = (items, test) => (items.length > 1 && items.some(test) ? items.filter(test) : items);

/** Gives a function that finds the one item that a row of stock means: by barcode, else code, else name. */
export function itemFinder(items, records) {
  const asked = (field, keyOf) => records.map((record) => record[field] && keyOf(record[field], record));
  const byBarcode = indexBy(items, asked('barcode', barcodeKey), (item) => item.barcodes);
  const byCode = indexBy(items, asked('code', codeKey), (item) => [codeKey(item.code ?? '')]);
  const byName = indexBy(
    items,
    asked('name', (_name, record) => fullKey(record)),
    (item) => NAMINGS.map((keyOf) => keyOf(item)),
  );

  return (record, note) => {
    const { barcode, code, name } = record;
    const key = name && fullKey(record);
    const named = byName.get(key);
    const numbered = byBarcode.get(barcode && barcodeKey(barcode)) ?? byCode.get(code && codeKey(code));
    const said = name ? itemTitle(record) : (barcode ?? code);
    if (!named && !numbered)
      throw refuseRow('item_unknown', `${said} is not in the catalog. Import the items first.`);

    const agreed = named && numbered ? numbered.filter((item) => named.includes(item)) : (numbered ?? named);
    if (!agreed.length)
      throw refuseRow(
        'item_mismatch',
        `The row names ${said}, but its code is that of ${itemTitle(numbered[0])}.`,
      );
    const [item, other] = preferring(
      preferring(agreed, ({ active }) => active),
      (one) => fullKey(one) === key,
    );
    if (other)
      throw refuseRow(
        'item_ambiguous',
        `Several items are called ${said}. Add its strength, form or barcode.`,
      );
    if (name && !named) note('named_otherwise', `${said} is taken by its code as ${itemTitle(item)}.`);
    return item;
  };
}
