export const spacing = { xs: 4, sm: 8, gap: 12, page: 16, lg: 24, xl: 32 };

export const radii = { small: 10, control: 14, card: 16, chip: 20, round: 999 };

export const MIN_TOUCH_SIZE = 44;

// From 17 ms Android drops scroll events, including the last, which has the final offset.
export const SCROLL_EVENT_THROTTLE_MS = 16;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
};

export const shadows = { floating: '0 2px 10px rgba(0, 0, 0, 0.22)' };

// `fill` carries a white icon or label; `onDark` and `onLight` are the hue as text.
const PALETTE = {
  orange: { fill: '#C2410C', onDark: '#FB923C', onLight: '#B93C0B' },
  amber: { fill: '#A16207', onDark: '#FBBF24', onLight: '#8F5606' },
  lime: { fill: '#4D7C0F', onDark: '#A3E635', onLight: '#456F0D' },
  green: { fill: '#15803D', onDark: '#4ADE80', onLight: '#137337' },
  teal: { fill: '#0F766E', onDark: '#2DD4BF', onLight: '#0F766E' },
  cyan: { fill: '#0E7490', onDark: '#22D3EE', onLight: '#0E7490' },
  sky: { fill: '#0369A1', onDark: '#38BDF8', onLight: '#0369A1' },
  blue: { fill: '#1A73E8', onDark: '#60A5FA', onLight: '#1663C7' },
  indigo: { fill: '#4F46E5', onDark: '#A5B4FC', onLight: '#4F46E5' },
  violet: { fill: '#7C3AED', onDark: '#C4B5FD', onLight: '#6D28D9' },
  purple: { fill: '#A21CAF', onDark: '#E879F9', onLight: '#A21CAF' },
  rose: { fill: '#BE185D', onDark: '#F472B6', onLight: '#BE185D' },
  slate: { fill: '#475569', onDark: '#A8B5C7', onLight: '#475569' },
};

export const HUES = Object.keys(PALETTE);

/** Returns the fill of a palette hue. A content update may name a hue that this release lacks. */
export function getFillColor(hue) {
  return (PALETTE[hue] ?? PALETTE.slate).fill;
}

/** Returns a palette hue as a text colour that is readable in `theme`. */
export function getHueTextColor(hue, theme) {
  const { onDark, onLight } = PALETTE[hue] ?? PALETTE.slate;
  return theme.isDark ? onDark : onLight;
}

const COMMON_COLORS = {
  accent: '#1A73E8',
  dangerFill: '#C62828',
  successFill: '#15803D',
  heart: '#F43F7A',
  onFill: '#FFFFFF',
  overlay: 'rgba(13, 15, 20, 0.72)',
  shade: 'rgba(13, 30, 60, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

export const THEMES = {
  dark: {
    name: 'dark',
    isDark: true,
    colors: {
      ...COMMON_COLORS,
      background: '#101014',
      tabBar: '#0D0F14',
      card: '#1A1C22',
      raised: '#272A33',
      border: '#23262F',
      outline: '#6B7180',
      text: '#FFFFFF',
      muted: '#A8A8B3',
      accentText: '#60A5FA',
      accentSurface: '#12233F',
      success: '#4ADE80',
      successSurface: '#12291C',
      warning: '#FBBF24',
      warningSurface: '#2E2510',
      danger: '#F98080',
      dangerSurface: '#331719',
    },
  },
  light: {
    name: 'light',
    isDark: false,
    colors: {
      ...COMMON_COLORS,
      background: '#F6F7F9',
      tabBar: '#FFFFFF',
      card: '#FFFFFF',
      raised: '#E7EAEF',
      border: '#E1E4EA',
      outline: '#878E9C',
      text: '#14161B',
      muted: '#5B6270',
      accentText: '#1663C7',
      accentSurface: '#E4EEFD',
      success: '#137337',
      successSurface: '#E2F4E8',
      warning: '#8F5606',
      warningSurface: '#FDF2D7',
      danger: '#B91C1C',
      dangerSurface: '#FCE8E8',
    },
  },
};
