import { View } from 'react-native';
import Bar from 'react-native-progress/Bar.js';
import { useTheme } from '../theme/useTheme.js';

/** `progress` runs from 0 to 1, and `label` names it for a screen reader. */
export function ProgressBar({ progress, label }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colors.accentText}
        unfilledColor={colors.raised}
      />
    </View>
  );
}
