import { makeDay } from '@twinlatch/rules';
import { checkDigit } from '../../rules/src/scan/identifiers.js';
import { readTable, words } from './tables.js';

/** GS1 keeps the prefix 952 for examples, so no real product has one of these. */
export function inventedGtin(number) {
  const body = `9521234${String(number).padStart(5, '0')}`;
  return body + checkDigit(body);
}

const CODED_SINGLY = ['ampoule', 'vial', 'bag'];

/** Batch 0 is the opening stock. Each later one has a higher number, and expires later. */
function batchOf(row, index, batch, day) {
  if (!row.lot) return { lot: null, expiry: null };
  const [year, month] = day(420 + ((index * 97) % 400) + batch * 62).split('-');
  return {
    lot: row.lot.replace(/\d+$/, (digits) =>
      String(Number(digits) + batch * 37).padStart(digits.length, '0'),
    ),
    expiry: makeDay(Number(year), Number(month)),
  };
}

/** Gives the items by key, each with its `usual` quantity, usual `doses`, `packSize` and `batch(n)`. */
export async function createCatalog(pharmacist, day) {
  const items = {};
  for (const [index, row] of readTable('items').entries()) {
    const { key, name, strength, form, kind, unit } = row;
    const packSize = Number(row.pack_size);
    const { id } = await pharmacist.post('/items', {
      name,
      strength,
      form,
      kind,
      unit,
      restricted: Boolean(row.restricted),
      dose_per_unit: row.dose_per_unit || null,
      dose_unit: row.dose_unit || null,
      unit_cost: row.unit_cost || null,
      barcode: CODED_SINGLY.includes(unit) ? inventedGtin(70001 + index) : null,
    });
    const box = { barcode: inventedGtin(60001 + index), pack_size: packSize };
    items[key] = {
      ...(await pharmacist.post(`/items/${id}/barcodes`, box)),
      key,
      packSize,
      usual: Number(row.usual),
      doses: words(row.doses),
      batch: (batch) => batchOf(row, index, batch, day),
    };
  }
  return items;
}
