import { useMemo } from 'react';

/** Returns `[{ number, km, poi }]` for a route from `useRouteRecord`, or `[]` if it is missing. */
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
