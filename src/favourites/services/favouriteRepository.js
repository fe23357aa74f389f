export function listFavourites(database) {
  return database.query('SELECT * FROM favourites ORDER BY created_at DESC, rowid DESC');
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
