import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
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

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
