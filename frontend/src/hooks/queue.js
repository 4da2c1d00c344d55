import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDevice } from './device';
import { useWard } from './session';

export const WAITING = { waiting: true };

const useEntries = (wanted) =>
  useStore(
    useDevice().queue.store,
    useShallow(({ list }) => list.filter((entry) => !entry.live && wanted(entry))),
  );

/** Everyone's unsent entries for the active ward: whoever made them, the stock has moved. */
export function useWardEntries() {
  const wardId = useWard()?.id;
  return useEntries(({ about }) => about.ward_id === wardId);
}
