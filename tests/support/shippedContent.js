import { readFileSync } from 'node:fs';

const contentText = readFileSync('content/dist/content.json', 'utf8');

/** Returns a new copy of the built content.json, which a test may change. */
export function readShippedContent() {
  return JSON.parse(contentText);
}

/** Its first stop is a 10-point choice, its second a 10-point arrival, its third a number task. */
export const BUCZYNIEC_QUEST = readShippedContent().quests.find(
  ({ id }) => id === 'buczyniec-quest',
);

/** Returns the place that Home's "Start here" opens. */
export function findFeaturedPoi(content) {
  return content.pois.find(({ id }) => id === 'buczyniec-plane');
}

export function listPoiMediaKeys(poi) {
  const thumbnailKeys = poi.photo_keys.map((key) => `thumbnails/${key}`);
  return [...poi.photo_keys, ...thumbnailKeys, poi.audio_en, poi.audio_pl];
}

export function createBundledContent(content) {
  return { meta: content.meta, readText: async () => JSON.stringify(content) };
}
