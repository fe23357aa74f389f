/** Returns the map view's numbered marker for a waypoint of a trail or cruise. */
export function createWaypointMarker({ number, poi }, localize) {
  const { id, lat, lon } = poi;
  return { id, lat, lon, label: String(number), title: localize(poi, 'title') };
}
