import fc from 'fast-check';
import { insertNoBreakSpaces, normalizeSearchText } from './text.js';

test('folds case, Polish accents and extra spaces', () => {
  expect(normalizeSearchText('  ŚLUZA \u00a0 Miłomłyn\n')).toBe('sluza milomlyn');
});

test('gives the same result for composed and decomposed text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aąćęłńóśźżĄĆĘŁŃÓŚŹŻ ') }), (text) => {
      expect(normalizeSearchText(text.normalize('NFD'))).toBe(normalizeSearchText(text));
    }),
  );
});

test.each([
  ['Z Elbląga i z powrotem', 'Z\u00a0Elbląga i\u00a0z\u00a0powrotem'],
  ['Trasa „Z Ostródy”', 'Trasa „Z\u00a0Ostródy”'],
  ['Śluza Mała Ruś', 'Śluza Mała Ruś'],
])('binds only the one-letter words of "%s" to the next word', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});

test('binds a separator to the word before it', () => {
  expect(insertNoBreakSpaces('Lock · Miłomłyn')).toBe('Lock\u00a0· Miłomłyn');
});
