import { findWarnings } from './warnings.js';

const TIME = Date.parse('2026-06-26T08:00Z');

function createForecast(municipalityId, ...days) {
  return {
    municipalityId,
    days: days.map((day, index) => ({
      date: `2026-06-${26 + index}`,
      weatherCode: 1,
      windSpeed: 10,
      ...day,
    })),
  };
}

test('a thunderstorm names only the municipalities that have it', () => {
  const forecasts = [createForecast('elblag', {}), createForecast('paslek', { weatherCode: 96 })];

  expect(findWarnings(forecasts, TIME)).toMatchObject([
    { relativeDay: 'today', hazard: 'thunderstorm', municipalityIds: ['paslek'] },
  ]);
});

test('strong wind reports the highest speed along the route', () => {
  const forecasts = [
    createForecast('elblag', {}, { windSpeed: 52 }),
    createForecast('paslek', {}, { windSpeed: 40 }),
  ];

  expect(findWarnings(forecasts, TIME)).toMatchObject([
    { relativeDay: 'tomorrow', hazard: 'strongWind', maxWindSpeed: 52 },
  ]);
});

test('a hazard after tomorrow gives no warning', () => {
  expect(findWarnings([createForecast('elblag', {}, {}, { weatherCode: 95 })], TIME)).toEqual([]);
});

test('null values give no warning', () => {
  const forecast = createForecast('elblag', { weatherCode: null, windSpeed: null });

  expect(findWarnings([forecast], TIME)).toEqual([]);
});
