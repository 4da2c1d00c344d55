import { levelsOf, SECOND } from '@twinlatch/rules';
import { usePagedRead, useRead, useWrite } from './api';
import { useToday } from './clock';
import { useDraft } from './drafts';
import { useInFront } from './navigation';
import { useWard } from './session';
import { useStock } from './stock';

const WATCH_MS = 15 * SECOND;

/** Orders move on by other people's hands, so they are read again on each visit and while they are in view. */
const useWatching = () => ({ subscribed: useInFront(), refetchInterval: WATCH_MS });

export const useSuggestedOrder = () => useRead(`/wards/${useWard().id}/suggested-order`, null, useWatching());

/** `status` is open or closed. */
export const useOrders = (status) =>
  usePagedRead('/orders', { ward_id: useWard().id, status }, useWatching());

export const useOrder = (id) => useRead(`/orders/${id}`, null, useWatching());

/** A mutation of `{ step, reason? }` on the revision that `query` shows. It is pending until that shows the result. */
export function useOrderStep(query, options) {
  const { id, revision } = query.data ?? {};
  return useWrite((api, { step, reason }) => api.post(`/orders/${id}/${step}`, { reason, revision }), {
    ...options,
    onSettled: () => query.refetch(),
  });
}

export const useOrderEdit = (options) =>
  useWrite((api, { id, ...changes }) => api.patch(`/orders/${id}`, changes), options);

/** The lots that the user has checked in against `orderId` and not yet sent, as `useDraft` returns them. */
export const useDeliveryDraft = (orderId) => useDraft(`delivery/${orderId}`);

/** Gives a function from an item's id to the ward's compartments for it, or undefined until the stock is known. */
export function usePlacesOf() {
  // Every row asks, and scrolling a list must not read the ward's stock again.
  const compartments = useStock({ refetchOnMount: false }).data?.compartments;
  return (itemId) => compartments?.filter((compartment) => compartment.item_id === itemId);
}

/** An item's stock and levels over the whole ward: null if it has no compartment, undefined until that is known. */
export function useWardLevels(itemId) {
  const today = useToday();
  const places = usePlacesOf()(itemId);
  return places && (places.length ? levelsOf(places, today) : null);
}
