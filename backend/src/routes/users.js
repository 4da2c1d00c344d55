import {
  ADMINS,
  auditQuerySchema,
  EVERYONE,
  userChangeSchema,
  userQuerySchema,
  userSchema,
} from '@twinlatch/rules';
import { listAuditEvents } from '../services/audit.js';
import { eraseUser, requestDeletion, withdrawDeletion } from '../services/privacy.js';
import {
  changeUser,
  clearPin,
  endSessions,
  getUser,
  inviteUser,
  listUsers,
  resendInvitation,
} from '../services/users.js';
import { NO_WARD, route } from './declare.js';

const admins = { roles: ADMINS, ward: NO_WARD };
const oneself = { roles: EVERYONE, ward: NO_WARD };

export const userRoutes = [
  route.get('/users', { ...admins, query: userQuerySchema }, (ctx, { query }) => listUsers(ctx, query)),
  route.post('/users', { ...admins, body: userSchema }, (ctx, { body }) => inviteUser(ctx, body)),
  route.get('/users/:id', admins, (ctx, { params }) => getUser(ctx, params.id)),
  route.patch('/users/:id', { ...admins, body: userChangeSchema }, (ctx, { params, body }) =>
    changeUser(ctx, params.id, body),
  ),
  route.post('/users/:id/resend-invitation', admins, (ctx, { params }) => resendInvitation(ctx, params.id)),
  route.post('/users/:id/clear-pin', admins, (ctx, { params }) => clearPin(ctx, params.id)),
  route.post('/users/:id/end-sessions', admins, (ctx, { params }) => endSessions(ctx, params.id)),
  route.post('/users/:id/erase', admins, (ctx, { params }) => eraseUser(ctx, params.id)),
  route.post('/me/deletion-request', oneself, requestDeletion),
  route.delete('/me/deletion-request', oneself, withdrawDeletion),
  route.get('/audit-events', { ...admins, query: auditQuerySchema }, (ctx, { query }) =>
    listAuditEvents(ctx, query),
  ),
];
