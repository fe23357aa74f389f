import { calculateGuidance, isWithinStop } from './stopGuidance.js';

const METERS_PER_DEGREE = 111_195;
const STOP = { lat: 54, lon: 19.6, radius_m: 50, is_approximate: false };
const APPROXIMATE_STOP = { ...STOP, is_approximate: true };

function createFixNorthOfStop(meters) {
  return { lat: STOP.lat + meters / METERS_PER_DEGREE, lon: STOP.lon };
}

test.each([
  [49, true],
  [51, false],
])('a fix %d m from a stop with a radius of 50 m is within it: %s', (meters, isExpected) => {
  expect(isWithinStop(createFixNorthOfStop(meters), STOP)).toBe(isExpected);
});

test('the bearing points from the fix to the stop', () => {
  expect(calculateGuidance(createFixNorthOfStop(140), STOP).bearingDegrees).toBeCloseTo(180);
});

test('the distance to an approximate stop is rounded to 500 m', () => {
  expect(calculateGuidance(createFixNorthOfStop(1380), APPROXIMATE_STOP).distanceMeters).toBe(1500);
});

test('an approximate stop is near from 250 m', () => {
  expect(calculateGuidance(createFixNorthOfStop(240), APPROXIMATE_STOP).isNear).toBe(true);
});
