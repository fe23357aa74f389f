import { selectTrails } from './trailList.js';

const TRAILS = [
  { type: 'water', length_km: 28 },
  { type: 'land', length_km: 81.4 },
  { type: 'land', length_km: 2.7 },
];

test.each([
  ['asc', [2.7, 28, 81.4]],
  ['desc', [81.4, 28, 2.7]],
])('the direction %s orders the lengths as %j', (direction, expected) => {
  const trails = selectTrails(TRAILS, { type: 'all', direction });

  expect(trails.map((trail) => trail.length_km)).toEqual(expected);
});
