import { StyleSheet, View } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { TONES } from '../../shared/components/tones.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { useTheme } from '../../shared/theme/useTheme.js';

/** Names the current step of a restore. `tone` is a key of `TONES`. */
export function StepHeading({ icon, tone = 'accent', title, message }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={[styles.iconBackground, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  iconBackground: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  title: { fontSize: 22, lineHeight: 28, textAlign: 'center' },
  message: { textAlign: 'center' },
});
