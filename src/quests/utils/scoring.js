import { sumBy } from 'es-toolkit/math/sumBy';

const MAX_TRY_COUNT = 2;

/** The answers to an arrive task. A choice is answered by its index, a number task by its value. */
export const ARRIVAL_ANSWERS = { byLocation: 'location', manual: 'manual' };

export function calculateTimeBonus({ estimatedMinutes, elapsedSeconds }) {
  return Math.floor(Math.max(0, estimatedMinutes * 60 - elapsedSeconds) / 60);
}

/** Returns the points for a second try or a manual arrival. */
export function calculateHalfPoints(stop) {
  return Math.floor(stop.points / 2);
}

/** Sums the `points` of stops, or of answers. */
export function sumPoints(items) {
  return sumBy(items, (item) => item.points);
}

/** Returns the answer that earns a stop's full points, as it is stored. */
export function getCorrectAnswer(stop) {
  const answersByTaskType = {
    arrive: ARRIVAL_ANSWERS.byLocation,
    choice: stop.correct_index,
    number: stop.correct_number,
  };
  return String(answersByTaskType[stop.task_type]);
}

/** Returns the stop's answer row after try number `tries`. `answer` is a string. */
export function scoreAnswer(stop, answer, tries) {
  const isManualArrival = stop.task_type === 'arrive' && answer === ARRIVAL_ANSWERS.manual;
  const isCorrect = isManualArrival || answer === getCorrectAnswer(stop);
  const availablePoints = isManualArrival || tries > 1 ? calculateHalfPoints(stop) : stop.points;
  return {
    stop_id: stop.id,
    answer,
    correct: isCorrect,
    points: isCorrect ? availablePoints : 0,
    tries,
  };
}

/** A final answer ends its stop; any other leaves one more try. */
export function isFinalAnswer({ correct, tries }) {
  return correct || tries >= MAX_TRY_COUNT;
}
