import { notFound } from '@twinlatch/rules';
import { readPage } from '../lib/paging.js';
import { changedFields, trimmed } from '../lib/tidy.js';
import { findWardEvents, recordEvent } from '../models/audit.js';
import { findHomeSummary } from '../models/home.js';
import { joinWard } from '../models/users.js';
import { findAllWards, findWard, findWards, insertWard, updateWard } from '../models/wards.js';
import { inTransaction } from './inTransaction.js';

export const createWard = (ctx, request) =>
  inTransaction(ctx, async (tx) => {
    const ward = await insertWard(tx.db, trimmed(request), tx.now);
    await joinWard(tx.db, tx.actor.id, ward.id);
    await recordEvent(tx, 'ward.created', { subjectId: ward.id, wardIds: [ward.id] });
    return ward;
  });

export const changeWard = (ctx, id, request) =>
  inTransaction(ctx, async (tx) => {
    const ward = await findWard(tx.db, id);
    if (!ward) throw notFound('ward');
    const changes = trimmed(request);
    const fields = changedFields(ward, changes);
    if (!fields.length) return ward;
    await recordEvent(tx, 'ward.changed', { subjectId: id, details: { fields }, wardIds: [id] });
    return updateWard(tx.db, id, changes);
  });

/** The caller's wards, or the names of all, which anyone needs in order to move a patient. */
export const listWards = ({ db, actor }, query) =>
  query.all === 'true' ? findAllWards(db) : findWards(db, actor.ward_ids);

export const listWardEvents = ({ db, wardId }, query) =>
  readPage(query, (page) => findWardEvents(db, wardId, page));

export const getHome = (ctx) => findHomeSummary(ctx.db, ctx);
