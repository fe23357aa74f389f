import path from 'node:path';
import { memoize } from 'es-toolkit/function';
import { LANGUAGES } from '../languages.js';
import { drawPoiMap } from './map/drawPoiMap.js';
import { createMapData } from './map/mapData.js';
import { listNarrations, listSuppliedMedia } from './mediaKeys.js';
import { createSpeechScript, readPronunciations } from './speech/speechScript.js';

const THUMBNAIL_PREFIX = 'thumbnails/';
const THUMBNAIL_ENCODING = { size: 360, quality: 75 };
const DRAWING_ENCODING = { size: 1200, quality: 85 };
const PHOTO_ENCODING = { size: 1600, quality: 75 };

/** Lists every key that `content` names, and the thumbnail of each picture, sorted. */
export function listMediaKeys(content) {
  const pictureKeys = content.pois.flatMap((poi) => poi.photo_keys);
  const audioKeys = [...content.pois, ...listNarrations(content)].flatMap((record) =>
    LANGUAGES.map((language) => record[`audio_${language}`]),
  );
  const thumbnailKeys = pictureKeys.map((key) => THUMBNAIL_PREFIX + key);
  return [...new Set([...pictureKeys, ...thumbnailKeys, ...audioKeys])].sort();
}

function indexNarratedRecords(content) {
  const poisById = new Map(content.pois.map((poi) => [poi.id, poi]));
  const narrations = listNarrations(content);
  const duplicate = narrations.find(({ id }) => poisById.has(id));
  if (duplicate) {
    throw new Error(`content/narrations/${duplicate.id}.yaml: a place has the same id`);
  }
  return new Map([...poisById, ...narrations.map((narration) => [narration.id, narration])]);
}

/**
 * Returns a function from a key of `listMediaKeys(content)` to its job: the `type` of renderer and
 * all of that renderer's parameters.
 */
export function createJobFactory({ content, overview, contentDirectory }) {
  const { photos, recordings } = listSuppliedMedia(content, contentDirectory);
  const filePaths = new Map([...photos, ...recordings].map((file) => [file.key, file.filePath]));
  const records = indexNarratedRecords(content);
  const pronunciations = readPronunciations(contentDirectory);
  const mapData = createMapData({ content, overview, contentDirectory });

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
    photos: (name, key) => ({ type: 'photo', filePath: filePaths.get(key), ...PHOTO_ENCODING }),
    recordings: (id, key) => ({ type: 'recording', filePath: filePaths.get(key) }),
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
