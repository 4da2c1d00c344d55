import { formatAmount, sumBy } from '../amounts.js';
import { getBalance, getLotBlocks, getLotQuantity, selectCodes } from '../model.js';
import { getOutgoingSigning, pickTimingFields } from './choices.js';

/** Returns a line for each of `lots` that is needed, in order, to reach `quantity` and `dose`. */
function drawLines(history, lots, { quantity, dose, content }) {
  const lines = [];
  for (const lot of lots) {
    const taken = Math.min(getLotQuantity(history, lot.id), quantity + sumBy(lines, (line) => line.delta));
    const amount = Math.min(taken * content, dose - sumBy(lines, (line) => line.amount));
    if (taken) lines.push({ where: { type: 'dispense', stock_lot_id: lot.id }, delta: -taken, amount });
  }
  return lines;
}

function predictDispense(history, { compartment, body, dose, scannedLot }) {
  const { content } = compartment.item;
  const { quantity } = body;
  const stockedLots = compartment.lots.filter((lot) => getLotQuantity(history, lot.id) > 0);
  const usableLots = stockedLots.filter((lot) => getLotBlocks(history, lot).length === 0);
  if (scannedLot && !stockedLots.includes(scannedLot)) return { refusals: ['lot_not_stocked'] };
  if (scannedLot && !usableLots.includes(scannedLot)) return { refusals: getLotBlocks(history, scannedLot) };
  if (stockedLots.length && !usableLots.length)
    return { refusals: getLotBlocks(history, stockedLots.at(-1)) };

  const startIndex = scannedLot ? usableLots.indexOf(scannedLot) : 0;
  const earlierLots = usableLots.slice(0, startIndex);
  const sourceLots = [...usableLots.slice(startIndex), ...(body.skip_reason ? [] : earlierLots)];
  const rest = quantity * content - dose;
  const lines = drawLines(history, sourceLots, { quantity, dose, content });
  if (body.waste_rest && rest > 0) lines.push({ where: { type: 'waste' }, delta: 0, amount: rest });
  return {
    refusals: selectCodes({
      insufficient_stock: sumBy(sourceLots, (lot) => getLotQuantity(history, lot.id)) < quantity,
      earlier_lot_first: earlierLots.length && !body.skip_reason && !body.queued && !body.late,
      dose_too_large: rest < 0,
    }),
    lines,
    rowFields: { patient_id: body.patient_id },
    skippedLotIds: body.skip_reason ? earlierLots.map(({ id }) => id) : [],
  };
}

export function generateDispense({ random, ward, history, compartment }) {
  const { item } = compartment;
  const quantity = random.between(1, 4);
  const isPartDose = item.dose_per_unit !== null && random.chance(0.6);
  // In tenths of a unit's content. The largest value exceeds what is taken out.
  const dose = (item.content / 10) * (isPartDose ? random.between(1, quantity * 10 + 1) : quantity * 10);
  const scannedLot = random.chance(0.25) ? random.pick(compartment.lots) : null;
  const body = {
    type: 'dispense',
    compartment_id: compartment.id,
    patient_id: item.kind === 'consumable' ? null : random.pick(ward.patients).id,
    quantity,
    lot: scannedLot?.lot,
    ...pickTimingFields(random),
  };
  if (isPartDose) Object.assign(body, { dose: formatAmount(dose), waste_rest: random.chance(0.3) });
  if (scannedLot && random.chance(0.25)) body.skip_reason = random.pick(['missing', 'damaged']);
  if (item.restricted && random.chance(0.15)) body.counted = getBalance(history, compartment);
  return {
    path: '/transactions',
    body,
    signing: body.late ? 'first' : getOutgoingSigning(item),
    predict: (current) => predictDispense(current, { compartment, body, dose, scannedLot }),
  };
}
