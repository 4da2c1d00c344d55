import {
  EVERYONE,
  holdLiftSchema,
  holdQuerySchema,
  holdSchema,
  MANAGERS,
  pageQuerySchema,
  traceQuerySchema,
} from '@twinlatch/rules';
import { liftHold, listHolds, placeHold } from '../services/holds.js';
import { exportTrace, listLotUses, traceLot } from '../services/trace.js';
import { NO_WARD, route } from './declare.js';

// A lot belongs to the hospital. Its services show only what lies in the caller's wards.
const everyone = { roles: EVERYONE, ward: NO_WARD };
const managers = { roles: MANAGERS, ward: NO_WARD };

export const traceRoutes = [
  route.get('/trace', { ...everyone, query: traceQuerySchema }, (ctx, { query }) => traceLot(ctx, query.lot)),
  route.get('/trace.csv', { ...everyone, query: traceQuerySchema }, (ctx, { query }) =>
    exportTrace(ctx, query.lot),
  ),
  route.get('/trace/:id/uses', { ...everyone, query: pageQuerySchema }, (ctx, { params, query }) =>
    listLotUses(ctx, params.id, query),
  ),
  route.get('/holds', { ...everyone, query: holdQuerySchema }, (ctx, { query }) => listHolds(ctx, query)),
  route.post('/holds', { ...managers, body: holdSchema }, (ctx, { body }) => placeHold(ctx, body)),
  route.post('/holds/:id/lift', { ...managers, body: holdLiftSchema }, (ctx, { params, body }) =>
    liftHold(ctx, params.id, body),
  ),
];
