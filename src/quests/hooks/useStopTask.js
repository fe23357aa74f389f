import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { useQuestSession } from './useQuestSession.js';

/** The team's work on one stop. `draft` is the typed text or the selected option's index. */
export function useStopTask(stop) {
  const { questSession, services } = useRuntime();
  const [draft, setDraft] = useState('');
  const hasArrived = useQuestSession((state) => state.attempt?.arrived_stop_id === stop.id);
  const { mutate, error } = useMutation({
    mutationFn: (answer) => questSession.submitAnswer(stop.id, answer),
    meta: { hasInlineError: true },
    onSuccess(storedAnswer) {
      if (storedAnswer?.correct) {
        services.haptics.playSuccess();
      } else if (storedAnswer) {
        services.haptics.playError();
        setDraft('');
      }
    },
  });
  return { draft, setDraft, hasArrived, submitAnswer: mutate, submitError: error };
}
