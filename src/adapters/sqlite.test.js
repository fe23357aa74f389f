import { mockFileUris } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { sqlite } from './sqlite.js';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => {
  const fileUris = new Set();
  class File {
    constructor(directoryUri, fileName) {
      this.uri = `${directoryUri}/${fileName}`;
      this.exists = fileUris.has(this.uri);
    }

    async move(destination) {
      fileUris.delete(this.uri);
      fileUris.add(destination.uri);
    }
  }
  return { File, mockFileUris: fileUris };
});

test('a connection shares no native handle with that of an earlier Android activity', async () => {
  await sqlite.openDatabase('user.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', { useNewConnection: true });
});

test('a renamed database takes its journal with it', async () => {
  mockFileUris.add('file:///data/SQLite/user.db').add('file:///data/SQLite/user.db-journal');

  await sqlite.renameDatabase('user.db', 'kept.db');

  expect([...mockFileUris].sort()).toEqual([
    'file:///data/SQLite/kept.db',
    'file:///data/SQLite/kept.db-journal',
  ]);
});
