import { useStore } from 'zustand';
import { useDevice } from './device';

/** Whether the server answers. Wi-Fi that leads nowhere counts as offline. */
export const useOnline = () => useStore(useDevice().connection.store, (state) => state.online);
