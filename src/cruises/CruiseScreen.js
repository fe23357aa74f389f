import { useRouteRecord } from '../content/useContent.js';
import { QueryScreen } from '../shared/components/QueryScreen.js';
import { CruiseDetails } from './components/CruiseDetails.js';

export function CruiseScreen({ route }) {
  const cruiseQuery = useRouteRecord('cruises', route.params.id);
  if (!cruiseQuery.data) {
    return <QueryScreen query={cruiseQuery} />;
  }
  return <CruiseDetails cruise={cruiseQuery.data} />;
}
