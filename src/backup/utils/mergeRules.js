import { differenceBy } from 'es-toolkit/array/differenceBy';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isSubset } from 'es-toolkit/array/isSubset';
import { maxBy } from 'es-toolkit/array/maxBy';
import { normalizeTeamName } from '../../quests/utils/teamRules.js';
import { indexBy, indexById } from '../../shared/utils/indexBy.js';
import { collapseWhitespace } from '../../shared/utils/text.js';

// "Local" records are on this phone, and "incoming" ones are in the backup. No rule deletes a
// record, and the local record wins a tie, so a second merge finds nothing to change.

function splitParagraphs(text) {
  return text.split(/\n\s*\n/).map(collapseWhitespace);
}

function containsParagraphs(text, otherText) {
  return isSubset(splitParagraphs(text), splitParagraphs(otherText));
}

function mergeNoteTexts(localText, incomingText) {
  if (containsParagraphs(localText, incomingText)) {
    return localText;
  }
  return containsParagraphs(incomingText, localText)
    ? incomingText
    : `${localText}\n\n${incomingText}`;
}

function planFavourites(localFavourites, incomingFavourites) {
  const added = differenceBy(incomingFavourites, localFavourites, ({ object_id }) => object_id);
  return { added, updated: [] };
}

function planNotes(localNotes, incomingNotes) {
  const localNotesByPoiId = indexBy(localNotes, (note) => note.object_id);
  const plan = { added: [], updated: [] };
  for (const note of incomingNotes) {
    const localNote = localNotesByPoiId.get(note.object_id);
    const text = localNote && mergeNoteTexts(localNote.text, note.text);
    if (!localNote) {
      plan.added.push(note);
    } else if (text !== localNote.text) {
      const updatedAt = Math.max(localNote.updated_at, note.updated_at);
      plan.updated.push({ ...localNote, text, updated_at: updatedAt });
    }
  }
  return plan;
}

/** Maps each incoming team's id to the local team with that id, or else with that name. */
function matchTeams(localTeams, incomingTeams) {
  const teamsById = indexById(localTeams);
  const teamsByNameKey = indexBy(localTeams, (team) => normalizeTeamName(team.name));
  return new Map(
    incomingTeams.map(({ id, name }) => [
      id,
      teamsById.get(id) ?? teamsByNameKey.get(normalizeTeamName(name)),
    ]),
  );
}

function isOpen({ state }) {
  return state === 'in_progress' || state === 'paused';
}

/** Counts the passed stops, plus a half for a first try at the current one. */
function measureProgress(attempt) {
  return (attempt.current_stop + attempt.answers.length) / 2;
}

function shouldReplaceAttempt(localAttempt, incomingAttempt) {
  return (
    incomingAttempt.state !== 'abandoned' &&
    measureProgress(incomingAttempt) > measureProgress(localAttempt)
  );
}

/** Returns the open attempts that yield to a further or earlier-listed one of their team and quest. */
function findSupersededAttempts(attempts) {
  const groups = groupBy(attempts.filter(isOpen), ({ team_id, quest_id }) =>
    JSON.stringify([team_id, quest_id]),
  );
  return Object.values(groups).flatMap((group) => {
    const furthestAttempt = maxBy(group, measureProgress);
    return group.filter((attempt) => attempt !== furthestAttempt);
  });
}

function planAttempts(localAttempts, incomingAttempts, teamMatches) {
  const localAttemptsById = indexById(localAttempts);
  const added = [];
  const updated = [];
  for (const attempt of incomingAttempts) {
    const localAttempt = localAttemptsById.get(attempt.id);
    const state = isOpen(attempt) ? 'paused' : attempt.state;
    if (!localAttempt) {
      const teamId = teamMatches.get(attempt.team_id)?.id ?? attempt.team_id;
      added.push({ ...attempt, state, team_id: teamId });
    } else if (shouldReplaceAttempt(localAttempt, attempt)) {
      updated.push({ ...attempt, state, team_id: localAttempt.team_id });
    }
  }
  const kept = differenceBy(localAttempts, updated, (attempt) => attempt.id);
  const supersededIds = findSupersededAttempts([...kept, ...updated, ...added]).map(({ id }) => id);
  return { added, updated, supersededIds };
}

/**
 * Returns `{ added, updated }` records for each of `favourites`, `notes`, `teams` and `attempts`.
 * The attempts in `attempts.supersededIds`, whether local or incoming, become abandoned.
 */
export function planMerge(local, incoming) {
  const teamMatches = matchTeams(local.teams, incoming.teams);
  return {
    favourites: planFavourites(local.favourites, incoming.favourites),
    notes: planNotes(local.notes, incoming.notes),
    teams: { added: incoming.teams.filter((team) => !teamMatches.get(team.id)), updated: [] },
    attempts: planAttempts(local.attempts, incoming.attempts, teamMatches),
  };
}

/** Counts what `plan` does with the `incoming` records, for the screen. */
export function summarizeMerge(plan, incoming) {
  const collections = Object.entries(plan).map(([name, { added, updated }]) => ({
    name,
    totalCount: incoming[name].length,
    addedCount: added.length,
    updatedCount: updated.length,
    unchangedCount: incoming[name].length - added.length - updated.length,
  }));
  return {
    collections,
    hasChanges: collections.some(({ totalCount, unchangedCount }) => unchangedCount < totalCount),
    mergedNoteCount: plan.notes.updated.length,
    supersededAttemptCount: plan.attempts.supersededIds.length,
  };
}
