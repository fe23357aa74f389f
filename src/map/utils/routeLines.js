import { MARKER_COLORS } from '../../shared/map/mapStyle.js';

/** Returns the map view's `lines` for a route, with its completed part drawn over it. */
export function createRouteLines({ geometry = [], doneGeometry = [], isSchematic = false }) {
  return [
    { id: 'route', geometry, isDashed: isSchematic },
    { id: 'done', geometry: doneGeometry, isDashed: isSchematic, color: MARKER_COLORS.doneLine },
  ].filter((line) => line.geometry.length > 1);
}
