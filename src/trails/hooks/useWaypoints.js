import { useMemo } from 'react';
import { usePoiSummaries } from '../../content/useContent.js';

/** Returns a trail's or cruise's waypoints as `{ number, km, poi }`; empty while they load. */
export function useWaypoints(route) {
  const poisById = usePoiSummaries(route.waypoints.map((waypoint) => waypoint.object_id)).data;
  return useMemo(
    () =>
      route.waypoints
        .map(({ object_id, km }, index) => ({
          number: index + 1,
          km,
          poi: poisById?.get(object_id),
        }))
        .filter((waypoint) => waypoint.poi),
    [route, poisById],
  );
}
