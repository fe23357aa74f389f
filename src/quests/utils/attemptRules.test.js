import {
  applyAnswer,
  createAttempt,
  recordElapsedTime,
  transitionAttempt,
} from './attemptRules.js';

const QUEST = {
  id: 'quest',
  est_minutes: 5,
  stops: [
    { id: 'first', task_type: 'choice', points: 10, correct_index: 1 },
    { id: 'last', task_type: 'arrive', points: 20 },
  ],
};
const NEW_ATTEMPT = createAttempt({ id: 'attempt', quest: QUEST, teamId: 'team', time: 0 });

function answerFirstStop(...answers) {
  return answers.reduce(
    (attempt, answer) => applyAnswer(attempt, { stopId: 'first', answer, time: 0 }),
    NEW_ATTEMPT,
  );
}

test.each([
  ['in_progress', 'pause', 'paused'],
  ['in_progress', 'abandon', 'abandoned'],
  ['paused', 'resume', 'in_progress'],
  ['paused', 'abandon', 'abandoned'],
  ['paused', 'finish', 'paused'],
  ['finished', 'abandon', 'finished'],
  ['abandoned', 'resume', 'abandoned'],
])('in state %s, %s gives %s', (state, event, expectedState) => {
  expect(transitionAttempt({ ...NEW_ATTEMPT, state }, event).state).toBe(expectedState);
});

test('a right answer scores and moves to the next stop', () => {
  expect(answerFirstStop('1')).toMatchObject({ current_stop: 1, score: 10, correct: 1 });
});

test('a wrong first try stays at the stop', () => {
  expect(answerFirstStop('0')).toMatchObject({ current_stop: 0, answers: [{ tries: 1 }] });
});

test('a wrong second try moves on without points', () => {
  expect(answerFirstStop('0', '2')).toMatchObject({ current_stop: 1, score: 0, correct: 0 });
});

test('a repeated right answer scores once', () => {
  expect(answerFirstStop('1', '1')).toEqual(answerFirstStop('1'));
});

test('a repeated wrong answer costs one try', () => {
  expect(answerFirstStop('0', '0')).toEqual(answerFirstStop('0'));
});

test('a paused attempt takes no answer', () => {
  const attempt = transitionAttempt(NEW_ATTEMPT, 'pause');

  expect(applyAnswer(attempt, { stopId: 'first', answer: '1', time: 0 })).toBe(attempt);
});

test('the last answer finishes the attempt and adds the time bonus', () => {
  const attempt = recordElapsedTime(answerFirstStop('1'), 90);

  expect(applyAnswer(attempt, { stopId: 'last', answer: 'location', time: 7 })).toMatchObject({
    state: 'finished',
    score: 10 + 20 + 3,
    finished_at: 7,
  });
});

test('the elapsed time does not fall', () => {
  expect(recordElapsedTime(recordElapsedTime(NEW_ATTEMPT, 90), 60).elapsed_s).toBe(90);
});

test('the elapsed time of a paused attempt does not grow', () => {
  expect(recordElapsedTime(transitionAttempt(NEW_ATTEMPT, 'pause'), 60).elapsed_s).toBe(0);
});
