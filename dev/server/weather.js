import { mapValues } from 'es-toolkit/object';
import { getCanalDate } from '../../src/shared/utils/time.js';
import { WEATHER_SCENARIOS } from './weatherScenarios.js';

const TIME_ZONE = 'Europe/Warsaw';
const DAY_MS = 86_400_000;
const CURRENT_INTERVAL_SECONDS = 900;

const UNITS = {
  temperature_2m: '°C',
  temperature_2m_max: '°C',
  temperature_2m_min: '°C',
  precipitation_probability_max: '%',
  weather_code: 'wmo code',
  wind_speed_10m: 'km/h',
  wind_speed_10m_max: 'km/h',
  wind_direction_10m: '°',
  wind_direction_10m_dominant: '°',
  sunrise: 'iso8601',
  sunset: 'iso8601',
};

function getTimeZoneAbbreviation(time) {
  return new Intl.DateTimeFormat('en-US', { timeZone: TIME_ZONE, timeZoneName: 'shortOffset' })
    .formatToParts(time)
    .find(({ type }) => type === 'timeZoneName').value;
}

/** Each 0.1° to the north is 1 °C colder, so that municipalities can be told apart. */
function adjustTemperature(temperature, latitude) {
  return temperature === null ? null : Math.round(temperature * 10 - (latitude - 53.7) * 100) / 10;
}

function createDay(template, latitude, date) {
  return {
    time: date,
    weather_code: template.code,
    temperature_2m_max: adjustTemperature(template.max, latitude),
    temperature_2m_min: adjustTemperature(template.min, latitude),
    precipitation_probability_max: template.precipitation,
    wind_speed_10m_max: template.speed,
    wind_direction_10m_dominant: template.direction,
    sunrise: `${date}T04:12`,
    sunset: `${date}T21:14`,
  };
}

function createCurrent(today) {
  return {
    temperature_2m: today.temperature_2m_max === null ? null : today.temperature_2m_max - 2,
    weather_code: today.weather_code,
    wind_speed_10m: today.wind_speed_10m_max,
    wind_direction_10m: today.wind_direction_10m_dominant,
  };
}

function selectVariables(names, getValue) {
  return Object.fromEntries(names.map((name) => [name, getValue(name)]));
}

/** Returns the body for one location, with the variables that `current` and `daily` name. */
function createLocation({ latitude, longitude, current, daily, templates, time }) {
  const abbreviation = getTimeZoneAbbreviation(time);
  const offsetSeconds = Number(abbreviation.replace('GMT', '')) * 3600;
  const localTime = time - (time % (CURRENT_INTERVAL_SECONDS * 1000)) + offsetSeconds * 1000;
  const days = templates.map((template, index) => {
    const date = new Date(Date.parse(getCanalDate(time)) + index * DAY_MS);
    return createDay(template, latitude, date.toISOString().slice(0, 10));
  });
  const currentValues = createCurrent(days[0]);
  const getUnit = (name) => UNITS[name];
  return {
    // The real service reports its grid cell, not the requested position.
    latitude: Number(latitude.toFixed(2)),
    longitude: Number(longitude.toFixed(2)),
    generationtime_ms: 0.12,
    utc_offset_seconds: offsetSeconds,
    timezone: TIME_ZONE,
    timezone_abbreviation: abbreviation,
    elevation: 99,
    current_units: { time: 'iso8601', interval: 'seconds', ...selectVariables(current, getUnit) },
    current: {
      time: new Date(localTime).toISOString().slice(0, 16),
      interval: CURRENT_INTERVAL_SECONDS,
      ...selectVariables(current, (name) => currentValues[name]),
    },
    daily_units: { time: 'iso8601', ...selectVariables(daily, getUnit) },
    daily: selectVariables(['time', ...daily], (name) => days.map((day) => day[name])),
  };
}

function findRequestError({ latitude, longitude, current, daily }) {
  if (latitude.length === 0 || latitude.length !== longitude.length) {
    return "Parameter 'latitude' and 'longitude' must have the same number of elements";
  }
  const unknownName = [...current, ...daily].find((name) => !Object.hasOwn(UNITS, name));
  return unknownName && `Invalid variable: ${unknownName}`;
}

/** A fake of Open-Meteo's forecast endpoint, dated from `getTime()`. The weather is synthetic. */
export function createWeatherFake(getTime) {
  let scenarioName = 'mixed';

  return {
    getWeatherScenario: () => scenarioName,

    setWeatherScenario(name) {
      if (!Object.hasOwn(WEATHER_SCENARIOS, name)) {
        throw new Error(`Unknown weather scenario: ${name}`);
      }
      scenarioName = name;
    },

    sendForecast(request, response) {
      const { latitude, longitude, current, daily } = request.query;
      const lists = mapValues(
        { latitude, longitude, current, daily },
        (text) => text?.split(',') ?? [],
      );
      const reason = findRequestError(lists);
      if (reason) {
        response.status(400).json({ error: true, reason });
        return;
      }
      const locations = lists.latitude.map(Number).map((locationLatitude, index) => ({
        ...createLocation({
          ...lists,
          latitude: locationLatitude,
          longitude: Number(lists.longitude[index]),
          templates: WEATHER_SCENARIOS[scenarioName](locationLatitude),
          time: getTime(),
        }),
        ...(index > 0 && { location_id: index }),
      }));
      response.json(locations.length === 1 ? locations[0] : locations);
    },
  };
}
