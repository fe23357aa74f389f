import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../shared/theme/useTheme.js';
import { getCondition } from '../utils/weatherCodes.js';
import { ICON_COLORS } from '../weatherTokens.js';

const CLOUD_PATH = 'M14 37a9 9 0 0 1-1.2-17.9 12 12 0 0 1 22.9 1.5A8.25 8.25 0 0 1 35 37z';
const MOON_PATH = 'M22 8a16 16 0 1 0 18 20A13 13 0 0 1 22 8z';
const RAYS_PATH =
  'M24 4v4M24 40v4M4 24h4M40 24h4M9.9 9.9l2.8 2.8M35.3 35.3l2.8 2.8M9.9 38.1l2.8-2.8M35.3 12.7l2.8-2.8';

const RAISED_CLOUD = { shape: 'cloud', transform: 'translate(0 -6)' };
const BOLT = { shape: 'bolt' };

/** Each icon is a list of layers on a 48 × 48 grid, from back to front. */
const LAYERS_BY_ICON = {
  clear: [{ shape: 'sun' }],
  mainlyClear: [
    { shape: 'sun', transform: 'translate(4 -1) scale(0.92)' },
    { shape: 'cloud', transform: 'translate(-1 21) scale(0.6)' },
  ],
  partlyCloudy: [
    { shape: 'sun', transform: 'translate(15 1) scale(0.7)' },
    { shape: 'cloud', transform: 'translate(-3 7) scale(0.92)' },
  ],
  overcast: [
    { shape: 'cloud', color: 'backCloud', transform: 'translate(16 1) scale(0.7)' },
    { shape: 'cloud', transform: 'translate(-3 5) scale(0.92)' },
  ],
  fog: [RAISED_CLOUD, { shape: 'strokes', color: 'backCloud', d: 'M9 37h26M15 43h24' }],
  drizzle: [
    RAISED_CLOUD,
    { shape: 'strokes', color: 'rain', d: 'M16 36l-.5 1.5M25 36l-.5 1.5M34 36l-.5 1.5' },
  ],
  rain: [RAISED_CLOUD, { shape: 'strokes', color: 'rain', d: 'M17 36l-3 8M26 36l-3 8M35 36l-3 8' }],
  showers: [
    { shape: 'sun', transform: 'translate(19 -1) scale(0.6)' },
    { shape: 'cloud', transform: 'translate(-2 1) scale(0.86)' },
    { shape: 'strokes', color: 'rain', d: 'M13 38l-2 6M21 38l-2 6M29 38l-2 6' },
  ],
  freezingRain: [
    RAISED_CLOUD,
    { shape: 'strokes', color: 'rain', d: 'M15 36l-3 8M37 36l-3 8' },
    { shape: 'snowflake', transform: 'translate(24.5 40)' },
  ],
  snow: [
    RAISED_CLOUD,
    { shape: 'snowflake', transform: 'translate(13 39)' },
    { shape: 'snowflake', transform: 'translate(24 42)' },
    { shape: 'snowflake', transform: 'translate(35 39)' },
  ],
  thunderstorm: [
    { ...RAISED_CLOUD, color: 'backCloud' },
    { shape: 'strokes', color: 'rain', d: 'M13 36l-2 6M37 36l-2 6' },
    BOLT,
  ],
  hailstorm: [
    { ...RAISED_CLOUD, color: 'backCloud' },
    { shape: 'strokes', color: 'ice', d: 'M13 36v.1M10 42v.1M38 36v.1M35 42v.1' },
    BOLT,
  ],
  unknown: [{ shape: 'strokes', color: 'backCloud', d: CLOUD_PATH }],
};

const SHAPES = {
  cloud: ({ colors, color = 'cloud' }) => <Path d={CLOUD_PATH} fill={colors[color]} />,
  moon: ({ colors }) => <Path d={MOON_PATH} fill={colors.moon} />,
  sun: ({ colors }) => (
    <>
      <Circle cx={24} cy={24} r={11} fill={colors.sun} />
      <Path d={RAYS_PATH} stroke={colors.sun} strokeWidth={3.2} />
    </>
  ),
  bolt: ({ colors }) => <Path d="M25 22l-8 13h6l-2 12 11-16h-6.5l3.5-9z" fill={colors.sun} />,
  snowflake: ({ colors }) => (
    <Path d="M0-4v8M-3.5-2l7 4M-3.5 2l7-4" stroke={colors.ice} strokeWidth={1.8} />
  ),
  strokes: ({ colors, color, d }) => <Path d={d} stroke={colors[color]} strokeWidth={3} />,
};

/** A decorative picture of a WMO code. `isOnSky` keeps the dark theme's colours in both themes. */
export function WeatherIcon({ weatherCode, size, isNight, isOnSky }) {
  const { isDark } = useTheme();
  const colors = isDark || isOnSky ? ICON_COLORS.onDark : ICON_COLORS.onLight;
  const layers = LAYERS_BY_ICON[getCondition(weatherCode).icon];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {layers.map(({ shape, transform, ...shapeProps }, index) => {
          const Shape = SHAPES[isNight && shape === 'sun' ? 'moon' : shape];
          return (
            <G key={index} transform={transform} fill="none" strokeLinecap="round">
              <Shape colors={colors} {...shapeProps} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
