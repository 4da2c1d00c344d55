import {
  EVERYONE,
  labelQuerySchema,
  MANAGERS,
  unitChangeSchema,
  unitQuerySchema,
  unitSchema,
} from '@twinlatch/rules';
import { getShelfLabels } from '../services/labels.js';
import { getUnit, getWardStock, listUnits } from '../services/stock.js';
import { changeUnit, createUnit } from '../services/storage.js';
import { route, wardOf } from './declare.js';

export const unitRoutes = [
  route.get('/wards/:id/stock', { roles: EVERYONE, ward: wardOf('ward') }, getWardStock),
  route.get(
    '/wards/:id/units',
    { roles: EVERYONE, ward: wardOf('ward'), query: unitQuerySchema },
    (ctx, { query }) => listUnits(ctx, query),
  ),
  route.post(
    '/wards/:id/units',
    { roles: MANAGERS, ward: wardOf('ward'), body: unitSchema },
    (ctx, { body }) => createUnit(ctx, body),
  ),
  route.get('/units/:id', { roles: EVERYONE, ward: wardOf('unit') }, (ctx, { params }) =>
    getUnit(ctx, params.id),
  ),
  route.get(
    '/units/:id/labels',
    { roles: EVERYONE, ward: wardOf('unit'), query: labelQuerySchema },
    (ctx, { params, query }) => getShelfLabels(ctx, params.id, query),
  ),
  route.patch(
    '/units/:id',
    { roles: MANAGERS, ward: wardOf('unit'), body: unitChangeSchema },
    (ctx, { params, body }) => changeUnit(ctx, params.id, body),
  ),
];
