import { useEffect, useMemo, useRef } from 'react';

/**
 * Returns the map view's `mapRef` and a `camera` with `fitBounds`, `moveTo`, `isVisible` and
 * `release`. The header and the sheet report their height after a move has begun, so the last move
 * is repeated when `padding` changes, until `release` is called.
 */
export function useMapCamera(padding) {
  const mapRef = useRef(null);
  const lastMoveRef = useRef(null);

  useEffect(() => {
    lastMoveRef.current?.();
  }, [padding.top, padding.bottom]);

  const camera = useMemo(() => {
    function startMove(move) {
      lastMoveRef.current = move;
      move();
    }
    return {
      fitBounds: (bounds) => startMove(() => mapRef.current?.fitBounds(bounds)),
      moveTo: (position, zoom) => startMove(() => mapRef.current?.moveTo(position, zoom)),
      isVisible: (position) => mapRef.current.isVisible(position),
      release() {
        lastMoveRef.current = null;
      },
    };
  }, []);

  return { mapRef, camera };
}
