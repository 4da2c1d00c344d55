import { attempt, checkIncomingLot, needsLot, storedLotKey } from '@twinlatch/rules';
import { ensureLots, ensureStockLots, isLotInUse, lockLot, updateLot } from '../models/lots.js';

const identity = (lot) => lot.item_id + lot.key;

async function agreeOnExpiry(db, incoming, known) {
  const { refusal } = attempt(() => checkIncomingLot(incoming.item, incoming, known));
  if (!refusal) return;
  await lockLot(db, known.id);
  // A medicine's lot has no date only if a refused offline dispense was the first to name it.
  const undated = !known.expiry && needsLot(incoming.item);
  if (!undated && (await isLotInUse(db, known.id))) throw refusal;
  // Otherwise every entry with the other date was reversed, so that date was the mistake.
  known.expiry = incoming.expiry;
  await updateLot(db, known);
}

/**
 * Makes room on locked shelves for stock that is about to come in. Takes `{ shelf, lot, expiry }`s and
 * gives the `stock_lot_id` to post each to. A lot on record with another expiry is refused.
 */
export async function shelveLots(op, arrivals) {
  const incoming = arrivals.map(({ shelf, lot, expiry }) => {
    const label = { lot: lot?.trim() || null, expiry: expiry ?? null };
    return { key: storedLotKey(label), item_id: shelf.item_id, item: shelf.item, ...label };
  });
  const wanted = new Map();
  for (const lot of incoming) {
    checkIncomingLot(lot.item, lot, wanted.get(identity(lot)));
    if (!wanted.has(identity(lot))) wanted.set(identity(lot), lot);
  }

  const found = await ensureLots(
    op.db,
    [...wanted.values()].map(({ item: _item, ...lot }) => lot),
  );
  const lots = new Map(found.map((lot) => [identity(lot), lot]));
  for (const [key, lot] of wanted) await agreeOnExpiry(op.db, lot, lots.get(key));

  const placed = arrivals.map(({ shelf }, index) => ({ shelf, lot: lots.get(identity(incoming[index])) }));
  const shares = await ensureStockLots(
    op.db,
    placed.map(({ shelf, lot }) => ({ compartment_id: shelf.id, ward_id: shelf.ward_id, lot_id: lot.id })),
  );
  const ids = new Map(shares.map((share) => [share.compartment_id + share.lot_id, share.id]));
  return placed.map(({ shelf, lot }) => ids.get(shelf.id + lot.id));
}
