import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { findControl, pressControl } from './controls.js';

const POI_ID = 'buczyniec-plane';

/** Builds the real pictures and narrations of the "Start here" place into `hostDirectory`. */
export function buildPoiMedia(hostDirectory) {
  const { pois } = JSON.parse(readFileSync('content/dist/content.json', 'utf8'));
  const poi = pois.find(({ id }) => id === POI_ID);
  const thumbnailKeys = poi.photo_keys.map((key) => `thumbnails/${key}`);
  const keys = [...poi.photo_keys, ...thumbnailKeys, poi.audio_en, poi.audio_pl];
  execFileSync(process.execPath, ['scripts/buildMedia.js', '--output', hostDirectory, ...keys]);
}

/** Opens that place in an English app on Wi-Fi, and downloads its media. */
export async function downloadPoiMedia(page) {
  await pressControl(page, /Start here/);
  await pressControl(page, /Download media/);
  await findControl(page, 'Play audio guide').waitFor();
  await findControl(page, 'Pause media download').waitFor({ state: 'detached' });
}
