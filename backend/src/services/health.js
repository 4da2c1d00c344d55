import { pingDatabase } from '../models/health.js';

export const checkHealth = ({ db }) => pingDatabase(db);
