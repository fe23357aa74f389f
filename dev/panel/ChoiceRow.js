import { StyleSheet, View } from 'react-native';
import { Chip } from '../../src/shared/components/Chip.js';
import { Text } from '../../src/shared/components/Text.js';
import { spacing } from '../../src/shared/theme/tokens.js';

/** One setting of the developer panel. `choices` are strings. */
export function ChoiceRow({ title, choices, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={title} style={styles.row}>
      <Text variant="label" color="muted" style={styles.title}>
        {title}
      </Text>
      {choices.map((choice) => (
        <Chip
          key={choice}
          role="radio"
          label={choice}
          isSelected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  title: { width: '100%' },
});
