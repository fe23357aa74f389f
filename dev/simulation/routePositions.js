import { range } from 'es-toolkit/math';
import { createLine, getPositionAtKm } from '../../src/routeTracking/utils/routeLine.js';

const METERS_PER_DEGREE = 111_195;
const RANDOM_MODULUS = 2 ** 31 - 1;

/** The Park–Miller generator. Returns a function whose values lie between 0 and 1, exclusive. */
export function createRandom(seed) {
  let state = seed;
  return function getRandom() {
    state = (state * 48_271) % RANDOM_MODULUS;
    return state / RANDOM_MODULUS;
  };
}

export function offsetPosition({ lat, lon }, { northMeters = 0, eastMeters = 0 }) {
  return {
    lat: lat + northMeters / METERS_PER_DEGREE,
    lon: lon + eastMeters / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}

/** Adds normally distributed GPS error, with `noiseMeters` as its standard deviation per axis. */
export function addNoise(positions, { noiseMeters, seed = 1 }) {
  const getRandom = createRandom(seed);
  return positions.map((position) => {
    const radiusMeters = noiseMeters * Math.sqrt(-2 * Math.log(getRandom()));
    const angle = 2 * Math.PI * getRandom();
    return {
      ...offsetPosition(position, {
        northMeters: radiusMeters * Math.sin(angle),
        eastMeters: radiusMeters * Math.cos(angle),
      }),
      accuracyMeters: Math.max(5, 2 * noiseMeters),
    };
  });
}

/** Returns a `{ lat, lon }` at least every `stepMeters` from `fromKm` to `toKm`, inclusive. */
export function sampleLine(line, { fromKm, toKm, stepMeters }) {
  const stepCount = Math.max(1, Math.ceil((Math.abs(toKm - fromKm) * 1000) / stepMeters));
  return range(stepCount + 1).map((index) =>
    getPositionAtKm(line, fromKm + ((toKm - fromKm) * index) / stepCount),
  );
}

/** Returns the positions along a whole trail or cruise. The last repeats, to confirm the finish. */
export function createRoutePositions(record, { isReversed, stepMeters, noiseMeters, seed }) {
  const line = createLine(record.geometry);
  const forwardLeg = sampleLine(line, { fromKm: 0, toKm: line.lengthKm, stepMeters });
  const reverseLeg = [...forwardLeg].reverse();
  const firstLeg = isReversed ? reverseLeg : forwardLeg;
  const hasReturnLeg = record.is_round_trip && !line.isLoop && !isReversed;
  const positions = hasReturnLeg ? [...firstLeg, ...reverseLeg] : firstLeg;
  return addNoise([...positions, positions.at(-1), positions.at(-1)], { noiseMeters, seed });
}
