import { EVERYONE, noteSchema, optionalNoteSchema, pageQuerySchema, pinSchema } from '@twinlatch/rules';
import { countersign, disown, dispute, listAwaiting, listOwnSignatures } from '../services/signatures.js';
import { NO_WARD, route, wardOf } from './declare.js';

const itsWard = { roles: EVERYONE, ward: wardOf('signature') };
// A borrowed witness is no member of the ward on which they signed.
const itsWitness = { roles: EVERYONE, ward: NO_WARD };

export const signatureRoutes = [
  route.get(
    '/wards/:id/countersignatures',
    { roles: EVERYONE, ward: wardOf('ward'), query: pageQuerySchema },
    (ctx, { query }) => listAwaiting(ctx, query),
  ),
  route.post('/countersignatures/:id/sign', { ...itsWard, body: pinSchema }, (ctx, { params, body }) =>
    countersign(ctx, params.id, body.pin),
  ),
  route.post('/countersignatures/:id/dispute', { ...itsWard, body: noteSchema }, (ctx, { params, body }) =>
    dispute(ctx, params.id, body.note),
  ),
  route.get('/me/signatures', { ...itsWitness, query: pageQuerySchema }, (ctx, { query }) =>
    listOwnSignatures(ctx, query),
  ),
  route.post(
    '/me/signatures/:id/disown',
    { ...itsWitness, body: optionalNoteSchema },
    (ctx, { params, body }) => disown(ctx, params.id, body.note),
  ),
];
