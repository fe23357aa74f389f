import { addNoise, sampleLine } from '../../../dev/simulation/routePositions.js';
import { createFixtureRoute, createPosition } from '../../../tests/support/routeFixtures.js';
import { createTrackerSimulation } from '../../../tests/support/trackerSimulation.js';
import { measureProgress } from './tracker.js';

// prettier-ignore
const VERTICES = {
  straight: [[0, 0], [1000, 0], [2000, 0], [3000, 0], [4000, 0]],
  square: [[0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 0]],
  spur: [[0, 0], [1000, 0], [1000, 300], [1000, 0], [2000, 0]],
  crossing: [[0, 0], [1000, 0], [1000, 200], [800, 200], [800, -1000]],
  hairpin: [[0, 0], [2000, 0], [2000, 150], [0, 150]],
};
const BOAT = { type: 'water', activity: 'boat' };

const walk = createFixtureRoute(VERTICES.straight);
const cruise = createFixtureRoute(VERTICES.straight, BOAT);
const roundTrip = createFixtureRoute(VERTICES.straight, { ...BOAT, is_round_trip: true });
const loop = createFixtureRoute(VERTICES.square);

function createLeg(route, fromKm, toKm) {
  return addNoise(sampleLine(route.line, { fromKm, toKm, stepMeters: 5 }), { noiseMeters: 4 });
}

function travelLegs(route, ...kms) {
  const positions = kms.slice(1).flatMap((toKm, index) => createLeg(route, kms[index], toKm));
  return createTrackerSimulation(route).travel(positions);
}

function expectProgress(route, simulation, { doneKm, leftKm }) {
  expect(measureProgress(route, simulation.tracker.progress)).toEqual({
    doneKm: expect.closeTo(doneKm, 1),
    leftKm: expect.closeTo(leftKm, 1),
  });
}

function listTrailStatuses(route, offsetsMeters, accuracyMeters = 8) {
  const positions = offsetsMeters.map((offset) => ({
    ...createPosition(500, offset),
    accuracyMeters,
  }));
  const { history } = createTrackerSimulation(route).travel(positions);
  return history.map((tracker) => tracker.trailStatus);
}

describe('direction', () => {
  test('a session that starts at the far end is reversed from its first fix', () => {
    const simulation = createTrackerSimulation(walk).travel([createPosition(4000)]);

    expectProgress(walk, simulation, { doneKm: 0, leftKm: 4 });
  });

  test.each([
    [2, 3],
    [2, 1],
  ])('travel from km %d to km %d has 1 km left', (fromKm, toKm) => {
    expectProgress(walk, travelLegs(walk, fromKm, toKm), { doneKm: 3, leftKm: 1 });
  });

  test('20 minutes of jitter at a lock neither turn nor advance the progress', () => {
    const waiting = addNoise(Array(1200).fill(createPosition(2000)), { noiseMeters: 12 });
    const simulation = travelLegs(cruise, 0, 2).travel(waiting);

    expect(simulation.history.every(({ progress }) => progress.direction === 1)).toBe(true);
    expectProgress(cruise, simulation, { doneKm: 2, leftKm: 2 });
  });

  test('one spike along the line does not move the progress', () => {
    const simulation = travelLegs(walk, 0, 1).travel(
      [1300, 1000, 1000].map((x) => createPosition(x)),
    );

    expectProgress(walk, simulation, { doneKm: 1, leftKm: 3 });
  });

  test('walking back to the pier before departure does not finish the session', () => {
    expectProgress(roundTrip, travelLegs(roundTrip, 0.4, 0), { doneKm: 0, leftKm: 8 });
  });
});

describe('out and back', () => {
  test('the turning point is half way', () => {
    expectProgress(roundTrip, travelLegs(roundTrip, 0, 4), { doneKm: 4, leftKm: 4 });
  });

  test('the return leg adds to the distance done', () => {
    expectProgress(roundTrip, travelLegs(roundTrip, 0, 4, 1), { doneKm: 7, leftKm: 1 });
  });

  test('a turn during a gap in fixes is found once the boat moves', () => {
    const simulation = travelLegs(roundTrip, 0, 2).skipMinutes(30);

    simulation.travel(createLeg(roundTrip, 3, 2.5));

    expectProgress(roundTrip, simulation, { doneKm: 5.5, leftKm: 2.5 });
  });
});

