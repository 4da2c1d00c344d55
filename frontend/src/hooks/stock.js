import { useMemo } from 'react';
import { stockAfter } from '../store/queuedStock';
import { useKeptRead, withData } from './api';
import { useWardEntries, WAITING } from './queue';

/** The ward's `{ units, compartments }` with unsent entries applied. A compartment that has any is `waiting`. */
export function useStock(options) {
  const query = useKeptRead('stock', options);
  const entries = useWardEntries();
  const data = useMemo(() => {
    const units = query.data && stockAfter(query.data, entries, WAITING);
    return units && { units, compartments: units.flatMap((unit) => unit.compartments) };
  }, [query.data, entries]);
  return withData(query, data);
}
