import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findFeaturedPoi,
  listPoiMediaKeys,
  readShippedContent,
} from '../tests/support/shippedContent.js';
import { waitUntil } from '../tests/support/waitUntil.js';
import { findControl, findText, pressControl } from './support/controls.js';
import { setUpPoiMedia } from './support/poiMedia.js';
import { setUpPreview } from './support/preview.js';
import { callFake } from './support/serviceOverrides.js';

const FILE_COUNT = listPoiMediaKeys(findFeaturedPoi(readShippedContent())).length;

const openApp = setUpPreview();
const hostDirectory = setUpPoiMedia();

function countRequestedFiles(host) {
  return new Set(host.requests.filter(({ range }) => range).map(({ path }) => path)).size;
}

/** Runs in the page. */
function hasDownloadedPicture() {
  const images = [...document.querySelectorAll('img[src^="blob:"]')];
  return images.some((image) => image.naturalWidth > 0);
}

test('media from a connection that drops twice is complete after an offline restart', async () => {
  const { page, host } = await openApp({
    hostDirectory,
    connection: 'wifi',
    isOnboarded: false,
  });
  host.setFaults([{ type: 'drop', pathPrefix: '/media/', skipCount: 2, count: 2 }]);
  await pressControl(page, 'Download and start');
  await pressControl(page, 'Settings');
  await findText(page, 'Ready for offline').waitFor();

  await callFake(page, 'network', 'setConnection', 'offline');
  host.setFaults([{ type: 'hang' }]);
  await page.reload();
  await pressControl(page, 'Settings');
  await findText(page, 'Ready for offline').waitFor();
  await pressControl(page, 'Back');
  await pressControl(page, /Start here/);
  await page.waitForFunction(hasDownloadedPicture);
  await pressControl(page, 'Play audio guide');
  await findText(page, /^0:0[1-9]$/).waitFor();
});

test('after a reload, a download resumes without the files that it had completed', async () => {
  const { page, host } = await openApp({ hostDirectory, connection: 'wifi' });
  // The manifest and five files arrive.
  host.setFaults([{ type: 'hang', pathPrefix: '/media/', skipCount: 6 }]);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Download media');
  await waitUntil(() => countRequestedFiles(host) === FILE_COUNT);
  host.setFaults([]);
  host.requests.length = 0;

  await page.reload();
  await pressControl(page, 'Settings');

  await findControl(page, 'Re-download media').waitFor();
  assert.ok(countRequestedFiles(host) < FILE_COUNT);
});
