import { getRelativeDay } from './forecastRules.js';
import { isThunderstorm } from './weatherCodes.js';
import { isStrongWind } from './wind.js';

const HAZARD_PREDICATES = {
  thunderstorm: (day) => isThunderstorm(day.weatherCode),
  strongWind: (day) => isStrongWind(day.windSpeed),
};

/**
 * Returns today's and then tomorrow's hazards in any of `forecasts`, each as
 * `{ relativeDay, hazard, municipalityIds, maxWindSpeed }`.
 */
export function findWarnings(forecasts, time) {
  const days = forecasts.flatMap((forecast) =>
    forecast.days.map((day) => ({
      ...day,
      municipalityId: forecast.municipalityId,
      relativeDay: getRelativeDay(day.date, time),
    })),
  );
  const candidates = ['today', 'tomorrow'].flatMap((relativeDay) =>
    Object.entries(HAZARD_PREDICATES).map(([hazard, hasHazard]) => {
      const affectedDays = days.filter((day) => day.relativeDay === relativeDay && hasHazard(day));
      return {
        relativeDay,
        hazard,
        municipalityIds: affectedDays.map((day) => day.municipalityId),
        maxWindSpeed: Math.max(...affectedDays.map((day) => day.windSpeed)),
      };
    }),
  );
  return candidates.filter(({ municipalityIds }) => municipalityIds.length > 0);
}
