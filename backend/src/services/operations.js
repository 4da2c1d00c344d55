import { randomUUID } from 'node:crypto';
import { conflict, occurrence } from '@twinlatch/rules';
import { fingerprintOf } from '../lib/fingerprint.js';
import { claimOperation, closeOperation, findOperation, isTakenId } from '../models/operations.js';
import { insertSignature } from '../models/signatures.js';
import { checkAsApproved, spendApproval } from './approvals.js';
import { checkWitnessPin } from './pins.js';
import { Rehearsed } from './rehearsal.js';

async function isReplay(db, id, fingerprint) {
  const earlier = await findOperation(db, id);
  if (!earlier) return false;
  if (!earlier.fingerprint) throw conflict('client_id_closed', 'That attempt was given up. Start it again.');
  if (!earlier.fingerprint.equals(fingerprint)) {
    throw conflict('client_id_reused', 'An entry with other details was already saved from this form.');
  }
  return true;
}

function beginOperation(ctx, db, { id, body, witnessId }) {
  const { at, fresh } = occurrence(body, ctx.now);
  return {
    ...ctx,
    db,
    id,
    witnessId,
    occurredAt: at,
    statedTime: body.occurred_at,
    fresh,
    late: Boolean(body.late),
    queued: Boolean(body.queued),
    shelves: new Map(),
    statement: [],
    signed: null,
    hints: {},
  };
}

const sign = (op, method) =>
  insertSignature(op.db, {
    id: op.id,
    ward_id: op.wardId,
    requester_id: op.actor.id,
    witness_id: op.witnessId,
    statement: op.statement,
    created_at: op.now,
    ...(op.witnessId
      ? { method, status: 'signed', answered_at: op.now }
      : { method: 'countersignature', status: 'awaiting' }),
  });

/**
 * Carries out a request once, however often it is sent, in one transaction and with its witness checked.
 *
 * `work(op)` makes the changes. `op` is `ctx` with the transaction as `db`, and with `id` (the client_id,
 * which is also the id of any record that the request creates), `witnessId` and `occurredAt`.
 * `answer(ctx, id)` reads the result back, for the first request and for every replay.
 */
export async function runOperation(ctx, body, { work, answer }) {
  const { actor, wardId, now } = ctx;
  const id = body.client_id ?? randomUUID();
  const fingerprint = fingerprintOf(actor, ctx.path, body);
  const { pin, user_id: pinOwnerId = null, request_id: requestId } = body.witness ?? {};

  if (pin) {
    // A dose that was saved stays saved, even if its witness's PIN has been stopped since.
    if (await isReplay(ctx.db, id, fingerprint)) return answer(ctx, id);
    await checkWitnessPin(ctx, body.witness);
  }

  async function carryOut(db) {
    claimOperation(db, { id, userId: actor.id, wardId, fingerprint, now });

    const approval = requestId && (await spendApproval({ ...ctx, db }, requestId, fingerprint));
    const op = beginOperation(ctx, db, { id, body, witnessId: approval ? approval.witness_id : pinOwnerId });
    await work(op);
    if (op.rehearsal) throw new Rehearsed(op);
    if (approval) checkAsApproved(approval, op.statement);
    if (op.statement.length) sign(op, approval ? 'request' : 'pin');
  }
  try {
    await ctx.db.transaction(carryOut);
  } catch (error) {
    if (!(isTakenId(error) && (await isReplay(ctx.db, id, fingerprint)))) throw error;
  }
  return answer(ctx, id);
}

/**
 * For a device that got no answer: says whether an operation was saved. If it was not, its id is closed,
 * so that a request still on its way cannot be saved after the nurse has been told to start again.
 */
export async function settleOperation({ db, actor, now }, id) {
  await closeOperation(db, { id, userId: actor.id, now });
  return { saved: Boolean((await findOperation(db, id)).fingerprint) };
}
