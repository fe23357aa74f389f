import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { expandPadding } from '../../shared/map/bounds.js';
import { MAP_COLORS } from '../../shared/map/mapStyle.js';
import { DotSymbol, SYMBOL_SIZES } from '../../shared/map/MapSymbols.js';
import { OverviewScene } from '../../shared/map/OverviewScene.js';
import { fitCamera, projectToScreen } from '../../shared/map/projection.js';
import { ScreenAnchor } from '../../shared/map/ScreenAnchor.js';

const LABEL_MARGIN = 8;

function FittedScene({ bounds, padding, size, dots = [], ...sceneProps }) {
  const camera = fitCamera(bounds, size, expandPadding(padding));
  const dotPoints = dots.map((dot) => ({
    ...dot,
    ...projectToScreen(dot, camera),
    size: SYMBOL_SIZES.dot,
  }));
  const labelArea = {
    top: LABEL_MARGIN,
    left: LABEL_MARGIN,
    right: size.width - LABEL_MARGIN,
    bottom: size.height - LABEL_MARGIN,
  };
  return (
    <OverviewScene
      {...sceneProps}
      camera={camera}
      size={size}
      labelArea={labelArea}
      obstacles={dotPoints}
    >
      {dotPoints.map(({ id, x, y, color }) => (
        <ScreenAnchor key={id} x={x} y={y} isDecorative>
          <DotSymbol color={color} />
        </ScreenAnchor>
      ))}
    </OverviewScene>
  );
}

/**
 * A static map of the bundled overview, fitted to `bounds` inside `padding`. It takes `dots`
 * (`{ id, lat, lon, color }`) and the map view's `lines`, `markers` and `userPosition`.
 */
export function OverviewMap({ colorScheme = 'light', style, ...sceneProps }) {
  const [size, setSize] = useState(null);
  return (
    <View
      testID="overview-map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, { backgroundColor: MAP_COLORS[colorScheme].land }, style]}
    >
      {size?.width > 0 && <FittedScene {...sceneProps} size={size} colorScheme={colorScheme} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
