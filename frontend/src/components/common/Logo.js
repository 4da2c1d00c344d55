import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useLook } from '../../theme';

/** Two links, for a solid background. */
export function Logo() {
  const { colors, size } = useLook();
  const link = { fill: 'none', strokeWidth: 5 };
  return (
    <View aria-hidden>
      <Svg width={size.disc.huge} height={size.disc.huge} viewBox="0 0 96 96">
        <Circle cx={48} cy={48} r={48} fill={colors.shade} />
        <Rect {...link} x={21} y={35} width={35} height={26} rx={13} stroke={colors.onSolid} />
        <Rect {...link} x={40} y={35} width={35} height={26} rx={13} stroke={colors.accentLight} />
        <Path {...link} d="M43 35a13 13 0 0 1 13 13" stroke={colors.onSolid} />
      </Svg>
    </View>
  );
}
