import { entryQuerySchema, EVERYONE, reversalSchema, transactionSchema } from '@twinlatch/rules';
import { reverseOperation } from '../services/corrections.js';
import { settleOperation } from '../services/operations.js';
import { wasQueued } from '../services/refusedEntries.js';
import { getOperation, listEntries, recordTransaction } from '../services/transactions.js';
import { NO_WARD, route, wardOf } from './declare.js';

const fromQueue = ({ body }) => wasQueued(body) && !body.witness;

export const transactionRoutes = [
  route.post(
    '/transactions',
    {
      roles: EVERYONE,
      ward: [
        wardOf('compartment', 'body.compartment_id'),
        wardOf('dispense', 'body.dispense_id'),
        wardOf('lot', 'body.stock_lot_id'),
      ],
      body: transactionSchema,
      witnessed: true,
      whileLocked: fromQueue,
      forPastMembers: fromQueue,
    },
    (ctx, { body }) => recordTransaction(ctx, body),
  ),
  route.get(
    '/transactions',
    {
      roles: EVERYONE,
      ward: [
        wardOf('ward', 'query.ward_id'),
        wardOf('compartment', 'query.compartment_id'),
        wardOf('patient', 'query.patient_id'),
      ],
      query: entryQuerySchema,
    },
    (ctx, { query }) => listEntries(ctx, query),
  ),
  route.get('/transactions/:id', { roles: EVERYONE, ward: wardOf('entry') }, (ctx, { params }) =>
    getOperation(ctx, params.id),
  ),
  route.post(
    '/transactions/:id/reverse',
    { roles: EVERYONE, ward: wardOf('entry'), body: reversalSchema, witnessed: true },
    (ctx, { params, body }) => reverseOperation(ctx, params.id, body),
  ),
  route.post('/operations/:id/settle', { roles: EVERYONE, ward: NO_WARD }, (ctx, { params }) =>
    settleOperation(ctx, params.id),
  ),
];
