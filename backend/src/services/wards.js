import { notFound } from '@twinlatch/rules';
import { readPage } from '../lib/paging.js';
import { trimmed } from '../lib/tidy.js';
import { findWardEvents, recordEvent } from '../models/audit.js';
import { findHomeSummary } from '../models/home.js';
import { joinWard } from '../models/users.js';
import { findWards, insertWard, updateWard } from '../models/wards.js';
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
    const ward = await updateWard(tx.db, id, trimmed(request));
    if (!ward) throw notFound('ward');
    await recordEvent(tx, 'ward.changed', {
      subjectId: id,
      details: { fields: Object.keys(request) },
      wardIds: [id],
    });
    return ward;
  });

/** The caller's wards, or the names of all, which anyone needs in order to move a patient. */
export const listWards = ({ db, actor }, query) =>
  findWards(db, query.all === 'true' ? undefined : actor.ward_ids);

export const listWardEvents = ({ db, wardId }, query) =>
  readPage(query, (page) => findWardEvents(db, wardId, page));

export const getHome = (ctx) => findHomeSummary(ctx.db, ctx);
