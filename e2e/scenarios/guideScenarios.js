import { matchPart } from '../support/appDriver.js';
import { getRecord, moveTo, openFeaturedPoi, openRecord, selectPoi } from './steps.js';

/** The app reads the location permission again only when it returns to the foreground. */
async function reopenMap(app, accessMode) {
  await app.callFake('location', 'setAccessMode', accessMode);
  await app.restart();
  await app.openTab('Map');
}

export const GUIDE_SCENARIOS = [
  {
    name: 'map',
    appOptions: { locationState: { accessMode: 'denied' } },
    async run(app) {
      const { t, localize } = app;
      await app.openTab('Map');
      await app.capture('without tiles');
      await app.press(t('map:location.show'));
      await app.capture('location denied');
      await reopenMap(app, 'approximate');
      await app.press(t('map:location.show'));
      await app.capture('location approximate');

      await reopenMap(app, 'granted');
      await moveTo(app, { lat: 53.99, lon: 19.61 });
      await app.press(t('map:location.show'));
      await app.press(localize(getRecord('categories', 'monument'), 'name'), 'checkbox');
      await app.capture('filter and position');
      await app.press(t('map:showList'));
      await app.capture('list');
      await app.fill(t('map:search.label'), 'zzz', 'searchbox');
      await app.capture('no results');
      await app.fill(t('map:search.label'), 'locks near elblag', 'searchbox');
      await app.capture('nearest to a town');
      await app.press(t('map:search.clear'));
      await app.press(t('map:showMap'));
      await selectPoi(app, 'buczyniec-plane');
      await app.capture('sheet');
      await app.press(t('favourites:favourites.add'));
      await app.press(t('favourites:favourites.remove'));
      await app.capture('sheet with a toast');
      await moveTo(app, { lat: 52.23, lon: 21.01 });
      await app.press(t('map:location.show'));
      await app.capture('position outside the region');
    },
  },
  {
    name: 'map-failure',
    async run(app) {
      await app.page.evaluate(() => {
        globalThis.devServices.map.MapView = ({ onLoadError }) => void setTimeout(onLoadError);
      });
      await app.openTab('Map');
      await app.waitForText(app.t('map:failure.title'));
      await app.capture('list in place of the map');
    },
  },
  {
    name: 'place',
    async run(app) {
      const { t } = app;
      await openFeaturedPoi(app);
      await app.captureScrolling('without media');
      await app.press(t('audio:readAloud'));
      await app.capture('reading aloud');
      await app.press(t('pois:showOnMap'));
      await app.capture('on the map');
      await app.press(t('audio:stop'));
      await app.openTab('Map');
      await selectPoi(app, 'buczyniec-campsite');
      await app.press(t('map:sheet.details'));
      await app.captureScrolling('campsite', 2);
    },
  },
  {
    name: 'place-media',
    appOptions: { connection: 'wifi' },
    async run(app) {
      const { t } = app;
      await openFeaturedPoi(app);
      await app.press(matchPart(t('mediaPack:actions.download')));
      await app.waitForText(t('mediaPack:completed'));
      await app.capture('download finished');
      await app.press(t('audio:play'));
      await app.captureScrolling('playing', 3);
      await app.press(t('audio:pause'));
      await app.press(t('gallery:kinds.diagram'));
      await app.capture('gallery, diagram');
      await app.press(t('gallery:next'));
      await app.capture('gallery, map');
    },
  },
  {
    name: 'trails',
    appOptions: { connection: 'wifi' },
    async run(app) {
      await app.openTab('Trails');
      await app.capture('list');
      await openRecord(app, 'trails', 'elblag-buczyniec');
      await app.captureScrolling('water trail');
      await app.press(app.t('pois:showOnMap'));
      await app.capture('on the map');
      await app.press(app.localize(getRecord('categories', 'heritage'), 'name'), 'checkbox');
      await app.capture('on the map, with a filter');
      await app.goBack();
      await app.goBack();
      await openRecord(app, 'trails', 'elblag-old-town-walk');
      await app.captureScrolling('schematic walk', 2);
      await app.press(app.t('common:expand'));
      await app.capture('whole description');
    },
  },
  {
    name: 'cruises',
    async run(app) {
      await app.openTab('Cruises');
      await app.captureScrolling('list', 2);
      await openRecord(app, 'cruises', 'elblag-buczyniec-cruise');
      await app.captureScrolling('cruise, offline');
    },
  },
];
