import {
  checkMember,
  checkWitness,
  conflict,
  HOUR,
  notFound,
  Refusal,
  REQUEST_LIFE_MS,
  requestStatus,
} from '@twinlatch/rules';
import { fingerprintOf } from '../lib/fingerprint.js';
import { readPage } from '../lib/paging.js';
import { makeReadable } from '../models/statements.js';
import { findUser, findWitnesses } from '../models/users.js';
import {
  findPendingRequests,
  findRequest,
  insertRequest,
  lockRequest,
  setRequestStatus,
} from '../models/witnessRequests.js';
import { checkOwnPin } from './pins.js';
import { rehearse } from './rehearsal.js';

export const NOT_OPEN = {
  pending: 'Your witness has not answered yet.',
  approved: 'That request has already been approved.',
  declined: 'That request was declined.',
  withdrawn: 'That request was withdrawn.',
  spent: 'That approval has already been used.',
  lapsed: 'That request has lapsed. Ask again.',
};

const present = (request, now) => ({ ...request, status: requestStatus(request, now) });

/** A request shows a patient on another phone, so it goes only to the ward's own people. */
export function checkRemoteWitness(actor, witness, wardId) {
  checkWitness(actor, witness);
  if (wardId && !witness.ward_ids.includes(wardId)) {
    throw new Refusal('witness_not_on_ward', 'A colleague from another ward must sign on this device.');
  }
}

// Whoever has witnessed anything within this time is probably on shift.
const SHIFT_MS = 8 * HOUR;

export const listWitnesses = ({ db, actor, wardId, now }, query) =>
  readPage(query, (page) =>
    findWitnesses(db, { wardId, userId: actor.id, q: query.q, since: new Date(now - SHIFT_MS) }, page),
  );

/** What a witness would be signing, and whether the call needs one `first`, `later` or not at all. */
export async function previewCall(ctx, call) {
  const { statement, signed, hints } = await rehearse(ctx, call);
  return { statement: await makeReadable(ctx.db, statement), signed, ...hints };
}

export async function requestWitness(ctx, call, witnessId) {
  const { db, actor, now } = ctx;
  checkRemoteWitness(actor, await findUser(db, witnessId), call.wardId);
  const { statement } = await rehearse(ctx, call);
  if (!statement.length)
    throw new Refusal('nothing_to_witness', 'There is nothing in this for a witness to sign.');
  return insertRequest(db, {
    wardId: call.wardId,
    requesterId: actor.id,
    witnessId,
    fingerprint: fingerprintOf(actor, call.path, call.request.body),
    statement,
    createdAt: now,
    expiresAt: new Date(now.getTime() + REQUEST_LIFE_MS),
  });
}

export const listPendingRequests = ({ db, actor, now }) => findPendingRequests(db, actor, now);

export async function getRequest({ db, actor, now }, id) {
  const request = await findRequest(db, id);
  if (![request?.requester_id, request?.witness_id].includes(actor.id)) throw notFound('witness request');
  if (request.ward_id) checkMember(actor, request.ward_id);
  return present(request, now);
}

async function moveRequest(ctx, id, { by, from, to, note }) {
  await ctx.db.transaction(async (db) => {
    const request = await lockRequest(db, id);
    if (request?.[by] !== ctx.actor.id) throw notFound('witness request');
    if (request.ward_id) checkMember(ctx.actor, request.ward_id);
    const status = requestStatus(request, ctx.now);
    if (status === to) return;
    if (!from.includes(status)) throw conflict(`request_${status}`, NOT_OPEN[status]);
    await setRequestStatus(db, id, to, note);
  });
  return getRequest(ctx, id);
}

export async function approveRequest(ctx, id, pin) {
  await getRequest(ctx, id);
  await checkOwnPin(ctx, pin);
  return moveRequest(ctx, id, { by: 'witness_id', from: ['pending'], to: 'approved' });
}

export const declineRequest = (ctx, id, note) =>
  moveRequest(ctx, id, { by: 'witness_id', from: ['pending', 'approved'], to: 'declined', note });

export const withdrawRequest = (ctx, id) =>
  moveRequest(ctx, id, { by: 'requester_id', from: ['pending', 'approved'], to: 'withdrawn' });
