/** Returns the lowest and highest temperature of `days`, the ends of every day's bar. */
export function getTemperatureScale(days) {
  const temperatures = days
    .flatMap((day) => [day.minTemperature, day.maxTemperature])
    .filter((temperature) => temperature !== null);
  if (temperatures.length === 0) {
    return { min: 0, max: 0 };
  }
  return { min: Math.min(...temperatures), max: Math.max(...temperatures) };
}

/** Returns `{ start, end }` as fractions of `scale`, or null if `day` lacks a temperature. */
export function getRangeFractions({ minTemperature, maxTemperature }, scale) {
  if (minTemperature === null || maxTemperature === null) {
    return null;
  }
  const span = scale.max - scale.min;
  if (span === 0) {
    return { start: 0, end: 1 };
  }
  return { start: (minTemperature - scale.min) / span, end: (maxTemperature - scale.min) / span };
}
