import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import {
  categorySchema,
  cruiseSchema,
  municipalitySchema,
  poiSchema,
  questSchema,
  trailSchema,
} from './contentSchema.js';

const POI_SUMMARY_FIELDS = [
  'id',
  'category_id',
  'title_pl',
  'title_en',
  'type_pl',
  'type_en',
  'locality',
  'address',
  'lat',
  'lon',
  'is_approximate',
  'is_inclined_plane',
  'artwork',
];

const ROUTE_DETAIL_FIELDS = [
  'geometry',
  'waypoints',
  'level_profile',
  'route_narrations',
  'sources',
];

function getObjectIds(items) {
  return items.map((item) => item.object_id);
}

/**
 * The collections of content.json, each with a table of summaries under the same name and a
 * table `<name>_records`. `createSummary` returns the fields that lists need. `getReferences`
 * returns ids by collection, which must be an earlier one.
 */
export const CONTENT_COLLECTIONS = [
  {
    name: 'categories',
    schema: categorySchema,
    createSummary: (category) => category,
    getReferences: () => ({}),
  },
  {
    name: 'municipalities',
    schema: municipalitySchema,
    createSummary: (municipality) => municipality,
    getReferences: () => ({}),
  },
  {
    name: 'pois',
    schema: poiSchema,
    createSummary: (poi) => ({ ...pick(poi, POI_SUMMARY_FIELDS), cover_key: poi.photo_keys[0] }),
    getReferences: (poi) => ({
      categories: [poi.category_id],
      municipalities: [poi.municipality_id],
    }),
  },
  {
    name: 'trails',
    schema: trailSchema,
    createSummary: (trail) => omit(trail, ROUTE_DETAIL_FIELDS),
    getReferences: (trail) => ({
      municipalities: trail.municipality_ids,
      pois: [...trail.object_ids, ...getObjectIds(trail.waypoints)],
    }),
  },
  {
    name: 'cruises',
    schema: cruiseSchema,
    createSummary: (cruise) => omit(cruise, ROUTE_DETAIL_FIELDS),
    getReferences: (cruise) => ({
      municipalities: cruise.municipality_ids,
      pois: [
        ...cruise.port_object_ids,
        ...cruise.stop_object_ids,
        ...getObjectIds(cruise.waypoints),
      ],
    }),
  },
  {
    name: 'quests',
    schema: questSchema,
    createSummary: (quest) => ({ ...omit(quest, ['stops']), stop_count: quest.stops.length }),
    getReferences: (quest) => ({ trails: [quest.trail_id], pois: getObjectIds(quest.stops) }),
  },
];
