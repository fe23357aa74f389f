import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** The summed height of the obstacles on screen, which are stacked on the bottom inset. */
export const useToastClearance = create(() => 0);

function addClearance(height) {
  useToastClearance.setState((clearance) => clearance + height, true);
}

/**
 * A view at the bottom of the screen, such as a footer or the tab bar, that toasts stay above.
 * `extraHeight` is added to its own height, and may be negative.
 */
export function ToastObstacle({ extraHeight = 0, ...viewProps }) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  const clearance = isFocused ? Math.max(0, Math.round(height + extraHeight)) : 0;

  useEffect(() => {
    addClearance(clearance);
    return () => addClearance(-clearance);
  }, [clearance]);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...viewProps} />
  );
}
