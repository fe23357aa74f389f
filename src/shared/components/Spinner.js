import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/useTheme.js';

/** `color` is a theme colour's name. Without a `label` it is hidden from screen readers. */
export function Spinner({ color = 'accentText', label, ...indicatorProps }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      color={colors[color]}
      aria-label={label}
      aria-hidden={!label}
      {...indicatorProps}
    />
  );
}
