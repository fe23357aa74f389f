import { sortBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { measureLengthKm, projectPosition } from './lineMeasures.js';

const MAX_LIFT_OFFSET_KM = 0.03;

/** Returns the passage of `line` over `lift`, or undefined unless it passes both of its ends. */
function findPassage(line, { geometry, properties }) {
  const [foot, top] = [geometry.coordinates[0], geometry.coordinates.at(-1)].map(([lon, lat]) =>
    projectPosition(line, { lat, lon }),
  );
  if (Math.max(foot.offsetKm, top.offsetKm) > MAX_LIFT_OFFSET_KM) return undefined;
  return foot.km < top.km
    ? { startKm: foot.km, endKm: top.km, changeMeters: properties.rise_m }
    : { startKm: top.km, endKm: foot.km, changeMeters: -properties.rise_m };
}

/**
 * Returns the water level along `line`, in metres above its lowest level: a point at each end of
 * the line and of every lift that it passes. Returns [] when it passes none.
 */
export function createLevelProfile(line, lifts) {
  const passages = lifts.map((lift) => findPassage(line, lift)).filter(Boolean);
  if (passages.length === 0) return [];
  const points = [{ km: 0, level: 0 }];
  for (const { startKm, endKm, changeMeters } of sortBy(passages, ['startKm'])) {
    const { level } = points.at(-1);
    points.push({ km: startKm, level }, { km: endKm, level: level + changeMeters });
  }
  points.push({ km: measureLengthKm(line), level: points.at(-1).level });
  const lowestLevel = Math.min(...points.map(({ level }) => level));
  return points
    .map(({ km, level }) => ({ km: round(km, 2), level_m: round(level - lowestLevel, 2) }))
    .filter((point, index, rounded) => point.km !== rounded[index - 1]?.km);
}
