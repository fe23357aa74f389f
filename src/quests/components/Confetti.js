import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getHueTextColor, THEMES } from '../../shared/theme/tokens.js';

const PIECE_COUNT = 28;
const DURATION_MS = 1700;
const COLORS = ['amber', 'green', 'sky', 'rose', 'orange'].map((hue) =>
  getHueTextColor(hue, THEMES.dark),
);

// The golden angle spreads the pieces evenly without a visible pattern.
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));

function Piece({ index, radius, progress }) {
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const distance = radius * (0.55 + (0.45 * index) / PIECE_COUNT);
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = distance * (1 - (1 - time) ** 4);
    const fall = 0.4 * radius * time ** 2;
    return {
      opacity: interpolate(time, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * spread },
        { translateY: Math.sin(angle) * spread * 0.7 + fall },
        { rotate: `${angle + time * 9}rad` },
      ],
    };
  });
  const backgroundColor = COLORS[index % COLORS.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />;
}

/** One burst from the centre of its parent, reaching `radius`. Absent with reduced motion. */
export function Confetti({ radius }) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} radius={radius} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 13, borderRadius: 2 },
});
