import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens.js';
import { BackButton } from './BackButton.js';
import { Text } from './Text.js';

/** The header of a tab's first screen. */
export function LargeHeader({ eyebrow, title, trailing }) {
  return (
    <View style={styles.largeHeader}>
      <Text variant="caption" color="muted">
        {eyebrow}
      </Text>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
    </View>
  );
}

/** The header of a pushed screen. */
export function BackHeader({ title, trailing }) {
  return (
    <View style={styles.backHeader}>
      <BackButton />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.centered}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  largeHeader: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, paddingBottom: 3 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -5,
  },
  backHeader: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
  centered: { textAlign: 'center' },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
