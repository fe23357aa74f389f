import { Mutex } from 'async-mutex';
import { subscribeToForeground } from '../../shared/device/subscribeToForeground.js';
import { createAttempt } from '../utils/attemptRules.js';
import { findAttempt, insertAttempt, pauseRunningAttempts } from './attemptRepository.js';
import { createRunningAttempt } from './runningAttempt.js';
import { createStopwatch } from './stopwatch.js';

const SAVE_INTERVAL_SECONDS = 3;

/**
 * The attempt being played. Its store holds `{ attempt, elapsedSeconds, saveError }`, and a tick
 * changes only `elapsedSeconds`. Operations run one at a time, in the order of their calls.
 */
export function createQuestSession(runtime) {
  const { services, userDatabase, device } = runtime;
  const mutex = new Mutex();
  const stopwatch = createStopwatch(services.clock, handleTick);
  const runningAttempt = createRunningAttempt(runtime, stopwatch);
  const { store } = runningAttempt;
  let savedSeconds = 0;
  let unsubscribeFromDevice = null;

  function runWithAttempt(operation) {
    return mutex.runExclusive(() => (store.getState().attempt ? operation() : null));
  }

  function handleTick() {
    const elapsedSeconds = stopwatch.getSeconds();
    store.setState({ elapsedSeconds });
    if (elapsedSeconds - savedSeconds >= SAVE_INTERVAL_SECONDS) {
      savedSeconds = elapsedSeconds;
      runWithAttempt(runningAttempt.saveProgress);
    }
  }

  // The stopwatch stops outside the mutex: the app may be suspended before a write ends.
  function pause() {
    stopwatch.stop();
    return runWithAttempt(runningAttempt.pause);
  }

  function isLoaded(attemptId) {
    return store.getState().attempt?.id === attemptId;
  }

  async function releaseAttempt() {
    if (store.getState().attempt) {
      await runningAttempt.pause();
      runningAttempt.unload();
    }
  }

  async function playAttempt(attemptId) {
    if (!isLoaded(attemptId)) {
      await releaseAttempt();
      await pauseRunningAttempts(userDatabase);
      const attempt = await findAttempt(userDatabase, attemptId);
      if (!attempt) return;
      savedSeconds = attempt.elapsed_s;
      // No await may follow before the resume, or the screen would render the paused page first.
      runningAttempt.load(attempt);
    }
    await runningAttempt.resume();
  }

  /** Drops the attempt from memory without writing, and resolves when no write is pending. */
  function discardSession() {
    runningAttempt.unload();
    return mutex.runExclusive(runningAttempt.unload);
  }

  return {
    store,
    pause,
    discardSession,
    resume: () => runWithAttempt(runningAttempt.resume),
    abandon: () => runWithAttempt(runningAttempt.abandon),

    recordArrival: (stopId) => runWithAttempt(() => runningAttempt.recordArrival(stopId)),

    /** Resolves with the stored answer, or with null for a repeated tap. */
    submitAnswer: (stopId, answer) =>
      runWithAttempt(() => runningAttempt.submitAnswer(stopId, answer)),

    /** Stores a new attempt for `openAttempt` to play, and resolves with its id. */
    async addAttempt({ quest, teamId }) {
      const id = services.createId();
      const time = services.clock.getTime();
      await insertAttempt(userDatabase, createAttempt({ id, quest, teamId, time }));
      runningAttempt.refreshLists();
      return id;
    },

    /** Pauses any other attempt and resumes this one. The store stays empty if it was deleted. */
    openAttempt: (attemptId) => mutex.runExclusive(() => playAttempt(attemptId)),

    /** Pauses, saves and unloads this attempt, unless another has replaced it. */
    closeAttempt: (attemptId) => mutex.runExclusive(() => isLoaded(attemptId) && releaseAttempt()),

    /** An attempt still in progress at launch was interrupted by a kill. */
    async start() {
      unsubscribeFromDevice = subscribeToForeground(device, (isForeground) => {
        if (!isForeground) {
          pause();
        }
      });
      try {
        await mutex.runExclusive(() => pauseRunningAttempts(userDatabase));
      } catch (saveError) {
        store.setState({ saveError });
      }
    },

    stop() {
      unsubscribeFromDevice?.();
      discardSession();
    },
  };
}
