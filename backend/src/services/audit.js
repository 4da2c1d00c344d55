import { readPage } from '../lib/paging.js';
import { findAuditEvents } from '../models/audit.js';

export const listAuditEvents = ({ db, actor }, query) =>
  readPage(query, (page) =>
    findAuditEvents(db, { topic: query.topic, userId: query.user_id, wardIds: actor.ward_ids }, page),
  );
