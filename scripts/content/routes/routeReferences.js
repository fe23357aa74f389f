import { measureLengthKm, projectPosition, sliceLine } from './lineMeasures.js';

const MAX_LINE_END_OFFSET_KM = 1;
const MIN_LENGTH_KM = 0.05;

/** Returns the place or position that `stop` names; undefined for a place whose file is invalid. */
export function resolveStop(stop, pois) {
  if (typeof stop === 'string') return pois.find((poi) => poi.id === stop);
  if (!stop.object_id) return stop;
  const poi = resolveStop(stop.object_id, pois);
  return poi && { ...poi, lat: stop.lat, lon: stop.lon };
}

/** Returns the part of a line that the record's `line` field selects; undefined after an issue. */
export function selectLine({ data, addIssue }, { geometry, pois }) {
  const feature = geometry.lines?.find(({ properties }) => properties.id === data.line.id);
  if (!feature) return undefined;
  const line = feature.geometry.coordinates;
  const measureEnd = (fieldName, defaultKm) => {
    if (data.line[fieldName] === undefined) return defaultKm;
    const position = resolveStop(data.line[fieldName], pois);
    if (!position) return undefined;
    const { km, offsetKm } = projectPosition(line, position);
    if (offsetKm <= MAX_LINE_END_OFFSET_KM) return km;
    const limitText = `the maximum is ${MAX_LINE_END_OFFSET_KM} km`;
    addIssue(['line', fieldName], `This is ${offsetKm.toFixed(1)} km from the line; ${limitText}.`);
    return undefined;
  };
  const startKm = measureEnd('from', 0);
  const endKm = measureEnd('to', measureLengthKm(line));
  if (startKm === undefined || endKm === undefined) return undefined;
  if (Math.abs(endKm - startKm) >= MIN_LENGTH_KM) return sliceLine(line, startKm, endKm);
  addIssue(['line'], 'The route has no length: "from" and "to" are at the same point of the line.');
  return undefined;
}
