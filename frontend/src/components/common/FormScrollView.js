import { useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { size } from '../../theme/measures';

// Leaves room for the hint or error beneath an input.
const INPUT_MARGIN = size.touch;

/** When the keyboard shrinks `scrollView`, Android does this by itself and iOS does not. */
function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) return;
  const hiddenHeight =
    input.getBoundingClientRect().bottom + INPUT_MARGIN - scrollView.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
}

/** A ScrollView whose focused input stays visible, and whose buttons work, while the keyboard is open. */
export function FormScrollView({ ref, ...props }) {
  const ownRef = useRef(null);
  const scrollRef = ref ?? ownRef;
  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === 'ios' ? () => scrollToFocusedInput(scrollRef.current) : undefined}
    />
  );
}
