import { sortBy } from 'es-toolkit/array/sortBy';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { alignKm } from './routeLine.js';

/** Returns how far ahead `cue` is along the line; the result is negative once it is passed. */
function measureAheadKm({ line }, { km, direction }, cue) {
  return (alignKm(line, cue.km, km) - km) * direction;
}

function isDue(route, progress, fix, cue) {
  const { arrivalKm, leadKm, reversalKm, staleKm } = route.thresholds;
  // Until the direction is known, only a cue within `arrivalKm` is due.
  const isDirectionKnown = progress.maxKm - progress.minKm > reversalKm;
  const aheadKm = measureAheadKm(route, progress, cue);
  if (aheadKm < -arrivalKm || aheadKm > (isDirectionKnown ? leadKm : arrivalKm)) {
    return false;
  }
  return !route.isSchematic || calculateDistanceMeters(fix, cue.position) <= staleKm * 1000;
}

/** Returns whether `id` names a cue of the route that is near enough to be worth hearing now. */
export function isCueNear(route, progress, id) {
  const cue = findCue(route, id);
  return Boolean(cue) && Math.abs(measureAheadKm(route, progress, cue)) <= route.thresholds.staleKm;
}

/**
 * Returns the ids that wait to be played after `fix`: those of `queuedIds` that are still
 * near, then those that have come due, in travel order. No id of `startedIds` is queued again.
 */
export function updateQueue(route, progress, fix, { queuedIds, startedIds }) {
  const waitingIds = queuedIds.filter((id) => isCueNear(route, progress, id));
  const dueCues = sortInTravelOrder(
    route,
    progress,
    route.cues.filter(
      (cue) =>
        !startedIds.includes(cue.id) &&
        !queuedIds.includes(cue.id) &&
        isDue(route, progress, fix, cue),
    ),
  );
  return [...waitingIds, ...dueCues.map((cue) => cue.id)];
}

// The sort is stable, so the reversal also orders cues that share a km.
function sortInTravelOrder(route, progress, cues) {
  const directedCues = progress.direction > 0 ? cues : [...cues].reverse();
  return sortBy(directedCues, [(cue) => measureAheadKm(route, progress, cue)]);
}

export function findCue(route, id) {
  return route.cues.find((cue) => cue.id === id);
}

/** Returns the cues on the travelled interval that never started and do not wait to. */
export function listMissedCues(route, progress, { queuedIds, startedIds }) {
  const { minKm, maxKm, direction } = progress;
  const middleKm = (minKm + maxKm) / 2;
  const radiusKm = (maxKm - minKm) / 2 + route.thresholds.arrivalKm;
  const getOffsetKm = (cue) => alignKm(route.line, cue.km, middleKm) - middleKm;
  const missedCues = route.cues.filter(
    (cue) =>
      !startedIds.includes(cue.id) &&
      !queuedIds.includes(cue.id) &&
      Math.abs(getOffsetKm(cue)) <= radiusKm,
  );
  return sortBy(missedCues, [(cue) => getOffsetKm(cue) * direction]);
}
