import assert from 'node:assert/strict';
import { test } from 'node:test';
import { round } from 'es-toolkit/math';
import fc from 'fast-check';
import { createLine, createPosition } from '../contentFixture.js';
import { measureWaypoints } from './waypoints.js';

const SQUARE_LOOP = createLine([0, 0], [2, 0], [2, 2], [0, 2], [0, 0]);

function createPois(offsets) {
  return offsets.map((offset, index) => ({ id: `poi-${index}`, ...createPosition(...offset) }));
}

function measureKms(line, ...offsets) {
  const waypoints = measureWaypoints(line, createPois(offsets), (_index, message) =>
    assert.fail(message),
  );
  return waypoints.map(({ km }) => round(km, 1));
}

test('puts the first place of a loop at km 0 when it is nearest to the last segment', () => {
  assert.deepEqual(measureKms(SQUARE_LOOP, [0, 0.1], [2, 1]), [0, 3]);
});

test('puts the last place of a loop at its end when it is nearest to the first segment', () => {
  assert.deepEqual(measureKms(SQUARE_LOOP, [2, 1], [0.05, 0]), [3, 8]);
});

test('measures a place on the return leg of a line that doubles back', () => {
  assert.deepEqual(measureKms(createLine([0], [3], [0]), [1], [3], [2]), [1, 3, 4]);
});

test('gives neighbouring places in reverse order the same km', () => {
  assert.deepEqual(measureKms(createLine([0], [3]), [1.2], [1]), [1.2, 1.2]);
});

test('never returns a km below the previous one', () => {
  const offset = fc.integer({ min: -500, max: 2500 }).map((meters) => meters / 1000);
  const property = fc.property(fc.array(fc.tuple(offset, offset)), (offsets) => {
    const waypoints = measureWaypoints(SQUARE_LOOP, createPois(offsets), () => undefined);
    return waypoints.every(({ km }, index) => km >= (waypoints[index - 1]?.km ?? 0));
  });
  fc.assert(property, { seed: 1860 });
});
