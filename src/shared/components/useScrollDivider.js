import { useState } from 'react';
import { Animated } from 'react-native';
import { SCROLL_EVENT_THROTTLE_MS } from '../theme/tokens.js';
import { createThemedStyles } from '../theme/useTheme.js';

/** Returns a line to put above a scroll view, and the props that show it once that has scrolled. */
export function useScrollDivider() {
  const styles = useStyles();
  // An animated value, because a change of state would render every row of a list again.
  const [opacity] = useState(() => new Animated.Value(0));
  return {
    divider: <Animated.View style={[styles.divider, { opacity }]} />,
    dividerScrollProps: {
      scrollEventThrottle: SCROLL_EVENT_THROTTLE_MS,
      onScroll: ({ nativeEvent }) => opacity.setValue(nativeEvent.contentOffset.y > 0 ? 1 : 0),
    },
  };
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
