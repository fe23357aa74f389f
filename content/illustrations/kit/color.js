/** Combines two '#rrggbb' colours channel by channel. */
function combineColors(first, second, combineChannels) {
  const [firstRgb, secondRgb] = [parseInt(first.slice(1), 16), parseInt(second.slice(1), 16)];
  const combineAt = (shift) =>
    Math.round(combineChannels((firstRgb >> shift) & 255, (secondRgb >> shift) & 255)) << shift;
  return `#${(combineAt(16) | combineAt(8) | combineAt(0)).toString(16).padStart(6, '0')}`;
}

export const mixColors = (from, to, ratio) =>
  combineColors(from, to, (start, end) => start + (end - start) * ratio);

const multiplyColors = (first, second) => combineColors(first, second, (a, b) => (a * b) / 255);

/** Returns `color` under the scene's light. `lightness` runs from -1 (shade) to 1 (full sun). */
export function applyLight({ palette }, color, lightness = 0) {
  const base = multiplyColors(color, palette.ambient);
  if (lightness >= 0) return mixColors(base, palette.sunlight, Math.min(lightness, 1) * 0.24);
  return mixColors(base, multiplyColors(base, palette.shade), Math.min(-lightness, 1));
}

export const COLORS = {
  brick: '#c2533a',
  darkBrick: '#a3422f',
  tile: '#d9622f',
  darkTile: '#93392f',
  slate: '#4a5a70',
  copper: '#56a391',
  plaster: '#f7ecd6',
  stone: '#b5ada0',
  concrete: '#cfc9bb',
  timber: '#70482f',
  plank: '#c2925c',
  thatch: '#c9a35a',
  sand: '#ecd7a4',
  steel: '#2b3547',
  white: '#ffffff',
  blue: '#1a66cf',
  red: '#e0403a',
  yellow: '#f7bd35',
};
