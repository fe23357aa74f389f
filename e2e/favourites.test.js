import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl, findText, pressControl } from './support/controls.js';
import { setUpPreview } from './support/preview.js';

const openApp = setUpPreview();

async function openAppWithFavourite() {
  const app = await openApp();
  await pressControl(app.page, /Start here/);
  await pressControl(app.page, 'Add to favourites');
  await pressControl(app.page, 'Add note');
  await findControl(app.page, 'Your note', 'textbox').fill('Visit at 10');
  await pressControl(app.page, 'Save note');
  await findControl(app.page, 'Edit note').waitFor();
  return app;
}

test('acceptance 4: a favourite with a note survives a restart', async () => {
  const { page, pageErrors } = await openAppWithFavourite();

  await page.reload();
  await pressControl(page, /Favourites/);

  assert.match(await page.getByTestId('saved-buczyniec-plane').innerText(), /Visit at 10/);
  assert.deepEqual(pageErrors, []);
});

test('acceptance 5: swiping the only favourite away shows the empty state', async () => {
  const { page, pageErrors } = await openAppWithFavourite();
  await pressControl(page, 'Back');
  await pressControl(page, /Favourites/);

  await page.getByTestId('saved-buczyniec-plane').hover({ position: { x: 280, y: 30 } });
  const { y } = await page.getByTestId('saved-buczyniec-plane').boundingBox();
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 12 });
  await page.mouse.up();

  await findText(page, 'No favourites yet').waitFor();
  assert.deepEqual(pageErrors, []);
});
