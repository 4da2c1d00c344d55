import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '../components/common';
import { useIsOffered } from '../hooks/navigation';
import { useLook } from '../theme';
import { SCREENS, TABS } from './screens';

// Five labels share the width of the screen, and "Storage" would be cut short at a larger scale.
const MAX_LABEL_SCALE = 1.15;

const Tab = createBottomTabNavigator();

const iconFor = (name) =>
  function TabIcon({ focused }) {
    return <Icon name={focused ? TABS[name] : `${TABS[name]}-outline`} tone={focused ? 'action' : 'muted'} />;
  };

function TabLabel({ focused, children }) {
  return (
    <Text
      variant="small"
      tone={focused ? 'action' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {children}
    </Text>
  );
}

export function WardTabs() {
  const { t } = useTranslation();
  const { size, space } = useLook();
  const { bottom, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sideMargin = Math.max(left, right, (width - size.column) / 2);
  const isOffered = useIsOffered();
  const screenOptions = {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarLabel: (props) => <TabLabel {...props} />,
    tabBarStyle: { height: size.tabBar + bottom, paddingTop: space.xs, paddingHorizontal: sideMargin },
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
