import path from 'node:path';
import * as v from 'valibot';
import { DIAGRAMS, SCENES } from '../../content/illustrations/index.js';
import {
  categorySchema,
  CONTENT_SCHEMA_VERSION,
  contentMetaSchema,
  cruiseSchema,
  municipalitySchema,
  poiSchema,
  questSchema,
  trailSchema,
} from '../../src/content/contentSchema.js';
import { ContentError } from './ContentError.js';
import { readGeometry } from './geometry.js';
import { buildCategories, buildMunicipalities } from './lists.js';
import { createOverview } from './overview.js';
import { buildPois } from './pois.js';
import { buildPronunciations } from './pronunciations.js';
import { buildQuests } from './quests/buildQuests.js';
import { buildCruises } from './routes/cruises.js';
import { buildNarrations } from './routes/narrations.js';
import { buildTrails } from './routes/trails.js';
import { createRecordSchema, omitFields } from './sourceFields.js';
import { createSourceReader } from './sourceReader.js';
import { readSuppliedMedia } from './suppliedMedia.js';
import { parseRecord } from './validation.js';

const metaSourceSchema = createRecordSchema(omitFields(contentMetaSchema, ['schema_version']));

// Parsing with the app's schemas proves that the app accepts the result, and drops the fields
// that only the build reads.
const contentSchema = v.object({
  meta: contentMetaSchema,
  categories: v.array(categorySchema),
  municipalities: v.array(municipalitySchema),
  pois: v.array(poiSchema),
  trails: v.array(trailSchema),
  cruises: v.array(cruiseSchema),
  quests: v.array(questSchema),
});

function readSources(reader) {
  return {
    meta: reader.readFile('meta'),
    categories: reader.readFile('categories'),
    municipalities: reader.readFile('municipalities'),
    pronunciations: reader.readFile('pronunciations'),
    pois: reader.readDirectory('pois'),
    narrations: reader.readDirectory('narrations'),
    trails: reader.readDirectory('trails'),
    cruises: reader.readDirectory('cruises'),
    quests: reader.readDirectory('quests'),
  };
}

/** Returns the ids in a list file, or undefined when the file holds no list. */
function listItemIds({ data }) {
  return Array.isArray(data) ? data.map((item) => String(item?.id)) : undefined;
}

// Includes the ids of invalid records, so that one error does not also break every reference.
function listIds(sources) {
  return {
    categories: listItemIds(sources.categories),
    municipalities: listItemIds(sources.municipalities),
    pois: sources.pois.map(({ id }) => id),
    narrations: sources.narrations.map(({ id }) => id),
    trails: sources.trails.map(({ id }) => id),
    scenes: Object.keys(SCENES),
    diagrams: Object.keys(DIAGRAMS),
  };
}

/**
 * Reads, validates and derives the content in `contentDirectory`, and writes nothing.
 * Returns `{ content, overview, mediaSources }`, or throws a ContentError that lists every issue.
 * `mediaSources` holds the inputs that only the media pack needs.
 */
export function compileContent({ contentDirectory }) {
  const issues = [];
  const reader = createSourceReader(contentDirectory, issues);
  const sources = readSources(reader);
  const ids = listIds(sources);
  const geometry = readGeometry(reader, ids);
  const suppliedMedia = readSuppliedMedia(reader, ids);

  const meta = parseRecord(sources.meta, metaSourceSchema);
  const categories = buildCategories(sources.categories, { ids });
  const municipalities = buildMunicipalities(sources.municipalities);
  const pronunciations = buildPronunciations(sources.pronunciations);
  const pois = buildPois(sources.pois, { ids, categories, geometry, suppliedMedia });
  const narrations = buildNarrations(sources.narrations, { ids, geometry, suppliedMedia });
  const trails = buildTrails(sources.trails, { ids, geometry, pois, narrations });
  const cruises = buildCruises(sources.cruises, { ids, geometry, pois, narrations });
  const quests = buildQuests(sources.quests, { ids, pois, trails });
  if (issues.length > 0) throw new ContentError(issues);

  const content = {
    meta: { schema_version: CONTENT_SCHEMA_VERSION, ...meta },
    categories,
    municipalities,
    pois,
    trails,
    cruises,
    quests,
  };
  const suppliedFiles = [...suppliedMedia.photos, ...suppliedMedia.recordings];
  const filePathsByKey = new Map(
    suppliedFiles.map(({ key, file }) => [key, path.join(contentDirectory, file)]),
  );
  return {
    content: v.parse(contentSchema, content),
    overview: createOverview(geometry),
    mediaSources: { filePathsByKey, pronunciations, villages: geometry.villages },
  };
}
