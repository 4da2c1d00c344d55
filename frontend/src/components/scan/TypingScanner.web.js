import { useEffect, useEffectEvent, useRef } from 'react';
import { watchKeys } from '../../services/keys';

const FORGET_AFTER_MS = 1000;

/** Reads a USB or Bluetooth scanner, which types its code and presses Enter. */
export function TypingScanner({ onRead, onSeparatorInField }) {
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
