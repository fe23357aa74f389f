import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useCatalog } from '../../content/useContent.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { createForecastQuery } from '../services/forecastQuery.js';
import { dropPastDays } from '../utils/forecastRules.js';
import { useCurrentTime } from './useCurrentTime.js';

/** `getForecast(municipalityId)` returns the cached forecast from today on, or null. */
export function useForecasts() {
  const { userDatabase } = useRuntime();
  const query = useQuery(createForecastQuery(userDatabase));
  const time = useCurrentTime();
  return {
    query,
    time,
    getForecast: (municipalityId) => dropPastDays(query.data?.get(municipalityId), time),
  };
}

/** Tells whether every municipality has a forecast that can be shown offline. */
export function useIsForecastCached() {
  const { getForecast } = useForecasts();
  return useCatalog().municipalities.every(({ id }) => getForecast(id) !== null);
}

/** Returns the controller's `{ status, failureReason }`. */
export function useRefreshState() {
  return useStore(useRuntime().weather.store);
}
