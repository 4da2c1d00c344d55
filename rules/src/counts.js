import { DAY, HOUR } from './calendar.js';
import { badField, conflict } from './refusal.js';
import { occurrence } from './timing.js';

const HANDOVER_DUE_MS = DAY;

/** Two people sign a handover for what they have just seen together. */
const HANDOVER_LINE_LIFE_MS = 2 * HOUR;

/** Whether a figure counted `at` some moment is still worth sending. */
export const isLineCurrent = (at, { handover }, now) =>
  now - new Date(at) <= (handover ? HANDOVER_LINE_LIFE_MS : DAY);

/** The compartments of a unit that a count covers. */
export const compartmentsToCount = (compartments, { handover }) =>
  compartments.filter((compartment) => !handover || compartment.item.restricted);

/** `lastAt` is when the unit's last handover was signed, if it has had one. */
export const isHandoverOverdue = (lastAt, now) => !lastAt || now - new Date(lastAt) > HANDOVER_DUE_MS;

/**
 * How a saved line came out: it `agreed` with the books, `differs` and raised a discrepancy, or was out
 * by an amount that is `known` already.
 */
export function lineOutcome({ counted, expected, difference }) {
  if (difference) return 'differs';
  return counted === expected ? 'agreed' : 'known';
}

function checkHandover(lines, wanted, now) {
  const left = wanted.find(({ id }) => !lines.some((line) => line.compartment_id === id));
  if (left)
    throw conflict(
      'handover_incomplete',
      `A handover covers every restricted compartment. Count ${left.label} too.`,
    );
  if (lines.some((line) => !isLineCurrent(line.counted_at, { handover: true }, now))) {
    const message = `Part of this handover was counted more than ${HANDOVER_LINE_LIFE_MS / HOUR} hours ago. Count it again together.`;
    throw conflict('handover_stale', message);
  }
}

/** Checks a count against its unit's compartments, and gives its lines with the moment of each as a Date. */
export function planCount(compartments, request, now) {
  const wanted = compartmentsToCount(compartments, request);
  const uncounted = new Set(wanted.map(({ id }) => id));
  const lines = request.lines.map((line) => {
    if (!uncounted.delete(line.compartment_id)) {
      const which = request.handover ? 'restricted compartment' : 'compartment';
      throw badField(
        'lines',
        'line_not_countable',
        `Each line must be for a different ${which} of this unit.`,
      );
    }
    return { ...line, counted_at: occurrence({ occurred_at: line.counted_at }, now).at };
  });
  if (request.handover) checkHandover(lines, wanted, now);
  return lines;
}
