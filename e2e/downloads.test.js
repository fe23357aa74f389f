import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { waitUntil } from '../tests/support/waitUntil.js';
import { findControl, findText, pressControl } from './support/controls.js';
import { buildPoiMedia } from './support/poiMedia.js';
import { setUpPreview } from './support/preview.js';

const hostDirectory = mkdtempSync(path.join(tmpdir(), 'steenke-host-'));

before(() => buildPoiMedia(hostDirectory));
after(() => rmSync(hostDirectory, { recursive: true }));

const openApp = setUpPreview();

/** Runs in the page. */
function hasDownloadedPicture() {
  const images = [...document.querySelectorAll('img[src^="blob:"]')];
  return images.some((image) => image.naturalWidth > 0);
}

test('an install over a connection that drops twice is all there offline', async () => {
  const { page, host, pageErrors } = await openApp({
    hostDirectory,
    connection: 'wifi',
    isOnboarded: false,
  });
  host.setFaults([{ type: 'drop', pathPrefix: '/media/', skipCount: 2, count: 2 }]);
  await pressControl(page, 'Download and start');
  await pressControl(page, 'Settings');
  await findText(page, 'Ready for offline').waitFor();

  await page.evaluate(() => globalThis.devServices.network.setConnection('offline'));
  host.setFaults([{ type: 'hang' }]);
  await page.reload();
  await pressControl(page, 'Settings');
  await findText(page, 'Ready for offline').waitFor();
  await pressControl(page, 'Back');
  await pressControl(page, /Start here/);
  await page.waitForFunction(hasDownloadedPicture);
  await pressControl(page, 'Play audio guide');
  await findText(page, /^0:0[1-9]$/).waitFor();
  assert.deepEqual(pageErrors, []);
});

test('a download resumes after the app is killed', async () => {
  const { page, host } = await openApp({ hostDirectory, connection: 'wifi' });
  host.setFaults([{ type: 'hang', pathPrefix: '/media/', skipCount: 6 }]);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Download media');
  await waitUntil(() => host.requests.filter(({ range }) => range).length > 5);
  host.setFaults([]);
  await page.reload();
  await pressControl(page, 'Settings');
  await findControl(page, 'Re-download media').waitFor();
});
