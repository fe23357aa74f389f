import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Text } from './Text.js';

const MIN_FIGURE_WIDTH = 80;

/** Key figures side by side. `figures` is `[{ value, label }]`. */
export function FigureRow({ figures }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}
        >
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  figure: { flexGrow: 1, flexShrink: 1 },
});
