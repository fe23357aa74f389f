import { once } from 'es-toolkit/function/once';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { DASH_PATTERN, LINE_WIDTHS, MAP_COLORS } from './mapStyle.js';
import { getOverview } from './overview.js';
import { calculateScale, createPathData } from './projection.js';

const getOverviewPaths = once(() => {
  const { lakes, rivers, canals, railways } = getOverview();
  const joinLines = (lines) => lines.map(createPathData).join('');
  return {
    lakes: joinLines(lakes.flat()),
    rivers: joinLines(rivers),
    canals: joinLines(canals),
    railways: joinLines(railways),
  };
});

function Line({ data, color, width, isDashed }) {
  return (
    <Path
      d={data}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? DASH_PATTERN.map((length) => length * width) : undefined}
    />
  );
}

function RouteLine({ line, colors, scale }) {
  const data = useMemo(() => createPathData(line.geometry), [line.geometry]);
  return (
    <G testID={`line-${line.id}`}>
      {!line.isDashed && (
        <Line data={data} color={colors.routeCasing} width={LINE_WIDTHS.routeCasing / scale} />
      )}
      <Line
        data={data}
        color={line.color ?? colors.route}
        width={LINE_WIDTHS.route / scale}
        isDashed={line.isDashed}
      />
    </G>
  );
}

/** Draws the bundled lakes, waterways and railways, with `lines` over them. */
export function OverviewGeometry({ camera, size, colorScheme, lines }) {
  const colors = MAP_COLORS[colorScheme];
  const paths = getOverviewPaths();
  const scale = calculateScale(camera.zoom);
  // Waterways widen with the zoom, up to three times.
  const waterwayScale = scale / Math.min(3, Math.max(1, scale ** 0.3));
  return (
    <Svg width={size.width} height={size.height} style={styles.canvas} aria-hidden>
      <G transform={`scale(${scale}) translate(${-camera.x} ${-camera.y})`}>
        <Path d={paths.lakes} fill={colors.lake} fillRule="evenodd" />
        <Line
          data={paths.railways}
          color={colors.railway}
          width={LINE_WIDTHS.railway / waterwayScale}
        />
        <Line
          data={paths.rivers}
          color={colors.waterway}
          width={LINE_WIDTHS.river / waterwayScale}
        />
        <Line
          data={paths.canals}
          color={colors.waterway}
          width={LINE_WIDTHS.canal / waterwayScale}
        />
        {lines.map((line) => (
          <RouteLine key={line.id} line={line} colors={colors} scale={scale} />
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
