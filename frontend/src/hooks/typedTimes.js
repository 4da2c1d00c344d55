import { readDay, readTime, wardInstant } from '@twinlatch/rules';
import { useState } from 'react';
import { currentTime } from '../services/clock';
import { useToday } from './clock';
import { useTimeText } from './timeText';

/** Gives a reader of a MomentField's value. Its result has `value`, an ISO time, only if day and time are both sound. */
export function useMomentReader() {
  const today = useToday();
  const { timeZone } = useTimeText();
  return (typed, { ahead } = {}) => {
    const day =
      typed.day === undefined ? today : readDay(typed.day, { today, kind: ahead ? 'expiry' : 'past' }).value;
    const time = readTime(typed.time);
    if (!day || time.problem) return { timeProblem: time.problem };
    const instant = wardInstant(day, time.value, timeZone);
    return !ahead && instant > currentTime() ? { timeProblem: 'future' } : { value: instant.toISOString() };
  };
}

/** The state of a LateEntryField. Once it is `ready`, spread `fields` into the request, which then needs a witness. */
export function useLateEntry({ initiallyLate = false } = {}) {
  const [late, setLate] = useState(initiallyLate);
  const [typed, setTyped] = useState({ time: '' });
  const { value } = useMomentReader()(typed);
  return {
    late,
    setLate,
    typed,
    setTyped,
    ready: !late || Boolean(value),
    fields: late ? { late, occurred_at: value } : {},
  };
}
