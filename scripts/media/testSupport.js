import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { CONTENT_DIRECTORY } from '../paths.js';

export const EMPTY_OVERVIEW = { lakes: [], waterways: [], railways: [], labels: [] };

export function createPoi(fields) {
  return {
    id: 'mill',
    category_id: 'monument',
    artwork: 'village',
    title_pl: 'Młyn',
    title_en: 'Mill',
    description_pl: 'Stary.',
    description_en: 'Old.',
    lat: 53.98,
    lon: 19.62,
    accuracy_m: 30,
    is_approximate: false,
    ...fields,
  };
}

export function createContent({ pois = [createPoi()], narrations = [] } = {}) {
  return {
    categories: [{ id: 'monument', icon: 'cog', color: 'orange', artwork: 'lock' }],
    pois,
    trails: [{ id: 'canal', artwork: 'canal', route_narrations: narrations }],
    cruises: [],
    quests: [],
  };
}

/** Returns a content directory with `files` (`{ path: data }`), removed when the test ends. */
export function createContentDirectory(testContext, files = {}) {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'steenke-media-'));
  testContext.after(() => rmSync(directory, { recursive: true }));
  for (const file of ['pronunciations.yaml', 'geometry/villages.geojson']) {
    cpSync(path.join(CONTENT_DIRECTORY, file), path.join(directory, file));
  }
  for (const [file, data] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(path.join(directory, file), data);
  }
  return directory;
}
