import { formatAmount } from '../amounts.js';
import { getAmountOutsideBags } from '../bagModel.js';
import { getLotQuantity, getWithdrawalRefusals, isHeld, selectCodes } from '../model.js';
import { getOutgoingSigning, pickRecent } from './choices.js';

const BAG_LIFETIME_MS = 12 * 3_600_000;
const ADDITIVE_UNITS = ['ampoule', 'vial'];

function pickLikelyStockedLot({ random, history }, { lots }) {
  const stocked = lots.filter((lot) => !lot.isExpired && getLotQuantity(history, lot.id) > 0);
  return random.pick(stocked.length && random.chance(0.9) ? stocked : lots);
}

function pickSingleLotDispense({ random, history }, compartment) {
  const rows = history.rows.filter((row) => row.type === 'dispense' && row.compartment === compartment);
  const isOnlyRow = (row) => !rows.some((other) => other !== row && other.dispense_id === row.dispense_id);
  return pickRecent(random, rows.filter(isOnlyRow));
}

function pickBase(context) {
  const compartment = context.ward.compartments.find(({ item }) => item.kind === 'iv_base');
  const { item } = compartment;
  return { item, lot: pickLikelyStockedLot(context, compartment), amount: item.content };
}

/** Picks an additive from stock, or one that is linked to an earlier dispense. */
function pickAdditive(context) {
  const { random, ward } = context;
  const compartment = random.pick(ward.compartments.filter(({ item }) => ADDITIVE_UNITS.includes(item.unit)));
  const { item } = compartment;
  const dispense = random.chance(0.4) && pickSingleLotDispense(context, compartment);
  const amount = (item.content / 10) * random.between(1, dispense ? 10 : 20);
  if (!dispense)
    return { item, amount, lot: pickLikelyStockedLot(context, compartment), wastesRest: random.chance(0.5) };
  const lot = compartment.lots.find(({ id }) => id === dispense.stock_lot_id);
  return { item, amount, lot, linkedDispenseId: dispense.dispense_id, patientId: dispense.patient_id };
}

function predictIngredient(history, { item, lot, amount, wastesRest, linkedDispenseId }) {
  if (linkedDispenseId) {
    const refusals = selectCodes({
      lot_expired: lot.isExpired,
      lot_held: isHeld(history, lot),
      more_than_dispensed: amount > getAmountOutsideBags(history, linkedDispenseId),
    });
    return { refusals, lines: [] };
  }
  const quantity = Math.ceil(amount / item.content);
  const wastedAmount = wastesRest ? quantity * item.content - amount : 0;
  return {
    refusals: getWithdrawalRefusals(history, lot, quantity),
    lines: [
      { where: { type: 'dispense', stock_lot_id: lot.id }, delta: -quantity, amount },
      { where: { type: 'waste', stock_lot_id: lot.id }, delta: 0, amount: wastedAmount },
    ],
  };
}

export function generateBagRegistration(context) {
  const { random, ward } = context;
  const ingredients = [pickBase(context), pickAdditive(context)];
  const [base, additive] = ingredients;
  const patient = ward.patients.find(({ id }) => id === additive.patientId) ?? random.pick(ward.patients);
  return {
    path: '/iv',
    body: {
      patient_id: patient.id,
      base_lot_id: base.lot.id,
      additives: [
        {
          item_id: additive.item.id,
          stock_lot_id: additive.lot.id,
          lot: additive.lot.lot,
          dose: formatAmount(additive.amount),
          unit: additive.item.dose_unit,
          waste_rest: additive.wastesRest,
          dispense_id: additive.linkedDispenseId,
        },
      ],
      prepared_at: new Date().toISOString(),
      expires_at: new Date(Date.now() + BAG_LIFETIME_MS).toISOString(),
    },
    signing: additive.linkedDispenseId ? 'optional' : getOutgoingSigning(additive.item),
    patient,
    ingredients,
    predict(history) {
      const verdicts = ingredients.map((ingredient) => predictIngredient(history, ingredient));
      return {
        refusals: verdicts.flatMap((verdict) => verdict.refusals),
        lines: verdicts.flatMap((verdict) => verdict.lines),
        rowFields: { patient_id: patient.id },
      };
    },
  };
}
