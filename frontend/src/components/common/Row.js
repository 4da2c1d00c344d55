import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * A list row: a disc (`icon` or `letters`, in `tone`), a title with any `pills` over its `caption` and children,
 * then `trailing`. A row that can be pressed and has nothing trailing shows a chevron.
 */
export function Row({ icon, letters, tone, title, pills, caption, trailing, onPress, label, children }) {
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame {...(onPress && { onPress, label })} style={styles.row}>
      {Boolean(icon || letters) && <Disc icon={icon} text={letters} tone={tone} />}
      <Stack grow gap="xxs">
        <Inline wrap gap="xs" style={styles.title}>
          <Text variant="heading">{title}</Text>
          {pills}
        </Inline>
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
        {children}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-forward" size="inline" />)}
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.key,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  title: { columnGap: space.sm },
  figure: { maxWidth: '40%' },
}));
