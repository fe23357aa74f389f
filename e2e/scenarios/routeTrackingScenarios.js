import { offsetPosition } from '../../dev/simulation/routePositions.js';
import { getPositionAtKm } from '../../src/routeTracking/utils/routeLine.js';
import { getShippedRoute } from '../../tests/support/routeFixtures.js';
import { matchPart } from '../support/appDriver.js';
import { getRecord, moveTo, openRecord } from './steps.js';

export const CRUISE_ID = 'elblag-buczyniec-cruise';
const TRAIL_ID = 'green-velo-elblag';

export function moveToKm(app, routeId, km, offset = {}) {
  return moveTo(app, offsetPosition(getPositionAtKm(getShippedRoute(routeId).line, km), offset));
}

export async function followCruise(app) {
  await openRecord(app, 'cruises', CRUISE_ID);
  await app.press(app.t('routeTracking:follow.cruises'));
}

async function captureStatus(app, status) {
  await app.waitForText(app.t(`routeTracking:status.${status}.title`));
  await app.capture(status);
}

export const ROUTE_TRACKING_SCENARIOS = [
  {
    name: 'follow',
    appOptions: { locationState: { accessMode: 'granted', position: null } },
    async run(app) {
      const { t } = app;
      await followCruise(app);
      await captureStatus(app, 'searching');
      await moveTo(app, { lat: 52.23, lon: 21.01 });
      await captureStatus(app, 'far');
      await moveToKm(app, CRUISE_ID, 15);
      await app.callFake('speech', 'finishAll');
      await moveToKm(app, CRUISE_ID, 20.3);
      await app.captureScrolling('on board', 3);
      await app.press(t('routeTracking:stop.label'));
      await app.capture('stop dialog');
      await app.press(t('routeTracking:stop.cancel'));
      await moveToKm(app, CRUISE_ID, getShippedRoute(CRUISE_ID).line.lengthKm);
      await captureStatus(app, 'finished');
    },
  },
  {
    name: 'follow-problems',
    appOptions: { locationState: { accessMode: 'granted', position: null } },
    async run(app) {
      const { t } = app;
      await followCruise(app);
      await app.goBack();
      await openRecord(app, 'trails', TRAIL_ID);
      await app.press(t('routeTracking:follow.trails'));
      await app.capture('another route is followed');
      await app.press(t('routeTracking:replace.confirm'));
      await app.waitForText(t('routeTracking:status.searching.title'));
      await moveToKm(app, TRAIL_ID, 1);
      await moveToKm(app, TRAIL_ID, 2);
      await moveToKm(app, TRAIL_ID, 2, { northMeters: 250, eastMeters: -100 });
      await captureStatus(app, 'offTrail');
      await app.callFake('location', 'setAccessMode', 'approximate');
      await captureStatus(app, 'approximate');
      await app.callFake('location', 'setAccessMode', 'denied');
      await captureStatus(app, 'denied');
    },
  },
  {
    name: 'activity-bars',
    appOptions: { locationState: { accessMode: 'granted', position: null } },
    async run(app) {
      const { t } = app;
      await app.press(t('settings:title'));
      await app.press(t('mediaPack:actionNames.download'));
      await app.goBack();
      await app.capture('download');
      await followCruise(app);
      await moveToKm(app, CRUISE_ID, 0);
      await app.goBack();
      await app.press(t('audio:pause'));
      await app.capture('download, Follow and player');
      await openRecord(app, 'quests', 'on-board-quest');
      await app.capture('under a footer');
      await app.press(t('quests:detail.play'));
      await app.fill(t('quests:team.name'), 'Blue');
      await app.press(t('quests:team.create'));
      await app.press(t('quests:briefing.start'));
      await app.scrollTo(t('quests:play.pause'));
      await app.capture('player in a quest');
      await app.press(t('quests:play.place'));
      await app.press(matchPart(app.localize(getRecord('trails', 'elblag-buczyniec'), 'name')));
      await app.press(t('quests:playQuest'));
      await app.scrollTo(matchPart(t('quests:runningTeam', { team: 'Blue' })));
      await app.capture('quest page with the clock running');
    },
  },
];
