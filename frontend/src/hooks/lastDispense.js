import { sumOfDoses, totalQuantity } from '@twinlatch/rules';
import { useRead } from './api';
import { useOnline } from './connection';
import { useRecentDispenses } from './dispenses';
import { useListPolling } from './polling';

function asLastDispense(dispense) {
  const rows = dispense.entries.filter((row) => row.type === 'dispense');
  return { ...dispense, quantity: totalQuantity(rows), dose: rows[0].dose && sumOfDoses(rows) };
}

/** The latest dispense of an item for a patient that the server, or this device's own queue, knows of. */
export function useLastDispense(patientId, itemId) {
  const online = useOnline();
  const query = useRead(
    `/patients/${patientId}/last-dispense`,
    { item_id: itemId },
    { staleTime: 0, gcTime: 0, ...useListPolling() },
  );
  // The kept list is only the fallback for `query`, so it is not fetched again.
  const kept = useRecentDispenses({ refetchOnMount: false }).data?.find(
    (dispense) => dispense.patient_id === patientId && dispense.item_id === itemId,
  );
  const fromDevice = kept && (kept.waiting || !query.isSuccess) && asLastDispense(kept);
  const [last] = [query.data, fromDevice]
    .filter(Boolean)
    .sort((a, b) => new Date(b.occurred_at) - new Date(a.occurred_at));
  return { last, checked: query.isSuccess, failed: query.isError || !online };
}
