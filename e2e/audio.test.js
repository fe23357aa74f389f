import { test } from 'node:test';
import { findControl, findText, pressControl } from './support/controls.js';
import { dragMouse } from './support/gestures.js';
import { openPoiWithMedia, setUpPoiMedia } from './support/poiMedia.js';
import { setUpPreview } from './support/preview.js';

const openApp = setUpPreview();
const hostDirectory = setUpPoiMedia();

async function openPoi() {
  const { page } = await openApp({ hostDirectory });
  await openPoiWithMedia(page);
  return page;
}

function waitForPosition(page, minimumSeconds) {
  return page.waitForFunction(
    (seconds) => document.querySelector('[role=slider]')?.ariaValueNow >= seconds,
    minimumSeconds,
  );
}

test('acceptance 2: offline with the pack, the audio advances and the pictures load', async () => {
  const page = await openPoi();

  await pressControl(page, 'Play audio guide');

  await waitForPosition(page, 2);
  await findText(page, 'Synthetic voice').waitFor();
  await page.waitForFunction(() => {
    const images = [...document.querySelectorAll('[data-testid=pager] img')];
    const loadedImages = images.filter(
      ({ src, naturalWidth }) => /^blob:/.test(src) && naturalWidth,
    );
    return loadedImages.length === 3;
  });
});

test('acceptance 3: without the pack, a place has a placeholder and "Download media"', async () => {
  const { page } = await openApp();

  await pressControl(page, /Start here/);

  await findText(page, 'Generic illustration').waitFor();
  await findControl(page, /Download media/).waitFor();
});

test('a narration that is dragged to its end finishes, and can be played again', async () => {
  const page = await openPoi();
  await pressControl(page, 'Play audio guide');
  await waitForPosition(page, 1);
  const { x, y, width, height } = await page.getByTestId('seek-slider').boundingBox();
  const centerY = y + height / 2;

  await dragMouse(page, { from: { x: x + 10, y: centerY }, to: { x: x + width - 14, y: centerY } });
  await page.getByTestId('seek-slider').waitFor({ state: 'detached' });
  await pressControl(page, 'Play audio guide');

  await waitForPosition(page, 1);
});

test('the mini player keeps a narration playing on another screen', async () => {
  const page = await openPoi();
  await pressControl(page, 'Play audio guide');

  await pressControl(page, 'Back');
  await pressControl(page, /Now playing/);

  await waitForPosition(page, 3);
});
