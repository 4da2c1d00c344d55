// A day is a 'YYYY-MM-DD' string. It names a calendar date and belongs to no time zone.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { resolveTimeZone } from './timeZones.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const pad = (number, width = 2) => String(number).padStart(width, '0');

/** The day with these parts, or null if the calendar has none. With no `day`, the month's last. */
export function makeDay(year, month, day) {
  if (!(year >= 1000 && year <= 9999 && month >= 1 && month <= 12)) return null;
  const last = getDaysInMonth(new Date(year, month - 1));
  const date = day ?? last;
  return date >= 1 && date <= last ? `${year}-${pad(month)}-${pad(date)}` : null;
}

export const isDay = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && makeDay(...text.split('-').map(Number)) !== null;

// Date.parse takes only four-digit years, and the day after an expiry of 9999-12-31 has five.
function parseAsUtc({ day, time = '00:00' }) {
  const [year, month, date] = day.split('-').map(Number);
  return Date.UTC(year, month - 1, date, ...time.split(':').map(Number));
}

// Runs for every lot on the ward whenever stock changes, so it avoids the cost of parseISO.
export const daysBetween = (from, to) => (parseAsUtc({ day: to }) - parseAsUtc({ day: from })) / DAY;

export const shiftDay = (day, days) => format(addDays(parseISO(day), days), 'yyyy-MM-dd');

/** "31 Mar 2028" */
export const formatDay = (day) => format(parseISO(day), 'd MMM yyyy');

/** "31 March 2028", for echoing what was typed. */
export const spellDay = (day) => format(parseISO(day), 'd MMMM yyyy');

// Building a formatter costs about a hundred times more than using one.
const formatters = new Map();

function formatterFor(timeZone) {
  if (!formatters.has(timeZone)) {
    const digits = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    const options = { timeZone: resolveTimeZone(timeZone), hour12: false, ...digits };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formatters.get(timeZone);
}

/** What the ward's calendar and wall clock show at an instant: `{ day, time: 'HH:mm' }`. */
export function wardClock(instant, timeZone) {
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(new Date(instant)).match(/\d+/g);
  // With hour12 off, some engines call midnight 24.
  return { day: `${year}-${month}-${day}`, time: `${pad(hour % 24)}:${minute}` };
}

export const wardDay = (instant, timeZone) => wardClock(instant, timeZone).day;

/** "7 Jan 2027, 19:12" in the ward's time. */
export function formatMoment(instant, timeZone) {
  const { day, time } = wardClock(instant, timeZone);
  return `${formatDay(day)}, ${time}`;
}

/**
 * The instant at which the ward's clock shows this day and time. A time that occurs twice when the
 * clocks go back gives the first; one skipped when they go forward moves on by the gap.
 */
export function wardInstant(day, time, timeZone) {
  const target = parseAsUtc({ day, time });
  const [before, after] = [target - DAY, target + DAY].map(
    (near) => target - (parseAsUtc(wardClock(near, timeZone)) - near),
  );
  return new Date(
    [before, after].find((guess) => parseAsUtc(wardClock(guess, timeZone)) === target) ?? before,
  );
}
