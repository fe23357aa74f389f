import fc from 'fast-check';
import { getRangeFractions, getTemperatureScale } from './temperatureRange.js';

const dayArbitrary = fc
  .tuple(fc.integer({ min: -30, max: 30 }), fc.nat(15))
  .map(([min, span]) => ({ minTemperature: min, maxTemperature: min + span }));

test('every bar lies within its track', () => {
  fc.assert(
    fc.property(fc.array(dayArbitrary, { minLength: 1, maxLength: 7 }), (days) =>
      days
        .map((day) => getRangeFractions(day, getTemperatureScale(days)))
        .forEach(({ start, end }) => expect(0 <= start && start <= end && end <= 1).toBe(true)),
    ),
  );
});

test('a null temperature does not extend the scale to 0', () => {
  const days = [
    { minTemperature: null, maxTemperature: 25 },
    { minTemperature: 12, maxTemperature: 20 },
  ];

  expect(getTemperatureScale(days)).toEqual({ min: 12, max: 25 });
});

test('a day with a null temperature has no bar', () => {
  const day = { minTemperature: null, maxTemperature: 25 };

  expect(getRangeFractions(day, { min: 12, max: 25 })).toBeNull();
});
