import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTENT_DIRECTORY } from '../../paths.js';
import { compileContent } from '../compileContent.js';

const MAX_OVERVIEW_BYTES = 45_000;

const { content, overview } = compileContent({ contentDirectory: CONTENT_DIRECTORY });

for (const type of ['water', 'land']) {
  test(`ships at least 5 ${type} trails`, () => {
    assert.ok(content.trails.filter((trail) => trail.type === type).length >= 5);
  });
}

test('the five planes rise by the published total of 99.52 m', () => {
  const cruise = content.cruises.find(({ id }) => id === 'elblag-buczyniec-cruise');
  assert.equal(cruise.level_profile.at(-1).level_m, 99.52);
});

test('every cruise with a line starts at its boarding port', () => {
  for (const cruise of content.cruises.filter(({ geometry }) => geometry.length > 0)) {
    assert.deepEqual(cruise.waypoints[0], { object_id: cruise.port_object_ids[0], km: 0 });
  }
});

test('the overview stays within its size budget', () => {
  assert.ok(Buffer.byteLength(JSON.stringify(overview)) <= MAX_OVERVIEW_BYTES);
});
