import { unbroken } from '@twinlatch/rules';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, useLook } from '../../theme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

// Estimates in points: the row's margins and padding, a disc, a trailing figure, and a character of the title.
const MARGINS_WIDTH = 66;
const DISC_WIDTH = 52;
const FIGURE_WIDTH = 76;
const AVERAGE_CHARACTER_WIDTH = 9;
// Drug names such as HYDROmorphone are wider than average.
const WIDE_CHARACTER_WIDTH = 10.5;

/** Whether `title` fits beside a trailing figure in two lines, without a break inside a word. */
function useTitleFitsBesideFigure(title, hasDisc) {
  const { size } = useLook();
  const { width, fontScale } = useWindowDimensions();
  if (typeof title !== 'string') return true;
  const contentWidth = Math.min(width, size.column) - MARGINS_WIDTH - (hasDisc ? DISC_WIDTH : 0);
  const titleWidth = contentWidth / fontScale - FIGURE_WIDTH;
  return (
    title.length * AVERAGE_CHARACTER_WIDTH <= 2 * titleWidth &&
    unbroken(title)
      .split(' ')
      .every((word) => word.length * WIDE_CHARACTER_WIDTH <= titleWidth)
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
  const { isNarrow } = useLook();
  const Frame = onPress ? Tappable : View;
  // On a narrow screen a row with several lines needs the width of its icon, which only repeats the text.
  const omitsIcon = isNarrow && children !== undefined;
  const hasDisc = Boolean(letters || (icon && !omitsIcon));
  const titleFits = useTitleFitsBesideFigure(title, hasDisc);
  const isTrailingBelowTitle = !titleFits && Boolean(trailing) && Boolean(caption || children);
  const details = (
    <>
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      {children}
    </>
  );
  const trailingView = trailing && <Inline style={styles.trailing}>{trailing}</Inline>;
  const chevron = onPress && <Icon name="chevron-forward" size="inline" />;
  return (
    <Frame {...(onPress && { onPress, label })} style={[styles.row, !bare && styles.padded]}>
      {hasDisc && <Disc icon={icon} text={letters} tone={tone} />}
      <Stack grow gap="xxs">
        <Inline wrap gap="none" style={styles.heading}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {pills}
        </Inline>
        {isTrailingBelowTitle ? (
          <Inline wrap gap="xs" style={styles.detailsLine}>
            <Stack gap="xxs" style={styles.details}>
              {details}
            </Stack>
            {trailingView}
          </Inline>
        ) : (
          details
        )}
      </Stack>
      {!isTrailingBelowTitle && (trailingView ?? chevron)}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  padded: { minHeight: size.key, paddingHorizontal: space.lg, paddingVertical: space.md },
  heading: { columnGap: space.sm },
  title: { maxWidth: '100%' },
  detailsLine: { justifyContent: 'flex-end', columnGap: space.md },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: size.touch * 2.5 },
  trailing: { maxWidth: '50%' },
  figure: { flexShrink: 1 },
}));
