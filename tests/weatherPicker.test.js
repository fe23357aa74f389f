import { act, screen, waitFor } from '@testing-library/react-native';
import {
  expectTextToDisappear,
  launchApp,
  pressControl,
  restartApp,
  typeIntoField,
} from './support/launchApp.js';
import { openPicker, openWeather, setUpWeatherApp } from './support/weatherSteps.js';

const NEAR_ZALEWO = { lat: 53.83123, lon: 19.61456 };

const app = setUpWeatherApp();

test('the search distinguishes the town of Ostróda from its rural municipality', async () => {
  await launchApp(app.services);
  await openPicker();

  await typeIntoField('Search by name', 'OSTRODA');

  await expectTextToDisappear('Zalewo');
  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Ostróda, Town',
    'Gmina Ostróda, Rural municipality',
  ]);
});

test('the chosen municipality survives a restart', async () => {
  await launchApp(app.services);
  await openPicker();
  await pressControl(/^Morąg/, 'radio');
  await screen.findByRole('button', { name: /^Morąg, change/ });

  await restartApp(app.services);
  await openWeather();

  expect(await screen.findByRole('button', { name: /^Morąg, change/ })).toBeOnTheScreen();
});

test('"Nearest to me" selects the nearest municipality once a fix arrives', async () => {
  await launchApp(app.services);
  await openPicker();
  await pressControl(/Nearest to me/);
  await screen.findByText(/Finding your position/);

  act(() => app.services.location.setPosition(NEAR_ZALEWO));

  expect(await screen.findByRole('button', { name: /^Zalewo, change/ })).toBeOnTheScreen();
});

test("a request never contains the visitor's position", async () => {
  app.services.location.setPosition(NEAR_ZALEWO);
  await app.launchOnline();
  await openPicker();
  await pressControl(/Nearest to me/);

  await pressControl('Update the forecast');
  await waitFor(() => expect(app.host.requests).toHaveLength(2));

  expect(app.host.requests[1].query).toEqual(app.host.requests[0].query);
});

test('outside the region, "Nearest to me" gives the distance', async () => {
  app.services.location.setPosition({ lat: 54.35, lon: 18.65 });
  await launchApp(app.services);
  await openPicker();

  await pressControl(/Nearest to me/);

  expect(await screen.findByText(/Gronowo Elbląskie is the nearest, 52 km/)).toBeOnTheScreen();
});

test.each([
  ['denied', /No access to location/],
  ['off', /Location is turned off/],
  ['approximate', /only approximate/],
])('location access "%s" is explained, with a link to settings', async (accessMode, message) => {
  app.services.location.setAccessMode(accessMode);
  await launchApp(app.services);
  await openPicker();

  await pressControl(/Nearest to me/);
  await screen.findByText(message);
  await pressControl('Open settings');

  expect(app.services.linking.openSettings).toHaveBeenCalled();
});
