import { useEffect, useEffectEvent, useRef } from 'react';
import { watchKeys } from '../../services/keys';

// Measured between key events, not between their handlers: a busy main thread must not truncate a code.
const KEY_TIMEOUT_MS = 3000;

/** Reads a USB or Bluetooth scanner, which types its code and presses Enter. */
export function TypingScanner({ onRead, onSeparatorInField }) {
  const typed = useRef({ text: '', at: 0 });
  const hear = useEffectEvent((key, { inField, timeStamp }) => {
    if (inField) {
      onSeparatorInField(key);
      return true;
    }
    const text = timeStamp - typed.current.at < KEY_TIMEOUT_MS ? typed.current.text : '';
    if (key === 'Enter' && text) {
      typed.current = { text: '', at: 0 };
      onRead(text);
      return true;
    }
    // A lone space presses the focused button.
    if (key.length !== 1 || (key === ' ' && !text)) return false;
    typed.current = { text: text + key, at: timeStamp };
    return true;
  });
  useEffect(() => watchKeys((...heard) => hear(...heard)), []);
  return null;
}
