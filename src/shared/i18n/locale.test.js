import { getLocale } from './locale.js';

test.each([
  ['en', 4, '0 m'],
  ['en', 144, '140 m'],
  ['en', 996, '1 km'],
  ['en', 1249, '1.2 km'],
  ['pl', 1249, '1,2 km'],
])('in %s, a distance of %d m reads "%s"', (language, meters, expected) => {
  expect(getLocale(language).formatDistance(meters).replace('\u00a0', ' ')).toBe(expected);
});

test.each([
  ['en', 45, '45 min'],
  ['en', 120, '2 h'],
  ['pl', 270, '4 godz. 30 min'],
])('in %s, %d minutes read "%s"', (language, minutes, expected) => {
  expect(getLocale(language).formatDuration(minutes).replaceAll('\u00a0', ' ')).toBe(expected);
});

test.each([
  ['en', '10 January 2027'],
  ['pl', '10 stycznia 2027'],
])('in %s, a date reads "%s"', (language, expected) => {
  expect(getLocale(language).formatDate('2027-01-10')).toBe(expected);
});
