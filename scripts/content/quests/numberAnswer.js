import * as v from 'valibot';
import { LANGUAGES } from '../../languages.js';
import { createRecordSchema } from '../sourceFields.js';

const OPERATIONS = {
  add: (first, second) => first + second,
  subtract: (first, second) => first - second,
  multiply: (first, second) => first * second,
  divide: (first, second) => first / second,
};
// A decimal or comma-grouped number is one token, so that "99,5" yields neither 99 nor 5.
const NUMBER_PATTERN = /\d+(?:[.,]\d+)*/g;

export const calculationSchema = createRecordSchema({
  operation: v.picklist(Object.keys(OPERATIONS)),
  operands: v.pipe(v.array(v.pipe(v.number(), v.integer())), v.minLength(2)),
});

/** Lists the numbers that a player can read in `language` before answering. */
function listVisibleNumbers(stop, poi, language) {
  const texts = [
    stop[`story_${language}`],
    stop[`question_${language}`],
    poi[`description_${language}`],
    ...poi.key_figures.map((figure) => figure[`value_${language}`]),
  ];
  return texts.flatMap((text) => text.match(NUMBER_PATTERN) ?? []);
}

function findHiddenNumberIssues(stop, poi, { numbers, fieldPath, advice }) {
  return LANGUAGES.flatMap((language) => {
    const visibleNumbers = listVisibleNumbers(stop, poi, language);
    const searchedFields = `story_${language}, question_${language} or the page of "${poi.id}"`;
    return numbers
      .filter((number) => !visibleNumbers.includes(String(number)))
      .map((number) => ({
        fieldPath,
        message: `The number ${number} is not in ${searchedFields}. ${advice}`,
      }));
  });
}

function findResultIssues({ calculation, correct_number: correctNumber }) {
  const result = calculation.operands.reduce(OPERATIONS[calculation.operation]);
  if (result === correctNumber) return [];
  const message = `The calculation gives ${result}, not ${correctNumber}.`;
  return [{ fieldPath: ['correct_number'], message }];
}

/** Checks that a player can read the answer of a number task, or calculate it from what they read. */
export function findNumberAnswerIssues(stop, poi) {
  if (!stop.calculation) {
    return findHiddenNumberIssues(stop, poi, {
      numbers: [stop.correct_number],
      fieldPath: ['correct_number'],
      advice: 'Write it there in digits, or add a "calculation".',
    });
  }
  return [
    ...findResultIssues(stop),
    ...findHiddenNumberIssues(stop, poi, {
      numbers: stop.calculation.operands,
      fieldPath: ['calculation', 'operands'],
      advice: 'Write it there in digits.',
    }),
  ];
}
