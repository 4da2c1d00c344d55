import { SECOND } from '@twinlatch/rules';

const LONGEST_WAIT_MS = 20 * SECOND;

export const ignore = () => {};

/** Gives a function that runs tasks one at a time, in the order given. */
export function createLane() {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(ignore);
    return result;
  };
}

/** Wraps `task(key)` so that callers who ask while it is running for that key share its result. */
export function shared(task) {
  const running = new Map();
  return (key) => {
    if (!running.has(key))
      running.set(
        key,
        task(key).finally(() => running.delete(key)),
      );
    return running.get(key);
  };
}

/** Runs `task` after a wait that doubles each time, and varies so that a ward's phones do not call at once. */
export function createBackOff(task) {
  let waits = 0;
  let timer = null;
  function cancel() {
    clearTimeout(timer);
    timer = null;
  }
  return {
    cancel,
    reset: () => (waits = 0),
    schedule() {
      if (timer) return;
      const wait = Math.min(SECOND * 2 ** waits, LONGEST_WAIT_MS) * (1 - Math.random() / 4);
      waits += 1;
      timer = setTimeout(() => {
        cancel();
        task();
      }, wait);
    },
  };
}
