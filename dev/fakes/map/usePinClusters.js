import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { createPointCollection } from '../../../src/adapters/mapbox/geoJson.js';
import { CLUSTER_RADIUS, MAX_ZOOM } from '../../../src/shared/map/mapStyle.js';
import { SYMBOL_SIZES } from '../../../src/shared/map/MapSymbols.js';

const WHOLE_WORLD = [-180, -85, 180, 85];

function convertFeature({ geometry, properties }, clusterIndex) {
  if (!properties.cluster) return { ...properties, size: SYMBOL_SIZES.pin };
  const [lon, lat] = geometry.coordinates;
  const { cluster_id: clusterId, point_count: count } = properties;
  return {
    id: `cluster-${clusterId}`,
    lat,
    lon,
    size: SYMBOL_SIZES.cluster,
    count,
    listIds: () => clusterIndex.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.id),
    getExpansionZoom: () => clusterIndex.getClusterExpansionZoom(clusterId),
  };
}

/** Returns the pins and clusters at `zoom`, with the algorithm and options that Mapbox uses. */
export function usePinClusters(pins, selectedPinId, zoom) {
  const clusterIndex = useMemo(() => {
    const unselectedPins = pins.filter(({ id }) => id !== selectedPinId);
    const { features } = createPointCollection(unselectedPins, (pin) => pin);
    return new Supercluster({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM }).load(features);
  }, [pins, selectedPinId]);

  const zoomLevel = Math.floor(zoom + 0.001);
  return useMemo(
    () =>
      clusterIndex
        .getClusters(WHOLE_WORLD, zoomLevel)
        .map((feature) => convertFeature(feature, clusterIndex)),
    [clusterIndex, zoomLevel],
  );
}
