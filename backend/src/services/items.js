import { randomUUID } from 'node:crypto';
import { badField, decimal, FIXED_ITEM_FIELDS, notFound } from '@twinlatch/rules';
import { attest } from '../ledger/index.js';
import { readPage } from '../lib/paging.js';
import { changedFields, trimmed } from '../lib/tidy.js';
import { recordEvent } from '../models/audit.js';
import { findItem, findItems, insertItems, lockItems, updateItem } from '../models/items.js';
import { setMainBarcode } from './barcodes.js';
import { inTransaction } from './inTransaction.js';
import { runOperation } from './operations.js';

function asStored(request) {
  const item = trimmed(request);
  for (const field of ['dose_per_unit', 'unit_cost']) if (item[field]) item[field] = decimal(item[field]);
  return item;
}

function checkContent(item) {
  if (Boolean(item.dose_per_unit) === Boolean(item.dose_unit)) return;
  const field = item.dose_unit ? 'dose_per_unit' : 'dose_unit';
  throw badField(field, 'invalid_input', 'Give both the content and its unit, or neither.', { status: 400 });
}

export async function getItem({ db }, id) {
  const item = await findItem(db, id);
  if (!item) throw notFound('item');
  return item;
}

export const listItems = ({ db }, query) => readPage(query, (page) => findItems(db, query, page));

export const createItem = (ctx, request) =>
  inTransaction(ctx, async (tx) => {
    const item = { ...asStored(request), id: randomUUID() };
    checkContent(item);
    await insertItems(tx.db, [item]);
    await setMainBarcode(tx.db, { ...item, barcodes: [] }, item.barcode);
    await recordEvent(tx, 'item.created', { subjectId: item.id, details: { restricted: item.restricted } });
    return findItem(tx.db, item.id);
  });

async function applyChange(op, id, { client_id: _id, witness: _witness, ...request }) {
  await lockItems(op.db, [id]);
  const item = await getItem(op, id);
  const changes = asStored(request);
  const fields = changedFields(item, changes);
  if (!fields.length) return;

  const fixed = item.has_moved && fields.find((field) => FIXED_ITEM_FIELDS.includes(field));
  if (fixed) {
    const message =
      'Stock of this item has moved, so its strength, form, unit and content are fixed. Add a new item instead.';
    throw badField(fixed, 'item_fixed', message, { status: 409 });
  }
  const changed = { ...item, ...changes };
  checkContent(changed);
  const unrestricted = item.restricted && !changed.restricted;
  if (unrestricted) attest(op, { type: 'unrestrict', item_id: id }, 'first');

  await updateItem(op.db, changed);
  if (fields.includes('barcode')) await setMainBarcode(op.db, item, changed.barcode);
  const details = {
    fields,
    previous_name: fields.includes('name') ? item.name : undefined,
    witness_id: op.witnessId,
  };
  await recordEvent(op, unrestricted ? 'item.unrestricted' : 'item.changed', { subjectId: id, details });
}

export const changeItem = (ctx, id, request) =>
  runOperation(ctx, request, { work: (op) => applyChange(op, id, request), answer: () => getItem(ctx, id) });
