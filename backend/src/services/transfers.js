import { notFound, planTransfer } from '@twinlatch/rules';
import { lockShelves, post, shelveLots } from '../ledger/index.js';
import { findEmptyReportedLots, findStockLots } from '../models/lots.js';
import { runOperation } from './operations.js';
import { getOperation } from './transactions.js';

/** Both ends of every line are locked in one statement, so opposite transfers take turns. */
async function lockMoves(op, lines) {
  const lots = await findStockLots(
    op.db,
    lines.map((line) => line.stock_lot_id),
  );
  const sources = new Map(lots.map((lot) => [lot.id, lot.compartment_id]));
  if (!lines.every((line) => sources.has(line.stock_lot_id))) throw notFound('lot');

  const ends = await lockShelves(
    op,
    lines.flatMap((line) => [sources.get(line.stock_lot_id), line.to_compartment_id]),
  );
  return lines.map((line, index) => ({ ...line, from: ends[2 * index], to: ends[2 * index + 1] }));
}

/** A report also blocks packs that arrive after its lot was emptied, so the plan must see those lots. */
async function addEmptyReportedLots(db, moves) {
  const reportedLots = await findEmptyReportedLots(
    db,
    moves.map(({ to }) => to.id),
  );
  return moves.map(({ to, ...move }) => {
    const lots = [...to.lots, ...reportedLots.filter((lot) => lot.compartment_id === to.id)];
    return { ...move, to: { ...to, lots } };
  });
}

async function transfer(op, { lines, reason }) {
  const locked = await lockMoves(op, lines);
  const moves = planTransfer(await addEmptyReportedLots(op.db, locked), locked[0].from.today);
  const arrivedIds = await shelveLots(
    op,
    moves.map(({ to, lot }) => ({ shelf: to, lot: lot.lot, expiry: lot.expiry })),
  );
  await post(
    op,
    moves.flatMap(({ lot, quantity }, index) => [
      { type: 'transfer', stock_lot_id: lot.id, quantity, delta: -quantity, reason },
      { type: 'transfer', stock_lot_id: arrivedIds[index], quantity, delta: quantity, reason },
    ]),
  );
}

export const transferStock = (ctx, request) =>
  runOperation(ctx, request, { work: (op) => transfer(op, request), answer: getOperation });
