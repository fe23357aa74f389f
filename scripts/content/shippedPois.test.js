import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '../languages.js';
import { CONTENT_DIRECTORY } from '../paths.js';
import { compileContent } from './compileContent.js';

const { pois } = compileContent({ contentDirectory: CONTENT_DIRECTORY }).content;

function hasWordCount(poi, minCount, maxCount) {
  return LANGUAGES.map((language) => poi[`description_${language}`].split(/\s+/).length).every(
    (wordCount) => wordCount >= minCount && wordCount <= maxCount,
  );
}

test('at least 15 places have key figures and 120 to 200 words in each language', () => {
  const mainSights = pois.filter(
    (poi) => poi.key_figures.length > 0 && hasWordCount(poi, 120, 200),
  );
  assert.ok(mainSights.length >= 15, `Found ${mainSights.length}`);
});

test('at least 15 other places have 50 to 119 words in each language', () => {
  const otherSights = pois.filter((poi) => hasWordCount(poi, 50, 119));
  assert.ok(otherSights.length >= 15, `Found ${otherSights.length}`);
});
