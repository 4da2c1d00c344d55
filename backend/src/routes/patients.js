import {
  admissionSchema,
  EVERYONE,
  patientChangeSchema,
  patientQuerySchema,
  wristbandSchema,
} from '@twinlatch/rules';
import {
  admitPatient,
  changePatient,
  getPatient,
  identifyWristband,
  listPatients,
} from '../services/patients.js';
import { route, wardOf } from './declare.js';

const theirWard = { roles: EVERYONE, ward: wardOf('patient') };

export const patientRoutes = [
  route.get(
    '/patients',
    { roles: EVERYONE, ward: wardOf('ward', 'query.ward_id'), query: patientQuerySchema },
    (ctx, { query }) => listPatients(ctx, query),
  ),
  route.post(
    '/patients',
    { roles: EVERYONE, ward: wardOf('ward', 'body.ward_id'), body: admissionSchema },
    (ctx, { body }) => admitPatient(ctx, body),
  ),
  route.get('/patients/:id', theirWard, (ctx, { params }) => getPatient(ctx, params.id)),
  route.patch('/patients/:id', { ...theirWard, body: patientChangeSchema }, (ctx, { params, body }) =>
    changePatient(ctx, params.id, body),
  ),
  route.post(
    '/wards/:id/wristband',
    { roles: EVERYONE, ward: wardOf('ward'), body: wristbandSchema },
    (ctx, { body }) => identifyWristband(ctx, body.codes),
  ),
];
