import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before } from 'node:test';
import {
  findFeaturedPoi,
  listPoiMediaKeys,
  readShippedContent,
} from '../../tests/support/shippedContent.js';
import { findControl, pressControl } from './controls.js';
import { callFake } from './serviceOverrides.js';

/** Writes a media pack with only the files of the "Start here" place. */
export function buildPoiMedia(hostDirectory) {
  const keys = listPoiMediaKeys(findFeaturedPoi(readShippedContent()));
  execFileSync(process.execPath, ['scripts/buildMedia.js', '--output', hostDirectory, ...keys]);
}

/** Builds that pack for the calling test file, and returns its host directory. */
export function setUpPoiMedia() {
  const hostDirectory = mkdtempSync(path.join(tmpdir(), 'steenke-host-'));
  before(() => buildPoiMedia(hostDirectory));
  after(() => rmSync(hostDirectory, { recursive: true }));
  return hostDirectory;
}

/** Downloads the pack from Home, goes offline and opens the "Start here" place. */
export async function openPoiWithMedia(page) {
  await pressControl(page, 'Settings');
  await callFake(page, 'network', 'setConnection', 'wifi');
  await pressControl(page, 'Download media');
  await page.getByText(/^Downloaded\s·/).waitFor();
  await callFake(page, 'network', 'setConnection', 'offline');
  await pressControl(page, 'Back');
  await pressControl(page, /Start here/);
  await findControl(page, 'Play audio guide').waitFor();
}
