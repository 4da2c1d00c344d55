import { SECOND } from '@twinlatch/rules';
import { useEffect } from 'react';
import { useRead, useWrite, withData } from './api';
import { useRefetchOnStockChange } from './home';
import { useInFront } from './navigation';
import { useWard } from './session';
import { useStock } from './stock';

const LOCK_POLL_MS = 10 * SECOND;

/** The ward's stock, refetched when the screen comes to the front and when a colleague moves stock. */
export function useShownStock() {
  const stock = useStock();
  const { refetch } = stock;
  const inFront = useInFront();
  useEffect(() => {
    if (inFront) refetch({ cancelRefetch: false });
  }, [inFront, refetch]);
  useRefetchOnStockChange(stock);
  return stock;
}

/** One of the ward's units with its compartments. Its data is null if the ward has no such unit in use. */
export function useUnit(id) {
  const stock = useShownStock();
  return withData(stock, stock.data && (stock.data.units.find((unit) => unit.id === id) ?? null));
}

/** From the kept stock, so also offline. One that is archived or on another ward comes from the server. */
export function useCompartment(id) {
  const stock = useShownStock();
  const kept = stock.data?.compartments.find((compartment) => compartment.id === id);
  const absent = Boolean(stock.data) && !kept;
  const asked = useRead(absent && `/compartments/${id}`);
  return absent ? asked : withData(stock, kept);
}

/** When a unit locks again. A colleague's dispense opens it too, so the short list of units is polled. */
export function useUnlockedUntil(unit) {
  const options = { enabled: useInFront(), refetchInterval: LOCK_POLL_MS };
  const polled = useRead(`/wards/${useWard().id}/units`, undefined, options).data?.find(
    ({ id }) => id === unit?.id,
  );
  return Math.max(...[unit, polled].map((known) => Date.parse(known?.unlocked_until) || 0));
}

export const useArchivedUnits = () => useRead(`/wards/${useWard().id}/units`, { archived: 'true' });

/** A write that ends once the stock has been read again, so that the screen behind it never shows the old state. */
function useStorageWrite(write) {
  const { refetch } = useStock();
  return useWrite(write, { onSuccess: () => refetch({ cancelRefetch: false }) });
}

export function useSaveUnit(id) {
  const wardId = useWard().id;
  return useStorageWrite((api, unit) =>
    id ? api.patch(`/units/${id}`, unit) : api.post(`/wards/${wardId}/units`, unit),
  );
}

export const useSaveCompartment = (unitId, id) =>
  useStorageWrite((api, compartment) =>
    id
      ? api.patch(`/compartments/${id}`, compartment)
      : api.post(`/units/${unitId}/compartments`, compartment),
  );

export const useMendLot = (id) => useStorageWrite((api, mend) => api.patch(`/lots/${id}`, mend));
