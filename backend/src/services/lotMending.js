import { checkIncomingLot, conflict, storedLotKey } from '@twinlatch/rules';
import { recordEvent } from '../models/audit.js';
import { findWardsWithLot } from '../models/holds.js';
import { findItem, lockItems } from '../models/items.js';
import { ensureLots, findStockLot, isLotInUse, repointWardStock, updateLot } from '../models/lots.js';
import { inTransaction } from './inTransaction.js';

/**
 * Mends a mistyped lot number or expiry. An expiry belongs to the lot, so it changes everywhere.
 * A number changes on this ward only, since another ward may really hold the lot that was typed.
 */
export const mendLot = (ctx, stockLotId, request) =>
  inTransaction(ctx, async (tx) => {
    const { db, wardId } = tx;
    const { item_id: itemId } = await findStockLot(db, stockLotId);
    await lockItems(db, [itemId]);
    const before = await findStockLot(db, stockLotId);
    const mended = { lot: request.lot?.trim() ?? before.lot, expiry: request.expiry ?? before.expiry };
    if (mended.lot === before.lot && mended.expiry === before.expiry)
      throw conflict('nothing_to_mend', 'That is the lot number and expiry that are on record already.');

    const [target] = await ensureLots(db, [{ ...mended, item_id: itemId, key: storedLotKey(mended) }]);
    if (target.id !== before.lot_id) {
      if (before.held)
        throw conflict('lot_held', 'This lot is on hold. Lift the hold before changing its number.');
      if (await isLotInUse(db, target.id)) checkIncomingLot(await findItem(db, itemId), mended, target);
      await repointWardStock(db, wardId, before.lot_id, target.id);
    }
    await updateLot(db, { ...mended, id: target.id });

    const details = {
      item_id: itemId,
      from: { lot: before.lot, expiry: before.expiry },
      to: mended,
      reason: request.reason,
    };
    const wardIds = target.id === before.lot_id ? await findWardsWithLot(db, target.id) : [wardId];
    await recordEvent(tx, 'lot.mended', { subjectId: target.id, details, wardIds });
    return findStockLot(db, stockLotId);
  });
