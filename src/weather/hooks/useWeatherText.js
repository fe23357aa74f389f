import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { getCompassPoint } from '../../shared/utils/geo.js';
import { getCanalDate } from '../../shared/utils/time.js';
import { getAgeMinutes } from '../utils/forecastRules.js';
import { formatCanalTime, formatWindSpeed } from '../utils/formatValues.js';
import { getCondition } from '../utils/weatherCodes.js';

/** Returns the functions that put a forecast into the user's language. */
export function useWeatherText() {
  const { t } = useTranslation('weather');
  const { formatDate } = useLocale();

  /** Returns null for a forecast that is under a minute old or dated in the future. */
  function describeAge(forecast, time) {
    const minutes = getAgeMinutes(forecast, time);
    if (!minutes) {
      return null;
    }
    return minutes < 60
      ? t('age.minutes', { minutes })
      : t('age.hours', { hours: Math.floor(minutes / 60) });
  }

  function describeUpdate(forecast, time) {
    const date = getCanalDate(forecast.fetchedAt);
    const update = t(date === getCanalDate(time) ? 'updatedAt' : 'updatedOn', {
      date: formatDate(date, { day: 'numeric', month: 'short' }),
      time: formatCanalTime(forecast.fetchedAt),
    });
    return [update, describeAge(forecast, time)].filter(Boolean).join(' · ');
  }

  function describeWind({ windSpeed, windDirection }) {
    const speed = t('wind', { speed: formatWindSpeed(windSpeed) });
    return windDirection === null
      ? speed
      : `${speed} ${t(`windOrigins.${getCompassPoint(windDirection)}`)}`;
  }

  return {
    describeAge,
    describeUpdate,
    describeWind,
    describeCondition: (weatherCode) => t(`conditions.${getCondition(weatherCode).name}`),
  };
}
