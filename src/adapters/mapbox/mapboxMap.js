import { once } from 'es-toolkit/function/once';
import { createMapboxMapView } from './createMapboxMapView.js';
import { createTilePack } from './tilePack.js';

const UNAVAILABLE_MAP = { isAvailable: false, MapView: null, tilePack: null };

/** Creates the `map` service; docs/map.md gives its contract. */
export function createMapboxMap({ accessToken }) {
  // A Mapbox view without a token crashes Android.
  if (!accessToken) return UNAVAILABLE_MAP;

  const loadMapbox = once(async () => {
    // Required lazily: without its native code the import throws, which must not stop the app.
    const Mapbox = require('@rnmapbox/maps');
    await Mapbox.setAccessToken(accessToken);
    // After the token, because Android constructs a map view to apply this setting.
    Mapbox.setTelemetryEnabled(false);
    return Mapbox;
  });

  return {
    isAvailable: true,
    MapView: createMapboxMapView(loadMapbox),
    tilePack: createTilePack(loadMapbox),
  };
}
