import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';
import { createFakeMap } from '../../../dev/fakes/map/fakeMap.js';
import { RuntimeContext } from '../../shared/runtime/useRuntime.js';
import { RouteMap } from './RouteMap.js';

const GEOMETRY = [
  [54.16, 19.39],
  [53.98, 19.62],
];
const MARKERS = [
  { id: 'port', lat: 54.16, lon: 19.39, label: '1', title: 'Port' },
  { id: 'obelisk', lat: 53.9801, lon: 19.62, label: '2', title: 'Obelisk' },
  { id: 'plane', lat: 53.98, lon: 19.62, label: '3', title: 'Plane' },
];
const HIDDEN = { includeHiddenElements: true };

function renderRouteMap(props, map = createFakeMap({})) {
  const runtime = {
    services: { map },
    device: { store: createStore(() => ({ isOnline: false })) },
    tilePack: { store: createStore(() => ({ status: 'missing' })) },
  };
  render(
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <RouteMap geometry={GEOMETRY} markers={MARKERS} onMarkerPress={jest.fn()} {...props} />
      </RuntimeContext>
    </GestureHandlerRootView>,
  );
}

function getMarkerNames() {
  return screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
}

test.each([
  ['is unavailable', { isAvailable: false, MapView: null }],
  ['fails to load', createFakeMap({ failingBaseLayers: ['overview'] })],
])('draws the route on the static overview when the map %s', (_name, map) => {
  renderRouteMap({}, map);
  fireEvent(screen.getByTestId('overview-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 260 } },
  });
  expect(screen.getByTestId('line-route', HIDDEN)).toBeTruthy();
});

test('the end of the route wins a collision of markers', () => {
  renderRouteMap();
  expect(getMarkerNames()).toEqual(['1, Port', '3, Plane']);
});

test('the active marker wins a collision with the end of the route', () => {
  renderRouteMap({ markers: MARKERS.with(1, { ...MARKERS[1], state: 'active' }) });
  expect(getMarkerNames()).toEqual(['1, Port', '2, Obelisk']);
});

test('a completed part of one point draws no line', () => {
  renderRouteMap({ doneGeometry: GEOMETRY.slice(0, 1) });
  expect(screen.queryByTestId('line-done', HIDDEN)).toBeNull();
});
