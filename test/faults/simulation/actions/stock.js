import { getLotQuantity, getWithdrawalRefusals, isReportedMissing, selectCodes } from '../model.js';
import { getIncomingSigning, getOutgoingSigning, pickTimingFields } from './choices.js';

export function generateRestock({ random, compartment }) {
  const lot = random.pick(compartment.lots.filter(({ isExpired }) => !isExpired));
  const { expiry } = random.chance(0.95) ? lot : random.pick(compartment.lots);
  const quantity = random.between(1, 6);
  const timing = pickTimingFields(random);
  return {
    path: '/transactions',
    body: { type: 'restock', compartment_id: compartment.id, quantity, lot: lot.lot, expiry, ...timing },
    signing: timing.late ? 'first' : getIncomingSigning(compartment.item),
    predict: () => ({
      refusals: selectCodes({ lot_expiry_conflict: expiry !== lot.expiry }),
      lines: [{ where: { type: 'restock', stock_lot_id: lot.id }, delta: quantity }],
    }),
  };
}

export function generateStockWaste({ random, compartment }) {
  const lot = random.pick(compartment.lots);
  const quantity = random.between(1, 3);
  return {
    path: '/transactions',
    body: { type: 'waste', stock_lot_id: lot.id, quantity, reason: 'Broken' },
    signing: getOutgoingSigning(compartment.item),
    predict: (history) => ({
      refusals: selectCodes({ insufficient_stock: getLotQuantity(history, lot.id) < quantity }),
      lines: [{ where: { type: 'waste', stock_lot_id: lot.id }, delta: -quantity }],
    }),
  };
}

export function generateTransfer({ random, ward, compartment }) {
  const destination = ward.compartments.find(
    (other) => other !== compartment && other.item === compartment.item,
  );
  if (!destination) return null;
  const sourceLot = random.pick(compartment.lots);
  const destinationLot = destination.lots.find(({ lotId }) => lotId === sourceLot.lotId);
  const quantity = random.between(1, 3);
  return {
    path: '/transfers',
    body: {
      ward_id: ward.id,
      lines: [{ stock_lot_id: sourceLot.id, to_compartment_id: destination.id, quantity }],
    },
    signing: getOutgoingSigning(compartment.item),
    predict: (history) => ({
      refusals: [
        ...getWithdrawalRefusals(history, sourceLot, quantity),
        ...selectCodes({ lot_missing: isReportedMissing(history, destinationLot) }),
      ],
      lines: [
        { where: { type: 'transfer', stock_lot_id: sourceLot.id }, delta: -quantity },
        { where: { type: 'transfer', stock_lot_id: destinationLot.id }, delta: quantity },
      ],
    }),
  };
}
