import { once } from 'es-toolkit/function';
import { createMp3Encoder } from 'wasm-media-encoders';
import { convertToEnglishPhonemes } from './englishPhonemes.js';
import { loadEspeak, MAX_TEXT_BYTES } from './espeak.js';

// The default of 175 words a minute suits screen readers; a guide speaks slower and lower.
const VOICES = {
  pl: { name: 'pl', wordsPerMinute: 160, pitch: 42, pitchRange: 58 },
  en: { name: 'en-gb-x-rp', wordsPerMinute: 158, pitch: 42, pitchRange: 58 },
};
const SENTENCE_PAUSE = '<break time="450ms"/>';
const PARAGRAPH_PAUSE = '<break time="850ms"/>';
const MP3_ENCODING = { channels: 1, bitrate: 24, outputSampleRate: 16000 };
const INT16_RANGE = 32768;

// One encoder serves a thread: `configure` resets its state.
const getEncoder = once(createMp3Encoder);

/** Replaces each `{word in Polish spelling}` with the nearest English phonemes. */
function transcribePolishWords(espeak, text) {
  espeak.set_voice(VOICES.pl.name);
  // A period after phoneme input is read as "dot"; the pause that follows ends the sentence instead.
  return text.replace(/\{(.+?)\}(’s)?\.?/g, (match, word, possessive) => {
    const phonemes = convertToEnglishPhonemes(espeak.synthesize_ipa(word).ipa);
    const possessiveSound = /[fkpt]$/.test(phonemes) ? 's' : 'z';
    return `[[${phonemes}${possessive ? possessiveSound : ''}]]`;
  });
}

/** eSpeak says the Polish preposition "w" like "ł" before many sounds; it is [f] or [v]. */
function transcribePolishPreposition(text) {
  return text.replace(/(?<!\S)w(?= [cćfhkpsśt])/giu, '[[f]]').replace(/(?<!\S)w(?= )/giu, '[[v]]');
}

/** Returns the 16-bit samples of a speech script, and its IPA transcription for checking. */
export async function synthesizeSpeech({ language, paragraphs }) {
  const { espeak, resetEspeak } = await loadEspeak();
  resetEspeak();
  const markup = paragraphs
    .map((sentences) => sentences.join(` ${SENTENCE_PAUSE} `))
    .join(` ${PARAGRAPH_PAUSE} `);
  if (Buffer.byteLength(markup) > MAX_TEXT_BYTES) {
    throw new Error(`The text exceeds the limit of ${MAX_TEXT_BYTES} bytes for one narration`);
  }
  const ssml =
    language === 'pl' ? transcribePolishPreposition(markup) : transcribePolishWords(espeak, markup);

  const voice = VOICES[language];
  espeak.set_voice(voice.name);
  espeak.set_rate(voice.wordsPerMinute);
  espeak.set_pitch(voice.pitch);
  espeak.set_range(voice.pitchRange);

  const chunks = [];
  let ipa = '';
  espeak.synthesize(ssml, (samples, events) => {
    chunks.push(samples);
    ipa += events.map((event) => (event.type === 'phoneme' ? event.id : ' ')).join('');
  });
  return { chunks, sampleRate: espeak.get_samplerate(), ipa: ipa.replace(/ +/g, ' ').trim() };
}

/** Returns a speech script as MP3. */
export async function synthesizeNarration(script) {
  const { chunks, sampleRate } = await synthesizeSpeech(script);
  const encoder = await getEncoder();
  encoder.configure({ sampleRate, ...MP3_ENCODING });
  // The encoder reuses its output buffer, so each result is copied.
  const frames = chunks.map((samples) =>
    Buffer.from(encoder.encode([new Float32Array(samples).map((sample) => sample / INT16_RANGE)])),
  );
  return Buffer.concat([...frames, encoder.finalize()]);
}
