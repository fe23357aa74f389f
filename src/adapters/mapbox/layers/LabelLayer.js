import { memo } from 'react';
import { LABEL_STYLES } from '../../../shared/map/mapStyle.js';
import { LabelSymbol } from '../../../shared/map/MapSymbols.js';
import { getOverview } from '../../../shared/map/overview.js';
import { createPointCollection } from '../geoJson.js';
import { SymbolImages } from './SymbolImages.js';

const CHARACTER_WIDTH = 8;
const IS_IN_ZOOM_RANGE = ['>=', ['zoom'], ['get', 'minZoom']];
// Raised above its position, where a town's own pins usually are.
const LABEL_STYLE = {
  iconImage: ['get', 'image'],
  iconOffset: [0, -26],
  symbolSortKey: ['get', 'minZoom'],
};

function createLabelImage({ id, name, kind }) {
  const width = (name.length + 2) * CHARACTER_WIDTH;
  return { name: id, width, height: 20, element: <LabelSymbol name={name} kind={kind} /> };
}

/** Names towns and lakes on the overview. It stays mounted, and so below the pins, when hidden. */
export const LabelLayer = memo(function LabelLayer({ Mapbox, isVisible }) {
  const labels = isVisible ? getOverview().labels : [];
  const shape = createPointCollection(labels, ({ id, kind }) => ({
    image: id,
    minZoom: LABEL_STYLES[kind].minZoom,
  }));
  return (
    <>
      {isVisible && <SymbolImages Mapbox={Mapbox} images={labels.map(createLabelImage)} />}
      <Mapbox.ShapeSource id="overview-labels" shape={shape}>
        <Mapbox.SymbolLayer id="overview-labels" filter={IS_IN_ZOOM_RANGE} style={LABEL_STYLE} />
      </Mapbox.ShapeSource>
    </>
  );
});
