import { badField } from '../refusal.js';
import { compartmentIdIn } from './ownCodes.js';
import { readScan } from './readScan.js';

/** Of a whole pack's code only the product's number is kept: its lot and serial differ from pack to pack. */
export function productCode(barcode) {
  const read = readScan(barcode.trim());
  if (read.gtin) return /^\d{8,14}$/.test(barcode.trim()) ? barcode.trim() : read.gtin;
  if (read.text && !compartmentIdIn(read.text)) return read.text;
  throw badField(
    'barcode',
    'bad_barcode',
    `That is not a product's barcode${read.error ? ` (${read.error})` : ''}.`,
  );
}
