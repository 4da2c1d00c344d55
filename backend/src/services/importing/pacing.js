import { Refusal } from '@twinlatch/rules';
import { clearProgress, findProgress, saveProgress } from '../../models/imports.js';

const MAX_WAITING = 4;
const SLICES_A_REPORT = 10;

let waiting = 0;
let lastTurn = Promise.resolve();

/** One import at a time in a process, which bounds the memory and the connections that imports can hold. */
export function inTurn(work) {
  if (waiting > MAX_WAITING)
    throw new Refusal('too_many_requests', 'Other imports are running. Try again in a minute.', {
      status: 429,
    });
  waiting += 1;
  const turn = lastTurn.then(work);
  const release = () => void (waiting -= 1);
  lastTurn = turn.then(release, release);
  return turn;
}

/**
 * Runs `steps`, each a list of slices and the function that writes one. A slice is small, and each
 * waits for the database, so a dispense never waits long for the event loop.
 */
export async function withProgress({ db, actor, log }, id, steps) {
  const total = steps.reduce((sum, [slices]) => sum + slices.length, 0);
  let done = 0;
  let reports = Promise.resolve();
  // Progress must show before the commit, so it goes by another connection, which the import never waits for.
  const report = (write) => {
    reports = reports
      .then(write)
      .catch((error) => log.warn(`An import's progress was not saved (${error.code}).`));
  };
  try {
    for (const [slices, write] of steps) {
      for (const slice of slices) {
        await write(JSON.parse(slice));
        done += 1;
        if (done % SLICES_A_REPORT === 0)
          report(() => saveProgress(db, { id, userId: actor.id, done, total }));
      }
    }
  } finally {
    if (done >= SLICES_A_REPORT) report(() => clearProgress(db, id));
  }
}

/** How far the caller's import has come, or null if it is not writing. */
export const getProgress = ({ db, actor }, id) => findProgress(db, id, actor.id);
