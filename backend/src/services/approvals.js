import { conflict, notFound, requestStatus } from '@twinlatch/rules';
import stringify from 'safe-stable-stringify';
import { findUser } from '../models/users.js';
import { lockRequest, setRequestStatus } from '../models/witnessRequests.js';
import { checkRemoteWitness, NOT_OPEN } from './witnessRequests.js';

const altered = () =>
  conflict('approval_mismatch', 'This is no longer exactly what your witness approved. Ask them again.');

/** Uses up an approval inside the operation's transaction, so that a refused operation gives it back. */
export async function spendApproval({ db, actor, wardId, now }, requestId, fingerprint) {
  const request = await lockRequest(db, requestId);
  if (request?.requester_id !== actor.id) throw notFound('witness request');
  const status = requestStatus(request, now);
  if (status !== 'approved') throw conflict(`approval_${status}`, NOT_OPEN[status]);
  if (!request.fingerprint.equals(fingerprint)) throw altered();
  checkRemoteWitness(actor, await findUser(db, request.witness_id), wardId);
  await setRequestStatus(db, requestId, 'spent');
  return request;
}

/** The same request can come to mean another lot, if a colleague took the last of the first meanwhile. */
export function checkAsApproved(request, statement) {
  if (stringify(request.statement) !== stringify(statement)) throw altered();
}
