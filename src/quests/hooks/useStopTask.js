import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { isWithinStop } from '../utils/stopGuidance.js';
import { useQuestSession } from './useQuestSession.js';

/** Stores the arrival once a fix is within the stop, so that a moving boat keeps it. */
function useHasArrived(stop) {
  const { location, questSession, services } = useRuntime();
  const hasArrived = useQuestSession((state) => state.attempt?.arrived_stop_id === stop.id);
  const isAtStop = useStore(
    location.store,
    ({ fix }) => stop.task_type === 'arrive' && isWithinStop(fix, stop),
  );

  useEffect(() => {
    if (isAtStop && !hasArrived) {
      questSession.recordArrival(stop.id);
      services.haptics.playWarning();
    }
  }, [isAtStop, hasArrived, questSession, services, stop.id]);

  return hasArrived;
}

/** The team's work on one stop. `draft` is the typed text or the selected option's index. */
export function useStopTask(stop) {
  const { questSession, services } = useRuntime();
  const [draft, setDraft] = useState('');
  const hasArrived = useHasArrived(stop);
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
