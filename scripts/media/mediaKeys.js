import { SCENES } from '../../content/illustrations/index.js';
import { LANGUAGES } from '../languages.js';
import { listPhotos, listRecordings } from './suppliedMedia.js';

const DIAGRAMS_BY_ID_SUFFIX = { plane: 'inclined-plane', lock: 'lock' };

/** Lists the narrations of every trail and cruise; one that plays on several routes repeats. */
export function listNarrations(content) {
  return [...content.trails, ...content.cruises].flatMap((route) => route.route_narrations);
}

/** Lists the real photographs and recordings, checked against the ids in `content`. */
export function listSuppliedMedia(content, contentDirectory) {
  const poiIds = content.pois.map((poi) => poi.id);
  const narrationIds = listNarrations(content).map(({ id }) => id);
  return {
    photos: listPhotos(contentDirectory, poiIds),
    recordings: listRecordings(contentDirectory, [...poiIds, ...narrationIds]),
  };
}

function createAudioFields(recordId, recordings) {
  return Object.fromEntries(
    LANGUAGES.map((language) => {
      const recording = recordings.find(
        (candidate) => candidate.recordId === recordId && candidate.language === language,
      );
      return [`audio_${language}`, recording?.key ?? `narrations/${language}/${recordId}.mp3`];
    }),
  );
}

function getSceneKey(poi) {
  return `illustrations/${Object.hasOwn(SCENES, poi.id) ? poi.id : poi.artwork}.webp`;
}

function listDiagramKeys(poi) {
  const diagram = DIAGRAMS_BY_ID_SUFFIX[poi.id.split('-').at(-1)];
  return diagram ? [`diagrams/${diagram}.webp`] : [];
}

function addPoiKeys(poi, { photos, recordings }) {
  const poiPhotos = photos.filter((photo) => photo.poiId === poi.id);
  const poiRecordings = recordings.filter((recording) => recording.recordId === poi.id);
  const leadingKeys = poiPhotos.length > 0 ? poiPhotos.map(({ key }) => key) : [getSceneKey(poi)];
  return {
    ...poi,
    ...createAudioFields(poi.id, recordings),
    photo_keys: [...leadingKeys, ...listDiagramKeys(poi), `maps/${poi.id}.webp`],
    media_credits: Object.fromEntries(
      [...poiPhotos, ...poiRecordings].map(({ key, credit }) => [key, credit]),
    ),
  };
}

function addRouteKeys(route, { recordings }) {
  return {
    ...route,
    route_narrations: route.route_narrations.map((narration) => ({
      ...narration,
      ...createAudioFields(narration.id, recordings),
    })),
  };
}

/** Returns `content` with the media keys and credits of its places and route narrations. */
export function addMediaKeys(content, { contentDirectory }) {
  const suppliedMedia = listSuppliedMedia(content, contentDirectory);
  return {
    ...content,
    pois: content.pois.map((poi) => addPoiKeys(poi, suppliedMedia)),
    trails: content.trails.map((trail) => addRouteKeys(trail, suppliedMedia)),
    cruises: content.cruises.map((cruise) => addRouteKeys(cruise, suppliedMedia)),
  };
}