describe('loop', () => {
  test.each([
    [2.5, 5.5],
    [0.5, -2.5],
  ])('progress from km %d to km %d counts across the seam', (fromKm, toKm) => {
    expectProgress(loop, travelLegs(loop, fromKm, toKm), { doneKm: 3, leftKm: 1 });
  });

  test('a loop joined in the middle finishes where it was joined', () => {
    expect(travelLegs(loop, 2.5, 6.5).tracker.progress.isFinished).toBe(true);
  });

  test('jitter at the seam does not finish the loop', () => {
    const waiting = addNoise(Array(600).fill(createPosition(0)), { noiseMeters: 8 });

    expectProgress(loop, createTrackerSimulation(loop).travel(waiting), { doneKm: 0, leftKm: 4 });
  });

  test('a gap of more than half a lap counts as forward travel', () => {
    const simulation = travelLegs(loop, 0, 0.3).skipMinutes(40);

    expectProgress(loop, simulation.travel(createLeg(loop, 2.8, 3)), { doneKm: 3, leftKm: 1 });
  });
});

describe('matching', () => {
  test.each(['spur', 'crossing'])('a line with a %s is tracked without a jump', (shape) => {
    const route = createFixtureRoute(VERTICES[shape]);
    const { history } = travelLegs(route, 0, route.line.lengthKm);

    const errorsKm = history.map(({ progress }, index) => Math.abs(progress.km - index * 0.005));

    expect(Math.max(...errorsKm)).toBeLessThan(0.06);
  });

  test('after a gap, the first fix finds the other branch of a hairpin', () => {
    const route = createFixtureRoute(VERTICES.hairpin, BOAT);
    const simulation = travelLegs(route, 0, 1).skipMinutes(20);

    simulation.travel([createPosition(1000, 150)]);

    expect(simulation.tracker.progress.km).toBeCloseTo(3.15, 1);
  });

  test('a boat 300 m beside a lake line is tracked to the finish', () => {
    const positions = Array.from({ length: 401 }, (_, index) => createPosition(index * 10, 300));
    const simulation = createTrackerSimulation(cruise).travel(positions);

    expect(simulation.history.some((tracker) => tracker.isFar)).toBe(false);
    expect(simulation.tracker.progress.isFinished).toBe(true);
  });

  test('the road of a schematic trail may lie 500 m from its line', () => {
    const route = createFixtureRoute(VERTICES.straight, { is_schematic: true });
    const simulation = createTrackerSimulation(route).travel([createPosition(1000, 500)]);

    expectProgress(route, simulation, { doneKm: 1, leftKm: 3 });
  });

  test('a fix far from the route starts no progress', () => {
    const { tracker } = createTrackerSimulation(cruise).travel([createPosition(0, 5000)]);

    expect(tracker).toMatchObject({ isFar: true, progress: null });
  });

  test('one far spike does not leave the route', () => {
    const simulation = travelLegs(cruise, 0, 1).travel([createPosition(3000, 5000)]);

    expect(simulation.tracker.isFar).toBe(false);
    expectProgress(cruise, simulation, { doneKm: 1, leftKm: 3 });
  });
});

describe('off-trail status', () => {
  test('offsets of 10, 70 and 12 m raise nothing, and the third fix at 120 m does', () => {
    const statuses = listTrailStatuses(walk, [10, 70, 12, 120, 120, 120]);

    expect(statuses).toEqual(['on', 'on', 'on', 'on', 'on', 'off']);
  });

  test('it ends only after three fixes on the line', () => {
    const statuses = listTrailStatuses(walk, [0, 120, 120, 120, 45, 10, 10, 10]);

    expect(statuses.slice(3)).toEqual(['off', 'off', 'off', 'off', 'on']);
  });

  test('someone who has not reached the trail has not left it', () => {
    expect(listTrailStatuses(walk, [200, 200, 200, 200])).not.toContain('off');
  });

  test('an offset that poor accuracy explains is no departure', () => {
    expect(listTrailStatuses(walk, [0, 120, 120, 120], 90)).not.toContain('off');
  });

  test.each([
    ['a water trail', cruise],
    ['a schematic trail', createFixtureRoute(VERTICES.straight, { is_schematic: true })],
  ])('%s has none', (_, route) => {
    expect(listTrailStatuses(route, [0, 120, 120, 120])).not.toContain('off');
  });
});
