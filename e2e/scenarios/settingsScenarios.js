import { matchPart } from '../support/appDriver.js';

async function captureMediaCard(app, status, actionName) {
  await app.waitForText(app.t(`mediaPack:status.${status}`));
  await app.scrollTo(app.t(`mediaPack:actionNames.${actionName}`));
  await app.capture(`media, ${status}`);
}

export const SETTINGS_SCENARIOS = [
  {
    name: 'settings',
    async run(app) {
      await app.press(app.t('settings:title'));
      await app.captureScrolling('offline');
      await app.press(matchPart(app.t('settings:about.title')));
      await app.captureScrolling('about', 3);
    },
  },
  {
    name: 'downloads',
    appOptions: { connection: 'cellular' },
    async run(app) {
      const { t, host } = app;
      await app.press(t('settings:title'));
      await app.press(t('map:tiles.actionLabels.download'));
      await app.press(t('mediaPack:actionNames.download'));
      await captureMediaCard(app, 'waitingForWifi', 'allowMobileData');

      await app.page.evaluate(() => globalThis.devServices.map.tilePack.setBehavior('fail'));
      await app.callFake('fileSystem', 'setFreeBytes', 1000);
      await app.callFake('network', 'setConnection', 'wifi');
      await captureMediaCard(app, 'lowStorage', 'retry');
      await app.scrollTo(t('map:tiles.actionLabels.retry'));
      await app.capture('map, failed');

      await app.page.evaluate(() => globalThis.devServices.map.tilePack.setBehavior('succeed'));
      await app.press(t('map:tiles.actionLabels.retry'));
      await app.callFake('fileSystem', 'setFreeBytes');
      host.setFaults([{ type: 'hang', pathPrefix: '/media/', skipCount: 4 }]);
      await app.press(t('mediaPack:actionNames.retry'));
      await captureMediaCard(app, 'downloading', 'pause');
      await app.press(t('mediaPack:actionNames.pause'));
      await captureMediaCard(app, 'paused', 'resume');

      host.setFaults([]);
      await app.press(t('mediaPack:actionNames.resume'));
      await app.waitForText(t('settings:offline.readyHint'));
      await captureMediaCard(app, 'complete', 'remove');
      await app.press(t('mediaPack:actionNames.remove'));
      await app.capture('delete dialog');
    },
  },
];
