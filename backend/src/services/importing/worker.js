// Runs on the file thread. What it hands back is mostly JSON text, which costs the event loop little to hold.
import { randomUUID } from 'node:crypto';
import { planImport, readRecords, storedLotKey } from '@twinlatch/rules';
import { readSpreadsheet } from '../../lib/spreadsheet.js';
import { distinct } from '../../lib/tidy.js';

const SLICE_ROWS = 100;

// Node builds an id from some twenty pieces, which take ten times the memory until they are joined.
const newId = () => randomUUID().normalize();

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

const inSlices = (rows) =>
  Array.from({ length: Math.ceil(rows.length / SLICE_ROWS) }, (_, n) =>
    JSON.stringify(rows.slice(n * SLICE_ROWS, (n + 1) * SLICE_ROWS)),
  );

/** Gives the report, and for a commit each list of writes as slices of JSON text. */
export function planFile(kind, file, known, options) {
  const { report, writes } = planImport(kind, JSON.parse(file), JSON.parse(known), { ...options, newId });
  const lists = options.commit ? Object.entries(writes) : [];
  return { report, writes: Object.fromEntries(lists.map(([name, rows]) => [name, inSlices(rows)])) };
}
