import {
  EVERYONE,
  optionalNoteSchema,
  pinSchema,
  witnessedCallSchema,
  witnessQuerySchema,
  witnessRequestSchema,
} from '@twinlatch/rules';
import { witnessedCallFinder } from '../middleware/witnessedCalls.js';
import {
  approveRequest,
  declineRequest,
  getRequest,
  listPendingRequests,
  listWitnesses,
  previewCall,
  requestWitness,
  withdrawRequest,
} from '../services/witnessRequests.js';
import { NO_WARD, route, wardOf } from './declare.js';

// The role and ward that matter are those of the call to be witnessed, which is admitted like any other.
const itsTwoPeople = { roles: EVERYONE, ward: NO_WARD };

export function witnessRequestRoutes(otherRoutes) {
  const admitCall = witnessedCallFinder(otherRoutes);
  return [
    route.get(
      '/witnesses',
      {
        roles: EVERYONE,
        ward: wardOf('ward', 'query.ward_id', { optional: true }),
        query: witnessQuerySchema,
      },
      (ctx, { query }) => listWitnesses(ctx, query),
    ),
    route.post(
      '/witness-requests/preview',
      { ...itsTwoPeople, body: witnessedCallSchema },
      async (ctx, { body }) => previewCall(ctx, await admitCall(ctx, body)),
    ),
    route.post('/witness-requests', { ...itsTwoPeople, body: witnessRequestSchema }, async (ctx, { body }) =>
      requestWitness(ctx, await admitCall(ctx, body), body.witness_id),
    ),
    route.get('/witness-requests', itsTwoPeople, listPendingRequests),
    route.get('/witness-requests/:id', itsTwoPeople, (ctx, { params }) => getRequest(ctx, params.id)),
    route.post(
      '/witness-requests/:id/approve',
      { ...itsTwoPeople, body: pinSchema },
      (ctx, { params, body }) => approveRequest(ctx, params.id, body.pin),
    ),
    route.post(
      '/witness-requests/:id/decline',
      { ...itsTwoPeople, body: optionalNoteSchema },
      (ctx, { params, body }) => declineRequest(ctx, params.id, body.note),
    ),
    route.post('/witness-requests/:id/withdraw', itsTwoPeople, (ctx, { params }) =>
      withdrawRequest(ctx, params.id),
    ),
  ];
}
