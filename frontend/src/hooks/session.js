import { useStore } from 'zustand';
import { activePerson, activeWard, sessionStatus } from '../store/roster';
import { useDevice } from './device';

const useRoster = (select) => useStore(useDevice().roster.store, select);

/** starting, signedOut, locked or signedIn. */
export const useSessionStatus = () => useRoster(sessionStatus);

/** The profile of whoever holds the device. It stays while they are locked. */
export const useUser = () => useRoster((state) => activePerson(state)?.user ?? null);

export const useWard = () => useRoster(activeWard);

/** `{ signIn, signOut, lock, unlock, chooseWard, refreshUser, setPin, rememberPin, clearNotice }` */
export const useSessionActions = () => useDevice().actions;

/** A function that puts off the idle lock. */
export const useNoteActivity = () => useDevice().noteActivity;
