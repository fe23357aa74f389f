import { matchPart } from '../support/appDriver.js';
import { openRecord } from './steps.js';

const HOUR_MS = 3_600_000;

function advanceClock(app, durationMs) {
  return app.page.evaluate((offsetMs) => {
    const { clock } = globalThis.devServices;
    const { getTime } = clock;
    clock.getTime = () => getTime() + offsetMs;
  }, durationMs);
}

export const WEATHER_SCENARIOS = [
  {
    name: 'weather',
    appOptions: { locationState: { accessMode: 'denied' } },
    async run(app) {
      const { t, host } = app;
      await app.press(matchPart(t('weather:tile.noForecast')));
      await app.capture('offline, no forecast');
      host.setFaults([{ type: 'delay', delayMs: 2000, pathPrefix: '/v1' }]);
      await app.callFake('network', 'setConnection', 'wifi');
      await app.capture('loading');
      await app.page.getByTestId('current-temperature').waitFor();
      await app.captureScrolling('forecast', 3);

      await advanceClock(app, 3 * HOUR_MS);
      await app.callFake('network', 'setConnection', 'offline');
      await app.capture('offline, old forecast');
      host.setFaults([{ type: 'refuse', pathPrefix: '/v1' }]);
      await app.callFake('network', 'setConnection', 'wifi');
      await app.waitForText(t('weather:failure.title'));
      await app.capture('update failed');

      host.setFaults([]);
      host.setWeatherScenario('local storms');
      await app.press(t('weather:refresh'));
      await app.press(matchPart(t('weather:changeMunicipality')));
      await app.press(matchPart(t('weather:nearest.title')));
      await app.capture('municipalities, location denied');
      await app.fill(t('weather:picker.search'), 'zzz');
      await app.capture('municipalities, no match');

      await openRecord(app, 'cruises', 'elblag-buczyniec-cruise');
      await app.capture('storm warning on a cruise');
      await app.scrollTo(t('weather:outlookTitle'), 'heading');
      await app.capture('outlook on a cruise');
    },
  },
];
