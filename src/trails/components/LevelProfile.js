import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../shared/theme/useTheme.js';
import { getLevelAtKilometer } from '../utils/levelProfile.js';

const MARKER_RADIUS = 6;
const MARGIN = MARKER_RADIUS + 2;

/** Draws water level against distance, with a dot at `positionKm` if given. It is decorative. */
export function LevelProfile({ profile, positionKm, height = 72 }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lengthKm = profile.at(-1).km;
  const maxLevel = Math.max(1, ...profile.map((point) => point.level_m));
  const scaleX = (km) => MARGIN + (km / lengthKm) * (width - 2 * MARGIN);
  const scaleY = (level) => height - MARGIN - (level / maxLevel) * (height - 2 * MARGIN);
  const linePath = `M${profile.map((point) => `${scaleX(point.km)} ${scaleY(point.level_m)}`).join('L')}`;

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Path d={`${linePath}V${height}H${MARGIN}Z`} fill={colors.accentSurface} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {Number.isFinite(positionKm) && (
            <Circle
              cx={scaleX(positionKm)}
              cy={scaleY(getLevelAtKilometer(profile, positionKm))}
              r={MARKER_RADIUS}
              fill={colors.accent}
              stroke={colors.onFill}
              strokeWidth={2}
            />
          )}
        </Svg>
      )}
    </View>
  );
}
