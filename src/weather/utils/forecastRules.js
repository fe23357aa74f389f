import { getCanalDate } from '../../shared/utils/time.js';

export const MINUTE_MS = 60_000;
const MAX_FRESH_AGE_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the age in whole minutes, or null if the clock has moved back past `fetchedAt`. */
export function getAgeMinutes({ fetchedAt }, time) {
  return time < fetchedAt ? null : Math.floor((time - fetchedAt) / MINUTE_MS);
}

/** Returns `forecast` without the days that have passed, or null if it is missing or has none left. */
export function dropPastDays(forecast, time) {
  const today = getCanalDate(time);
  const days = forecast?.days.filter((day) => day.date >= today) ?? [];
  return days.length > 0 ? { ...forecast, days } : null;
}

/** A forecast that is missing, has no day left or was fetched in the future is also stale. */
export function isForecastStale(forecast, time) {
  if (!dropPastDays(forecast, time)) {
    return true;
  }
  const ageMs = time - forecast.fetchedAt;
  return ageMs < 0 || ageMs > MAX_FRESH_AGE_MS;
}

/** Returns 'today', 'tomorrow' or null for a calendar day on the canal, 'YYYY-MM-DD'. */
export function getRelativeDay(date, time) {
  const dayOffset = (Date.parse(date) - Date.parse(getCanalDate(time))) / DAY_MS;
  return ['today', 'tomorrow'][dayOffset] ?? null;
}

/** Tells whether the current conditions date from before sunrise or after sunset. */
export function isNightTime({ current, days }) {
  const day = days.find(({ date }) => date === getCanalDate(current.time));
  if (!day?.sunrise || !day.sunset) {
    return false;
  }
  return current.time < day.sunrise || current.time >= day.sunset;
}
