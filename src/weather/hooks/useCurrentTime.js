import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDevice } from '../../shared/device/useDevice.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import { MINUTE_MS } from '../utils/forecastRules.js';

function getMinuteIndex(clock) {
  return Math.floor(clock.getTime() / MINUTE_MS);
}

/** Returns the clock's time, and renders again each minute while the calling screen is visible. */
export function useCurrentTime() {
  const { clock } = useServices();
  // Any device change renders again, so the time is as recent as the network state beside it.
  const { isForeground } = useDevice((state) => state);
  const [, setMinuteIndex] = useState(() => getMinuteIndex(clock));

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) {
        return undefined;
      }
      const updateMinuteIndex = () => setMinuteIndex(getMinuteIndex(clock));
      updateMinuteIndex();
      const timer = setInterval(updateMinuteIndex, MINUTE_MS);
      return () => clearInterval(timer);
    }, [clock, isForeground]),
  );

  return clock.getTime();
}
