/** Every table of user.db, each before the tables that it refers to. */
const USER_TABLES = [
  'favourites',
  'notes',
  'stop_answers',
  'quest_attempts',
  'teams',
  'weather_cache',
  'last_clearing',
];

/** Deletes every record and stores `clearingId` as proof of it, or does neither. */
export function deleteUserRecords(database, clearingId) {
  return database.runTransaction(async ({ execute }) => {
    for (const tableName of USER_TABLES) {
      await execute(`DELETE FROM ${tableName}`);
    }
    await execute('INSERT INTO last_clearing (id) VALUES (?)', [clearingId]);
  });
}

export async function isClearingCommitted(database, clearingId) {
  const rows = await database.query('SELECT id FROM last_clearing WHERE id = ?', [clearingId]);
  return rows.length > 0;
}
