import { EVERYONE, newPinSchema } from '@twinlatch/rules';
import { setOwnPin } from '../services/pins.js';
import { dismissNotice, getProfile } from '../services/profile.js';
import { NO_WARD, route } from './declare.js';

const oneself = { roles: EVERYONE, ward: NO_WARD };

export const meRoutes = [
  route.get('/me', oneself, (ctx) => getProfile(ctx, ctx.actor.id)),
  route.post('/me/pin', { ...oneself, body: newPinSchema }, (ctx, { body }) => setOwnPin(ctx, body)),
  route.post('/me/notices/:id/dismiss', oneself, (ctx, { params }) => dismissNotice(ctx, params.id)),
];
