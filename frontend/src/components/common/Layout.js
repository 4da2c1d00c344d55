import { View } from 'react-native';
import { useLook } from '../../theme';

const GROW = { flex: 1, minWidth: 0 };

/** Children one under another. `gap` is a spacing token, and `grow` fills the space that is left. */
export function Stack({ gap = 'md', align, grow, style, ...props }) {
  const { space } = useLook();
  return (
    <View
      {...props}
      style={[{ rowGap: space[gap], columnGap: space[gap], alignItems: align }, grow && GROW, style]}
    />
  );
}

/** Children side by side. `spread` pushes them apart, and `wrap` lets them run on to a new line. */
export function Inline({ gap = 'md', align = 'center', spread, wrap, style, ...props }) {
  const flow = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : undefined,
    justifyContent: spread ? 'space-between' : undefined,
  };
  return <Stack {...props} gap={gap} align={align} style={[flow, style]} />;
}

/** Keeps content at a readable width, in the middle of a wide screen. */
export function Column({ style, ...props }) {
  const { size } = useLook();
  return <Stack {...props} style={[{ width: '100%', maxWidth: size.column, alignSelf: 'center' }, style]} />;
}
