// Test support: a small valid content directory along a straight canal that runs north.
import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { stringify } from 'yaml';
import { compileContent } from './compileContent.js';
import { ContentError } from './ContentError.js';

const KM_PER_DEGREE_LATITUDE = 111.195;
const SOURCES = ['https://example.org'];

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'steenke-content-'));
after(() => rmSync(rootDirectory, { recursive: true }));

/** Returns an empty directory, which is removed when the test file ends. */
export function createTemporaryDirectory() {
  return mkdtempSync(`${rootDirectory}${path.sep}`);
}

/** Returns the position `northKm` along the fixture canal and `eastKm` beside it. */
export function createPosition(northKm, eastKm = 0) {
  const lat = 53.8 + northKm / KM_PER_DEGREE_LATITUDE;
  const kmPerDegreeLongitude = KM_PER_DEGREE_LATITUDE * Math.cos((lat * Math.PI) / 180);
  return { lat, lon: 19.6 + eastKm / kmPerDegreeLongitude };
}

/** Converts `[northKm, eastKm]` pairs to GeoJSON positions. */
export function createLine(...offsets) {
  return offsets.map((offset) => createPosition(...offset)).map(({ lat, lon }) => [lon, lat]);
}

export function createFeature(type, properties, coordinates) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

export function formatFeatures(...features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function createTexts(...fieldNames) {
  return Object.fromEntries(
    fieldNames.flatMap((name) => [
      [`${name}_pl`, 'Śluza Miłomłyn'],
      [`${name}_en`, 'Lock'],
    ]),
  );
}

export function createCategory(overrides) {
  return {
    id: 'monument',
    ...createTexts('name'),
    icon: 'cog',
    color: 'orange',
    kind: 'monument',
    artwork: 'canal',
    ...overrides,
  };
}

export function createPoi(overrides) {
  return {
    category_id: 'monument',
    municipality_id: 'south',
    ...createTexts('title', 'type', 'description'),
    locality: 'Miłomłyn',
    ...createPosition(0),
    accuracy_m: 30,
    sources: SOURCES,
    ...overrides,
  };
}

export function createTrail(overrides) {
  return {
    type: 'water',
    activity: 'boat',
    ...createTexts('name', 'description'),
    artwork: 'canal',
    line: { id: 'canal' },
    stops: ['port', 'plane', 'castle'],
    sources: SOURCES,
    ...overrides,
  };
}

export function createCruise(overrides) {
  return {
    ...createTexts('title', 'description', 'departures_text', 'booking_text'),
    artwork: 'canal',
    season_from: '2024-04-27',
    season_to: '2024-09-30',
    operator: 'Operator',
    website: 'https://example.org',
    line: { id: 'canal' },
    port_object_ids: ['port'],
    stop_object_ids: ['port', 'plane', 'castle'],
    sources: SOURCES,
    ...overrides,
  };
}

export function createNarration(overrides) {
  return { ...createTexts('title', 'text'), ...createPosition(2), sources: SOURCES, ...overrides };
}

function createBoundary(id, startKm, endKm) {
  const ring = createLine([startKm, -5], [endKm, -5], [endKm, 5], [startKm, 5], [startKm, -5]);
  return createFeature('Polygon', { id }, [ring]);
}

const MUNICIPALITY_IDS = ['south', 'middle', 'north'];

const DEFAULT_FILES = {
  'meta.yaml': { version: 3, published_at: '2026-05-01T00:00:00Z', media_pack_bytes: 0 },
  'categories.yaml': [createCategory()],
  'municipalities.yaml': MUNICIPALITY_IDS.map((id) => ({
    id,
    name: id,
    type: 'rural',
    ...createPosition(0),
  })),
  'pronunciations.yaml': {},
  'pois/port.yaml': createPoi(),
  'pois/plane.yaml': createPoi(createPosition(5)),
  'pois/castle.yaml': createPoi({ ...createPosition(9, 0.5), municipality_id: 'north' }),
  'geometry/lines.geojson': formatFeatures(
    createFeature('LineString', { id: 'canal', type: 'water' }, createLine([0], [10])),
  ),
  'geometry/lifts.geojson': formatFeatures(
    createFeature('LineString', { id: 'plane', rise_m: 20 }, createLine([4.8], [5.2])),
  ),
  'geometry/municipalities.geojson': formatFeatures(
    createBoundary('south', -1, 6),
    createBoundary('middle', 6, 8),
    createBoundary('north', 8, 11),
  ),
  'geometry/lakes.geojson': formatFeatures(),
  'geometry/waterways.geojson': formatFeatures(),
  'geometry/railways.geojson': formatFeatures(),
  'geometry/labels.geojson': formatFeatures(),
  'geometry/villages.geojson': formatFeatures(),
};

/**
 * Writes the default files and `files` to a new directory and returns its path. A string or
 * Buffer is written unchanged, `null` omits the file, and any other value is written as YAML.
 */
export function writeFixture(files) {
  const contentDirectory = path.join(createTemporaryDirectory(), 'content');
  for (const [file, value] of Object.entries({ ...DEFAULT_FILES, ...files })) {
    if (value === null) continue;
    const filePath = path.join(contentDirectory, file);
    const isRaw = typeof value === 'string' || Buffer.isBuffer(value);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, isRaw ? value : stringify(value));
  }
  return contentDirectory;
}

export function compileFixture(files) {
  return compileContent({ contentDirectory: writeFixture(files) });
}

export function listIssues(files) {
  try {
    compileFixture(files);
    return [];
  } catch (error) {
    if (error instanceof ContentError) return error.issues;
    throw error;
  }
}

/** Asserts that `files` cause exactly one issue, in `field`, and returns it. */
export function expectIssue(files, field, messagePattern) {
  const issues = listIssues(files);
  assert.equal(issues.length, 1, JSON.stringify(issues));
  assert.equal(issues[0].field ?? '', field);
  assert.match(issues[0].message, messagePattern);
  return issues[0];
}
