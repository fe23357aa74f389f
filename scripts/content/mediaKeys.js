import { LANGUAGES } from '../languages.js';

function createAudioFields(recordId, recordings) {
  return Object.fromEntries(
    LANGUAGES.map((language) => {
      const recording = recordings.find((candidate) => candidate.language === language);
      return [`audio_${language}`, recording?.key ?? `narrations/${language}/${recordId}.mp3`];
    }),
  );
}

function createCredits(suppliedFiles) {
  return Object.fromEntries(suppliedFiles.map(({ key, credit }) => [key, credit]));
}

function listPictureKeys(poi, photos) {
  const leadingKeys =
    photos.length > 0 ? photos.map(({ key }) => key) : [`illustrations/${poi.scene}.webp`];
  const diagramKeys = poi.diagram ? [`diagrams/${poi.diagram}.webp`] : [];
  return [...leadingKeys, ...diagramKeys, `maps/${poi.id}.webp`];
}

/** Returns `poi` with the keys of its pictures and audio, and the credits of the supplied ones. */
export function addPoiMediaKeys(poi, suppliedMedia) {
  const photos = suppliedMedia.photos.filter(({ poiId }) => poiId === poi.id);
  const recordings = suppliedMedia.recordings.filter(({ recordId }) => recordId === poi.id);
  return {
    ...poi,
    ...createAudioFields(poi.id, recordings),
    photo_keys: listPictureKeys(poi, photos),
    media_credits: createCredits([...photos, ...recordings]),
  };
}

/** Returns `narration` with the keys of its audio, and the credits of its recordings. */
export function addNarrationMediaKeys(narration, suppliedMedia) {
  const recordings = suppliedMedia.recordings.filter(({ recordId }) => recordId === narration.id);
  return {
    ...narration,
    ...createAudioFields(narration.id, recordings),
    media_credits: createCredits(recordings),
  };
}
