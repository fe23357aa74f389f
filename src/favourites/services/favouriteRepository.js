/** Each row has the `text` of its poi's note, or null. */
export function listFavourites(database) {
  return database.query(
    `SELECT favourites.*, notes.text FROM favourites LEFT JOIN notes USING (object_id)
     ORDER BY created_at DESC, favourites.rowid DESC`,
  );
}

/** The titles are stored so that the row stays readable if an update removes the poi. */
export function insertFavourite(database, favourite) {
  return database.execute(
    `INSERT INTO favourites (object_id, title_pl, title_en, created_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (object_id) DO NOTHING`,
    [favourite.object_id, favourite.title_pl, favourite.title_en, favourite.created_at],
  );
}

export function deleteFavourite(database, poiId) {
  return database.execute('DELETE FROM favourites WHERE object_id = ?', [poiId]);
}
