import { decimal } from '../amounts.js';
import { formatDay, shiftDay, wardInstant } from '../calendar.js';
import { sortLots } from '../lots.js';
import { checkPatientOnWard } from '../patients.js';
import { attempt, badField } from '../refusal.js';
import { occurrence } from '../timing.js';
import { linkToDispense, takeFromShelf } from './ingredients.js';

/** Runs a rule, and has its refusal name the part of the request that it is about. */
function about(field, rule) {
  const { value, refusal } = attempt(rule);
  if (!refusal) return value;
  throw badField(field, refusal.code, refusal.message, { status: refusal.status, details: refusal.details });
}

/** A request's base and additives in one shape, the base first. */
export const wantedIngredients = (request) => [
  {
    field: 'base_lot_id',
    stock_lot_id: request.base_lot_id,
    dispense_id: request.base_dispense_id,
    counted: request.base_counted,
    quantity: 1,
  },
  ...(request.additives ?? []).map((additive, index) => ({ ...additive, field: `additives[${index}]` })),
];

/** The end of the day on which the first of these lots expires, or null if none does. */
export function latestBagExpiry(lots, timeZone) {
  const expiry = sortLots(lots)[0]?.expiry;
  return expiry ? wardInstant(shiftDay(expiry, 1), '00:00', timeZone) : null;
}

function checkBagTimes({ prepared_at: preparedAt, expires_at: expiresAt }, lots, { now, timeZone }) {
  about('prepared_at', () => occurrence({ occurred_at: preparedAt }, now));
  if (new Date(expiresAt) <= new Date(preparedAt))
    throw badField('expires_at', 'expires_before_prepared', 'The bag must expire after it was prepared.');

  const latest = latestBagExpiry(lots, timeZone);
  if (latest && new Date(expiresAt) > latest) {
    const [{ lot, expiry }] = sortLots(lots);
    const message = `The bag cannot outlast lot ${lot}, which expires on ${formatDay(expiry)}.`;
    throw badField('expires_at', 'outlasts_ingredient', message, { details: { latest } });
  }
}

/**
 * Plans a bag, all or nothing, and gives its ingredients with the ledger `lines` of each. `ward` holds the
 * `patient`, `shelves`, earlier `dispenses` by id (each with its `lots`), `now`, `today` and `timeZone`.
 */
export function planBag(request, ward) {
  checkPatientOnWard(ward.patient, ward.id);
  const ingredients = [];
  for (const wanted of wantedIngredients(request)) {
    const plan = wanted.dispense_id ? linkToDispense : takeFromShelf;
    const { dose, unit, dispense_id: dispenseId, counted } = wanted;
    const asked = {
      dose: dose ? decimal(dose) : null,
      unit: unit?.trim() ?? null,
      dispense_id: dispenseId,
      counted,
    };
    ingredients.push({ ...asked, ...about(wanted.field, () => plan(wanted, ward, ingredients)) });
  }
  checkBagTimes(
    request,
    ingredients.map(({ lot }) => lot),
    ward,
  );
  return ingredients;
}
