import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX_FILE = { fileName: 'trail.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('text is shared as a message, which both platforms support', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareText('Buczyniec');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Buczyniec' });
});

test('a file is shared from a local copy, with its type', async () => {
  await sharing.shareFile(GPX_FILE);

  expect(await getSharedFile().text()).toBe(GPX_FILE.text);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/trail\.gpx$/), {
    mimeType: GPX_FILE.mimeType,
  });
});

test('the local copy can be deleted', async () => {
  await sharing.shareFile(GPX_FILE);

  await sharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
