import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A caption after `icon` (a name) or `leading` (an element). */
export function FactRow({ icon, leading, text, color = 'muted' }) {
  return (
    <View style={styles.row}>
      {icon ? <Icon name={icon} size={16} color={color} /> : leading}
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
