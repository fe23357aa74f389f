import { offsetPosition } from '../../../dev/simulation/routePositions.js';
import { getShippedRoute } from '../../../tests/support/routeFixtures.js';
import { getPositionAtKm } from './routeLine.js';
import { applyFix, IDLE_STATE, isFinished } from './sessionState.js';

const HOUR_MS = 60 * 60 * 1000;
const cruise = getShippedRoute('elblag-buczyniec-cruise');
const trail = getShippedRoute('elblag-buczyniec');

/** Returns the state after one fix at each of `kms`, with `gapHours` between two fixes. */
function applyFixesAt(route, kms, gapHours = 1) {
  return kms.reduce(
    (state, km, index) => {
      const position = getPositionAtKm(route.line, km);
      const fix = { ...position, accuracyMeters: 8, timestamp: index * gapHours * HOUR_MS };
      return { ...state, ...applyFix(state, fix) };
    },
    { ...IDLE_STATE, route, startedIds: ['buczyniec-plane'] },
  );
}

describe('a cruise whose first fix was at its last port', () => {
  test.each([0, 1.5])('begins when the next fix is at km %d', (km) => {
    const { progress } = applyFixesAt(cruise, [cruise.line.lengthKm, km]).tracker;

    expect(progress).toMatchObject({
      direction: 1,
      maxKm: expect.closeTo(km, 1),
      isFinished: false,
    });
  });

  test('begins when a far fix precedes the one at its first port', () => {
    const port = getPositionAtKm(cruise.line, 0);
    const state = [3000, 0].reduce(
      (previous, northMeters, index) => {
        const position = offsetPosition(port, { northMeters });
        const fix = { ...position, accuracyMeters: 8, timestamp: HOUR_MS + index * 1000 };
        return { ...previous, ...applyFix(previous, fix) };
      },
      applyFixesAt(cruise, [cruise.line.lengthKm]),
    );

    expect(state.tracker.progress).toMatchObject({ direction: 1, isFinished: false });
  });

  test('clears its started cues when it begins', () => {
    expect(applyFixesAt(cruise, [cruise.line.lengthKm, 0]).startedIds).toEqual([]);
  });
});

test('a cruise with no fix between its ports finishes', () => {
  expect(isFinished(applyFixesAt(cruise, [0, cruise.line.lengthKm]))).toBe(true);
});

test('a trail with no fix between its ends finishes in reverse too', () => {
  expect(isFinished(applyFixesAt(trail, [trail.line.lengthKm, 0]))).toBe(true);
});

test('a trail whose first fixes were at its far end begins after a gap of 14 hours', () => {
  const { progress } = applyFixesAt(trail, [trail.line.lengthKm, 27, 0], 14).tracker;

  expect(progress).toMatchObject({ direction: 1, maxKm: expect.closeTo(0), isFinished: false });
});

test('a gap of 14 hours without a jump keeps the started cues', () => {
  expect(applyFixesAt(trail, [10, 10.1], 14).startedIds).toEqual(['buczyniec-plane']);
});
