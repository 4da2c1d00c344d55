import { checkHealth } from '../services/health.js';
import { ANYONE, NO_WARD, route } from './declare.js';

const anyone = { roles: ANYONE, ward: NO_WARD };

export const healthRoutes = [
  route.get('/health', anyone, checkHealth),
  // A restart does not bring a database back, so what decides on restarts asks this instead.
  route.get('/health/live', anyone, () => null),
];
