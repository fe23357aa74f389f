import { StyleSheet, View } from 'react-native';

const WIDTH = 240;
const HEIGHT = 60;

/** Centres its child on the screen point `{ x, y }` of the map that contains it. */
export function ScreenAnchor({ x, y, isDecorative, children }) {
  const transform = [{ translateX: x - WIDTH / 2 }, { translateY: y - HEIGHT / 2 }];
  return (
    <View
      aria-hidden={isDecorative}
      style={[styles.anchor, isDecorative && styles.decorative, { transform }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  decorative: { pointerEvents: 'none' },
});
