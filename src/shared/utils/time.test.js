import { formatStopwatchTime, getCanalDate } from './time.js';

test.each([
  ['2027-06-25T21:59:00Z', '2027-06-25'],
  ['2027-06-25T22:00:00Z', '2027-06-26'],
  ['2027-01-10T22:30:00Z', '2027-01-10'],
])('at %s the date on the canal is %s', (isoTime, expected) => {
  expect(getCanalDate(Date.parse(isoTime))).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [2892, '48:12'],
  [3605, '1:00:05'],
])('%d seconds read %s', (seconds, expected) => {
  expect(formatStopwatchTime(seconds)).toBe(expected);
});
