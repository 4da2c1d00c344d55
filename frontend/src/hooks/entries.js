import { usePagedRead, useRead } from './api';
import { useRefetchOnStockChange } from './home';
import { useInFront } from './navigation';
import { useWard } from './session';

const PAGE_SIZE = 50;
// Enough for a few lines, each of which can be made of several rows.
const RECENT_ROWS = 12;

/** Ledger rows, newest first: a compartment's, a patient's on any of the reader's wards, or else the ward's. */
export function useEntries({ compartmentId, patientId, limit = PAGE_SIZE } = {}, options) {
  const wardId = useWard().id;
  const scope =
    compartmentId || patientId
      ? { compartment_id: compartmentId, patient_id: patientId }
      : { ward_id: wardId };
  return usePagedRead('/transactions', { ...scope, limit }, options);
}

export function useRecentEntries(filter) {
  const query = useEntries({ ...filter, limit: RECENT_ROWS }, { enabled: useInFront() });
  useRefetchOnStockChange(query);
  return query;
}

/** One operation, as `{ id, entries }`. */
export const useEntry = (id) => useRead(`/transactions/${id}`);

export const useWardEvents = () => usePagedRead(`/wards/${useWard().id}/events`, { limit: PAGE_SIZE });
