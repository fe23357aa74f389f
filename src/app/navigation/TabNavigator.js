import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../shared/components/Icon.js';
import { fonts } from '../../shared/theme/tokens.js';
import { useTheme } from '../../shared/theme/useTheme.js';
import { ACTIVITY_BARS, STACK_SCREENS, TABS } from './routes.js';
import { ScreenStack } from './ScreenStack.js';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return (
    <>
      {Object.entries(ACTIVITY_BARS).map(([name, ActivityBar]) => (
        <ActivityBar key={name} />
      ))}
      <BottomTabBar {...tabBarProps} />
    </>
  );
}

export function TabNavigator() {
  const { t } = useTranslation('app');
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={`${name}Tab`}
          options={{
            title: t(`tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        >
          {() => <ScreenStack screens={{ [name]: component, ...STACK_SCREENS }} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semibold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
});
