import { SCENE_HEIGHT, SCENE_WIDTH } from './svg.js';

const MARGIN = 20;

const CANVAS_EDGES = [
  { axis: 0, limit: -MARGIN, direction: 1 },
  { axis: 0, limit: SCENE_WIDTH + MARGIN, direction: -1 },
  { axis: 1, limit: -MARGIN, direction: 1 },
  { axis: 1, limit: SCENE_HEIGHT + MARGIN, direction: -1 },
];

export const interpolatePoint = (from, to, ratio) =>
  from.map((value, axis) => value + (to[axis] - value) * ratio);

function clipToEdge(points, { axis, limit, direction }) {
  const isInside = (point) => (point[axis] - limit) * direction >= 0;
  if (points.every(isInside)) return points;
  return points.flatMap((start, index) => {
    const end = points[(index + 1) % points.length];
    const kept = isInside(start) ? [start] : [];
    if (isInside(start) === isInside(end)) return kept;
    const ratio = (limit - start[axis]) / (end[axis] - start[axis]);
    return [...kept, interpolatePoint(start, end, ratio)];
  });
}

/**
 * Clips a polygon to the canvas (Sutherland-Hodgman). Faces near the eye project far outside it,
 * and resvg drops parts of nested clip groups whose bounds are that large.
 */
export const clipToCanvas = (points) => CANVAS_EDGES.reduce(clipToEdge, points);
