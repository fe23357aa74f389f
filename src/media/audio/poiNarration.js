/** Returns what the narration player needs to play a poi's full record in `language`. */
export function createPoiNarration(poi, language) {
  const title = poi[`title_${language}`];
  const audioKey = poi[`audio_${language}`];
  return {
    id: poi.id,
    poiId: poi.id,
    title,
    text: `${title}.\n${poi[`description_${language}`]}`,
    language,
    audioKey,
    credit: poi.media_credits[audioKey],
    artwork: poi.artwork,
    coverKey: poi.photo_keys[0],
  };
}
