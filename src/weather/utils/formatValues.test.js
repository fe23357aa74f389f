import {
  formatCanalTime,
  formatDegrees,
  formatPercentage,
  formatWindSpeed,
} from './formatValues.js';

test.each([formatDegrees, formatPercentage, formatWindSpeed, formatCanalTime])(
  '%p shows null as a dash',
  (formatValue) => {
    expect(formatValue(null)).toBe('–');
  },
);

test.each([
  [21.5, '22°'],
  [0, '0°'],
  [-0.3, '0°'],
  [-7.2, '−7°'],
])('a temperature of %d is shown as %s', (temperature, expected) => {
  expect(formatDegrees(temperature)).toBe(expected);
});

test.each([
  ['2026-06-25T22:05Z', '00:05'],
  ['2026-12-25T22:05Z', '23:05'],
])('%s is %s on the canal', (time, expected) => {
  expect(formatCanalTime(Date.parse(time))).toBe(expected);
});
