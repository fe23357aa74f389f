import { calculateLevelChange, countLevelSteps, getLevelAtKilometer } from './levelProfile.js';

const PROFILE = [
  { km: 0, level_m: 30 },
  { km: 2, level_m: 30 },
  { km: 3, level_m: 10 },
  { km: 5, level_m: 10 },
  { km: 6, level_m: 0 },
];

test.each([
  [-1, 30],
  [1, 30],
  [2.5, 20],
  [6, 0],
  [7, 0],
])('the level at km %d is %d m', (km, expectedLevel) => {
  expect(getLevelAtKilometer(PROFILE, km)).toBe(expectedLevel);
});

test('a descent is a negative level change', () => {
  expect(calculateLevelChange(PROFILE)).toBe(-30);
});

test('level stretches are not steps', () => {
  expect(countLevelSteps(PROFILE)).toBe(2);
});
