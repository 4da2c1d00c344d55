import { isLot } from '../lots.js';
import { codeKey } from '../patients.js';
import { compartmentIdIn } from './ownCodes.js';
import { barcodeKey, otherReadings, readScan } from './readScan.js';

/** What a code looks like: compartment, iv_label, wristband (GS1's kind), pack, unreadable or other. */
export function codeKind(scanned) {
  const read = readScan(scanned);
  if (read.error) return 'unreadable';
  if (read.gsrn) return 'wristband';
  if (!read.text) return 'pack';
  if (compartmentIdIn(read.text)) return 'compartment';
  return /^IV-/i.test(read.text.trim()) ? 'iv_label' : 'other';
}

/** The wristband codes that a scan could stand for. Its raw text comes first, since a numeric MRN can look like an EAN-8. */
export function wristbandCodes(scanned) {
  const raw = scanned.trim();
  const codes = [raw, raw.replace(/^\][A-Za-z]\w/, ''), readScan(scanned).gsrn];
  return [...new Set(codes.filter((code) => code && /^[ -~\u00a0-\u2027]{1,200}$/.test(code)).map(codeKey))];
}

export function matchWristband(scanned, patients) {
  const wearerOf = (code) => patients.find((patient) => codeKey(patient.wristband_code) === code);
  return wristbandCodes(scanned).map(wearerOf).find(Boolean);
}

/**
 * Reads a pack against `things` that each have `barcodes` (items or compartments). Gives what `readScan` does,
 * with the `matches` and the barcode's `packSize`. `secondCode` marks the half of a two-code pack that names no product.
 */
export function matchPack(scanned, things, { today } = {}) {
  const read = readScan(scanned, { today });
  const key = read.gtin || read.text ? barcodeKey(scanned) : null;
  const linkIn = (thing) => thing.barcodes.find((barcode) => barcode.key === key);
  const matches = things.filter(linkIn);
  return {
    ...read,
    matches,
    packSize: matches[0] && linkIn(matches[0]).pack_size,
    secondCode: !key && Boolean(read.lot || read.expiry),
  };
}

/** As `matchPack`, for a pack from the shelf. If a scanner dropped the separators, the reading whose lot is stocked is the true one. */
export function matchStockedPack(scanned, compartments, today) {
  const plain = matchPack(scanned, compartments, { today });
  const isStocked = ({ lot, matches }) =>
    lot && matches.some(({ lots }) => lots.some((stocked) => isLot(stocked, lot)));
  if (isStocked(plain)) return plain;
  const others = otherReadings(scanned, { today })
    .map((read) => ({ ...matchPack(read.gtin, compartments), ...read }))
    .filter(isStocked);
  return others.find((read) => read.expiry) ?? others[0] ?? plain;
}
