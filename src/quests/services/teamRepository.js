import { cleanTeamName, normalizeTeamName } from '../utils/teamRules.js';

export function listTeams(database) {
  return database.query('SELECT * FROM teams ORDER BY created_at DESC, rowid DESC');
}

export function insertTeam(database, { id, name, players, created_at }) {
  return database.execute(
    'INSERT INTO teams (id, name, name_key, players, created_at) VALUES (?, ?, ?, ?, ?)',
    [id, cleanTeamName(name), normalizeTeamName(name), players, created_at],
  );
}

export function updateTeam(database, { id, name, players }) {
  return database.execute('UPDATE teams SET name = ?, name_key = ?, players = ? WHERE id = ?', [
    cleanTeamName(name),
    normalizeTeamName(name),
    players,
    id,
  ]);
}

/** Also deletes the team's attempts and answers, by cascade. */
export function deleteTeam(database, teamId) {
  return database.execute('DELETE FROM teams WHERE id = ?', [teamId]);
}
