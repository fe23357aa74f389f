import { StyleSheet, View } from 'react-native';
import { FactRow } from '../../shared/components/FactRow.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { useWeatherText } from '../hooks/useWeatherText.js';
import { getAgeMinutes, isForecastStale } from '../utils/forecastRules.js';
import { formatCanalTime, formatCelsius, formatDegrees } from '../utils/formatValues.js';
import { WeatherIcon } from './WeatherIcon.js';
import { WindArrow } from './WindArrow.js';

/** Lies on the sky. Conditions that are no longer current say when they were. */
export function CurrentConditions({ forecast, isNight, time }) {
  const { t } = useTranslation('weather');
  const { describeCondition, describeWind } = useWeatherText();
  const { current, days } = forecast;

  function describeTime() {
    if (!isForecastStale(forecast, time)) {
      return t('current.now');
    }
    const minutes = getAgeMinutes(forecast, time);
    return minutes === null
      ? t('current.atTime', { time: formatCanalTime(current.time) })
      : t('current.hoursAgo', { hours: Math.floor(minutes / 60) });
  }

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <View accessible style={styles.text}>
          <Text variant="label" color="onFill">
            {describeTime()}
          </Text>
          <Text
            variant="title"
            color="onFill"
            aria-label={formatCelsius(current.temperature)}
            maxFontSizeMultiplier={1}
            testID="current-temperature"
            style={styles.temperature}
          >
            {formatDegrees(current.temperature)}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={1.3} color="onFill">
            {describeCondition(current.weatherCode)}
          </Text>
        </View>
        <WeatherIcon weatherCode={current.weatherCode} size={104} isNight={isNight} isOnSky />
      </View>
      <View style={styles.facts}>
        <FactRow
          color="onFill"
          leading={<WindArrow direction={current.windDirection} size={16} color="onFill" />}
          text={describeWind(current)}
        />
        <FactRow
          color="onFill"
          icon="sunny-outline"
          text={t('current.daylight', {
            sunrise: formatCanalTime(days[0].sunrise),
            sunset: formatCanalTime(days[0].sunset),
          })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  temperature: { fontSize: 68, lineHeight: 72, letterSpacing: -2 },
  facts: { gap: spacing.xs },
});
