import { featureFilter, validate } from '@mapbox/mapbox-gl-style-spec';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { mapKeys } from 'es-toolkit/object/mapKeys';
import { kebabCase } from 'es-toolkit/string/kebabCase';
import { createRef } from 'react';
import { createMapboxMock } from '../../../tests/support/mapboxMock.js';
import { FIT_MARGIN } from '../../shared/map/mapStyle.js';
import { createMapboxMap } from './mapboxMap.js';
import { DETAILED_STYLE_URL } from './styles.js';

const BOUNDS = { south: 53.5, north: 54.3, west: 19.2, east: 20.25 };
const LOCK = { id: 'lock', lat: 53.76, lon: 19.84, icon: 'cog', color: '#C2410C', title: 'Lock' };
const PORT = { id: 'port', lat: 53.7, lon: 19.96, icon: 'boat', color: '#1A73E8', title: 'Port' };
const CLUSTER = { properties: { point_count: 2 }, geometry: { coordinates: [19.9, 53.7] } };
const LAYER_TYPES = {
  MapboxCircleLayer: 'circle',
  MapboxLineLayer: 'line',
  MapboxSymbolLayer: 'symbol',
};

let mockMapbox;
jest.mock('@rnmapbox/maps', () => new Proxy({}, { get: (_target, name) => mockMapbox[name] }));

beforeEach(() => {
  mockMapbox = createMapboxMock();
});
afterEach(() => jest.useRealTimers());

function createMapElement(props) {
  const { MapView } = createMapboxMap({ accessToken: 'pk.test' });
  return <MapView baseLayer="overview" initialBounds={BOUNDS} pins={[LOCK, PORT]} {...props} />;
}

async function renderMap(props) {
  render(createMapElement(props));
  await act(async () => {});
}

const findNodes = (name) => screen.UNSAFE_queryAllByType(`Mapbox${name}`);
const getMapNode = () => findNodes('MapView')[0];
const getPinSource = () => findNodes('ShapeSource').find(({ props }) => props.id === 'pins');

async function pressFeatures(features, coordinates = { latitude: 53.7, longitude: 19.9 }) {
  await act(async () => getPinSource().props.onPress({ features, coordinates }));
}

/** Returns the overview style with the mounted sources and layers added, as Mapbox composes it. */
function composeStyle() {
  const style = JSON.parse(getMapNode().props.styleJSON);
  for (const source of findNodes('ShapeSource')) {
    style.sources[source.props.id] = { type: 'geojson', data: source.props.shape };
    for (const { type, props } of source.children) {
      const entries = Object.entries(mapKeys(props.style, (_value, key) => kebabCase(key)));
      const isPaint = ([key]) => /^(circle-.+|line-(color|width|dasharray))$/.test(key);
      style.layers.push({
        id: props.id,
        source: source.props.id,
        type: LAYER_TYPES[type],
        filter: props.filter ?? true,
        paint: Object.fromEntries(entries.filter(isPaint)),
        layout: Object.fromEntries(entries.filter((entry) => !isPaint(entry))),
      });
    }
  }
  return style;
}

describe('set-up', () => {
  test('is unavailable without a token', () => {
    expect(createMapboxMap({ accessToken: undefined }).isAvailable).toBe(false);
  });

  test('calls nothing until the map is used', async () => {
    createMapboxMap({ accessToken: 'pk.test' });
    await act(async () => {});
    expect(mockMapbox.calls).toEqual([]);
  });

  test('turns telemetry off after setting the token', async () => {
    await renderMap();
    expect(mockMapbox.calls).toEqual(['setAccessToken', 'setTelemetryEnabled(false)']);
  });

  test('keeps the logo and the attribution above the bottom padding', async () => {
    await renderMap({ padding: { bottom: 200 } });
    const { logoPosition, attributionPosition } = getMapNode().props;
    expect(Math.min(logoPosition.bottom, attributionPosition.bottom)).toBeGreaterThan(200);
  });
});

describe('styles', () => {
  test('the detailed layer uses the style of the tile pack', async () => {
    await renderMap({ baseLayer: 'detailed' });
    expect(getMapNode().props.styleURL).toBe(DETAILED_STYLE_URL);
  });

  test('the overview passes no styleURL, which would override it', async () => {
    await renderMap();
    expect(getMapNode().props.styleURL).toBeUndefined();
  });

  test('the overview and its layers pass the style validator', async () => {
    await renderMap({
      lines: [
        {
          id: 'route',
          geometry: [
            [53.7, 19.9],
            [53.8, 19.8],
          ],
          isDashed: true,
        },
      ],
    });
    expect(validate(composeStyle())).toEqual([]);
  });

  test('the overview names no remote source, sprite, glyphs or text', async () => {
    await renderMap();
    expect(JSON.stringify(composeStyle())).not.toMatch(/:\/\/|"sprite"|"glyphs"|"text-field"/);
  });

  test('every image that a feature names is registered', async () => {
    await renderMap();
    const features = findNodes('ShapeSource').flatMap(({ props }) => props.shape.features);
    expect(findNodes('Images').flatMap(({ props }) => Object.keys(props.images))).toEqual(
      expect.arrayContaining(features.map(({ properties }) => properties.image)),
    );
  });

  test('a pin whose icon is not bundled still has its disc', async () => {
    await renderMap({ pins: [{ ...LOCK, icon: 'rocket' }] });
    const [feature] = getPinSource().props.shape.features;
    const discLayer = composeStyle().layers.find(({ type }) => type === 'circle');
    expect(featureFilter(discLayer.filter).filter({ zoom: 9 }, feature)).toBe(true);
  });

  test.each([
    [7, 1],
    [42, 2],
    [130, 3],
  ])('a count of %i draws %i digits', async (count, expected) => {
    await renderMap();
    const feature = { type: 1, properties: { point_count: count } };
    const digitLayers = composeStyle().layers.filter(
      ({ id, filter }) =>
        id.startsWith('cluster-digit') && featureFilter(filter).filter({ zoom: 9 }, feature),
    );
    expect(digitLayers).toHaveLength(expected);
  });
});

