import { insertAttempt } from '../../src/quests/services/attemptRepository.js';
import { insertTeam } from '../../src/quests/services/teamRepository.js';
import { createAttempt } from '../../src/quests/utils/attemptRules.js';
import { createUserDatabase } from '../../src/shared/database/userDatabase.js';
import { BUCZYNIEC_QUEST } from './shippedContent.js';

/**
 * Stores one team and one attempt for each of `attempts`, before the app launches. Each is
 * `{ teamName, quest }` and any fields of the attempt's row.
 */
export function seedAttempts(services, attempts) {
  return createUserDatabase(services).runTransaction(async (transaction) => {
    const time = services.clock.getTime();
    for (const { teamName, quest = BUCZYNIEC_QUEST, ...fields } of attempts) {
      const teamId = services.createId();
      const attempt = createAttempt({ id: services.createId(), quest, teamId, time });
      await insertTeam(transaction, { id: teamId, name: teamName, players: 4, created_at: time });
      await insertAttempt(transaction, { ...attempt, ...fields });
    }
  });
}

/** Returns a finished attempt at the Buczyniec quest, for `seedAttempts`. */
export function createResult(teamName, score, elapsedSeconds) {
  return { teamName, state: 'finished', score, elapsed_s: elapsedSeconds, finished_at: 0 };
}
