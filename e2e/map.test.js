import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { findControl, findText, openTab, pressControl } from './support/controls.js';
import { setUpPreview, VIEWPORTS } from './support/preview.js';

const { pois } = JSON.parse(readFileSync('content/dist/content.json', 'utf8'));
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

async function measureCanalHeight(page) {
  const canal = page.getByTestId('map-overview').locator('svg path').last();
  return (await waitForStableBox(page, canal)).height;
}

/** Resolves with the factor by which `performGesture` enlarges a map that has no pins. */
async function measureZoomFactor(performGesture, options) {
  const { page } = await openMap(options);
  await page.getByRole('searchbox').fill('no such place');
  await pressControl(page, 'Show map');
  const initialHeight = await measureCanalHeight(page);
  await performGesture(page);
  return (await measureCanalHeight(page)) / initialHeight;
}

async function pinchOut(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: MAP_POINT.x + offset, y: MAP_POINT.y })),
    });
  await sendTouches('touchStart', [-30, 30]);
  for (let offset = 35; offset <= 130; offset += 5) {
    await sendTouches('touchMove', [-offset, offset]);
  }
  await sendTouches('touchEnd', []);
}

/** Runs in the page, which has no system text size. */
function doubleTextSize(textElements) {
  for (const element of textElements.filter(({ ariaHidden }) => !ariaHidden)) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(2 * ${fontSize})`;
    element.style.lineHeight = `calc(2 * ${lineHeight})`;
  }
}

test('acceptance 1: offline, the monument chip leaves only monuments', async () => {
  const monuments = pois.filter((poi) => poi.category_id === 'monument');
  const countMonuments = (label) =>
    Number(label.match(/^Group of (\d+)/)?.[1] ?? monuments.some((poi) => poi.title_en === label));
  const { page, pageErrors } = await openMap();

  await pressControl(page, 'Monuments', 'checkbox');

  const pinLabels = await page
    .getByTestId('map-overview')
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  assert.ok(pinLabels.every(countMonuments));
  assert.equal(sumBy(pinLabels, countMonuments), monuments.length);

  await findText(page, 'Map tiles not downloaded').waitFor();
  await pressControl(page, 'List');
  await findText(page, `${monuments.length} places`).waitFor();
  await page.getByTestId('result-buczyniec-plane').click();
  await findControl(page, 'Show on map').waitFor();
  assert.deepEqual(pageErrors, []);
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

  await pin.hover();
  await page.mouse.down();
  await page.mouse.move(start.x + 122, start.y + 22, { steps: 10 });
  await page.waitForTimeout(200);
  await page.mouse.up();

  assert.ok((await waitForStableBox(page, pin)).x > start.x + 70);
  assert.equal(await page.getByTestId('poi-sheet').count(), 0);
});

test('the wheel zooms', async () => {
  const factor = await measureZoomFactor(async (page) => {
    await page.mouse.move(MAP_POINT.x, MAP_POINT.y);
    await page.mouse.wheel(0, -240);
  });
  assert.ok(factor > 1.5, `zoom factor is ${factor}`);
});

test('a double tap zooms', async () => {
  const factor = await measureZoomFactor((page) => page.mouse.dblclick(MAP_POINT.x, MAP_POINT.y));
  assert.ok(factor > 1.5, `zoom factor is ${factor}`);
});

test('a pinch zooms', async () => {
  const factor = await measureZoomFactor(pinchOut, { contextOptions: { hasTouch: true } });
  assert.ok(factor > 1.5, `zoom factor is ${factor}`);
});

test('at width 320 and 200% text the longest Polish title wraps above a reachable button', async () => {
  const poi = maxBy(pois, ({ title_pl: title }) => title.length);
  const { page } = await openMap({ language: 'pl', viewport: VIEWPORTS.small });
  await page.getByRole('searchbox').fill(poi.title_pl);
  await page.getByTestId(`result-${poi.id}`).click();
  const sheet = page.getByTestId('poi-sheet');
  await sheet.waitFor();

  await sheet.locator('[dir]').evaluateAll(doubleTextSize);

  const title = await waitForStableBox(page, sheet.getByRole('heading'));
  assert.ok(title.height > 48 && title.x + title.width <= 320);
  await pressControl(page, 'Szczegóły');
  await findControl(page, 'Pokaż na mapie').waitFor();
});
