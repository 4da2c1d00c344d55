import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps its children above the keyboard. It must start at the top of the window.
 * Android draws edge to edge and does not resize the window, so it needs the padding as iOS does.
 */
export function KeyboardAvoider({ children }) {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  // Outside the tabs, the children already pad for the home indicator, which the keyboard covers.
  const offset = isInTabs ? 0 : -insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
