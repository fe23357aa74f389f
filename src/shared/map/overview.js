import polyline from '@mapbox/polyline';
import { once } from 'es-toolkit/function/once';
import encodedOverview from '../../../content/dist/app/overview.json';
import { LABEL_STYLES } from './mapStyle.js';

function decodeLines(encodedLines) {
  return encodedLines.map((encodedLine) => polyline.decode(encodedLine));
}

function decodeWaterways(kind) {
  const waterways = encodedOverview.waterways.filter((waterway) => waterway.kind === kind);
  return decodeLines(waterways.map(({ line }) => line));
}

/**
 * Returns the bundled overview, decoded on first use. Lines and the rings of a lake are
 * `[[lat, lon], …]`; labels are in order of priority.
 */
export const getOverview = once(() => ({
  lakes: encodedOverview.lakes.map(({ rings }) => decodeLines(rings)),
  rivers: decodeWaterways('river'),
  canals: decodeWaterways('canal'),
  railways: decodeLines(encodedOverview.railways),
  labels: Object.keys(LABEL_STYLES)
    .flatMap((kind) => encodedOverview.labels.filter((label) => label.kind === kind))
    .map((label, index) => ({ ...label, id: `label-${index}` })),
}));
