import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { activePerson, activeWard, presentPeople, sessionStatus } from '../store/roster';
import { useDevice } from './device';

const useRoster = (select) => useStore(useDevice().roster.store, select);

/** starting, signedOut, locked or signedIn. */
export const useSessionStatus = () => useRoster(sessionStatus);

/** The profile of whoever holds the device. It stays while they are locked. */
export const useUser = () => useRoster((state) => activePerson(state)?.user ?? null);

export const useWard = () => useRoster(activeWard);

/** `{ signIn, signOut, lock, unlock, chooseWard, refreshUser, setPin, rememberPin, clearNotice }` */
export const useSessionActions = () => useDevice().actions;

/** A mutation of something that this device does, for a button that must show it busy or failed. */
export const useDeviceTask = (task, options) =>
  useMutation({ ...options, mutationFn: (given) => task(given) });

/** The profiles of those who have signed in on this device, the latest to use it first. */
export const useDevicePeople = () =>
  useRoster(useShallow((state) => presentPeople(state).map(({ user }) => user)));

/** Why the app signed someone out (ended) or locked (pinAgain) unasked, or null. */
export const useSessionNotice = () => useRoster((state) => state.notice);

/** Whether the user has a PIN that this device could not check without the server. */
export function useLacksOfflinePin() {
  const user = useUser();
  return useStore(useDevice().pinChecks, (held) => held[user.id] === false) && user.has_pin;
}

/** What keeps the app from starting (elsewhere or broken), and how to `mend` it. */
export function useStartProblem() {
  const { takeOver, start } = useDevice();
  const phase = useRoster((state) => state.phase);
  const mend = { elsewhere: takeOver, broken: start }[phase];
  return { problem: mend && phase, mend };
}

/** A function that puts off the idle lock. */
export const useNoteActivity = () => useDevice().noteActivity;
