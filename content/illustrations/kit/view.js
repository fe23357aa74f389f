import { clipToCanvas } from './clipping.js';
import { applyLight } from './color.js';
import * as svg from './svg.js';

const FOCAL_LENGTH = 1500;
const CENTER_X = svg.SCENE_WIDTH / 2;
const MAX_MAGNIFICATION = 12;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const getDotProduct = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

function rotatePair(first, second, degrees) {
  const [cos, sin] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
  return [first * cos - second * sin, first * sin + second * cos];
}

/** Returns a view with its origin at (x, y, z) of `view`, turned by `yaw` and tilted by `pitch`. */
export function moveView(view, { x = 0, y = 0, z = 0, yaw = 0, pitch = 0 }) {
  const transform = (point) => {
    const [pitchedX, pitchedZ] = rotatePair(point[0], point[2], pitch);
    const [turnedX, turnedY] = rotatePair(pitchedX, point[1], yaw);
    return view.transform([turnedX + x, turnedY + y, pitchedZ + z]);
  };
  return { ...view, transform };
}

/**
 * Returns a two-point perspective in metres (x right, y away, z up). Its origin lies at the pixel
 * (x, y), where a metre is `scale` pixels. A positive `yaw` shows the left side of a solid.
 */
export function createView(scene, { x, y, scale, yaw = 0 }) {
  const eye = [(CENTER_X - x) / scale, -FOCAL_LENGTH / scale, (y - scene.horizon) / scale];
  return moveView({ scene, eye, isMirrored: false, transform: (point) => point }, { yaw });
}

/** Returns the view that water at the height `level` reflects. */
export function mirrorView(view, level = 0) {
  const transform = (point) => {
    const [x, y, z] = view.transform(point);
    return [x, y, 2 * level - z];
  };
  return { ...view, transform, isMirrored: true };
}

function getScale(view, point) {
  const distance = view.transform(point)[1] - view.eye[1];
  return FOCAL_LENGTH / Math.max(distance, -view.eye[1] / MAX_MAGNIFICATION);
}

function projectPoint(view, point) {
  const [x, , z] = view.transform(point);
  const scale = getScale(view, point);
  return [CENTER_X + (x - view.eye[0]) * scale, view.scene.horizon - (z - view.eye[2]) * scale];
}

/** Returns the `{ x, y, size }` of a sprite that stands at `point` and is `height` metres high. */
export function projectSprite(view, point, height) {
  const [x, y] = projectPoint(view, point);
  return { x, y, size: height * getScale(view, point) };
}

/** Projects an array of [x, y, z] points, or the same as text: '0,0,0 4,0,2'. */
function projectPoints(view, points) {
  const list = typeof points === 'string' ? svg.parsePoints(points) : points;
  return list.map((point) => projectPoint(view, point));
}

export const projectOutline = (view, points) =>
  svg.createPolygonPath(clipToCanvas(projectPoints(view, points)));

/** Returns the unit normal by Newell's method; `points` run anticlockwise seen from outside. */
function getNormal(view, points) {
  const vertices = points.map(view.transform);
  const normal = [0, 1, 2].map((axis) => {
    const [first, second] = [(axis + 1) % 3, (axis + 2) % 3];
    return vertices.reduce((sum, vertex, index) => {
      const next = vertices[(index + 1) % vertices.length];
      return sum + (vertex[first] - next[first]) * (vertex[second] + next[second]);
    }, 0);
  });
  const length = (Math.hypot(...normal) || 1) * (view.isMirrored ? -1 : 1);
  return normal.map((component) => component / length);
}

export function isFaceVisible(view, points) {
  const toEye = view.transform(points[0]).map((value, axis) => view.eye[axis] - value);
  return getDotProduct(getNormal(view, points), toEye) > 0;
}

export function getLightness(view, points) {
  const toSun = [view.scene.sunSide * 0.95, -0.5, view.isMirrored ? -0.5 : 0.5];
  return getDotProduct(getNormal(view, points), toSun) - 0.12;
}

/** Draws a lit polygon, unless it faces away from the eye. */
export function drawFace(view, points, color) {
  if (!isFaceVisible(view, points)) return [];
  const fill = applyLight(view.scene, color, getLightness(view, points));
  const outline = projectOutline(view, points);
  // The hairline closes the antialiasing seam between adjacent faces.
  return [svg.drawPath(outline, fill), svg.drawStroke(outline, fill, 0.6)];
}

/** Draws a polygon that is visible from both sides. */
export const drawPanel = (view, points, color, opacity) =>
  svg.drawPath(projectOutline(view, points), applyLight(view.scene, color), opacity);

/** Draws a polyline that is `thickness` metres thick at its first point. */
export function drawBeam(view, points, color, thickness, opacity) {
  const list = typeof points === 'string' ? svg.parsePoints(points) : points;
  const width = thickness * getScale(view, list[0]);
  return svg.drawPolyline(projectPoints(view, list), applyLight(view.scene, color), width, opacity);
}

/** Returns the corners of an upright rectangle in the plane y = 0. */
export const createUprightRect = (left, bottom, width, height) => [
  [left, 0, bottom],
  [left + width, 0, bottom],
  [left + width, 0, bottom + height],
  [left, 0, bottom + height],
];

/** Returns the corners of a level rectangle. */
export const createLevelRect = ({ x = 0, y = 0, z = 0, width, depth }) => [
  [x, y, z],
  [x + width, y, z],
  [x + width, y + depth, z],
  [x, y + depth, z],
];

/** Returns points on an upright circle in the plane y = 0, from `start` to `end` degrees. */
export const createArc = (x, z, radius, start = 0, end = 360) =>
  svg.mapRange(25, (index) => {
    const angle = toRadians(start + ((end - start) * index) / 24);
    return [x + Math.cos(angle) * radius, 0, z + Math.sin(angle) * radius];
  });

export const isFrontVisible = (view) => isFaceVisible(view, createUprightRect(0, 0, 1, 1));
