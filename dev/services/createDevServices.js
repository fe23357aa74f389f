import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { appState } from '../../src/adapters/appState.js';
import { audio } from '../../src/adapters/audio.js';
import { filePicker } from '../../src/adapters/filePicker.js';
import { createFileSystem } from '../../src/adapters/fileSystem.js';
import { haptics } from '../../src/adapters/haptics.js';
import { keepAwake } from '../../src/adapters/keepAwake.js';
import { sharing } from '../../src/adapters/sharing.js';
import { speech } from '../../src/adapters/speech.js';
import { sqlite } from '../../src/adapters/sqlite.js';
import { systemServices } from '../../src/adapters/system.js';
import { showToast } from '../../src/shared/components/ToastHost.js';
import { FakePagerView } from '../fakes/FakePagerView.js';
import { browserFilePicker } from '../fakes/filePickerBrowser.js';
import { createBrowserFileSystem } from '../fakes/fileSystemBrowser.js';
import { createFakeLocation } from '../fakes/location.js';
import { createFakeMap } from '../fakes/map/fakeMap.js';
import { createFakeNetwork } from '../fakes/network.js';
import { browserSharing } from '../fakes/sharingBrowser.js';
import { createFakeSpeech } from '../fakes/speech.js';
import { DEV_POSITIONS } from '../panel/devPositions.js';
import { DEV_SERVER_PORT } from '../server/port.js';
import { FIX_INTERVAL_MS } from '../simulation/positionSimulator.js';
import { waitForDatabaseFileLocks } from './databaseFileLocks.js';
import { createDevBundledContent } from './devBundledContent.js';

const { clock, keyValueStorage } = systemServices;

/** Restores a fake's state, so that "offline" or "denied" still holds after a restart. */
async function persistStore(store, storageKey) {
  store.setState(JSON.parse(await keyValueStorage.getItem(storageKey)) ?? {});
  store.subscribe((state) => keyValueStorage.setItem(storageKey, JSON.stringify(state)));
}

function getServerUrl() {
  const bundlerHost = Constants.expoConfig?.hostUri ?? globalThis.location.host;
  return globalThis.devServerUrl ?? `http://${bundlerHost.split(':')[0]}:${DEV_SERVER_PORT}`;
}

function createPhoneServices() {
  return { filePicker, fileSystem: createFileSystem(), haptics, keepAwake, sharing, speech };
}

async function createBrowserServices() {
  function doNothing() {}
  return {
    filePicker: browserFilePicker,
    fileSystem: await createBrowserFileSystem(),
    haptics: Object.fromEntries(Object.keys(haptics).map((name) => [name, doNothing])),
    keepAwake: { activate: doNothing, deactivate: doNothing },
    linking: {
      ...systemServices.linking,
      openSettings: async () =>
        showToast({ message: 'Change the permission in the developer panel.', tone: 'accent' }),
    },
    sharing: browserSharing,
    speech: createFakeSpeech({ isTimed: true }),
  };
}

export async function createDevServices() {
  const isBrowser = Platform.OS === 'web';
  if (isBrowser) await waitForDatabaseFileLocks();

  const network = createFakeNetwork();
  const location = createFakeLocation(clock, { position: DEV_POSITIONS.Buczyniec });
  await persistStore(network.store, 'dev.network');
  await persistStore(location.store, 'dev.location');
  setInterval(location.emitFix, FIX_INTERVAL_MS);

  return {
    ...systemServices,
    config: { contentHostUrl: getServerUrl(), weatherUrl: `${getServerUrl()}/v1/forecast` },
    appState,
    audio,
    bundledContent: await createDevBundledContent({ keyValueStorage, sqlite }),
    fetch: network.wrapFetch(fetch),
    location,
    map: createFakeMap({ storage: keyValueStorage, isAnimated: true }),
    network,
    // The native pager cannot be imported in a browser, and one entry serves both.
    PagerView: FakePagerView,
    sqlite,
    ...(isBrowser ? await createBrowserServices() : createPhoneServices()),
  };
}
