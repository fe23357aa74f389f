import { useCatalog } from '../../content/useContent.js';
import { useSetting } from '../../shared/settings/useSetting.js';
import { selectMunicipality } from '../utils/municipalities.js';

/** Returns the municipality with `municipalityId` or, without one, the user's last choice. */
export function useMunicipality(municipalityId) {
  const [lastMunicipalityId] = useSetting('lastMunicipalityId');
  return selectMunicipality(useCatalog().municipalities, [municipalityId, lastMunicipalityId]);
}
