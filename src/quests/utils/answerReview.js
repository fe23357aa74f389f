import { ARRIVAL_ANSWERS } from './scoring.js';

/** Returns 'correct', 'secondTry', 'missed', 'arrived' or 'arrivedManually' for a final answer. */
export function getOutcome(stop, { answer, correct, tries }) {
  if (stop.task_type === 'arrive') {
    return answer === ARRIVAL_ANSWERS.manual ? 'arrivedManually' : 'arrived';
  }
  if (!correct) {
    return 'missed';
  }
  return tries === 1 ? 'correct' : 'secondTry';
}

/** Returns the right answer as players read it, or null for an arrive task. */
export function formatCorrectAnswer(stop, localize) {
  if (stop.task_type === 'choice') {
    return localize(stop, 'options')[stop.correct_index];
  }
  return stop.task_type === 'number' ? String(stop.correct_number) : null;
}
