import {
  ADMINS,
  EVERYONE,
  pageQuerySchema,
  wardChangeSchema,
  wardQuerySchema,
  wardSchema,
} from '@twinlatch/rules';
import { changeWard, createWard, getHome, listWardEvents, listWards } from '../services/wards.js';
import { NO_WARD, route, wardOf } from './declare.js';

const admins = { roles: ADMINS, ward: NO_WARD };
const members = { roles: EVERYONE, ward: wardOf('ward') };

export const wardRoutes = [
  route.get('/wards/:id/home', members, getHome),
  route.get('/wards', { roles: EVERYONE, ward: NO_WARD, query: wardQuerySchema }, (ctx, { query }) =>
    listWards(ctx, query),
  ),
  route.post('/wards', { ...admins, body: wardSchema }, (ctx, { body }) => createWard(ctx, body)),
  route.patch('/wards/:id', { ...admins, body: wardChangeSchema }, (ctx, { params, body }) =>
    changeWard(ctx, params.id, body),
  ),
  route.get('/wards/:id/events', { ...members, query: pageQuerySchema }, (ctx, { query }) =>
    listWardEvents(ctx, query),
  ),
];
