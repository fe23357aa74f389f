import { getArrowRotation, isStrongWind } from './wind.js';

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
