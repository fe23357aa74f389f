import { insertFavourite } from '../../favourites/services/favouriteRepository.js';
import { upsertNote } from '../../favourites/services/noteRepository.js';
import { deleteAttempt, insertAttempt } from '../../quests/services/attemptRepository.js';
import { insertTeam } from '../../quests/services/teamRepository.js';
import { indexBy } from '../../shared/utils/indexBy.js';
import { planMerge } from '../utils/mergeRules.js';

function selectAnswers(attemptId, quest, answerRowsByKey) {
  return quest.stops
    .map((stop) => answerRowsByKey.get(`${attemptId}/${stop.id}`))
    .filter(Boolean)
    .map(({ attempt_id, ...answer }) => ({ ...answer, correct: answer.correct === 1 }));
}

// A snapshot is about 13 kB, so each distinct one is read once and shared by its attempts.
async function selectAttempts({ query }) {
  const snapshotRows = await query(
    'SELECT DISTINCT quest_snapshot FROM quest_attempts ORDER BY quest_snapshot',
  );
  const attemptRows = await query(
    `SELECT id, quest_id, team_id, state, current_stop, score, correct, started_at, elapsed_s,
       finished_at, dense_rank() OVER (ORDER BY quest_snapshot) - 1 AS quest_index
     FROM quest_attempts ORDER BY rowid`,
  );
  const answerRows = await query('SELECT * FROM stop_answers');

  const quests = snapshotRows.map((row) => JSON.parse(row.quest_snapshot));
  const answerRowsByKey = indexBy(answerRows, (row) => `${row.attempt_id}/${row.stop_id}`);
  return attemptRows.map(({ quest_index: questIndex, ...attempt }) => ({
    ...attempt,
    quest: quests[questIndex],
    answers: selectAnswers(attempt.id, quests[questIndex], answerRowsByKey),
  }));
}

async function selectRecords(transaction) {
  const { query } = transaction;
  return {
    favourites: await query('SELECT * FROM favourites ORDER BY rowid'),
    notes: await query('SELECT * FROM notes ORDER BY rowid'),
    teams: await query('SELECT id, name, players, created_at FROM teams ORDER BY rowid'),
    attempts: await selectAttempts(transaction),
  };
}

function insertAnswers(transaction, attempt) {
  return transaction.execute(
    `INSERT INTO stop_answers (attempt_id, stop_id, answer, correct, points, tries)
     SELECT ?, value ->> 'stop_id', value ->> 'answer', value ->> 'correct', value ->> 'points',
       value ->> 'tries'
     FROM json_each(?)`,
    [attempt.id, JSON.stringify(attempt.answers)],
  );
}

// Attempts are closed and deleted first, because a team may have only one open attempt per quest.
async function writeAttempts(transaction, { added, updated, supersededIds }) {
  for (const id of supersededIds) {
    await transaction.execute(`UPDATE quest_attempts SET state = 'abandoned' WHERE id = ?`, [id]);
  }
  for (const { id } of updated) {
    await deleteAttempt(transaction, id);
  }
  for (const attempt of [...updated, ...added]) {
    const state = supersededIds.includes(attempt.id) ? 'abandoned' : attempt.state;
    await insertAttempt(transaction, { ...attempt, state });
    await insertAnswers(transaction, attempt);
  }
}

async function writePlan(transaction, { favourites, notes, teams, attempts }) {
  for (const favourite of favourites.added) {
    await insertFavourite(transaction, favourite);
  }
  for (const note of [...notes.updated, ...notes.added]) {
    await upsertNote(transaction, note);
  }
  for (const team of teams.added) {
    await insertTeam(transaction, team);
  }
  await writeAttempts(transaction, attempts);
}

/** Resolves with `{ favourites, notes, teams, attempts }` as they are at one moment. */
export function readRecords(database) {
  return database.runTransaction(selectRecords);
}

/** Merges a backup's records in one transaction, and resolves with the plan that it applied. */
export function mergeRecords(database, incomingRecords) {
  return database.runTransaction(async (transaction) => {
    const plan = planMerge(await selectRecords(transaction), incomingRecords);
    await writePlan(transaction, plan);
    return plan;
  });
}
