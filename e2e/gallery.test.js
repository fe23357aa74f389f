import { test } from 'node:test';
import { findControl, findText, pressControl } from './support/controls.js';
import { dragMouse, pinchOut } from './support/gestures.js';
import { openPoiWithMedia, setUpPoiMedia } from './support/poiMedia.js';
import { setUpPreview } from './support/preview.js';

const CENTER = { x: 195, y: 430 };

const openApp = setUpPreview();
const hostDirectory = setUpPoiMedia();

async function openPoi(options) {
  const { page } = await openApp({ ...options, hostDirectory });
  await openPoiWithMedia(page);
  return page;
}

async function openViewer(options) {
  const page = await openPoi(options);
  await pressControl(page, 'Illustration, 1 of 3. Open full screen');
  await waitForPictureWidth(page, 390);
  return page;
}

function waitForPictureWidth(page, minimumWidth) {
  return page.waitForFunction((width) => {
    const image = document.querySelector('[data-testid=zoomable-pictures] img');
    return image?.getBoundingClientRect().width >= width;
  }, minimumWidth);
}

test('a swipe on the place shows the next picture', async () => {
  const page = await openPoi();

  await dragMouse(page, { from: { x: 340, y: 200 }, to: { x: 60, y: 200 } });

  await findText(page, 'Diagram · 2 / 3').waitFor();
});

test('a swipe in the viewer shows the next picture', async () => {
  const page = await openViewer();

  await dragMouse(page, { from: { x: 370, y: CENTER.y }, to: { x: 20, y: CENTER.y } });

  await findText(page, '2 of 3').waitFor();
});

test('a double tap zooms in', async () => {
  const page = await openViewer();

  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await waitForPictureWidth(page, 780);
  await findControl(page, 'Zoom out').waitFor();
});

test('a pinch zooms in', async () => {
  const page = await openViewer({ contextOptions: { hasTouch: true } });

  await pinchOut(page, CENTER);

  await findControl(page, 'Zoom out').waitFor();
  await waitForPictureWidth(page, 600);
});

test('the zoom button enlarges the picture', async () => {
  const page = await openViewer();

  await pressControl(page, 'Zoom in');

  await waitForPictureWidth(page, 780);
});
