import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { createFileSystem } from './fileSystem.js';

// The adapter runs on expo-file-system's own mock of its native module. The same tests keep the
// fake equal to it.
describe.each([
  ['adapter', createFileSystem],
  ['fake', createFakeFileSystem],
])('%s', (_name, createService) => {
  const fileSystem = createService();
  const encodeText = (text) => new TextEncoder().encode(text);

  afterEach(() => fileSystem.deleteDirectory('media'));

  test('appendBytes creates the file and its directory', async () => {
    await fileSystem.appendBytes('media/a', encodeText('one'));
    expect(await fileSystem.readText('media/a')).toBe('one');
  });

  test('appendBytes adds to the end', async () => {
    await fileSystem.appendBytes('media/a', encodeText('one'));
    await fileSystem.appendBytes('media/a', encodeText('two'));
    expect(await fileSystem.readText('media/a')).toBe('onetwo');
  });

  test('writeText replaces longer text', async () => {
    await fileSystem.writeText('media/a', 'a long text');
    await fileSystem.writeText('media/a', 'żuraw');
    expect(await fileSystem.readText('media/a')).toBe('żuraw');
  });

  test('a missing file has size 0 and no text', async () => {
    expect(await fileSystem.getFileSize('media/a')).toBe(0);
    expect(await fileSystem.readText('media/a')).toBeNull();
  });

  test('listFiles gives names and sizes, and omits subdirectories', async () => {
    await fileSystem.writeText('media/a', 'one');
    await fileSystem.writeText('media/nested/b', 'two');
    expect(await fileSystem.listFiles('media')).toEqual([{ name: 'a', bytes: 3 }]);
  });

  test('listFiles is empty for a missing directory', async () => {
    expect(await fileSystem.listFiles('media')).toEqual([]);
  });

  test('moveFile replaces the destination', async () => {
    await fileSystem.writeText('media/a', 'newer');
    await fileSystem.writeText('media/b', 'old');
    await fileSystem.moveFile('media/a', 'media/b');
    expect(await fileSystem.listFiles('media')).toEqual([{ name: 'b', bytes: 5 }]);
  });

  test('deleting a missing file succeeds', async () => {
    await expect(fileSystem.deleteFile('media/a')).resolves.toBeUndefined();
  });

  test('calculateMd5 gives 32 lower-case hexadecimal digits', async () => {
    await fileSystem.writeText('media/a', 'one');
    expect(await fileSystem.calculateMd5('media/a')).toMatch(/^[0-9a-f]{32}$/);
  });

  test('getUri gives a file URI under the document directory', () => {
    expect(fileSystem.getUri('media/a.webp')).toMatch(/^file:.*\/documents?\/media\/a\.webp$/);
  });

  test('getFreeBytes gives a positive number', async () => {
    expect(await fileSystem.getFreeBytes()).toBeGreaterThan(0);
  });
});
