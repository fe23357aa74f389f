// A line is an array of GeoJSON [lon, lat] positions; a position is `{ lat, lon }`.
import { along } from '@turf/along';
import { distance } from '@turf/distance';
import { lineSliceAlong } from '@turf/line-slice-along';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { windowed } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

function createLineString(line) {
  return { type: 'LineString', coordinates: line };
}

/** Returns the km of each vertex of `line`. */
export function measureVertices(line) {
  const vertexKms = [0];
  for (const [start, end] of windowed(line, 2)) {
    vertexKms.push(vertexKms.at(-1) + distance(start, end));
  }
  return vertexKms;
}

export function measureLengthKm(line) {
  return measureVertices(line).at(-1);
}

/** Returns the part of `line` from `startKm` to `endKm`, reversed when `endKm` is the smaller. */
export function sliceLine(line, startKm, endKm) {
  if (endKm < startKm) return sliceLine(line, endKm, startKm).toReversed();
  return lineSliceAlong(createLineString(line), startKm, endKm).geometry.coordinates;
}

/** Returns the `km` of the point of `line` nearest to the position, and its `offsetKm` from it. */
export function projectPosition(line, { lat, lon }) {
  const { properties } = nearestPointOnLine(createLineString(line), [lon, lat]);
  return { km: properties.totalDistance, offsetKm: properties.pointDistance };
}

/** Returns a [lon, lat] every `intervalKm` along `line`, and its last vertex. */
export function sampleLine(line, intervalKm) {
  const sampleCount = Math.ceil(measureLengthKm(line) / intervalKm) + 1;
  return range(sampleCount).map(
    (index) => along(createLineString(line), index * intervalKm).geometry.coordinates,
  );
}
