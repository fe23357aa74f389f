import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useServices } from '../runtime/useRuntime.js';

/** Keeps the display on while the calling screen is focused and `isEnabled` is true. */
export function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      keepAwake.activate(tag);
      return () => keepAwake.deactivate(tag);
    }, [isEnabled, keepAwake, tag]),
  );
}
