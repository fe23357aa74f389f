import { calculateTimeBonus, scoreAnswer } from './scoring.js';

const CHOICE_STOP = { id: 'choice', task_type: 'choice', points: 15, correct_index: 0 };
const NUMBER_STOP = { id: 'number', task_type: 'number', points: 15, correct_number: 18 };
const ARRIVE_STOP = { id: 'arrive', task_type: 'arrive', points: 15 };

test.each([
  [0, 30],
  [1, 29],
  [1740, 1],
  [1741, 0],
  [5000, 0],
])('a 30-minute quest finished in %d s earns a bonus of %d', (elapsedSeconds, expectedBonus) => {
  expect(calculateTimeBonus({ estimatedMinutes: 30, elapsedSeconds })).toBe(expectedBonus);
});

test('a right first try earns full points', () => {
  expect(scoreAnswer(CHOICE_STOP, '0', 1)).toMatchObject({ correct: true, points: 15 });
});

test('a right second try earns half, rounded down', () => {
  expect(scoreAnswer(NUMBER_STOP, '18', 2)).toMatchObject({ correct: true, points: 7 });
});

test('a number that is off by one earns nothing', () => {
  expect(scoreAnswer(NUMBER_STOP, '19', 1)).toMatchObject({ correct: false, points: 0 });
});

test('an arrival by location earns full points', () => {
  expect(scoreAnswer(ARRIVE_STOP, 'location', 1)).toMatchObject({ correct: true, points: 15 });
});

test('a manual arrival earns half, rounded down', () => {
  expect(scoreAnswer(ARRIVE_STOP, 'manual', 1)).toMatchObject({ correct: true, points: 7 });
});
