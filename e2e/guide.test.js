import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import { findControl, findText, openTab, pressControl } from './support/controls.js';
import { setUpPreview } from './support/preview.js';

const openApp = setUpPreview();

async function openBuczyniecFromMap() {
  const app = await openApp();
  await openTab(app.page, 'Map');
  await findControl(app.page, 'Search places', 'searchbox').fill('POCHYLNIA buczyniec');
  await app.page.getByTestId('result-buczyniec-plane').click();
  await pressControl(app.page, 'Details');
  return app;
}

test('offline, a place found on the map leads to a cruise that passes it', async () => {
  const { page } = await openBuczyniecFromMap();

  await pressControl(page, /up five planes/);

  await findText(page, 'Plan your cruise').waitFor();
});

test('offline, a trail that passes a place is exported as GPX with that place', async () => {
  const { page } = await openBuczyniecFromMap();
  await pressControl(page, /Five inclined planes/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'Export as GPX'),
  ]);

  const { gpx } = new XMLParser().parse(readFileSync(await download.path()));
  assert.ok(gpx.wpt.some((waypoint) => waypoint.name === 'Buczyniec inclined plane'));
});
