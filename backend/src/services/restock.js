import { lockShelf, post, shelveLots } from '../ledger/index.js';

export async function restock(op, { compartment_id: compartmentId, quantity, lot, expiry, reason }) {
  const shelf = await lockShelf(op, compartmentId);
  const [stockLotId] = await shelveLots(op, [{ shelf, lot, expiry }]);
  await post(op, [{ type: 'restock', stock_lot_id: stockLotId, quantity, delta: quantity, reason }]);
}
