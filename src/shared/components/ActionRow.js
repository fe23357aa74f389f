import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const MIN_ACTION_WIDTH = 88;

/** Equal buttons with an icon above the label. `actions` is `[{ icon, label, onPress }]`. */
export function ActionRow({ actions }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, onPress }) => (
        <Card
          key={icon}
          isFlush
          aria-label={label}
          onPress={onPress}
          style={[styles.action, { flexBasis: MIN_ACTION_WIDTH * fontScale }]}
        >
          <Icon name={icon} color="accentText" />
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
  },
  label: { textAlign: 'center' },
});
