import { View } from 'react-native';
import { createThemedStyles } from '../theme/useTheme.js';

/** The decorative top edge of an activity bar. `progress` runs from 0 to 1. */
export function ProgressLine({ progress }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: colors.raised },
  fill: { height: 2, backgroundColor: colors.accentText },
}));
