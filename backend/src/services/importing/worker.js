// Runs on the file thread. What passes between its two steps is JSON text, which the event loop never opens.
import { randomUUID } from 'node:crypto';
import { planImport, readRecords, storedLotKey } from '@twinlatch/rules';
import { readSpreadsheet } from '../../lib/spreadsheet.js';
import { distinct } from '../../lib/tidy.js';

const LOOK_UP = {
  items: () => [],
  stock: storedLotKey,
  patients: (record) => [record.mrn, record.wristband_code ?? record.mrn],
};

/** Gives the file's records, and the `keys` by which to look up what is known of them. */
export async function readFile(bytes, kind, options) {
  const table = await readSpreadsheet(bytes, kind);
  const file = { sheet: table.sheet, ...readRecords(table, kind, options) };
  return { file: JSON.stringify(file), keys: JSON.stringify(distinct(file.records.flatMap(LOOK_UP[kind]))) };
}

export const planFile = (kind, file, known, options) =>
  planImport(kind, JSON.parse(file), JSON.parse(known), { ...options, newId: randomUUID });
