import { escape } from 'es-toolkit/string';
import { LABEL_STYLES, MAP_COLORS, MARKER_COLORS } from '../../../src/shared/map/mapStyle.js';
import {
  MAIN_PIN_SIZE,
  MAP_CENTER,
  MAP_HEIGHT,
  MAP_WIDTH,
  selectView,
  transformLine,
} from './mapView.js';

const COLORS = MAP_COLORS.light;
const MINOR_LABEL_COLOR = '#636B61';
const NEIGHBOR_PIN_SIZE = 20;
const SCALE_BAR_METERS = [10_000, 5000, 2000, 1000, 500];
const MAX_SCALE_BAR_WIDTH = 90;
const MIN_ACCURACY_RADIUS = 30;
const CREDIT = '© OpenStreetMap contributors · GUGiK';

function overlapsMap(points) {
  return (
    points.some(({ x }) => x >= 0) &&
    points.some(({ x }) => x <= MAP_WIDTH) &&
    points.some(({ y }) => y >= 0) &&
    points.some(({ y }) => y <= MAP_HEIGHT)
  );
}

function createPathData(lines, camera, ending = '') {
  return lines
    .map((line) => transformLine(line, camera))
    .filter(overlapsMap)
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)}${ending}`)
    .join('');
}

function drawGeography({ lakes, rivers, canals, railways }, camera) {
  const railwayData = createPathData(railways, camera);
  const canalData = createPathData(canals, camera);
  const lakePaths = lakes.map((rings) => `<path d="${createPathData(rings, camera, 'Z')}"/>`);
  return `<g fill="none" stroke-linejoin="round" stroke-linecap="round">
    <path d="${railwayData}" stroke="${COLORS.railway}" stroke-width="2.6"/>
    <path d="${railwayData}" stroke="#fff" stroke-width="1.2" stroke-dasharray="5 6"/>
    <path d="${canalData}" stroke="#fff" stroke-width="6" opacity="0.7"/>
    <path d="${createPathData(rivers, camera)}" stroke="${COLORS.waterway}" stroke-width="2"/>
    <path d="${canalData}" stroke="${COLORS.waterway}" stroke-width="3"/>
    <g fill="${COLORS.lake}" fill-rule="evenodd" stroke="${COLORS.waterway}" stroke-width="0.6"
      stroke-opacity="0.6">${lakePaths.join('')}</g>
  </g>`;
}

function drawLabel({ name, kind, isMinor, x, y }) {
  const fontSize = LABEL_STYLES[kind].fontSize - (isMinor ? 1 : 0);
  const style =
    kind === 'lake'
      ? `fill="${COLORS.lakeLabel}" font-weight="500" font-style="italic"`
      : `fill="${isMinor ? MINOR_LABEL_COLOR : COLORS.label}" font-weight="${kind === 'village' ? 500 : 700}"`;
  return `<text x="${x}" y="${y + fontSize * 0.35}" font-size="${fontSize}" text-anchor="middle"
    ${style} stroke="${COLORS.land}" stroke-opacity="0.85" stroke-width="3" stroke-linejoin="round"
    paint-order="stroke">${escape(name)}</text>`;
}

function drawPin({ x, y, color, glyph }, size) {
  const iconSize = size * 0.54;
  return `<g transform="translate(${x} ${y})">
    <circle cy="1" r="${size / 2 + 0.4}" fill="${MARKER_COLORS.shadow}"/>
    <circle r="${size / 2}" fill="${MARKER_COLORS.foreground}"/>
    <circle r="${size * 0.42}" fill="${color}"/>
    <text y="${iconSize * 0.375}" font-family="Ionicons" font-size="${iconSize}" text-anchor="middle"
      fill="${MARKER_COLORS.foreground}">${glyph}</text>
  </g>`;
}

/** Draws a dashed circle of the position's accuracy, or a halo if the position is exact. */
function drawHalo({ mainPin, accuracyRadius }) {
  const radius = Math.max(accuracyRadius, MIN_ACCURACY_RADIUS);
  const shape = mainPin.isApproximate
    ? `r="${radius}" stroke="${mainPin.color}" stroke-width="1.5" stroke-dasharray="4 3"`
    : `r="${MAIN_PIN_SIZE * 0.7}"`;
  return `<circle cx="${MAP_CENTER.x}" cy="${MAP_CENTER.y}" ${shape} fill="${mainPin.color}"
    fill-opacity="0.16"/>`;
}

// At the bottom left, because the gallery covers the other corners with its own controls.
function drawScaleAndCredit(pointsPerMeter) {
  const meters = SCALE_BAR_METERS.find((length) => length * pointsPerMeter <= MAX_SCALE_BAR_WIDTH);
  const width = meters * pointsPerMeter;
  const text = meters < 1000 ? `${meters} m` : `${meters / 1000} km`;
  return `<g transform="translate(12 ${MAP_HEIGHT - 42})" fill="${COLORS.label}">
    <rect width="158" height="32" rx="8" fill="#fff" opacity="0.85"/>
    <path d="M8 8v5h${width}v-5" fill="none" stroke="${COLORS.label}" stroke-width="1.3"/>
    <text x="${width + 14}" y="14" font-size="10" font-weight="600">${text}</text>
    <text x="8" y="26" font-size="7.5">${CREDIT}</text>
  </g>`;
}

/** Returns the SVG map of a place's surroundings. It holds no text that needs translation. */
export function drawPoiMap(poi, mapData) {
  const view = selectView(poi, mapData);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MAP_WIDTH} ${MAP_HEIGHT}"
    font-family="Inter">
    <rect width="${MAP_WIDTH}" height="${MAP_HEIGHT}" fill="${COLORS.land}"/>
    ${drawGeography(mapData, view.camera)}
    ${drawHalo(view)}
    ${view.labels.map(drawLabel).join('')}
    ${view.neighborPins.map((pin) => drawPin(pin, NEIGHBOR_PIN_SIZE)).join('')}
    ${drawPin(view.mainPin, MAIN_PIN_SIZE)}
    ${drawScaleAndCredit(view.pointsPerMeter)}
  </svg>`;
}
