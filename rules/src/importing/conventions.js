// 01/02/2028 and 1,500 each have two readings. The rest of the file settles which, or the user is asked.
import { spellDay } from '../calendar.js';

const QUESTIONS = {
  date_order: { show: spellDay, ask: 'Say whether the day or the month comes first.' },
  decimal_mark: { show: String, ask: 'Say whether this file writes decimals with a point or a comma.' },
};

/** The one way in which a cell can be read at all, if the other is ruled out: 31/01 is day-first. */
function onlyWay({ readings }) {
  const possible = Object.keys(readings).filter((way) => !readings[way].ruledOut);
  return possible.length === 1 ? possible[0] : undefined;
}

/** The date order and decimal mark that `reads` prove, unless they are `given`. Cells that disagree prove nothing. */
export function settleConventions(reads, given) {
  const settle = (name) => {
    const proven = new Set(reads.filter((read) => read.convention === name).map(onlyWay));
    proven.delete(undefined);
    return given[name] ?? (proven.size === 1 ? [...proven][0] : undefined);
  };
  return { date_order: settle('date_order'), decimal_mark: settle('decimal_mark') };
}

/** Turns two readings into a `value` or a `fault`. If the user must choose, the fault comes with `choices`. */
export function resolveReading(read, conventions) {
  if (!read.readings) return read;
  const way = conventions[read.convention] ?? onlyWay(read);
  if (way && read.readings[way].ruledOut && onlyWay(read))
    return { fault: 'is written another way than the rest of the file.' };
  if (way) return read.readings[way];

  const [first, second] = Object.values(read.readings);
  if (first.value === second.value) return first;
  const { show, ask } = QUESTIONS[read.convention];
  const choices = Object.entries(read.readings)
    .filter(([, reading]) => !reading.fault)
    .map(([choice, { value }]) => ({ choice, reading: show(value) }));
  const doubt = choices.length > 1 ? choices.map(({ reading }) => reading).join(' or ') : 'read in two ways';
  return { code: read.convention, fault: `could be ${doubt}. ${ask}`, choices };
}
