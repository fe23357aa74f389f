import { StyleSheet } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '../../shared/map/mapStyle.js';
import { MarkerSymbol, PinSymbol, UserSymbol } from '../../shared/map/MapSymbols.js';
import { formatMarkerName, SymbolButton } from '../../shared/map/SymbolButton.js';
import { convertToCoordinate } from './geoJson.js';
import { LabelLayer } from './layers/LabelLayer.js';
import { PinLayers } from './layers/PinLayers.js';
import { RouteLayers } from './layers/RouteLayers.js';
import { DETAILED_STYLE_URL, getOverviewStyleJson } from './styles.js';
import { useStyleLoadTimeout } from './useStyleLoadTimeout.js';

const NO_ITEMS = [];
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

/** Symbols that are few are native views, which need no glyphs and which screen readers reach. */
function ViewSymbols({ Mapbox, markers = NO_ITEMS, selectedPin, userPosition, onMarkerPress }) {
  return (
    <>
      {markers.map((marker) => (
        <Mapbox.MarkerView
          key={marker.id}
          coordinate={convertToCoordinate(marker)}
          allowOverlap={marker.state === 'active'}
          isSelected={marker.state === 'active'}
        >
          <SymbolButton
            label={formatMarkerName(marker)}
            onPress={onMarkerPress && (() => onMarkerPress(marker.id))}
          >
            <MarkerSymbol label={marker.label} state={marker.state} />
          </SymbolButton>
        </Mapbox.MarkerView>
      ))}
      {selectedPin && (
        <Mapbox.MarkerView coordinate={convertToCoordinate(selectedPin)} allowOverlap isSelected>
          <PinSymbol icon={selectedPin.icon} color={selectedPin.color} isSelected />
        </Mapbox.MarkerView>
      )}
      {/* Not a LocationPuck, which would run a second location watch and show stale fixes. */}
      {userPosition && (
        <Mapbox.MarkerView
          coordinate={convertToCoordinate(userPosition)}
          allowOverlap
          pointerEvents="none"
        >
          <UserSymbol />
        </Mapbox.MarkerView>
      )}
    </>
  );
}

export function MapboxCanvas({
  Mapbox,
  cameraRef,
  initialStop,
  baseLayer,
  bottomPadding,
  isInteractive = true,
  pins = NO_ITEMS,
  selectedPinId,
  lines = NO_ITEMS,
  onPinPress,
  onClusterExpand,
  onMapPress,
  onCameraChanged,
  onLoadError,
  ...symbolProps
}) {
  const loadHandlers = useStyleLoadTimeout(baseLayer, onLoadError);
  const isOverview = baseLayer === 'overview';
  // `styleURL` overrides `styleJSON`, so exactly one of them is passed.
  const styleProps = isOverview
    ? { styleJSON: getOverviewStyleJson() }
    : { styleURL: DETAILED_STYLE_URL };
  // The logo and the attribution, which holds the telemetry opt-out, must stay uncovered.
  const bottom = bottomPadding + ORNAMENT_MARGIN;

  return (
    <Mapbox.MapView
      {...styleProps}
      {...loadHandlers}
      style={styles.map}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      logoPosition={{ bottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onPress={() => onMapPress?.()}
      onCameraChanged={isInteractive ? onCameraChanged : undefined}
    >
      <Mapbox.Camera
        ref={cameraRef}
        defaultSettings={initialStop}
        minZoomLevel={isInteractive ? MIN_ZOOM : undefined}
        maxZoomLevel={MAX_ZOOM}
      />
      <RouteLayers Mapbox={Mapbox} lines={lines} />
      <LabelLayer Mapbox={Mapbox} isVisible={isOverview} />
      <PinLayers
        Mapbox={Mapbox}
        pins={pins}
        selectedPinId={selectedPinId}
        onPinPress={onPinPress}
        onClusterExpand={onClusterExpand}
      />
      <ViewSymbols
        {...symbolProps}
        Mapbox={Mapbox}
        selectedPin={pins.find(({ id }) => id === selectedPinId)}
      />
    </Mapbox.MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
