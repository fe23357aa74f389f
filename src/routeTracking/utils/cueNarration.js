import { createPoiNarration } from '../../media/audio/poiNarration.js';

/** Returns what the narration player needs to play `cue` in `language`. */
export function createCueNarration({ id, poi, record, artwork }, language) {
  if (poi) {
    return createPoiNarration(poi, language);
  }
  const title = record[`title_${language}`];
  const text = `${title}.\n${record[`text_${language}`]}`;
  const audioKey = record[`audio_${language}`];
  return { id, title, text, language, audioKey, credit: record.media_credits?.[audioKey], artwork };
}
