import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../shared/components/Text.js';
import { radii } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { formatDegrees } from '../utils/formatValues.js';
import { getRangeFractions } from '../utils/temperatureRange.js';
import { getTemperatureColor } from '../weatherTokens.js';

const BAR_HEIGHT = 6;
const CHARACTER_WIDTH = 10;

/** A day's low and high, around a bar that positions them on `scale`. */
export function TemperatureRange({ day, scale, style }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const fractions = getRangeFractions(day, scale);
  // Every day reserves the width of the longest label, so that the bars line up.
  const labelLength = Math.max(3, formatDegrees(scale.min).length);
  const labelStyle = [styles.label, { minWidth: labelLength * CHARACTER_WIDTH * fontScale }];
  return (
    <View style={[styles.range, style]}>
      <Text color="muted" style={labelStyle}>
        {formatDegrees(day.minTemperature)}
      </Text>
      <View style={styles.track}>
        {fractions && (
          <LinearGradient
            colors={[day.minTemperature, day.maxTemperature].map(getTemperatureColor)}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={[
              styles.bar,
              { left: `${fractions.start * 100}%`, right: `${(1 - fractions.end) * 100}%` },
            ]}
          />
        )}
      </View>
      <Text variant="strong" style={labelStyle}>
        {formatDegrees(day.maxTemperature)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  range: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { textAlign: 'right' },
  track: { flex: 1, height: BAR_HEIGHT, borderRadius: radii.round, backgroundColor: colors.raised },
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
  },
}));
