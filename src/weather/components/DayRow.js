import { upperFirst } from 'es-toolkit/string/upperFirst';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { getCompassPoint } from '../../shared/utils/geo.js';
import { useWeatherText } from '../hooks/useWeatherText.js';
import { getRelativeDay } from '../utils/forecastRules.js';
import { formatCelsius, formatPercentage, formatWindSpeed } from '../utils/formatValues.js';
import { isStrongWind } from '../utils/wind.js';
import { TemperatureRange } from './TemperatureRange.js';
import { WeatherIcon } from './WeatherIcon.js';
import { WindArrow } from './WindArrow.js';

// Below these widths, scaled with the text, the second item of a line moves to its own line.
const MIN_TEXT_WIDTH = 100;
const MIN_RANGE_WIDTH = 112;
const ICON_COLUMN_WIDTH = 38;

function DayName({ date, time, style }) {
  const { t } = useTranslation('weather');
  const { formatDate } = useLocale();
  const relativeDay = getRelativeDay(date, time);
  if (relativeDay) {
    return (
      <Text variant="strong" style={style}>
        {t(relativeDay)}
      </Text>
    );
  }
  return (
    <Text variant="strong" style={style}>
      {upperFirst(formatDate(date, { weekday: 'short' }))}{' '}
      <Text variant="caption" color="muted">
        {formatDate(date, { day: 'numeric', month: 'short' })}
      </Text>
    </Text>
  );
}

function DayWind({ day: { windSpeed, windDirection } }) {
  const isStrong = isStrongWind(windSpeed);
  const color = isStrong ? 'warning' : 'muted';
  return (
    <View style={styles.wind}>
      <WindArrow direction={windDirection} size={14} color={color} />
      <Text variant={isStrong ? 'label' : 'caption'} color={color} style={styles.windText}>
        {windDirection !== null && `${getCompassPoint(windDirection).toUpperCase()} `}
        {formatWindSpeed(windSpeed)}
      </Text>
    </View>
  );
}

/** One day of a forecast, which a screen reader reads as one sentence. */
export function DayRow({ day, scale, time }) {
  const { t } = useTranslation('weather');
  const { formatDate } = useLocale();
  const { describeCondition, describeWind } = useWeatherText();
  const { fontScale } = useWindowDimensions();
  const textStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale };
  const label = t('dayLabel', {
    date: formatDate(day.date, { weekday: 'long', day: 'numeric', month: 'long' }),
    condition: describeCondition(day.weatherCode),
    min: formatCelsius(day.minTemperature),
    max: formatCelsius(day.maxTemperature),
    precipitation: formatPercentage(day.precipitationProbability),
    wind: describeWind(day),
  });

  return (
    <View accessible role="group" aria-label={label} testID="forecast-day" style={styles.row}>
      <View style={[styles.iconColumn, { minWidth: ICON_COLUMN_WIDTH * fontScale }]}>
        <WeatherIcon weatherCode={day.weatherCode} size={28} />
        <Text variant="caption" color="accentText">
          {formatPercentage(day.precipitationProbability)}
        </Text>
      </View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <DayName date={day.date} time={time} style={textStyle} />
          <TemperatureRange
            day={day}
            scale={scale}
            style={[styles.range, { flexBasis: MIN_RANGE_WIDTH * fontScale }]}
          />
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="muted" style={textStyle}>
            {describeCondition(day.weatherCode)}
          </Text>
          <DayWind day={day} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gap,
    paddingVertical: spacing.sm,
  },
  iconColumn: { alignItems: 'center' },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  range: { flexGrow: 3, flexShrink: 1 },
  wind: { flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1, marginLeft: 'auto' },
  windText: { flexShrink: 1 },
});
