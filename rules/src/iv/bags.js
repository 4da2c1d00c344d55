// A bag here is as the API gives it, with its `base`, `additives` and `patient`.
import Big from 'big.js';
import { decimal, formatDose } from '../amounts.js';
import { HOUR, MINUTE } from '../calendar.js';
import { hasDose } from '../doses.js';
import { itemTitle } from '../items.js';
import { badField, conflict } from '../refusal.js';
import { planIngredientWaste, shareLeft } from './contents.js';
import { convertDose } from './ingredients.js';
import { latestBagExpiry } from './registration.js';

const EXPIRING_MS = HOUR;
// A typed time has no seconds, and no two clocks quite agree.
const ORDER_SLACK_MS = 5 * MINUTE;

export const ingredientsOf = (bag) => [bag.base, ...bag.additives];

const VOLUME = /(?:^|[^/\d.,])(\d+(?:\.\d+)?) ?(ml|l)\b/i;

/** The millilitres in one unit of a base, where the catalog states them as its content or in its text. */
export function baseVolume(item) {
  const content = hasDose(item) && convertDose(item.dose_per_unit, item.dose_unit, 'mL');
  if (content) return content;
  const match = [item.form, item.strength, item.name].map((text) => VOLUME.exec(text ?? '')).find(Boolean);
  return match ? convertDose(match[1], match[2], 'mL') : null;
}

/** "Sodium chloride 0.9%, 100 mL" */
export function baseTitle(item) {
  const volume = VOLUME.test(itemTitle(item)) ? null : baseVolume(item);
  return volume ? `${itemTitle(item)}, ${formatDose(volume, 'mL')}` : itemTitle(item);
}

/** "Cefuroxime 1.5 g". The stock strength is left out: beside the dose it could be read as one. */
export const additiveTitle = ({ item, dose, unit }) => `${item.name} ${formatDose(dose, unit)}`;

/** A lot's expiry can be mended after the bag was made, so the label's time is not the last word. */
export function bagExpiry(bag) {
  const stated = new Date(bag.expires_at);
  const latest = latestBagExpiry(ingredientsOf(bag), bag.time_zone);
  return latest && latest < stated ? latest : stated;
}

export const isOpenBag = (bag) => bag.status === 'prepared' || bag.status === 'running';

/** The most pressing thing about a bag: held, expired, expiring, waste_due, or null. */
export function bagAlert(bag, now) {
  if (!isOpenBag(bag)) return bag.rest === 'due' ? 'waste_due' : null;
  if (ingredientsOf(bag).some(({ held }) => held)) return 'held';
  const left = bagExpiry(bag) - now;
  if (left <= 0) return 'expired';
  return left <= EXPIRING_MS ? 'expiring' : null;
}

const ALERT_ORDER = ['held', 'expired', 'waste_due', 'expiring', null];

/** Most urgent first: by alert, what is going into a patient before what is not, then by expiry. */
export function sortBags(bags, now) {
  const rank = (bag) => ALERT_ORDER.indexOf(bagAlert(bag, now)) * 2 + (bag.status === 'running' ? 0 : 1);
  return [...bags].sort((a, b) => rank(a) - rank(b) || bagExpiry(a) - bagExpiry(b));
}

/** A time on a bag's timeline, which cannot come before the step that it follows. */
export function timeAfter(at, earlier, step) {
  const since = new Date(earlier);
  if (since - at > ORDER_SLACK_MS)
    throw badField('occurred_at', 'time_out_of_order', `That is before the bag was ${step}.`);
  return at < since ? since : at;
}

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
