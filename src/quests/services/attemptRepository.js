/** Every query of teams and attempts lies under this key of `useUserQuery`. */
export const QUESTS_KEY = ['quests'];
export const OPEN_ATTEMPTS_KEY = [...QUESTS_KEY, 'openAttempts'];

// Lists leave out the snapshot, which is about 13 kB a row.
const SUMMARY_COLUMNS = `
  attempt.id, quest_id, team_id, team.name AS team_name, state, current_stop, score, correct,
  started_at, elapsed_s, finished_at, title_pl, title_en, stop_count`;

const ATTEMPTS_WITH_TEAMS = 'quest_attempts AS attempt JOIN teams AS team ON team.id = team_id';

/** Lists the attempts that can be resumed, newest first. */
export function listOpenAttempts(database) {
  return database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM ${ATTEMPTS_WITH_TEAMS}
     WHERE state IN ('in_progress', 'paused') ORDER BY started_at DESC, attempt.rowid DESC`,
  );
}

/** Lists a quest's finished attempts in leaderboard order. Equal results share a `rank`. */
export function listRankedAttempts(database, questId) {
  return database.query(
    `SELECT ${SUMMARY_COLUMNS}, rank() OVER (ORDER BY score DESC, elapsed_s) AS rank
     FROM ${ATTEMPTS_WITH_TEAMS} WHERE state = 'finished' AND quest_id = ?
     ORDER BY rank, finished_at`,
    [questId],
  );
}

/** Lists `{ quest_id, title_pl, title_en, score }` for each quest that a team has finished. */
export function listBestScores(database) {
  return database.query(
    `SELECT quest_id, title_pl, title_en, max(score) AS score
     FROM quest_attempts WHERE state = 'finished' GROUP BY quest_id`,
  );
}

/** Resolves with the attempt, its `quest` snapshot and its `answers`, or with null. */
export async function findAttempt(database, attemptId) {
  const [row] = await database.query(
    `SELECT ${SUMMARY_COLUMNS}, arrived_stop_id, quest_snapshot, (
       SELECT json_group_object(stop_id, json_object(
         'stop_id', stop_id, 'answer', answer, 'correct', correct, 'points', points, 'tries', tries
       )) FROM stop_answers WHERE attempt_id = attempt.id
     ) AS answers
     FROM ${ATTEMPTS_WITH_TEAMS} WHERE attempt.id = ?`,
    [attemptId],
  );
  if (!row) {
    return null;
  }
  const { quest_snapshot: snapshotJson, answers: answersJson, ...attempt } = row;
  const quest = JSON.parse(snapshotJson);
  const answersByStopId = new Map(Object.entries(JSON.parse(answersJson)));
  const answers = quest.stops
    .map((stop) => answersByStopId.get(stop.id))
    .filter(Boolean)
    .map((answer) => ({ ...answer, correct: answer.correct === 1 }));
  return { ...attempt, quest, answers };
}

/** Stores an attempt with its snapshot, but not its answers. */
export function insertAttempt(database, attempt) {
  const { quest } = attempt;
  return database.execute(
    `INSERT INTO quest_attempts (
       id, quest_id, team_id, state, current_stop, score, correct, started_at, elapsed_s,
       finished_at, title_pl, title_en, stop_count, quest_snapshot
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      attempt.id,
      attempt.quest_id,
      attempt.team_id,
      attempt.state,
      attempt.current_stop,
      attempt.score,
      attempt.correct,
      attempt.started_at,
      attempt.elapsed_s,
      attempt.finished_at,
      quest.title_pl,
      quest.title_en,
      quest.stops.length,
      JSON.stringify(quest),
    ],
  );
}

export function updateAttempt(database, attempt) {
  return database.execute(
    `UPDATE quest_attempts
     SET state = ?, current_stop = ?, score = ?, correct = ?, elapsed_s = ?, finished_at = ?,
       arrived_stop_id = ?
     WHERE id = ?`,
    [
      attempt.state,
      attempt.current_stop,
      attempt.score,
      attempt.correct,
      attempt.elapsed_s,
      attempt.finished_at,
      attempt.arrived_stop_id ?? null,
      attempt.id,
    ],
  );
}

/** Stores the attempt's latest answer and the progress that follows from it, or neither. */
export function saveLatestAnswer(database, attempt) {
  const { stop_id, answer, correct, points, tries } = attempt.answers.at(-1);
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      `INSERT OR REPLACE INTO stop_answers (attempt_id, stop_id, answer, correct, points, tries)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [attempt.id, stop_id, answer, Number(correct), points, tries],
    );
    await updateAttempt(transaction, attempt);
  });
}

export function pauseRunningAttempts(database) {
  return database.execute(`UPDATE quest_attempts SET state = 'paused' WHERE state = 'in_progress'`);
}

export function deleteAttempt(database, attemptId) {
  return database.execute('DELETE FROM quest_attempts WHERE id = ?', [attemptId]);
}
