import { authRoutes } from './auth.js';
import { compartmentRoutes } from './compartments.js';
import { countRoutes } from './counts.js';
import { discrepancyRoutes } from './discrepancies.js';
import { dispenseRoutes } from './dispenses.js';
import { healthRoutes } from './health.js';
import { insightRoutes } from './insights.js';
import { importRoutes } from './imports.js';
import { itemRoutes } from './items.js';
import { ivRoutes } from './iv.js';
import { meRoutes } from './me.js';
import { orderRoutes } from './orders.js';
import { patientRoutes } from './patients.js';
import { photoRoutes } from './photos.js';
import { registerRoutes } from './registers.js';
import { signatureRoutes } from './signatures.js';
import { traceRoutes } from './trace.js';
import { transactionRoutes } from './transactions.js';
import { transferRoutes } from './transfers.js';
import { unitRoutes } from './units.js';
import { userRoutes } from './users.js';
import { wardRoutes } from './wards.js';
import { witnessRequestRoutes } from './witnessRequests.js';

// Express tries routes in order, so the busiest come first.
const resources = [
  ...transactionRoutes,
  ...wardRoutes,
  ...unitRoutes,
  ...compartmentRoutes,
  ...patientRoutes,
  ...dispenseRoutes,
  ...signatureRoutes,
  ...registerRoutes,
  ...itemRoutes,
  ...ivRoutes,
  ...traceRoutes,
  ...orderRoutes,
  ...transferRoutes,
  ...countRoutes,
  ...discrepancyRoutes,
  ...photoRoutes,
  ...insightRoutes,
  ...authRoutes,
  ...meRoutes,
  ...userRoutes,
  ...importRoutes,
  ...healthRoutes,
];

export const routes = [...resources, ...witnessRequestRoutes(resources)];
