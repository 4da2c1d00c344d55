import { checkHealth } from '../services/health.js';
import { ANYONE, NO_WARD, route } from './declare.js';

export const healthRoutes = [route.get('/health', { roles: ANYONE, ward: NO_WARD }, checkHealth)];
