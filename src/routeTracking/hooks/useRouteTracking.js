import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLocationStatus } from '../../shared/location/useLocation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { isFinished } from '../utils/sessionState.js';

/** Selects from the session state. A flat object or array re-renders only when a member changes. */
export function useRouteTracking(selector) {
  return useStore(useRuntime().routeTracking.store, useShallow(selector));
}

function getPositionStatus(state) {
  if (isFinished(state)) return 'finished';
  if (!state.fix) return 'searching';
  if (state.tracker.isFar) return 'far';
  return state.tracker.trailStatus === 'off' ? 'offTrail' : 'onRoute';
}

/** Returns 'onRoute', 'offTrail', 'far', 'finished', or a location status other than 'ready'. */
export function useTrackingStatus() {
  const locationStatus = useLocationStatus();
  const positionStatus = useRouteTracking(getPositionStatus);
  return positionStatus === 'finished' || locationStatus === 'ready'
    ? positionStatus
    : locationStatus;
}
