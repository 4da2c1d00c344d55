import { Refusal } from '../refusal.js';
import { foldText } from '../text.js';
import { cleanCell, isBlank, readCell } from './cells.js';
import { matchColumns, nameColumns } from './columns.js';
import { resolveReading, settleConventions } from './conventions.js';
import { IMPORT_FIELDS, IMPORT_NEEDS, IMPORT_ROWS } from './fields.js';

const MAX_COLUMNS = 200;
const TOTAL = /^((grand |sub-?)?totals?|sum):?$/i;

const filled = (cells) => cells.filter((cell) => !isBlank(cell));
const quoted = (cell) =>
  `“${String(cell).length > 40 ? `${[...String(cell).slice(0, 41)].slice(0, -1).join('')}…` : cell}”`;
const tooLarge = (what) =>
  new Refusal('file_too_large', `That file has more than ${what}. Split it up.`, { status: 413 });

/** The lines under the header that hold data, as `{ row, cells }`. Rows are numbered as a spreadsheet shows them. */
function dataLines(rows, headerIndex, notes) {
  const [header, ...below] = rows
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(headerIndex)
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  if (below.length > IMPORT_ROWS) throw tooLarge(`${IMPORT_ROWS} rows`);
  if (header.cells.length > MAX_COLUMNS) throw tooLarge(`${MAX_COLUMNS} columns`);

  const lines = below
    .filter(({ cells }) => header.cells.some((cell, index) => cell !== (cells[index] ?? '')))
    .map(({ row, cells }) => ({ row, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => filled(cells).length);

  // A report ends in a total, or in remarks set apart from a table of several columns.
  const lastFull = lines.map(({ cells }) => filled(cells).length > 1).lastIndexOf(true);
  const remarksAt = lines.findIndex(
    ({ row }, index) => lastFull >= 0 && index > lastFull && row > lines[index - 1].row + 1,
  );
  return lines.filter(({ row, cells }, index) => {
    const [first] = filled(cells);
    if (!TOTAL.test(first) && (remarksAt < 0 || index < remarksAt)) return true;
    notes.push({ row, code: 'not_data', message: `${quoted(first)} is taken as a footer and left out.` });
    return false;
  });
}

/** Each matched column, with its distinct cells read once. */
function readColumns(places, { headers, lines, kind, today }) {
  return Object.entries(places).map(([name, index]) => {
    const field = { ...IMPORT_FIELDS[kind][name], today };
    const cells = new Set(filled(lines.map((line) => line.cells[index])));
    const reads = new Map([...cells].map((cell) => [cell, readCell(cell, field)]));
    return { name, index, header: headers[index], type: field.type, reads };
  });
}

function fileProblems(kind, columns, lines) {
  const problems = Object.entries(IMPORT_NEEDS[kind])
    .filter(([, names]) => !columns.some(({ name }) => names.includes(name)))
    .map(([what]) => ({
      code: 'column_missing',
      message: `No column was found for the ${what}. Choose one.`,
    }));
  if (!lines.length) problems.push({ code: 'no_rows', message: 'There are no rows under the header.' });

  const ward = columns.find(({ name }) => name === 'ward');
  if (ward && new Set([...ward.reads.keys()].map((cell) => foldText(String(cell)))).size > 1) {
    const message = `${quoted(ward.header)} names several wards, and every row would go to this one. Keep only this ward’s rows.`;
    problems.push({ code: 'several_wards', column: ward.header, message });
  }
  return problems.map((problem) => ({ row: null, ...problem }));
}

const numberNotes = (columns) =>
  columns
    .filter(
      ({ type, reads }) => ['code', 'barcode'].includes(type) && [...reads.keys()].some(Number.isFinite),
    )
    .map(({ header }) => ({
      row: null,
      code: 'stored_as_numbers',
      message: `The workbook stores ${quoted(header)} as numbers, which have no leading zeros. If any should, format the column as text.`,
    }));

function getIgnoredSheetNotes(sheet, ignoredSheets = []) {
  if (!ignoredSheets.length) return [];
  const message = `Only the sheet ${quoted(sheet)} is read. To import ${ignoredSheets.map(quoted).join(' or ')}, save it as a file of its own.`;
  return [{ row: null, code: 'sheets_ignored', message }];
}

function readLine({ row, cells }, { kind, columns, conventions, width }) {
  if (filled(cells.slice(width)).length) {
    const message = 'This row has more cells than the header. A value that holds the separator needs quotes.';
    return { problems: [{ row, code: 'too_many_cells', message }] };
  }
  const record = { row };
  const problems = [];
  const given = columns.filter(({ index, reads }) => reads.has(cells[index]));
  for (const { name, index, header, reads } of given) {
    const {
      value,
      fault,
      code = 'bad_value',
      choices,
    } = resolveReading(reads.get(cells[index]), conventions);
    const cell = String(cells[index]);
    if (fault)
      problems.push({
        row,
        column: header,
        code,
        message: `${header} ${quoted(cell)} ${fault}`,
        ...(choices && { cell, choices }),
      });
    else record[name] = value;
  }
  for (const [what, names] of Object.entries(IMPORT_NEEDS[kind])) {
    if (!given.some(({ name }) => names.includes(name)))
      problems.push({ row, code: 'value_missing', message: `The ${what} is missing.` });
  }
  return { record, problems };
}

/**
 * Reads a table into one record for each sound row, and a problem for each fault in the others.
 * `options` holds the ward's `today`, and what the user chose: `columns`, `date_order`, `decimal_mark`.
 */
export function readRecords({ rows, headerIndex, sheet, ignoredSheets }, kind, options) {
  const notes = [];
  const lines = dataLines(rows, headerIndex, notes);
  const headers = nameColumns(rows[headerIndex].map(cleanCell));
  const places = matchColumns({ headers, rows: lines.map((line) => line.cells) }, kind, options.columns);
  const columns = readColumns(places, { headers, lines, kind, today: options.today });
  const conventions = settleConventions(
    columns.flatMap(({ reads }) => [...reads.values()]),
    options,
  );

  const unreadable = fileProblems(kind, columns, lines);
  const layout = { kind, columns, conventions, width: headers.length };
  const read = unreadable.length ? [] : lines.map((line) => readLine(line, layout));
  const faults = read.flatMap((line) => line.problems);
  // A question is asked once, with an example that reads both ways if there is one.
  const questions = Object.keys(conventions).flatMap((code) => {
    const doubts = faults.filter((fault) => fault.code === code);
    return doubts.find((doubt) => doubt.choices.length > 1) ?? doubts.slice(0, 1);
  });

  const exampleIn = (index) => lines.find(({ cells }) => !isBlank(cells[index]))?.cells[index] ?? '';
  return {
    headers: headers.map((name, index) => ({ name, example: String(exampleIn(index)).slice(0, 80) })),
    columns: Object.fromEntries(columns.map(({ name, header }) => [name, header])),
    ...conventions,
    count: lines.length,
    records: read.filter((line) => !line.problems.length).map((line) => line.record),
    problems: [...unreadable, ...questions, ...faults.filter((fault) => !fault.choices)],
    notes: [...getIgnoredSheetNotes(sheet, ignoredSheets), ...numberNotes(columns), ...notes],
  };
}
