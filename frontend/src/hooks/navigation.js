import { CommonActions, NavigationContext, useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useSessionStatus } from './session';

/** Gives a function that closes the screen after a save, without the question about unsaved input. */
export function useLeave() {
  const navigation = useNavigation();
  return () => navigation.dispatch({ ...CommonActions.goBack(), finished: true });
}

/** False while another screen or the lock covers this one. Sheets and the camera must then be gone. */
export function useInFront() {
  const navigation = useContext(NavigationContext);
  const status = useSessionStatus();
  const subscribe = useCallback(
    (changed) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, changed));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const focused = useSyncExternalStore(subscribe, () => navigation?.isFocused());
  return !navigation || (focused && status === 'signedIn');
}

export const OfferedContext = createContext(() => true);

/** Gives a function that says whether this user, on this ward, has the screen of that name. */
export const useIsOffered = () => useContext(OfferedContext);
