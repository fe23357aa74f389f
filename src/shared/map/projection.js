import { clamp } from 'es-toolkit/math/clamp';
import { REGION_BOUNDS } from '../utils/geo.js';
import { MAX_ZOOM } from './mapStyle.js';

// World coordinates are Web Mercator points at this zoom, measured from the region's north-west
// corner. Small values keep their precision in the 32-bit floats that SVG renderers use.
const WORLD_ZOOM = 10;
const WORLD_SIZE = 512 * 2 ** WORLD_ZOOM;

function projectToMercator({ lat, lon }) {
  const y = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return { x: (lon / 360) * WORLD_SIZE, y: (-y / (2 * Math.PI)) * WORLD_SIZE };
}

const ORIGIN = projectToMercator({ lat: REGION_BOUNDS.north, lon: REGION_BOUNDS.west });

export function projectToWorld(position) {
  const { x, y } = projectToMercator(position);
  return { x: x - ORIGIN.x, y: y - ORIGIN.y };
}

/** Returns the screen points per world unit at `zoom`. */
export function calculateScale(zoom) {
  return 2 ** (zoom - WORLD_ZOOM);
}

/** A camera is `{ x, y, zoom }`: the world point at the view's top left corner, and the zoom. */
export function projectToScreen(position, camera) {
  const { x, y } = projectToWorld(position);
  const scale = calculateScale(camera.zoom);
  return { x: (x - camera.x) * scale, y: (y - camera.y) * scale };
}

/** Returns the camera at `zoom` that shows `worldPoint` at `screenPoint`. */
export function anchorCamera(worldPoint, screenPoint, zoom) {
  const scale = calculateScale(zoom);
  return { x: worldPoint.x - screenPoint.x / scale, y: worldPoint.y - screenPoint.y / scale, zoom };
}

/** Returns the centre of the part of a view that `padding` leaves free. */
export function calculatePaddedCenter({ width, height }, { top, right, bottom, left }) {
  return { x: (left + width - right) / 2, y: (top + height - bottom) / 2 };
}

/** Returns the camera that fits `bounds` into a view of `size`, inside `padding`. */
export function fitCamera(bounds, size, padding) {
  const northWest = projectToWorld({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToWorld({ lat: bounds.south, lon: bounds.east });
  const scale = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (southEast.x - northWest.x),
    Math.max(1, size.height - padding.top - padding.bottom) / (southEast.y - northWest.y),
  );
  const center = { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 };
  const zoom = clamp(WORLD_ZOOM + Math.log2(scale), 0, MAX_ZOOM);
  return anchorCamera(center, calculatePaddedCenter(size, padding), zoom);
}

/** Returns SVG path data in world coordinates for a `[[lat, lon], …]` geometry. */
export function createPathData(geometry) {
  return geometry
    .map(([lat, lon], index) => {
      const { x, y } = projectToWorld({ lat, lon });
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(3)} ${y.toFixed(3)}`;
    })
    .join('');
}
