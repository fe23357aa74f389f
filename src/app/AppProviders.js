import { QueryClientProvider } from '@tanstack/react-query';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ConfirmationProvider } from '../shared/components/ConfirmationProvider.js';
import { RuntimeContext } from '../shared/runtime/useRuntime.js';
import { THEMES } from '../shared/theme/tokens.js';
import { ThemeContext } from '../shared/theme/useTheme.js';

function usePreferredTheme(settings) {
  const preference = useStore(settings.store, (state) => state.themePreference);
  const systemScheme = useColorScheme();
  return THEMES[preference === 'system' ? systemScheme : preference] ?? THEMES.dark;
}

export function AppProviders({ runtime, children }) {
  const theme = usePreferredTheme(runtime.settings);
  const barStyle = theme.isDark ? 'light' : 'dark';
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <ThemeContext value={theme}>
              <ConfirmationProvider>{children}</ConfirmationProvider>
            </ThemeContext>
          </QueryClientProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
