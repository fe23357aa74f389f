import { createStore } from 'zustand/vanilla';
import { applyAnswer, recordElapsedTime, transitionAttempt } from '../utils/attemptRules.js';
import {
  OPEN_ATTEMPTS_KEY,
  QUESTS_KEY,
  saveLatestAnswer,
  updateAttempt,
} from './attemptRepository.js';

const INITIAL_STATE = { attempt: null, elapsedSeconds: 0, saveError: null };

/**
 * Applies the attempt rules to the attempt in memory, its stopwatch and its row. The methods
 * require a loaded attempt and must not overlap; `createQuestSession` ensures both.
 */
export function createRunningAttempt({ services, userDatabase, queryClient }, stopwatch) {
  const store = createStore(() => INITIAL_STATE);

  function getTimedAttempt() {
    return recordElapsedTime(store.getState().attempt, stopwatch.getSeconds());
  }

  function setAttempt(attempt) {
    store.setState({ attempt, elapsedSeconds: attempt.elapsed_s });
  }

  // Scores and leaderboards list only finished attempts, so play does not read them again.
  function refreshLists() {
    const key = store.getState().attempt?.state === 'finished' ? QUESTS_KEY : OPEN_ATTEMPTS_KEY;
    queryClient.invalidateQueries({ queryKey: ['user', ...key] });
  }

  // Play goes on after a failure, because the next write stores the same fields.
  async function saveProgress() {
    try {
      await updateAttempt(userDatabase, getTimedAttempt());
      store.setState({ saveError: null });
    } catch (saveError) {
      store.setState({ saveError });
    }
  }

  function applyStoredAttempt(attempt) {
    if (attempt.state !== 'in_progress') {
      stopwatch.stop();
    }
    setAttempt(attempt);
    refreshLists();
  }

  return {
    store,
    saveProgress,
    refreshLists,

    load(attempt) {
      stopwatch.reset(attempt.elapsed_s);
      setAttempt(attempt);
    },

    unload() {
      stopwatch.stop();
      store.setState(INITIAL_STATE);
    },

    async pause() {
      stopwatch.stop();
      const attempt = getTimedAttempt();
      const pausedAttempt = transitionAttempt(attempt, 'pause');
      if (pausedAttempt !== attempt) {
        setAttempt(pausedAttempt);
        await saveProgress();
        refreshLists();
      }
    },

    async resume() {
      const attempt = getTimedAttempt();
      const resumedAttempt = transitionAttempt(attempt, 'resume');
      if (resumedAttempt !== attempt) {
        stopwatch.start();
        setAttempt(resumedAttempt);
        await saveProgress();
      }
    },

    async recordArrival(stopId) {
      setAttempt({ ...getTimedAttempt(), arrived_stop_id: stopId });
      await saveProgress();
    },

    async abandon() {
      const abandonedAttempt = transitionAttempt(getTimedAttempt(), 'abandon');
      await updateAttempt(userDatabase, abandonedAttempt);
      applyStoredAttempt(abandonedAttempt);
    },

    async submitAnswer(stopId, answer) {
      const attempt = getTimedAttempt();
      const time = services.clock.getTime();
      const answeredAttempt = applyAnswer(attempt, { stopId, answer, time });
      if (answeredAttempt === attempt) {
        return null;
      }
      await saveLatestAnswer(userDatabase, answeredAttempt);
      applyStoredAttempt(recordElapsedTime(answeredAttempt, stopwatch.getSeconds()));
      return answeredAttempt.answers.at(-1);
    },
  };
}
