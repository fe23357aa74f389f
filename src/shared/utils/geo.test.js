import fc from 'fast-check';
import { calculateDistanceMeters, formatCoordinates, getCompassPoint } from './geo.js';

const position = fc.record({
  lat: fc.double({ min: 53, max: 55, noNaN: true }),
  lon: fc.double({ min: 19, max: 21, noNaN: true }),
});

test('one degree of latitude is 111.2 km', () => {
  expect(calculateDistanceMeters({ lat: 53, lon: 19 }, { lat: 54, lon: 19 })).toBeCloseTo(
    111_195,
    0,
  );
});

test('distance is symmetric', () => {
  fc.assert(
    fc.property(position, position, (from, to) => {
      expect(calculateDistanceMeters(from, to)).toBeCloseTo(calculateDistanceMeters(to, from), 5);
    }),
  );
});

test('coordinates have five decimals, latitude first', () => {
  expect(formatCoordinates({ lat: 53.979264, lon: 19.6 })).toBe('53.97926, 19.60000');
});

test.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [270, 'w'],
  [338, 'n'],
  [350, 'n'],
  [360, 'n'],
])('a bearing of %d degrees has the compass point %s', (bearingDegrees, expectedPoint) => {
  expect(getCompassPoint(bearingDegrees)).toBe(expectedPoint);
});
