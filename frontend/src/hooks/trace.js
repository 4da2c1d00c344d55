import { usePagedRead, useRead, useWrite } from './api';

const FRESH = { staleTime: 0 };

export const useTrace = (lot) => useRead(lot && '/trace', { lot }, FRESH);

export const useLotUses = (lotId) => usePagedRead(`/trace/${lotId}/uses`, { limit: 20 }, FRESH);

/** `status` is active or lifted. */
export const useHolds = (status) => usePagedRead('/holds', { status }, FRESH);

export const usePlaceHold = (options) =>
  useWrite((api, { lot, reason }) => api.post('/holds', { lot_id: lot.id, reason }), options);

export const useLiftHold = (options) =>
  useWrite((api, { lot, reason }) => api.post(`/holds/${lot.hold.id}/lift`, { reason }), options);
