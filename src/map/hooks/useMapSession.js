import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const MapSessionContext = createContext(null);

/** Returns the actions of the screen's `createMapSession`. */
export function useMapActions() {
  return useContext(MapSessionContext);
}

/** Selects from `{ view, query, selection, trailOverlay }`. */
export function useMapState(selector) {
  return useStore(useContext(MapSessionContext).store, selector);
}
