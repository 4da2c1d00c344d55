import { badField } from './refusal.js';
import { foldText, searchText } from './text.js';

export const ITEM_KINDS = ['medicine', 'consumable', 'iv_base', 'iv_additive'];

/** What past ledger rows mean depends on these, so they are fixed once stock has moved. */
export const FIXED_ITEM_FIELDS = ['strength', 'form', 'unit', 'dose_per_unit', 'dose_unit'];

const LOOK_ALIKE_LETTERS = 5;

/** "Morphine 10 mg/mL", with the catalog's capitals. */
export const itemTitle = (item) => [item.name, item.strength].filter(Boolean).join(' ');

// The strength goes in twice so that "500mg" finds "500 mg".
export const itemSearchText = (item) =>
  searchText(item.name, item.strength, item.strength?.replace(/\s/g, ''), item.form, item.code);

export const stemOf = (item) =>
  foldText(item.name)
    .replace(/[\s\d.,()/-]/g, '')
    .slice(0, LOOK_ALIKE_LETTERS);

/** Other medicines whose names start like this one's, other strengths of it included. */
export function lookAlikes(item, stocked) {
  if (item.kind === 'consumable') return [];
  const stem = stemOf(item);
  return stocked.filter(
    (other) => other.id !== item.id && other.kind !== 'consumable' && stemOf(other) === stem,
  );
}

/** Restricted goods always go to a named patient, whatever their kind. */
export const needsPatient = (item) => item.kind !== 'consumable' || item.restricted;

export const needsLot = (item) => item.kind !== 'consumable';

export function checkItemContent(item) {
  if (Boolean(item.dose_per_unit) === Boolean(item.dose_unit)) return;
  const field = item.dose_unit ? 'dose_per_unit' : 'dose_unit';
  throw badField(field, 'invalid_input', 'Give both the content and its unit, or neither.', { status: 400 });
}

/** The first field that `changes` would alter although it is fixed. */
export const fixedFieldIn = (item, changes) =>
  item.has_moved && FIXED_ITEM_FIELDS.find((field) => field in changes && changes[field] !== item[field]);

export function checkItemChange(item, changes) {
  const fixed = fixedFieldIn(item, changes);
  if (fixed) {
    const message =
      'Stock of this item has moved, so its strength, form, unit and content are fixed. Add a new item instead.';
    throw badField(fixed, 'item_fixed', message, { status: 409 });
  }
  checkItemContent({ ...item, ...changes });
}
