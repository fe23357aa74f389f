import { File } from 'expo-file-system';
import { filePicker } from './filePicker.js';

// The adapter runs on expo-file-system's own mock of its native module, which picks this file.
beforeAll(() => {
  const file = new File('file:///mock/picked/file.txt');
  file.create({ intermediates: true });
  file.write('żuraw');
});

test('the size of a picked file is in bytes', async () => {
  expect((await filePicker.pickFile()).size).toBe(6);
});

test('readBytes gives the content of the picked file', async () => {
  const { readBytes } = await filePicker.pickFile();
  expect(new TextDecoder().decode(await readBytes())).toBe('żuraw');
});

test('a cancelled picker gives null', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: true, result: null });
  expect(await filePicker.pickFile()).toBeNull();
});
