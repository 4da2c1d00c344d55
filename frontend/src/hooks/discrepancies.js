import { usePagedRead, useRead } from './api';
import { useListPolling } from './polling';
import { useWard } from './session';

export const useDiscrepancies = (status) =>
  usePagedRead('/discrepancies', { ward_id: useWard().id, status }, useListPolling());

export const useDiscrepancy = (id) => useRead(`/discrepancies/${id}`);

export const useMovementsSinceAgreed = (id) => usePagedRead(`/discrepancies/${id}/movements`);
