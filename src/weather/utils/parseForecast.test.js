import { parseForecast } from './parseForecast.js';

function createBody({ current, daily, ...fields } = {}) {
  return {
    utc_offset_seconds: 7200,
    current: {
      time: '2026-06-26T12:30',
      interval: 900,
      temperature_2m: 21.4,
      weather_code: 2,
      wind_speed_10m: 14.2,
      wind_direction_10m: 270,
      ...current,
    },
    daily: {
      time: ['2026-06-26', '2026-06-27'],
      temperature_2m_max: [23.1, 26],
      temperature_2m_min: [13.4, 0],
      precipitation_probability_max: [10, 0],
      wind_speed_10m_max: [18.5, 9],
      wind_direction_10m_dominant: [360, 225],
      weather_code: [3, 0],
      sunrise: ['2026-06-26T04:12', '2026-06-27T04:13'],
      sunset: ['2026-06-26T21:14', '2026-06-27T21:14'],
      ...daily,
    },
    ...fields,
  };
}

test('reads the current conditions, and converts their time with the offset', () => {
  expect(parseForecast(createBody()).current).toEqual({
    time: Date.parse('2026-06-26T10:30Z'),
    temperature: 21.4,
    weatherCode: 2,
    windSpeed: 14.2,
    windDirection: 270,
  });
});

test('turns the parallel arrays into days', () => {
  expect(parseForecast(createBody()).days[1]).toEqual({
    date: '2026-06-27',
    weatherCode: 0,
    maxTemperature: 26,
    minTemperature: 0,
    precipitationProbability: 0,
    windSpeed: 9,
    windDirection: 225,
    sunrise: Date.parse('2026-06-27T02:13Z'),
    sunset: Date.parse('2026-06-27T19:14Z'),
  });
});

test('keeps a null value as null', () => {
  const body = createBody({ daily: { temperature_2m_max: [null, 26], sunset: [null, null] } });

  expect(parseForecast(body).days[0]).toMatchObject({ maxTemperature: null, sunset: null });
});

test('accepts a body without the daily code, sunrise and sunset', () => {
  const body = createBody();
  ['weather_code', 'sunrise', 'sunset'].forEach((name) => delete body.daily[name]);

  expect(parseForecast(body).days[0]).toMatchObject({ weatherCode: null, sunrise: null });
});

test.each([
  ['null', null],
  ['an error object', { error: true, reason: 'The service is overloaded' }],
  ['a body without sections', { utc_offset_seconds: 0, timezone: 'GMT' }],
  ['a missing offset', createBody({ utc_offset_seconds: undefined })],
  ['a temperature as text', createBody({ current: { temperature_2m: '21' } })],
  ['a malformed date', createBody({ daily: { time: ['26.06.2026', '27.06.2026'] } })],
  ['arrays of different lengths', createBody({ daily: { wind_speed_10m_max: [18.5] } })],
  [
    'a body whose temperatures are all null',
    createBody({
      current: { temperature_2m: null },
      daily: { temperature_2m_max: [null, null], temperature_2m_min: [null, null] },
    }),
  ],
])('rejects %s', (_description, body) => {
  expect(() => parseForecast(body)).toThrow();
});
