import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../../shared/theme/useTheme.js';
import { FULL_SCREENS, STACK_SCREENS } from './routes.js';
import { ScreenStack } from './ScreenStack.js';
import { TabNavigator } from './TabNavigator.js';

const ROOT_SCREENS = { Tabs: TabNavigator, ...FULL_SCREENS, ...STACK_SCREENS };

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.background,
      card: colors.tabBar,
      border: colors.border,
      text: colors.text,
    },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ScreenStack screens={ROOT_SCREENS} />
    </NavigationContainer>
  );
}
