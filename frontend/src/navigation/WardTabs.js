import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common';
import { useIsOffered } from '../hooks/navigation';
import { useLook } from '../theme';
import { SCREENS, TABS } from './screens';

const Tab = createBottomTabNavigator();

const iconFor = (name) =>
  function TabIcon({ focused }) {
    return <Icon name={focused ? TABS[name] : `${TABS[name]}-outline`} tone={focused ? 'action' : 'muted'} />;
  };

export function WardTabs() {
  const { t } = useTranslation();
  const { colors, type, size, space } = useLook();
  const { bottom } = useSafeAreaInsets();
  const isOffered = useIsOffered();
  const screenOptions = {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: type.small,
    tabBarStyle: { height: size.tabBar + bottom, paddingTop: space.xs },
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {Object.keys(TABS)
        .filter(isOffered)
        .map((name) => {
          const title = t(`common.tabs.${name}`);
          return (
            <Tab.Screen
              key={name}
              name={name}
              component={SCREENS[name].component}
              options={{ title, tabBarAccessibilityLabel: title, tabBarIcon: iconFor(name) }}
            />
          );
        })}
    </Tab.Navigator>
  );
}
