import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { expandPadding } from '../../../src/shared/map/bounds.js';
import { FIT_MARGIN, MAP_COLORS, MAX_ZOOM } from '../../../src/shared/map/mapStyle.js';
import { ClusterSymbol, PinSymbol, SYMBOL_SIZES } from '../../../src/shared/map/MapSymbols.js';
import { OverviewScene } from '../../../src/shared/map/OverviewScene.js';
import { projectToScreen } from '../../../src/shared/map/projection.js';
import { ScreenAnchor } from '../../../src/shared/map/ScreenAnchor.js';
import { SymbolButton } from '../../../src/shared/map/SymbolButton.js';
import { createCameraController } from './cameraController.js';
import { useMapGestures } from './useMapGestures.js';
import { usePinClusters } from './usePinClusters.js';

const NO_PINS = [];
// Symbols and labels are laid out this far beyond the edges, so they slide in during a pan.
const OVERSCAN = 120;

function CameraScene({
  controller,
  overscan,
  pins = NO_PINS,
  selectedPinId,
  getClusterLabel,
  onItemPress,
  ...sceneProps
}) {
  const { camera, size } = useStore(controller.store);
  const area = {
    top: -overscan,
    left: -overscan,
    right: size.width + overscan,
    bottom: size.height + overscan,
  };
  const selectedItems = pins
    .filter(({ id }) => id === selectedPinId)
    .map((pin) => ({ ...pin, size: SYMBOL_SIZES.selectedPin, isSelected: true }));
  const items = [...usePinClusters(pins, selectedPinId, camera.zoom), ...selectedItems]
    .map((item) => ({ ...item, ...projectToScreen(item, camera) }))
    .filter(({ x, y }) => x > area.left && x < area.right && y > area.top && y < area.bottom);

  return (
    <OverviewScene {...sceneProps} camera={camera} size={size} labelArea={area} obstacles={items}>
      {items.map((item) => (
        <ScreenAnchor key={item.id} x={item.x} y={item.y}>
          <SymbolButton
            label={item.title ?? getClusterLabel(item.count)}
            isSelected={item.isSelected}
            onPress={() => onItemPress(item)}
          >
            {item.icon ? (
              <PinSymbol icon={item.icon} color={item.color} isSelected={item.isSelected} />
            ) : (
              <ClusterSymbol count={item.count} />
            )}
          </SymbolButton>
        </ScreenAnchor>
      ))}
    </OverviewScene>
  );
}

/** The map view contract in SVG. It draws the bundled overview for both base layers. */
export function FakeMapView({
  ref,
  baseLayer,
  initialBounds,
  padding,
  isInteractive = true,
  isAnimated,
  isFailing,
  onPinPress,
  onMapPress,
  onUserMove,
  onLoadError,
  ...sceneProps
}) {
  const viewRef = useRef(null);
  // Jest reports no layout, so the window's size stands until the first layout event.
  const windowSize = useWindowDimensions();
  const fullPadding = expandPadding(padding, FIT_MARGIN);
  const [controller] = useState(() =>
    createCameraController({
      bounds: initialBounds,
      size: windowSize,
      padding: fullPadding,
      isAnimated,
    }),
  );
  const gesture = useMapGestures({ controller, viewRef, isEnabled: isInteractive, onUserMove });

  useImperativeHandle(ref, () => ({
    isVisible: controller.isVisible,
    fitBounds: (bounds) => controller.fitBounds(bounds, fullPadding),
    moveTo: (position, zoom) => controller.moveTo(position, zoom, fullPadding),
  }));
  useEffect(() => controller.stopAnimation, [controller]);
  useEffect(() => {
    if (isFailing) onLoadError();
  }, [isFailing, baseLayer, onLoadError]);

  function handleItemPress(item) {
    if (controller.hasJustDragged()) return;
    if (!item.count) {
      onPinPress([item.id]);
    } else if (item.getExpansionZoom() <= MAX_ZOOM) {
      onUserMove?.();
      controller.moveTo(item, item.getExpansionZoom(), fullPadding);
    } else {
      onPinPress(item.listIds());
    }
  }

  function handleBackgroundPress() {
    if (!controller.hasJustDragged()) onMapPress();
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports a size of zero in the browser.
    if (layout.width > 0) controller.resize(layout);
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isInteractive ? 'none' : 'auto'}>
      <View
        ref={viewRef}
        testID={`map-${baseLayer}`}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.map}
      >
        {onMapPress && (
          <Pressable
            testID="map-background"
            accessible={false}
            tabIndex={-1}
            onPress={handleBackgroundPress}
            style={styles.background}
          />
        )}
        <CameraScene
          {...sceneProps}
          controller={controller}
          overscan={isInteractive ? OVERSCAN : 0}
          onItemPress={handleItemPress}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.light.land },
  background: { position: 'absolute', inset: 0, cursor: 'auto' },
});
