import { makeDay } from './calendar.js';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const OLDEST_PATIENT_YEARS = 130;
const LONGEST_SHELF_YEARS = 50;

function monthNumber(token) {
  if (/^\d{1,2}$/.test(token)) return Number(token);
  const index = token.length >= 3 ? MONTHS.findIndex((name) => name.startsWith(token)) : -1;
  return index < 0 ? NaN : index + 1;
}

const isWord = (token) => /^[a-z]/.test(token);

function tokensOf(text) {
  const bare = text
    .toLowerCase()
    .replace(/^\s*(expiry|expires|exp|use by|dob)(?![a-z])/, '')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1');
  if (/[^a-z\d\s/.,:-]/.test(bare)) return [];
  const tokens = bare.match(/\d+|[a-z]+/g) ?? [];
  if (tokens.length !== 1) return tokens;
  // Eight digits from a number pad. No month is 19 or 20, so the two orders never both fit.
  const run =
    /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(tokens[0]) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(tokens[0]);
  return run ? run.slice(1) : tokens;
}

function partsOf(tokens, monthFirst) {
  const [first, second, third] = tokens;
  const yearFirst = /^\d{4}$/.test(first);
  if (tokens.length === 2) {
    if (yearFirst) return { year: first, month: second };
    return isWord(second) ? null : { month: first, year: second };
  }
  if (tokens.length !== 3) return null;
  if (yearFirst) return { year: first, month: second, day: third };
  if (isWord(first) || (monthFirst && !isWord(second))) return { month: first, day: second, year: third };
  return { day: first, month: second, year: third };
}

function fullYear(token, thisYear, past) {
  if (/^\d{4}$/.test(token)) return Number(token);
  if (!/^\d\d$/.test(token)) return NaN;
  const latest = past ? thisYear : thisYear + LONGEST_SHELF_YEARS;
  return latest - ((latest - Number(token)) % 100);
}

/**
 * Reads a typed date: `31/3/28`, `2028-03-31`, `31 Mar 2028`, or for an expiry `03/2028`, which is
 * that month's last day. `kind` is 'expiry' or 'past' (a birth date, a filter).
 * Gives `{ value }`, or `{ problem }`: empty, unreadable, needs_day, impossible, future or too_far.
 */
export function readDay(text, { today, kind = 'expiry', monthFirst = false }) {
  if (!text.trim()) return { problem: 'empty' };
  const parts = partsOf(tokensOf(text), monthFirst);
  if (!parts) return { problem: 'unreadable' };

  const past = kind === 'past';
  const thisYear = Number(today.slice(0, 4));
  const year = fullYear(parts.year, thisYear, past);
  const month = monthNumber(parts.month);
  const day = parts.day === undefined ? undefined : Number(parts.day);
  if ([year, month, day].some(Number.isNaN)) return { problem: 'unreadable' };
  if (past && day === undefined) return { problem: 'needs_day' };

  const value = makeDay(year, month, day);
  if (!value) return { problem: 'impossible' };
  if (past && value > today) return { problem: 'future' };
  if (Math.abs(year - thisYear) > (past ? OLDEST_PATIENT_YEARS : LONGEST_SHELF_YEARS))
    return { problem: 'too_far' };
  return { value };
}

/** Reads a typed time of day (`19:05`, `1905`, `7.05 pm`) as 'HH:mm'. */
export function readTime(text) {
  if (!text.trim()) return { problem: 'empty' };
  const match = /^(\d{1,2}?)(?:[:.h ]?(\d\d))?\s*(am|pm)?$/.exec(text.trim().toLowerCase());
  if (!match) return { problem: 'unreadable' };
  const [, hours, minutes = '00', half] = match;
  if (minutes > 59 || (half ? hours < 1 || hours > 12 : hours > 23)) return { problem: 'impossible' };
  const hour = half ? (hours % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  return { value: `${String(hour).padStart(2, '0')}:${minutes}` };
}
