// Random choices that several generators share.
const RECENT_COUNT = 4;
const MAX_QUEUE_DELAY_MS = 3000;
const MAX_LATE_DELAY_MS = 2 * 3_600_000;

/** Prefers the end of `list`, so that concurrent actions often target the same record. */
export const pickRecent = (random, list) =>
  random.pick(random.chance(0.85) ? list.slice(-RECENT_COUNT) : list);

export const isManager = (user) => user.role !== 'nurse';

/** Picks a manager, or occasionally any member of staff, for a call that only managers may make. */
export const pickLikelyManager = ({ random, ward }) =>
  random.pick(random.chance(0.9) ? ward.staff.filter(isManager) : ward.staff);

const formatPastTime = (delayMs) => new Date(Date.now() - delayMs).toISOString();

export const createQueuedFields = (random) => ({
  queued: true,
  occurred_at: formatPastTime(random.between(0, MAX_QUEUE_DELAY_MS)),
});

/** Returns the body fields of a live, a queued or a late entry. */
export function pickTimingFields(random) {
  if (random.chance(0.8)) return {};
  if (random.chance(0.7)) return createQueuedFields(random);
  return { late: true, occurred_at: formatPastTime(random.between(0, MAX_LATE_DELAY_MS)) };
}

export const getOutgoingSigning = (...items) =>
  items.some((item) => item.restricted) ? 'first' : 'optional';

export const getIncomingSigning = (...items) =>
  items.some((item) => item.restricted) ? 'later' : 'optional';
