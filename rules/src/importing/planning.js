import { measureOf } from '../amounts.js';
import { attempt, Refusal } from '../refusal.js';
import { foldText } from '../text.js';

/** The form in which names are compared: "Morphine 2,5 MG" is "morphine 2.5mg". */
export const nameKey = (...parts) =>
  foldText(parts.filter(Boolean).join(' '))
    .replace(/(\d),(\d\d?)(?!\d)/g, '$1.$2')
    .replace(/(\d) (?=\d)/g, '$1_')
    .replace(/[ ,]/g, '');

export const refuseRow = (code, message) => new Refusal(code, message);

/** What `values` would change in `record`, as `{ field: { from, to } }`. A blank changes nothing, nor does letter case. */
export function changesTo(record, values) {
  const differs = ([name, to]) =>
    to !== undefined && to !== record[name] && nameKey(String(to)) !== nameKey(String(record[name] ?? ''));
  return Object.fromEntries(
    Object.entries(values)
      .filter(differs)
      .map(([name, to]) => [name, { from: record[name], to }]),
  );
}

export const newValues = (changes) =>
  Object.fromEntries(Object.entries(changes).map(([name, { to }]) => [name, to]));

/**
 * Runs `planRow(record, note)` over the records. It gives the row to show, whose `action` is add, change
 * or same, or it throws a refusal, which becomes that row's problem.
 */
export function planRows(records, planRow) {
  const plan = { rows: [], problems: [], notes: [] };
  for (const record of records) {
    const { row } = record;
    const note = (code, message) => plan.notes.push({ row, code, message });
    const { value, refusal } = attempt(() => planRow(record, note));
    if (refusal) plan.problems.push({ row, code: refusal.code, message: refusal.message });
    else plan.rows.push({ row, ...value });
  }
  return plan;
}

/** "Each" and "piece" name no size of their own. */
export const isSizeless = (unit) => /^(each|ea|pcs?|pieces?|units?)\.?$/i.test(unit);

/** Whether a file's unit is the one in which an item's amounts are written: "amp" and "ampoules" are. */
export function countsLike(unit, item) {
  const { name, poured } = measureOf(item);
  if (isSizeless(unit)) return !poured;
  const [said, stocked] = [unit, name].map((word) => nameKey(word).replace(/(e?s|\.)$/, ''));
  return isSizeless(name) || said.startsWith(stocked) || stocked.startsWith(said);
}
