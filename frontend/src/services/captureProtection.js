import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

const FULL_BLUR = 1;
let mountCount = 0;

/**
 * Keeps patient data out of screenshots and the app switcher. Run it as an effect of the root component:
 * both platforms reject the request until the app has a window.
 */
export function enableCaptureProtection() {
  if (Platform.OS === 'web') return undefined;
  if (Platform.OS === 'ios') enableAppSwitcherProtectionAsync(FULL_BLUR).catch(console.warn);

  // Android mounts the app again in each new Activity, and the library ignores a key that it has already applied.
  mountCount += 1;
  const key = `mount-${mountCount}`;
  const preventCapture = () => preventScreenCaptureAsync(key).catch(console.warn);
  preventCapture();
  // Retries a request that was made before the window was on screen.
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && preventCapture());
  return () => subscription.remove();
}
