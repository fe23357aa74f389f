import { getArrowRotation, getCompassPoint, isStrongWind } from './wind.js';

test.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [270, 'w'],
  [338, 'n'],
  [360, 'n'],
])('wind from %i° has the compass point %s', (degrees, expected) => {
  expect(getCompassPoint(degrees)).toBe(expected);
});

test('the arrow of a west wind points east', () => {
  expect(getArrowRotation(270)).toBe(90);
});

test.each([
  [38.4, false],
  [38.5, true],
  [null, false],
])('%s km/h is strong: %s', (speedKmh, expected) => {
  expect(isStrongWind(speedKmh)).toBe(expected);
});
