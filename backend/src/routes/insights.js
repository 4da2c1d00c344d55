import { MANAGERS } from '@twinlatch/rules';
import { getInsights } from '../services/insights.js';
import { route, wardOf } from './declare.js';

export const insightRoutes = [
  route.get('/wards/:id/insights', { roles: MANAGERS, ward: wardOf('ward') }, getInsights),
];
