import { collapseWhitespace } from '../../shared/utils/text.js';

export const MAX_TEAM_NAME_LENGTH = 30;
export const MIN_PLAYER_COUNT = 1;
export const MAX_PLAYER_COUNT = 10;

// Control characters, the soft hyphen, zero-width spaces and direction marks arrive with pasted
// text. The zero-width joiner stays, because it is part of emoji such as the family.
const INVISIBLE_CHARACTERS =
  /[\0-\b\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060]/g;
const JOINERS_AND_SELECTORS = /\u200c|\u200d|\ufe0e|\ufe0f/g;

/** Returns the name to store and show. */
export function cleanTeamName(name) {
  return collapseWhitespace(name.replace(INVISIBLE_CHARACTERS, '')).normalize('NFC');
}

/** Returns the key on which names are unique: case, spacing and Unicode form fold; accents count. */
export function normalizeTeamName(name) {
  return cleanTeamName(name.normalize('NFKC').replace(JOINERS_AND_SELECTORS, '').toLowerCase());
}

/** Returns 'empty', 'tooLong', 'duplicate', or null if a team beside `otherTeams` may have `name`. */
export function findTeamNameError(name, otherTeams) {
  const nameKey = normalizeTeamName(name);
  if (nameKey === '') {
    return 'empty';
  }
  if ([...cleanTeamName(name)].length > MAX_TEAM_NAME_LENGTH) {
    return 'tooLong';
  }
  return otherTeams.some((team) => team.name_key === nameKey) ? 'duplicate' : null;
}
