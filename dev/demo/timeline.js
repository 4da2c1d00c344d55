import { MINUTE, SECOND, shiftDay, wardDay, wardInstant } from '@twinlatch/rules';

export const HISTORY_DAYS = 38;

/** Collects steps with the times at which they happened, and then plays them in order on a clock of its own. */
export function createTimeline(end, timeZone) {
  const today = wardDay(end, timeZone);
  const day = (days = 0) => shiftDay(today, days);
  const instant = (daysAgo, time) => wardInstant(day(-daysAgo), time, timeZone).getTime();
  const steps = [];
  let now = instant(HISTORY_DAYS + 1, '09:00');

  // Later today has not happened yet.
  const add = (at, run) => at < end - MINUTE && steps.push({ at, run });
  const on = (daysAgo, time, run) => add(instant(daysAgo, time), run);

  async function play() {
    while (steps.length) {
      // Sorted each time, since a step may add others.
      const { at, run } = steps.sort((a, b) => a.at - b.at).shift();
      now = Math.max(now, at);
      await run();
    }
  }

  return {
    play,
    /** The server's clock: each request takes a second. */
    tick: () => new Date((now = Math.min(now + SECOND, end.getTime()))),
    calendar: {
      /** The time in the story. */
      now: () => new Date(now),
      /** The date `days` after the real today. */
      day,
      /** Runs a step once, as in `on(12, '14:30', step)`. */
      on,
      /** Runs `step(daysAgo)` at this time on every day of the history. */
      daily(time, step) {
        for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo -= 1) on(daysAgo, time, () => step(daysAgo));
      },
      /** Runs a step some minutes (2 or more) before the real now, for what must be there at any hour. */
      ago: (minutes, step) => add(end - minutes * MINUTE, step),
      /** From inside a step: runs another some minutes later, if that time has come. */
      later: (minutes, step) => add(now + minutes * MINUTE, step),
    },
  };
}
