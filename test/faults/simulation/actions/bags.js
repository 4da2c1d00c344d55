import { formatAmount } from '../amounts.js';
import {
  findEvents,
  findEventsOn,
  getLotQuantity,
  getWithdrawalRefusals,
  hasEvent,
  isHeld,
  isReversed,
  selectCodes,
} from '../model.js';
import { getOutgoingSigning, pickRecent } from './choices.js';

const BAG_LIFETIME_MS = 12 * 3_600_000;
const LEFTOVER_VOLUMES = { left_ml: '25', volume_ml: '100' };
const LEFTOVER_FRACTION = LEFTOVER_VOLUMES.left_ml / LEFTOVER_VOLUMES.volume_ml;

const hasEffectiveDiscard = (history, bag) =>
  findEventsOn(history, bag.id, 'discardBag').some((discard) => !isReversed(history, discard.id));

export function getBagStatus(history, bag) {
  if (hasEvent(history, bag.id, 'stopBag')) return 'completed';
  if (hasEvent(history, bag.id, 'startBag')) return 'running';
  return isReversed(history, bag.id) || hasEffectiveDiscard(history, bag) ? 'discarded' : 'prepared';
}

/** Picks a bag, usually one whose status is in `preferredStatuses`. */
function pickBag({ random, history }, ...preferredStatuses) {
  const bags = findEvents(history, 'registerBag');
  const preferred = bags.filter((bag) => preferredStatuses.includes(getBagStatus(history, bag)));
  return pickRecent(random, random.chance(0.8) ? preferred : bags);
}

function pickLikelyStockedLot({ random, history }, { lots }) {
  const stocked = lots.filter((lot) => !lot.isExpired && getLotQuantity(history, lot.id) > 0);
  return random.pick(stocked.length && random.chance(0.9) ? stocked : lots);
}

export function generateBagRegistration(context) {
  const { random, ward } = context;
  const base = ward.compartments.find(({ item }) => item.kind === 'iv_base');
  const additive = random.pick(
    ward.compartments.filter(({ item }) => ['ampoule', 'vial'].includes(item.unit)),
  );
  const [baseLot, additiveLot] = [base, additive].map((source) => pickLikelyStockedLot(context, source));
  const { item } = additive;
  const dose = (item.content / 10) * random.between(1, 20);
  const quantity = Math.ceil(dose / item.content);
  const wastedAmount = random.chance(0.5) ? quantity * item.content - dose : 0;
  const patient = random.pick(ward.patients);
  return {
    path: '/iv',
    body: {
      patient_id: patient.id,
      base_lot_id: baseLot.id,
      additives: [
        {
          item_id: item.id,
          stock_lot_id: additiveLot.id,
          lot: additiveLot.lot,
          dose: formatAmount(dose),
          unit: item.dose_unit,
          waste_rest: wastedAmount > 0,
        },
      ],
      prepared_at: new Date().toISOString(),
      expires_at: new Date(Date.now() + BAG_LIFETIME_MS).toISOString(),
    },
    signing: getOutgoingSigning(item),
    recipe: { patient, baseLot, additiveLot, item, dose, baseAmount: base.item.content },
    predict: (history) => ({
      refusals: [
        ...getWithdrawalRefusals(history, baseLot, 1),
        ...getWithdrawalRefusals(history, additiveLot, quantity),
      ],
      lines: [
        { where: { type: 'dispense', stock_lot_id: baseLot.id }, delta: -1 },
        { where: { type: 'dispense', stock_lot_id: additiveLot.id }, delta: -quantity, amount: dose },
        { where: { type: 'waste', stock_lot_id: additiveLot.id }, delta: 0, amount: wastedAmount },
      ],
      rowFields: { patient_id: patient.id },
    }),
  };
}

export function generateBagStart(context) {
  const { random, ward } = context;
  const bag = pickBag(context, 'prepared');
  if (!bag) return null;
  const { patient, baseLot, additiveLot } = bag.recipe;
  const wearer = random.chance(0.7) ? patient : random.pick(ward.patients);
  return {
    path: `/iv/${bag.id}/administer`,
    body: { action: 'start', label_code: bag.data.label_code, wristband_code: wearer.wristband_code },
    targetId: bag.id,
    predict: (history) => ({
      refusals: selectCodes({
        wrong_patient: wearer !== patient,
        lot_held: isHeld(history, baseLot) || isHeld(history, additiveLot),
        bag_used: hasEvent(history, bag.id, 'startBag'),
        bag_discarded: getBagStatus(history, bag) === 'discarded',
      }),
    }),
  };
}

export function generateBagStop(context) {
  const bag = pickBag(context, 'running');
  if (!bag) return null;
  return {
    path: `/iv/${bag.id}/administer`,
    body: { action: 'stop', emptied: context.random.chance(0.3) },
    targetId: bag.id,
    predict(history) {
      const status = getBagStatus(history, bag);
      return { refusals: status === 'running' ? [] : [`bag_${status}`] };
    },
  };
}

function predictDiscard(history, bag) {
  const { baseLot, additiveLot, item, dose, baseAmount } = bag.recipe;
  const createLine = (lot, amount) => ({ where: { type: 'waste', stock_lot_id: lot.id }, delta: 0, amount });
  const status = getBagStatus(history, bag);
  if (status === 'prepared')
    return { refusals: [], lines: [createLine(baseLot, baseAmount), createLine(additiveLot, dose)] };
  if (status !== 'completed' || !item.restricted) return { refusals: [`bag_${status}`] };
  return {
    refusals: selectCodes({ rest_wasted: hasEffectiveDiscard(history, bag) }),
    lines: [createLine(additiveLot, dose * LEFTOVER_FRACTION)],
  };
}

export function generateBagDiscard(context) {
  const bag = pickBag(context, 'prepared', 'completed');
  if (!bag) return null;
  return {
    path: `/iv/${bag.id}/discard`,
    body: LEFTOVER_VOLUMES,
    targetId: bag.id,
    signing: getOutgoingSigning(bag.recipe.item),
    predict: (history) => predictDiscard(history, bag),
  };
}
