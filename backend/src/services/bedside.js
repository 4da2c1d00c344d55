import { planStart, planStop, readLabelCode, Refusal, startBlocks, wristbandCodes } from '@twinlatch/rules';
import { fingerprintOf } from '../lib/fingerprint.js';
import { recordEvent } from '../models/audit.js';
import { recordBagEvent } from '../models/bagEvents.js';
import { findBag, findBagByLabel, holdLotsStill, lockBag } from '../models/bags.js';
import { findPatientByWristband } from '../models/patients.js';
import { getBag, moveBag } from './bags.js';
import { inTransaction } from './inTransaction.js';
import { runOperation } from './operations.js';

/** In a transaction of its own, since the start that it is about has been rolled back. */
const logNearMiss = (ctx, bag, request, blocks) =>
  inTransaction(ctx, async (tx) => {
    const attempt = fingerprintOf(tx.actor, tx.path, {
      ...request,
      attempt: request.client_id ?? tx.now,
      blocks,
    });
    const details = { blocks, typed: request.typed };
    if (!(await recordBagEvent(tx, bag.id, 'blocked', { details, attempt }))) return;
    await recordEvent(tx, 'iv.near_miss', {
      subjectId: bag.id,
      details: { label_code: bag.label_code, blocks },
      wardIds: [bag.ward_id, tx.wardId],
    });
  });

/** Who wears a wristband. Of a patient on another ward it says only that. */
async function wearerOf({ db, wardId }, scanned) {
  for (const code of wristbandCodes(scanned)) {
    const patient = await findPatientByWristband(db, code);
    if (patient) return patient.ward_id === wardId ? patient : { elsewhere: true };
  }
  return null;
}

/** Checks a label, and then a label with a wristband, without starting anything. A block is a near miss. */
export async function checkAtBedside(ctx, request) {
  const bag = await findBagByLabel(ctx.db, readLabelCode(request.label_code));
  if (!bag) throw new Refusal('label_unknown', 'No bag has that label. Check the code.', { status: 404 });

  const ours = [bag.ward_id, bag.patient.ward_id].includes(ctx.wardId);
  const blocks = ours ? startBlocks(bag, request, ctx.now) : ['other_ward'];
  if (blocks.length) await logNearMiss(ctx, bag, request, blocks);
  const wearer = blocks.includes('wrong_patient') ? await wearerOf(ctx, request.wristband_code) : null;
  return { bag: ours ? bag : null, blocks, wearer };
}

async function start(op, id, request) {
  const [, bag] = await Promise.all([holdLotsStill(op.db, id), lockBag(op.db, id)]);
  const changes = planStart(bag, request, { at: op.occurredAt, now: op.now });
  await moveBag(op, id, {
    changes,
    event: 'started',
    at: changes.started_at,
    details: { typed: request.typed },
  });
}

async function stop(op, id, request) {
  const changes = {
    ...planStop(await lockBag(op.db, id), request, op.occurredAt),
    stopped_ward_id: op.wardId,
  };
  const details = { emptied: request.emptied };
  await moveBag(op, id, { changes, event: 'stopped', at: changes.stopped_at, details });
}

const ACTIONS = { start, stop };

export async function administerBag(ctx, id, request) {
  try {
    return await runOperation(ctx, request, {
      work: (op) => ACTIONS[request.action](op, id, request),
      answer: () => getBag(ctx, id),
    });
  } catch (error) {
    if (error.details?.blocks)
      await logNearMiss(ctx, await findBag(ctx.db, id), request, error.details.blocks);
    throw error;
  }
}
