import { screen } from '@testing-library/react-native';
import { pressControl } from './launchApp.js';

/** Goes from Settings to the preview of a file with this text, or to its refusal. */
export async function chooseBackupFile({ filePicker }, text, overrides) {
  filePicker.setFile(text, overrides);
  await pressControl(/Restore from a backup/);
  await pressControl('Choose a backup file');
}

/** Goes from Settings to the result of restoring a file with this text. */
export async function restoreBackupFile(services, text) {
  await chooseBackupFile(services, text);
  await pressControl('Restore this backup');
  await screen.findByText('Backup restored');
}
