import { SECOND } from '@twinlatch/rules';

const LOCK = 'twinlatch';
const untilClosed = () => new Promise(() => {});
let claimed;

/** One tab at a time owns the queue, the tokens and the idle lock. */
export const soleInstance = {
  /** Resolves once this tab is the one. `onElsewhere` is called if it has to wait, or is replaced later. */
  claim(onElsewhere) {
    claimed ??= new Promise((resolve) => {
      // After a reload, the page before this one may take a moment to let go.
      const waiting = setTimeout(onElsewhere, SECOND);
      const hold = () => {
        clearTimeout(waiting);
        resolve();
        return untilClosed();
      };
      navigator.locks.request(LOCK, hold).catch(onElsewhere);
    });
    return claimed;
  },

  takeOver: () =>
    navigator.locks.request(LOCK, { steal: true }, () => {
      location.reload();
      return untilClosed();
    }),
};
