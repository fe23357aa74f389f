import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../components/ToastHost.js';
import { useTranslation } from '../i18n/useTranslation.js';
import { useRuntime } from '../runtime/useRuntime.js';
import { canRequestAccess, getLocationStatus } from './locationRules.js';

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

/** `enableLocation` asks for permission if `canRequest`, and opens the system's settings if not. */
export function useEnableLocation() {
  const { t } = useTranslation();
  const { location, services } = useRuntime();
  const canRequest = useStore(location.store, canRequestAccess);

  function openSettings() {
    const isSwitchedOff = getLocationStatus(location.store.getState()) === 'off';
    return services.linking.openSettings(isSwitchedOff ? 'locationServices' : 'app');
  }

  async function enableLocation() {
    try {
      await (canRequest ? location.requestAccess() : openSettings());
    } catch {
      showToast({ message: t('locationFailed'), tone: 'danger' });
    }
  }

  return { canRequest, enableLocation };
}
