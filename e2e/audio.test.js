import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl, findText, pressControl } from './support/controls.js';
import { dragMouse, setUpPoiMedia } from './support/poiMedia.js';
import { setUpPreview } from './support/preview.js';

const openApp = setUpPreview();
const openPoiWithMedia = setUpPoiMedia(openApp);

function waitForPosition(page, minimumSeconds) {
  return page.waitForFunction(
    (seconds) => globalThis.document.querySelector('[role=slider]')?.ariaValueNow >= seconds,
    minimumSeconds,
  );
}

test('acceptance 2: offline with the pack, the audio advances and the pictures load', async () => {
  const { page, pageErrors } = await openPoiWithMedia();

  await pressControl(page, 'Play audio guide');

  await waitForPosition(page, 2);
  await findText(page, 'Synthetic voice').waitFor();
  await page.waitForFunction(() => {
    const images = [...globalThis.document.querySelectorAll('[data-testid=pager] img')];
    const loadedImages = images.filter(
      ({ src, naturalWidth }) => /^blob:/.test(src) && naturalWidth,
    );
    return loadedImages.length === 3;
  });
  assert.deepEqual(pageErrors, []);
});

test('acceptance 3: without the pack, a place has a placeholder and "Download media"', async () => {
  const { page, pageErrors } = await openApp();

  await pressControl(page, /Start here/);

  await findText(page, 'Themed illustration').waitFor();
  await findControl(page, /Download media/).waitFor();
  assert.deepEqual(pageErrors, []);
});

test('a narration that is dragged to its end finishes, and can be played again', async () => {
  const { page, pageErrors } = await openPoiWithMedia();
  await pressControl(page, 'Play audio guide');
  await waitForPosition(page, 1);
  const { x, y, width, height } = await page.getByTestId('seek-slider').boundingBox();

  await dragMouse(page, { fromX: x + 10, toX: x + width - 14, y: y + height / 2 });
  await page.getByTestId('seek-slider').waitFor({ state: 'detached' });
  await pressControl(page, 'Play audio guide');

  await waitForPosition(page, 1);
  assert.deepEqual(pageErrors, []);
});

test('the mini player keeps a narration playing on another screen', async () => {
  const { page, pageErrors } = await openPoiWithMedia();
  await pressControl(page, 'Play audio guide');

  await pressControl(page, 'Back');
  await pressControl(page, /Now playing/);

  await waitForPosition(page, 3);
  assert.deepEqual(pageErrors, []);
});
