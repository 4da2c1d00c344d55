import { useSyncExternalStore } from 'react';
import { AppState, Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useInFront } from '../../hooks/navigation';
import { useLook } from '../../theme';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ToastHost } from './Toasts';

// An iPhone's modal is portrait-only by default, whatever the app's orientation.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** On iOS, expo-screen-capture blurs only the root view, which lies beneath a modal. */
function AppSwitcherCover() {
  const { colors } = useLook();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  if (appState !== 'inactive' && appState !== 'background') return null;
  return (
    <View testID="app-switcher-cover" style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]} />
  );
}

/** A layer over the whole app. A native modal would also cover the lock screen, so it leaves while that is up. */
export function Overlay({ visible, label, onClose, children }) {
  const inFront = useInFront();
  if (!visible || !inFront) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Portal.Host>
        <KeyboardAvoider>{children}</KeyboardAvoider>
      </Portal.Host>
      <ToastHost position="top" />
      {Platform.OS === 'ios' && <AppSwitcherCover />}
    </Modal>
  );
}
