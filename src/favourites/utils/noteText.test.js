import fc from 'fast-check';
import { countNoteCharacters, normalizeNoteText } from './noteText.js';

test('white space alone is an empty note', () => {
  expect(normalizeNoteText(' \r\n\t\u00a0')).toBe('');
});

test('keeps inner line breaks, in one form', () => {
  expect(normalizeNoteText('Boat at 10\r\n\r\nLunch\rBus')).toBe('Boat at 10\n\nLunch\nBus');
});

test('a decomposed letter and an emoji count as one character each', () => {
  expect(countNoteCharacters('z\u0307\u{1F6A4}')).toBe(2);
});

test('normalising twice changes nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeNoteText(normalizeNoteText(text))).toBe(normalizeNoteText(text));
    }),
  );
});
