import { fetchJson } from '../../shared/utils/http.js';
import { parseForecast } from '../utils/parseForecast.js';

export const OPEN_METEO_URL = 'https://api.open-meteo.com/v1/forecast';

const TIMEOUT_MS = 10_000;

const FIXED_PARAMETERS = {
  current: 'temperature_2m,weather_code,wind_speed_10m,wind_direction_10m',
  daily: [
    'temperature_2m_max',
    'temperature_2m_min',
    'precipitation_probability_max',
    'wind_speed_10m_max',
    'wind_direction_10m_dominant',
    'weather_code',
    'sunrise',
    'sunset',
  ].join(','),
  forecast_days: '7',
  timezone: 'auto',
  wind_speed_unit: 'kmh',
};

function createRequestUrl({ weatherUrl, weatherApiKey }, municipalities) {
  const url = new URL(weatherUrl);
  url.search = new URLSearchParams({
    latitude: municipalities.map(({ lat }) => lat).join(','),
    longitude: municipalities.map(({ lon }) => lon).join(','),
    ...FIXED_PARAMETERS,
    ...(weatherApiKey ? { apikey: weatherApiKey } : {}),
  }).toString();
  return url.toString();
}

/** Resolves with one `{ municipalityId, fetchedAt, current, days }` per municipality. */
export async function fetchForecasts({ fetch, config, clock }, municipalities, signal) {
  const url = createRequestUrl(config, municipalities);
  const body = await fetchJson(fetch, url, { timeoutMs: TIMEOUT_MS, isTotalTimeout: true, signal });
  // One coordinate gives an object; several give an array, which only its order identifies.
  const locations = [body].flat();
  if (locations.length !== municipalities.length) {
    throw new Error(`Expected ${municipalities.length} locations, received ${locations.length}.`);
  }
  const fetchedAt = clock.getTime();
  return locations.map((location, index) => ({
    municipalityId: municipalities[index].id,
    fetchedAt,
    ...parseForecast(location),
  }));
}
