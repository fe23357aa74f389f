import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { CRUISE_ID, followCruise, moveToKm } from '../scenarios/routeTrackingScenarios.js';
import { runScenario } from '../scenarios/runScenario.js';
import { openFeaturedPoi, openRecord } from '../scenarios/steps.js';
import { matchPart } from '../support/appDriver.js';
import { VIEWPORTS } from '../support/preview.js';

const IMAGE_PATH = 'docs/images/screens.webp';
const GAP = 20;
const { width: WIDTH, height: HEIGHT } = VIEWPORTS.large;
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

const README_SCENARIO = {
  appOptions: { connection: 'wifi', locationState: { accessMode: 'granted' } },
  async run(app) {
    const { t } = app;
    await app.press(t('settings:title'));
    await app.press(t('mediaPack:actionNames.download'));
    await app.waitForText(t('mediaPack:completed'));
    await app.page.getByText(t('mediaPack:completed')).waitFor({ state: 'hidden' });
    await app.goBack();
    await app.capture('home');
    await openFeaturedPoi(app);
    await app.capture('place');
    await app.goBack();

    await app.callFake('location', 'setPosition', null);
    await followCruise(app);
    await moveToKm(app, CRUISE_ID, 20.3);
    await app.capture('follow');
    await app.press(t('routeTracking:stop.label'));
    await app.press(t('routeTracking:stop.confirm'));

    await openRecord(app, 'quests', 'elblag-quest');
    await app.capture('quest');
    await app.openTab('Home');
    await app.press(matchPart(t('weather:title')));
    await app.capture('weather');
  },
};

function roundCorners(screenshot) {
  return sharp(screenshot)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

/** Writes a row of screens for the README, and resolves with the image's path. */
export async function writeReadmeImage({ openApp, hostDirectory }) {
  const screens = [];
  await runScenario(README_SCENARIO, {
    openApp,
    appOptions: { language: 'en', hostDirectory },
    onState: async (page) => screens.push(await roundCorners(await page.screenshot())),
  });
  const size = { width: screens.length * (WIDTH + GAP) + GAP, height: HEIGHT + 2 * GAP };
  mkdirSync(path.dirname(IMAGE_PATH), { recursive: true });
  await sharp({ create: { ...size, channels: 3, background: '#2a2c35' } })
    .composite(
      screens.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })),
    )
    .webp({ quality: 85 })
    .toFile(IMAGE_PATH);
  return IMAGE_PATH;
}
