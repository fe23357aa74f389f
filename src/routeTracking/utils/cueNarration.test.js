import { createCueNarration } from './cueNarration.js';

const RECORD = { title_en: 'Reeds', text_en: 'Look left.', audio_en: 'audio/en/reeds.mp3' };

test('a recorded route narration carries its credit', () => {
  const record = { ...RECORD, media_credits: { [RECORD.audio_en]: 'Tourist office' } };

  expect(createCueNarration({ id: 'reeds', record }, 'en').credit).toBe('Tourist office');
});

test('a route narration without media_credits has no credit', () => {
  expect(createCueNarration({ id: 'reeds', record: RECORD }, 'en').credit).toBeUndefined();
});
