import fc from 'fast-check';
import {
  createQuestSessionHarness,
  TEST_QUEST,
} from '../../../tests/support/questSessionHarness.js';
import { calculateTimeBonus, sumPoints } from '../utils/scoring.js';

const MAX_SECONDS_LOST_PER_KILL = 2;

/** `model` is what an observer with a stopwatch knows: `{ isRunning, playedSeconds, killCount }`. */
const ACTIONS = {
  async answer(harness, model, value) {
    const { state, current_stop: stopIndex } = await harness.readAttempt();
    if (state !== 'finished') {
      const stop = TEST_QUEST.stops[stopIndex];
      const answers = stop.task_type === 'arrive' ? ['location', 'manual'] : ['0', '1', '2'];
      await harness.session.submitAnswer(stop.id, answers[value % answers.length]);
    }
  },
  async wait(harness, model, value) {
    const isFinished = (await harness.readAttempt()).state === 'finished';
    model.playedSeconds += model.isRunning && !isFinished ? value : 0;
    await harness.advanceSeconds(value);
  },
  async pause(harness, model) {
    model.isRunning = false;
    await harness.session.pause();
  },
  async leave(harness, model) {
    model.isRunning = false;
    await harness.session.closeAttempt(harness.attemptId);
  },
  async resume(harness, model) {
    model.isRunning = true;
    harness.setForeground(true);
    await harness.session.openAttempt(harness.attemptId);
  },
  background(harness, model) {
    model.isRunning = false;
    harness.setForeground(false);
  },
  async kill(harness, model) {
    model.isRunning = false;
    model.killCount += 1;
    await harness.restart();
  },
  changeClock({ services: { clock } }, model, value) {
    clock.setTime(clock.getTime() + (value - 20) * 3_600_000);
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(ACTIONS), 'answer', 'answer', 'resume', 'resume', 'wait'),
    value: fc.integer({ min: 0, max: 40 }),
  }),
  { maxLength: 40, size: 'max' },
);

/** Runs random steps, and calls `check(attempt, model, previousAttempt)` with the stored attempt. */
function checkEveryStep(check) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const harness = await createQuestSessionHarness();
      const model = { isRunning: true, playedSeconds: 0, killCount: 0 };
      let previousAttempt = await harness.readAttempt();
      for (const { name, value } of steps) {
        await ACTIONS[name](harness, model, value);
        await jest.advanceTimersByTimeAsync(0);
        const attempt = await harness.readAttempt();
        check(attempt, model, previousAttempt);
        previousAttempt = attempt;
      }
      harness.session.stop();
    }),
    { numRuns: 60 },
  );
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('the score equals the stored answers, plus the bonus once finished', async () => {
  let finishedCount = 0;

  await checkEveryStep((attempt) => {
    const isFinished = attempt.state === 'finished';
    const timeBonus = calculateTimeBonus({
      estimatedMinutes: TEST_QUEST.est_minutes,
      elapsedSeconds: attempt.elapsed_s,
    });
    finishedCount += Number(isFinished);
    expect(attempt.score).toBe(sumPoints(attempt.answers) + (isFinished ? timeBonus : 0));
  });

  expect(finishedCount).toBeGreaterThan(0);
});

test('the stored time never falls', () =>
  checkEveryStep((attempt, model, previousAttempt) => {
    expect(attempt.elapsed_s).toBeGreaterThanOrEqual(previousAttempt.elapsed_s);
  }));

test('the stored time counts all play and no pause', () =>
  checkEveryStep((attempt, { playedSeconds, killCount, isRunning }) => {
    const unsavedSeconds = (killCount + Number(isRunning)) * MAX_SECONDS_LOST_PER_KILL;
    expect(attempt.elapsed_s).toBeLessThanOrEqual(playedSeconds);
    expect(attempt.elapsed_s).toBeGreaterThanOrEqual(playedSeconds - unsavedSeconds);
  }));
