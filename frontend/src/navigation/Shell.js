import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard, Page, ToastHost, Waiting } from '../components/common';
import { useRaisedEntryToast } from '../components/connection/useRaisedEntryToast';
import { useNoteActivity, useSessionStatus, useUser } from '../hooks/session';
import { i18n } from '../i18n';
import { LockScreen } from '../screens/session/LockScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { prepareBarcodeReader } from '../services/barcodeReader';
import { LookProvider } from '../theme/LookProvider';
import { GestureRoot } from './GestureRoot';
import { WardStack } from './WardStack';

function BySession() {
  const status = useSessionStatus();
  const user = useUser();
  const noteActivity = useNoteActivity();
  const locked = status === 'locked';
  useRaisedEntryToast();

  useEffect(() => {
    if (!locked) return undefined;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    // Android's back button must not reach the screens behind the lock.
    const blocker = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => blocker.remove();
  }, [locked]);

  function noteTouch() {
    noteActivity();
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
      {/* Hidden rather than unmounted, so that the same person comes back to the form that they left. */}
      {user && (locked || status === 'signedIn') && (
        <View
          key={user.id}
          collapsable={false}
          aria-hidden={locked}
          style={locked ? styles.hidden : styles.fill}
        >
          <CrashGuard>
            <WardStack />
          </CrashGuard>
        </View>
      )}
      {status === 'starting' && (
        <Page>
          <Waiting />
        </Page>
      )}
      {status === 'signedOut' && <SignInScreen />}
      {locked && <LockScreen />}
      <ToastHost key={status} />
    </View>
  );
}

export function Shell() {
  useEffect(prepareBarcodeReader, []);
  return (
    <GestureRoot style={styles.fill}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <LookProvider>
            <StatusBar style="auto" />
            <BySession />
          </LookProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: Platform.select({
    // On iOS `display: 'none'` destroys the native views, and with them the stack's screens and scroll positions.
    ios: { position: 'absolute', width: '100%', height: '100%', opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
