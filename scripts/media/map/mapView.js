import { sortBy } from 'es-toolkit/array';
import { dropOverlappingPoints, placeLabels } from '../../../src/shared/map/placement.js';
import {
  anchorCamera,
  calculateScale,
  projectToScreen,
  projectToWorld,
} from '../../../src/shared/map/projection.js';
import { calculateDistanceMeters } from '../../../src/shared/utils/geo.js';

// Sizes are in points: the gallery shows a map about as wide as a phone.
export const MAP_WIDTH = 400;
export const MAP_HEIGHT = 300;
export const MAP_CENTER = { x: MAP_WIDTH / 2, y: MAP_HEIGHT / 2 };
export const MAIN_PIN_SIZE = 38;

// The scale bar and the credit occupy the strip below this area.
const FREE_AREA = { left: 14, top: 14, right: MAP_WIDTH - 14, bottom: MAP_HEIGHT - 54 };

// From about 3.5 km to 56 km across. The overview geometry is too coarse for a closer view.
const ZOOM_LEVELS = [12.4, 11.9, 11.4, 10.9, 10.4, 9.9, 9.4, 8.9, 8.4];
const MAX_ACCURACY_RADIUS = 60;
const MIN_LABEL_COUNT = 1;
const MAX_LABEL_COUNT = 11;
const NEIGHBOR_PIN_SPACING = 24;
const MINOR_LABEL_SPACING = 62;
const MIN_LANDMARK_COUNT = 5;
const GRID_CELL_SIZE = 50;
const MIN_WATER_CELL_COUNT = 5;

function isInFreeArea({ x, y }) {
  const { left, right, top, bottom } = FREE_AREA;
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Converts a line from world coordinates to the points of the map. */
export function transformLine(line, camera) {
  const scale = calculateScale(camera.zoom);
  return line.map(({ x, y }) => ({ x: (x - camera.x) * scale, y: (y - camera.y) * scale }));
}

function calculatePointsPerMeter(position, camera) {
  const eastPosition = { lat: position.lat, lon: position.lon + 0.01 };
  const width = projectToScreen(eastPosition, camera).x - projectToScreen(position, camera).x;
  return width / calculateDistanceMeters(position, eastPosition);
}

function listVisiblePoints(positions, camera, size) {
  return positions
    .filter((position) => isInFreeArea(projectToScreen(position, camera)))
    .map((position) => ({ ...position, ...projectToScreen(position, camera), size }));
}

/** Places the overview's labels, then as many villages as keep the map readable, nearest first. */
function selectLabels({ labels, minorVillages }, camera, obstacles) {
  const visibleVillages = listVisiblePoints(minorVillages, camera, MINOR_LABEL_SPACING);
  const calculateOffset = ({ x, y }) => Math.hypot(x - MAP_CENTER.x, y - MAP_CENTER.y);
  const spacedVillages = dropOverlappingPoints(sortBy(visibleVillages, [calculateOffset]));
  const candidates = [...labels, ...spacedVillages];
  return placeLabels({ labels: candidates, camera, area: FREE_AREA, obstacles }).slice(
    0,
    MAX_LABEL_COUNT,
  );
}

function createView(poi, mapData, zoom) {
  const { pins } = mapData;
  const camera = anchorCamera(projectToWorld(poi), MAP_CENTER, zoom);
  const pointsPerMeter = calculatePointsPerMeter(poi, camera);
  const mainPin = { ...pins.find(({ id }) => id === poi.id), ...MAP_CENTER, size: MAIN_PIN_SIZE };
  // A small pin cannot show that its position is approximate, so such neighbours are left out.
  const exactPins = pins.filter((pin) => !pin.isApproximate);
  const neighborPins = listVisiblePoints(exactPins, camera, NEIGHBOR_PIN_SPACING);
  const placedPins = dropOverlappingPoints([mainPin, ...neighborPins]);
  return {
    camera,
    pointsPerMeter,
    accuracyRadius: poi.is_approximate ? poi.accuracy_m * pointsPerMeter : 0,
    mainPin,
    neighborPins: placedPins.slice(1),
    labels: selectLabels(mapData, camera, placedPins),
  };
}

/** Counts the grid cells that hold a vertex of a shore or waterway: how far water fills the map. */
function countWaterCells({ lakes, rivers, canals }, camera) {
  const cells = [...lakes.flat(), ...rivers, ...canals]
    .flatMap((line) => transformLine(line, camera).filter(isInFreeArea))
    .map(({ x, y }) => `${Math.floor(x / GRID_CELL_SIZE)},${Math.floor(y / GRID_CELL_SIZE)}`);
  return new Set(cells).size;
}

function isInformative({ accuracyRadius, labels, neighborPins, camera }, mapData) {
  return (
    accuracyRadius <= MAX_ACCURACY_RADIUS &&
    labels.length >= MIN_LABEL_COUNT &&
    labels.length + neighborPins.length >= MIN_LANDMARK_COUNT &&
    countWaterCells(mapData, camera) >= MIN_WATER_CELL_COUNT
  );
}

/** Returns the closest view around `poi` that shows water, names and other places. */
export function selectView(poi, mapData) {
  const zoom = ZOOM_LEVELS.find((level) => isInformative(createView(poi, mapData, level), mapData));
  return createView(poi, mapData, zoom ?? ZOOM_LEVELS.at(-1));
}
