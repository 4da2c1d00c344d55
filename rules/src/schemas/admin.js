import { AUDIT_TOPICS, USER_STATUSES } from '../people.js';
import * as f from './fields.js';

export const userQuerySchema = f.paged({
  q: f.text(),
  status: f.oneOf([...USER_STATUSES, 'deletion_requested']),
  ward_id: f.id(),
});

export const auditQuerySchema = f.paged({ topic: f.oneOf(AUDIT_TOPICS), user_id: f.id() });
