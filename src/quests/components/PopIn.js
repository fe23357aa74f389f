import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { duration: 700, dampingRatio: 0.45 };

/** Springs to full size on mount. With reduced motion, Reanimated jumps to the end. */
export function PopIn({ initialScale = 0.3, style, children }) {
  const scale = useSharedValue(initialScale);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSpring(1, SPRING));
  }, [scale]);
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
