import { makeStyles, useLook } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** `kind` is solid for a screen's main action, soft for its others and plain for a link. */
export function ActionButton({
  label,
  spoken,
  icon,
  onPress,
  kind = 'solid',
  tone = 'action',
  busy,
  disabled,
  grow,
}) {
  const look = useLook();
  const styles = useStyles();
  const shown = disabled ? 'neutral' : tone;
  const solid = kind === 'solid' && !disabled;
  const ink = solid ? 'onSolid' : shown;
  // Buttons that share a row need their whole width for the label.
  const showsIcon = Boolean(icon) && !(grow && look.isNarrow);
  const fill = { backgroundColor: look.tones[shown][solid ? 'solid' : 'tint'] };
  return (
    <Tappable
      label={spoken ?? label}
      onPress={onPress}
      disabled={Boolean(disabled || busy)}
      aria-busy={Boolean(busy)}
      style={[styles.button, kind === 'plain' ? styles.plain : fill, grow && styles.grow]}
    >
      {busy ? (
        <Spinner tone={ink} />
      ) : (
        <>
          {showsIcon && <Icon name={icon} tone={ink} size="inline" />}
          <Text variant={kind === 'plain' ? 'label' : 'heading'} tone={ink} align="center">
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    minWidth: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  plain: { minHeight: size.touch, paddingHorizontal: space.sm },
  grow: { flex: 1, paddingHorizontal: space.sm },
}));
