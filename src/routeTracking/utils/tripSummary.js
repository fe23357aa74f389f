import { sortBy } from 'es-toolkit/array';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { alignKm, getPositionAtKm } from './routeLine.js';
import { measureProgress } from './tracker.js';

// A plane's km is the middle of its track, which is about twice this long.
const PLANE_HALF_LENGTH_KM = 0.2;

/** Returns the distance along the route to `km`, which is below `-marginKm` once it is behind. */
function measureRemainingKm({ line, isOutAndBack }, { farthestKm, direction }, km, marginKm) {
  const lapMiddleKm = farthestKm + direction * (line.lengthKm / 2 - marginKm);
  const aheadKm = (alignKm(line, km, lapMiddleKm) - farthestKm) * direction;
  const isOnReturnLeg = isOutAndBack && direction > 0 && aheadKm < -marginKm;
  return isOnReturnLeg ? 2 * line.lengthKm - farthestKm - km : aheadKm;
}

function listAhead(route, progress, waypoints, marginKm) {
  if (progress.isFinished) {
    return [];
  }
  // The build rounds km, so the last waypoint can lie a little beyond the line's end.
  const maxKm = measureProgress(route, progress).leftKm + route.thresholds.arrivalKm;
  const entries = waypoints.map((waypoint) => ({
    waypoint,
    remainingKm: measureRemainingKm(route, progress, waypoint.km, marginKm),
  }));
  return sortBy(
    entries.filter(({ remainingKm }) => remainingKm > -marginKm && remainingKm <= maxKm),
    ['remainingKm'],
  );
}

/** Returns the `{ waypoint, remainingKm }` still to come, nearest first. */
export function listUpcomingWaypoints(route, progress) {
  return listAhead(route, progress, route.waypoints, 0);
}

/** Along the route, or in a straight line from `fix` where the route's line is schematic. */
export function measureDistanceMeters(route, { waypoint, remainingKm }, fix) {
  return route.isSchematic
    ? calculateDistanceMeters(fix, waypoint.poi)
    : Math.max(0, remainingKm) * 1000;
}

/**
 * Returns `{ waypoint, remainingKm, isReached, number, count }` for the inclined plane that is
 * under the boat or comes next, and undefined after the last. `number` counts in travel order.
 */
export function findNextPlane(route, progress) {
  const planes = route.waypoints.filter((waypoint) => waypoint.isPlane);
  const marginKm = route.isSchematic ? 0 : PLANE_HALF_LENGTH_KM;
  const [entry] = listAhead(route, progress, planes, marginKm);
  if (!entry) {
    return undefined;
  }
  const index = planes.indexOf(entry.waypoint);
  const isForward = progress.direction > 0 && entry.waypoint.km >= progress.farthestKm - marginKm;
  return {
    ...entry,
    isReached: entry.remainingKm < marginKm,
    number: isForward ? index + 1 : planes.length - index,
    count: planes.length,
  };
}

/** Returns `{ doneKm, leftKm, fraction }`, scaled to the published length on a schematic trail. */
export function summarizeProgress(route, progress) {
  const { doneKm, leftKm } = measureProgress(route, progress);
  const scale = route.isSchematic ? route.record.length_km / route.line.lengthKm : 1;
  return { doneKm: doneKm * scale, leftKm: leftKm * scale, fraction: doneKm / (doneKm + leftKm) };
}

/** Returns the `[startKm, endKm]` of the line that the map draws as done. */
export function getDoneInterval({ line }, { originKm, farthestKm, direction }) {
  if (line.isLoop) {
    return [Math.min(originKm, farthestKm), Math.max(originKm, farthestKm)];
  }
  return direction > 0 ? [0, farthestKm] : [farthestKm, line.lengthKm];
}

/** Returns the place at the start of the route if there is one, and else the line's first point. */
export function getStartDestination({ waypoints: [waypoint], line, thresholds }) {
  return waypoint?.km <= thresholds.arrivalKm ? waypoint.poi : getPositionAtKm(line, 0);
}
