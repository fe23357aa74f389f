import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../../shared/runtime/useRuntime.js';

/**
 * Like `useLocationFix`, but a new fix renders the caller only while its screen is focused. The
 * Map tab stays mounted during a quest or a tracked route, which receive a fix every second.
 */
export function useFocusedFix() {
  const { store } = useRuntime().location;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener) => {
      const unsubscribeFunctions = [
        store.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => store.getState().fix);
}
