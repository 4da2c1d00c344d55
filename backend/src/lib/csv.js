import Papa from 'papaparse';

// A spreadsheet runs a cell that starts with one of these as a formula. A plain negative number is safe.
const FORMULA = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t\r＝＋－＠]/;
const BYTE_ORDER_MARK = '\ufeff';

const lines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** CSV text, chunk by chunk, from an (async) iterable of row batches. The mark makes Excel read UTF-8. */
export async function* csvChunks(header, batches) {
  yield BYTE_ORDER_MARK + lines([header]);
  for await (const rows of batches) if (rows.length) yield lines(rows);
}
