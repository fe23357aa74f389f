import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl, findText, pressControl } from './support/controls.js';
import { dragMouse, setUpPoiMedia } from './support/poiMedia.js';
import { setUpPreview } from './support/preview.js';

const openPoiWithMedia = setUpPoiMedia(setUpPreview());

async function openViewer(options) {
  const app = await openPoiWithMedia(options);
  await pressControl(app.page, 'Illustration, 1 of 3. Open full screen');
  await waitForPictureWidth(app.page, 390);
  return app;
}

function waitForPictureWidth(page, minimumWidth) {
  return page.waitForFunction((width) => {
    const image = globalThis.document.querySelector('[data-testid=zoomable-pictures] img');
    return image?.getBoundingClientRect().width >= width;
  }, minimumWidth);
}

test('a swipe on the place shows the next picture', async () => {
  const { page, pageErrors } = await openPoiWithMedia();

  await dragMouse(page, { fromX: 340, toX: 60, y: 200 });

  await findText(page, 'Diagram · 2 / 3').waitFor();
  assert.deepEqual(pageErrors, []);
});

test('a swipe in the viewer shows the next picture', async () => {
  const { page, pageErrors } = await openViewer();

  await dragMouse(page, { fromX: 370, toX: 20, y: 430 });

  await findText(page, '2 of 3').waitFor();
  assert.deepEqual(pageErrors, []);
});

test('a double tap zooms in', async () => {
  const { page } = await openViewer();

  await page.mouse.dblclick(195, 430);

  await waitForPictureWidth(page, 780);
  await findControl(page, 'Zoom out').waitFor();
});

test('a pinch zooms in', async () => {
  const { page } = await openViewer({ contextOptions: { hasTouch: true } });
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, spread) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 430 })),
    });

  await dispatchTouches('touchStart', 40);
  for (let spread = 50; spread <= 160; spread += 10) {
    await dispatchTouches('touchMove', spread);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await findControl(page, 'Zoom out').waitFor();
  await waitForPictureWidth(page, 600);
});

test('the zoom button enlarges the picture', async () => {
  const { page } = await openViewer();

  await pressControl(page, 'Zoom in');

  await waitForPictureWidth(page, 780);
});
