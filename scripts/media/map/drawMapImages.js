import { escape } from 'es-toolkit/string';
import { LABEL_STYLES, MAP_COLORS, MARKER_COLORS } from '../../../src/shared/map/mapStyle.js';
import { getIconGlyph } from '../../iconFont.js';

const ICON_SIZE = 16;
const LINE_HEIGHT = 20;
const LABEL_FONT_WEIGHTS = { city: 600, town: 600, lake: 500, village: 400 };

/** Returns an SVG, measured in points, with `text` centred horizontally. */
function drawText(text, { width, height, baseline, attributes }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <text x="${width / 2}" y="${baseline}" text-anchor="middle" ${attributes}>${escape(text)}</text>
  </svg>`;
}

export function drawIcon(icon) {
  return drawText(getIconGlyph(icon), {
    width: ICON_SIZE,
    height: ICON_SIZE,
    baseline: ICON_SIZE * 0.875,
    attributes: `font-family="Ionicons" font-size="${ICON_SIZE}" fill="${MARKER_COLORS.foreground}"`,
  });
}

export function drawDigit(digit) {
  return drawText(String(digit), {
    width: 12,
    height: LINE_HEIGHT,
    baseline: 15.5,
    attributes: `font-family="Inter" font-weight="700" font-size="15" fill="${MARKER_COLORS.foreground}"`,
  });
}

/** Draws the name of a town or lake, with a halo in the colour of the land. */
export function drawLabel({ name, kind }) {
  const { fontSize } = LABEL_STYLES[kind];
  const { label, lakeLabel, land } = MAP_COLORS.light;
  const appearance =
    kind === 'lake' ? `fill="${lakeLabel}" font-style="italic"` : `fill="${label}"`;
  return drawText(name, {
    width: Math.ceil((name.length + 2) * fontSize * 0.6),
    height: LINE_HEIGHT,
    baseline: 14,
    attributes: `font-family="Inter" font-weight="${LABEL_FONT_WEIGHTS[kind]}" font-size="${fontSize}"
      ${appearance} stroke="${land}" stroke-width="2.5" stroke-linejoin="round" paint-order="stroke"`,
  });
}
