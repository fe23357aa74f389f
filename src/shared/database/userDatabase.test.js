import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeSqlite } from '../../../dev/fakes/sqlite.js';
import { createUserDatabase } from './userDatabase.js';

test('a statement during the archiving of a damaged file runs on the new file', async () => {
  const sqlite = await createFakeSqlite();
  sqlite.writeFile('user.db', new Uint8Array(4096).fill(7));
  const database = createUserDatabase({ sqlite, clock: createFakeClock() });

  const [, rows] = await Promise.all([
    database.archiveDamagedFile(),
    database.query('SELECT * FROM favourites'),
  ]);

  expect(rows).toEqual([]);
});
