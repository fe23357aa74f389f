import { screen } from '@testing-library/react-native';
import { XMLParser } from 'fast-xml-parser';
import { MapScreen } from '../src/map/MapScreen.js';
import {
  expectTextToDisappear,
  launchApp,
  openTab,
  pressControl,
  restartApp,
} from './support/launchApp.js';
import { readShippedContent } from './support/shippedContent.js';
import { createTestServices } from './support/testServices.js';

const { trails, cruises } = readShippedContent();
const planesTrail = trails.find((trail) => trail.id === 'elblag-buczyniec');
const planesCruise = cruises.find((cruise) => cruise.id === 'elblag-buczyniec-cruise');

async function launchOffline(options) {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

async function openFromBuczyniec(routeName) {
  const services = await launchOffline();
  await pressControl(/Start here/);
  await pressControl(new RegExp(routeName));
  return services;
}

function listShownTrailNames() {
  const pattern = new RegExp(`^(${trails.map((trail) => trail.name_en).join('|')})$`);
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

test('Home loses its offline badge when the network returns', async () => {
  const services = await launchOffline();
  await screen.findByText('Offline');

  services.network.setConnection('cellular');

  await expectTextToDisappear('Offline');
});

test('a Polish phone starts in Polish', async () => {
  await launchOffline({ languageCode: 'pl' });

  expect(await screen.findByText('Statkiem po trawie')).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const services = await launchOffline();
  await pressControl('Settings');
  await pressControl('Polski', 'radio');

  await restartApp(services);

  expect(await screen.findByText('Statkiem po trawie')).toBeOnTheScreen();
});

test('sharing a place sends its name and coordinates', async () => {
  const services = await launchOffline();
  await pressControl(/Start here/);

  await pressControl('Share');

  expect(services.sharing.sharedItems).toEqual([
    { text: 'Buczyniec inclined plane\n53.97926, 19.61865' },
  ]);
});

test('a trail over the planes shows its water level', async () => {
  await openFromBuczyniec(planesTrail.name_en);

  expect(await screen.findByText('Water level: up 99.5 m on 5 planes')).toBeOnTheScreen();
});

test('a trail is exported as GPX with its places and line', async () => {
  const services = await openFromBuczyniec(planesTrail.name_en);

  await pressControl('Export as GPX');

  const { gpx } = new XMLParser().parse(services.sharing.sharedItems[0].text);
  expect(gpx.wpt).toHaveLength(planesTrail.object_ids.length);
  expect(gpx.trk.trkseg.trkpt).toHaveLength(planesTrail.geometry.length);
});

test.each(['Tickets', 'Timetable and tickets'])('"%s" opens the operator’s site', async (name) => {
  const services = await openFromBuczyniec(planesCruise.title_en);

  await pressControl(name, 'link');

  expect(services.linking.openUrl).toHaveBeenCalledWith(planesCruise.website);
});

test('a cruise gives directions to its boarding port', async () => {
  const services = await openFromBuczyniec(planesCruise.title_en);

  await pressControl('Directions to the port');

  expect(services.linking.openUrl).toHaveBeenCalledWith(expect.stringContaining('54.15774'));
});

test('the water filter lists only water trails', async () => {
  await launchOffline();
  await openTab('Trails');

  await pressControl('Water', 'radio');

  const waterTrails = trails.filter((trail) => trail.type === 'water');
  expect(listShownTrailNames().sort()).toEqual(waterTrails.map((trail) => trail.name_en).sort());
});

test('a schematic trail says that its course is approximate', async () => {
  await openFromBuczyniec(trails.find((trail) => trail.id === 'canal-cycle-trail').name_en);

  expect(await screen.findByText('Approximate course')).toBeOnTheScreen();
});

test('Back from the map of a trail returns to the trail, also in the Map tab', async () => {
  await launchOffline();
  await openTab('Map');
  await screen.findByRole('searchbox');
  const { navigation } = screen.UNSAFE_getByType(MapScreen).props;
  navigation.navigate('Trail', { id: 'elblag-buczyniec' });
  await pressControl('Show on map');
  await screen.findByRole('searchbox');

  await pressControl('Back');

  expect(await screen.findByText('Follow trail')).toBeOnTheScreen();
});
