import { StyleSheet, View } from 'react-native';
import { getFillColor } from '../theme/tokens.js';
import { Icon } from './Icon.js';

/** A white icon on a rounded square of a palette `hue`. */
export function IconTile({ icon, hue, size = 34 }) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getFillColor(hue) }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
