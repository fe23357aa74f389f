import * as v from 'valibot';

const measurement = v.nullable(v.pipe(v.number(), v.finite()));
const localTime = v.pipe(v.string(), v.isoDateTime());

const dailySchema = v.pipe(
  v.object({
    time: v.pipe(v.array(v.pipe(v.string(), v.isoDate())), v.nonEmpty()),
    temperature_2m_max: v.array(measurement),
    temperature_2m_min: v.array(measurement),
    precipitation_probability_max: v.array(measurement),
    wind_speed_10m_max: v.array(measurement),
    wind_direction_10m_dominant: v.array(measurement),
    weather_code: v.optional(v.array(measurement)),
    sunrise: v.optional(v.array(v.nullable(localTime))),
    sunset: v.optional(v.array(v.nullable(localTime))),
  }),
  v.check(
    (daily) => Object.values(daily).every((values) => values.length === daily.time.length),
    'Every daily array must have the length of daily.time.',
  ),
);

const bodySchema = v.pipe(
  v.object({
    utc_offset_seconds: v.pipe(v.number(), v.integer()),
    current: v.object({
      time: localTime,
      temperature_2m: measurement,
      weather_code: measurement,
      wind_speed_10m: measurement,
      wind_direction_10m: measurement,
    }),
    daily: dailySchema,
  }),
  v.check(
    ({ current, daily }) =>
      [current.temperature_2m, ...daily.temperature_2m_max, ...daily.temperature_2m_min].some(
        (temperature) => temperature !== null,
      ),
    'Every temperature is null.',
  ),
);

/**
 * Converts Open-Meteo's response for one location to `{ current, days }`, and throws if it is
 * unusable. Times become milliseconds since the Unix epoch, and a missing value is null.
 */
export function parseForecast(body) {
  const { current, daily, utc_offset_seconds: offsetSeconds } = v.parse(bodySchema, body);

  // One offset covers the whole response, even across a daylight saving change.
  function parseTime(text) {
    return text ? Date.parse(`${text}:00Z`) - offsetSeconds * 1000 : null;
  }

  return {
    current: {
      time: parseTime(current.time),
      temperature: current.temperature_2m,
      weatherCode: current.weather_code,
      windSpeed: current.wind_speed_10m,
      windDirection: current.wind_direction_10m,
    },
    days: daily.time.map((date, index) => ({
      date,
      weatherCode: daily.weather_code?.[index] ?? null,
      maxTemperature: daily.temperature_2m_max[index],
      minTemperature: daily.temperature_2m_min[index],
      precipitationProbability: daily.precipitation_probability_max[index],
      windSpeed: daily.wind_speed_10m_max[index],
      windDirection: daily.wind_direction_10m_dominant[index],
      sunrise: parseTime(daily.sunrise?.[index]),
      sunset: parseTime(daily.sunset?.[index]),
    })),
  };
}
