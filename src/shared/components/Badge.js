import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TONES } from './tones.js';

/** A small status label. `tone` is a key of `TONES`. */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
