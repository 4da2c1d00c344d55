import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Keeps patients out of the app switcher, and out of screenshots, which a backup would carry off. */
export async function hideFromAppSwitcher() {
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(FULL_BLUR);
  if (Platform.OS !== 'web') await preventScreenCaptureAsync();
}
