import fc from 'fast-check';
import { splitSentences } from './sentences.js';

function listTexts(text) {
  return splitSentences(text).map((sentence) => sentence.text);
}

test('a stop or a paragraph break ends a sentence', () => {
  expect(listTexts('Śluza działa. Łódź płynie\n\nKoniec')).toEqual([
    'Śluza działa.',
    'Łódź płynie',
    'Koniec',
  ]);
});

test.each(['Katedra św. Mikołaja.', 'Georg J. Steenke built it.', 'It rises 20.6 m.'])(
  '"%s" stays one sentence',
  (text) => {
    expect(listTexts(text)).toEqual([text]);
  },
);

test('no character but white space is lost', () => {
  const parts = fc.array(fc.constantFrom('Canal', 'św', '.', '!', ' ', '\n', 'Łódź'));
  const removeSpace = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(parts, (words) => {
      const text = words.join('');
      expect(removeSpace(listTexts(text).join(''))).toBe(removeSpace(text));
    }),
  );
});
