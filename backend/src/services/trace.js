import { lotKey } from '@twinlatch/rules';
import { csvChunks } from '../lib/csv.js';
import { Download } from '../lib/download.js';
import { readPage } from '../lib/paging.js';
import { recordEvent } from '../models/audit.js';
import { findLotUses, findTracedLots } from '../models/trace.js';
import { remainderRows, TRACE_HEADER, usageRow } from '../views/traceSheet.js';

const EXPORT_BATCH = 1000;

export const traceLot = ({ db, actor }, lot) => findTracedLots(db, lot, actor.ward_ids);

export const listLotUses = ({ db, actor }, lotId, query) =>
  readPage(query, (page) => findLotUses(db, { lotId, wardIds: actor.ward_ids }, page));

async function* traceBatches(ctx, lots) {
  for (const lot of lots) {
    let cursor;
    do {
      const page = await listLotUses(ctx, lot.id, { cursor, limit: EXPORT_BATCH });
      yield page.rows.map((use) => usageRow(lot, use));
      cursor = page.next;
    } while (cursor);
    yield remainderRows(lot);
  }
}

export async function exportTrace(ctx, lot) {
  const lots = await traceLot(ctx, lot);
  await recordEvent(ctx, 'trace.exported', { details: { lot: lotKey(lot) } });
  return new Download(`Trace of lot ${lotKey(lot)}.csv`, csvChunks(TRACE_HEADER, traceBatches(ctx, lots)));
}
