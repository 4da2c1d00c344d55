import { EVERYONE, pinSchema, refreshSchema, sessionSchema } from '@twinlatch/rules';
import { exchangeCode, refreshSession } from '../services/oauth.js';
import { lockSession, signOut, unlockSession } from '../services/sessions.js';
import { ANYONE, NO_WARD, route } from './declare.js';

const anyone = { roles: ANYONE, ward: NO_WARD };
const ownSession = { roles: EVERYONE, ward: NO_WARD, whileLocked: () => true };

export const authRoutes = [
  route.post('/auth/session', { ...anyone, body: sessionSchema }, (ctx, { body }) => exchangeCode(ctx, body)),
  route.post('/auth/refresh', { ...anyone, body: refreshSchema }, (ctx, { body }) =>
    refreshSession(ctx, body),
  ),
  route.post('/auth/lock', ownSession, lockSession),
  route.post('/auth/unlock', { ...ownSession, body: pinSchema }, (ctx, { body }) =>
    unlockSession(ctx, body.pin),
  ),
  route.post('/auth/sign-out', ownSession, signOut),
];
