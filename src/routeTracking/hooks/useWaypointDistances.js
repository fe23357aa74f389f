import { useTranslation } from 'react-i18next';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { getLiveProgress } from '../utils/sessionState.js';
import { measureProgress } from '../utils/tracker.js';
import {
  findNextPlane,
  listUpcomingWaypoints,
  measureDistanceMeters,
} from '../utils/tripSummary.js';
import { useRouteTracking } from './useRouteTracking.js';

const APPROXIMATE_STEP_METERS = 500;

// These hooks select formatted text, so a fix re-renders nothing until a shown digit changes.
function useDistanceFormatter(route) {
  const { t } = useTranslation('routeTracking');
  const { formatDistance } = useLocale();
  return function formatEntryDistance(entry, fix) {
    const meters = measureDistanceMeters(route, entry, fix);
    if (!entry.waypoint.poi.is_approximate) {
      return formatDistance(meters);
    }
    const roundedMeters = Math.round(meters / APPROXIMATE_STEP_METERS) * APPROXIMATE_STEP_METERS;
    return roundedMeters === 0
      ? t('nearby')
      : t('approximately', { distance: formatDistance(roundedMeters) });
  };
}

/** Returns `{ waypoint, distance }`, without `waypoint` after the last; null without a position. */
export function useNextWaypoint(route) {
  const { formatDistance } = useLocale();
  const formatEntryDistance = useDistanceFormatter(route);
  return useRouteTracking((state) => {
    const progress = getLiveProgress(state);
    if (!progress) {
      return null;
    }
    const [entry] = listUpcomingWaypoints(route, progress);
    return entry
      ? { waypoint: entry.waypoint, distance: formatEntryDistance(entry, state.fix) }
      : { distance: formatDistance(measureProgress(route, progress).leftKm * 1000) };
  });
}

/** Returns `{ waypoint, distance, isReached, number, count }`, or null without a plane ahead. */
export function useNextPlane(route) {
  const formatEntryDistance = useDistanceFormatter(route);
  return useRouteTracking((state) => {
    const progress = getLiveProgress(state);
    const entry = progress && findNextPlane(route, progress);
    if (!entry) {
      return null;
    }
    const { waypoint, isReached, number, count } = entry;
    return { waypoint, isReached, number, count, distance: formatEntryDistance(entry, state.fix) };
  });
}

/** Returns the distance text of each upcoming waypoint, by id. */
export function useUpcomingDistances(route) {
  const formatEntryDistance = useDistanceFormatter(route);
  return useRouteTracking((state) => {
    const progress = getLiveProgress(state);
    const entries = progress ? listUpcomingWaypoints(route, progress) : [];
    return Object.fromEntries(
      entries.map((entry) => [entry.waypoint.id, formatEntryDistance(entry, state.fix)]),
    );
  });
}

/** Returns a map marker state per waypoint: 'active' for the next, 'done' for those behind. */
export function useWaypointStates(route) {
  return useRouteTracking(({ tracker: { progress } }) => {
    const upcoming = progress
      ? listUpcomingWaypoints(route, progress).map((entry) => entry.waypoint)
      : route.waypoints;
    return route.waypoints.map((waypoint) => {
      if (!upcoming.includes(waypoint)) return 'done';
      return progress && waypoint === upcoming[0] ? 'active' : undefined;
    });
  });
}
