import { distance } from '@turf/distance';
import { measureLengthKm, measureVertices, projectPosition, sliceLine } from './lineMeasures.js';

const MAX_OFFSET_KM = 3;
// Neighbouring places, such as two on opposite banks, may be listed in either order.
const ORDER_TOLERANCE_KM = 0.3;
const MIN_SLICE_KM = 0.001;

/** Projects `poi` on the part of `line` that follows `startKm`. */
function projectAfter(line, poi, startKm) {
  const lengthKm = measureLengthKm(line);
  const sliceStartKm = Math.min(startKm, lengthKm - MIN_SLICE_KM);
  const { km, offsetKm } = projectPosition(sliceLine(line, sliceStartKm, lengthKm), poi);
  return { km: Math.max(startKm, sliceStartKm + km), offsetKm };
}

function isAtLoopStart(line, km) {
  const isLoop = distance(line[0], line.at(-1)) < MIN_SLICE_KM;
  return isLoop && measureLengthKm(line) - km < ORDER_TOLERANCE_KM;
}

function describeMisplacement({ poi, previous, nearest, next }) {
  if (nearest.offsetKm > MAX_OFFSET_KM) {
    const offsetText = nearest.offsetKm.toFixed(1);
    return `"${poi.id}" is ${offsetText} km from the line; the maximum is ${MAX_OFFSET_KM} km.`;
  }
  const isOutOfOrder =
    previous &&
    previous.km - nearest.km > ORDER_TOLERANCE_KM &&
    next.offsetKm - nearest.offsetKm > ORDER_TOLERANCE_KM / 2;
  return isOutOfOrder
    ? `Wrong order: "${poi.id}" (km ${nearest.km.toFixed(1)}) is listed after ` +
        `"${previous.object_id}" (km ${previous.km.toFixed(1)}).`
    : undefined;
}

/**
 * Measures `pois` along a surveyed `line`. Each is searched for after its predecessor, so km never
 * decreases, also where the line returns on itself. Calls `addIssue(index, message)` for a place
 * that is too far from the line or out of order.
 */
export function measureWaypoints(line, pois, addIssue) {
  const waypoints = [];
  pois.forEach((poi, index) => {
    const previous = waypoints.at(-1);
    const nearest = projectPosition(line, poi);
    const next = projectAfter(line, poi, previous?.km ?? 0);
    const message = describeMisplacement({ poi, previous, nearest, next });
    if (message) {
      addIssue(index, message);
      return;
    }
    const km = !previous && isAtLoopStart(line, next.km) ? 0 : next.km;
    waypoints.push({ object_id: poi.id, km });
  });
  return waypoints;
}

/** Joins `stops` with straight segments. Those with an `id` are places and become waypoints. */
export function joinStops(stops, { isLoop }) {
  const line = (isLoop ? [...stops, stops[0]] : stops).map(({ lat, lon }) => [lon, lat]);
  const vertexKms = measureVertices(line);
  const waypoints = stops
    .map((stop, index) => ({ object_id: stop.id, km: vertexKms[index] }))
    .filter((waypoint) => waypoint.object_id);
  return { line, waypoints };
}
