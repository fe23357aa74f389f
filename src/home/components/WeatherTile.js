import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useForecasts } from '../../weather/hooks/useForecasts.js';
import { useMunicipality } from '../../weather/hooks/useMunicipality.js';
import { useWeatherText } from '../../weather/hooks/useWeatherText.js';
import { isForecastStale } from '../../weather/utils/forecastRules.js';
import { formatCelsius } from '../../weather/utils/formatValues.js';
import { HomeTile } from './HomeTile.js';

export function WeatherTile() {
  const { t } = useTranslation('weather');
  const navigation = useNavigation();
  const { describeAge } = useWeatherText();
  const { time, getForecast } = useForecasts();
  const { id, name } = useMunicipality();
  const forecast = getForecast(id);

  // Hours later, the day's high is still useful, while the temperature at the time is not.
  function describeForecast() {
    if (!forecast) {
      return t('tile.noForecast');
    }
    if (!isForecastStale(forecast, time)) {
      return t('tile.current', { name, temperature: formatCelsius(forecast.current.temperature) });
    }
    const temperature = formatCelsius(forecast.days[0].maxTemperature);
    return [t('tile.high', { name, temperature }), describeAge(forecast, time)]
      .filter(Boolean)
      .join(', ');
  }

  return (
    <HomeTile
      icon="partly-sunny"
      hue="cyan"
      title={t('title')}
      status={describeForecast()}
      onPress={() => navigation.navigate('Weather')}
    />
  );
}
