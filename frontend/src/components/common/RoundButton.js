import { useLook } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const INKS = { soft: 'action', plain: 'text', onSolid: 'onSolid' };

/** An icon, or a few letters, in a circle. `label` is what a screen reader says. `kind` is soft, plain or onSolid. */
export function RoundButton({ icon, text, label, onPress, kind = 'soft', disabled }) {
  const { colors, tones, size, radius } = useLook();
  const fills = {
    soft: disabled ? colors.inset : tones.action.tint,
    plain: colors.clear,
    onSolid: colors.shade,
  };
  const ink = disabled ? 'fieldLine' : INKS[kind];
  const shape = {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    backgroundColor: fills[kind],
  };
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[shape, { alignItems: 'center', justifyContent: 'center' }]}
    >
      {icon ? (
        <Icon name={icon} tone={ink} />
      ) : (
        <Text variant="label" tone={ink} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      )}
    </Tappable>
  );
}
