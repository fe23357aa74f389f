import { useMemo } from 'react';

/** Returns the waypoints of a route from `useRouteRecord` as `{ number, km, poi }`, or none without one. */
export function useWaypoints(route) {
  return useMemo(
    () =>
      (route?.waypoints ?? []).map(({ object_id, km }, index) => ({
        number: index + 1,
        km,
        poi: route.poisById.get(object_id),
      })),
    [route],
  );
}
