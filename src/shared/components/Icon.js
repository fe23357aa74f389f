import { Ionicons } from '@react-native-vector-icons/ionicons';
import { useTheme } from '../theme/useTheme.js';

/** A decorative Ionicon. `color` is a theme colour's name or a colour value. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons name={name} size={size} color={colors[color] ?? color} style={style} aria-hidden />
  );
}
