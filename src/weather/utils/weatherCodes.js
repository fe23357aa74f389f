/** WMO code → [name of the translation, name of the icon]. */
const CONDITIONS = {
  0: ['clear', 'clear'],
  1: ['mainlyClear', 'mainlyClear'],
  2: ['partlyCloudy', 'partlyCloudy'],
  3: ['overcast', 'overcast'],
  45: ['fog', 'fog'],
  48: ['rimeFog', 'fog'],
  51: ['lightDrizzle', 'drizzle'],
  53: ['drizzle', 'drizzle'],
  55: ['denseDrizzle', 'drizzle'],
  56: ['lightFreezingDrizzle', 'freezingRain'],
  57: ['freezingDrizzle', 'freezingRain'],
  61: ['lightRain', 'rain'],
  63: ['rain', 'rain'],
  65: ['heavyRain', 'rain'],
  66: ['lightFreezingRain', 'freezingRain'],
  67: ['freezingRain', 'freezingRain'],
  71: ['lightSnow', 'snow'],
  73: ['snow', 'snow'],
  75: ['heavySnow', 'snow'],
  77: ['snowGrains', 'snow'],
  80: ['lightShowers', 'showers'],
  81: ['showers', 'showers'],
  82: ['heavyShowers', 'rain'],
  85: ['snowShowers', 'snow'],
  86: ['heavySnowShowers', 'snow'],
  95: ['thunderstorm', 'thunderstorm'],
  96: ['hailstorm', 'hailstorm'],
  99: ['heavyHailstorm', 'hailstorm'],
};

/** Returns `{ name, icon }`. Both are 'unknown' for null and for a code that is not documented. */
export function getCondition(weatherCode) {
  const [name, icon] = CONDITIONS[weatherCode] ?? ['unknown', 'unknown'];
  return { name, icon };
}

/** WMO assigns the codes from 95 to 99 to thunderstorms. */
export function isThunderstorm(weatherCode) {
  return weatherCode >= 95 && weatherCode <= 99;
}
