import { registerRootComponent } from 'expo';
import { appState } from './src/adapters/appState.js';
import { audio } from './src/adapters/audio.js';
import { bundledContent } from './src/adapters/bundledContent.js';
import { filePicker } from './src/adapters/filePicker.js';
import { createFileSystem } from './src/adapters/fileSystem.js';
import { haptics } from './src/adapters/haptics.js';
import { keepAwake } from './src/adapters/keepAwake.js';
import { location } from './src/adapters/location.js';
import { createMapboxMap } from './src/adapters/mapbox/mapboxMap.js';
import { network } from './src/adapters/network.js';
import { PagerView } from './src/adapters/pagerView.js';
import { sharing } from './src/adapters/sharing.js';
import { speech } from './src/adapters/speech.js';
import { sqlite } from './src/adapters/sqlite.js';
import { systemServices } from './src/adapters/system.js';
import { App } from './src/app/App.js';
import { OPEN_METEO_URL } from './src/weather/services/openMeteo.js';

const services = {
  ...systemServices,
  config: {
    contentHostUrl: process.env.EXPO_PUBLIC_CONTENT_HOST_URL,
    weatherUrl: process.env.EXPO_PUBLIC_WEATHER_URL || OPEN_METEO_URL,
    weatherApiKey: process.env.EXPO_PUBLIC_WEATHER_API_KEY,
  },
  appState,
  audio,
  bundledContent,
  fetch,
  filePicker,
  fileSystem: createFileSystem(),
  haptics,
  keepAwake,
  location,
  map: createMapboxMap({ accessToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN }),
  network,
  PagerView,
  sharing,
  speech,
  sqlite,
};

registerRootComponent(() => <App services={services} />);
