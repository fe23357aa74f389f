import polyline from '@mapbox/polyline';
import { LABEL_STYLES } from '../../../src/shared/map/mapStyle.js';
import { projectToWorld } from '../../../src/shared/map/projection.js';
import { getFillColor } from '../../../src/shared/theme/tokens.js';
import { getIconGlyph } from '../../iconFont.js';

function decodeLine(encodedLine) {
  return polyline.decode(encodedLine).map(([lat, lon]) => projectToWorld({ lat, lon }));
}

function decodeWaterways(overview, kind) {
  return overview.waterways
    .filter((waterway) => waterway.kind === kind)
    .map(({ line }) => decodeLine(line));
}

/** Lists the villages that the overview, which must stay small, has no label for. */
function listMinorVillages(villages, overview) {
  const labelledNames = new Set(overview.labels.map(({ name }) => name));
  return villages
    .filter(({ properties }) => !labelledNames.has(properties.name))
    .map(({ properties, geometry }) => {
      const [lon, lat] = geometry.coordinates;
      return { name: properties.name, kind: 'village', isMinor: true, lat, lon };
    });
}

function createPin(poi, categories) {
  const category = categories.find(({ id }) => id === poi.category_id);
  return {
    id: poi.id,
    lat: poi.lat,
    lon: poi.lon,
    isApproximate: poi.is_approximate,
    color: getFillColor(category.color),
    glyph: getIconGlyph(category.icon),
  };
}

/** Returns what all maps draw. Lines are in world coordinates; labels are in priority order. */
export function createMapData({ content, overview, mediaSources }) {
  return {
    lakes: overview.lakes.map(({ rings }) => rings.map(decodeLine)),
    rivers: decodeWaterways(overview, 'river'),
    canals: decodeWaterways(overview, 'canal'),
    railways: overview.railways.map(decodeLine),
    labels: Object.keys(LABEL_STYLES).flatMap((kind) =>
      overview.labels.filter((label) => label.kind === kind),
    ),
    minorVillages: listMinorVillages(mediaSources.villages, overview),
    pins: content.pois.map((poi) => createPin(poi, content.categories)),
  };
}
