import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { speech } from './speech.js';

// Like Android's module, it has an input limit and no `pause`.
jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 10,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
}));

function speakTexts(texts) {
  speak.mockClear();
  const listeners = { onStart: jest.fn(), onFinish: jest.fn() };
  speech.speak(texts, { language: 'pl', rate: 1.25, ...listeners });
  const utterances = speak.mock.calls.map(([text, options]) => ({ text, ...options }));
  return { utterances, ...listeners };
}

test.each([
  { voiceLanguages: ['en-GB', 'pl-PL'], expected: true },
  { voiceLanguages: ['pl'], expected: true },
  { voiceLanguages: ['en-GB'], expected: false },
  { voiceLanguages: [], expected: false },
])('hasVoice for Polish among $voiceLanguages is $expected', async (testCase) => {
  const voices = testCase.voiceLanguages.map((language) => ({ language }));
  getAvailableVoicesAsync.mockResolvedValue(voices);
  expect(await speech.hasVoice('pl')).toBe(testCase.expected);
});

test('every text is queued at once, with the language and the rate', () => {
  expect(speakTexts(['One.', 'Two.']).utterances).toMatchObject([
    { text: 'One.', language: 'pl', rate: 1.25 },
    { text: 'Two.', language: 'pl', rate: 1.25 },
  ]);
});

test.each([
  ['the boat climbs up', ['the boat', 'climbs up']],
  ['Schiffshebewerk', ['Schiffsheb', 'ewerk']],
])('"%s" is split at the input limit', (text, expectedParts) => {
  expect(speakTexts([text]).utterances.map((utterance) => utterance.text)).toEqual(expectedParts);
});

test('each part of a split text reports the index of that text', () => {
  const { utterances, onStart } = speakTexts(['One.', 'the boat climbs up']);
  utterances.forEach((utterance) => utterance.onStart());
  expect(onStart.mock.calls.flat()).toEqual([0, 1, 1]);
});

test('only the last utterance finishes the request', () => {
  const { utterances, onFinish } = speakTexts(['One.', 'Two.']);
  expect(utterances.map((utterance) => utterance.onDone)).toEqual([undefined, onFinish]);
});
