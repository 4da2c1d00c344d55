import {
  EVERYONE,
  registerExportQuerySchema,
  registerLinesQuerySchema,
  registerNamesQuerySchema,
  registerQuerySchema,
} from '@twinlatch/rules';
import { limitEachUser } from '../middleware/rateLimit.js';
import {
  getRegister,
  listRegisterLines,
  listRegisterPatients,
  listRegisterPeople,
  listRegisters,
  verifyRegister,
} from '../services/register.js';
import { exportRegister } from '../services/registerExports.js';
import { route, wardOf } from './declare.js';

const WHOLE_READINGS_PER_MINUTE = 20;

const itsWard = { roles: EVERYONE, ward: wardOf('compartment') };
const readsItAll = { before: [limitEachUser(WHOLE_READINGS_PER_MINUTE)] };

const read = (path, query, service, options) =>
  route.get(`/compartments/:id/register${path}`, { ...itsWard, ...options, query }, (ctx, request) =>
    service(ctx, request.params.id, request.query),
  );

export const registerRoutes = [
  route.get('/wards/:id/registers', { roles: EVERYONE, ward: wardOf('ward') }, listRegisters),
  read('', registerQuerySchema, getRegister),
  read('/lines', registerLinesQuerySchema, listRegisterLines),
  read('/patients', registerNamesQuerySchema, listRegisterPatients),
  read('/people', registerNamesQuerySchema, listRegisterPeople),
  read('/export', registerExportQuerySchema, exportRegister, readsItAll),
  route.post('/compartments/:id/register/verify', { ...itsWard, ...readsItAll }, (ctx, { params }) =>
    verifyRegister(ctx, params.id),
  ),
];
