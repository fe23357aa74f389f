import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl, findText, pressControl } from './support/controls.js';
import { dragMouse } from './support/gestures.js';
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
  const { page } = await openAppWithFavourite();

  await page.reload();
  await pressControl(page, /Favourites/);

  assert.match(await page.getByTestId('saved-buczyniec-plane').innerText(), /Visit at 10/);
});

test('acceptance 5: swiping the only favourite away shows the empty state', async () => {
  const { page } = await openAppWithFavourite();
  await pressControl(page, 'Back');
  await pressControl(page, /Favourites/);
  const row = page.getByTestId('saved-buczyniec-plane');
  // Hovering waits for the end of the screen transition.
  await row.hover();
  const y = (await row.boundingBox()).y + 30;

  await dragMouse(page, { from: { x: 300, y }, to: { x: 60, y } });

  await findText(page, 'No favourites yet').waitFor();
});
