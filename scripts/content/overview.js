import polyline from '@mapbox/polyline';

function encodeCoordinates(coordinates) {
  return polyline.encode(coordinates.map(([lon, lat]) => [lat, lon]));
}

/** Returns overview.json, the base map that the app draws without tiles. */
export function createOverview({ lakes, waterways, railways, labels }) {
  return {
    lakes: lakes.map(({ properties, geometry }) => ({
      name: properties.name,
      rings: geometry.coordinates.map(encodeCoordinates),
    })),
    waterways: waterways.map(({ properties, geometry }) => ({
      kind: properties.kind,
      line: encodeCoordinates(geometry.coordinates),
    })),
    railways: railways.map(({ geometry }) => encodeCoordinates(geometry.coordinates)),
    labels: labels.map(({ properties, geometry }) => {
      const [lon, lat] = geometry.coordinates;
      return { ...properties, lat, lon };
    }),
  };
}
