import assert from 'node:assert/strict';
import { test } from 'node:test';
import { synthesizeNarration, synthesizeSpeech } from './synthesizeNarration.js';

async function transcribeEnglish(sentence) {
  const { ipa } = await synthesizeSpeech({ language: 'en', paragraphs: [[sentence]] });
  return ipa;
}

test('the English voice says a marked name with Polish sounds and stress', async () => {
  assert.equal(await transcribeEnglish('{Buczyniec}.'), 'buːtʃˈɪnjɛts');
});

test('the possessive of a marked name is not spelled out', async () => {
  assert.equal(await transcribeEnglish('{Sztenke}’s.'), 'ʃtˈɛŋkɛz');
});

test('the English voice reads a century and a decimal', async () => {
  assert.match(
    await transcribeEnglish('14th-century, 2.5.'),
    /^fˈɔːtiːnθ ?sˈɛntʃ.* tˈuː ?pɔɪnt fˈaɪv$/,
  );
});

test('the Polish preposition "w" is said as [v] or [f]', async () => {
  const { ipa } = await synthesizeSpeech({ language: 'pl', paragraphs: [['W Iławie, w środku.']] });
  assert.match(ipa, /^v i.* f ɕ/);
});

test('the period after a marked name is not read aloud', async () => {
  const { ipa } = await synthesizeSpeech({ language: 'en', paragraphs: [['{Truso}.', 'Go.']] });
  assert.equal(ipa, 'tɹˈuːsɒ ɡˈəʊ');
});

test('pauses are not read aloud', async () => {
  const { ipa } = await synthesizeSpeech({
    language: 'pl',
    paragraphs: [['Tak.', 'Tak.'], ['Tak.']],
  });
  assert.equal(ipa, 'tˈak tˈak tˈak');
});

test('a script gives the same bytes whatever was spoken before it', async () => {
  const script = { language: 'pl', paragraphs: [['Statek jedzie po trawie.']] };
  const expectedBytes = await synthesizeNarration(script);
  await transcribeEnglish('A much longer text about {Elbląg}. '.repeat(20));
  assert.deepEqual(await synthesizeNarration(script), expectedBytes);
});

test('a text over the size limit is an error', async () => {
  await assert.rejects(transcribeEnglish('boat '.repeat(30_000)), /exceeds the limit/);
});
