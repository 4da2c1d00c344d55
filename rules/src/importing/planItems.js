import { looksControlled } from '../controlled.js';
import { checkItemContent, fixedFieldIn, itemTitle, stemOf } from '../items.js';
import { barcodeKey } from '../scan/readScan.js';
import { changesTo, isSizeless, nameKey, newValues, planRows, refuseRow } from './planning.js';

const HAS_STRENGTH = /\d ?(m?g|[uµμ]g|mcg|micrograms?|mmol|iu|units?)\b/i;

const keyOf = (item) => nameKey(item.name, item.strength, item.form);

/** A consumable needs no lot and no patient, so only goods that the file says have no lots are taken for one. */
const likelyKind = (item, lotless) =>
  lotless && !item.restricted && !HAS_STRENGTH.test(itemTitle(item)) ? 'consumable' : 'medicine';

/** A mistyped barcode must not put another drug's name on packs that are on a shelf. */
const isAnotherDrug = (item, { name }) => item.has_moved && stemOf(item) !== stemOf({ name });

const shown = ({ name, strength, form, kind, restricted, unit, dose_per_unit, dose_unit, code }) => ({
  name,
  strength,
  form,
  kind,
  restricted,
  unit,
  dose_per_unit,
  dose_unit,
  code,
});

/**
 * What a file of items would do to the catalog. A row is the item with its barcode, or else with its name,
 * form and strength. `unrestricted_rows` are those whose proposal to restrict was turned down.
 */
export function planItems(
  { records, columns },
  { items, barcodes },
  { newId, unrestricted_rows: declined = [] },
) {
  const byName = new Map([...items].sort((a, b) => a.active - b.active).map((item) => [keyOf(item), item]));
  const byId = new Map(items.map((item) => [item.id, item]));
  const byBarcode = new Map(barcodes.map((link) => [link.key, { item: byId.get(link.item_id), ...link }]));
  const firstRows = new Map();
  const turnedDown = new Set(declined);
  const writes = { items: [], changes: [], barcodes: [] };

  function add({ row, has_lots: hasLots }, values) {
    const proposed = !values.restricted && looksControlled(values.name);
    const restricted = proposed ? !turnedDown.has(row) : Boolean(values.restricted);
    const item = { id: newId(), form: '', strength: '', unit: 'each', active: true, ...values, restricted };
    item.kind ??= likelyKind(item, 'has_lots' in columns && !hasLots);
    checkItemContent(item);
    writes.items.push(item);
    return { item, action: 'add', ...(proposed && { proposed }) };
  }

  function change({ row }, item, { restricted, ...values }, note) {
    if (item.restricted && restricted === false)
      note('stays_restricted', `${itemTitle(item)} stays restricted. Turning that off needs a witness.`);
    // An item that the catalog holds as unrestricted under such a name was put there on purpose.
    const proposed =
      !restricted && !item.restricted && looksControlled(values.name) && !looksControlled(item.name);
    const changes = changesTo(item, {
      ...values,
      unit: isSizeless(values.unit) ? undefined : values.unit,
      restricted: restricted || (proposed && !turnedDown.has(row)) || undefined,
    });
    if (!Object.keys(changes).length) return { item, action: 'same' };
    if (firstRows.has(item))
      throw refuseRow(
        'repeated',
        `Row ${firstRows.get(item)} has the same name or barcode, with other details.`,
      );
    const changed = newValues(changes);
    const fixed = fixedFieldIn(item, changed);
    if (fixed) {
      const message = `Stock of ${itemTitle(item)} has moved, so its ${fixed.replace(/_/g, ' ')} cannot change from “${item[fixed] ?? ''}” to “${changed[fixed]}”.`;
      throw refuseRow('item_fixed', message);
    }
    checkItemContent({ ...item, ...changed });
    writes.changes.push({ before: { ...item }, changed });
    return { item: Object.assign(item, changed), action: 'change', changes, ...(proposed && { proposed }) };
  }

  const plan = planRows(records, (record, note) => {
    const { row, barcode, pack_size: packSize, has_lots: _lots, ...values } = record;
    if (packSize === 0 || values.dose_per_unit === '0')
      throw refuseRow('bad_value', `The ${packSize === 0 ? 'pack size' : 'content'} must be more than 0.`);
    const key = barcode && barcodeKey(barcode);
    const link = byBarcode.get(key);
    const namesake = byName.get(keyOf(values));
    if (link && keyOf(link.item) !== keyOf(values) && (namesake || isAnotherDrug(link.item, values)))
      throw refuseRow('barcode_taken', `Barcode ${barcode} belongs to ${itemTitle(link.item)}.`);

    const known = link?.item ?? namesake;
    // The same words split over the name, strength and form in another way are no change.
    const naming = known &&
      keyOf(known) === keyOf(values) && { name: known.name, strength: undefined, form: undefined };
    const { item, ...outcome } = known
      ? change(record, known, { ...values, ...naming }, note)
      : add(record, values);
    if (!firstRows.has(item)) firstRows.set(item, row);
    byName.set(keyOf(item), item);

    if (link && packSize && packSize !== link.pack_size)
      note('pack_size_kept', `Barcode ${barcode} keeps its pack size of ${link.pack_size}.`);
    if (key && !link) {
      const added = { item_id: item.id, barcode, pack_size: packSize ?? 1 };
      writes.barcodes.push(added);
      byBarcode.set(key, { item, ...added });
      if (known)
        Object.assign(outcome, {
          action: 'change',
          changes: { ...outcome.changes, barcode: { from: null, to: barcode } },
        });
    }
    return { barcode, ...outcome, ...shown(item) };
  });

  const lacking = writes.items.filter((item) => item.restricted && !item.dose_per_unit).length;
  if (lacking) {
    const message = `${lacking} of the new restricted items ${lacking > 1 ? 'have' : 'has'} no content per unit, which a part dose needs. Add it before stock comes in: after that it is fixed.`;
    plan.notes.push({ row: null, code: 'no_content', message });
  }

  const count = (test) => plan.rows.filter(test).length;
  const summary = {
    restricted: count((row) => row.restricted && !row.proposed),
    proposed: count((row) => row.proposed),
  };
  return { ...plan, summary, writes };
}
