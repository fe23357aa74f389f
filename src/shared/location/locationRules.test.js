import { isUsableFix } from './locationRules.js';

const TIME = 1_800_000_000_000;

test.each([
  [null, false],
  [-1, false],
  [0, false],
  [1, true],
  [100, true],
  [101, false],
])('whether a fix with accuracy %s is usable is %s', (accuracyMeters, expected) => {
  expect(isUsableFix({ accuracyMeters, timestamp: TIME }, TIME)).toBe(expected);
});

test.each([
  [30_000, true],
  [30_001, false],
])('whether a fix that is %d ms old is usable is %s', (ageMs, expected) => {
  expect(isUsableFix({ accuracyMeters: 5, timestamp: TIME - ageMs }, TIME)).toBe(expected);
});
