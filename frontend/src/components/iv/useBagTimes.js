import { HOUR, latestBagExpiry, MINUTE } from '@twinlatch/rules';
import { useRef, useState } from 'react';
import { useNow } from '../../hooks/clock';
import { useUser, useWard } from '../../hooks/session';
import { useMomentReader } from '../../hooks/typedTimes';
import { currentTime } from '../../services/clock';

export const BAG_HOURS = [1, 4, 8, 12, 24];
export const TYPED_EXPIRY = 'typed';

// A save that got no answer must be sent again word for word, so "just now" stands still this long.
const RETRY_MS = 10 * MINUTE;

const hoursOf = (bag) =>
  BAG_HOURS.find((hours) => hours * HOUR === new Date(bag.expires_at) - new Date(bag.prepared_at));

/** Who prepared a bag, when, and how long it lasts. There is no default life, unless `copied` from another bag. */
export function useBagTimes(copied) {
  const user = useUser();
  const ward = useWard();
  const shownNow = useNow();
  const readMoment = useMomentReader();
  const firstTry = useRef(0);
  const [typed, setTyped] = useState({
    preparer: user,
    hours: copied && hoursOf(copied),
    expires: { time: '' },
  });

  /** A life chosen in hours is `shortened` to fit the `lots`. A typed time is never changed. */
  function read(lots, now = shownNow) {
    const preparedAt = typed.earlier ? readMoment(typed.earlier).value : now.toISOString();
    if (!typed.hours) return { problem: 'choose' };
    const isTyped = typed.hours === TYPED_EXPIRY;
    const wanted = isTyped
      ? Date.parse(readMoment(typed.expires, { ahead: true }).value)
      : Date.parse(preparedAt) + typed.hours * HOUR;
    if (!preparedAt || !wanted) return {};
    if (wanted <= now) return { problem: 'past' };

    const latest = latestBagExpiry(lots, ward.time_zone) ?? Infinity;
    if (isTyped && wanted > latest) return { problem: 'outlasts' };
    const expiresAt = new Date(Math.min(wanted, latest)).toISOString();
    return {
      shortened: wanted > latest,
      fields: { prepared_by: typed.preparer.id, prepared_at: preparedAt, expires_at: expiresAt },
    };
  }

  function readForSaving(lots) {
    if (currentTime() - firstTry.current > RETRY_MS) firstTry.current = currentTime();
    return read(lots, firstTry.current).fields;
  }

  return {
    typed,
    change: (changes) => setTyped((before) => ({ ...before, ...changes })),
    read,
    readForSaving,
  };
}
