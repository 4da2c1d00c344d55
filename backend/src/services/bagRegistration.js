import { randomBytes, randomUUID } from 'node:crypto';
import {
  badField,
  LABEL_CODE_BYTES,
  makeLabelCode,
  MINUTE,
  planBag,
  wantedIngredients,
  wardDay,
} from '@twinlatch/rules';
import { lockShelves, post } from '../ledger/index.js';
import { distinct } from '../lib/tidy.js';
import { recordBagEvent } from '../models/bagEvents.js';
import { findBagByLabel, findIngredientShelves, insertBag } from '../models/bags.js';
import { findPatient } from '../models/patients.js';
import { findUser } from '../models/users.js';
import { findWard } from '../models/wards.js';
import { readDispenses } from './bagDispenses.js';
import { getBag } from './bags.js';
import { reconcileCount } from './dispense.js';
import { runOperation } from './operations.js';

// Long enough to mix a bag and fetch a witness. A bag prepared before that is a record of the past.
const PREPARING_MS = 30 * MINUTE;

async function unusedLabelCode(db) {
  const code = makeLabelCode(randomBytes(LABEL_CODE_BYTES));
  return (await findBagByLabel(db, code)) ? unusedLabelCode(db) : code;
}

async function preparerOf({ db, actor }, id = actor.id) {
  if (id === actor.id || (await findUser(db, id))?.active) return id;
  throw badField('prepared_by', 'preparer_inactive', 'The preparer must have an active account.');
}

/** Linked ingredients have their shelves locked too: that keeps two bags from sharing one dispense. */
async function lockWard(op, request) {
  const { db, wardId, now } = op;
  const wanted = wantedIngredients(request);
  const shelves = await lockShelves(op, await findIngredientShelves(db, wardId, wanted));
  const [{ time_zone: timeZone }, patient, dispenses] = await Promise.all([
    findWard(db, wardId),
    findPatient(db, request.patient_id),
    readDispenses(db, distinct(wanted.map((one) => one.dispense_id).filter(Boolean))),
  ]);
  return { id: wardId, patient, shelves, dispenses, now, timeZone, today: wardDay(now, timeZone) };
}

async function register(op, request) {
  const ingredients = planBag(request, await lockWard(op, request)).map((ingredient, position) => ({
    ...ingredient,
    position,
    iv_id: op.id,
    item_id: ingredient.item.id,
    dispense_id: ingredient.dispense_id ?? randomUUID(),
  }));
  const preparedAt = new Date(request.prepared_at);
  const past = op.now - preparedAt > PREPARING_MS;

  const counts = ingredients.filter(({ shelf, counted }) => shelf && counted !== undefined && !past);
  for (const [shelf, counted] of new Map(counts.map((one) => [one.shelf, one.counted])))
    await reconcileCount(op, shelf, counted);

  const shared = { iv_id: op.id, patient_id: request.patient_id, occurred_at: past ? preparedAt : undefined };
  const lines = ingredients.flatMap(({ lines: own, dispense_id, counted = null }) =>
    own.map((line) => ({
      ...line,
      ...shared,
      dispense_id,
      ...(line.type === 'dispense' && { counted, reason: 'IV bag' }),
    })),
  );
  if (lines.length) await post(op, lines);

  const bag = {
    id: op.id,
    ward_id: op.wardId,
    patient_id: request.patient_id,
    base_lot_id: request.base_lot_id,
    label_code: await unusedLabelCode(op.db),
    prepared_by: await preparerOf(op, request.prepared_by),
    prepared_at: preparedAt,
    expires_at: new Date(request.expires_at),
  };
  await insertBag(op.db, bag, ingredients);
  await recordBagEvent(op, op.id, 'registered', { at: preparedAt });
}

export const registerBag = (ctx, request) =>
  runOperation(ctx, request, { work: (op) => register(op, request), answer: getBag });
