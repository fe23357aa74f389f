import { offsetPosition, sampleLine } from '../../../dev/simulation/routePositions.js';
import { getShippedRoute } from '../../../tests/support/routeFixtures.js';
import { createTrackerSimulation } from '../../../tests/support/trackerSimulation.js';
import {
  findNextPlane,
  listUpcomingWaypoints,
  measureDistanceMeters,
  summarizeProgress,
} from './routeProgress.js';

const cruise = getShippedRoute('elblag-buczyniec-cruise');

function getKm(route, id) {
  return route.waypoints.find((waypoint) => waypoint.id === id).km;
}

function travelBetween(route, fromKm, toKm) {
  const positions = sampleLine(route.line, { fromKm, toKm, stepMeters: 20 });
  return createTrackerSimulation(route).travel([...positions, positions.at(-1)]).tracker.progress;
}

test('the next plane is measured along the route, past the pois before it', () => {
  expect(findNextPlane(cruise, travelBetween(cruise, 0, 1))).toMatchObject({
    id: 'caluny-plane',
    planeNumber: 1,
    planeCount: 5,
    remainingKm: expect.closeTo(getKm(cruise, 'caluny-plane') - 1, 1),
  });
});

test('planes are numbered in travel order', () => {
  const plane = findNextPlane(cruise, travelBetween(cruise, 27, 26));

  expect(plane).toMatchObject({ id: 'katy-plane', planeNumber: 2 });
});

test('a plane stays current until the boat has left its track', () => {
  const progress = travelBetween(cruise, 18, getKm(cruise, 'caluny-plane') + 0.1);

  expect(findNextPlane(cruise, progress)).toMatchObject({ id: 'caluny-plane', isReached: true });
});

test('before the turning point, the next poi may be on the return leg', () => {
  const route = getShippedRoute('three-planes-cruise');
  const { lengthKm } = route.line;

  const [waypoint] = listUpcomingWaypoints(route, travelBetween(route, 4, lengthKm));

  expect(waypoint.id).toBe('olesnica-plane');
  expect(waypoint.remainingKm).toBeCloseTo(lengthKm - waypoint.km, 1);
});

test('on a loop, the pois that were passed do not come up again', () => {
  const route = getShippedRoute('elblag-old-town-walk');

  const upcoming = listUpcomingWaypoints(route, travelBetween(route, 0, 0.5));

  expect(upcoming.map(({ id }) => id)).toEqual(
    route.waypoints.filter(({ km }) => km > 0.5).map(({ id }) => id),
  );
});

test('a schematic trail measures a poi in a straight line', () => {
  const route = getShippedRoute('canal-cycle-trail');
  const waypoint = { ...route.waypoints[2], remainingKm: 9 };
  const fix = offsetPosition(waypoint.poi, { northMeters: 2000 });

  expect(measureDistanceMeters(route, waypoint, fix)).toBeCloseTo(2000, -1);
});

test('done and left on a schematic trail add up to its published length', () => {
  const route = getShippedRoute('canal-cycle-trail');

  const { doneKm, leftKm } = summarizeProgress(route, travelBetween(route, 10, 11));

  expect(doneKm + leftKm).toBeCloseTo(route.record.length_km);
});
