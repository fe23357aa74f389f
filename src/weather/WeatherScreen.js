import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { RowGroup } from '../shared/components/RowGroup.js';
import { useRuntime } from '../shared/runtime/useRuntime.js';
import { Attribution } from './components/Attribution.js';
import { CurrentConditions } from './components/CurrentConditions.js';
import { DayRow } from './components/DayRow.js';
import { FailureNotice } from './components/FailureNotice.js';
import { MissingForecast } from './components/MissingForecast.js';
import { MunicipalityButton } from './components/MunicipalityButton.js';
import { SkyLayout } from './components/SkyLayout.js';
import { UpdateStatus } from './components/UpdateStatus.js';
import { useForecasts } from './hooks/useForecasts.js';
import { useMunicipality } from './hooks/useMunicipality.js';
import { isForecastStale, isNightTime } from './utils/forecastRules.js';
import { getTemperatureScale } from './utils/temperatureRange.js';
import { getCondition } from './utils/weatherCodes.js';
import { getSkyColors } from './weatherTokens.js';

function DayList({ days, time }) {
  const scale = getTemperatureScale(days);
  return (
    <RowGroup>
      {days.map((day) => (
        <DayRow key={day.date} day={day} scale={scale} time={time} />
      ))}
    </RowGroup>
  );
}

/** `route.params.municipalityId`, if any, is shown instead of the user's last choice. */
export function WeatherScreen({ route }) {
  const { weather } = useRuntime();
  const isFocused = useIsFocused();
  const municipality = useMunicipality(route.params?.municipalityId);
  const { query, time, getForecast } = useForecasts();
  const forecast = getForecast(municipality.id);
  const isStale = isForecastStale(forecast, time);
  const isNight = forecast !== null && isNightTime(forecast);

  // Also runs when the forecast becomes stale while it is shown.
  useEffect(() => {
    if (isFocused && query.isSuccess) weather.resumeSession();
  }, [weather, isFocused, isStale, query.isSuccess]);

  return (
    <SkyLayout
      skyColors={getSkyColors(getCondition(forecast?.current.weatherCode).icon, isNight)}
      title={<MunicipalityButton municipality={municipality} />}
      hero={forecast && <CurrentConditions forecast={forecast} isNight={isNight} time={time} />}
      onRefresh={weather.refresh}
    >
      <FailureNotice />
      {forecast ? (
        <>
          <UpdateStatus forecast={forecast} time={time} />
          <DayList days={forecast.days} time={time} />
          <Attribution />
        </>
      ) : (
        <MissingForecast query={query} />
      )}
    </SkyLayout>
  );
}
