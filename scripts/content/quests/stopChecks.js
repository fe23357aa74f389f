import { calculateDistanceMeters } from '../../../src/shared/utils/geo.js';
import { findNumberAnswerIssues } from './numberAnswer.js';

// Allows a stop on a boat's course for a place on the shore of a wide lake.
const MAX_POI_DISTANCE_METERS = 3000;

function hasOwnPosition(stop) {
  return stop.lat !== undefined || stop.lon !== undefined;
}

function findPositionIssues(stop, poi) {
  if (!hasOwnPosition(stop)) return [];
  const missingField = ['lat', 'lon'].find((fieldName) => stop[fieldName] === undefined);
  if (missingField) {
    return [{ fieldPath: [missingField], message: 'Give both lat and lon, or neither.' }];
  }
  const distanceMeters = Math.round(calculateDistanceMeters(stop, poi));
  if (distanceMeters <= MAX_POI_DISTANCE_METERS) return [];
  const message =
    `The position is ${distanceMeters} m from the place "${poi.id}". ` +
    `The maximum is ${MAX_POI_DISTANCE_METERS} m.`;
  return [{ fieldPath: ['lat'], message }];
}

function findArrivalIssues(stop, poi) {
  if (stop.is_approximate || poi.is_approximate) {
    const message =
      'An arrive task needs an exact position, but this stop or its place is approximate.';
    return [{ fieldPath: ['task_type'], message }];
  }
  const accuracyMeters = hasOwnPosition(stop) ? stop.accuracy_m : poi.accuracy_m;
  if (accuracyMeters === undefined) {
    const message = 'An arrive task with its own lat and lon needs their accuracy in metres.';
    return [{ fieldPath: ['accuracy_m'], message }];
  }
  const minRadiusMeters = accuracyMeters + stop.place_radius_m;
  if (stop.radius_m >= minRadiusMeters) return [];
  const message =
    `The radius of ${stop.radius_m} m is too small. Write at least ${minRadiusMeters}: ` +
    `accuracy_m (${accuracyMeters}) plus place_radius_m (${stop.place_radius_m}).`;
  return [{ fieldPath: ['radius_m'], message }];
}

function findDuplicateOptionIssues(stop, fieldName) {
  const foldedOptions = stop[fieldName].map((option) => option.toLowerCase());
  return stop[fieldName].flatMap((option, index) =>
    foldedOptions.indexOf(foldedOptions[index]) < index
      ? [{ fieldPath: [fieldName, index], message: `Duplicate option "${option}".` }]
      : [],
  );
}

function findChoiceIssues(stop) {
  const optionCount = stop.options_pl.length;
  const issues = ['options_pl', 'options_en'].flatMap((fieldName) =>
    findDuplicateOptionIssues(stop, fieldName),
  );
  if (stop.options_en.length !== optionCount) {
    const message = `The list has ${stop.options_en.length} options, but options_pl has ${optionCount}.`;
    issues.push({ fieldPath: ['options_en'], message });
  }
  if (stop.correct_index >= optionCount) {
    const message = `Options are counted from 0, so write a number from 0 to ${optionCount - 1}.`;
    issues.push({ fieldPath: ['correct_index'], message });
  }
  return issues;
}

const CHECKS_BY_TASK_TYPE = {
  arrive: findArrivalIssues,
  choice: findChoiceIssues,
  number: findNumberAnswerIssues,
};

/** Returns `{ fieldPath, message }` issues of a source stop; `fieldPath` is relative to the stop. */
export function findStopIssues(stop, poi) {
  return [...findPositionIssues(stop, poi), ...CHECKS_BY_TASK_TYPE[stop.task_type](stop, poi)];
}
