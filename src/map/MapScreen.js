import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useSummaries } from '../content/useContent.js';
import { QueryState } from '../shared/components/QueryState.js';
import { Screen } from '../shared/components/Screen.js';
import { BackHeader } from '../shared/components/ScreenHeader.js';
import { useLocationWatch } from '../shared/location/useLocation.js';
import { PoiBrowser } from './components/PoiBrowser.js';
import { useMapNavigation } from './hooks/useMapNavigation.js';
import { MapSessionContext } from './hooks/useMapSession.js';
import { createMapSession } from './services/mapSession.js';

/** The Map tab, or a map pushed from another screen. Takes `{ poiId }` or `{ trailId }`. */
export function MapScreen({ route }) {
  const [session] = useState(createMapSession);
  const isPushed = useNavigationState((state) => state.routes[0].key !== route.key);
  const poisQuery = useSummaries('pois');
  useLocationWatch();
  useMapNavigation(session);

  if (!poisQuery.data) {
    return (
      <Screen header={isPushed && <BackHeader />}>
        <QueryState query={poisQuery} />
      </Screen>
    );
  }
  return (
    <MapSessionContext value={session}>
      <PoiBrowser pois={poisQuery.data} isPushed={isPushed} />
    </MapSessionContext>
  );
}
