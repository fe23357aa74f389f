import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createFakeClock } from '../../dev/fakes/clock.js';
import { createFakeSqlite } from '../../dev/fakes/sqlite.js';
import { findAttempt } from '../../src/quests/services/attemptRepository.js';
import { createQuestSession } from '../../src/quests/services/questSession.js';
import { insertTeam } from '../../src/quests/services/teamRepository.js';
import { createUserDatabase } from '../../src/shared/database/userDatabase.js';

export const TEST_QUEST = {
  id: 'quest',
  title_pl: 'Quest',
  title_en: 'Quest',
  est_minutes: 10,
  stops: [
    { id: 'choice', task_type: 'choice', points: 10, correct_index: 1 },
    { id: 'arrive', task_type: 'arrive', points: 15 },
    { id: 'number', task_type: 'number', points: 25, correct_number: 2 },
  ],
};

/** A session on real SQLite, playing `TEST_QUEST` as team 'blue'. It needs Jest's fake timers. */
export async function createQuestSessionHarness() {
  const services = {
    clock: createFakeClock(),
    createId: randomUUID,
    sqlite: await createFakeSqlite(),
  };
  const device = { store: createStore(() => ({ isForeground: true })) };
  const queryClient = { invalidateQueries: jest.fn() };

  const harness = {
    services,
    setForeground: (isForeground) => device.store.setState({ isForeground }),
    readAttempt: () => findAttempt(harness.database, harness.attemptId),
    getState: () => harness.session.store.getState(),

    /** Ends the session without a write, as a kill does, and starts another on the same file. */
    async restart() {
      harness.session?.stop();
      harness.database = createUserDatabase(services);
      device.store.setState({ isForeground: true });
      const userDatabase = harness.database;
      harness.session = createQuestSession({ services, userDatabase, device, queryClient });
      await harness.session.start();
    },

    async startAttempt(teamId) {
      await insertTeam(harness.database, { id: teamId, name: teamId, players: 4, created_at: 0 });
      const attemptId = await harness.session.addAttempt({ quest: TEST_QUEST, teamId });
      await harness.session.openAttempt(attemptId);
      return attemptId;
    },

    async advanceSeconds(seconds) {
      for (let second = 0; second < seconds; second += 1) {
        services.clock.advanceTime(1000);
        await jest.advanceTimersByTimeAsync(1000);
      }
    },

    /** Makes the statement at `failingIndex`, counted from now, fail. */
    failStatement(failingIndex) {
      let statementIndex = -1;
      services.sqlite.setStatementListener(() => {
        statementIndex += 1;
        if (statementIndex === failingIndex) {
          throw new Error('disk I/O error');
        }
      });
    },
  };

  await harness.restart();
  harness.attemptId = await harness.startAttempt('blue');
  return harness;
}
