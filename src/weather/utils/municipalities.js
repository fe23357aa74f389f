import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { normalizeSearchText } from '../../shared/utils/text.js';

const DEFAULT_MUNICIPALITY_ID = 'ostroda';

/** Returns the first of `preferredIds` that the content still has, or else the default. */
export function selectMunicipality(municipalities, preferredIds) {
  const candidates = [...preferredIds, DEFAULT_MUNICIPALITY_ID].map((preferredId) =>
    municipalities.find(({ id }) => id === preferredId),
  );
  return candidates.find(Boolean) ?? municipalities[0];
}

export function findNearestMunicipality(municipalities, position) {
  return minBy(municipalities, (municipality) => calculateDistanceMeters(position, municipality));
}

/** "Gmina Ostróda" sorts right after the town of Ostróda, where a visitor looks for it. */
function getSortKey({ name }) {
  return normalizeSearchText(name).replace(/^gmina (.*)/, '$1 gmina');
}

/** Returns the municipalities whose name contains `searchText`, in alphabetical order. */
export function searchMunicipalities(municipalities, searchText) {
  const normalizedText = normalizeSearchText(searchText);
  const matches = municipalities.filter(({ name }) =>
    normalizeSearchText(name).includes(normalizedText),
  );
  return sortBy(matches, [getSortKey]);
}
