import { pick } from 'es-toolkit/object/pick';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { roundApproximateMeters } from '../../shared/utils/geo.js';
import {
  findNextCue,
  findNextPlane,
  listUpcomingWaypoints,
  measureDistanceMeters,
} from '../utils/routeProgress.js';
import { getLiveProgress } from '../utils/sessionState.js';
import { measureProgress } from '../utils/tracker.js';
import { useRouteTracking } from './useRouteTracking.js';

/**
 * Returns `selector({ progress, startedIds, describeDistance })`, or null without a position on the
 * route. Distances are selected as text, so a fix re-renders nothing until a shown digit changes.
 */
function useLiveProgress(route, selector) {
  const { t } = useTranslation('routeTracking');
  const { formatDistance } = useLocale();

  function formatPointDistance(point, fix) {
    const meters = measureDistanceMeters(route, point, fix);
    if (!point.poi?.is_approximate) {
      return formatDistance(meters);
    }
    const roundedMeters = roundApproximateMeters(meters);
    return roundedMeters === 0
      ? t('nearby')
      : t('approximately', { distance: formatDistance(roundedMeters) });
  }

  return useRouteTracking((state) => {
    const progress = getLiveProgress(state);
    const describeDistance = (point) => formatPointDistance(point, state.fix);
    return progress && selector({ progress, startedIds: state.startedIds, describeDistance });
  });
}

/** Returns `{ poi, distance }`. After the last poi, `distance` is to the route's end. */
export function useNextWaypoint(route) {
  return useLiveProgress(route, ({ progress, describeDistance }) => {
    const routeEnd = { remainingKm: measureProgress(route, progress).leftKm };
    const [point = routeEnd] = listUpcomingWaypoints(route, progress);
    return { poi: point.poi, distance: describeDistance(point) };
  });
}

/** Returns `{ poi, distance, isReached, planeNumber, planeCount }` while a plane lies ahead. */
export function useNextPlane(route) {
  return useLiveProgress(route, ({ progress, describeDistance }) => {
    const plane = findNextPlane(route, progress);
    return (
      plane && {
        ...pick(plane, ['poi', 'isReached', 'planeNumber', 'planeCount']),
        distance: describeDistance(plane),
      }
    );
  });
}

/** Returns `{ record, distance }` while a narration that has not started lies ahead. */
export function useNextCue(route) {
  return useLiveProgress(route, ({ progress, startedIds, describeDistance }) => {
    const cue = findNextCue(route, progress, startedIds);
    return cue && { record: cue.record, distance: describeDistance(cue) };
  });
}

/** Returns the distance text of each upcoming waypoint, by id. */
export function useUpcomingDistances(route) {
  return useLiveProgress(route, ({ progress, describeDistance }) =>
    Object.fromEntries(
      listUpcomingWaypoints(route, progress).map((point) => [point.id, describeDistance(point)]),
    ),
  );
}

/** Returns a map marker state per waypoint: 'active' for the next, 'done' for those behind. */
export function useWaypointStates(route) {
  return useRouteTracking(({ tracker: { progress } }) => {
    const upcoming = progress ? listUpcomingWaypoints(route, progress) : route.waypoints;
    const upcomingIds = upcoming.map((waypoint) => waypoint.id);
    return route.waypoints.map(({ id }) => {
      if (!upcomingIds.includes(id)) return 'done';
      return progress && id === upcomingIds[0] ? 'active' : undefined;
    });
  });
}
