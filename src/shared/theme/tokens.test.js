import { getFillColor, getHueTextColor, HUES, THEMES } from './tokens.js';

const MIN_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_ON_SURFACE_PAIRS = [
  ...['background', 'card', 'raised'].flatMap((surface) =>
    ['text', 'muted', 'accentText', 'success', 'warning', 'danger'].map((text) => [text, surface]),
  ),
  ['accentText', 'accentSurface'],
  ['success', 'successSurface'],
  ['warning', 'warningSurface'],
  ['danger', 'dangerSurface'],
  ['onFill', 'accent'],
  ['onFill', 'dangerFill'],
  ['onFill', 'successFill'],
];

describe.each(Object.values(THEMES))('the $name theme', (theme) => {
  test('every text colour is readable on its surfaces', () => {
    const failingPairs = TEXT_ON_SURFACE_PAIRS.filter(
      ([text, surface]) =>
        calculateContrast(theme.colors[text], theme.colors[surface]) < MIN_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  test('every hue is readable as text', () => {
    const failingHues = HUES.filter(
      (hue) =>
        calculateContrast(getHueTextColor(hue, theme), theme.colors.background) < MIN_CONTRAST,
    );

    expect(failingHues).toEqual([]);
  });
});

test('white is readable on every hue', () => {
  expect(
    HUES.filter((hue) => calculateContrast('#FFFFFF', getFillColor(hue)) < MIN_CONTRAST),
  ).toEqual([]);
});
