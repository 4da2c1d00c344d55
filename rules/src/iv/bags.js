// A bag here is as the API gives it, with its `base`, `additives` and `patient`.
import { formatDose } from '../amounts.js';
import { HOUR, MINUTE } from '../calendar.js';
import { hasDose, sum } from '../doses.js';
import { itemTitle } from '../items.js';
import { totalQuantity } from '../lots.js';
import { badField } from '../refusal.js';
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
function baseTitle(item) {
  const volume = VOLUME.test(itemTitle(item)) ? null : baseVolume(item);
  return volume ? `${itemTitle(item)}, ${formatDose(volume, 'mL')}` : itemTitle(item);
}

/**
 * A bag's contents as they are said: `{ base, additives }`, each with its `title` and its `parts`, one for each lot.
 * A drug is named once with its whole dose, and without its stock strength, which could be read as the dose.
 */
export function recipeOf(bag) {
  const drugs = new Map();
  for (const part of bag.additives) {
    const key = part.item.id + part.unit;
    drugs.set(key, [...(drugs.get(key) ?? []), part]);
  }
  const additives = [...drugs.values()].map((parts) => {
    const [{ item, unit }] = parts;
    const dose = sum(parts.map((part) => part.dose)).toFixed();
    return {
      item,
      dose,
      unit,
      quantity: totalQuantity(parts),
      parts,
      title: `${item.name} ${formatDose(dose, unit)}`,
    };
  });
  const { item, quantity } = bag.base;
  return { base: { item, quantity, parts: [bag.base], title: baseTitle(item) }, additives };
}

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
