import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before } from 'node:test';
import { findControl, pressControl } from './controls.js';

const POI_ID = 'buczyniec-plane';

/** Writes a media pack with only the files of the "Start here" place. */
export function buildPoiMedia(hostDirectory) {
  const { pois } = JSON.parse(readFileSync('content/dist/content.json', 'utf8'));
  const poi = pois.find(({ id }) => id === POI_ID);
  const thumbnailKeys = poi.photo_keys.map((key) => `thumbnails/${key}`);
  const keys = [...poi.photo_keys, ...thumbnailKeys, poi.audio_en, poi.audio_pl];
  execFileSync(process.execPath, ['scripts/buildMedia.js', '--output', hostDirectory, ...keys]);
}

/**
 * Builds the real media of the "Start here" place for the calling test file. Returns a function
 * that downloads it in a new install, goes offline and opens the place.
 */
export function setUpPoiMedia(openApp) {
  const hostDirectory = mkdtempSync(path.join(tmpdir(), 'steenke-host-'));
  before(() => buildPoiMedia(hostDirectory));
  after(() => rmSync(hostDirectory, { recursive: true }));

  return async function openPoiWithMedia(options) {
    const app = await openApp({ ...options, connection: 'wifi', hostDirectory });
    const { page } = app;
    await pressControl(page, 'Settings');
    await pressControl(page, 'Download media');
    await page.getByText(/^Downloaded ·/).waitFor();
    await page.evaluate(() => globalThis.devServices.network.setConnection('offline'));
    await pressControl(page, 'Back');
    await pressControl(page, /Start here/);
    await findControl(page, 'Play audio guide').waitFor();
    return app;
  };
}

/** Drags the mouse horizontally. */
export async function dragMouse(page, { fromX, toX, y }) {
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 10 });
  await page.mouse.up();
}
