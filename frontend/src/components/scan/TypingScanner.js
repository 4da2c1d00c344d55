import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { SEES_KEYS, watchKeys } from '../../services/keys';

const FORGET_AFTER_MS = 1000;
const UNSEEN = { position: 'absolute', width: 1, height: 1, opacity: 0 };

function KeyListener({ onRead, onSeparatorInField }) {
  const typed = useRef({ text: '', at: 0 });
  const hear = useEffectEvent((key, { inField }) => {
    if (inField) {
      onSeparatorInField(key);
      return true;
    }
    const text = Date.now() - typed.current.at < FORGET_AFTER_MS ? typed.current.text : '';
    if (key === 'Enter' && text) {
      typed.current = { text: '', at: 0 };
      onRead(text);
      return true;
    }
    // A lone space presses the focused button.
    if (key.length !== 1 || (key === ' ' && !text)) return false;
    typed.current = { text: text + key, at: Date.now() };
    return true;
  });
  useEffect(() => watchKeys((...heard) => hear(...heard)), []);
  return null;
}

function HiddenField({ onRead }) {
  const field = useRef(null);
  // It takes the keys back whenever the user has finished with a visible field.
  useEffect(() => {
    const watch = Keyboard.addListener('keyboardDidHide', () => field.current?.focus());
    return () => watch.remove();
  }, []);
  function submit({ nativeEvent: { text } }) {
    field.current.clear();
    if (text) onRead(text);
  }
  return (
    <TextInput
      ref={field}
      aria-hidden
      autoFocus
      caretHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={submit}
      style={UNSEEN}
    />
  );
}

/** Hears a USB or Bluetooth scanner, which types its code and presses Enter. */
export const TypingScanner = SEES_KEYS ? KeyListener : HiddenField;
