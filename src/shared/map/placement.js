import { LABEL_STYLES } from './mapStyle.js';
import { projectToScreen } from './projection.js';

const CHARACTER_WIDTH_EM = 0.6;
const LABEL_OFFSET = 20;

function createBox({ x, y }, width, height = width) {
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

function isOverlapping(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function isInside(box, area) {
  return (
    box.left >= area.left &&
    box.right <= area.right &&
    box.top >= area.top &&
    box.bottom <= area.bottom
  );
}

/** Returns the `{ x, y, size }` points that overlap no earlier one, so order gives priority. */
export function dropOverlappingPoints(points) {
  const keptPoints = [];
  for (const point of points) {
    const isFree = keptPoints.every(
      (kept) => Math.hypot(kept.x - point.x, kept.y - point.y) >= (kept.size + point.size) / 2 - 2,
    );
    if (isFree) keptPoints.push(point);
  }
  return keptPoints;
}

function listCandidateCenters({ x, y }, width, height) {
  const offsetX = LABEL_OFFSET + width / 2;
  const offsetY = LABEL_OFFSET + height / 2;
  return [
    { x, y },
    { x: x + offsetX, y },
    { x, y: y - offsetY },
    { x: x - offsetX, y },
    { x, y: y + offsetY },
  ];
}

/**
 * Returns the labels that fit into `area`, each with the screen point of its centre. A label moves
 * aside for `obstacles` (`{ x, y, size }`) and earlier labels, and is dropped if no side is free.
 */
export function placeLabels({ labels, camera, area, obstacles }) {
  const occupiedBoxes = obstacles.map((obstacle) => createBox(obstacle, obstacle.size));
  const placedLabels = [];
  for (const label of labels) {
    const { minZoom, fontSize } = LABEL_STYLES[label.kind];
    const point = projectToScreen(label, camera);
    if (camera.zoom < minZoom || !isInside(createBox(point, 0), area)) continue;

    const width = label.name.length * fontSize * CHARACTER_WIDTH_EM + 6;
    const height = fontSize + 6;
    const center = listCandidateCenters(point, width, height).find((candidate) => {
      const box = createBox(candidate, width, height);
      return isInside(box, area) && !occupiedBoxes.some((other) => isOverlapping(box, other));
    });
    if (center) {
      occupiedBoxes.push(createBox(center, width, height));
      placedLabels.push({ ...label, ...center });
    }
  }
  return placedLabels;
}
