import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';
import { useMemo, useRef } from 'react';
import { PIN_IMAGES } from '../../../../content/dist/app/mapImages.js';
import {
  CLUSTER_RADIUS,
  IMAGE_PIXEL_RATIO,
  MARKER_COLORS,
  MAX_ZOOM,
} from '../../../shared/map/mapStyle.js';
import { SYMBOL_SIZES } from '../../../shared/map/MapSymbols.js';
import { calculateDistanceMeters } from '../../../shared/utils/geo.js';
import { createPointCollection } from '../geoJson.js';

// Icons and digits are bundled images. A text layer needs glyphs from the network, and Mapbox does
// not restore the snapshot of a React view that a style lacks.

const DIGIT_WIDTH_PIXELS = 9 * IMAGE_PIXEL_RATIO;
const MAX_DIGIT_COUNT = 4;
const BORDER_WIDTH = 2;
const HITBOX = { width: 44, height: 44 };

const IS_CLUSTER = ['has', 'point_count'];
const COUNT_TEXT = ['to-string', ['get', 'point_count']];
const DISC_STYLE = {
  circleRadius: [
    'case',
    IS_CLUSTER,
    SYMBOL_SIZES.cluster / 2 - BORDER_WIDTH,
    SYMBOL_SIZES.pin / 2 - BORDER_WIDTH,
  ],
  circleColor: ['case', IS_CLUSTER, MARKER_COLORS.default, ['get', 'color']],
  circleStrokeWidth: BORDER_WIDTH,
  circleStrokeColor: MARKER_COLORS.foreground,
};
const IMAGE_STYLE = { iconSize: 1 / IMAGE_PIXEL_RATIO, iconAllowOverlap: true };

/** Returns the props of the layer that draws digit `index` of each cluster's count, centred. */
function createDigitLayerProps(index) {
  const offsetsByLength = range(1, MAX_DIGIT_COUNT + 1).flatMap((length) => [
    length,
    ['literal', [(index - (length - 1) / 2) * DIGIT_WIDTH_PIXELS, 0]],
  ]);
  return {
    id: `cluster-digit-${index}`,
    filter: ['all', IS_CLUSTER, ['>', ['length', COUNT_TEXT], index]],
    style: {
      ...IMAGE_STYLE,
      iconImage: ['concat', 'digit-', ['slice', COUNT_TEXT, index, index + 1]],
      iconOffset: ['match', ['length', COUNT_TEXT], ...offsetsByLength, ['literal', [0, 0]]],
    },
  };
}

const SYMBOL_LAYERS = [
  {
    id: 'pin-icons',
    filter: ['!', IS_CLUSTER],
    style: { ...IMAGE_STYLE, iconImage: ['get', 'image'] },
  },
  ...range(MAX_DIGIT_COUNT).map(createDigitLayerProps),
];

function getPosition({ geometry }) {
  const [lon, lat] = geometry.coordinates;
  return { lat, lon };
}

export function PinLayers({ Mapbox, pins, selectedPinId, onPinPress, onClusterExpand }) {
  const sourceRef = useRef(null);
  // Clustering precedes layer filters, so the selected pin is left out of the data itself.
  const shape = useMemo(() => {
    const unselectedPins = pins.filter(({ id }) => id !== selectedPinId);
    return createPointCollection(unselectedPins, ({ id, icon, color }) => ({
      id,
      color,
      image: `icon-${icon}`,
    }));
  }, [pins, selectedPinId]);

  async function openCluster(feature) {
    const zoom = await sourceRef.current.getClusterExpansionZoom(feature);
    if (zoom <= MAX_ZOOM) {
      onClusterExpand(getPosition(feature), zoom);
      return;
    }
    const leaves = await sourceRef.current.getClusterLeaves(
      feature,
      feature.properties.point_count,
      0,
    );
    onPinPress(leaves.features.map(({ properties }) => properties.id));
  }

  function handlePress({ features, coordinates }) {
    // The hitbox can hold several symbols, in no useful order.
    const touchPosition = { lat: coordinates.latitude, lon: coordinates.longitude };
    const feature = minBy(features, (item) =>
      calculateDistanceMeters(getPosition(item), touchPosition),
    );
    if (feature.properties.point_count) {
      openCluster(feature).catch((error) =>
        console.warn('The pressed cluster no longer exists.', error),
      );
    } else {
      onPinPress([feature.properties.id]);
    }
  }

  return (
    <>
      <Mapbox.Images images={PIN_IMAGES} />
      <Mapbox.ShapeSource
        ref={sourceRef}
        id="pins"
        shape={shape}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={MAX_ZOOM}
        hitbox={HITBOX}
        onPress={handlePress}
      >
        <Mapbox.CircleLayer id="pin-discs" style={DISC_STYLE} />
        {SYMBOL_LAYERS.map((layerProps) => (
          <Mapbox.SymbolLayer key={layerProps.id} {...layerProps} />
        ))}
      </Mapbox.ShapeSource>
    </>
  );
}
