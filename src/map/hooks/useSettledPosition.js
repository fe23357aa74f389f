import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';

const MIN_MOVE_METERS = 30;

function selectPosition(previousFix, fix) {
  const isNearPrevious =
    previousFix && fix && calculateDistanceMeters(previousFix, fix) < MIN_MOVE_METERS;
  return isNearPrevious ? previousFix : fix;
}

/** Returns the fix or null, ignoring small moves, so that a list does not reorder on GPS noise. */
export function useSettledPosition() {
  const { store } = useRuntime().location;
  const [position, setPosition] = useState(() => store.getState().fix);
  useFocusEffect(
    useCallback(() => {
      const applyFix = ({ fix }) => setPosition((previousFix) => selectPosition(previousFix, fix));
      applyFix(store.getState());
      return store.subscribe(applyFix);
    }, [store]),
  );
  return position;
}
