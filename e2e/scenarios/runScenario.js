import { copyFileSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAppDriver } from '../support/appDriver.js';
import { emulateFontScale } from '../support/fontScale.js';
import { buildPoiMedia } from '../support/poiMedia.js';
import { installServiceOverrides } from '../support/serviceOverrides.js';

/** A summer morning, so that the season and the sky are the same in every run. */
const START_TIME = Date.parse('2027-06-25T08:40:00Z');

// Chromium logs each request that a scenario makes fail on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

/** Builds a host with the current content version and a small media pack; the caller deletes it. */
export function buildHostDirectory() {
  const hostDirectory = mkdtempSync(path.join(tmpdir(), 'steenke-host-'));
  buildPoiMedia(hostDirectory);
  copyFileSync('content/dist/version.json', path.join(hostDirectory, 'version.json'));
  return hostDirectory;
}

/**
 * Runs `scenario` in a new install, and calls `onState(page, stateName)` in each of its states.
 * `appOptions` are those of `openApp`, plus `fontScale`. Resolves with the unexpected errors.
 */
export async function runScenario(scenario, { openApp, appOptions, onState }) {
  const { language, fontScale } = appOptions;
  const timeOffsetMs = START_TIME - Date.now();
  const consoleErrors = [];

  async function preparePage(page) {
    page.on('console', (message) => {
      if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
        consoleErrors.push(message.text());
      }
    });
    await installServiceOverrides(page, { timeOffsetMs });
    if (fontScale) await emulateFontScale(page, fontScale);
  }

  const { page, host, pageErrors } = await openApp({
    ...appOptions,
    ...scenario.appOptions,
    hostOptions: { getTime: () => Date.now() + timeOffsetMs },
    preparePage,
  });
  try {
    // Home and the first run have the app's name as their heading; the install screen has not.
    await page.getByRole('heading', { name: 'Steenke' }).first().waitFor();
    await scenario.run(
      createAppDriver({ page, host, language, onState: (stateName) => onState(page, stateName) }),
    );
  } catch (error) {
    await onState(page, 'where the scenario failed');
    throw error;
  } finally {
    await page.close();
  }
  return [...pageErrors, ...consoleErrors].filter((text) => !scenario.expectedError?.test(text));
}
