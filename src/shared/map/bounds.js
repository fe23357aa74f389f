// About 300 m, so that a single position still gives a map with surroundings.
const MIN_SPAN_DEGREES = 0.003;

function calculateRange(values) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** Returns `{ south, north, west, east }` around a non-empty list of `{ lat, lon }`. */
export function calculateBounds(positions) {
  const [south, north] = calculateRange(positions.map(({ lat }) => lat));
  const [west, east] = calculateRange(positions.map(({ lon }) => lon));
  return { south, north, west, east };
}

/** Converts a `[[lat, lon], …]` geometry to a list of `{ lat, lon }`. */
export function convertToPositions(geometry) {
  return geometry.map(([lat, lon]) => ({ lat, lon }));
}

/** Returns all four sides of a partial `padding`, each increased by `margin`. */
export function expandPadding(padding, margin = 0) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  return { top: top + margin, right: right + margin, bottom: bottom + margin, left: left + margin };
}
