import { View } from 'react-native';
import { createThemedStyles } from '../../shared/theme/useTheme.js';

/** One segment for each stop or step. The text beside it says the same to a screen reader. */
export function StepProgress({ count, currentIndex, answers = [], style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, style]}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < currentIndex &&
              (answers[index]?.correct === false ? styles.missed : styles.done),
            index === currentIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.raised },
  done: { backgroundColor: colors.success },
  missed: { backgroundColor: colors.outline },
  current: { backgroundColor: colors.accent },
}));
