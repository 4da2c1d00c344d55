import { SECOND, wardDay } from '@twinlatch/rules';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { currentTime } from '../services/clock';
import { useWard } from './session';

/** The server's time, renewed every so often. */
export function useNow(everyMs = 30 * SECOND) {
  const [now, setNow] = useState(currentTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(currentTime()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

function everyFewSeconds(listener) {
  const timer = setInterval(listener, 10 * SECOND);
  return () => clearInterval(timer);
}

/** The ward's day. It renders again only when that changes. */
export function useToday() {
  const timeZone = useWard()?.time_zone ?? 'UTC';
  return useSyncExternalStore(everyFewSeconds, () => wardDay(currentTime(), timeZone));
}
