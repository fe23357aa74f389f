import { View } from 'react-native';
import { radii, spacing } from '../theme/tokens.js';
import { createThemedStyles } from '../theme/useTheme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` is `[{ value, label }]`, and `label` names the group for a screen reader. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="strong" color={isSelected ? 'onFill' : 'muted'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card - 4,
  },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 15, textAlign: 'center' },
}));
