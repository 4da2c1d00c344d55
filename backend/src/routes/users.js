import { ADMINS, searchQuerySchema, userChangeSchema, userSchema } from '@twinlatch/rules';
import { changeUser, getUser, inviteUser, listUsers } from '../services/users.js';
import { NO_WARD, route } from './declare.js';

const admins = { roles: ADMINS, ward: NO_WARD };

export const userRoutes = [
  route.get('/users', { ...admins, query: searchQuerySchema }, (ctx, { query }) => listUsers(ctx, query)),
  route.post('/users', { ...admins, body: userSchema }, (ctx, { body }) => inviteUser(ctx, body)),
  route.get('/users/:id', admins, (ctx, { params }) => getUser(ctx, params.id)),
  route.patch('/users/:id', { ...admins, body: userChangeSchema }, (ctx, { params, body }) =>
    changeUser(ctx, params.id, body),
  ),
];
