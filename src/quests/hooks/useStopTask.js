import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { isWithinStop } from '../utils/stopGuidance.js';
import { useQuestSession } from './useQuestSession.js';

/** Stores the arrival once a fix is within the stop, so that a moving boat keeps it. */
function useHasArrived(stop) {
  const { location, questSession, services } = useRuntime();
  const hasArrived = useQuestSession((state) => state.attempt?.arrived_stop_id === stop.id);

  useEffect(() => {
    if (stop.task_type !== 'arrive' || hasArrived) {
      return undefined;
    }
    function checkArrival({ fix }) {
      if (isWithinStop(fix, stop)) {
        questSession.recordArrival(stop.id);
        services.haptics.playWarning();
      }
    }
    checkArrival(location.store.getState());
    return location.store.subscribe(checkArrival);
  }, [hasArrived, location, questSession, services, stop]);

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
