import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';
import { getLook, LookContext } from '.';

const MIN_REGULAR_WIDTH = 350;

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme: importing either bundles every component.
function paperLook({ dark, colors, tones, fonts }) {
  return {
    ...DefaultTheme,
    dark,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...DefaultTheme.colors,
      primary: tones.action.ink,
      error: tones.danger.ink,
      background: colors.page,
      surface: colors.surface,
      surfaceVariant: colors.inset,
      onSurface: colors.text,
      outline: colors.fieldLine,
      outlineVariant: colors.line,
    },
  };
}

/** Follows the device's light or dark setting. A font that fails to load leaves the system's in its place. */
export function LookProvider({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const look = getLook({
    dark: useColorScheme() === 'dark',
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
  });
  const paper = useMemo(() => paperLook(look), [look]);
  const [loaded, failure] = useFonts(FONT_FILES);
  return (
    <LookContext value={look}>
      <PaperProvider theme={paper}>{loaded || failure ? children : null}</PaperProvider>
    </LookContext>
  );
}
