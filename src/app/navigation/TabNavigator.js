import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../shared/components/Icon.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { fonts, spacing } from '../../shared/theme/tokens.js';
import { useTheme } from '../../shared/theme/useTheme.js';
import { STACK_SCREENS, TABS } from './routes.js';
import { ScreenStack } from './ScreenStack.js';
import { TabBar } from './TabBar.js';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation('app');
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: spacing.xs },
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
