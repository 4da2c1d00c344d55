import { MINUTE, Refusal, SECOND } from '@twinlatch/rules';
import { Piscina } from 'piscina';

const HEAP_MEGABYTES = 192;
const MAX_WAITING = 8;
const TIME_LIMIT_MS = 2 * MINUTE;

// One thread, at a low priority: files can wait for each other, and a dispense must wait for none of them.
const openThread = (idleTimeout) =>
  new Piscina({
    filename: new URL('./offThreadWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout,
    niceIncrement: 5,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES, maxYoungGenerationSizeMb: 8 },
  });

async function runOn(pool, moduleUrl, name, ...args) {
  if (pool.queueSize >= MAX_WAITING) {
    throw new Refusal('too_many_requests', 'The server is busy with other files. Try again in a minute.', {
      status: 429,
    });
  }
  const { value, refusal } = await pool
    .run({ href: moduleUrl.href, name, args }, { signal: AbortSignal.timeout(TIME_LIMIT_MS) })
    .catch((error) => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && error.name !== 'AbortError') throw error;
      throw new Refusal('file_too_large', 'That is too much for one file. Do it in smaller parts.', {
        status: 413,
      });
    });
  if (refusal) throw new Refusal(refusal.code, refusal.message, refusal);
  return value instanceof Uint8Array ? Buffer.from(value.buffer, value.byteOffset, value.length) : value;
}

/**
 * Calls a module's exported function on another thread, and gives its result. Arguments and result are
 * plain data or bytes, which arrive there as a Uint8Array. A Refusal thrown there is thrown here.
 * The thread ends soon after its work, since only that gives its memory back.
 */
export const offThread = runOn.bind(null, openThread(SECOND));

/** The same on a second thread, for a small file that a patient is waiting on. */
export const offThreadAtOnce = runOn.bind(null, openThread(10 * SECOND));
