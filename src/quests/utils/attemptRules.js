import {
  ARRIVAL_ANSWERS,
  calculateTimeBonus,
  isFinalAnswer,
  scoreAnswer,
  sumPoints,
} from './scoring.js';

// An attempt has the fields of its row, `quest` (the snapshot) and `answers` (in the stops' order).
// `current_stop` is an index. A rule that does not apply returns the same attempt object.

const TRANSITIONS = {
  in_progress: { pause: 'paused', abandon: 'abandoned', finish: 'finished' },
  paused: { resume: 'in_progress', abandon: 'abandoned' },
  finished: {},
  abandoned: {},
};

export function createAttempt({ id, quest, teamId, time }) {
  return {
    id,
    quest_id: quest.id,
    team_id: teamId,
    state: 'in_progress',
    current_stop: 0,
    score: 0,
    correct: 0,
    started_at: time,
    elapsed_s: 0,
    finished_at: null,
    quest,
    answers: [],
  };
}

/** `event` is 'pause', 'resume', 'abandon' or 'finish'. */
export function transitionAttempt(attempt, event) {
  const state = TRANSITIONS[attempt.state][event];
  return state ? { ...attempt, state } : attempt;
}

/** The elapsed time grows only in progress, and never falls. */
export function recordElapsedTime(attempt, elapsedSeconds) {
  const isCounted = attempt.state === 'in_progress' && elapsedSeconds > attempt.elapsed_s;
  return isCounted ? { ...attempt, elapsed_s: elapsedSeconds } : attempt;
}

function finishAttempt(attempt, time) {
  const timeBonus = calculateTimeBonus({
    estimatedMinutes: attempt.quest.est_minutes,
    elapsedSeconds: attempt.elapsed_s,
  });
  return {
    ...transitionAttempt(attempt, 'finish'),
    score: attempt.score + timeBonus,
    finished_at: time,
  };
}

/**
 * Scores one try at the current stop. An answer for another stop, or the same wrong answer again,
 * is a repeated tap and changes nothing.
 */
export function applyAnswer(attempt, { stopId, answer, time }) {
  const stop = attempt.quest.stops[attempt.current_stop];
  const firstTry = attempt.answers[attempt.current_stop];
  if (attempt.state !== 'in_progress' || stop.id !== stopId || firstTry?.answer === answer) {
    return attempt;
  }
  // A fix can arrive while the team is asked to confirm a manual arrival.
  const scoredAnswer = attempt.arrived_stop_id === stopId ? ARRIVAL_ANSWERS.byLocation : answer;
  const stopAnswer = scoreAnswer(stop, scoredAnswer, firstTry ? firstTry.tries + 1 : 1);
  const answers = [...attempt.answers.slice(0, attempt.current_stop), stopAnswer];
  const answeredAttempt = {
    ...attempt,
    answers,
    score: sumPoints(answers),
    correct: answers.filter(({ correct }) => correct).length,
    current_stop: attempt.current_stop + (isFinalAnswer(stopAnswer) ? 1 : 0),
  };
  const isLastStopDone = answeredAttempt.current_stop === attempt.quest.stops.length;
  return isLastStopDone ? finishAttempt(answeredAttempt, time) : answeredAttempt;
}
