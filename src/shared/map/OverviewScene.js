import { sortBy } from 'es-toolkit/array/sortBy';
import { LINE_WIDTHS } from './mapStyle.js';
import { getMarkerSize, LabelSymbol, MarkerSymbol, UserSymbol } from './MapSymbols.js';
import { getOverview } from './overview.js';
import { OverviewGeometry } from './OverviewGeometry.js';
import { dropOverlappingPoints, placeLabels } from './placement.js';
import { projectToScreen } from './projection.js';
import { ScreenAnchor } from './ScreenAnchor.js';
import { formatMarkerName, SymbolButton } from './SymbolButton.js';

const LINE_SAMPLE_COUNT = 80;

/** Returns evenly chosen vertices of a line as small obstacles, which keep labels off it. */
function sampleLine({ geometry }, camera) {
  const step = Math.ceil(geometry.length / LINE_SAMPLE_COUNT);
  return geometry
    .filter((_vertex, index) => index % step === 0)
    .map(([lat, lon]) => ({ ...projectToScreen({ lat, lon }, camera), size: LINE_WIDTHS.route }));
}

/** Where markers collide, the active one stays, then the two ends of the route. */
function placeMarkers(markers, camera) {
  const points = markers.map((marker, index) => ({
    marker,
    size: getMarkerSize(marker.state),
    isEnd: index === 0 || index === markers.length - 1,
    ...projectToScreen(marker, camera),
  }));
  const priorities = [({ marker }) => marker.state !== 'active', ({ isEnd }) => !isEnd];
  const keptPoints = dropOverlappingPoints(sortBy(points, priorities));
  return points.filter((point) => keptPoints.includes(point));
}

/**
 * Draws the overview for one camera: geometry, lines, labels, markers and the user's position.
 * `children` are further symbols, and `obstacles` their `{ x, y, size }`, which labels avoid.
 */
export function OverviewScene({
  camera,
  size,
  labelArea,
  colorScheme = 'light',
  lines = [],
  markers = [],
  userPosition,
  obstacles,
  onMarkerPress,
  children,
}) {
  const markerPoints = placeMarkers(markers, camera);
  const labels = placeLabels({
    labels: getOverview().labels,
    camera,
    area: labelArea,
    obstacles: [
      ...obstacles,
      ...markerPoints,
      ...lines.flatMap((line) => sampleLine(line, camera)),
    ],
  });

  return (
    <>
      <OverviewGeometry camera={camera} size={size} colorScheme={colorScheme} lines={lines} />
      {labels.map(({ id, x, y, name, kind }) => (
        <ScreenAnchor key={id} x={x} y={y} isDecorative>
          <LabelSymbol name={name} kind={kind} colorScheme={colorScheme} />
        </ScreenAnchor>
      ))}
      {children}
      {markerPoints.map(({ marker, x, y }) => (
        <ScreenAnchor key={marker.id} x={x} y={y} isDecorative={!onMarkerPress}>
          <SymbolButton
            label={formatMarkerName(marker)}
            onPress={onMarkerPress && (() => onMarkerPress(marker.id))}
          >
            <MarkerSymbol label={marker.label} state={marker.state} />
          </SymbolButton>
        </ScreenAnchor>
      ))}
      {userPosition && (
        <ScreenAnchor {...projectToScreen(userPosition, camera)} isDecorative>
          <UserSymbol />
        </ScreenAnchor>
      )}
    </>
  );
}
