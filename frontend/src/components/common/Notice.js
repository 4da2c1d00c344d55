import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/accessibility';
import { makeStyles, useLook } from '../../theme';
import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ICONS = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  restricted: 'shield-checkmark',
};

/**
 * A tinted line of advice, with its text as children. With `onPress` it is a banner that leads somewhere,
 * with `action` (`{ label, onPress }`) it ends in a link, and with `alert` a screen reader says it at once.
 */
export function Notice({ tone = 'neutral', icon, title, onPress, action, alert, children }) {
  const { isNarrow, tones } = useLook();
  const styles = useStyles();
  useAnnouncement(alert && [title, children].filter((part) => typeof part === 'string').join('. '));
  const Frame = onPress ? Tappable : View;
  const paint = { backgroundColor: tones[tone].tint, borderColor: tones[tone].line };
  const link = action && (
    <ActionButton kind="plain" tone={tone === 'neutral' ? 'action' : tone} {...action} />
  );
  return (
    <Frame
      {...(onPress ? { onPress } : alert && { role: 'alert' })}
      style={[styles.notice, paint, title && styles.banner]}
    >
      <Icon
        name={icon ?? ICONS[tone] ?? 'information-circle'}
        tone={tone}
        size={title ? 'normal' : 'inline'}
      />
      <Stack grow gap="none" style={styles.words}>
        {title && (
          <Text variant="heading" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(children) && (
          <Text variant="note" tone={tone}>
            {children}
          </Text>
        )}
        {isNarrow && link && <View style={styles.linkBelow}>{link}</View>}
      </Stack>
      {!isNarrow && link}
      {onPress && <Icon name="chevron-forward" tone={tone} size="inline" />}
    </Frame>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  banner: {
    gap: space.md,
    paddingVertical: space.xs,
    minHeight: size.touch,
    borderWidth: size.line,
    borderRadius: radius.card,
  },
  words: { paddingVertical: space.sm },
  linkBelow: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.sm },
}));
