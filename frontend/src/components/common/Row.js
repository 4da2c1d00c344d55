import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

// Roughly what the gutters, a disc and a figure take of a row, and what a heading's letter does.
const WIDTH_AROUND_TITLE = 195;
const LETTER_WIDTH = 9;

/** Whether a title would take more than two lines beside a figure, or break inside a word. */
function useIsSqueezed(title) {
  const { width, fontScale } = useWindowDimensions();
  const letters = (width - WIDTH_AROUND_TITLE) / LETTER_WIDTH / fontScale;
  return (
    typeof title === 'string' &&
    (title.length > 2 * letters || title.split(' ').some((word) => word.length > letters))
  );
}

/**
 * A list row: a disc (`icon` or `letters`, in `tone`), a title with any `pills` over its `caption` and children,
 * then `trailing`. A row that can be pressed and has nothing trailing shows a chevron. `bare` drops its padding.
 */
export function Row({
  icon,
  letters,
  tone,
  title,
  pills,
  caption,
  trailing,
  onPress,
  label,
  bare,
  children,
}) {
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  const titleOnTop = useIsSqueezed(title) && Boolean(trailing) && Boolean(caption || children);
  const heading = (
    <Inline wrap gap="xs" style={styles.heading}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {pills}
    </Inline>
  );
  return (
    <Frame {...(onPress && { onPress, label })} style={[styles.row, !bare && styles.padded]}>
      {titleOnTop && heading}
      <Inline>
        {Boolean(icon || letters) && <Disc icon={icon} text={letters} tone={tone} />}
        <Stack grow gap="xxs">
          {!titleOnTop && heading}
          {Boolean(caption) && <Text variant="caption">{caption}</Text>}
          {children}
        </Stack>
        {trailing ?? (onPress && <Icon name="chevron-forward" size="inline" />)}
      </Inline>
    </Frame>
  );
}

/** A number over its unit, for the end of a row. */
export function Figure({ amount, unit, tone, variant = 'title' }) {
  const styles = useStyles();
  return (
    <Stack gap="none" align="flex-end" style={styles.figure}>
      <Text variant={variant} tone={tone}>
        {amount}
      </Text>
      {unit !== undefined && (
        <Text variant="caption" align="right">
          {unit}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  row: { justifyContent: 'center', gap: space.xs },
  padded: { minHeight: size.key, paddingHorizontal: space.lg, paddingVertical: space.md },
  heading: { columnGap: space.sm },
  title: { maxWidth: '100%' },
  figure: { maxWidth: '40%' },
}));
