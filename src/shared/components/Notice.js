import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TONES } from './tones.js';
import { Touchable } from './Touchable.js';

/** An inline message. `tone` is a key of `TONES`, and `action` is `{ label, onPress }`. */
export function Notice({ title, message, tone = 'neutral', icon, action, style }) {
  const { colors } = useTheme();
  const { background, foreground, icon: toneIcon } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? toneIcon} size={20} color={foreground} />
      <View style={styles.content}>
        {Boolean(title) && <Text variant="strong">{title}</Text>}
        {Boolean(message) && <Text variant="caption">{message}</Text>}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" color="accentText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.gap,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -spacing.sm },
});
