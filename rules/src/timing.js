import { DAY, MINUTE } from './calendar.js';
import { badField } from './refusal.js';

export const UNLOCK_MS = MINUTE;
const CLOCK_SLACK_MS = 5 * MINUTE;
const OLDEST_ENTRY_MS = 366 * DAY;

/**
 * When something was done, from the time that the caller gives. `fresh` means within the last minute.
 * A queued entry is never refused over its time: a wrong device clock must not lose a dose.
 */
export function occurrence({ occurred_at: given, queued }, now) {
  const age = given ? now - new Date(given) : 0;
  if (!queued && age < -CLOCK_SLACK_MS)
    throw badField('occurred_at', 'time_in_future', 'That time is in the future.');
  if (!queued && age > OLDEST_ENTRY_MS)
    throw badField('occurred_at', 'time_too_old', 'That time is more than a year ago.');
  const believable = age > 0 && age <= OLDEST_ENTRY_MS;
  return { at: believable ? new Date(given) : now, fresh: age <= UNLOCK_MS };
}

export const lockState = (unlockedUntil, now) =>
  unlockedUntil && new Date(unlockedUntil) > now ? 'unlocked' : 'locked';
