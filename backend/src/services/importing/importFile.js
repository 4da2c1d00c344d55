import { hash } from 'node:crypto';
import { badField, checkInput, importChoicesSchema, Refusal, wardDay } from '@twinlatch/rules';
import { offThread } from '../../lib/offThread.js';
import { findEventDetails, recordEvent } from '../../models/audit.js';
import { findKnown, lockImports, planForGrowth, withLongIdleTimeout } from '../../models/imports.js';
import { findWard } from '../../models/wards.js';
import { runOperation } from '../operations.js';
import { inTurn, withProgress } from './pacing.js';
import { WRITERS } from './writers.js';

const WORKER = new URL('./worker.js', import.meta.url);

function readJson(form, field) {
  try {
    return form[field] ? JSON.parse(form[field]) : undefined;
  } catch {
    throw badField(field, 'invalid_input', `${field}: This must be JSON.`, { status: 400 });
  }
}

async function optionsOf({ db, wardId, now }, kind, form) {
  const choices = {
    columns: readJson(form, 'columns'),
    unrestricted_rows: readJson(form, 'unrestricted_rows'),
  };
  return {
    ...checkInput(importChoicesSchema(kind), choices),
    date_order: form.date_order,
    decimal_mark: form.decimal_mark,
    commit: ['true', '1'].includes(form.commit),
    wardId,
    today: wardId && wardDay(now, (await findWard(db, wardId)).time_zone),
  };
}

function checkSound({ problems, summary }) {
  if (!problems.length) return;
  const [{ row, message }] = problems;
  const more = summary.problems > 1 ? ` There are ${summary.problems} problems in all.` : '';
  throw new Refusal(
    'import_has_problems',
    `Nothing was imported. ${row ? `Row ${row}: ` : ''}${message}${more}`,
    {
      details: { problems },
    },
  );
}

function commit(ctx, kind, request, plan) {
  const action = `import.${kind}`;
  let report;
  return runOperation(ctx, request, {
    async work(op) {
      // The plan is made again under the lock, so of two copies of a file sent at once the second adds nothing.
      await Promise.all([lockImports(op.db), planForGrowth(op.db)]);
      const planned = await withLongIdleTimeout(op.db, () => plan(op.db));
      report = planned.report;
      checkSound(report);
      const { summary } = report;
      if (!summary.added && !summary.changed) return;
      await withProgress(ctx, op.id, WRITERS[kind](op, planned.writes));
      const wardIds = op.wardId ? [op.wardId] : [];
      await recordEvent(op, action, {
        subjectId: op.id,
        details: { ...summary, ward_id: op.wardId },
        wardIds,
      });
    },
    async answer({ db }, id) {
      if (report) return { ...report, id, committed: true };
      // A replay finds every row in place, and says what the first request did.
      const [{ report: now }, first] = await Promise.all([plan(db), findEventDetails(db, action, id)]);
      const { ward_id: _ward, ...summary } = first ?? now.summary;
      return { ...now, summary, id, committed: true };
    },
  });
}

/** Says what a file of items, stock or patients would do, and with `commit` does all of it or nothing. */
export const importFile = (ctx, kind, form, bytes) =>
  inTurn(async () => {
    const options = await optionsOf(ctx, kind, form);
    const { file, keys } = await offThread(WORKER, 'readFile', bytes, kind, options);
    const plan = async (db) =>
      offThread(
        WORKER,
        'planFile',
        kind,
        file,
        await findKnown(db, kind, { wardId: ctx.wardId, keys }),
        options,
      );

    if (options.commit) return commit(ctx, kind, { ...form, file: hash('sha256', bytes) }, plan);
    return { ...(await plan(ctx.db)).report, committed: false };
  });
