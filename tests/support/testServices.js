import { randomUUID } from 'node:crypto';
import { createFakeAppState } from '../../dev/fakes/appState.js';
import { createFakeAudio } from '../../dev/fakes/audio.js';
import { createFakeClock } from '../../dev/fakes/clock.js';
import { FakePagerView } from '../../dev/fakes/FakePagerView.js';
import { createFakeFilePicker } from '../../dev/fakes/filePicker.js';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { createFakeKeyValueStorage } from '../../dev/fakes/keyValueStorage.js';
import { createFakeLocation } from '../../dev/fakes/location.js';
import { createFakeMap } from '../../dev/fakes/map/fakeMap.js';
import { createFakeNetwork } from '../../dev/fakes/network.js';
import { createFakeSharing } from '../../dev/fakes/sharing.js';
import { createFakeSpeech } from '../../dev/fakes/speech.js';
import { createFakeSqlite } from '../../dev/fakes/sqlite.js';
import { createBundledContent, readShippedContent } from './shippedContent.js';

function createKeepAwake() {
  const activeTags = new Set();
  return {
    activeTags,
    activate: (tag) => activeTags.add(tag),
    deactivate: (tag) => activeTags.delete(tag),
  };
}

/**
 * The services of one English phone, past its first run. It is offline, unless `hostUrl` names a
 * test host. Launching the app again with the same services is a restart. Without `weatherUrl`,
 * a forecast refresh fails before it sends a request.
 */
export async function createTestServices({
  hostUrl,
  weatherUrl,
  connection = hostUrl ? 'wifi' : 'offline',
  content = readShippedContent(),
  languageCode = 'en',
  isOnboarded = true,
  locationState,
} = {}) {
  const clock = createFakeClock();
  const fileSystem = createFakeFileSystem();
  const network = createFakeNetwork(connection);
  const keyValueStorage = createFakeKeyValueStorage({
    'settings.isOnboarded': JSON.stringify(isOnboarded),
  });
  return {
    config: { contentHostUrl: hostUrl, weatherUrl },
    appState: createFakeAppState(),
    audio: createFakeAudio(fileSystem),
    bundledContent: createBundledContent(content),
    clock,
    createId: randomUUID,
    fetch: network.wrapFetch(globalThis.nodeFetch ?? globalThis.fetch),
    filePicker: createFakeFilePicker(),
    fileSystem,
    haptics: {
      playSelection: jest.fn(),
      playSuccess: jest.fn(),
      playWarning: jest.fn(),
      playError: jest.fn(),
    },
    keepAwake: createKeepAwake(),
    keyValueStorage,
    linking: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    locale: { getLanguageCode: () => languageCode },
    location: createFakeLocation(clock, locationState),
    map: createFakeMap({ storage: keyValueStorage }),
    network,
    PagerView: FakePagerView,
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
    sqlite: await createFakeSqlite(),
  };
}
