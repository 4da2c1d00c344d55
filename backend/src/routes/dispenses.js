import { dispenseQuerySchema, EVERYONE, lastDispenseQuerySchema, pageQuerySchema } from '@twinlatch/rules';
import { getDispense, getLastDispense, listDispenses, listOpenDoses } from '../services/dispenses.js';
import { route, wardOf } from './declare.js';

export const dispenseRoutes = [
  route.get(
    '/dispenses',
    { roles: EVERYONE, ward: wardOf('ward', 'query.ward_id'), query: dispenseQuerySchema },
    (ctx, { query }) => listDispenses(ctx, query),
  ),
  route.get('/dispenses/:id', { roles: EVERYONE, ward: wardOf('dispense') }, (ctx, { params }) =>
    getDispense(ctx, params.id),
  ),
  route.get(
    '/wards/:id/open-doses',
    { roles: EVERYONE, ward: wardOf('ward'), query: pageQuerySchema },
    (ctx, { query }) => listOpenDoses(ctx, query),
  ),
  route.get(
    '/patients/:id/last-dispense',
    { roles: EVERYONE, ward: wardOf('patient'), query: lastDispenseQuerySchema },
    (ctx, { params, query }) => getLastDispense(ctx, params.id, query.item_id),
  ),
];
