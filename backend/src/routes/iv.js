import {
  administerSchema,
  bagCheckSchema,
  bagQuerySchema,
  bagSchema,
  discardSchema,
  EVERYONE,
} from '@twinlatch/rules';
import { discardBag } from '../services/bagDiscard.js';
import { listLinkable } from '../services/bagDispenses.js';
import { registerBag } from '../services/bagRegistration.js';
import { getBag, getBagLabel, listBags } from '../services/bags.js';
import { administerBag, checkAtBedside } from '../services/bedside.js';
import { route, wardOf } from './declare.js';

// A bag goes with a patient who is moved. Its waste stays with the ward whose register it is in.
const atBedside = { roles: EVERYONE, ward: wardOf('bag', 'params.id', { or: 'bedside' }) };

export const ivRoutes = [
  route.get(
    '/iv',
    { roles: EVERYONE, ward: wardOf('ward', 'query.ward_id', { optional: true }), query: bagQuerySchema },
    (ctx, { query }) => listBags(ctx, query),
  ),
  route.post(
    '/iv',
    { roles: EVERYONE, ward: wardOf('patient', 'body.patient_id'), body: bagSchema, witnessed: true },
    (ctx, { body }) => registerBag(ctx, body),
  ),
  route.get('/iv/:id', atBedside, (ctx, { params }) => getBag(ctx, params.id)),
  route.get('/iv/:id/label.pdf', atBedside, (ctx, { params }) => getBagLabel(ctx, params.id)),
  route.post('/iv/:id/administer', { ...atBedside, body: administerSchema }, (ctx, { params, body }) =>
    administerBag(ctx, params.id, body),
  ),
  route.post(
    '/iv/:id/discard',
    { roles: EVERYONE, ward: wardOf('bag'), body: discardSchema, witnessed: true },
    (ctx, { params, body }) => discardBag(ctx, params.id, body),
  ),
  route.post(
    '/wards/:id/iv-check',
    { roles: EVERYONE, ward: wardOf('ward'), body: bagCheckSchema },
    (ctx, { body }) => checkAtBedside(ctx, body),
  ),
  route.get('/patients/:id/iv-dispenses', { roles: EVERYONE, ward: wardOf('patient') }, (ctx, { params }) =>
    listLinkable(ctx, params.id),
  ),
];
