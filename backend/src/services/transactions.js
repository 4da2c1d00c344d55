import { Refusal } from '@twinlatch/rules';
import { readPage } from '../lib/paging.js';
import { findEntries, findOperationEntries } from '../models/transactions.js';
import { dispense } from './dispense.js';
import { runOperation } from './operations.js';
import { raiseRefusedEntry, storedRefusal, wasQueued } from './refusedEntries.js';
import { restock } from './restock.js';
import { returnToStock, waste } from './unused.js';

const BY_TYPE = { dispense, restock, waste, return: returnToStock };

export async function getOperation({ db, actor, wardId }, id) {
  const entries = await findOperationEntries(db, id);
  if (!entries.length) throw await storedRefusal(db, id);
  // A locked session, or someone who has left the ward, may upload a queue but read nothing back.
  return { id, entries: actor.locked || !actor.ward_ids.includes(wardId) ? [] : entries };
}

export async function recordTransaction(ctx, request) {
  try {
    return await runOperation(ctx, request, {
      work: (op) => BY_TYPE[request.type](op, request),
      answer: getOperation,
    });
  } catch (error) {
    // Nothing witnessed waits in a queue, so a wrong PIN is simply tried again.
    if (!(error instanceof Refusal && wasQueued(request)) || request.witness) throw error;
    const work = (op) => raiseRefusedEntry(op, request, error);
    return runOperation(ctx, { ...request, witness: null }, { work, answer: getOperation });
  }
}

/** A patient's history spans the reader's wards, unless one ward is asked for. */
export function listEntries({ db, actor, wardId }, query) {
  const wardIds = query.patient_id && !query.ward_id ? actor.ward_ids : [wardId];
  const filter = { wardIds, compartmentId: query.compartment_id, patientId: query.patient_id };
  return readPage(query, (page) => findEntries(db, filter, page));
}
