import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 240;

/** Tells whether the system's text size leaves no room for a picture beside a row's text. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
