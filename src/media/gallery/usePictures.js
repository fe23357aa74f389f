import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { listPictures } from './pictures.js';

/**
 * Returns the `pictures` of `poi` that can be shown, and a `listKey` that changes with them.
 * A picture passed to `reportFailure` counts as missing.
 */
export function usePictures(poi) {
  const { mediaPack } = useRuntime();
  const [failedUris, setFailedUris] = useState([]);
  const uris = useStore(
    mediaPack.store,
    useShallow(() => poi.photo_keys.map((key) => mediaPack.getUri(key))),
  );
  const usableUris = uris.map((uri) => (failedUris.includes(uri) ? null : uri));
  const pictures = listPictures(poi, usableUris);
  return {
    pictures,
    listKey: pictures.map(({ key }) => key).join(),
    isComplete: uris.every(Boolean),
    reportFailure: ({ uri }) => setFailedUris((current) => [...current, uri]),
  };
}
