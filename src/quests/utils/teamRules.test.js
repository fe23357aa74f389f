import fc from 'fast-check';
import { cleanTeamName, findTeamNameError, normalizeTeamName } from './teamRules.js';

const OTHER_TEAMS = [{ name_key: normalizeTeamName('Żółte Żaby') }];

test.each([
  ['case', 'żÓŁTE żaby'],
  ['outer and repeated spaces', '  Żółte \u00a0 Żaby '],
  ['Unicode form', 'Żółte Żaby'.normalize('NFD')],
  ['invisible characters', 'Żółte\u200b Żaby\u200e'],
])('a name that differs only in %s is a duplicate', (difference, name) => {
  expect(findTeamNameError(name, OTHER_TEAMS)).toBe('duplicate');
});

test('a name that differs in accents is no duplicate', () => {
  expect(findTeamNameError('Zolte Zaby', OTHER_TEAMS)).toBeNull();
});

test.each(['', '   ', '\u200b\u200d'])('%j is an empty name', (name) => {
  expect(findTeamNameError(name, [])).toBe('empty');
});

test('a name of 31 characters is too long', () => {
  expect(findTeamNameError('a'.repeat(31), [])).toBe('tooLong');
});

test('an emoji counts as one of the 30 characters', () => {
  expect(findTeamNameError('🦆'.repeat(30), [])).toBeNull();
});

test('the stored name keeps its case and joined emoji', () => {
  expect(cleanTeamName('  The  Otters 👨‍👩‍👧 ')).toBe('The Otters 👨‍👩‍👧');
});

test('a stored name has the key of the name as it was typed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(normalizeTeamName(cleanTeamName(name))).toBe(normalizeTeamName(name));
    }),
  );
});
