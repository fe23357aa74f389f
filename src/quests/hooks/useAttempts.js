import { useUserMutation, useUserQuery } from '../../shared/database/useUserData.js';
import {
  deleteAttempt,
  findAttempt,
  listBestScores,
  listOpenAttempts,
  listRankedAttempts,
  OPEN_ATTEMPTS_KEY,
  QUESTS_KEY,
} from '../services/attemptRepository.js';

export function useOpenAttempts() {
  return useUserQuery(OPEN_ATTEMPTS_KEY, listOpenAttempts);
}

export function useBestScores() {
  return useUserQuery([...QUESTS_KEY, 'bestScores'], listBestScores);
}

export function useLeaderboard(questId) {
  return useUserQuery([...QUESTS_KEY, 'leaderboard', questId], (database) =>
    listRankedAttempts(database, questId),
  );
}

/** The query's data is null if the attempt was deleted. */
export function useAttempt(attemptId) {
  return useUserQuery([...QUESTS_KEY, 'attempt', attemptId], (database) =>
    findAttempt(database, attemptId),
  );
}

/** The mutation takes an attempt's id. */
export function useDeleteAttempt() {
  return useUserMutation(QUESTS_KEY, deleteAttempt);
}
