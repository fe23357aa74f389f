// A line is `{ segments, lengthKm, isLoop }`. On a loop, km keeps counting past either end.
import { distance } from '@turf/distance';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { windowed } from 'es-toolkit/array/windowed';
import { clamp } from 'es-toolkit/math/clamp';

const MAX_LOOP_GAP_KM = 0.01;

/** `geometry` is a list of at least two [lat, lon] pairs. */
export function createLine(geometry) {
  const vertices = geometry.map(([lat, lon]) => [lon, lat]);
  let lengthKm = 0;
  const segments = windowed(vertices, 2).map((coordinates) => {
    const startKm = lengthKm;
    lengthKm += distance(...coordinates);
    return { startKm, endKm: lengthKm, lineString: { type: 'LineString', coordinates } };
  });
  return { segments, lengthKm, isLoop: distance(vertices[0], vertices.at(-1)) < MAX_LOOP_GAP_KM };
}

/** On a loop, adds whole laps to `km` so that it is nearest to `referenceKm`. */
export function alignKm({ isLoop, lengthKm }, km, referenceKm) {
  return isLoop ? km + lengthKm * Math.round((referenceKm - km) / lengthKm) : km;
}

/** Returns the segments that have a point within `radiusKm` of `km`, measured along the line. */
export function findSegmentsNear(line, km, radiusKm) {
  return line.segments.filter(({ startKm, endKm }) => {
    const alignedKm = alignKm(line, km, (startKm + endKm) / 2);
    return alignedKm >= startKm - radiusKm && alignedKm <= endKm + radiusKm;
  });
}

/** Returns the `km` of the segment's point nearest to the position, and its `offsetKm` from it. */
export function projectOnSegment({ startKm, lineString }, { lat, lon }) {
  const { properties } = nearestPointOnLine(lineString, [lon, lat]);
  return { km: startKm + properties.totalDistance, offsetKm: properties.pointDistance };
}

/** Returns the `{ lat, lon }` at `km`. */
export function getPositionAtKm(line, km) {
  const lineKm = clamp(alignKm(line, km, line.lengthKm / 2), 0, line.lengthKm);
  const { startKm, endKm, lineString } = line.segments.find((segment) => segment.endKm >= lineKm);
  const [[startLon, startLat], [endLon, endLat]] = lineString.coordinates;
  const fraction = endKm > startKm ? (lineKm - startKm) / (endKm - startKm) : 0;
  return {
    lat: startLat + (endLat - startLat) * fraction,
    lon: startLon + (endLon - startLon) * fraction,
  };
}

/** Returns the part of the line from `startKm` up to `endKm`, as [lat, lon] pairs. */
export function sliceGeometry(line, startKm, endKm) {
  const convertToPair = ({ lat, lon }) => [lat, lon];
  const innerVertices = line.segments
    .map((segment) => ({
      km: alignKm(line, segment.endKm, (startKm + endKm) / 2),
      coordinates: segment.lineString.coordinates[1],
    }))
    .filter(({ km }) => km > startKm && km < endKm)
    .sort((first, second) => first.km - second.km)
    .map(({ coordinates: [lon, lat] }) => [lat, lon]);
  return [
    convertToPair(getPositionAtKm(line, startKm)),
    ...innerVertices,
    convertToPair(getPositionAtKm(line, endKm)),
  ];
}
