import { Text as PaperText } from 'react-native-paper';
import { inkOf, useLook } from '../../theme';

/** `variant` is a type token. `tone` is a tone's or a colour's name; captions are muted unless given one. */
export function Text({ variant = 'body', tone, align, style, ...props }) {
  const look = useLook();
  const color = inkOf(look, tone ?? (variant === 'caption' ? 'muted' : 'text'));
  return (
    <PaperText
      {...props}
      style={[look.type[variant], { color, textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
    />
  );
}

/** Emphasis inside another Text, whose size it keeps. */
export function Strong({ tone = 'text', children }) {
  const look = useLook();
  return <PaperText style={{ fontFamily: look.fonts.bold, color: inkOf(look, tone) }}>{children}</PaperText>;
}
