import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../content/useContent.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Notice } from '../../shared/components/Notice.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useForecasts, useRefreshState } from '../hooks/useForecasts.js';
import { useMunicipality } from '../hooks/useMunicipality.js';
import { useWeatherText } from '../hooks/useWeatherText.js';
import { getRelativeDay } from '../utils/forecastRules.js';
import { formatWindSpeed } from '../utils/formatValues.js';
import { getTemperatureScale } from '../utils/temperatureRange.js';
import { findWarnings } from '../utils/warnings.js';
import { Attribution } from './Attribution.js';
import { DayRow } from './DayRow.js';

function WaterWarning({ forecasts, time }) {
  const { t } = useTranslation('weather');
  const { municipalities } = useCatalog();

  function describeWarning({ hazard, relativeDay, municipalityIds, maxWindSpeed }) {
    const names = municipalities
      .filter(({ id }) => municipalityIds.includes(id))
      .map(({ name }) => name);
    return t(`warning.${hazard}.${relativeDay}`, {
      names: names.join(', '),
      speed: formatWindSpeed(maxWindSpeed),
    });
  }

  const lines = findWarnings(forecasts, time).map(describeWarning);
  return (
    lines.length > 0 && (
      <Notice tone="warning" title={t('warning.title')} message={lines.join('\n')} />
    )
  );
}

/** Today and tomorrow where a route starts. A water route warns of hazards anywhere along it. */
export function WeatherOutlook({ municipalityIds, isOnWater }) {
  const { t } = useTranslation('weather');
  const navigation = useNavigation();
  const { describeUpdate } = useWeatherText();
  const { query, time, getForecast } = useForecasts();
  const { status } = useRefreshState();
  const isOffline = useIsOffline();
  const municipality = useMunicipality(municipalityIds[0]);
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
      {isOnWater && (
        <WaterWarning forecasts={municipalityIds.map(getForecast).filter(Boolean)} time={time} />
      )}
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
