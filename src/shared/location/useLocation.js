import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime.js';
import { getLocationStatus } from './locationRules.js';

/** Runs the position watch while the calling screen is focused and `isEnabled` is true. */
export function useLocationWatch(isEnabled = true) {
  const { location } = useRuntime();
  useFocusEffect(
    useCallback(() => (isEnabled ? location.acquireWatch() : undefined), [isEnabled, location]),
  );
}

/** Returns the usable fix or null. It changes every second, so call it in a leaf component. */
export function useLocationFix() {
  return useStore(useRuntime().location.store, (state) => state.fix);
}

export function useLocationStatus() {
  return useStore(useRuntime().location.store, getLocationStatus);
}

/** Returns a function that asks for permission, or opens Settings where asking cannot help. */
export function useEnableLocation() {
  const { location, services } = useRuntime();
  return async function enableLocation() {
    const { permission, canAskAgain, areServicesEnabled } = location.store.getState().access;
    if (permission !== 'granted' && canAskAgain) {
      await location.requestAccess();
    } else {
      const isSwitchedOff = permission === 'granted' && !areServicesEnabled;
      await services.linking.openSettings(isSwitchedOff ? 'locationServices' : 'app');
    }
  };
}
