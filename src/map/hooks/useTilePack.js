import { useStore } from 'zustand';
import { useRuntime } from '../../shared/runtime/useRuntime.js';

/** Selects from `{ status, progress, bytes }`; see `createTilePackController`. */
export function useTilePackState(selector) {
  return useStore(useRuntime().tilePack.store, selector);
}
