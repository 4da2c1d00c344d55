import { badField, barcodeKey, notFound, readScan } from '@twinlatch/rules';
import { recordEvent } from '../models/audit.js';
import { deleteBarcode, findItem, insertBarcodes, updateBarcode } from '../models/items.js';
import { inTransaction } from './inTransaction.js';

/** Of a whole pack's code only the product's number is kept: its lot and serial differ from pack to pack. */
function productCode(barcode) {
  const read = readScan(barcode.trim());
  if (read.gtin) return /^\d{8,14}$/.test(barcode.trim()) ? barcode.trim() : read.gtin;
  if (read.text) return read.text;
  throw badField(
    'barcode',
    'bad_barcode',
    `That is not a product's barcode${read.error ? ` (${read.error})` : ''}.`,
  );
}

/** An item's `barcode` is the first of its barcodes. An empty one removes it. */
export async function setMainBarcode(db, item, barcode) {
  const [main] = item.barcodes;
  if (barcode && main) await updateBarcode(db, { ...main, barcode: productCode(barcode) });
  else if (barcode) await insertBarcodes(db, [{ item_id: item.id, barcode: productCode(barcode) }]);
  else if (main) await deleteBarcode(db, item.id, main.id);
}

/** Links a barcode to an item, or sets the pack size of one that it has. */
export const linkBarcode = (ctx, itemId, request) =>
  inTransaction(ctx, async (tx) => {
    const item = await findItem(tx.db, itemId);
    if (!item) throw notFound('item');
    const link = { barcode: productCode(request.barcode), pack_size: request.pack_size ?? 1 };
    const known = item.barcodes.find(({ key }) => key === barcodeKey(link.barcode));
    if (known) await updateBarcode(tx.db, { ...known, pack_size: link.pack_size });
    else await insertBarcodes(tx.db, [{ ...link, item_id: itemId }]);
    await recordEvent(tx, 'item.barcode_linked', { subjectId: itemId, details: link });
    return findItem(tx.db, itemId);
  });

export const unlinkBarcode = (ctx, itemId, barcodeId) =>
  inTransaction(ctx, async (tx) => {
    const removed = await deleteBarcode(tx.db, itemId, barcodeId);
    if (!removed) throw notFound('barcode');
    await recordEvent(tx, 'item.barcode_removed', { subjectId: itemId, details: removed });
    return findItem(tx.db, itemId);
  });
