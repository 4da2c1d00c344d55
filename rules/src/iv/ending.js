import Big from 'big.js';
import { decimal } from '../amounts.js';
import { sum } from '../doses.js';
import { badField, conflict } from '../refusal.js';
import { formatAccounted } from '../unused.js';
import { ingredientsOf, recipeOf, timeAfter } from './bags.js';
import { planIngredientWaste, shareLeft } from './contents.js';

const NOT_NOW = {
  prepared: 'This bag has not been started.',
  running: 'This bag is running. Stop it first.',
  completed: 'This bag has already been stopped.',
  discarded: 'This bag has already been discarded.',
};
const wrongStatus = ({ status }) => conflict(`bag_${status}`, NOT_NOW[status]);

/** Nothing blocks a stop. Unless a restricted bag is said to have `emptied`, its rest is then due as waste. */
export function planStop(bag, { emptied }, at) {
  if (bag.status !== 'running') throw wrongStatus(bag);
  const stoppedAt = timeAfter(at, bag.started_at, 'started');
  const rest = emptied ? 'none' : 'due';
  return {
    status: 'completed',
    stopped_at: stoppedAt,
    ended_at: stoppedAt,
    rest: bag.restricted ? rest : null,
  };
}

export function checkVolumeLeft({ left_ml: left, volume_ml: volume }) {
  if (!left) throw badField('left_ml', 'volume_required', 'Enter how much is left in the bag.');
  if (!volume) throw badField('volume_ml', 'volume_required', 'Enter how much the full bag held.');
  if (new Big(left).gt(volume))
    throw badField('left_ml', 'more_than_full', 'That is more than the full bag held.');
}

/** The restricted drugs in what is left of a bag: "Morphine 4.8 mg". */
export const restrictedLeft = (bag, volumes) =>
  ingredientsOf(recipeOf(bag)).flatMap(({ item, parts }) => {
    const amount = sum(parts.map((part) => shareLeft(part.amount, volumes)));
    return parts[0].restricted ? `${item.name} ${formatAccounted(amount, item)}` : [];
  });

function wasteOf(ingredients, dispenses, amountWasted) {
  const lines = [];
  for (const ingredient of ingredients) {
    const { dispense_id: id, restricted } = ingredient;
    const planned = planIngredientWaste(dispenses.get(id), ingredient, amountWasted(ingredient.amount));
    lines.push(...planned.map((line) => ({ ...line, dispense_id: id, restricted })));
  }
  return lines;
}

/**
 * Plans throwing away a bag that was never hung, or what is left of a restricted one that was stopped.
 * Gives the `event` for its timeline, its `changes`, and ledger `lines` against its `dispenses`.
 */
export function planDiscard(bag, request, { dispenses, now }) {
  if (bag.status === 'prepared') {
    const lines = wasteOf(ingredientsOf(bag), dispenses, (amount) => amount);
    return { event: 'discarded', changes: { status: 'discarded', ended_at: now }, volumes: {}, lines };
  }
  if (bag.status !== 'completed' || !bag.restricted) throw wrongStatus(bag);
  if (bag.rest === 'wasted') throw conflict('rest_wasted', 'What was left of this bag is already on record.');

  checkVolumeLeft(request);
  const volumes = { left_ml: decimal(request.left_ml), volume_ml: decimal(request.volume_ml) };
  const restricted = ingredientsOf(bag).filter((ingredient) => ingredient.restricted);
  const lines = wasteOf(restricted, dispenses, (amount) => shareLeft(amount, volumes));
  return { event: 'wasted', changes: { rest: 'wasted' }, volumes, lines };
}

/** What becomes of a bag when its registration or its discard (`operationId`) is reversed in the ledger. */
export function planBagReversal(bag, operationId, now) {
  if (operationId !== bag.id) {
    const changes = bag.started_at ? { rest: 'due' } : { status: 'prepared', ended_at: null };
    return { event: 'restored', changes };
  }
  if (bag.started_at)
    throw conflict('bag_started', 'This bag has been hung, so what went into it cannot be reversed.');
  return { event: 'cancelled', changes: { status: 'discarded', cancelled: true, ended_at: now } };
}
