import { badField } from '../refusal.js';
import { cleanCell, isBlank, readCell, wordKey } from './cells.js';
import { IMPORT_FIELDS } from './fields.js';

export const HEADER_SEARCH_ROWS = 50;

const MEASURE =
  /^(each|ea|tab|tablet|cap|capsule|amp|ampoule|ampule|vial|box|bag|bottle|pack|piece|pc|ml|unit)(e?s)?$/;

// "Type" may hold anything, and "Unit" is as often a tablet as a cabinet. These are taken only if they fit.
const FITS = {
  kind: (cell) => !readCell(cell, { type: 'kind' }).fault,
  place: (cell) => !MEASURE.test(wordKey(cell)),
};

/** "Expiry date (dd/mm/yyyy)" is an expiry date. */
const headerKey = (header) =>
  wordKey(
    String(header)
      .slice(0, 200)
      .replace(/\(.*\)|\[.*\]/g, ''),
  );

/**
 * The row most like a header, of any of `tables`, as `{ table, index }`. A table is a workbook's sheet, or
 * a text file split at one separator. Where no names are known, the first of the fullest rows is taken.
 */
export function findHeader(tables, kind) {
  const known = new Set(Object.values(IMPORT_FIELDS[kind]).flatMap((field) => field.headers.map(wordKey)));
  let best = { score: 0 };
  for (const table of tables) {
    table.rows.slice(0, HEADER_SEARCH_ROWS).forEach((cells, index) => {
      const keys = cells.map((cell) => headerKey(cleanCell(cell))).filter((key) => /\D/.test(key));
      const matched = new Set(keys.filter((key) => known.has(key))).size;
      // One known word can be a value, or a title if a better row follows.
      const isHeader = matched > 1 || matched === keys.length;
      const score = (isHeader ? matched * 1000 : 0) + keys.length;
      if (score > best.score) best = { table, index, score };
    });
  }
  return best.table && best;
}

/** Headers by which each column can be told from the others, although some are blank or repeated. */
export function nameColumns(cells) {
  const names = cells.map((cell) => String(cell).slice(0, 80));
  return names.map((name, index) => {
    if (!name) return `Column ${index + 1}`;
    return names.indexOf(name) === index ? name : `${name} (column ${index + 1})`;
  });
}

/** Bins that each hold several items are shelves or cupboards, and so become storage units. */
function binsAreUnits(places, rows) {
  const itemAt = places.name ?? places.code ?? places.barcode;
  const binned = rows.filter((cells) => !isBlank(cells[places.compartment]));
  const count = (keyOf) => new Set(binned.map(keyOf)).size;
  const bins = count((cells) => cells[places.compartment]);
  return bins > 0 && count((cells) => `${cells[places.compartment]}\n${cells[itemAt]}`) >= 2 * bins;
}

/** Which column holds each field, by index. `chosen` maps fields to headers, or to null to leave one out. */
export function matchColumns({ headers, rows }, kind, chosen = {}) {
  const places = {};
  for (const [name, header] of Object.entries(chosen).filter(([, value]) => value)) {
    places[name] = headers.includes(header)
      ? headers.indexOf(header)
      : headers.map(wordKey).indexOf(wordKey(header));
    if (places[name] < 0)
      throw badField('columns', 'invalid_input', `The file has no column “${header}”.`, { status: 400 });
  }

  const keys = headers.map(headerKey);
  const filledIn = (index) => rows.map((cells) => cells[index]).filter((cell) => !isBlank(cell));
  for (const [name, field] of Object.entries(IMPORT_FIELDS[kind]).filter(([key]) => !(key in chosen))) {
    const free = field.headers
      .flatMap((header) => keys.flatMap((key, index) => (key === wordKey(header) ? [index] : [])))
      .filter((index) => !Object.values(places).includes(index));
    const fits = (index) => (cell) =>
      keys[index] === wordKey(field.headers[0]) || (FITS[field.type]?.(cell) ?? true);
    const found =
      free.find((index) => {
        const sample = filledIn(index).slice(0, 200);
        return sample.filter(fits(index)).length > sample.length / 2;
      }) ?? free.find((index) => !filledIn(index).length);
    if (found !== undefined) places[name] = found;
  }

  const guessed = !('unit' in places || 'unit' in chosen || 'compartment' in chosen);
  if (!(guessed && 'compartment' in places && binsAreUnits(places, rows))) return places;
  const { compartment, ...others } = places;
  return { ...others, unit: compartment };
}
