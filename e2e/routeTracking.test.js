import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoutePositions } from '../dev/simulation/routePositions.js';
import { getShippedRoute } from '../tests/support/routeFixtures.js';
import { findControl, findText, openTab, pressControl } from './support/controls.js';
import { dragMouse } from './support/gestures.js';
import { setUpPreview } from './support/preview.js';

const openApp = setUpPreview();
const route = getShippedRoute('elblag-buczyniec-cruise');

async function followCruise() {
  const app = await openApp({ locationState: { position: null } });
  await openTab(app.page, 'Cruises');
  await pressControl(app.page, /Elbląg to Buczyniec, up five planes/);
  await pressControl(app.page, 'Follow on board');
  await findText(app.page, 'Finding your position…').waitFor();
  return app;
}

/** Emits each position in the page, and lets the story that it starts be spoken to its end. */
function emitPositions(page, positions) {
  return page.evaluate(async (positionList) => {
    const { location, speech } = globalThis.devServices;
    for (const position of positionList) {
      location.setPosition(position);
      await speech.finishAll();
    }
  }, positions);
}

test('an offline passenger hears every story from Elbląg to Buczyniec', async () => {
  const { page } = await followCruise();
  const positions = createRoutePositions(route.record, { stepMeters: 120, noiseMeters: 8 });
  const middleIndex = Math.round(positions.length / 2);

  await emitPositions(page, positions.slice(0, middleIndex));
  await findControl(page, /^Plane 1 of 5: Całuny inclined plane, 4\.\d\skm$/, 'group').waitFor();
  await emitPositions(page, positions.slice(middleIndex));
  await findText(page, "You've arrived").waitFor();

  const titles = route.cues.map(({ record }) => `${record.title_en}.`);
  const spokenTexts = await page.evaluate(() => globalThis.devServices.speech.spokenTexts);
  assert.deepEqual(
    spokenTexts.filter((text) => titles.includes(text)),
    titles,
  );
  await findText(page, '100%').waitFor();
});

test('after a drag, one tap centres the map on the position again', async () => {
  const { page } = await followCruise();
  await emitPositions(page, [route.cues[3].position]);
  await findControl(page, 'Show the whole route').waitFor();

  await dragMouse(page, { from: { x: 100, y: 380 }, to: { x: 220, y: 300 } });
  await pressControl(page, 'Centre on my position');

  await findControl(page, 'Show the whole route').waitFor();
});
