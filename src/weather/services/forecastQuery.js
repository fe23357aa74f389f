import { readForecasts } from './forecastRepository.js';

/** The screens and the staleness check share this query, so a launch reads the table once. */
export function createForecastQuery(userDatabase) {
  return { queryKey: ['user', 'weather'], queryFn: () => readForecasts(userDatabase) };
}
