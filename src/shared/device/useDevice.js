import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime.js';

/** Selects from `{ isOnline, isWifi, isForeground }`. */
export function useDevice(selector) {
  return useStore(useRuntime().device.store, selector);
}

/** An unknown network state does not count as offline. */
export function useIsOffline() {
  return useDevice((state) => state.isOnline === false);
}
