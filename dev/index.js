import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, Text } from 'react-native';
import { App } from '../src/app/App.js';
import { DevPanel } from './panel/DevPanel.js';
import { createDevServices } from './services/createDevServices.js';

const servicesPromise = createDevServices().then((services) => {
  // The Chromium tests, and a developer in the console, operate the fakes through this global.
  globalThis.devServices = services;
  return services;
});

function DevApp() {
  return (
    <App services={use(servicesPromise)}>
      <DevPanel />
    </App>
  );
}

function StartError({ error }) {
  return <Text style={styles.error}>{error.message}</Text>;
}

registerRootComponent(() => (
  <ErrorBoundary FallbackComponent={StartError}>
    <Suspense>
      <DevApp />
    </Suspense>
  </ErrorBoundary>
));

const styles = StyleSheet.create({
  error: { margin: 'auto', padding: 24, fontSize: 16, textAlign: 'center', color: 'white' },
});
