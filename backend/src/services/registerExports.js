import { itemTitle, Refusal, wardDay } from '@twinlatch/rules';
import { CHAIN_START } from '../ledger/index.js';
import { csvChunks } from '../lib/csv.js';
import { Download } from '../lib/download.js';
import { offThread } from '../lib/offThread.js';
import { recordEvent } from '../models/audit.js';
import { findChainLink } from '../models/registers.js';
import { findUser } from '../models/users.js';
import { csvBatches, REGISTER_COLUMNS } from '../views/registerCsv.js';
import { printedHeading, printedLine } from '../views/registerPrint.js';
import { openRegister, readLines } from './register.js';
import { checkRecent } from './verification.js';

const PDF_VIEW = new URL('../views/registerPdf.js', import.meta.url);
const MAX_PDF_LINES = 30_000;
// Small, since a dispense that arrives while a batch is being worded waits for it.
const BATCH = 25;

async function* batchesOf(db, selection) {
  let lines = [];
  do {
    lines = await readLines(db, selection, {
      after: lines.at(-1)?.page_key,
      limit: BATCH,
      oldestFirst: true,
    });
    yield lines;
    await db.giveWay();
  } while (lines.length === BATCH);
}

async function linkAt(db, { compartmentId, itemId }, seq) {
  const link = (await findChainLink(db, compartmentId, seq)) ?? CHAIN_START;
  return { ...link, balance: link.item_id === itemId ? link.balance : 0 };
}

/** What heads and closes a copy. A patient is named only from the register's own lines, never from a bare id. */
async function describeCopy({ db, actor, now }, { register, selection }, query) {
  const [opening, closing, integrity, exporter, person, [first]] = await Promise.all([
    linkAt(db, selection, selection.afterSeq),
    linkAt(db, selection, selection.upToSeq),
    checkRecent(db, selection.compartmentId),
    findUser(db, actor.id),
    query.user_id && findUser(db, query.user_id),
    readLines(db, selection, { limit: 1 }),
  ]);
  const patient = query.patient_id && first && { name: first.patient_name, mrn: first.patient_mrn };
  return { register, query, opening, closing, integrity, exporter, person, patient, now };
}

async function renderPdf(copy, batches) {
  const worded = [];
  let count = 0;
  let { problem } = copy.integrity;
  for await (const lines of batches) {
    count += lines.length;
    if (count > MAX_PDF_LINES) {
      const message = `A PDF holds at most ${MAX_PDF_LINES} lines. Choose a shorter period, or CSV.`;
      throw new Refusal('export_too_long', message);
    }
    problem ??= lines.find((line) => line.problem)?.problem;
    // As bytes, a batch is small to keep and quick to hand to the other thread.
    const printed = lines.map((line) => printedLine(line, copy.register));
    worded.push(new TextEncoder().encode(JSON.stringify(printed)));
  }
  return offThread(PDF_VIEW, 'renderRegister', printedHeading(copy, problem), worded);
}

export async function exportRegister(ctx, compartmentId, query) {
  const opened = await openRegister(ctx.db, compartmentId, query);
  const { register, selection } = opened;
  const copy = await describeCopy(ctx, opened, query);
  const batches = batchesOf(ctx.db, selection);
  const content =
    query.format === 'pdf'
      ? await renderPdf(copy, batches)
      : csvChunks(REGISTER_COLUMNS, csvBatches(copy, batches));

  const details = {
    ...query,
    item_id: register.item_id,
    last_seq: copy.closing.seq,
    last_hash: copy.closing.hash,
  };
  await recordEvent(ctx, 'register.exported', { subjectId: compartmentId, details, wardIds: [ctx.wardId] });
  const title = [...itemTitle(register.item)].slice(0, 60).join('');
  const day = wardDay(ctx.now, register.time_zone);
  return new Download(`Register ${register.label} ${title} ${day}.${query.format}`, content);
}
