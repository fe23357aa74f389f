import { act, screen, waitFor, within } from '@testing-library/react-native';
import { launchApp, pressControl, restartApp } from './support/launchApp.js';
import { openPicker, openWeather, setUpWeatherApp } from './support/weatherSteps.js';

const app = setUpWeatherApp();

async function expectCurrentTemperature(text) {
  await waitFor(() => expect(screen.getByTestId('current-temperature')).toHaveTextContent(text));
}

describe('offline', () => {
  test('acceptance 10: a forecast cached 3 hours ago shows 7 days and its age', async () => {
    await app.launchOfflineAfter(3);

    await openWeather();

    expect(await screen.findByText('Updated at 10:00 · 3 h old')).toBeOnTheScreen();
    expect(screen.getAllByTestId('forecast-day').length).toBe(7);
  });

  test('acceptance 11: without a cache, a picked municipality needs a connection', async () => {
    await launchApp(app.services);
    await openPicker();

    await pressControl(/^Pasłęk/, 'radio');

    expect(await screen.findByRole('button', { name: /^Pasłęk, change/ })).toBeOnTheScreen();
    expect(screen.getByText('Forecast needs a connection')).toBeOnTheScreen();
  });

  test('a municipality that was never opened online has its own forecast', async () => {
    await app.launchOfflineAfter(3);
    await openPicker();

    await pressControl('Elbląg, City', 'radio');

    await expectCurrentTemperature('16°');
  });

  test('two days later, the past days are gone and the conditions show their age', async () => {
    await app.launchOfflineAfter(48);

    await openWeather();

    expect(await screen.findByText('48 h ago')).toBeOnTheScreen();
    expect(screen.getAllByTestId('forecast-day').length).toBe(5);
  });

  test('a week later, the forecast needs a connection', async () => {
    await app.launchOfflineAfter(7 * 24);

    await openWeather();

    expect(await screen.findByText('Forecast needs a connection')).toBeOnTheScreen();
  });

  test('a clock that moved back shows no age', async () => {
    await app.launchOfflineAfter(-2);

    await openWeather();

    expect(await screen.findByText('Updated at 10:00')).toBeOnTheScreen();
    expect(screen.queryByText(/ (old|ago)$/)).not.toBeOnTheScreen();
  });

  test("Home shows the day's high of an old forecast, with its age", async () => {
    await app.launchOfflineAfter(3);

    expect(await screen.findByText('Up to 23 °C in Ostróda, 3 h old')).toBeOnTheScreen();
  });
});

describe('online', () => {
  test('a launch with a fresh cache costs one statement and no request', async () => {
    await app.launchOnline();
    app.services.sqlite.statementLog.length = 0;

    await restartApp(app.services);
    await screen.findByText('21 °C in Ostróda');

    const { statementLog } = app.services.sqlite;
    expect(statementLog.filter(({ sql }) => sql.includes('weather_cache'))).toHaveLength(1);
    expect(app.host.requests).toHaveLength(1);
  });

  test('a screen reader hears a day as one description', async () => {
    await app.launchOnline();

    await openWeather();

    expect((await screen.findAllByTestId('forecast-day'))[0]).toHaveAccessibleName(
      /^Friday,? 25 June. Partly cloudy, 13 °C to 23 °C. .* 10%. Wind 14 km\/h from the west.$/,
    );
  });

  test('a null value shows as a dash', async () => {
    app.host.setWeatherScenario('null values');
    await app.launchOnline();

    await openWeather();

    const [today] = await screen.findAllByTestId('forecast-day');
    expect(within(today).getAllByText('–').length).toBe(4);
  });

  test("a failed refresh keeps the forecast and shows Couldn't update", async () => {
    await app.launchOfflineAfter(3);
    await openWeather();
    app.host.setFaults([{ type: 'html' }]);

    app.setConnection('wifi');

    expect(await screen.findByText("Couldn't update")).toBeOnTheScreen();
    expect(screen.getAllByTestId('forecast-day').length).toBe(7);
  });

  test('Try again loads the forecast after a first request failed', async () => {
    app.host.setFaults([{ type: 'refuse' }]);
    await launchApp(app.services);
    await openWeather();
    await screen.findByText('Forecast needs a connection');
    app.setConnection('wifi');
    await waitFor(() => expect(app.host.requests).toHaveLength(1));
    app.host.setFaults([]);

    await pressControl('Try again');

    await expectCurrentTemperature('21°');
  });

  test('pulling refreshes a fresh forecast', async () => {
    await app.launchOnline();
    await openWeather();
    const scrollView = await screen.findByTestId('weather-scroll-view');
    app.host.setWeatherScenario('winter');

    await act(() => scrollView.props.refreshControl.props.onRefresh());

    await expectCurrentTemperature('0°');
  });

  test('a late response shows the municipality that was picked meanwhile', async () => {
    const { fetch } = app.services;
    let releaseResponse;
    const releasePromise = new Promise((resolve) => {
      releaseResponse = resolve;
    });
    app.services.fetch = async (url, options) => {
      const response = await fetch(url, options);
      await releasePromise;
      return response;
    };
    app.setConnection('wifi');
    await launchApp(app.services);
    await openPicker();
    await pressControl('Elbląg, City', 'radio');
    await screen.findByText('Getting the forecast…');

    releaseResponse();

    await expectCurrentTemperature('16°');
  });

  test('the attribution opens Open-Meteo', async () => {
    await app.launchOnline();
    await openWeather();

    await pressControl('Weather data by Open-Meteo.com', 'link');

    expect(app.services.linking.openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });

  test('opening Weather refills a discarded cache', async () => {
    const runtime = await app.launchOnline();
    await runtime.weather.discardSession();
    await runtime.userDatabase.execute('DELETE FROM weather_cache');
    await screen.findByText('7-day forecast');

    await openWeather();

    await expectCurrentTemperature('21°');
  });
});
