import {
  getAmountOutsideBags,
  getBagStatus,
  getIngredientDispenseId,
  hasEffectiveDiscard,
} from '../bagModel.js';
import { findEvents, hasEvent, isHeld, selectCodes } from '../model.js';
import { getOutgoingSigning, pickRecent } from './choices.js';

const LEFTOVER_VOLUMES = { left_ml: '25', volume_ml: '100' };
const LEFTOVER_FRACTION = LEFTOVER_VOLUMES.left_ml / LEFTOVER_VOLUMES.volume_ml;

/** Picks a bag, usually one whose status is in `preferredStatuses`. */
function pickBag({ random, history }, ...preferredStatuses) {
  const bags = findEvents(history, 'registerBag');
  const preferred = bags.filter((bag) => preferredStatuses.includes(getBagStatus(history, bag)));
  return pickRecent(random, random.chance(0.8) ? preferred : bags);
}

export function generateBagStart(context) {
  const { random, ward } = context;
  const bag = pickBag(context, 'prepared');
  if (!bag) return null;
  const wearer = random.chance(0.7) ? bag.patient : random.pick(ward.patients);
  return {
    path: `/iv/${bag.id}/administer`,
    body: { action: 'start', label_code: bag.data.label_code, wristband_code: wearer.wristband_code },
    targetId: bag.id,
    predict: (history) => ({
      refusals: selectCodes({
        wrong_patient: wearer !== bag.patient,
        lot_held: bag.ingredients.some(({ lot }) => isHeld(history, lot)),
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

function predictWasteLine(history, bag, ingredient, fraction) {
  // What was wasted directly against the dispense is not wasted again.
  const shortfall = Math.max(0, -getAmountOutsideBags(history, getIngredientDispenseId(bag, ingredient)));
  const amount = Math.max(0, ingredient.amount * fraction - shortfall);
  return { where: { type: 'waste', stock_lot_id: ingredient.lot.id }, delta: 0, amount };
}

function predictDiscard(history, bag) {
  const status = getBagStatus(history, bag);
  if (status === 'prepared')
    return {
      refusals: [],
      lines: bag.ingredients.map((ingredient) => predictWasteLine(history, bag, ingredient, 1)),
    };

  const restricted = bag.ingredients.filter(({ item }) => item.restricted);
  if (status !== 'completed' || !restricted.length) return { refusals: [`bag_${status}`] };
  return {
    refusals: selectCodes({ rest_wasted: hasEffectiveDiscard(history, bag) }),
    lines: restricted.map((ingredient) => predictWasteLine(history, bag, ingredient, LEFTOVER_FRACTION)),
  };
}

export function generateBagDiscard(context) {
  const bag = pickBag(context, 'prepared', 'completed');
  if (!bag) return null;
  return {
    path: `/iv/${bag.id}/discard`,
    body: LEFTOVER_VOLUMES,
    targetId: bag.id,
    signing: getOutgoingSigning(...bag.ingredients.map(({ item }) => item)),
    predict: (history) => predictDiscard(history, bag),
  };
}
