import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { chooseBackupFile, restoreBackupFile } from './support/backupSteps.js';
import { findControl, findText, openTab, pressControl } from './support/controls.js';
import { setUpPreview } from './support/preview.js';
import { callFake } from './support/serviceOverrides.js';

const FIXTURE_PATH = 'tests/fixtures/backup-v1.json';

const openApp = setUpPreview();

async function openAppWithRecords(options) {
  const app = await openApp(options);
  await pressControl(app.page, 'Settings');
  await restoreBackupFile(app.page, FIXTURE_PATH);
  return app;
}

async function downloadBackup(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressControl(page, /Back up my data/);
  return (await downloadPromise).path();
}

function readBackupRecords(filePath) {
  const { created_at, ...records } = JSON.parse(readFileSync(filePath, 'utf8'));
  return records;
}

test('a restored backup survives a restart and is exported unchanged', async () => {
  const { page } = await openAppWithRecords();

  await page.reload();
  await pressControl(page, 'Settings');
  const filePath = await downloadBackup(page);

  assert.deepEqual(readBackupRecords(filePath), readBackupRecords(FIXTURE_PATH));
});

test('a foreign file is refused', async () => {
  const { page } = await openApp();
  await pressControl(page, 'Settings');

  await chooseBackupFile(page, 'package.json');

  await findText(page, "This isn't a Steenke backup").waitFor();
});

test('acceptance 12: all user records are gone, and the content remains', async () => {
  const { page } = await openAppWithRecords({ connection: 'wifi' });
  await pressControl(page, 'Back');
  await findText(page, /°C in Ostróda/).waitFor();
  await callFake(page, 'network', 'setConnection', 'offline');
  await pressControl(page, 'Settings');

  await pressControl(page, /Clear my data/);
  await pressControl(page, 'Clear data');
  await findText(page, 'Your data has been cleared').waitFor();
  await page.reload();

  await pressControl(page, /^Weather, /);
  await findText(page, 'Forecast needs a connection').waitFor();
  await pressControl(page, 'Back');
  await pressControl(page, 'Settings');
  await pressControl(page, /Back up my data/);
  await findText(page, /Nothing to back up yet/).waitFor();
  await openTab(page, 'Quests');
  await findControl(page, /The Hat Wager/).waitFor();
});
