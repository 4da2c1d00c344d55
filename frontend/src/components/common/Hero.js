import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInFront } from '../../hooks/navigation';
import { makeStyles, useLook } from '../../theme';
import { Column, Stack } from './Layout';

/** A solid card. Text inside it takes the `onSolid` tone. */
export function SolidPanel({ tone = 'action', style, children }) {
  const { tones } = useLook();
  const styles = useStyles();
  return (
    <Stack style={[styles.panel, { backgroundColor: tones[tone].solid }, style]}>
      {tone === 'action' && <View style={styles.glow} />}
      {children}
    </Stack>
  );
}

/** The solid top of a screen, running under the status bar. Give it to Screen as `hero`. */
export function Hero({ tone, style, children }) {
  const { space } = useLook();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const inFront = useInFront();
  return (
    <SolidPanel tone={tone} style={[styles.hero, { paddingTop: top + space.lg }, style]}>
      {inFront && <StatusBar style="light" />}
      <Column style={styles.gutter}>{children}</Column>
    </SolidPanel>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  panel: { padding: space.lg, borderRadius: radius.card, overflow: 'hidden' },
  hero: {
    paddingHorizontal: 0,
    borderRadius: 0,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  gutter: { paddingHorizontal: space.lg },
  glow: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: space.huge * 3,
    height: space.huge * 3,
    borderBottomLeftRadius: space.huge * 3,
    backgroundColor: colors.glow,
  },
}));
