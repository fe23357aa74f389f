import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { MiniPlayerLayout } from '../../media/audio/MiniPlayer.js';
import { useTheme } from '../../shared/theme/useTheme.js';
import { FULL_SCREENS, STACK_SCREENS } from './routes.js';
import { ScreenStack } from './ScreenStack.js';
import { TabNavigator } from './TabNavigator.js';

const ROOT_SCREENS = { Tabs: TabNavigator, ...FULL_SCREENS, ...STACK_SCREENS };

// The tabs and route tracking show the narration themselves, and the gallery needs the room.
const ROUTES_WITHOUT_MINI_PLAYER = ['Tabs', 'Gallery', 'RouteTracking'];

function renderRootLayout({ route, children }) {
  return ROUTES_WITHOUT_MINI_PLAYER.includes(route.name) ? (
    children
  ) : (
    <MiniPlayerLayout>{children}</MiniPlayerLayout>
  );
}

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
      <ScreenStack screens={ROOT_SCREENS} screenLayout={renderRootLayout} />
    </NavigationContainer>
  );
}
