import { uniqBy } from 'es-toolkit/array/uniqBy';
import fc from 'fast-check';
import { readShippedContent } from '../../../tests/support/shippedContent.js';
import {
  createDatabaseWith,
  exportText,
  restoreText,
} from '../../../tests/support/userDatabaseHarness.js';
import {
  buildAttempt,
  buildFavourite,
  buildNote,
  dumpUserTables,
} from '../../../tests/support/userRecords.js';
import { normalizeNoteText } from '../../favourites/utils/noteText.js';
import { findTeamNameError, normalizeTeamName } from '../../quests/utils/teamRules.js';
import { deleteUserRecords } from '../../settings/services/clearingRepository.js';
import { collapseWhitespace } from '../../shared/utils/text.js';
import { summarizeMerge } from '../utils/mergeRules.js';

// Ids, names and texts come from small sets, so that two random phones often share them.
const [firstQuest, secondQuest] = readShippedContent().quests;
const QUESTS = [firstQuest, secondQuest, { ...firstQuest, title_en: 'A later edition' }];

const time = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const poiId = fc.constantFrom('truso', 'katy-plane', 'lake-druzno', 'ostroda-castle');

const noteText = fc
  .array(
    fc.oneof(fc.constantFrom('Hat', '"Żuraw"', '\n', '\n\n', ' '), fc.string({ unit: 'binary' })),
  )
  .map((parts) => normalizeNoteText(parts.join('')))
  .filter((text) => text !== '');

const teamName = fc
  .oneof(fc.constantFrom('Blue', 'BLUE', 'Żaby', ' żaby'), fc.string({ unit: 'grapheme' }))
  .filter((name) => findTeamNameError(name, []) === null);

const favourite = fc
  .tuple(poiId, time)
  .map(([id, createdAt]) => ({ ...buildFavourite(id), created_at: createdAt }));

const note = fc
  .tuple(noteText, poiId, time)
  .map(([text, id, updatedAt]) => ({ ...buildNote(text, id), updated_at: updatedAt }));

const teamId = fc.constantFrom('team-1', 'team-2', 'team-3');
const team = fc.record({
  id: teamId,
  name: teamName,
  players: fc.integer({ min: 1, max: 10 }),
  created_at: time,
});

const attempt = fc
  .record({
    number: fc.nat(2),
    teamId,
    quest: fc.constantFrom(...QUESTS),
    tries: fc.array(fc.boolean(), { maxLength: 16, size: 'max' }),
    lastEvent: fc.constantFrom('pause', 'pause', 'abandon'),
  })
  .map((options) =>
    buildAttempt(`${options.teamId}-${options.quest.id}-${options.number}`, options),
  );

/** Drops the records that the constraints of user.db would refuse. */
function applyConstraints({ favourites, notes, teams, attempts }) {
  const validTeams = uniqBy(
    uniqBy(teams, ({ id }) => id),
    ({ name }) => normalizeTeamName(name),
  );
  const teamAttempts = uniqBy(attempts, ({ id }) => id).filter(({ team_id }) =>
    validTeams.some(({ id }) => id === team_id),
  );
  return {
    favourites: uniqBy(favourites, ({ object_id }) => object_id),
    notes: uniqBy(notes, ({ object_id }) => object_id),
    teams: validTeams,
    attempts: uniqBy(teamAttempts, ({ id, state, team_id, quest_id }) =>
      state === 'paused' ? team_id + quest_id : id,
    ),
  };
}

const phone = fc
  .record({
    favourites: fc.array(favourite),
    notes: fc.array(note),
    teams: fc.array(team),
    attempts: fc.array(attempt),
  })
  .map(applyConstraints);

/** Checks `assertMerge({ database, text, local, incoming })` after a merge of two random phones. */
function checkMergedPhones(assertMerge) {
  return fc.assert(
    fc.asyncProperty(phone, phone, async (local, incoming) => {
      const database = await createDatabaseWith(local);
      const text = await exportText(await createDatabaseWith(incoming));
      await restoreText(database, text);
      await assertMerge({ database, text, local, incoming });
    }),
  );
}

async function expectRoundTrip(database) {
  const expectedTables = await dumpUserTables(database);
  const text = await exportText(database);
  await deleteUserRecords(database, 'clearing');
  await restoreText(database, text);
  expect(await dumpUserTables(database)).toEqual(expectedTables);
}

test('backup, clear and restore give back the same records', async () => {
  await fc.assert(
    fc.asyncProperty(phone, async (records) => expectRoundTrip(await createDatabaseWith(records))),
  );
});

test('the result of a merge can be backed up and restored too', async () => {
  await checkMergedPhones(({ database }) => expectRoundTrip(database));
});

test('a second restore changes nothing, and says so', async () => {
  await checkMergedPhones(async ({ database, text, incoming }) => {
    const expectedTables = await dumpUserTables(database);
    const plan = await restoreText(database, text);
    expect(await dumpUserTables(database)).toEqual(expectedTables);
    expect(summarizeMerge(plan, incoming).hasChanges).toBe(false);
  });
});

test('a merge keeps every attempt of both phones', async () => {
  await checkMergedPhones(async ({ database, local, incoming }) => {
    const { quest_attempts: rows } = await dumpUserTables(database);
    const expectedIds = [...local.attempts, ...incoming.attempts].map(({ id }) => id);
    expect(new Set(rows.map(({ id }) => id))).toEqual(new Set(expectedIds));
  });
});

test('a merge keeps every line of every note of both phones', async () => {
  await checkMergedPhones(async ({ database, local, incoming }) => {
    const { notes: rows } = await dumpUserTables(database);
    for (const { object_id: id, text } of [...local.notes, ...incoming.notes]) {
      const mergedText = collapseWhitespace(rows.find((row) => row.object_id === id).text);
      text.split('\n').forEach((line) => expect(mergedText).toContain(collapseWhitespace(line)));
    }
  });
});
