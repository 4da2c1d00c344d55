// The server's time, as well as this device can tell. A phone's own clock can be wrong, or be set back.
import { SECOND } from '@twinlatch/rules';

let skew = 0;
let last = { at: 0, tick: 0 };

/** Never runs backwards between two answers from the server, so an expired lot stays expired. */
export function currentTime() {
  const tick = performance.now();
  // The tick cannot be set, but may stand still while a phone sleeps: it only gives a lower bound.
  const lost = last.at + (tick - last.tick) - (Date.now() + skew);
  if (lost > SECOND) skew += Math.round(lost);
  last = { at: Date.now() + skew, tick };
  return new Date(last.at);
}

/** A Date header is cut to the second and took part of the round trip to arrive, so it gives a range. */
export function correctClock(dateHeader, roundTripMs) {
  const earliest = Date.parse(dateHeader);
  if (Number.isNaN(earliest)) return;
  const latest = earliest + SECOND + Math.ceil(roundTripMs);
  const fits = (guess) => guess >= earliest && guess <= latest;
  const at = [Date.now(), Date.now() + skew].find(fits) ?? earliest + SECOND / 2;
  skew = at - Date.now();
  last = { at, tick: performance.now() };
}

export const clockReading = () => ({ at: currentTime().getTime(), skew });

/** Goes on from a `clockReading` taken before a restart. */
export function resumeClock(reading) {
  skew = reading.skew;
  last = { at: reading.at, tick: performance.now() };
}
