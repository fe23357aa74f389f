import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const CODE_POINTS = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');

export const ICON_NAMES = Object.keys(CODE_POINTS);

/** Returns the character that draws the icon `name` in the Ionicons font. */
export function getIconGlyph(name) {
  return String.fromCodePoint(CODE_POINTS[name]);
}
