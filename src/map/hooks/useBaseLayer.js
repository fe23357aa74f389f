import { useCallback, useState } from 'react';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import { useTilePackState } from './useTilePack.js';

const NO_FAILURE = { conditions: null, count: 0 };

/**
 * Picks the best base layer that can load: 'detailed', then 'overview', then null for no map
 * view at all. Each load error steps down, until the network or the tile pack changes.
 */
export function useBaseLayer() {
  const { map } = useServices();
  const isOffline = useIsOffline();
  const hasTiles = useTilePackState(({ status }) => status === 'downloaded');
  const [failure, setFailure] = useState(NO_FAILURE);

  const conditions = `${isOffline},${hasTiles}`;
  const failureCount = failure.conditions === conditions ? failure.count : 0;
  const candidates = isOffline && !hasTiles ? ['overview'] : ['detailed', 'overview'];

  return {
    baseLayer: map.isAvailable ? (candidates[failureCount] ?? null) : null,
    onLoadError: useCallback(
      () => setFailure({ conditions, count: failureCount + 1 }),
      [conditions, failureCount],
    ),
    retryLoad: () => setFailure(NO_FAILURE),
  };
}
