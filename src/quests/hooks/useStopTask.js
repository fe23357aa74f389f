import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { isWithinStop } from '../utils/stopGuidance.js';

/** Stays true once a fix has been within the stop, so that a moving boat keeps its arrival. */
function useHasArrived(stop) {
  const { location, services } = useRuntime();
  const [hasArrived, setHasArrived] = useState(false);

  useEffect(() => {
    if (stop.task_type !== 'arrive' || hasArrived) {
      return undefined;
    }
    function checkArrival({ fix }) {
      if (isWithinStop(fix, stop)) {
        setHasArrived(true);
        services.haptics.playWarning();
      }
    }
    checkArrival(location.store.getState());
    return location.store.subscribe(checkArrival);
  }, [hasArrived, location, services, stop]);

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
