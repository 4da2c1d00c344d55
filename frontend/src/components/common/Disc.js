import { View } from 'react-native';
import { useLook } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const LETTERING = { normal: 'label', large: 'title', huge: 'display' };
export const MOST_LETTERS = 3;

/** A tinted circle around an icon, or around a few letters. Longer `text` gives way to the icon. */
export function Disc({ icon = 'cube', text, tone = 'action', size = 'normal' }) {
  const look = useLook();
  const side = look.size.disc[size];
  const shape = { width: side, height: side, borderRadius: side / 2, backgroundColor: look.tones[tone].tint };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      {text && text.length <= MOST_LETTERS ? (
        <Text variant={LETTERING[size]} tone={tone} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      ) : (
        <Icon name={icon} tone={tone} size={size} />
      )}
    </View>
  );
}
