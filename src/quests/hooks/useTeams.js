import { useUserMutation, useUserQuery } from '../../shared/database/useUserData.js';
import { useRuntime, useServices } from '../../shared/runtime/useRuntime.js';
import { QUESTS_KEY } from '../services/attemptRepository.js';
import { deleteTeam, insertTeam, listTeams, updateTeam } from '../services/teamRepository.js';

export function useTeams() {
  return useUserQuery([...QUESTS_KEY, 'teams'], listTeams);
}

/** The mutation takes `{ id, name, players }`, without `id` for a new team, and returns the id. */
export function useSaveTeam() {
  const { clock, createId } = useServices();

  async function saveTeam(database, team) {
    if (team.id) {
      await updateTeam(database, team);
      return team.id;
    }
    const id = createId();
    await insertTeam(database, { ...team, id, created_at: clock.getTime() });
    return id;
  }

  return useUserMutation(QUESTS_KEY, saveTeam, { meta: { hasInlineError: true } });
}

/** The mutation takes a team's id. */
export function useDeleteTeam() {
  const { questSession } = useRuntime();
  return useUserMutation(QUESTS_KEY, async (database, teamId) => {
    await deleteTeam(database, teamId);
    if (questSession.store.getState().attempt?.team_id === teamId) {
      await questSession.discardSession();
    }
  });
}
