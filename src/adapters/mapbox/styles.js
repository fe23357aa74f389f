import { once } from 'es-toolkit/function/once';
import { LINE_WIDTHS, MAP_COLORS } from '../../shared/map/mapStyle.js';
import { getOverview } from '../../shared/map/overview.js';
import { convertToCoordinates } from './geoJson.js';

/** Shared by the view and the tile pack, because a pack belongs to one style. */
export const DETAILED_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';

const COLORS = MAP_COLORS.light;

function createSource(type, coordinates) {
  const geometry = { type, coordinates };
  return { type: 'geojson', data: { type: 'Feature', properties: {}, geometry } };
}

function createLineSource(lines) {
  return createSource('MultiLineString', lines.map(convertToCoordinates));
}

function createLineLayer(id, color, width) {
  return {
    id,
    source: id,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

/** Returns a style that loads with no network: it names no remote source, sprite or glyphs. */
export const getOverviewStyleJson = once(() => {
  const { lakes, rivers, canals, railways } = getOverview();
  return JSON.stringify({
    version: 8,
    sources: {
      lakes: createSource(
        'MultiPolygon',
        lakes.map((rings) => rings.map(convertToCoordinates)),
      ),
      railways: createLineSource(railways),
      rivers: createLineSource(rivers),
      canals: createLineSource(canals),
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': COLORS.land } },
      { id: 'lakes', source: 'lakes', type: 'fill', paint: { 'fill-color': COLORS.lake } },
      createLineLayer('railways', COLORS.railway, LINE_WIDTHS.railway),
      createLineLayer('rivers', COLORS.waterway, LINE_WIDTHS.river),
      createLineLayer('canals', COLORS.waterway, LINE_WIDTHS.canal),
    ],
  });
});
