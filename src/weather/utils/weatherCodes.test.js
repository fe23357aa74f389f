import en from '../locales/en.json';
import pl from '../locales/pl.json';
import { getCondition } from './weatherCodes.js';

const DOCUMENTED_CODES = [
  0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75, 77, 80, 81, 82, 85, 86,
  95, 96, 99,
];

test.each(Object.entries({ en, pl }))('every code has its own words in %s', (_language, locale) => {
  const descriptions = DOCUMENTED_CODES.map((code) => locale.conditions[getCondition(code).name]);

  expect(new Set(descriptions.filter(Boolean)).size).toBe(DOCUMENTED_CODES.length);
});

test.each([null, 42])('code %s has the fallback', (code) => {
  expect(getCondition(code)).toEqual({ name: 'unknown', icon: 'unknown' });
});
