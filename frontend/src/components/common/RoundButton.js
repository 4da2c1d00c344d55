import { useLook } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const INKS = { soft: 'action', plain: 'text', onSolid: 'onSolid' };

/** An icon in a circle. `label` is what a screen reader says. `kind` is soft, plain or onSolid. */
export function RoundButton({ icon, label, onPress, kind = 'soft', disabled }) {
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
      <Icon name={icon} tone={ink} />
    </Tappable>
  );
}
