import { test } from 'node:test';
import { findControl, findText, openTab, pressControl } from './support/controls.js';
import { setUpPreview } from './support/preview.js';

const ENDLESS_QUERY = `
  WITH RECURSIVE numbers(number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers)
  SELECT count(*) FROM numbers`;

const openApp = setUpPreview();

// `openApp` hides the panel's button, so it cannot be clicked.
function openDevPanel(page) {
  return page.getByTestId('dev-panel-button').dispatchEvent('click');
}

test('the app starts after a reload while SQLite was busy', async () => {
  const { page } = await openApp();
  await findControl(page, /Start here/).waitFor();
  await page.evaluate(async (sql) => {
    const connection = await globalThis.devServices.sqlite.openDatabase('user.db');
    connection.execAsync(sql);
  }, ENDLESS_QUERY);

  await page.reload();

  await findControl(page, /Start here/).waitFor();
});

test("the developer panel shows the host's fault after a reload", async () => {
  const { page } = await openApp();
  const selectedChoice = page.getByRole('radio', { name: 'hang', checked: true });
  await openDevPanel(page);
  await pressControl(page, 'hang', 'radio');
  await selectedChoice.waitFor();

  await page.reload();
  await openDevPanel(page);

  await selectedChoice.waitFor();
});

test('the developer panel travels along the followed route', async () => {
  const { page } = await openApp({ locationState: { position: null } });
  await openTab(page, 'Cruises');
  await pressControl(page, /Elbląg to Buczyniec, up five planes/);
  await pressControl(page, 'Follow on board');

  await openDevPanel(page);
  await pressControl(page, '60', 'radio');
  await pressControl(page, 'Travel');
  await pressControl(page, 'Done');

  await findText(page, /^6\d%$/).waitFor();
});
