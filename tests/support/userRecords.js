import { insertFavourite } from '../../src/favourites/services/favouriteRepository.js';
import { upsertNote } from '../../src/favourites/services/noteRepository.js';
import { insertAttempt, saveLatestAnswer } from '../../src/quests/services/attemptRepository.js';
import { insertTeam } from '../../src/quests/services/teamRepository.js';
import {
  applyAnswer,
  createAttempt,
  transitionAttempt,
} from '../../src/quests/utils/attemptRules.js';
import { getCorrectAnswer } from '../../src/quests/utils/scoring.js';
import { saveForecasts } from '../../src/weather/services/forecastRepository.js';
import { readShippedContent, BUCZYNIEC_QUEST } from './shippedContent.js';

export const RECORD_TIME = Date.parse('2027-06-24T10:00:00Z');

const { pois } = readShippedContent();

function getPoiFields(poiId) {
  const { title_pl, title_en } = pois.find(({ id }) => id === poiId);
  return { object_id: poiId, title_pl, title_en };
}

export function buildFavourite(poiId = 'buczyniec-plane') {
  return { ...getPoiFields(poiId), created_at: RECORD_TIME };
}

export function buildNote(text, poiId = 'buczyniec-plane') {
  return { id: `note-${poiId}`, ...getPoiFields(poiId), text, updated_at: RECORD_TIME };
}

export function buildTeam(id, name) {
  return { id, name, players: 4, created_at: RECORD_TIME };
}

function playTry(attempt, isCorrect) {
  const stop = attempt.quest.stops[attempt.current_stop];
  const tryCount = attempt.answers[attempt.current_stop]?.tries ?? 0;
  const wrongAnswersByTaskType = {
    arrive: 'manual',
    choice: String((stop.correct_index + tryCount + 1) % stop.options_en?.length),
    number: String(stop.correct_number + tryCount + 1),
  };
  const answer = isCorrect ? getCorrectAnswer(stop) : wrongAnswersByTaskType[stop.task_type];
  return applyAnswer(attempt, { stopId: stop.id, answer, time: RECORD_TIME });
}

/**
 * Plays by the app's own rules. `tries` says for each try whether it is correct; `lastEvent` then
 * applies to an attempt that has not finished.
 */
export function buildAttempt(id, options = {}) {
  const { teamId = 'blue', quest = BUCZYNIEC_QUEST, tries = [], lastEvent = 'pause' } = options;
  const startedAttempt = createAttempt({ id, quest, teamId, time: RECORD_TIME });
  const playedAttempt = tries.reduce(
    (attempt, isCorrect) => (attempt.state === 'finished' ? attempt : playTry(attempt, isCorrect)),
    { ...startedAttempt, elapsed_s: 45 * tries.length },
  );
  return transitionAttempt(playedAttempt, lastEvent);
}

export function buildFinishedAttempt(id, options) {
  const quest = options?.quest ?? BUCZYNIEC_QUEST;
  return buildAttempt(id, { tries: quest.stops.map(() => true), ...options });
}

export function buildRecords(collections) {
  return { favourites: [], notes: [], teams: [], attempts: [], ...collections };
}

/** One favourite, one note, and the team "Blue" with a finished and a paused attempt. */
export function buildSampleRecords() {
  return {
    favourites: [buildFavourite()],
    notes: [buildNote('Visit at 10')],
    teams: [buildTeam('blue', 'Blue')],
    attempts: [buildFinishedAttempt('finished'), buildAttempt('paused', { tries: [true] })],
  };
}

/** Stores records through the repositories that the screens use, and not through a restore. */
export async function storeRecords(database, { favourites, notes, teams, attempts }) {
  await Promise.all([
    ...favourites.map((favourite) => insertFavourite(database, favourite)),
    ...notes.map((note) => upsertNote(database, note)),
    ...teams.map((team) => insertTeam(database, team)),
  ]);
  for (const attempt of attempts) {
    await insertAttempt(database, attempt);
    for (const answer of attempt.answers) {
      await saveLatestAnswer(database, { ...attempt, answers: [answer] });
    }
  }
}

/** Stores a one-day forecast of 21 °C for Ostróda, on the day of `createFakeClock`. */
export function storeForecast(database, time) {
  const conditions = { weatherCode: 2, windSpeed: 14, windDirection: 270 };
  const day = {
    ...conditions,
    date: '2027-06-25',
    maxTemperature: 23,
    minTemperature: 13,
    precipitationProbability: 10,
    sunrise: null,
    sunset: null,
  };
  const current = { ...conditions, time, temperature: 21 };
  return saveForecasts(database, [
    { municipalityId: 'ostroda', fetchedAt: time, current, days: [day] },
  ]);
}

/** Resolves with the rows of every table, by table name, in the order of the first two columns. */
export async function dumpTables(database) {
  const tables = await database.query(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const rowsByTable = {};
  for (const { name } of tables) {
    const rows = await database.query(`SELECT * FROM ${name}`);
    const getKey = (row) => Object.values(row).slice(0, 2).join();
    rowsByTable[name] = rows.sort((first, second) => getKey(first).localeCompare(getKey(second)));
  }
  return rowsByTable;
}

/** Like `dumpTables`, without the table that holds no user record. */
export async function dumpUserTables(database) {
  const { last_clearing, ...rowsByTable } = await dumpTables(database);
  return rowsByTable;
}
