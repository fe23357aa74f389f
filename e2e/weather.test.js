import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl, findText, pressControl } from './support/controls.js';
import { setUpPreview } from './support/preview.js';
import { callFake } from './support/serviceOverrides.js';

const HOUR_MS = 60 * 60 * 1000;

const openApp = setUpPreview();

/** Goes online with the app's clock at `time`, and waits for the forecast on Home. */
async function cacheForecast(page, time) {
  await findText(page, '7-day forecast').waitFor();
  await page.evaluate((fixedTime) => {
    globalThis.devServices.clock.getTime = () => fixedTime;
  }, time);
  await callFake(page, 'network', 'setConnection', 'wifi');
  await findText(page, '21 °C in Ostróda').waitFor();
}

test('acceptance 10: a forecast cached 3 hours ago shows 7 days and its age offline', async () => {
  const { page } = await openApp();
  await cacheForecast(page, Date.now() - 3 * HOUR_MS);
  await callFake(page, 'network', 'setConnection', 'offline');

  await page.reload();
  await pressControl(page, /^Weather, /);

  await findText(page, /^Updated .*\s· 3 h old$/).waitFor();
  assert.equal(await page.getByTestId('forecast-day').count(), 7);
});

test('acceptance 11: offline without a cache, a picked municipality needs a connection', async () => {
  const { page } = await openApp();
  await pressControl(page, /^Weather, /);

  await pressControl(page, /change municipality/);
  await pressControl(page, /^Pasłęk/, 'radio');

  await findControl(page, 'Pasłęk, change municipality').waitFor();
  await findText(page, 'Forecast needs a connection').waitFor();
});

test("a phone on Toronto time shows the canal's day and time", async () => {
  // It is still Thursday evening in Toronto.
  const time = Date.parse('2026-06-26T01:30Z');
  const { page } = await openApp({
    contextOptions: { timezoneId: 'America/Toronto' },
    hostOptions: { getTime: () => time },
  });
  await cacheForecast(page, time);

  await pressControl(page, /^Weather, /);

  await findText(page, 'Updated at 03:30').waitFor();
  await findText(page, 'Sunrise 04:12 · Sunset 21:14').waitFor();
  const today = page.getByTestId('forecast-day').filter({ hasText: 'Today' });
  assert.match(await today.getAttribute('aria-label'), /^Friday,? 26 June/);
});
