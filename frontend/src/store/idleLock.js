import { MINUTE, SECOND } from '@twinlatch/rules';
import { clockReading, resumeClock } from '../services/clock';
import { ignore } from '../services/pacing';

const IDLE_MS = 5 * MINUTE;
const CHECK_EVERY_MS = 5 * SECOND;
const RECORD = 'pulse';

/** Calls `lock` after five idle minutes, also across a restart. The clock's reading is kept with it. */
export function createIdleLock({ vault, lock }) {
  let touchedAt = 0;
  let timer;

  // A clock that was set back counts as time gone by.
  const isIdle = () => Math.abs(Date.now() - touchedAt) >= IDLE_MS;

  function check() {
    if (isIdle()) lock().catch(ignore);
    vault.write(RECORD, { touchedAt, clock: clockReading() }).catch(ignore);
  }

  return {
    check,
    noteActivity() {
      // Timers stand still while a phone sleeps, so the first touch after that must not count.
      if (isIdle()) lock().catch(ignore);
      else touchedAt = Date.now();
    },
    noteEntry() {
      touchedAt = Date.now();
      check();
    },
    async load() {
      const pulse = await vault.read(RECORD);
      if (!pulse) return;
      touchedAt = pulse.touchedAt;
      resumeClock(pulse.clock);
    },
    start() {
      check();
      timer = setInterval(check, CHECK_EVERY_MS);
    },
    stop: () => clearInterval(timer),
  };
}
