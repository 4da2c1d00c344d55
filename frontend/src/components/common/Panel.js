import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { makeStyles, useLook } from '../../theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A bordered card. `title` and `icon` head a form's section, and `onPress` makes all of it a button. */
export function Panel({ title, icon, gap = 'md', onPress, label, style, children }) {
  const { space } = useLook();
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      {...(onPress && { onPress, label })}
      style={[styles.frame, styles.padded, { gap: space[gap] }, style]}
    >
      {title && (
        <Inline gap="sm">
          {icon && <Icon name={icon} tone="action" size="inline" />}
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        </Inline>
      )}
      {children}
    </Frame>
  );
}

/** Rows that share one card, with a line between them. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Rule inset />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's slice of such a card, for a windowed list. */
export function RowSlice({ first, last, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, !first && styles.openTop, !last && styles.openBottom]}>
      {!first && <Rule inset />}
      {children}
    </View>
  );
}

export function Rule({ inset }) {
  const styles = useStyles();
  return <Divider bold style={inset && styles.inset} />;
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: size.line,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  inset: { marginHorizontal: space.lg },
}));
