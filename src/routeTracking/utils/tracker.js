import { clamp } from 'es-toolkit/math/clamp';
import { median } from 'es-toolkit/math/median';
import { matchPosition } from './matchPosition.js';

const MAX_FIX_INTERVAL_MS = 30_000;
const MAX_TRAVEL_GAP_MS = 6 * 60 * 60 * 1000;
const SAMPLE_COUNT = 3;
const OFF_TRAIL_KM = 0.05;
const ON_TRAIL_KM = 0.025;

/**
 * `progress` is null until a fix is near the route. It then has:
 * - `km`: the position along the line, and `originKm`: the first such position;
 * - `direction`: 1 or -1, which on an out-and-back route is also the leg;
 * - `farthestKm`: the farthest `km` in `direction`, which jitter never moves back;
 * - `minKm`, `maxKm`: the interval travelled;
 * - `timestamp`: the time of the last fix near the route;
 * - `isFinished`.
 *
 * `trailStatus` is 'unknown' until the user has been on a land trail's line, then 'on' or 'off'.
 */
export function createTracker(progress = null) {
  return { progress, samples: [], isFar: false, trailStatus: 'unknown' };
}

/** Returns `{ doneKm, leftKm }` along the line, for both legs of an out-and-back route. */
export function measureProgress({ line, isOutAndBack }, progress) {
  const { farthestKm, originKm, direction, isFinished } = progress ?? createProgress(0);
  const totalKm = line.lengthKm * (isOutAndBack ? 2 : 1);
  const openLineDoneKm = direction > 0 ? farthestKm : totalKm - farthestKm;
  const measuredKm = line.isLoop ? Math.abs(farthestKm - originKm) : openLineDoneKm;
  const doneKm = isFinished ? totalKm : clamp(measuredKm, 0, totalKm);
  return { doneKm, leftKm: totalKm - doneKm };
}

function createProgress(km) {
  return {
    km,
    originKm: km,
    farthestKm: km,
    minKm: km,
    maxKm: km,
    direction: 1,
    isFinished: false,
  };
}

function hasDeparted({ thresholds }, { minKm, maxKm }) {
  return maxKm - minKm > 2 * thresholds.endZoneKm;
}

/** Returns the `direction` and `farthestKm` that follow from the new `progress.km`. */
function findDirection(route, progress, accuracyKm) {
  const { line, thresholds } = route;
  const { km, farthestKm, direction } = progress;
  // Movement within an end zone does not count as a departure.
  const isInEndZone = Math.min(km, line.lengthKm - km) < thresholds.endZoneKm;
  if (!line.isLoop && isInEndZone && !hasDeparted(route, progress)) {
    return { direction: km < line.lengthKm / 2 ? 1 : -1, farthestKm: km };
  }
  const retreatKm = (farthestKm - km) * direction;
  if (retreatKm > thresholds.reversalKm + accuracyKm) {
    return { direction: -direction, farthestKm: km };
  }
  return { direction, farthestKm: retreatKm < 0 ? km : farthestKm };
}

function isAtFinish(route, progress, offsetKm) {
  const { arrivalKm, staleKm } = route.thresholds;
  const { leftKm } = measureProgress(route, progress);
  return hasDeparted(route, progress) && leftKm <= arrivalKm && offsetKm <= staleKm;
}

function advanceProgress(route, previous, km, { offsetKm, accuracyKm, timestamp }) {
  const moved = {
    ...previous,
    km,
    timestamp,
    minKm: Math.min(previous.minKm, km),
    maxKm: Math.max(previous.maxKm, km),
  };
  const progress = { ...moved, ...findDirection(route, moved, accuracyKm) };
  return { ...progress, isFinished: isAtFinish(route, progress, offsetKm) };
}

// An offset counts only by what exceeds the accuracy of its fix.
function findTrailStatus(previousStatus, samples) {
  const offsetsKm = samples.map(({ offsetKm, accuracyKm }) => offsetKm - accuracyKm);
  const isConfirmed = samples.length === SAMPLE_COUNT;
  if (previousStatus === 'on') {
    return isConfirmed && Math.min(...offsetsKm) > OFF_TRAIL_KM ? 'off' : 'on';
  }
  const latestOffsetsKm = previousStatus === 'off' ? offsetsKm : offsetsKm.slice(-1);
  return Math.max(...latestOffsetsKm) <= ON_TRAIL_KM ? 'on' : previousStatus;
}

function collectSamples(route, { progress, samples }, fix) {
  const intervalMs = Math.abs(fix.timestamp - samples.at(-1)?.timestamp);
  const isContinuous = intervalMs <= MAX_FIX_INTERVAL_MS;
  const sample = {
    ...matchPosition(route, fix, progress, isContinuous),
    accuracyKm: fix.accuracyMeters / 1000,
    timestamp: fix.timestamp,
  };
  // Without progress, samples at the seam of a loop can be a lap apart.
  return isContinuous && progress ? [...samples, sample].slice(-SAMPLE_COUNT) : [sample];
}

// The median of three ignores one spike. With fewer samples, the first one stands.
function estimateKm(samples) {
  return samples.length === SAMPLE_COUNT ? median(samples.map(({ km }) => km)) : samples[0].km;
}

/**
 * Tells whether the user came to `km` by another way during a gap, as when tracking began at the
 * far end on the day before. Any other jump is travel along the route with the phone locked.
 */
function isNewTrip(route, progress, km, timestamp) {
  const gapMs = timestamp - progress.timestamp;
  const hasJumped =
    !route.line.isLoop && Math.abs(km - progress.km) > 2 * route.thresholds.endZoneKm;
  // A cruise starts at km 0, so before its departure it can only jump forward.
  const isBackAtStart = route.isCruise && km < progress.km && !hasDeparted(route, progress);
  return hasJumped && gapMs > (isBackAtStart ? MAX_FIX_INTERVAL_MS : MAX_TRAVEL_GAP_MS);
}

/** Returns the tracker's state after `fix`, a `{ lat, lon, accuracyMeters, timestamp }`. */
export function updateTracker(route, tracker, fix) {
  if (tracker.progress?.isFinished) {
    return tracker;
  }
  const samples = collectSamples(route, tracker, fix);
  const limitKm = tracker.progress ? route.thresholds.corridorKm : route.thresholds.joinKm;
  const nearSamples = samples.filter(({ offsetKm }) => offsetKm <= limitKm);
  const isFar = nearSamples.length === 0;
  const trailStatus = route.hasOffTrailAlert
    ? findTrailStatus(tracker.trailStatus, samples)
    : tracker.trailStatus;
  if (isFar) {
    return { progress: tracker.progress, samples, isFar, trailStatus };
  }
  const km = estimateKm(nearSamples);
  const isContinued = tracker.progress && !isNewTrip(route, tracker.progress, km, fix.timestamp);
  const previous = isContinued ? tracker.progress : createProgress(km);
  const progress = advanceProgress(route, previous, km, nearSamples.at(-1));
  return { progress, samples, isFar, trailStatus };
}
