import { DAY, daysBetween, formatDay, formatMoment, HOUR, MINUTE, wardClock } from '@twinlatch/rules';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { currentTime } from '../services/clock';
import { useWard } from './session';

const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

function durationText(t, milliseconds) {
  const hours = Math.floor(milliseconds / HOUR);
  const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
  if (milliseconds < MINUTE) return t('common.duration.moment');
  if (milliseconds >= 2 * DAY) return t('common.duration.days', { count: Math.floor(milliseconds / DAY) });
  if (!hours) return t('common.duration.minutes', { minutes });
  return t(minutes && hours < 12 ? 'common.duration.hoursMinutes' : 'common.duration.hours', {
    hours,
    minutes,
  });
}

/** Words for instants, always by the ward's clock. Call `useNow` as well where an age must tick. */
export function useTimeText() {
  const { t } = useTranslation();
  const wardZone = useWard()?.time_zone;
  return useMemo(() => {
    const timeZone = wardZone ?? getCalendars()[0].timeZone ?? 'UTC';
    const clock = (instant) => wardClock(instant, timeZone);
    const dayName = (day) => {
      const near = NEAR_DAYS[daysBetween(clock(currentTime()).day, day)];
      return near ? t(near) : formatDay(day);
    };
    const age = (instant) => currentTime() - new Date(instant);
    return {
      timeZone,
      dayOf: (instant) => clock(instant).day,
      /** "Today", "Yesterday", "3 Jan 2027" */
      dayName,
      /** "19:05" */
      time: (instant) => clock(instant).time,
      /** "7 Jan 2027, 19:05" */
      moment: (instant) => formatMoment(instant, timeZone),
      /** "Today, 19:05" */
      when: (instant) => `${dayName(clock(instant).day)}, ${clock(instant).time}`,
      /** "4 h 10 min" */
      duration: (milliseconds) => durationText(t, milliseconds),
      /** "4 h 10 min ago" */
      ago: (instant) =>
        age(instant) < MINUTE
          ? t('common.duration.justNow')
          : t('common.duration.ago', { duration: durationText(t, age(instant)) }),
    };
  }, [t, wardZone]);
}
