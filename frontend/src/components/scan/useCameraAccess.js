import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform } from 'react-native';

/** Asks for the camera once. On a phone, `allowAction` is a Notice's action that asks again or opens Settings. */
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

  // Android can ask again after one refusal, and after "Only this time" has expired.
  const allowAction = permission?.canAskAgain
    ? { label: t('scan.allowCamera'), onPress: ask }
    : { label: t('scan.openSettings'), onPress: () => Linking.openSettings() };
  return {
    granted: Boolean(permission?.granted),
    denied: permission?.status === 'denied',
    allowAction: Platform.OS !== 'web' && allowAction,
  };
}
