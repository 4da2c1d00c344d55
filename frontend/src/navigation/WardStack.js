import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { OfferedContext } from '../hooks/navigation';
import { useUser, useWard } from '../hooks/session';
import { useLook } from '../theme';
import { isOffered, SCREENS, TABS } from './screens';
import { WardTabs } from './WardTabs';

const Stack = createNativeStackNavigator();
const [tabbed, stacked] = [true, false].map((isTab) =>
  Object.keys(SCREENS).filter((name) => name in TABS === isTab),
);
const pathsOf = (names) => Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));

// Addresses give a browser its back button and reload. On a phone no outside link may open a screen.
const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabbed) }, ...pathsOf(stacked) },
  },
};

const AT_HOME = { routes: [{ name: 'Tabs' }] };
let hasOpened = false;

function navigationLook({ dark, colors, tones }) {
  const base = dark ? DarkTheme : DefaultTheme;
  const own = {
    primary: tones.action.ink,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.line,
  };
  return { ...base, colors: { ...base.colors, ...own } };
}

export function WardStack() {
  const { t } = useTranslation();
  const look = useLook();
  const user = useUser();
  const ward = useWard();
  const offered = useCallback((name) => isOffered(name, user, ward), [user, ward]);
  // Only the first person follows the address. Whoever takes over starts at Home, not on the last one's screen.
  const [initialState] = useState(hasOpened ? AT_HOME : undefined);
  useEffect(() => {
    hasOpened = true;
  }, []);

  return (
    <NavigationContainer
      theme={navigationLook(look)}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <OfferedContext value={offered}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={WardTabs} />
          {stacked.filter(offered).map((name) => (
            <Stack.Screen key={name} name={name} component={SCREENS[name].component} />
          ))}
        </Stack.Navigator>
      </OfferedContext>
    </NavigationContainer>
  );
}
