import { dropOverlappingPoints, placeLabels } from './placement.js';
import { anchorCamera, projectToWorld } from './projection.js';

const TOWN = { name: 'Pasłęk', kind: 'town', lat: 54.06, lon: 19.66 };
const CENTER = { x: 150, y: 150 };
const AREA = { top: 0, left: 0, right: 300, bottom: 300 };

function placeAtCenter(labels, obstacles = []) {
  const camera = anchorCamera(projectToWorld(TOWN), CENTER, 8);
  return placeLabels({ labels, camera, area: AREA, obstacles });
}

test('the earlier of two overlapping points stays', () => {
  const points = [0, 10, 40].map((x) => ({ x, y: 0, size: 26 }));
  expect(dropOverlappingPoints(points).map(({ x }) => x)).toEqual([0, 40]);
});

test('a label moves aside for a pin', () => {
  const [label] = placeAtCenter([TOWN], [{ ...CENTER, size: 30 }]);
  expect(label.x).toBeGreaterThan(CENTER.x + 30);
});

test('a label with no free side is dropped', () => {
  expect(placeAtCenter([TOWN], [{ ...CENTER, size: 200 }])).toEqual([]);
});

test('a village is not named when the whole region shows', () => {
  expect(placeAtCenter([{ ...TOWN, kind: 'village' }])).toEqual([]);
});
