import { sumBy } from 'es-toolkit/math';

const MIN_STOP_COUNT = 5;
const MAX_STOP_COUNT = 8;
const TASK_TYPES = ['choice', 'number', 'arrive'];
// The time bonus is at most one point per estimated minute.
const MIN_POINTS_PER_ESTIMATED_MINUTE = 2;

function findStopCountIssues({ stops }) {
  if (stops.length >= MIN_STOP_COUNT && stops.length <= MAX_STOP_COUNT) return [];
  const message = `A quest has ${MIN_STOP_COUNT} to ${MAX_STOP_COUNT} stops, not ${stops.length}.`;
  return [{ fieldPath: ['stops'], message }];
}

function findTaskTypeIssues({ stops }) {
  return TASK_TYPES.filter((taskType) => !stops.some((stop) => stop.task_type === taskType)).map(
    (taskType) => ({
      fieldPath: ['stops'],
      message: `A quest uses every task type. Add a stop with task_type: ${taskType}.`,
    }),
  );
}

function findPointsIssues({ stops, est_minutes: estimatedMinutes }) {
  const totalPoints = sumBy(stops, (stop) => stop.points);
  const minPoints = estimatedMinutes * MIN_POINTS_PER_ESTIMATED_MINUTE;
  if (totalPoints >= minPoints) return [];
  const message =
    `The tasks give ${totalPoints} points, but ${estimatedMinutes} minutes need at least ` +
    `${minPoints}, so that answers outweigh the time bonus. Add points or lower est_minutes.`;
  return [{ fieldPath: ['est_minutes'], message }];
}

function findTrailOrderIssues({ stops }, trail) {
  const issues = [];
  let previousTrailIndex = 0;
  for (const [stopIndex, { object_id: poiId }] of stops.entries()) {
    const fieldPath = ['stops', stopIndex, 'object_id'];
    const trailIndex = trail.object_ids.indexOf(poiId);
    if (trailIndex === -1) {
      issues.push({
        fieldPath,
        message: `The place "${poiId}" is not on the trail "${trail.id}".`,
      });
      continue;
    }
    if (trailIndex < previousTrailIndex) {
      const message =
        `Stops follow the trail's order, and on "${trail.id}" the place "${poiId}" ` +
        `comes before "${trail.object_ids[previousTrailIndex]}".`;
      issues.push({ fieldPath, message });
    }
    previousTrailIndex = trailIndex;
  }
  return issues;
}

/**
 * Returns `{ fieldPath, message }` issues that involve more than one stop of a source quest.
 * `trail` is undefined when its own file is invalid, and then the order is not checked.
 */
export function findQuestIssues(quest, trail) {
  return [
    ...findStopCountIssues(quest),
    ...findTaskTypeIssues(quest),
    ...findPointsIssues(quest),
    ...(trail ? findTrailOrderIssues(quest, trail) : []),
  ];
}
