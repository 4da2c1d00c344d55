import { randomUUID } from 'node:crypto';
import { badField, conflict, notFound } from '@twinlatch/rules';
import { trimmed } from '../lib/tidy.js';
import {
  findUnitCompartments,
  haveOpenMatters,
  insertCompartments,
  lockAndReadCompartments,
  updateCompartment,
} from '../models/compartments.js';
import { holdItemStill } from '../models/items.js';
import { insertUnit, lockUnit, updateUnit } from '../models/units.js';
import { inTransaction } from './inTransaction.js';
import { getCompartment, presentUnit } from './stock.js';

async function checkVacant(db, compartments) {
  const stocked = compartments.find((compartment) => compartment.quantity > 0);
  if (stocked) throw conflict('holds_stock', `${stocked.label} still holds stock. Move or waste it first.`);
  if (
    await haveOpenMatters(
      db,
      compartments.map(({ id }) => id),
    )
  ) {
    throw conflict('has_open_matters', 'There is an open dose or discrepancy here. Close it first.');
  }
}

async function checkStockable(db, itemId) {
  const item = await holdItemStill(db, itemId);
  if (!item) throw notFound('item');
  if (!item.active)
    throw badField('item_id', 'item_inactive', 'That item has been taken out of use.', { status: 409 });
}

export const createUnit = async ({ db, wardId, now }, request) =>
  presentUnit(await insertUnit(db, wardId, trimmed(request)), now);

export const changeUnit = (ctx, id, request) =>
  inTransaction(ctx, async ({ db, now }) => {
    const unit = await lockUnit(db, id);
    if (request.archived) {
      const ids = (await findUnitCompartments(db, id)).map((compartment) => compartment.id);
      await checkVacant(db, await lockAndReadCompartments(db, ids));
    }
    return presentUnit(await updateUnit(db, { ...unit, ...trimmed(request) }), now);
  });

export const createCompartment = (ctx, unitId, request) =>
  inTransaction(ctx, async (tx) => {
    const unit = await lockUnit(tx.db, unitId);
    if (unit.archived) throw conflict('unit_archived', `${unit.name} has been archived.`);
    await checkStockable(tx.db, request.item_id);
    const id = randomUUID();
    await insertCompartments(tx.db, [{ ...trimmed(request), id, unit_id: unitId, ward_id: unit.ward_id }]);
    return getCompartment(tx, id);
  });

export const changeCompartment = (ctx, id, request) =>
  inTransaction(ctx, async (tx) => {
    if (request.item_id) await holdItemStill(tx.db, request.item_id);
    const [compartment] = await lockAndReadCompartments(tx.db, [id]);
    if (compartment.archived)
      throw conflict('compartment_archived', `${compartment.label} has been archived.`);
    const changed = { ...compartment, ...trimmed(request) };
    const reassigned = changed.item_id !== compartment.item_id;
    if (reassigned) await checkStockable(tx.db, changed.item_id);
    if (reassigned || changed.archived) await checkVacant(tx.db, [compartment]);
    await updateCompartment(tx.db, changed);
    return getCompartment(tx, id);
  });
