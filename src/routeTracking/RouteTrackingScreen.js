import { useEffect } from 'react';
import { useRecord } from '../content/useContent.js';
import { QueryScreen } from '../shared/components/QueryScreen.js';
import { useRuntime } from '../shared/runtime/useRuntime.js';
import { ReplaceSessionPrompt } from './components/ReplaceSessionPrompt.js';
import { TrackingView } from './components/TrackingView.js';
import { useRouteTracking } from './hooks/useRouteTracking.js';
import { hasRouteKey, isTracking } from './utils/sessionState.js';
import { hasGeometry } from './utils/trackedRoute.js';

/** Requests an undetermined permission on mount, because tracking needs it. */
function useLocationRequest() {
  const { location } = useRuntime();
  useEffect(() => {
    if (location.store.getState().access.permission === 'undetermined') {
      location
        .requestAccess()
        .catch((error) => console.warn('Requesting the location permission failed.', error));
    }
  }, [location]);
}

export function RouteTrackingScreen({ route: { params } }) {
  const { routeType, routeId } = params;
  const { routeTracking } = useRuntime();
  const recordQuery = useRecord(routeType, routeId);
  const session = useRouteTracking((state) => ({
    route: state.route,
    hasFailed: state.loadError !== null,
    isOwn: hasRouteKey(state, params),
    isAnotherActive: !hasRouteKey(state, params) && isTracking(state),
  }));
  useLocationRequest();

  useEffect(() => {
    routeTracking.openSession({ routeType, routeId });
  }, [routeTracking, routeType, routeId]);

  if (session.isOwn && session.route) {
    return <TrackingView route={session.route} />;
  }
  const record = recordQuery.data;
  if (record === null || (record && !hasGeometry(record))) {
    return <QueryScreen query={{ data: null }} />;
  }
  if (session.isAnotherActive) {
    return <ReplaceSessionPrompt activeRoute={session.route} routeKey={params} />;
  }
  return <QueryScreen query={{ isError: session.hasFailed, refetch: routeTracking.loadRoute }} />;
}
