import { badField, barcodeKey, itemTitle, notFound, productCode } from '@twinlatch/rules';
import { recordEvent } from '../models/audit.js';
import { deleteBarcode, findBarcodeOwner, findItem, insertBarcodes, updateBarcode } from '../models/items.js';
import { inTransaction } from './inTransaction.js';

async function freeCode(db, item, barcode) {
  const code = productCode(barcode);
  const owner = await findBarcodeOwner(db, code);
  if (!owner || owner.id === item.id) return code;
  throw badField('barcode', 'barcode_taken', `That barcode already belongs to ${itemTitle(owner)}.`, {
    status: 409,
  });
}

/** An item's `barcode` is the first of its barcodes. An empty one removes it. */
export async function setMainBarcode(db, item, barcode) {
  const [main] = item.barcodes;
  const code = barcode && (await freeCode(db, item, barcode));
  if (code && main) await updateBarcode(db, { ...main, barcode: code });
  else if (code) await insertBarcodes(db, [{ item_id: item.id, barcode: code }]);
  else if (main) await deleteBarcode(db, item.id, main.id);
}

/** Links a barcode to an item, or sets the pack size of one that it has. */
export const linkBarcode = (ctx, itemId, request) =>
  inTransaction(ctx, async (tx) => {
    const item = await findItem(tx.db, itemId);
    if (!item) throw notFound('item');
    const barcode = await freeCode(tx.db, item, request.barcode);
    const known = item.barcodes.find(({ key }) => key === barcodeKey(barcode));
    const link = { barcode, pack_size: request.pack_size ?? known?.pack_size ?? 1 };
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
