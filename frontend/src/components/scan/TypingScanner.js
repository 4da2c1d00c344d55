import { useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { Portal } from 'react-native-paper';

const FOCUS_CHECK_INTERVAL_MS = 300;
const HIDDEN_STYLE = { position: 'absolute', width: 1, height: 1, opacity: 0 };

/** Returns a ref for an input that takes the focus whenever no visible input is in use. */
function useFallbackFocus() {
  const inputRef = useRef(null);
  useEffect(() => {
    const focusInput = () => inputRef.current?.focus();
    // React Native has no global blur event, and emits no keyboard event while a scanner replaces the keyboard.
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) focusInput();
    }, FOCUS_CHECK_INTERVAL_MS);
    // Android's back button hides the keyboard but leaves its input focused.
    const subscription =
      Platform.OS === 'android' ? Keyboard.addListener('keyboardDidHide', focusInput) : null;
    return () => {
      clearInterval(timer);
      subscription?.remove();
    };
  }, []);
  return inputRef;
}

function HiddenInput({ onRead }) {
  const inputRef = useFallbackFocus();
  // Controlled, because the native input drops a `clear()` that JavaScript sends while it is behind on keystrokes.
  const [text, setText] = useState('');

  function submitCode({ nativeEvent }) {
    setText('');
    if (nativeEvent.text) onRead(nativeEvent.text);
  }

  return (
    <TextInput
      ref={inputRef}
      testID="scanner-input"
      aria-hidden
      autoFocus
      caretHidden
      showSoftInputOnFocus={false}
      // iOS would otherwise turn quotes and hyphens in a lot number into typographic ones.
      keyboardType="ascii-capable"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitCode}
      style={HIDDEN_STYLE}
    />
  );
}

/**
 * Reads a USB or Bluetooth scanner, which types its code and presses Enter. A phone sends those keys only to a
 * focused input. That input is in a Portal, because a ScrollView scrolls to any child that takes the focus.
 */
export function TypingScanner({ onRead }) {
  return (
    <Portal>
      <HiddenInput onRead={onRead} />
    </Portal>
  );
}
