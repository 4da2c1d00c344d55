import { View } from 'react-native';
import { makeStyles, useLook } from '../../theme';

/** How full something is, with a `mark` (the par level). It only repeats figures that are written beside it. */
export function LevelBar({ value, max, mark, tone = 'action' }) {
  const { tones } = useLook();
  const styles = useStyles();
  const share = (amount) => `${Math.min(100, (100 * amount) / Math.max(max, 1))}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: share(value), backgroundColor: tones[tone].bar }]} />
      {mark > 0 && <View style={[styles.mark, { left: share(mark) }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  track: {
    height: size.bar,
    marginVertical: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  fill: { height: size.bar, borderRadius: radius.round },
  mark: {
    position: 'absolute',
    top: -size.bar / 2,
    width: space.xxs,
    height: size.bar * 2,
    marginLeft: -size.line,
    backgroundColor: colors.text,
  },
}));
