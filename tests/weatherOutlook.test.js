import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressControl } from './support/launchApp.js';
import { setUpWeatherApp } from './support/weatherSteps.js';

const WATER_TRAIL = /Five inclined planes, Elbląg to Buczyniec/;
const WARNING_TITLE = 'Take care on the water';

const app = setUpWeatherApp();

async function openRoute(tabName, name) {
  await openTab(tabName);
  await pressControl(name);
  await screen.findByText('Weather outlook');
}

test('a trail shows today and tomorrow, with their age', async () => {
  await app.launchOfflineAfter(3);

  await openRoute('Trails', WATER_TRAIL);

  expect(await screen.findByText('Updated at 10:00 · 3 h old')).toBeOnTheScreen();
  expect(screen.getAllByTestId('forecast-day').length).toBe(2);
});

test.each([
  ['Trails', WATER_TRAIL],
  ['Cruises', /Elbląg to Buczyniec, up five planes/],
])('%s warn of storms and wind beyond the first municipality', async (tabName, name) => {
  app.host.setWeatherScenario('local storms');
  await app.launchOnline();

  await openRoute(tabName, name);

  expect(await screen.findByText(/Thunderstorms today: Markusy, Pasłęk, Rychliki/)).toBeVisible();
  expect(screen.getByText(WARNING_TITLE)).toBeVisible();
  expect(screen.getByText(/Strong wind tomorrow, up to 46 km\/h/)).toBeVisible();
});

test.each([
  ['a water trail away from the storms', /Two locks, Miłomłyn to Ostróda/],
  ['a land trail under the storms', /A walk beside the Buczyniec plane/],
])('%s has no water warning', async (_description, name) => {
  app.host.setWeatherScenario('local storms');
  await app.launchOnline();

  await openRoute('Trails', name);

  await screen.findByText('Tomorrow');
  expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
});

test("the outlook opens Weather for the route's municipality and keeps the last choice", async () => {
  const runtime = await app.launchOnline();
  await openRoute('Trails', WATER_TRAIL);

  await pressControl(/Full forecast for Elbląg/);

  expect(await screen.findByRole('button', { name: /^Elbląg, change/ })).toBeOnTheScreen();
  expect(runtime.settings.store.getState().lastMunicipalityId).toBeNull();
});

test('without a cache, the outlook says that it needs a connection', async () => {
  await launchApp(app.services);

  await openRoute('Trails', WATER_TRAIL);

  expect(await screen.findByText('Forecast needs a connection')).toBeOnTheScreen();
});

test('online with a cleared cache, the outlook offers to get the forecast', async () => {
  const runtime = await app.launchOnline();
  await runtime.weather.discardSession();
  await runtime.userDatabase.execute('DELETE FROM weather_cache');

  await openRoute('Trails', WATER_TRAIL);

  expect(await screen.findByText('Open to get the forecast')).toBeOnTheScreen();
});
