import { badField, barcodeKey, itemTitle, notFound, productCode } from '@twinlatch/rules';
import { recordEvent } from '../models/audit.js';
import { deleteBarcode, findBarcodeOwner, findItem, insertBarcodes, updateBarcode } from '../models/items.js';
import { inTransaction } from './inTransaction.js';

async function freeCode(db, item, barcode, field = 'barcode') {
  const code = productCode(barcode);
  const owner = await findBarcodeOwner(db, code);
  if (!owner || owner.id === item.id) return code;
  throw badField(field, 'barcode_taken', `That barcode already belongs to ${itemTitle(owner)}.`, {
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

async function link(tx, item, request, field) {
  const barcode = await freeCode(tx.db, item, request.barcode, field);
  const known = item.barcodes.find(({ key }) => key === barcodeKey(barcode));
  const details = { barcode, pack_size: request.pack_size ?? known?.pack_size ?? 1 };
  if (known?.pack_size === details.pack_size) return;
  if (known) await updateBarcode(tx.db, { ...known, pack_size: details.pack_size });
  else await insertBarcodes(tx.db, [{ ...details, item_id: item.id }]);
  await recordEvent(tx, 'item.barcode_linked', { subjectId: item.id, details });
}

/** Makes `wanted` the whole list of an item's barcodes. */
export async function setBarcodes(tx, item, wanted) {
  const byKey = new Map(wanted.map((request) => [barcodeKey(request.barcode), request]));
  for (const { id } of item.barcodes.filter(({ key }) => !byKey.has(key))) {
    const details = await deleteBarcode(tx.db, item.id, id);
    await recordEvent(tx, 'item.barcode_removed', { subjectId: item.id, details });
  }
  for (const request of byKey.values()) await link(tx, item, request, 'barcodes');
}

/** Links a barcode to an item, or sets the pack size of one that it has. */
export const linkBarcode = (ctx, itemId, request) =>
  inTransaction(ctx, async (tx) => {
    const item = await findItem(tx.db, itemId);
    if (!item) throw notFound('item');
    await link(tx, item, request);
    return findItem(tx.db, itemId);
  });
