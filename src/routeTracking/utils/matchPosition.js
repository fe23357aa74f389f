import { minBy } from 'es-toolkit/array/minBy';
import { alignKm, findSegmentsNear, projectOnSegment } from './routeLine.js';

const SLICE_RADIUS_KM = 0.4;
const FORWARD_WEIGHT = 0.3;
const BACKWARD_WEIGHT = 0.6;
const MAX_JUMP_COST_KM = 0.08;

/**
 * Where a line touches itself, the branch that continues the progress wins. The cost approaches
 * `MAX_JUMP_COST_KM`, so a branch that is nearer by more than that wins at any distance.
 */
function calculateJumpCostKm(km, { farthestKm, direction }) {
  const aheadKm = (km - farthestKm) * direction;
  const weightedKm = Math.abs(aheadKm) * (aheadKm >= 0 ? FORWARD_WEIGHT : BACKWARD_WEIGHT);
  return (MAX_JUMP_COST_KM * weightedKm) / (weightedKm + MAX_JUMP_COST_KM);
}

function matchSegments(line, segments, position, progress) {
  // On a loop, a jump counts as forward up to three quarters of a lap.
  const referenceKm = progress.farthestKm + (progress.direction * line.lengthKm) / 4;
  const matches = segments.map((segment) => {
    const { km, offsetKm } = projectOnSegment(segment, position);
    return { km: alignKm(line, km, referenceKm), offsetKm };
  });
  return minBy(matches, ({ km, offsetKm }) => offsetKm + calculateJumpCostKm(km, progress));
}

/**
 * Returns the `{ km, offsetKm }` of `position` on the route. With `isContinuous`, the previous fix
 * was recent, and the whole line is searched only if the slice around it does not match.
 */
export function matchPosition({ line, isSchematic, thresholds }, position, progress, isContinuous) {
  if (!progress) {
    const matches = line.segments.map((segment) => projectOnSegment(segment, position));
    return minBy(matches, (match) => match.offsetKm);
  }
  if (isContinuous && !isSchematic) {
    const slice = findSegmentsNear(line, progress.km, SLICE_RADIUS_KM);
    const match = matchSegments(line, slice, position, progress);
    if (match.offsetKm <= thresholds.rescanKm) {
      return match;
    }
  }
  return matchSegments(line, line.segments, position, progress);
}
