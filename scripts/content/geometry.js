import * as v from 'valibot';
import { createReferenceSchema, createUniqueListSchema } from './sourceFields.js';
import { parseRecord } from './validation.js';

// GeoJSON order is [lon, lat], optionally followed by an altitude. Longitudes here are near 20.
const position = v.pipe(
  v.tuple([v.number(), v.number()]),
  v.check(
    ([, lat]) => Math.abs(lat) <= 90,
    'Not in degrees. Export the file in WGS 84 (EPSG:4326).',
  ),
  v.check(([lon, lat]) => lon < lat, 'Latitude and longitude are swapped. Write [lon, lat].'),
);
const COORDINATE_SCHEMAS = {
  Point: position,
  LineString: v.pipe(v.array(position), v.minLength(2)),
  Polygon: v.pipe(v.array(v.pipe(v.array(position), v.minLength(4))), v.minLength(1)),
};

function readFeatures(reader, name, { geometryType, properties }) {
  const featureSchema = v.object({
    type: v.literal('Feature'),
    properties: v.object(properties),
    geometry: v.object({
      type: v.literal(geometryType),
      coordinates: COORDINATE_SCHEMAS[geometryType],
    }),
  });
  const features = createUniqueListSchema(
    featureSchema,
    (feature) => feature.properties.id ?? feature,
  );
  return parseRecord(reader.readGeoJson(name), v.object({ features }))?.features;
}

/** Reads content/geometry/. Returns the GeoJSON features of each file, undefined if it is invalid. */
export function readGeometry(reader, ids) {
  const layers = {
    lines: {
      geometryType: 'LineString',
      properties: { id: v.string(), type: v.picklist(['water', 'land']) },
    },
    lifts: {
      geometryType: 'LineString',
      properties: { id: createReferenceSchema(ids.pois, 'place'), rise_m: v.number() },
    },
    municipalities: {
      geometryType: 'Polygon',
      properties: { id: createReferenceSchema(ids.municipalities, 'municipality') },
    },
    lakes: { geometryType: 'Polygon', properties: { name: v.nullish(v.string(), null) } },
    waterways: { geometryType: 'LineString', properties: { kind: v.picklist(['canal', 'river']) } },
    railways: { geometryType: 'LineString', properties: {} },
    labels: {
      geometryType: 'Point',
      properties: { name: v.string(), kind: v.picklist(['city', 'town', 'village', 'lake']) },
    },
    villages: { geometryType: 'Point', properties: { name: v.string() } },
  };
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [name, readFeatures(reader, name, layer)]),
  );
}
