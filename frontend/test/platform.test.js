// Behaviour that exists only on a phone, driven by the events that the native side emits.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HOUR, SECOND } from '@twinlatch/rules';
import { addNetworkStateListener } from 'expo-network';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { createRef } from 'react';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Keyboard,
  Platform,
  Pressable,
  TextInput,
} from 'react-native';
import Toast from 'react-native-toast-message';
import { toast } from '../src/components/common';
import { FormScrollView } from '../src/components/common/FormScrollView';
import { enableCaptureProtection } from '../src/services/captureProtection';
import { watchNetwork } from '../src/services/network';
import { findNativeProblems } from './nativeProblems';
import { openApp, see, seeNo, tap, typePin, wait } from './openApp';

const WRISTBAND_CODE = '0048213';

const getCameras = () => screen.UNSAFE_queryAllByType('CameraView');
const getScannerInput = () => screen.getByTestId('scanner-input', { includeHiddenElements: true });

async function openDispenseScreen() {
  const app = await openApp();
  await tap('Dispense');
  return app;
}

async function scanWithCamera(result) {
  await act(async () => getCameras()[0].props.onBarcodeScanned(result));
}

async function waitForIdleLock() {
  jest.setSystemTime(Date.now() + HOUR);
  await wait(5 * SECOND);
  await see('Amara, enter your PIN');
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => jest.clearAllMocks());

test("a scan uses the code's raw value, which only Android reports apart from its display value", async () => {
  await openDispenseScreen();
  await scanWithCamera(
    Platform.select({ android: { raw: WRISTBAND_CODE, data: '48213' }, ios: { data: WRISTBAND_CODE } }),
  );
  await see('Dispense · Elena Horvat');
});

test('the lock releases the camera', async () => {
  await openDispenseScreen();
  expect(getCameras()).toHaveLength(1);
  await waitForIdleLock();
  expect(getCameras()).toHaveLength(0);
});

test("a typing scanner's code is read, and cleared from its input", async () => {
  await openDispenseScreen();
  fireEvent.changeText(getScannerInput(), WRISTBAND_CODE);
  fireEvent(getScannerInput(), 'submitEditing', { nativeEvent: { text: WRISTBAND_CODE } });
  await see('Dispense · Elena Horvat');
  expect(getScannerInput()).toHaveDisplayValue('');
});

test("a typing scanner's input takes the focus only when no other input has it", async () => {
  const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({});
  await openDispenseScreen();
  await wait(SECOND);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  getFocusedInput.mockRestore();
  await wait(SECOND);
  expect(TextInput.prototype.focus).toHaveBeenCalled();
});

test('a screen reader speaks a wrong PIN', async () => {
  await openApp();
  await tap('Lock');
  await typePin('135790');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That PIN is not right.');
});

test('capture protection that was refused is requested again when the app becomes active', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  preventScreenCaptureAsync.mockRejectedValueOnce(new Error('The app has no key window yet'));
  await act(async () => enableCaptureProtection());
  setAppState('active');
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(2);
  warn.mockRestore();
});

test('network events that report no change are ignored', () => {
  const listener = jest.fn();
  watchNetwork(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  emitNetworkState({ type: 'WIFI', isConnected: true });
  emitNetworkState({ type: 'WIFI', isConnected: true });
  emitNetworkState({ type: 'NONE', isConnected: false });
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('findNativeProblems reports text outside a Text, and a nested button', () => {
  render(
    <Pressable>
      {0}
      <Pressable aria-label="Take one" />
    </Pressable>,
  );
  expect(findNativeProblems(screen.toJSON())).toEqual([
    '"0" is outside a <Text>',
    '"Take one" is inside an accessible element, where VoiceOver cannot reach it',
  ]);
});

if (Platform.OS === 'ios') {
  test('a form scrolls to its focused input when the keyboard covers it', () => {
    const scrollRef = createRef();
    render(<FormScrollView ref={scrollRef} testID="form" />);
    const input = { getBoundingClientRect: () => ({ bottom: 600 }) };
    const geometry = { scrollTop: 30, contains: () => true, getBoundingClientRect: () => ({ bottom: 400 }) };
    const scrollView = Object.assign(scrollRef.current, geometry);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);

    fireEvent(screen.getByTestId('form'), 'layout');
    expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 278 });
  });

  test('a sheet is covered in the app switcher', async () => {
    await openApp();
    await tap('Enter it');
    expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
    setAppState('inactive');
    expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the back button goes one step back in a dispense', async () => {
    await openDispenseScreen();
    await tap(/Elena Horvat/);
    pressBackButton();
    await see('Tomas Lind');
    seeNo('Paracetamol');
  });

  test('the back button does not close the screen behind the lock', async () => {
    const app = await openDispenseScreen();
    await waitForIdleLock();
    pressBackButton();
    await typePin(app.nurse.pin);
    await see('Tomas Lind');
  });

  test('a toast appears at the top while the keyboard covers the bottom', async () => {
    jest.useFakeTimers();
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    const showToast = jest.spyOn(Toast, 'show');
    toast.failed('Check the fields');
    await wait(100);
    expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ position: 'top' }));
  });
}
