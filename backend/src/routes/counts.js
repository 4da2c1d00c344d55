import { countQuerySchema, countSchema, EVERYONE } from '@twinlatch/rules';
import { getCount, listCounts, recordCount } from '../services/counts.js';
import { route, wardOf } from './declare.js';

export const countRoutes = [
  route.post(
    '/counts',
    { roles: EVERYONE, ward: wardOf('unit', 'body.unit_id'), body: countSchema, witnessed: true },
    (ctx, { body }) => recordCount(ctx, body),
  ),
  route.get(
    '/counts',
    {
      roles: EVERYONE,
      ward: [wardOf('unit', 'query.unit_id'), wardOf('ward', 'query.ward_id')],
      query: countQuerySchema,
    },
    (ctx, { query }) => listCounts(ctx, query),
  ),
  route.get('/counts/:id', { roles: EVERYONE, ward: wardOf('count') }, (ctx, { params }) =>
    getCount(ctx, params.id),
  ),
];
