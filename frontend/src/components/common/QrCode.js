import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useLook } from '../../theme';

/** Black on white with a quiet zone, also at night, so that any scanner reads it. */
export function QrCode({ value, label, small }) {
  const { colors, space, radius } = useLook();
  const frame = {
    alignSelf: 'center',
    padding: small ? space.md : space.xl,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  };
  return (
    <View accessible role="img" aria-label={label} style={frame}>
      <QRCode
        value={value}
        size={space.huge * (small ? 1.5 : 3)}
        color={colors.print}
        backgroundColor={colors.paper}
      />
    </View>
  );
}
