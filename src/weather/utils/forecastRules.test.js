import fc from 'fast-check';
import {
  dropPastDays,
  getAgeMinutes,
  getRelativeDay,
  isForecastStale,
  isNightTime,
  MINUTE_MS,
} from './forecastRules.js';

const FETCHED_AT = Date.parse('2026-06-26T08:00Z');
const FORECAST = { fetchedAt: FETCHED_AT, days: [{ date: '2026-06-26' }, { date: '2026-06-27' }] };

test.each([
  ['fresh at exactly 60 minutes', 60 * MINUTE_MS, false],
  ['stale after 60 minutes', 60 * MINUTE_MS + 1, true],
  ['stale when fetched in the future', -1, true],
])('a forecast is %s', (_description, ageMs, expected) => {
  expect(isForecastStale(FORECAST, FETCHED_AT + ageMs)).toBe(expected);
});

test('a missing forecast is stale', () => {
  expect(isForecastStale(undefined, FETCHED_AT)).toBe(true);
});

test('an age is never negative', () => {
  fc.assert(
    fc.property(fc.integer(), (offsetMs) => {
      expect(getAgeMinutes(FORECAST, FETCHED_AT + offsetMs) ?? 0).toBeGreaterThanOrEqual(0);
    }),
  );
});

test.each([
  ['2026-06-26T21:59Z', 2],
  ['2026-06-26T22:00Z', 1],
])('a day passes at midnight on the canal: at %s, %i remain', (time, dayCount) => {
  expect(dropPastDays(FORECAST, Date.parse(time)).days).toHaveLength(dayCount);
});

test('a forecast with no day left counts as missing', () => {
  expect(dropPastDays(FORECAST, Date.parse('2026-06-28T08:00Z'))).toBeNull();
});

test('tomorrow is the next calendar day, also when today lasts 25 hours', () => {
  const time = Date.parse('2026-10-24T22:30Z');
  const dates = ['2026-10-24', '2026-10-25', '2026-10-26', '2026-10-27'];

  expect(dates.map((date) => getRelativeDay(date, time))).toEqual([
    null,
    'today',
    'tomorrow',
    null,
  ]);
});

test.each([
  ['02:00', true],
  ['12:00', false],
  ['19:15', true],
])('conditions at %s UTC are at night: %s', (timeOfDay, expected) => {
  const day = {
    date: '2026-06-26',
    sunrise: Date.parse('2026-06-26T02:12Z'),
    sunset: Date.parse('2026-06-26T19:14Z'),
  };
  const current = { time: Date.parse(`2026-06-26T${timeOfDay}Z`) };

  expect(isNightTime({ current, days: [day] })).toBe(expected);
});
