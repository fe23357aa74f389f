import { orderBy } from 'es-toolkit/array/orderBy';

export const ACTIVITY_ICONS = { boat: 'boat', kayak: 'water', bike: 'bicycle', walk: 'walk' };

/** `type` is 'all', 'water' or 'land'. `direction` orders by length: 'asc' or 'desc'. */
export function selectTrails(trails, { type, direction }) {
  const matchingTrails = trails.filter((trail) => type === 'all' || trail.type === type);
  return orderBy(matchingTrails, ['length_km'], [direction]);
}
