import {
  compartmentChangeSchema,
  compartmentSchema,
  EVERYONE,
  lotMendSchema,
  MANAGERS,
} from '@twinlatch/rules';
import { mendLot } from '../services/lotMending.js';
import { getCompartment, getStockLot } from '../services/stock.js';
import { changeCompartment, createCompartment } from '../services/storage.js';
import { route, wardOf } from './declare.js';

export const compartmentRoutes = [
  route.post(
    '/units/:id/compartments',
    { roles: MANAGERS, ward: wardOf('unit'), body: compartmentSchema },
    (ctx, { params, body }) => createCompartment(ctx, params.id, body),
  ),
  route.get('/compartments/:id', { roles: EVERYONE, ward: wardOf('compartment') }, (ctx, { params }) =>
    getCompartment(ctx, params.id),
  ),
  route.patch(
    '/compartments/:id',
    { roles: MANAGERS, ward: wardOf('compartment'), body: compartmentChangeSchema },
    (ctx, { params, body }) => changeCompartment(ctx, params.id, body),
  ),
  route.get('/lots/:id', { roles: EVERYONE, ward: wardOf('lot') }, (ctx, { params }) =>
    getStockLot(ctx, params.id),
  ),
  route.patch(
    '/lots/:id',
    { roles: MANAGERS, ward: wardOf('lot'), body: lotMendSchema },
    (ctx, { params, body }) => mendLot(ctx, params.id, body),
  ),
];
