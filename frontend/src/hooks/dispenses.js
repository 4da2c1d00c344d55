import { useMemo } from 'react';
import { dispensesAfter } from '../store/queuedStock';
import { useKeptRead, usePagedRead, useRead, withData } from './api';
import { useListPolling } from './polling';
import { useWardEntries, WAITING } from './queue';
import { useWard } from './session';

const PAGE_SIZE = 30;

export function eachOnce(dispenses) {
  const seen = new Set();
  return dispenses.filter(({ dispense_id: id }) => !seen.has(id) && seen.add(id));
}

/** The ward's latest dispenses to patients, also offline. One that is unsent, or has an unsent return, is `waiting`. */
export function useRecentDispenses(options) {
  const query = useKeptRead('dispenses', options);
  const entries = useWardEntries();
  const data = useMemo(
    () => query.data && dispensesAfter(query.data, entries, WAITING),
    [query.data, entries],
  );
  return withData(query, data);
}

/** A patient's dispenses on this ward. Those among the ward's latest come from there, so they show offline. */
export function usePatientDispenses(patientId) {
  const query = usePagedRead('/dispenses', {
    ward_id: useWard().id,
    patient_id: patientId,
    limit: PAGE_SIZE,
  });
  const recent = useRecentDispenses().data?.filter((dispense) => dispense.patient_id === patientId) ?? [];
  const rows = eachOnce([...recent, ...(query.data ?? [])]);
  return { ...query, data: rows.length ? rows : query.data };
}

/** One dispense with any unsent return of it: the server's answer, or the kept copy if that is newer or all there is. */
export function useDispense(id) {
  const entries = useWardEntries();
  const unsent = entries.some((entry) => entry.id === id);
  const read = useRead(`/dispenses/${id}`, undefined, { enabled: !unsent });
  const recent = useRecentDispenses();
  const among = (dispenses) => dispenses?.find((dispense) => dispense.dispense_id === id);
  const kept = among(recent.data);
  if (kept && recent.dataUpdatedAt >= read.dataUpdatedAt) return withData(recent, kept);
  return withData(read, read.data && among(dispensesAfter([read.data], entries, WAITING)));
}

/** Restricted doses that do not yet add up, oldest first. */
export const useOpenDoses = () =>
  usePagedRead(`/wards/${useWard().id}/open-doses`, undefined, useListPolling());
