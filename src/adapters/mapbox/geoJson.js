// The app writes `[lat, lon]`; GeoJSON and Mapbox write `[lon, lat]`.

export function convertToCoordinate({ lat, lon }) {
  return [lon, lat];
}

export function convertToCoordinates(geometry) {
  return geometry.map(([lat, lon]) => [lon, lat]);
}

/** Returns a collection with one point per `{ lat, lon }` item. */
export function createPointCollection(items, getProperties) {
  return {
    type: 'FeatureCollection',
    features: items.map((item) => ({
      type: 'Feature',
      properties: getProperties(item),
      geometry: { type: 'Point', coordinates: convertToCoordinate(item) },
    })),
  };
}

/** Returns a collection with one line string per `{ geometry }` item. */
export function createLineCollection(items, getProperties) {
  return {
    type: 'FeatureCollection',
    features: items.map((item) => ({
      type: 'Feature',
      properties: getProperties(item),
      geometry: { type: 'LineString', coordinates: convertToCoordinates(item.geometry) },
    })),
  };
}
