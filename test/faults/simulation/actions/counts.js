import { getBalance, getLotQuantity, hasEvent, selectCodes } from '../model.js';
import { getIncomingSigning, getOutgoingSigning } from './choices.js';

export const pickCountedFigure = ({ random, history }, compartment) =>
  Math.max(0, getBalance(history, compartment) + random.between(-2, 2));

export function generateReport(context) {
  const { compartment } = context;
  return {
    path: '/discrepancies',
    body: {
      compartment_id: compartment.id,
      counted: pickCountedFigure(context, compartment),
      note: 'Looks wrong',
    },
    predict: () => ({ refusals: [] }),
  };
}

export function generateCount(context) {
  const { random, ward, compartment } = context;
  const isHandover = compartment.item.restricted && random.chance(0.3);
  const compartments = isHandover
    ? ward.compartments.filter(({ unitId, item }) => unitId === compartment.unitId && item.restricted)
    : [compartment];
  const lines = compartments.map((counted) => ({
    compartment_id: counted.id,
    counted: pickCountedFigure(context, counted),
  }));
  return {
    path: '/counts',
    body: { unit_id: compartment.unitId, handover: isHandover, lines },
    signing: isHandover ? 'first' : getIncomingSigning(compartment.item),
    predict: () => ({ refusals: [] }),
  };
}

function predictAdjustment(history, { discrepancy, compartment, lot }) {
  const balance = getBalance(history, compartment);
  const { request } = discrepancy.details;
  if (request?.type !== 'dispense')
    return [{ where: { type: 'count_adjust' }, delta: Math.max(discrepancy.outstanding, -balance) }];

  // A refused dispense is recorded in full. Any stock that the ledger lacks for it is adjusted in first.
  const available = getLotQuantity(history, lot.id) > 0 ? balance : 0;
  return [
    { where: { type: 'count_adjust' }, delta: Math.max(0, request.quantity - available) },
    { where: { type: 'dispense', patient_id: request.patient_id }, delta: -request.quantity },
  ];
}

export function generateResolution({ random, ward, openDiscrepancies }) {
  const discrepancy = random.pick(openDiscrepancies);
  if (!discrepancy) return null;
  const compartment = ward.compartments.find(({ id }) => id === discrepancy.compartment_id);
  const lot = random.pick(compartment.lots);
  const adjust = random.chance(0.75);
  return {
    path: `/discrepancies/${discrepancy.id}/resolve`,
    body: { note: 'Checked', adjust, stock_lot_id: lot.id, outstanding: discrepancy.outstanding },
    targetId: discrepancy.id,
    unblockedLotId: discrepancy.kind === 'skipped_lot' ? discrepancy.stock_lot_id : null,
    settledDisputeId: discrepancy.kind === 'disputed' ? discrepancy.operation_id : null,
    isForManagers: true,
    signing: getOutgoingSigning(compartment.item),
    predict: (history) => ({
      refusals: selectCodes({ already_resolved: hasEvent(history, discrepancy.id, 'resolve') }),
      // The model does not track `outstanding`. checkCountConvergence checks its sum at the end.
      toleratedRefusals: ['discrepancy_changed'],
      lines: adjust ? predictAdjustment(history, { discrepancy, compartment, lot }) : [],
      rowFields: { compartment_id: compartment.id },
    }),
  };
}
