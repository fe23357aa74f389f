export function listNotes(database) {
  return database.query('SELECT * FROM notes ORDER BY updated_at DESC, rowid DESC');
}

export async function findNote(database, poiId) {
  const [note = null] = await database.query('SELECT * FROM notes WHERE object_id = ?', [poiId]);
  return note;
}

/** A poi has one note: a second one replaces its text and keeps its id. */
export function upsertNote(database, note) {
  return database.execute(
    `INSERT INTO notes (id, object_id, title_pl, title_en, text, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (object_id) DO UPDATE SET
       title_pl = excluded.title_pl, title_en = excluded.title_en,
       text = excluded.text, updated_at = excluded.updated_at`,
    [note.id, note.object_id, note.title_pl, note.title_en, note.text, note.updated_at],
  );
}

/** Inserts a deleted note again, unless its poi has gained a newer one. */
export function restoreNote(database, note) {
  return database.runTransaction(async (transaction) => {
    if (!(await findNote(transaction, note.object_id))) {
      await upsertNote(transaction, note);
    }
  });
}

export function deleteNote(database, poiId) {
  return database.execute('DELETE FROM notes WHERE object_id = ?', [poiId]);
}
