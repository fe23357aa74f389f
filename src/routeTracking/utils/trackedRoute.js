import { sortBy } from 'es-toolkit/array/sortBy';
import { indexById } from '../../shared/utils/indexBy.js';
import { createLine, getPositionAtKm } from './routeLine.js';
import { getThresholds } from './thresholds.js';

/** Some cruises have no published course. */
export function hasGeometry(record) {
  return record.geometry.length >= 2;
}

function createWaypoints(record, pois) {
  const poisById = indexById(pois);
  return record.waypoints.map(({ object_id: id, km }, index) => ({
    id,
    km,
    number: index + 1,
    poi: poisById.get(id),
  }));
}

// A cue is a narration at a km. Its `record` has the title, and only a waypoint's cue has `poi`.
function createCues(record, waypoints, line) {
  const cues = [
    ...waypoints.map(({ id, km, poi }) => ({ id, km, record: poi, poi, artwork: poi.artwork })),
    ...record.route_narrations.map((narration) => ({
      id: narration.id,
      km: narration.km,
      record: narration,
      artwork: record.artwork,
    })),
  ];
  return sortBy(cues, ['km']).map((cue) => ({ ...cue, position: getPositionAtKm(line, cue.km) }));
}

/** Gives a trail or a cruise one shape. `pois` includes the full records of its waypoints. */
export function createTrackedRoute(record, pois) {
  const line = createLine(record.geometry);
  // Only a trail has a `type`.
  const isCruise = !record.type;
  const activity = isCruise ? 'boat' : record.activity;
  const isSchematic = record.is_schematic;
  const waypoints = createWaypoints(record, pois);
  return {
    record,
    titleField: isCruise ? 'title' : 'name',
    activity,
    line,
    isSchematic,
    isCruise,
    isOutAndBack: Boolean(record.is_round_trip) && !line.isLoop,
    hasOffTrailAlert: record.type === 'land' && !isSchematic,
    thresholds: getThresholds({ activity, isSchematic, lengthKm: line.lengthKm }),
    waypoints,
    cues: createCues(record, waypoints, line),
  };
}
