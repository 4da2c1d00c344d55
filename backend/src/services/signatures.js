import { conflict, notFound, Refusal } from '@twinlatch/rules';
import { refreshOpenDoses } from '../ledger/index.js';
import { readPage } from '../lib/paging.js';
import { distinct, groupBy } from '../lib/tidy.js';
import { recordEvent } from '../models/audit.js';
import { lockAndReadCompartments } from '../models/compartments.js';
import { openDiscrepancies } from '../models/discrepancies.js';
import { findItem, lockItems, updateItem } from '../models/items.js';
import { savePinHash } from '../models/pins.js';
import {
  answerSignature,
  findAwaiting,
  findSignature,
  findSignedBy,
  lockSignature,
  markDisowned,
} from '../models/signatures.js';
import { findOperationEntries } from '../models/transactions.js';
import { findUser } from '../models/users.js';
import { inTransaction } from './inTransaction.js';
import { checkOwnPin } from './pins.js';
import { openShortages } from './shortages.js';

export const listAwaiting = ({ db, wardId }, query) =>
  readPage(query, (page) => findAwaiting(db, wardId, page));

export const listOwnSignatures = ({ db, actor }, query) =>
  readPage(query, (page) => findSignedBy(db, actor.id, page));

async function answer({ db, actor, now }, id, status) {
  const signature = await lockSignature(db, id);
  if (signature.requester_id === actor.id) {
    throw new Refusal('own_witness', 'You made this entry, so a colleague must countersign it.');
  }
  if (signature.status === status && signature.witness_id === actor.id) return null;
  if (signature.status !== 'awaiting')
    throw conflict('already_answered', 'This no longer awaits a countersignature.');
  await answerSignature(db, id, { status, witnessId: actor.id }, now);
  return signature;
}

/** One discrepancy for each compartment in a statement. */
const questionStatement = (signature, { kind, report, differenceOf }) =>
  [...groupBy(signature.statement, (line) => line.compartment_id).values()].map((lines) => ({
    kind,
    report,
    operation_id: signature.id,
    compartment_id: lines[0].compartment_id,
    item_id: lines[0].item_id,
    difference: differenceOf(lines),
  }));

export async function countersign(ctx, id, pin) {
  await checkOwnPin(ctx, pin);
  return inTransaction(ctx, async (tx) => {
    await answer(tx, id, 'signed');
    const returns = (await findOperationEntries(tx.db, id)).filter((entry) => entry.type === 'return');
    await lockAndReadCompartments(tx.db, distinct(returns.map((entry) => entry.compartment_id)));
    await refreshOpenDoses(tx.db, distinct(returns.map((entry) => entry.dispense_id)));
    return findSignature(tx.db, id);
  });
}

/** The second person did not see this stock come in, so the shelf may be short by all of it. */
export const dispute = (ctx, id, note) =>
  inTransaction(ctx, async (tx) => {
    const signature = await answer(tx, id, 'disputed');
    const differenceOf = (lines) => lines.reduce((sum, line) => sum - (line.delta ?? 0), 0);
    if (signature) {
      const raised = questionStatement(signature, { kind: 'disputed', report: note, differenceOf });
      await lockAndReadCompartments(
        tx.db,
        raised.map((shortage) => shortage.compartment_id),
      );
      await openShortages(tx, raised, signature.created_at);
    }
    return findSignature(tx.db, id);
  });

async function restoreRestriction(tx, itemId) {
  await lockItems(tx.db, [itemId]);
  await updateItem(tx.db, { ...(await findItem(tx.db, itemId)), restricted: true });
  await recordEvent(tx, 'item.changed', { subjectId: itemId, details: { fields: ['restricted'] } });
}

/** "Not me": opens a discrepancy and stops the PIN that was used. */
export const disown = (ctx, id, note) =>
  inTransaction(ctx, async (tx) => {
    const { db, actor, now } = tx;
    const signature = await lockSignature(db, id);
    if (signature?.witness_id !== actor.id || signature.status !== 'signed') throw notFound('signature');
    if (signature.disowned_at) return signature;

    await markDisowned(db, id, now);
    await savePinHash(db, actor.id, null, now);
    for (const line of signature.statement)
      if (line.type === 'unrestrict') await restoreRestriction(tx, line.item_id);

    // A change to the catalog belongs to no ward, so it is raised where one of the two people works.
    const wardId =
      signature.ward_id ?? actor.ward_ids[0] ?? (await findUser(db, signature.requester_id)).ward_ids[0];
    const raised = questionStatement(signature, { kind: 'disowned', report: note, differenceOf: () => 0 });
    if (wardId) await openDiscrepancies({ ...tx, wardId }, raised);
    await recordEvent(tx, 'user.signature_disowned', {
      subjectId: actor.id,
      wardIds: wardId ? [wardId] : [],
    });
    return findSignature(db, id);
  });
