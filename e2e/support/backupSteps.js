import { pressControl } from './controls.js';

/** Goes from Settings to the preview of a file, or to its refusal. */
export async function chooseBackupFile(page, filePath) {
  await pressControl(page, /Restore from a backup/);
  const chooserPromise = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a backup file');
  await (await chooserPromise).setFiles(filePath);
}

/** Restores a file from Settings, and returns there. */
export async function restoreBackupFile(page, filePath) {
  await chooseBackupFile(page, filePath);
  await pressControl(page, 'Restore this backup');
  await pressControl(page, 'Done');
}
