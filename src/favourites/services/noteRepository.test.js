import { createFakeSqlite } from '../../../dev/fakes/sqlite.js';
import { createUserDatabase } from '../../shared/database/userDatabase.js';
import { findNote, restoreNote, upsertNote } from './noteRepository.js';

const DELETED_NOTE = {
  id: 'deleted',
  object_id: 'truso',
  title_pl: 'Truso',
  title_en: 'Truso',
  text: 'Deleted text',
  updated_at: 1,
};

let database;

beforeEach(async () => {
  database = createUserDatabase({ sqlite: await createFakeSqlite() });
});

test('restoring a note inserts it as it was', async () => {
  await restoreNote(database, DELETED_NOTE);

  expect(await findNote(database, 'truso')).toEqual(DELETED_NOTE);
});

test('restoring a note does not overwrite a newer one', async () => {
  await upsertNote(database, { ...DELETED_NOTE, id: 'newer', text: 'Newer text' });

  await restoreNote(database, DELETED_NOTE);

  expect((await findNote(database, 'truso')).text).toBe('Newer text');
});
