import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useDevice } from '../../shared/device/useDevice.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import { MINUTE_MS } from '../utils/forecastRules.js';

/** Returns the clock's time, and renders again each minute while the calling screen is visible. */
export function useCurrentTime() {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  // Any device change renders again, so the time is as recent as the network state beside it.
  const { isForeground } = useDevice((state) => state);
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return undefined;
    }
    const timer = setInterval(requestRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, [isFocused, isForeground]);

  return clock.getTime();
}
