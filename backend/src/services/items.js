import { randomUUID } from 'node:crypto';
import { checkItemChange, checkItemContent, decimal, notFound } from '@twinlatch/rules';
import { attest } from '../ledger/index.js';
import { readPage } from '../lib/paging.js';
import { changedFields, trimmed } from '../lib/tidy.js';
import { recordEvent } from '../models/audit.js';
import { findItem, findItems, insertItems, lockItems, updateItem } from '../models/items.js';
import { setBarcodes, setMainBarcode } from './barcodes.js';
import { inTransaction } from './inTransaction.js';
import { runOperation } from './operations.js';

function asStored(request) {
  const item = trimmed(request);
  for (const field of ['dose_per_unit', 'unit_cost']) if (item[field]) item[field] = decimal(item[field]);
  return item;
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
    checkItemContent(item);
    await insertItems(tx.db, [item]);
    await setMainBarcode(tx.db, { ...item, barcodes: [] }, item.barcode);
    await recordEvent(tx, 'item.created', { subjectId: item.id, details: { restricted: item.restricted } });
    if (item.barcodes) await setBarcodes(tx, await findItem(tx.db, item.id), item.barcodes);
    return findItem(tx.db, item.id);
  });

async function applyChange(op, id, { client_id: _id, witness: _witness, barcodes, ...request }) {
  await lockItems(op.db, [id]);
  if (barcodes) await setBarcodes(op, await getItem(op, id), barcodes);
  const item = await getItem(op, id);
  const changes = asStored(request);
  const fields = changedFields(item, changes);
  if (!fields.length) return;

  checkItemChange(item, changes);
  const changed = { ...item, ...changes };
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
