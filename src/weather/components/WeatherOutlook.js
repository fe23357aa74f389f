import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useForecasts, useRefreshState } from '../hooks/useForecasts.js';
import { useMunicipality } from '../hooks/useMunicipality.js';
import { useWeatherText } from '../hooks/useWeatherText.js';
import { getRelativeDay } from '../utils/forecastRules.js';
import { getTemperatureScale } from '../utils/temperatureRange.js';
import { Attribution } from './Attribution.js';
import { DayRow } from './DayRow.js';

/** Today and tomorrow where a route starts. */
export function WeatherOutlook({ municipalityId }) {
  const { t } = useTranslation('weather');
  const navigation = useNavigation();
  const { describeUpdate } = useWeatherText();
  const { query, time, getForecast } = useForecasts();
  const { status } = useRefreshState();
  const isOffline = useIsOffline();
  const municipality = useMunicipality(municipalityId);
  const forecast = getForecast(municipality.id);
  const days = forecast?.days.filter(({ date }) => getRelativeDay(date, time)) ?? [];

  function describeState() {
    if (forecast) {
      return describeUpdate(forecast, time);
    }
    if (query.isPending || status === 'refreshing') {
      return t('refreshing');
    }
    // Online and idle, the cache has been cleared, and opening Weather refills it.
    return t(!isOffline && status === 'idle' ? 'noForecast.open' : 'noForecast.title');
  }

  return (
    <Section title={t('outlookTitle')}>
      <RowGroup>
        <ListRow
          icon={forecast ? 'location-outline' : 'cloud-offline-outline'}
          title={municipality.name}
          subtitle={describeState()}
          aria-label={t('openForecast', { name: municipality.name, state: describeState() })}
          onPress={() => navigation.navigate('Weather', { municipalityId: municipality.id })}
        />
        {days.map((day) => (
          <DayRow key={day.date} day={day} scale={getTemperatureScale(days)} time={time} />
        ))}
      </RowGroup>
      {forecast && <Attribution />}
    </Section>
  );
}
