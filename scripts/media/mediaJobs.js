import path from 'node:path';
import { memoize } from 'es-toolkit/function';
import { LANGUAGES } from '../languages.js';
import { drawPoiMap } from './map/drawPoiMap.js';
import { createMapData } from './map/mapData.js';
import { createSpeechScript } from './speech/speechScript.js';

const THUMBNAIL_PREFIX = 'thumbnails/';
const THUMBNAIL_ENCODING = { size: 360, quality: 75 };
const DRAWING_ENCODING = { size: 1200, quality: 85 };
const PHOTO_ENCODING = { size: 1600, quality: 75 };

/** Lists the places and the narrations of every route; a narration on several routes repeats. */
function listNarratedRecords({ pois, trails, cruises }) {
  return [...pois, ...[...trails, ...cruises].flatMap((route) => route.route_narrations)];
}

/** Lists every key that `content` names, and the thumbnail of each picture, sorted. */
export function listMediaKeys(content) {
  const pictureKeys = content.pois.flatMap((poi) => poi.photo_keys);
  const audioKeys = listNarratedRecords(content).flatMap((record) =>
    LANGUAGES.map((language) => record[`audio_${language}`]),
  );
  const thumbnailKeys = pictureKeys.map((key) => THUMBNAIL_PREFIX + key);
  return [...new Set([...pictureKeys, ...thumbnailKeys, ...audioKeys])].sort();
}

/**
 * Returns a function from a key of `listMediaKeys(content)` to its job: the `type` of renderer and
 * all of that renderer's parameters.
 */
export function createJobFactory({ content, overview, mediaSources }) {
  const { filePathsByKey, pronunciations } = mediaSources;
  const records = new Map(listNarratedRecords(content).map((record) => [record.id, record]));
  const mapData = createMapData({ content, overview, mediaSources });

  function createNarrationJob(id, key) {
    const language = key.split('/')[1];
    const record = records.get(id);
    const title = record[`title_${language}`];
    const text = record[`description_${language}`] ?? record[`text_${language}`];
    return { type: 'narration', ...createSpeechScript({ language, title, text, pronunciations }) };
  }

  const factoriesByDirectory = {
    illustrations: (name) => ({ type: 'illustration', name, ...DRAWING_ENCODING }),
    diagrams: (name) => ({ type: 'illustration', name, isDiagram: true, ...DRAWING_ENCODING }),
    maps: (id) => ({ type: 'svg', svg: drawPoiMap(records.get(id), mapData), ...DRAWING_ENCODING }),
    photos: (name, key) => ({
      type: 'photo',
      filePath: filePathsByKey.get(key),
      ...PHOTO_ENCODING,
    }),
    recordings: (id, key) => ({ type: 'recording', filePath: filePathsByKey.get(key) }),
    narrations: createNarrationJob,
    thumbnails: (name, key) => ({
      ...createJob(key.slice(THUMBNAIL_PREFIX.length)),
      ...THUMBNAIL_ENCODING,
    }),
  };

  // Memoised, because a picture and its thumbnail share one drawing.
  const createJob = memoize((key) =>
    factoriesByDirectory[key.split('/')[0]](path.parse(key).name, key),
  );
  return createJob;
}
