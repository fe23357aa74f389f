import { createStore } from 'zustand/vanilla';
import { isDiskFullError } from '../../shared/database/database.js';
import { canRefreshAutomatically } from '../../shared/device/networkRestriction.js';
import { isForecastStale } from '../utils/forecastRules.js';
import { createForecastQuery } from './forecastQuery.js';
import { saveForecasts } from './forecastRepository.js';
import { fetchForecasts } from './openMeteo.js';

const TOO_MANY_REQUESTS = 429;
const DEFAULT_RETRY_AFTER_SECONDS = 60;

const INITIAL_STATE = { status: 'idle', failureReason: null };

function getFailureReason(error) {
  if (error.status === TOO_MANY_REQUESTS) return 'rateLimited';
  return isDiskFullError(error) ? 'diskFull' : 'unavailable';
}

/**
 * Keeps every municipality's forecast in `weather_cache`. `status` is 'idle', 'refreshing',
 * 'refreshed' or 'failed'; `failureReason` is 'unavailable', 'rateLimited' or 'diskFull'.
 */
export function createWeatherController({ services, device, content, userDatabase, queryClient }) {
  const { clock } = services;
  const store = createStore(() => INITIAL_STATE);
  const forecastQuery = createForecastQuery(userDatabase);
  const { queryKey } = forecastQuery;
  let session = new AbortController();
  let pendingRefresh = null;
  let backoff = { startTime: 0, durationMs: 0, isWifi: false };
  let unsubscribe = null;

  function getMunicipalities() {
    return content.store.getState().catalog.municipalities;
  }

  // The quota is per IP address, so a backoff on a shared Wi-Fi does not apply to mobile data.
  // A clock that moves back ends the backoff, which it would otherwise extend without limit.
  function isBackingOff() {
    const isSameNetworkType = backoff.isWifi === device.store.getState().isWifi;
    const elapsedMs = clock.getTime() - backoff.startTime;
    return isSameNetworkType && elapsedMs >= 0 && elapsedMs < backoff.durationMs;
  }

  function handleFailure(error) {
    const failureReason = getFailureReason(error);
    if (failureReason === 'rateLimited') {
      const seconds = error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
      const { isWifi } = device.store.getState();
      backoff = { startTime: clock.getTime(), durationMs: seconds * 1000, isWifi };
    }
    store.setState({ status: 'failed', failureReason });
  }

  async function updateCache(signal) {
    store.setState({ status: 'refreshing', failureReason: null });
    try {
      const forecasts = await fetchForecasts(services, getMunicipalities(), signal);
      if (signal.aborted) return;
      await saveForecasts(userDatabase, forecasts);
      // Saves a launch from reading the table twice. Data that was never read stays unread.
      const entries = forecasts.map((forecast) => [forecast.municipalityId, forecast]);
      queryClient.setQueryData(queryKey, (cached) => cached && new Map([...cached, ...entries]));
      store.setState({ status: 'refreshed' });
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
    }
  }

  /** Requests the forecasts, or joins the request in flight. Never rejects. */
  async function refresh() {
    if (session.signal.aborted || device.store.getState().isOnline === false) return;
    if (isBackingOff()) {
      store.setState({ status: 'failed', failureReason: 'rateLimited' });
      return;
    }
    pendingRefresh ??= updateCache(session.signal).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }

  async function refreshIfStale() {
    if (session.signal.aborted) return;
    // A failed read stays in the query's state, which the Weather screen shows.
    await queryClient.prefetchQuery(forecastQuery);
    const forecasts = queryClient.getQueryData(queryKey);
    const isStale = ({ id }) => isForecastStale(forecasts.get(id), clock.getTime());
    if (forecasts && getMunicipalities().some(isStale)) await refresh();
  }

  function handleDeviceChange(deviceState) {
    if (canRefreshAutomatically(deviceState)) refreshIfStale();
  }

  return {
    store,
    refresh,

    /** Refreshes a stale cache, and enables refreshing again after `discardSession`. */
    async resumeSession() {
      if (session.signal.aborted) session = new AbortController();
      await refreshIfStale();
    },

    /** Once this resolves, nothing writes the cache until `resumeSession` or the next launch. */
    async discardSession() {
      session.abort();
      await pendingRefresh;
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, new Map());
      await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
      store.setState(INITIAL_STATE);
    },

    start() {
      unsubscribe = device.store.subscribe(handleDeviceChange);
      handleDeviceChange(device.store.getState());
    },

    stop() {
      unsubscribe?.();
      session.abort();
    },
  };
}
