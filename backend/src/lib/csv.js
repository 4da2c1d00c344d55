import Papa from 'papaparse';

// A spreadsheet runs a cell that starts with one of these as a formula. A plain negative number is safe.
const FORMULA = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t\r＝＋－＠]/;
// It also turns 00417 into 417, 12E3 into 12000, and 3-12 or MAR28 into a date.
const NUMBER_OR_DATE =
  /^[\d\s.,:/()%$€£-]*((e[+-]?\d+|jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)[\d\s.,/-]*)?$/i;
const BYTE_ORDER_MARK = '\ufeff';

// Where the list separator is a semicolon, Excel starts a new cell after each one, even inside quotes.
const SEMICOLON_BEFORE_FORMULA = /;(?="*[=+\-@])/g;

const escapeCell = (cell) => (typeof cell === 'string' ? cell.replace(SEMICOLON_BEFORE_FORMULA, ";'") : cell);

function formatRows(rows) {
  const escapedRows = rows.map((row) => row.map(escapeCell));
  return `${Papa.unparse(escapedRows, { escapeFormulae: FORMULA })}\r\n`;
}

/**
 * A cell for a lot, an MRN, a barcode or another code. One that a spreadsheet would rewrite gets the
 * apostrophe that marks text. Quotes alone do not stop that, and `="00417"` would be a formula.
 */
export const codeCell = (code) => (code && NUMBER_OR_DATE.test(code) ? `'${code}` : code);

/** CSV text, chunk by chunk, from an (async) iterable of row batches. The mark makes Excel read UTF-8. */
export async function* csvChunks(header, batches) {
  yield BYTE_ORDER_MARK + formatRows([header]);
  for await (const rows of batches) if (rows.length) yield formatRows(rows);
}
