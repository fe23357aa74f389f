import { useRouteRecord } from '../content/useContent.js';
import { QueryScreen } from '../shared/components/QueryScreen.js';
import { TrailDetails } from './components/TrailDetails.js';

export function TrailScreen({ route }) {
  const trailQuery = useRouteRecord('trails', route.params.id);
  if (!trailQuery.data) {
    return <QueryScreen query={trailQuery} />;
  }
  return <TrailDetails trail={trailQuery.data} />;
}
