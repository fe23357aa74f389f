import * as v from 'valibot';

const nullableNumber = v.nullable(v.number());
const conditionEntries = {
  weatherCode: nullableNumber,
  windSpeed: nullableNumber,
  windDirection: nullableNumber,
};

const currentSchema = v.object({
  ...conditionEntries,
  time: v.number(),
  temperature: nullableNumber,
});

const daySchema = v.object({
  ...conditionEntries,
  date: v.pipe(v.string(), v.isoDate()),
  maxTemperature: nullableNumber,
  minTemperature: nullableNumber,
  precipitationProbability: nullableNumber,
  sunrise: nullableNumber,
  sunset: nullableNumber,
});

const rowSchema = v.object({
  fetched_at: v.number(),
  current: v.pipe(v.string(), v.parseJson(), currentSchema),
  days: v.pipe(v.string(), v.parseJson(), v.array(daySchema)),
});

/** Resolves with a Map from municipality id to forecast. The next refresh replaces an invalid row. */
export async function readForecasts(database) {
  const forecasts = new Map();
  for (const row of await database.query('SELECT * FROM weather_cache')) {
    const { municipality_id: municipalityId } = row;
    const { success, output } = v.safeParse(rowSchema, row);
    if (success) {
      const { fetched_at: fetchedAt, current, days } = output;
      forecasts.set(municipalityId, { municipalityId, fetchedAt, current, days });
    } else {
      console.warn(`The cached forecast of "${municipalityId}" is invalid; ignoring it.`);
    }
  }
  return forecasts;
}

/** One statement, so that either every forecast is replaced or none. */
export function saveForecasts(database, forecasts) {
  return database.execute(
    `INSERT OR REPLACE INTO weather_cache (municipality_id, fetched_at, "current", days)
     VALUES ${forecasts.map(() => '(?, ?, ?, ?)').join(', ')}`,
    forecasts.flatMap(({ municipalityId, fetchedAt, current, days }) => [
      municipalityId,
      fetchedAt,
      JSON.stringify(current),
      JSON.stringify(days),
    ]),
  );
}
