import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ToastHost } from '../shared/components/ToastHost.js';
import { AppContent } from './AppContent.js';
import { AppProviders } from './AppProviders.js';
import { CrashScreen } from './CrashScreen.js';
import { createRuntime } from './createRuntime.js';

SplashScreen.preventAutoHideAsync();

/** `services` comes from the entry point. `children` are drawn over every screen. */
export function App({ services, children }) {
  const [runtime] = useState(() => createRuntime(services));
  const [isStarted, setIsStarted] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const isReady = isStarted && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    runtime.start().then(() => setIsStarted(true));
    return () => runtime.stop();
  }, [runtime]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders runtime={runtime}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onReset={() => runtime.queryClient.resetQueries()}
      >
        <AppContent />
      </ErrorBoundary>
      <ToastHost />
      {children}
    </AppProviders>
  );
}
