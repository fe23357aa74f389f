import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { MapScreen } from '../src/map/MapScreen.js';
import {
  expectTextToDisappear,
  openTab,
  pressControl,
  typeIntoField,
} from './support/launchApp.js';
import { MISSING_TILES_TEXT, openMap } from './support/mapSteps.js';
import { readShippedContent } from './support/shippedContent.js';

const BUCZYNIEC = 'Buczyniec inclined plane';
const { pois, categories } = readShippedContent();

function getMapProps(services) {
  return screen.UNSAFE_getByType(services.map.MapView).props;
}

function getListedIds() {
  return screen.queryAllByTestId(/^result-/).map((row) => row.props.testID.replace('result-', ''));
}

/** Jest has no layout, and a list renders only its first rows until it knows its size. */
function layOutList() {
  const size = { width: 390, height: 1600 };
  const list = screen.getByTestId('poi-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: size } });
  fireEvent(list, 'contentSizeChange', size.width, size.height);
}

async function selectFromSearch(query, poiId) {
  await typeIntoField('Search places', query);
  fireEvent.press(await screen.findByTestId(`result-${poiId}`));
  await screen.findByTestId('poi-sheet');
}

describe('acceptance 1: offline, the monument chip leaves only monuments', () => {
  const monumentIds = pois.filter((poi) => poi.category_id === 'monument').map(({ id }) => id);

  test('on the map', async () => {
    const { services } = await openMap();
    await screen.findByText(MISSING_TILES_TEXT);

    await pressControl('Monuments', 'checkbox');

    await waitFor(() =>
      expect(getMapProps(services).pins.map(({ id }) => id)).toEqual(monumentIds),
    );
  });

  test('in the list', async () => {
    await openMap();
    await pressControl('Monuments', 'checkbox');

    await pressControl('List');

    await screen.findByText(`${monumentIds.length} places`);
    layOutList();
    await waitFor(() => expect(getListedIds().sort()).toEqual([...monumentIds].sort()));
  });
});

describe('chips', () => {
  test('each has its own name and selected state', async () => {
    await openMap();
    await pressControl('Museums', 'checkbox');
    await screen.findByRole('checkbox', { checked: true });

    for (const { id, name_en: name } of categories) {
      expect(screen.getByRole('checkbox', { name, checked: id === 'museum' })).toBeOnTheScreen();
    }
  });

  test('one whose places are all out of view brings them into view', async () => {
    const { services } = await openMap();
    const campsites = pois.filter((poi) => poi.category_id === 'campsite');
    const listVisibleCampsites = () =>
      campsites.filter(getMapProps(services).ref.current.isVisible);
    await selectFromSearch('zamek ostroda', 'ostroda-castle');
    await waitFor(() => expect(listVisibleCampsites()).toEqual([]));

    await pressControl('Campsites', 'checkbox');

    expect(listVisibleCampsites()).toEqual(campsites);
  });

  test('several stay selected across tabs', async () => {
    await openMap();
    await pressControl('Museums', 'checkbox');
    await pressControl('Ports', 'checkbox');
    await openTab('Home');
    await openTab('Map');

    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

describe('search', () => {
  test.each(['milomlyn', 'SLUZA', 'śluza'])('"%s" finds the Miłomłyn lock', async (query) => {
    await openMap();
    await typeIntoField('Search places', query);

    expect(await screen.findByTestId('result-milomlyn-lock')).toBeOnTheScreen();
  });

  test('a result opens on the map, and from there in detail', async () => {
    await openMap();
    await selectFromSearch('plane buczyniec', 'buczyniec-plane');
    await pressControl('Details');

    expect(await screen.findByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
  });

  test('with no match in the chosen categories it offers all of them', async () => {
    await openMap();
    await pressControl('Hotels', 'checkbox');
    await typeIntoField('Search places', 'pochylnia buczyniec');
    await pressControl('Search all categories');

    expect(await screen.findByTestId('result-buczyniec-plane')).toBeOnTheScreen();
  });
});

describe('sheet', () => {
  test('saves a favourite', async () => {
    await openMap();
    await selectFromSearch('buczyniec', 'buczyniec-plane');
    await pressControl('Add to favourites');

    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });

  test('opens each of two places that share a position', async () => {
    const sharedPosition = { lat: 54.28, lon: 20.2, category_id: 'museum' };
    const [castle, museum] = ['ostroda-castle', 'ostroda-museum'].map((id) =>
      pois.find((poi) => poi.id === id),
    );
    const movedPois = pois.map((poi) =>
      [castle, museum].includes(poi)
        ? { ...poi, ...sharedPosition }
        : { ...poi, category_id: 'nature' },
    );
    await openMap({ content: { ...readShippedContent(), pois: movedPois } });
    await pressControl('Museums', 'checkbox');
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Group of/ })).toHaveLength(1),
    );
    await pressControl('Group of 2 places');

    for (const { title_en: name } of [castle, museum]) {
      await screen.findByText('2 places here');
      fireEvent.press(screen.getByText(name));
      await screen.findByRole('button', { name: 'Details' });
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
      await pressControl('Close');
    }
  });

  test('"Show on map" selects a place that the chips hide', async () => {
    await openMap();
    await pressControl('Hotels', 'checkbox');
    await openTab('Home');
    await pressControl(/Start here/);
    await pressControl('Show on map');

    expect(
      await screen.findByRole('button', { name: BUCZYNIEC, expanded: true }),
    ).toBeOnTheScreen();
  });
});

describe('location', () => {
  const position = pois.find(({ id }) => id === 'katy-plane');

  test('the button asks for permission and then shows the dot', async () => {
    await openMap({ locationState: { position } });
    expect(
      screen.queryByTestId('user-position', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
    await pressControl('Show my position');

    expect(
      await screen.findByTestId('user-position', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'No access to location', 'app'],
    ['off', 'Location is turned off', 'locationServices'],
    ['approximate', 'Your position is only approximate', 'app'],
  ])('when %s the button explains it and leads to settings', async (accessMode, title, page) => {
    const { services } = await openMap({ locationState: { accessMode, position } });
    await pressControl('Show my position');
    await screen.findByText(title);
    await pressControl('Open settings');

    await waitFor(() => expect(services.linking.openSettings).toHaveBeenCalledWith(page));
  });

  test('far from the region the button gives the distance', async () => {
    await openMap({ locationState: { position: { lat: 52.23, lon: 21.01 } } });
    await pressControl('Show my position');

    expect(await screen.findByText(/You are 150\skm from the canal region/)).toBeOnTheScreen();
  });

  test('the list asks for permission to sort by distance', async () => {
    await openMap({ locationState: { position: pois[0] } });
    await pressControl('Show list');

    await pressControl('Sort by distance');

    expect(await screen.findByText(/places, nearest first/)).toBeOnTheScreen();
  });

  test('the list starts with the nearest place', async () => {
    await openMap({ locationState: { accessMode: 'granted', position } });
    await pressControl('Show list');
    await screen.findByText(/nearest first/);

    await waitFor(() => expect(getListedIds()[0]).toBe('katy-plane'));
  });
});

describe('a map opened from a trail', () => {
  const trail = readShippedContent().trails.find(({ id }) => id === 'elblag-buczyniec');
  let services;

  beforeEach(async () => {
    ({ services } = await openMap());
    screen.UNSAFE_getByType(MapScreen).props.navigation.navigate('Map', { trailId: trail.id });
    await screen.findByRole('switch', { checked: true });
  });

  test('can switch its line off', async () => {
    expect(getMapProps(services).lines).toHaveLength(1);

    fireEvent.press(await screen.findByRole('switch', { checked: true }));

    await waitFor(() => expect(getMapProps(services).lines).toHaveLength(0));
  });

  test('shows its numbered waypoints instead of the pins', () => {
    const { pins, markers } = getMapProps(services);

    expect(pins).toEqual([]);
    expect(markers.map(({ id }) => id)).toEqual(trail.waypoints.map((stop) => stop.object_id));
  });

  test('opens the sheet of a stop', async () => {
    await pressControl('1, Elbląg passenger port');

    expect(await screen.findByTestId('poi-sheet')).toHaveTextContent(/Elbląg passenger port/);
  });

  test('adds the pins of a selected category', async () => {
    await pressControl('Campsites', 'checkbox');

    await waitFor(() => expect(getMapProps(services).pins).not.toHaveLength(0));
    expect(getMapProps(services).markers).toHaveLength(trail.waypoints.length);
  });
});

test('the map shows the nearest matches of a locality that has none', async () => {
  const { services } = await openMap();
  await typeIntoField('Search places', 'campsites near milomlyn');

  await pressControl('Show map');

  const campsiteCount = pois.filter((poi) => poi.category_id === 'campsite').length;
  await waitFor(() => expect(getMapProps(services).pins).toHaveLength(campsiteCount));
});

test('a search in a locality without a match lists the nearest ones, and says so', async () => {
  await openMap();

  await typeIntoField('Search places', 'campsites near milomlyn');

  expect(await screen.findByText(/^Miłomłyn: the guide lists none here/)).toBeOnTheScreen();
  expect(getListedIds()[0]).toMatch(/campsite/);
});

if (Platform.OS === 'android') {
  test('the back button closes the sheet before it leaves the map', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMap();
    await selectFromSearch('buczyniec', 'buczyniec-plane');
    const [, pressBack] = addListener.mock.lastCall;

    expect(pressBack()).toBe(true);
    await expectTextToDisappear('Details');
    expect(pressBack()).toBe(false);
  });
}
