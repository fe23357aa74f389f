import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../shared/runtime/useRuntime.js';

/** Selects from `{ attempt, elapsedSeconds, saveError }`. Select the seconds in a leaf. */
export function useQuestSession(selector) {
  return useStore(useRuntime().questSession.store, selector);
}

/**
 * Plays an attempt while the calling screen is mounted, also beneath another screen. Returns what
 * `QueryState` reads: `data` is undefined while it loads, and null if it was deleted.
 */
export function usePlayedAttempt(attemptId) {
  const { questSession } = useRuntime();
  const attempt = useQuestSession((state) =>
    state.attempt?.id === attemptId ? state.attempt : null,
  );
  const { mutate, isSuccess, isError, variables } = useMutation({
    mutationFn: (id) => questSession.openAttempt(id),
    meta: { hasInlineError: true },
  });

  useEffect(() => {
    mutate(attemptId);
    return () => {
      questSession.closeAttempt(attemptId);
    };
  }, [attemptId, mutate, questSession]);

  return {
    data: attempt ?? (isSuccess && variables === attemptId ? null : undefined),
    isError,
    refetch: () => mutate(attemptId),
  };
}
