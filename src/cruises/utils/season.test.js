import { isInUsualSeason } from './season.js';

const SUMMER_CRUISE = { season_from: '2024-04-27', season_to: '2024-09-30' };

test.each([
  ['2027-04-26', false],
  ['2027-04-27', true],
  ['2027-09-30', true],
  ['2027-10-01', false],
])('whether %s is in a season of 27 April to 30 September is %s', (isoDate, expected) => {
  expect(isInUsualSeason(SUMMER_CRUISE, isoDate)).toBe(expected);
});

test('a season may run over the new year', () => {
  const winterCruise = { season_from: '2024-12-01', season_to: '2025-01-31' };

  expect(isInUsualSeason(winterCruise, '2027-01-10')).toBe(true);
});
