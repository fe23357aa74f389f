import { View } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { getArrowRotation } from '../utils/wind.js';

/** Points where the wind blows to. `direction` is where it blows from, or null for no arrow. */
export function WindArrow({ direction, size, color }) {
  if (direction === null) {
    return null;
  }
  return (
    <View style={{ transform: [{ rotate: `${getArrowRotation(direction)}deg` }] }}>
      <Icon name="arrow-up" size={size} color={color} />
    </View>
  );
}
