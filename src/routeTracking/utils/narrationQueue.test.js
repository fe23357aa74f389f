import {
  addNoise,
  createRoutePositions,
  sampleLine,
} from '../../../dev/simulation/routePositions.js';
import {
  createFixtureRoute,
  createPosition,
  getShippedRoute,
} from '../../../tests/support/routeFixtures.js';
import { readShippedContent } from '../../../tests/support/shippedContent.js';
import { createTrackerSimulation } from '../../../tests/support/trackerSimulation.js';
import { findCue, listMissedCues } from './narrationQueue.js';
import { summarizeProgress } from './routeProgress.js';
import { hasGeometry } from './trackedRoute.js';

const { trails, cruises } = readShippedContent();
const SHIPPED_TRIPS = [...trails, ...cruises].filter(hasGeometry).flatMap(({ id }) => [
  { id, isReversed: false },
  { id, isReversed: true },
]);

/** A straight 4 km route with a narration at each of `kms`, whose id is that km. */
function createRoute(kms, fields) {
  const vertices = [0, 4000].map((eastMeters) => [eastMeters, 0]);
  const narrations = kms.map((km) => ({ id: String(km), km }));
  return createFixtureRoute(vertices, {
    type: 'water',
    activity: 'boat',
    route_narrations: narrations,
    ...fields,
  });
}

function createLeg({ line }, fromKm, toKm) {
  return sampleLine(line, { fromKm, toKm, stepMeters: 2.5 });
}

function listMissedIds(route, simulation) {
  return listMissedCues(route, simulation.tracker.progress, simulation).map((cue) => cue.id);
}

function listExpectedKms({ cues, line }, isReversed) {
  const kms = cues.map((cue) => cue.km);
  if (!isReversed) {
    return kms;
  }
  const startKms = line.isLoop ? kms.filter((km) => km === 0) : [];
  return [...startKms, ...kms.slice(startKms.length).reverse()];
}

test.each(SHIPPED_TRIPS)(
  'a noisy traversal over $id (reversed: $isReversed) starts each narration once, in order, and finishes',
  ({ id, isReversed }) => {
    const route = getShippedRoute(id);
    const stepMeters = route.line.lengthKm < 5 ? 1.3 : 20;
    const options = { isReversed, stepMeters, noiseMeters: 8, seed: 2027 };

    const simulation = createTrackerSimulation(route).travel(
      createRoutePositions(route.record, options),
    );

    const startedKms = simulation.startedIds.map((cueId) => findCue(route, cueId).km);
    expect(startedKms).toEqual(listExpectedKms(route, isReversed));
    expect(new Set(simulation.startedIds).size).toBe(route.cues.length);
    expect(summarizeProgress(route, simulation.tracker.progress).fraction).toBe(1);
  },
);

test.each([false, true])(
  'at 8 km/h, narrations of 75 s all play between Elbląg and Buczyniec (reversed: %s)',
  (isReversed) => {
    const route = getShippedRoute('elblag-buczyniec');
    const options = { isReversed, stepMeters: 2.2, noiseMeters: 8 };

    const simulation = createTrackerSimulation(route, { narrationSeconds: 75 });
    simulation.travel(createRoutePositions(route.record, options));

    expect(simulation.startedIds).toHaveLength(route.cues.length);
  },
);

test('a narration starts before the boat reaches its poi', () => {
  const route = createRoute([2]);

  expect(createTrackerSimulation(route).travel(createLeg(route, 0, 1.7)).startedIds).toEqual(['2']);
});

test('a moored boat hears only what is at the pier', () => {
  const route = createRoute([0, 0.3]);

  expect(createTrackerSimulation(route).travel(createLeg(route, 0, 0.02)).startedIds).toEqual([
    '0',
  ]);
});

test('jitter at the edge of the approach never repeats a narration', () => {
  const route = createRoute([2]);
  const waiting = addNoise(Array(600).fill(createPosition(1650)), { noiseMeters: 15 });

  const simulation = createTrackerSimulation(route).travel([
    ...createLeg(route, 0, 1.65),
    ...waiting,
  ]);

  expect(simulation.startedIds).toEqual(['2']);
});

test('narrations passed during a gap are offered, not played', () => {
  const route = createRoute([1, 2, 3.8]);
  const simulation = createTrackerSimulation(route).travel(createLeg(route, 0, 0.3));

  simulation.skipMinutes(20).travel(createLeg(route, 3, 3.1));

  expect(simulation.startedIds).toEqual([]);
  expect(listMissedIds(route, simulation)).toEqual(['1', '2']);
});

test('narrations before the point of joining are not offered', () => {
  const route = createRoute([1]);

  expect(
    listMissedIds(route, createTrackerSimulation(route).travel(createLeg(route, 2, 3))),
  ).toEqual([]);
});

test('a queued narration that falls far behind is offered, not played', () => {
  const route = createRoute([1, 1.01, 1.02]);

  const simulation = createTrackerSimulation(route, { narrationSeconds: 300 }).travel(
    createLeg(route, 0, 3),
  );

  expect(simulation.startedIds).toEqual(['1', '1.01']);
  expect(listMissedIds(route, simulation)).toEqual(['1.02']);
});

test('a narration missed on the way out plays on the way back', () => {
  const route = createRoute([2], { is_round_trip: true });
  const simulation = createTrackerSimulation(route).travel(createLeg(route, 0, 1));

  simulation.skipMinutes(30).travel(createLeg(route, 4, 2));

  expect(simulation.startedIds).toEqual(['2']);
});

test('on a schematic trail, a narration waits while the road is far from its poi', () => {
  const route = createRoute([2], { type: 'land', activity: 'walk', is_schematic: true });
  const simulation = createTrackerSimulation(route).travel([createPosition(2000, 500)]);
  expect(simulation.startedIds).toEqual([]);

  simulation.travel([createPosition(2000, 100)]);

  expect(simulation.startedIds).toEqual(['2']);
});
