import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressControl, restartApp } from './launchApp.js';
import { findFeaturedPoi, listPoiMediaKeys, readShippedContent } from './shippedContent.js';
import { startTestHost } from './testHost.js';
import { createTestServices } from './testServices.js';

/**
 * Downloads the media of the "Start here" place, restarts offline and opens it. Each file contains
 * its own key. `poiChanges` replace fields of the place, and the pack lacks `missingKeys`.
 */
export async function openPoiWithMedia({ poiChanges, missingKeys = [], beforeRestart } = {}) {
  const content = readShippedContent();
  const poi = Object.assign(findFeaturedPoi(content), poiChanges);
  const keys = listPoiMediaKeys(poi).filter((key) => !missingKeys.includes(key));
  const host = await startTestHost();
  const services = await createTestServices({ hostUrl: host.url, content });
  try {
    host.publishMedia(Object.fromEntries(keys.map((key) => [key, key])));
    const { mediaPack } = await launchApp(services);
    await mediaPack.download();
    await waitFor(() => expect(mediaPack.store.getState().status).toBe('complete'));
    services.network.setConnection('offline');
  } finally {
    await host.close();
  }
  beforeRestart?.(services);
  const runtime = await restartApp(services);
  await pressControl(/Start here/);
  await screen.findByText('Audio guide');

  /** Returns the key of the file that an image or a player would load from `uri`. */
  const readMediaKey = (uri) => new TextDecoder().decode(services.fileSystem.readUri(uri));
  return { services, runtime, poi, readMediaKey };
}

export async function openPoiWithoutMedia() {
  const services = await createTestServices();
  const runtime = await launchApp(services);
  await pressControl(/Start here/);
  await screen.findByText('Read aloud');
  return { services, runtime };
}

/** Returns the URI of the image with this test id. */
export function getImageUri(testId) {
  return screen.getByTestId(testId, { includeHiddenElements: true }).props.source[0].uri;
}
