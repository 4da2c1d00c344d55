import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { buzzRefused, buzzSaved } from '../../services/haptics';
import { makeStyles, useLook } from '../../theme';
import { failureText } from '../../utils/failureText';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

/** The library moves a bottom toast above the keyboard only on iOS. */
const getPositionOverride = () =>
  Platform.OS === 'android' && Keyboard.isVisible() ? { position: 'top' } : {};

function show(text, props, visibilityTime) {
  // A sheet that closes in the same moment takes its own host with it, so wait until it has gone.
  setTimeout(
    () => Toast.show({ type: 'line', text1: text, props, visibilityTime, ...getPositionOverride() }),
    50,
  );
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  done(text) {
    buzzSaved();
    show(text, { tone: 'success', icon: 'checkmark-circle' }, 2500);
  },
  note: (text) => show(text, { tone: 'neutral', icon: 'information-circle' }, 4000),
  /** Takes an error, or the words themselves. */
  failed(error) {
    buzzRefused();
    show(
      typeof error === 'string' ? error : failureText(error),
      { tone: 'danger', icon: 'alert-circle' },
      6000,
    );
  },
};

function ToastLine({ text, tone, icon }) {
  const { tones } = useLook();
  const styles = useStyles();
  return (
    <Inline role="alert" style={[styles.toast, { backgroundColor: tones[tone].solid }]}>
      <Icon name={icon} tone="onSolid" />
      <Text variant="label" tone="onSolid">
        {text}
      </Text>
    </Inline>
  );
}

const config = {
  line: ({ isVisible, text1, props }) => (isVisible ? <ToastLine text={text1} {...props} /> : null),
};

/**
 * Where toasts appear: above the footer or tab bar, clear of the title and the back arrow. A native modal
 * covers the app's host, so each has its own, at the `top`, clear of its keys and buttons.
 */
export function ToastHost({ position = 'bottom' }) {
  const { space, size } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="line"
      config={config}
      position={position}
      topOffset={top + space.sm}
      bottomOffset={bottom + size.tabBar + space.xl}
    />
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  toast: {
    pointerEvents: 'none',
    width: '92%',
    maxWidth: size.keypad,
    minHeight: size.touch,
    padding: space.md,
    borderRadius: radius.control,
  },
}));
