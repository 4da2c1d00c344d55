import {
  discrepancyNoteSchema,
  discrepancyQuerySchema,
  discrepancyReportSchema,
  EVERYONE,
  MANAGERS,
  pageQuerySchema,
  resolutionSchema,
} from '@twinlatch/rules';
import {
  addNote,
  getDiscrepancy,
  listDiscrepancies,
  listMovements,
  reportDiscrepancy,
} from '../services/discrepancies.js';
import { resolveDiscrepancy } from '../services/resolutions.js';
import { route, wardOf } from './declare.js';

const itsWard = { roles: EVERYONE, ward: wardOf('discrepancy') };

export const discrepancyRoutes = [
  route.get(
    '/discrepancies',
    { roles: EVERYONE, ward: wardOf('ward', 'query.ward_id'), query: discrepancyQuerySchema },
    (ctx, { query }) => listDiscrepancies(ctx, query),
  ),
  route.post(
    '/discrepancies',
    { roles: EVERYONE, ward: wardOf('compartment', 'body.compartment_id'), body: discrepancyReportSchema },
    (ctx, { body }) => reportDiscrepancy(ctx, body),
  ),
  route.get('/discrepancies/:id', itsWard, (ctx, { params }) => getDiscrepancy(ctx, params.id)),
  route.get(
    '/discrepancies/:id/movements',
    { ...itsWard, query: pageQuerySchema },
    (ctx, { params, query }) => listMovements(ctx, params.id, query),
  ),
  route.post(
    '/discrepancies/:id/notes',
    { ...itsWard, body: discrepancyNoteSchema },
    (ctx, { params, body }) => addNote(ctx, params.id, body),
  ),
  route.post(
    '/discrepancies/:id/resolve',
    { ...itsWard, roles: MANAGERS, body: resolutionSchema, witnessed: true },
    (ctx, { params, body }) => resolveDiscrepancy(ctx, params.id, body),
  ),
];
