import { minBy } from 'es-toolkit/array/minBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';
import { useMemo, useRef } from 'react';
import { CLUSTER_RADIUS, MAX_ZOOM } from '../../../shared/map/mapStyle.js';
import { ClusterSymbol, PinSymbol, SymbolText } from '../../../shared/map/MapSymbols.js';
import { calculateDistanceMeters } from '../../../shared/utils/geo.js';
import { createPointCollection } from '../geoJson.js';
import { SymbolImages } from './SymbolImages.js';

const DIGIT_WIDTH = 9;
const MAX_DIGIT_COUNT = 4;
const HITBOX = { width: 44, height: 44 };

const CLUSTER_IMAGES = [
  { name: 'cluster', width: 44, height: 44, element: <ClusterSymbol /> },
  ...range(10).map((digit) => ({
    name: `digit-${digit}`,
    width: 12,
    height: 20,
    element: <SymbolText fontSize={15}>{digit}</SymbolText>,
  })),
];

const IS_CLUSTER = ['has', 'point_count'];
const COUNT_TEXT = ['to-string', ['get', 'point_count']];
const DISC_STYLE = {
  iconImage: ['case', IS_CLUSTER, 'cluster', ['get', 'image']],
  iconAllowOverlap: true,
};

/** Returns the props of the layer that draws digit `index` of each cluster's count, centred. */
function createDigitLayerProps(index) {
  const offsetsByLength = range(1, MAX_DIGIT_COUNT + 1).flatMap((length) => [
    length,
    ['literal', [(index - (length - 1) / 2) * DIGIT_WIDTH, 0]],
  ]);
  return {
    id: `cluster-digit-${index}`,
    filter: ['all', IS_CLUSTER, ['>', ['length', COUNT_TEXT], index]],
    style: {
      iconImage: ['concat', 'digit-', ['slice', COUNT_TEXT, index, index + 1]],
      iconOffset: ['match', ['length', COUNT_TEXT], ...offsetsByLength, ['literal', [0, 0]]],
      iconAllowOverlap: true,
    },
  };
}

const SYMBOL_LAYERS = [
  { id: 'pins', style: DISC_STYLE },
  ...range(MAX_DIGIT_COUNT).map(createDigitLayerProps),
];

function getImageName({ icon, color }) {
  return `pin-${icon}-${color}`;
}

function createPinImage(pin) {
  return {
    name: getImageName(pin),
    width: 36,
    height: 36,
    element: <PinSymbol icon={pin.icon} color={pin.color} />,
  };
}

function getPosition({ geometry }) {
  const [lon, lat] = geometry.coordinates;
  return { lat, lon };
}

export function PinLayers({ Mapbox, pins, selectedPinId, onPinPress, onClusterExpand }) {
  const sourceRef = useRef(null);
  const images = useMemo(
    () => [...CLUSTER_IMAGES, ...uniqBy(pins, getImageName).map(createPinImage)],
    [pins],
  );
  // Clustering precedes layer filters, so the selected pin is left out of the data itself.
  const shape = useMemo(() => {
    const unselectedPins = pins.filter(({ id }) => id !== selectedPinId);
    return createPointCollection(unselectedPins, (pin) => ({
      id: pin.id,
      image: getImageName(pin),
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
      <SymbolImages Mapbox={Mapbox} images={images} />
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
        {SYMBOL_LAYERS.map((layerProps) => (
          <Mapbox.SymbolLayer key={layerProps.id} {...layerProps} />
        ))}
      </Mapbox.ShapeSource>
    </>
  );
}
