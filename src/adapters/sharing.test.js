import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directoryUri, fileName) => ({
    uri: `${directoryUri}/${fileName}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

test('text is shared as a message, which both platforms support', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareText('Buczyniec');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Buczyniec' });
});

test('a file is shared from a local copy', async () => {
  await sharing.shareFile({ fileName: 'a.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' });

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('<gpx/>');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.gpx', {
    mimeType: 'application/gpx+xml',
  });
});
