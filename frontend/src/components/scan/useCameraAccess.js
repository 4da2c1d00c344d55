import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform } from 'react-native';

/** Asks for the camera once. On a phone, `settingsLink` is a Notice's action that leads to where it can be allowed. */
export function useCameraAccess() {
  const { t } = useTranslation();
  const [permission, ask, check] = useCameraPermissions();

  const undecided = permission?.status === 'undetermined';
  useEffect(() => {
    if (undecided) ask();
  }, [undecided, ask]);
  // The user may come back from Settings having allowed it.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => watch.remove();
  }, [check]);

  return {
    granted: Boolean(permission?.granted),
    denied: permission?.status === 'denied',
    settingsLink: Platform.OS !== 'web' && {
      label: t('scan.openSettings'),
      onPress: () => Linking.openSettings(),
    },
  };
}
