import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../shared/runtime/useRuntime.js';

/** Returns the compass heading in whole degrees, or null on a phone without a compass. */
export function useHeading() {
  const { location } = useServices();
  const [heading, setHeading] = useState(null);
  useFocusEffect(
    useCallback(
      () =>
        location.watchHeading(
          (degrees) => setHeading(Math.round(degrees)),
          () => setHeading(null),
        ),
      [location],
    ),
  );
  return heading;
}
