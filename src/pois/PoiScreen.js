import { useRecord } from '../content/useContent.js';
import { QueryScreen } from '../shared/components/QueryScreen.js';
import { PoiDetails } from './components/PoiDetails.js';

export function PoiScreen({ route }) {
  const poiQuery = useRecord('pois', route.params.id);
  if (!poiQuery.data) {
    return <QueryScreen query={poiQuery} />;
  }
  return <PoiDetails key={poiQuery.data.id} poi={poiQuery.data} />;
}
