import assert from 'node:assert/strict';
import { test } from 'node:test';
import { difference, maxBy, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { readShippedContent } from '../tests/support/shippedContent.js';
import { waitUntil } from '../tests/support/waitUntil.js';
import { findControl, findText, openTab, pressControl } from './support/controls.js';
import { emulateFontScale } from './support/fontScale.js';
import { dragMouse, pinchOut } from './support/gestures.js';
import { setUpPreview, VIEWPORTS } from './support/preview.js';

const { pois } = readShippedContent();
const MONUMENT_TITLES = pois
  .filter((poi) => poi.category_id === 'monument')
  .map((poi) => poi.title_en);
const MAP_POINT = { x: 200, y: 520 };

const openApp = setUpPreview();

async function openMap(options) {
  const app = await openApp(options);
  await openTab(app.page, 'Map');
  await app.page.getByRole('searchbox').waitFor();
  return app;
}

/** Resolves with the box of `locator` once two readings agree, which ends a camera animation. */
async function waitForStableBox(page, locator) {
  let previousBox;
  let box = await locator.boundingBox();
  do {
    await page.waitForTimeout(300);
    [previousBox, box] = [box, await locator.boundingBox()];
  } while (box.x !== previousBox.x || box.y !== previousBox.y);
  return box;
}

/** Resolves with the titles of the single pins, and the number of places in pins and clusters. */
async function readPins(page) {
  const labels = await page
    .getByTestId('map-overview')
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  const [clusterLabels, titles] = partition(labels, (label) => label.startsWith('Group of'));
  const clusteredCount = sumBy(clusterLabels, (label) => Number(label.match(/\d+/)[0]));
  return { titles, poiCount: titles.length + clusteredCount };
}

test('acceptance 1: offline, the monument chip leaves only monuments on the map', async () => {
  const { page } = await openMap();
  await findText(page, 'Map tiles not downloaded').waitFor();

  await pressControl(page, 'Monuments', 'checkbox');

  await waitUntil(async () => (await readPins(page)).poiCount === MONUMENT_TITLES.length);
  assert.deepEqual(difference((await readPins(page)).titles, MONUMENT_TITLES), []);
});

test('acceptance 1: offline, the list has the monuments, and a row opens its place', async () => {
  const { page } = await openMap();
  await pressControl(page, 'Monuments', 'checkbox');

  await pressControl(page, 'List');
  await findText(page, `${MONUMENT_TITLES.length} places`).waitFor();
  await page.getByTestId('result-buczyniec-plane').click();

  await findControl(page, 'Show on map').waitFor();
});

test('"Show on map" opens the sheet of the place, and "Back" returns to it', async () => {
  const { page } = await openApp();
  await pressControl(page, /Start here/);
  await pressControl(page, 'Show on map');
  await page.getByTestId('poi-sheet').getByText('Buczyniec inclined plane').waitFor();

  await pressControl(page, 'Back');

  await findControl(page, 'Show on map').waitFor();
});

test('a drag that starts on a pin pans the map and opens nothing', async () => {
  const { page } = await openMap();
  const pin = findControl(page, 'Kamieniec Palace');
  const start = await waitForStableBox(page, pin);
  const from = { x: start.x + start.width / 2, y: start.y + start.height / 2 };

  await dragMouse(page, { from, to: { x: from.x + 100, y: from.y }, holdMs: 200 });

  assert.ok((await waitForStableBox(page, pin)).x > start.x + 70);
  assert.equal(await page.getByTestId('poi-sheet').count(), 0);
});

const ZOOM_GESTURES = [
  {
    name: 'the wheel',
    async performGesture(page) {
      await page.mouse.move(MAP_POINT.x, MAP_POINT.y);
      await page.mouse.wheel(0, -240);
    },
  },
  { name: 'a double tap', performGesture: (page) => page.mouse.dblclick(MAP_POINT.x, MAP_POINT.y) },
  { name: 'a pinch', hasTouch: true, performGesture: (page) => pinchOut(page, MAP_POINT) },
];

for (const { name, hasTouch, performGesture } of ZOOM_GESTURES) {
  test(`${name} zooms in`, async () => {
    const { page } = await openMap({ contextOptions: { hasTouch } });
    // A search without results removes the pins, which a gesture could otherwise press.
    await page.getByRole('searchbox').fill('no such place');
    await pressControl(page, 'Show map');
    const canal = page.getByTestId('map-overview').locator('svg path').last();
    const initialBox = await waitForStableBox(page, canal);

    await performGesture(page);

    await waitUntil(async () => (await canal.boundingBox()).height > 1.5 * initialBox.height);
  });
}

test('at width 320 and 200% text the longest Polish title wraps above a reachable button', async () => {
  const poi = maxBy(pois, ({ title_pl: title }) => title.length);
  const { page } = await openMap({
    language: 'pl',
    viewport: VIEWPORTS.small,
    preparePage: (newPage) => emulateFontScale(newPage, 2),
  });
  await page.getByRole('searchbox').fill(poi.title_pl);
  await page.getByTestId(`result-${poi.id}`).click();

  const title = await waitForStableBox(page, page.getByTestId('poi-sheet').getByRole('heading'));
  assert.ok(title.height > 48 && title.x + title.width <= 320);
  await pressControl(page, 'Szczegóły');
  await findControl(page, 'Pokaż na mapie').waitFor();
});
