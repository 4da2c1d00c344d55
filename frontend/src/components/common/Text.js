import { unbroken } from '@twinlatch/rules';
import { Children } from 'react';
import { Text as PaperText } from 'react-native-paper';
import { inkOf, useLook } from '../../theme';

/** Replaces the spaces inside amounts and dates with no-break spaces, in the string children of a Text. */
function preventAmountBreaks(children) {
  if (Array.isArray(children)) return Children.map(children, preventAmountBreaks);
  return typeof children === 'string' ? unbroken(children) : children;
}

/** `variant` is a type token. `tone` is a tone's or a colour's name; captions are muted unless given one. */
export function Text({ variant = 'body', tone, align, style, children, ...props }) {
  const look = useLook();
  const color = inkOf(look, tone ?? (variant === 'caption' ? 'muted' : 'text'));
  return (
    <PaperText
      {...props}
      style={[look.type[variant], { color, textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
    >
      {preventAmountBreaks(children)}
    </PaperText>
  );
}

/** Emphasis inside another Text, whose size it keeps. */
export function Strong({ tone = 'text', children }) {
  const look = useLook();
  return (
    <PaperText style={{ fontFamily: look.fonts.bold, color: inkOf(look, tone) }}>
      {preventAmountBreaks(children)}
    </PaperText>
  );
}
