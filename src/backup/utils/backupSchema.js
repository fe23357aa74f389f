import { uniqBy } from 'es-toolkit/array/uniqBy';
import * as v from 'valibot';
import { questSchema } from '../../content/contentSchema.js';
import { normalizeNoteText } from '../../favourites/utils/noteText.js';
import { isFinalAnswer } from '../../quests/utils/scoring.js';
import {
  findTeamNameError,
  MAX_PLAYER_COUNT,
  MIN_PLAYER_COUNT,
  normalizeTeamName,
} from '../../quests/utils/teamRules.js';

const MAX_TIME = Date.UTC(9999, 0);

const text = v.pipe(v.string(), v.nonEmpty());
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const time = v.pipe(count, v.maxValue(MAX_TIME));
const poiFields = { object_id: text, title_pl: text, title_en: text };

function checkUnique(fieldName, normalize = String) {
  return v.check(
    (items) => uniqBy(items, (item) => normalize(item[fieldName])).length === items.length,
    `Two records have the same ${fieldName}.`,
  );
}

const favouriteSchema = v.object({ ...poiFields, created_at: time });

// The text has no maximum, because a merged note may be longer than the editor allows.
const noteSchema = v.object({
  id: text,
  ...poiFields,
  text: v.pipe(v.string(), v.transform(normalizeNoteText), v.nonEmpty()),
  updated_at: time,
});

const teamSchema = v.object({
  id: text,
  name: v.pipe(
    v.string(),
    v.check((name) => findTeamNameError(name, []) === null, 'The name is empty or too long.'),
  ),
  players: v.pipe(count, v.minValue(MIN_PLAYER_COUNT), v.maxValue(MAX_PLAYER_COUNT)),
  created_at: time,
});

const answerSchema = v.object({
  stop_id: text,
  answer: text,
  correct: v.boolean(),
  points: count,
  tries: v.picklist([1, 2]),
});

const attemptSchema = v.object({
  id: text,
  team_id: text,
  quest_index: count,
  state: v.picklist(['in_progress', 'paused', 'finished', 'abandoned']),
  current_stop: count,
  score: count,
  correct: count,
  started_at: time,
  elapsed_s: count,
  finished_at: v.nullable(time),
  answers: v.pipe(v.array(answerSchema), checkUnique('stop_id')),
});

/** Each passed stop has a final answer, and the current stop at most a wrong first try. */
function hasConsistentAnswers({ answers, current_stop: currentStop }, { stops }) {
  return (
    [currentStop, currentStop + 1].includes(answers.length) &&
    answers.every((answer, index) => answer.stop_id === stops[index]?.id) &&
    answers.every((answer, index) => isFinalAnswer(answer) === index < currentStop)
  );
}

function hasConsistentState(attempt, { stops }) {
  return attempt.state === 'finished'
    ? attempt.current_stop === stops.length && attempt.finished_at !== null
    : attempt.current_stop < stops.length && attempt.finished_at === null;
}

function hasConsistentAttempts({ teams, quests, attempts }) {
  const teamIds = new Set(teams.map((team) => team.id));
  return attempts.every((attempt) => {
    const quest = quests[attempt.quest_index];
    return (
      quest !== undefined &&
      teamIds.has(attempt.team_id) &&
      hasConsistentState(attempt, quest) &&
      hasConsistentAnswers(attempt, quest)
    );
  });
}

/** The fields of a backup file other than `format` and `version`. */
export const backupSchema = v.pipe(
  v.object({
    created_at: time,
    favourites: v.pipe(v.array(favouriteSchema), checkUnique('object_id')),
    notes: v.pipe(v.array(noteSchema), checkUnique('id'), checkUnique('object_id')),
    teams: v.pipe(v.array(teamSchema), checkUnique('id'), checkUnique('name', normalizeTeamName)),
    quests: v.array(questSchema),
    attempts: v.pipe(v.array(attemptSchema), checkUnique('id')),
  }),
  v.check(hasConsistentAttempts, 'An attempt does not agree with its team, quest or answers.'),
);
