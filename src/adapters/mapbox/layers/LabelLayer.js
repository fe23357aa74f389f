import { memo } from 'react';
import { LABEL_IMAGES } from '../../../../content/dist/app/mapImages.js';
import { IMAGE_PIXEL_RATIO, LABEL_STYLES } from '../../../shared/map/mapStyle.js';
import { getOverview } from '../../../shared/map/overview.js';
import { createPointCollection } from '../geoJson.js';

const IS_IN_ZOOM_RANGE = ['>=', ['zoom'], ['get', 'minZoom']];
const LABEL_STYLE = {
  iconImage: ['get', 'image'],
  iconSize: 1 / IMAGE_PIXEL_RATIO,
  // Raised above its position, where a town's own pins usually are. The unit is image pixels.
  iconOffset: [0, -26 * IMAGE_PIXEL_RATIO],
  symbolSortKey: ['get', 'minZoom'],
};

/** Names towns and lakes on the overview. It stays mounted, and so below the pins, when hidden. */
export const LabelLayer = memo(function LabelLayer({ Mapbox, isVisible }) {
  const labels = isVisible ? getOverview().labels : [];
  const shape = createPointCollection(labels, ({ name, kind }) => ({
    image: `${kind}-${name}`,
    minZoom: LABEL_STYLES[kind].minZoom,
  }));
  return (
    <>
      {isVisible && <Mapbox.Images images={LABEL_IMAGES} />}
      <Mapbox.ShapeSource id="overview-labels" shape={shape}>
        <Mapbox.SymbolLayer id="overview-labels" filter={IS_IN_ZOOM_RANGE} style={LABEL_STYLE} />
      </Mapbox.ShapeSource>
    </>
  );
});
