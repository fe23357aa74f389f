import * as v from 'valibot';

/** Incremented when a released app can no longer read content.json. */
export const CONTENT_SCHEMA_VERSION = 1;

const text = v.pipe(v.string(), v.nonEmpty());
const id = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const positiveCount = v.pipe(count, v.minValue(1));
const kilometers = v.pipe(v.number(), v.minValue(0));
const latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
const longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
const isoDate = v.pipe(v.string(), v.isoDate());
const website = v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/));
const phone = v.pipe(v.string(), v.regex(/^\+?[\d ()-]+$/));

/** A relative path whose segments start with a letter or digit, which excludes `..` and `/`. */
export const mediaKeySchema = v.pipe(v.string(), v.regex(/^([a-z0-9][\w.-]*\/)*[a-z0-9][\w.-]*$/));

function localizeField(fieldName, schema = text) {
  return { [`${fieldName}_pl`]: schema, [`${fieldName}_en`]: schema };
}

export const contentMetaSchema = v.object({
  schema_version: positiveCount,
  version: positiveCount,
  published_at: v.pipe(v.string(), v.isoTimestamp()),
  media_pack_bytes: count,
});

export const categorySchema = v.object({
  id,
  ...localizeField('name'),
  icon: text,
  color: text,
  kind: v.picklist(['tourist', 'commercial', 'service', 'monument']),
  artwork: id,
  search_terms: v.optional(v.array(text)),
});

export const municipalitySchema = v.object({
  id,
  name: text,
  type: v.picklist(['city', 'town', 'urban-rural', 'rural']),
  lat: latitude,
  lon: longitude,
});

export const poiSchema = v.object({
  id,
  category_id: id,
  municipality_id: id,
  ...localizeField('title'),
  ...localizeField('type'),
  ...localizeField('description'),
  locality: text,
  lat: latitude,
  lon: longitude,
  accuracy_m: positiveCount,
  is_approximate: v.boolean(),
  is_inclined_plane: v.boolean(),
  address: v.optional(text),
  ...localizeField('opening_text', v.optional(text)),
  phone: v.optional(phone),
  website: v.optional(website),
  key_figures: v.array(v.object({ ...localizeField('label'), ...localizeField('value') })),
  artwork: id,
  ...localizeField('audio', v.optional(mediaKeySchema)),
  photo_keys: v.array(mediaKeySchema),
  media_credits: v.record(mediaKeySchema, text),
  sources: v.array(text),
});

// Fields of a trail or cruise that follow from its line. `km` is measured along `geometry`.
const routeFields = {
  geometry: v.array(v.tuple([latitude, longitude])),
  is_schematic: v.boolean(),
  waypoints: v.array(v.object({ object_id: id, km: kilometers })),
  level_profile: v.array(v.object({ km: kilometers, level_m: v.number() })),
  route_narrations: v.array(
    v.object({
      id,
      km: kilometers,
      ...localizeField('title'),
      ...localizeField('text'),
      ...localizeField('audio', mediaKeySchema),
      media_credits: v.optional(v.record(mediaKeySchema, text)),
    }),
  ),
  municipality_ids: v.array(id),
  artwork: id,
  sources: v.array(text),
};

export const trailSchema = v.object({
  id,
  type: v.picklist(['water', 'land']),
  activity: v.picklist(['boat', 'kayak', 'bike', 'walk']),
  ...localizeField('name'),
  ...localizeField('description'),
  length_km: kilometers,
  is_devised: v.boolean(),
  object_ids: v.array(id),
  ...routeFields,
  geometry: v.pipe(routeFields.geometry, v.minLength(2)),
});

export const cruiseSchema = v.object({
  id,
  ...localizeField('title'),
  ...localizeField('description'),
  duration_min: v.optional(positiveCount),
  season_from: isoDate,
  season_to: isoDate,
  ...localizeField('departures_text'),
  ...localizeField('booking_text'),
  ...localizeField('return_text', v.optional(text)),
  is_round_trip: v.boolean(),
  port_object_ids: v.pipe(v.array(id), v.minLength(1)),
  stop_object_ids: v.array(id),
  operator: text,
  website,
  ...routeFields,
});

const questStopFields = {
  id,
  order: positiveCount,
  object_id: id,
  ...localizeField('title'),
  ...localizeField('story'),
  ...localizeField('hint'),
  ...localizeField('lesson'),
  lat: latitude,
  lon: longitude,
  is_approximate: v.boolean(),
  radius_m: positiveCount,
  points: positiveCount,
  artwork: id,
};

export const questSchema = v.object({
  id,
  trail_id: id,
  ...localizeField('title'),
  ...localizeField('intro'),
  ...localizeField('ending'),
  ...localizeField('guide_name'),
  ...localizeField('badge_name'),
  est_minutes: positiveCount,
  artwork: id,
  guide_artwork: id,
  badge_artwork: id,
  stops: v.pipe(
    v.array(
      v.variant('task_type', [
        v.object({ ...questStopFields, task_type: v.literal('arrive') }),
        v.object({
          ...questStopFields,
          task_type: v.literal('choice'),
          ...localizeField('question'),
          ...localizeField('options', v.pipe(v.array(text), v.minLength(2))),
          correct_index: count,
        }),
        v.object({
          ...questStopFields,
          task_type: v.literal('number'),
          ...localizeField('question'),
          correct_number: v.pipe(v.number(), v.integer()),
        }),
      ]),
    ),
    v.minLength(1),
  ),
  sources: v.array(text),
});
