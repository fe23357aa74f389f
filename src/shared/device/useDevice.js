import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime.js';
import { useSetting } from '../settings/useSetting.js';
import { getNetworkRestriction } from './networkRestriction.js';

/** Selects from `{ isOnline, isWifi, isForeground }`. */
export function useDevice(selector) {
  return useStore(useRuntime().device.store, selector);
}

/** An unknown network state does not count as offline. */
export function useIsOffline() {
  return useDevice((state) => state.isOnline === false);
}

/** Returns why a large download would have to wait now; see `getNetworkRestriction`. */
export function useNetworkRestriction() {
  const [isWifiOnly] = useSetting('isWifiOnly');
  return useDevice((state) => getNetworkRestriction(state, { isWifiOnly }));
}
