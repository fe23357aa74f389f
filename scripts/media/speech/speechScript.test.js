import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSpeechScript } from './speechScript.js';

const pronunciations = {
  respellings: { Steenke: 'Sztenke', Carl: 'Karl' },
  polish_respellings: { Bismarck: 'Bismark' },
  polish_words: ['Jelenie'],
};

function listSentences(language, text) {
  return createSpeechScript({ language, title: 'Title', text, pronunciations }).paragraphs[1];
}

test('a script is the title, then each paragraph as sentences', () => {
  const text = 'One. Two!\n\nThree.';
  const script = createSpeechScript({ language: 'en', title: 'Title', text, pronunciations });
  assert.deepEqual(script.paragraphs, [['Title.'], ['One.', 'Two!'], ['Three.']]);
});

test('an abbreviation does not end a sentence', () => {
  assert.deepEqual(listSentences('pl', 'Katedra św. Mikołaja.'), ['Katedra świętego Mikołaja.']);
});

test('characters that eSpeak parses as markup are removed', () => {
  assert.deepEqual(listSentences('en', 'Bed & <board> [[here]].'), ['Bed and board here.']);
});

test('parentheses become pauses', () => {
  assert.deepEqual(listSentences('en', 'The lock (closed).'), ['The lock, closed.']);
});

test('a respelled name keeps its Polish ending', () => {
  assert.deepEqual(listSentences('pl', 'Dom Steenkego i Bismarcka.'), [
    'Dom Sztenkego i Bismarka.',
  ]);
});

test('a respelling does not apply to a longer name', () => {
  assert.deepEqual(listSentences('pl', 'Carlton.'), ['Carlton.']);
});

test('English marks a name in Polish spelling without a list entry', () => {
  assert.deepEqual(listSentences('en', 'See Buczyniec.'), ['See {Buczyniec}.']);
});

test('English marks listed and respelled names', () => {
  assert.deepEqual(listSentences('en', 'Steenke at Jelenie.'), ['{Sztenke} at {Jelenie}.']);
});

test('English leaves a name that only Polish respells', () => {
  assert.deepEqual(listSentences('en', 'Bismarck.'), ['Bismarck.']);
});
