import {
  createQuestSessionHarness,
  TEST_QUEST,
} from '../../../tests/support/questSessionHarness.js';

const HOUR_MS = 3_600_000;
const ANSWER_STATEMENTS = ['BEGIN', 'INSERT', 'UPDATE', 'COMMIT'];

let harness;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  harness = await createQuestSessionHarness();
});

afterEach(() => {
  harness.session.stop();
  jest.useRealTimers();
});

async function restartAndResume() {
  await harness.restart();
  await harness.session.openAttempt(harness.attemptId);
}

describe('elapsed time', () => {
  test('ignores a wall clock that moves back', async () => {
    const { clock } = harness.services;
    await harness.advanceSeconds(120);
    clock.setTime(clock.getTime() - HOUR_MS);
    await harness.advanceSeconds(30);

    expect(harness.getState().elapsedSeconds).toBe(150);
  });

  test('leaves out the time in the background, and waits for a resume', async () => {
    await harness.advanceSeconds(10);
    harness.setForeground(false);
    await harness.advanceSeconds(60);
    harness.setForeground(true);
    await harness.advanceSeconds(5);

    expect(await harness.readAttempt()).toMatchObject({ state: 'paused', elapsed_s: 10 });
  });

  test('loses less than 3 s to a kill', async () => {
    await harness.advanceSeconds(62);

    await restartAndResume();

    expect(harness.getState().elapsedSeconds).toBe(60);
  });

  test('ticks without replacing the attempt, so that only the timer renders', async () => {
    const { attempt } = harness.getState();

    await harness.advanceSeconds(10);

    expect(harness.getState().attempt).toBe(attempt);
  });

  test('is saved by the write after one that failed', async () => {
    harness.failStatement(0);
    await harness.advanceSeconds(3);
    expect(harness.getState().saveError).not.toBeNull();

    await harness.advanceSeconds(3);

    expect(harness.getState().saveError).toBeNull();
    expect((await harness.readAttempt()).elapsed_s).toBe(6);
  });
});

describe('an answer', () => {
  test('scores once when it is submitted twice at once', async () => {
    const submitAnswer = () => harness.session.submitAnswer('choice', '1');

    await Promise.all([submitAnswer(), submitAnswer()]);

    expect(await harness.readAttempt()).toMatchObject({ score: 10, current_stop: 1 });
  });

  test('earns half after a wrong first try and a kill', async () => {
    await harness.session.submitAnswer('choice', '0');
    await restartAndResume();

    await harness.session.submitAnswer('choice', '1');

    expect((await harness.readAttempt()).score).toBe(5);
  });

  test('is kept when the app goes to the background during its write', async () => {
    const answerPromise = harness.session.submitAnswer('choice', '1');
    harness.setForeground(false);
    await answerPromise;
    await harness.advanceSeconds(5);

    expect(await harness.readAttempt()).toMatchObject({ state: 'paused', score: 10, elapsed_s: 0 });
  });

  test('is one transaction', async () => {
    const { statementLog } = harness.services.sqlite;
    statementLog.length = 0;

    await harness.session.submitAnswer('choice', '1');

    expect(statementLog.map(({ sql }) => sql.split(' ')[0])).toEqual(ANSWER_STATEMENTS);
  });

  describe.each(ANSWER_STATEMENTS.map((name, index) => [name, index]))(
    'whose %s fails',
    (name, statementIndex) => {
      async function submitFailingAnswer(stopId, answer) {
        harness.failStatement(statementIndex);
        await expect(harness.session.submitAnswer(stopId, answer)).rejects.toThrow('disk I/O');
      }

      test('is wholly undone after a restart', async () => {
        await harness.session.submitAnswer('choice', '1');
        await harness.session.submitAnswer('arrive', 'manual');
        const storedAttempt = await harness.readAttempt();

        await submitFailingAnswer('number', '2');
        await harness.restart();

        expect(await harness.readAttempt()).toEqual({ ...storedAttempt, state: 'paused' });
      });

      test('costs no try', async () => {
        await submitFailingAnswer('choice', '0');

        await harness.session.submitAnswer('choice', '1');

        expect((await harness.readAttempt()).score).toBe(10);
      });
    },
  );
});

test('a killed attempt is paused at the next launch', async () => {
  await harness.restart();

  expect((await harness.readAttempt()).state).toBe('paused');
});

test('starting an attempt pauses the running one, with its time', async () => {
  await harness.advanceSeconds(2);

  await harness.startAttempt('red');
  await harness.advanceSeconds(9);

  expect(await harness.readAttempt()).toMatchObject({ state: 'paused', elapsed_s: 2 });
});

test('the database refuses a second open attempt of a team at a quest', async () => {
  await harness.session.pause();

  await expect(harness.session.addAttempt({ quest: TEST_QUEST, teamId: 'blue' })).rejects.toThrow(
    'UNIQUE constraint failed',
  );
});

test('a team may start again after it abandons', async () => {
  await harness.session.abandon();

  await expect(harness.session.addAttempt({ quest: TEST_QUEST, teamId: 'blue' })).resolves.toEqual(
    expect.any(String),
  );
});

test('a discarded session writes nothing more', async () => {
  const { statementLog } = harness.services.sqlite;
  await harness.advanceSeconds(2);
  statementLog.length = 0;

  await harness.session.discardSession();
  await harness.advanceSeconds(10);
  harness.setForeground(false);
  await harness.session.closeAttempt(harness.attemptId);

  expect(statementLog).toEqual([]);
});

test('an answer that is being written does not bring back a discarded session', async () => {
  harness.services.sqlite.setStatementListener(() => {
    harness.session.discardSession();
  });

  await harness.session.submitAnswer('choice', '1');
  await harness.advanceSeconds(10);

  expect(harness.getState().attempt).toBeNull();
});
