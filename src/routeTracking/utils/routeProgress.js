import { sortBy } from 'es-toolkit/array/sortBy';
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

function listAhead(route, progress, points, marginKm) {
  if (progress.isFinished) {
    return [];
  }
  // What lies at the end of a loop was passed at its start.
  const maxKm = route.line.isLoop
    ? measureProgress(route, progress).leftKm - route.thresholds.arrivalKm
    : Infinity;
  const pointsAhead = points
    .map((point) => ({
      ...point,
      remainingKm: measureRemainingKm(route, progress, point.km, marginKm),
    }))
    .filter(({ remainingKm }) => remainingKm > -marginKm && remainingKm <= maxKm);
  return sortBy(pointsAhead, ['remainingKm']);
}

/** Returns the waypoints still to come, nearest first, each with its `remainingKm`. */
export function listUpcomingWaypoints(route, progress) {
  return listAhead(route, progress, route.waypoints, 0);
}

/** Returns the nearest cue ahead that has not started. */
export function findNextCue(route, progress, startedIds) {
  return listAhead(route, progress, route.cues, 0).find((cue) => !startedIds.includes(cue.id));
}

/** Along the route, or in a straight line from `fix` where the route's line is schematic. */
export function measureDistanceMeters(route, { poi, remainingKm }, fix) {
  return route.isSchematic && poi
    ? calculateDistanceMeters(fix, poi)
    : Math.max(0, remainingKm) * 1000;
}

/**
 * Returns the waypoint of the inclined plane that is under the boat or comes next, with
 * `remainingKm`, `isReached`, `planeCount` and `planeNumber`, which counts in travel order.
 */
export function findNextPlane(route, progress) {
  const planes = route.waypoints.filter(({ poi }) => poi.is_inclined_plane);
  const marginKm = route.isSchematic ? 0 : PLANE_HALF_LENGTH_KM;
  const [plane] = listAhead(route, progress, planes, marginKm);
  if (!plane) {
    return undefined;
  }
  const index = planes.findIndex(({ id }) => id === plane.id);
  const isForward = progress.direction > 0 && plane.km >= progress.farthestKm - marginKm;
  return {
    ...plane,
    isReached: plane.remainingKm < marginKm,
    planeNumber: isForward ? index + 1 : planes.length - index,
    planeCount: planes.length,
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

/** Returns the poi at the start of the route if there is one, and else the line's first point. */
export function getStartDestination({ waypoints: [waypoint], line, thresholds }) {
  return waypoint?.km <= thresholds.arrivalKm ? waypoint.poi : getPositionAtKm(line, 0);
}
