import { useEffect } from 'react';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { isWithinStop } from '../utils/stopGuidance.js';

/**
 * Stores the arrival once a fix is within the current stop. A boat may pass that stop while the
 * team still reads the outcome of the one before.
 */
export function useArrivalDetection(attempt) {
  const { location, questSession, services } = useRuntime();
  const stop = attempt.quest.stops[attempt.current_stop];
  const isAwaited = stop?.task_type === 'arrive' && attempt.arrived_stop_id !== stop.id;

  useEffect(() => {
    if (!isAwaited) {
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
  }, [isAwaited, location, questSession, services, stop]);
}
