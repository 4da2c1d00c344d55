import { EVERYONE, transferSchema } from '@twinlatch/rules';
import { transferStock } from '../services/transfers.js';
import { route, wardOf } from './declare.js';

export const transferRoutes = [
  route.post(
    '/transfers',
    { roles: EVERYONE, ward: wardOf('ward', 'body.ward_id'), body: transferSchema, witnessed: true },
    (ctx, { body }) => transferStock(ctx, body),
  ),
];
