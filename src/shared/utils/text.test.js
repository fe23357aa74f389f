import fc from 'fast-check';
import { normalizeSearchText } from './text.js';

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
