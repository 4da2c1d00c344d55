import { SECOND } from '@twinlatch/rules';
import { usePagedRead, useRead, useWrite } from './api';
import { useInFront } from './navigation';
import { useWard } from './session';

// A colleague may start a bag, or a pharmacist recall one of its lots, at any moment.
const useLive = () => ({ enabled: useInFront(), staleTime: 0, refetchInterval: 15 * SECOND });

/** `status` is open or done. Open bags are sorted on the phone, so they come in one page. */
export const useBags = (status) =>
  usePagedRead('/iv', { ward_id: useWard().id, status, limit: status === 'open' ? 500 : 30 }, useLive());

export const useBag = (id) => useRead(id && `/iv/${id}`, undefined, useLive());

/** What was dispensed for a patient and can still go in a bag. */
export const useLinkable = (patientId) =>
  useRead(patientId && `/patients/${patientId}/iv-dispenses`, undefined, { staleTime: 0 });

/** A mutation that checks a label, and a wristband if there is one. It starts nothing. */
export function useBagCheck() {
  const ward = useWard();
  return useWrite((api, codes) => api.post(`/wards/${ward.id}/iv-check`, codes));
}
