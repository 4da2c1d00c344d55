import { findHeader, HEADER_SEARCH_ROWS, IMPORT_UNPACKED_MEGABYTES, Refusal } from '@twinlatch/rules';
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

const unreadable = (message = 'That is not a CSV or XLSX file. Save it as one, with no password.') =>
  new Refusal('file_unreadable', message);

/** A workbook's cell as a text file would hold it, but for a number, which needs no guess at its decimal mark. */
function plainCell(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  // A spreadsheet keeps 15 digits. What follows them is binary noise.
  return typeof value === 'number' ? Number(value.toPrecision(15)) : String(value ?? '');
}

async function fromWorkbook(bytes, kind) {
  let unpacked = 0;
  // This lists the archive's entries and unpacks none. Later none is unpacked beyond the size that it states.
  unzipSync(bytes, { filter: (entry) => void (unpacked += entry.originalSize) });
  if (unpacked > IMPORT_UNPACKED_MEGABYTES * 1024 * 1024) {
    const message = `That workbook unpacks to more than ${IMPORT_UNPACKED_MEGABYTES} MB. Save its one sheet as CSV.`;
    throw new Refusal('file_too_large', message, { status: 413 });
  }
  const sheets = (await readWorkbook(bytes)).map(({ sheet, data }) => ({
    sheet,
    rows: data.map((row) => row.map(plainCell)),
  }));
  const header = findHeader(sheets, kind);
  if (!header) return undefined;
  const ignoredSheets = sheets
    .filter((table) => table !== header.table && table.rows.length > 1)
    .map((table) => table.sheet);
  return { ...header.table, headerIndex: header.index, ignoredSheets };
}

function fromText(bytes, kind) {
  const text = iconv.decode(bytes, chardet.detect(bytes)).replace(/\r\r?\n|\r/g, '\n');
  if (text.includes('\0') || /^\s*(<[?!a-z]|%PDF)/i.test(text)) throw unreadable();

  // A title or decimal commas mislead a count of separators. The right one is that which gives a header.
  const split = (delimiter) => ({
    delimiter,
    rows: Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROWS }).data,
  });
  const header = findHeader([',', ';', '\t', '|'].map(split), kind);
  if (!header) return undefined;
  const { data, errors } = Papa.parse(text, { delimiter: header.table.delimiter });
  if (errors.length) throw unreadable(`Row ${errors[0].row + 1} has a quotation mark that is not closed.`);
  return { rows: data, headerIndex: header.index };
}

/** The table of items, stock or patients in a CSV or XLSX file, as `{ rows, headerIndex, sheet, ignoredSheets }`. */
export async function readSpreadsheet(bytes, kind) {
  const read = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length)) ? fromWorkbook : fromText;
  try {
    const table = bytes.length && (await read(bytes, kind));
    if (!table) throw unreadable('That file has no table with a header in it.');
    return table;
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