describe('camera', () => {
  test('starts on the initial bounds, longitude first', async () => {
    await renderMap();
    expect(findNodes('Camera')[0].props.defaultSettings.bounds).toEqual({
      ne: [20.25, 54.3],
      sw: [19.2, 53.5],
    });
  });

  test('moves inside the padding', async () => {
    const ref = createRef();
    await renderMap({ ref, padding: { bottom: 200 } });
    ref.current.moveTo(LOCK, 14);
    expect(mockMapbox.camera.setCamera.mock.calls[0][0]).toMatchObject({
      centerCoordinate: [19.84, 53.76],
      zoomLevel: 14,
      padding: { paddingBottom: 200 + FIT_MARGIN },
    });
  });

  test('tells which positions the camera shows', async () => {
    const ref = createRef();
    await renderMap({ ref });
    getMapNode().props.onCameraChanged({
      properties: { bounds: { ne: [19.85, 53.77], sw: [19.83, 53.75] } },
      gestures: { isGestureActive: false },
    });
    expect([LOCK, PORT].map(ref.current.isVisible)).toEqual([true, false]);
  });

  test('starts from a move requested before Mapbox has loaded', async () => {
    const ref = createRef();
    render(createMapElement({ ref }));
    await act(async () => ref.current.moveTo(LOCK, 14));
    expect(findNodes('Camera')[0].props.defaultSettings.centerCoordinate).toEqual([19.84, 53.76]);
  });
});

describe('pins', () => {
  test('the selected pin is outside the clustered data', async () => {
    await renderMap({ selectedPinId: 'lock' });
    expect(getPinSource().props.shape.features.map(({ properties }) => properties.id)).toEqual([
      'port',
    ]);
  });

  test('a press picks the pin nearest to the touch', async () => {
    const onPinPress = jest.fn();
    await renderMap({ onPinPress });
    await pressFeatures(getPinSource().props.shape.features, { latitude: 53.7, longitude: 19.95 });
    expect(onPinPress).toHaveBeenCalledWith(['port']);
  });

  test('a press on a cluster zooms to where it splits', async () => {
    mockMapbox.shapeSource.getClusterExpansionZoom.mockResolvedValue(12);
    await renderMap();
    await pressFeatures([CLUSTER]);
    expect(mockMapbox.camera.setCamera.mock.calls[0][0].zoomLevel).toBe(12);
  });

  test('a press on a cluster that never splits gives all its ids', async () => {
    const onPinPress = jest.fn();
    await renderMap({ onPinPress });
    mockMapbox.shapeSource.getClusterExpansionZoom.mockResolvedValue(18);
    mockMapbox.shapeSource.getClusterLeaves.mockResolvedValue(getPinSource().props.shape);
    await pressFeatures([CLUSTER]);
    expect(onPinPress).toHaveBeenCalledWith(['lock', 'port']);
  });
});

describe('load failure', () => {
  async function renderAndEmit(eventNames) {
    jest.useFakeTimers();
    const onLoadError = jest.fn();
    await renderMap({ onLoadError });
    eventNames.forEach((eventName) => fireEvent(getMapNode(), eventName));
    act(() => jest.advanceTimersByTime(10_000));
    return onLoadError;
  }

  test('is reported once when errors repeat', async () => {
    expect(await renderAndEmit(['mapLoadingError', 'mapLoadingError'])).toHaveBeenCalledTimes(1);
  });

  test('is reported when the style never answers', async () => {
    expect(await renderAndEmit([])).toHaveBeenCalledTimes(1);
  });

  test('is not reported when an error accompanies success', async () => {
    expect(
      await renderAndEmit(['mapLoadingError', 'didFinishLoadingStyle']),
    ).not.toHaveBeenCalled();
  });

  test('is not reported when only the map reports that it has loaded', async () => {
    expect(await renderAndEmit(['didFinishLoadingMap'])).not.toHaveBeenCalled();
  });

  test('is reported when the native module rejects', async () => {
    mockMapbox.setAccessToken = () => Promise.reject(new Error('native code not available'));
    expect(await renderAndEmit([])).toHaveBeenCalledTimes(1);
  });
});
