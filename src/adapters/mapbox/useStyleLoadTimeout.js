import { useEffect, useEffectEvent, useState } from 'react';

const LOAD_TIMEOUT_MS = 10_000;
const LOAD_TIMEOUT_AFTER_ERROR_MS = 2_000;

/**
 * Returns map view handlers that call `onLoadError` if the style of `baseLayer` does not load.
 * Mapbox's error event alone decides nothing: it repeats, and can accompany a successful load.
 */
export function useStyleLoadTimeout(baseLayer, onLoadError) {
  const [loadedLayer, setLoadedLayer] = useState(null);
  const [erroredLayer, setErroredLayer] = useState(null);
  const isLoaded = loadedLayer === baseLayer;
  const timeoutMs = erroredLayer === baseLayer ? LOAD_TIMEOUT_AFTER_ERROR_MS : LOAD_TIMEOUT_MS;

  const reportTimeout = useEffectEvent(() =>
    onLoadError(new Error(`The "${baseLayer}" map style did not load within ${timeoutMs} ms.`)),
  );
  useEffect(() => {
    if (isLoaded) return undefined;
    const timer = setTimeout(() => reportTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [baseLayer, isLoaded, timeoutMs]);

  return {
    onDidFinishLoadingStyle: () => setLoadedLayer(baseLayer),
    // iOS starts the first style before the view can send events, so that event may be lost.
    onDidFinishLoadingMap: () => setLoadedLayer(baseLayer),
    onMapLoadingError: () => setErroredLayer(baseLayer),
  };
}
