import { useMemo } from 'react';
import { dispensesAfter } from '../store/queuedStock';
import { useKeptRead, withData } from './api';
import { useWardEntries, WAITING } from './queue';

/** The ward's latest dispenses to patients, also offline. One that is unsent, or has an unsent return, is `waiting`. */
export function useRecentDispenses() {
  const query = useKeptRead('dispenses');
  const entries = useWardEntries();
  const data = useMemo(
    () => query.data && dispensesAfter(query.data, entries, WAITING),
    [query.data, entries],
  );
  return withData(query, data);
}
